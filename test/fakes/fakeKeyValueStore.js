/** An in-memory `platform.keyValueStore`. Reuse it to simulate an app restart. */
export function createFakeKeyValueStore(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    set(key, text) {
      values.set(key, text);
    },
    delete(key) {
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
  };
}
