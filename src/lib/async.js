/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs, signal) {
  return new Promise(resolve => {
    if (signal?.aborted) {
      resolve();
      return;
    }
    const timer = setTimeout(finish, durationMs);
    signal?.addEventListener('abort', finish);

    function finish() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/**
 * Returns `runTask(task)`, which starts each task after the previous one has
 * settled and returns that task's own promise.
 */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function runTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
