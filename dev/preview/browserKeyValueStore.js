/**
 * The platform's key-value store, over localStorage. Its 5 MB quota is too small
 * for the longest queues, so a value that does not fit lasts until the reload.
 */
export function createBrowserKeyValueStore() {
  const values = new Map(Object.entries(localStorage));
  return {
    getString: key => values.get(key),
    set(key, text) {
      values.set(key, text);
      try {
        localStorage.setItem(key, text);
      } catch {
        localStorage.removeItem(key);
      }
    },
    delete(key) {
      values.delete(key);
      localStorage.removeItem(key);
    },
  };
}
