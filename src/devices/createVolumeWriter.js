import throttle from 'lodash.throttle';
import { createDeviceError, isConnectionError } from './deviceErrors';

const COMMAND_INTERVAL_MS = 150;
// Longer than the request timeout, so only suspended timers exceed it.
const MAX_PENDING_MS = 6000;

const createDroppedError = () =>
  createDeviceError('aborted', 'The volume command was dropped before sending');

/**
 * Sends volume commands one at a time, at least 150 ms apart. A waiting command
 * is replaced by a newer one of the same kind, so the final value is always
 * sent.
 */
export function createVolumeWriter() {
  /** `{send, waiters, enqueuedAtMs}` by kind, oldest first. */
  const pendingCommands = new Map();
  let isInFlight = false;
  let allCommandsSettled = Promise.resolve();

  // A leading call can follow a trailing call by less than the interval.
  const scheduleCommand = throttle(sendNextCommand, COMMAND_INTERVAL_MS, {
    leading: false,
  });

  async function sendNextCommand() {
    if (isInFlight || pendingCommands.size === 0) {
      return;
    }
    const [[kind, { send, waiters, enqueuedAtMs }]] = pendingCommands;
    pendingCommands.delete(kind);
    isInFlight = true;
    try {
      if (Date.now() - enqueuedAtMs > MAX_PENDING_MS) {
        throw createDroppedError();
      }
      await send();
      waiters.forEach(({ resolve }) => resolve());
    } catch (error) {
      waiters.forEach(({ reject }) => reject(error));
      if (isConnectionError(error)) {
        // The connection is lost, and a late value must not be applied.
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
    const result = new Promise((resolve, reject) => {
      const waiters = pendingCommands.get(kind)?.waiters ?? [];
      waiters.push({ resolve, reject });
      pendingCommands.set(kind, { send, waiters, enqueuedAtMs: Date.now() });
      scheduleCommand();
    });
    allCommandsSettled = Promise.allSettled([allCommandsSettled, result]).then(
      () => {},
    );
    return result;
  }

  /**
   * Calls `readVolume()` once every enqueued command has settled. Resolves with
   * its result, or with null if a newer command makes that obsolete.
   */
  async function readAfterCommands(readVolume) {
    const earlierCommandsSettled = allCommandsSettled;
    await earlierCommandsSettled;
    const volume = await readVolume();
    return allCommandsSettled === earlierCommandsSettled ? volume : null;
  }

  /** Rejects the waiting commands with the code 'aborted'. */
  function dropPending() {
    const error = createDroppedError();
    for (const { waiters } of pendingCommands.values()) {
      waiters.forEach(({ reject }) => reject(error));
    }
    pendingCommands.clear();
    scheduleCommand.cancel();
  }

  return { enqueue, readAfterCommands, dropPending };
}
