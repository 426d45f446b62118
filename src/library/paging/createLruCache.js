/**
 * A map that evicts its least recently used entries once the sum of
 * `getSize(value)` exceeds `maxSize`.
 */
export function createLruCache({ maxSize, getSize }) {
  // A Map iterates in insertion order, so the first key is the oldest.
  const entries = new Map();
  let totalSize = 0;

  function remove(key) {
    if (entries.has(key)) {
      totalSize -= getSize(entries.get(key));
      entries.delete(key);
    }
  }

  function get(key) {
    const value = entries.get(key);
    if (value !== undefined) {
      entries.delete(key);
      entries.set(key, value);
    }
    return value;
  }

  function set(key, value) {
    remove(key);
    entries.set(key, value);
    totalSize += getSize(value);
    while (totalSize > maxSize) {
      remove(entries.keys().next().value);
    }
  }

  return { get, set };
}
