import { createSerialQueue } from '../../lib/async';
import { assertNotAborted } from '../libraryErrors';

/**
 * Keeps one Search in flight per server. A server finishes a Search even when
 * its client has disconnected, and several at once delay its audio streams.
 */
export function createServerSearchQueue() {
  const queuesByServerId = new Map();

  /**
   * Runs `task()` after the server's earlier tasks have settled. `task` must
   * not abort its request, because the response is the only sign that the
   * server is idle again. When `signal` aborts, a waiting task never starts
   * and the result of a running one is replaced by an 'aborted' error.
   */
  function run(serverId, task, { signal } = {}) {
    if (!queuesByServerId.has(serverId)) {
      queuesByServerId.set(serverId, createSerialQueue());
    }
    const runTask = queuesByServerId.get(serverId);
    return runTask(async () => {
      assertNotAborted(signal);
      const result = await task();
      assertNotAborted(signal);
      return result;
    });
  }

  return { run };
}
