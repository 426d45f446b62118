/** The platform's key-value store, over localStorage. */
export const browserKeyValueStore = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, text) => localStorage.setItem(key, text),
  delete: key => localStorage.removeItem(key),
};
