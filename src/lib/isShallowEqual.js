const isObject = value => typeof value === 'object' && value !== null;

/** Compares primitives by value, and objects by their own properties. */
export function isShallowEqual(first, second) {
  if (first === second || !isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every(key => first[key] === second[key])
  );
}
