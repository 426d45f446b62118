/**
 * Returns `runOnce(key, task)`. While a task runs, a call with the same `key`
 * receives that task's promise and starts nothing.
 */
export function createSingleFlight() {
  const promisesByKey = new Map();
  return function runOnce(key, task) {
    if (!promisesByKey.has(key)) {
      const promise = task().finally(() => promisesByKey.delete(key));
      promisesByKey.set(key, promise);
    }
    return promisesByKey.get(key);
  };
}
