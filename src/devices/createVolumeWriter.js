import throttle from 'lodash.throttle';

const COMMAND_INTERVAL_MS = 150;

/**
 * Sends volume commands one at a time, at least 150 ms apart. A waiting command
 * is replaced by a newer one of the same kind, so the final value is always
 * sent.
 */
export function createVolumeWriter() {
  /** `{send, waiters}` by kind, oldest first. */
  const pendingCommands = new Map();
  let isInFlight = false;

  // A leading call can follow a trailing call by less than the interval.
  const scheduleCommand = throttle(sendNextCommand, COMMAND_INTERVAL_MS, {
    leading: false,
  });

  async function sendNextCommand() {
    if (isInFlight || pendingCommands.size === 0) {
      return;
    }
    const [[kind, { send, waiters }]] = pendingCommands;
    pendingCommands.delete(kind);
    isInFlight = true;
    try {
      await send();
      waiters.forEach(({ resolve }) => resolve());
    } catch (error) {
      waiters.forEach(({ reject }) => reject(error));
      if (error.code === 'timeout' || error.code === 'unreachable') {
        // The connection is lost, and a late value would be a surprise.
        dropPending();
      }
    }
    isInFlight = false;
    if (pendingCommands.size > 0) {
      scheduleCommand();
    }
  }

  /** Settles when `send`, or the command that replaced it, has been answered. */
  function enqueue(kind, send) {
    return new Promise((resolve, reject) => {
      const waiters = pendingCommands.get(kind)?.waiters ?? [];
      waiters.push({ resolve, reject });
      pendingCommands.set(kind, { send, waiters });
      scheduleCommand();
    });
  }

  /** Rejects the waiting commands with the code 'aborted'. */
  function dropPending() {
    const error = new Error('The volume command was dropped before sending');
    error.code = 'aborted';
    for (const { waiters } of pendingCommands.values()) {
      waiters.forEach(({ reject }) => reject(error));
    }
    pendingCommands.clear();
    scheduleCommand.cancel();
  }

  return { enqueue, dropPending };
}
