import { createSerialQueue } from '../../lib/async';

/** Settles like `promise`, or rejects with code 'aborted' once `signal` aborts. */
export function raceWithSignal(promise, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () =>
      reject(
        Object.assign(new Error('The playback task was superseded'), {
          code: 'aborted',
        }),
      );
    if (signal.aborted) {
      rejectAsAborted();
    }
    signal.addEventListener('abort', rejectAsAborted);
    Promise.resolve(promise)
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/**
 * Runs commands and polls one at a time, so that no response is applied to a
 * state that is newer than its request.
 *
 * @param {() => void} onSettled Called after each task.
 */
export function createTaskQueue(onSettled) {
  const runSerially = createSerialQueue();
  let abortController = new AbortController();
  let waitingCommandCount = 0;
  let isClosed = false;

  /**
   * Runs `task(signal)` after the earlier tasks. Resolves with undefined if it
   * is superseded. A long task ends early while an `isCommand` task waits.
   */
  function run(task, { isCommand = false } = {}) {
    const { signal } = abortController;
    const commandCount = isCommand ? 1 : 0;
    waitingCommandCount += commandCount;
    return runSerially(async () => {
      waitingCommandCount -= commandCount;
      if (signal.aborted) {
        return undefined;
      }
      try {
        return await task(signal);
      } catch (error) {
        if (error.code !== 'aborted') {
          throw error;
        }
        return undefined;
      } finally {
        onSettled();
      }
    });
  }

  /** Aborts the running task and drops the waiting ones. */
  function supersede() {
    abortController.abort();
    if (!isClosed) {
      abortController = new AbortController();
    }
  }

  function close() {
    isClosed = true;
    supersede();
  }

  return {
    run,
    supersede,
    close,
    hasWaitingCommand: () => waitingCommandCount > 0,
  };
}
