import { syncDeviceQueue } from '../deviceQueue/syncDeviceQueue';
import { createPoller } from './polling/createPoller';
import { createTaskQueue } from './createTaskQueue';
import { createTrackPreparer } from './tracks/createTrackPreparer';
import { getDeviceQueue } from './outputs';
import { createPlayerStorage } from './playerStorage';
import { publishPlayback } from './publishPlayback';
import { createRuntime } from './runtime';
import { syncPreload } from './tracks/syncPreload';

/**
 * Builds the Player for `deviceId`, with the session that was stored for it.
 * After `dispose()`, a late response changes nothing.
 */
export function createPlayer({ dispatch, getState, services }, deviceId, cue) {
  let isDisposed = false;
  let isSyncing = false;
  let isSyncRequested = false;

  const storage = createPlayerStorage(services.settingsStorage, deviceId);
  const player = {
    deviceId,
    getState,
    services,
    dispatch: action => (isDisposed ? undefined : dispatch(action)),
    runtime: createRuntime({ ...storage.read(getState().queue), cue }),
    tasks: createTaskQueue(publish),
    saveRuntime,
    publish,
    requestSync,
    dispose,
  };
  player.preparer = createTrackPreparer(player);
  player.poller = createPoller(player, requestSync);

  function saveRuntime(options) {
    if (!isDisposed) {
      storage.write(player.runtime, options);
    }
  }

  function publish() {
    if (!isDisposed) {
      publishPlayback(player);
      saveRuntime();
    }
  }

  /** Hands the device what follows the current track. One run at a time. */
  async function requestSync() {
    isSyncRequested = true;
    if (isSyncing) {
      return;
    }
    isSyncing = true;
    try {
      while (isSyncRequested && !isDisposed) {
        isSyncRequested = false;
        await (getDeviceQueue(player) ? syncDeviceQueue : syncPreload)(player);
      }
    } catch (error) {
      // The next poll repeats a failed request.
      if (typeof error.code !== 'string') {
        throw error;
      }
    } finally {
      isSyncing = false;
    }
  }

  function dispose() {
    saveRuntime({ isForced: true });
    isDisposed = true;
    player.tasks.close();
    player.poller.stop();
  }

  return player;
}
