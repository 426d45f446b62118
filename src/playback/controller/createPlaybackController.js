import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { selectSleepTimer } from '../playbackSelectors';
import { createPlayer } from './createPlayer';
import { createSleepTimer } from './createSleepTimer';
import { stopSession } from './loadEntry';
import {
  getActiveSession,
  getPlayerEntry,
  getQueuePositionSec,
} from './runtime';
import { startPlayback } from './startPlayback';
import { withdrawPreload } from './syncPreload';
import {
  pausePlayback,
  resumePlayback,
  seekPlayback,
  skipExternalTrack,
} from './transportCommands';

/**
 * The one playback controller. Its commands resolve once they were sent or
 * superseded, and show a failure instead of rejecting.
 */
export function createPlaybackController(context) {
  const sleepTimer = createSleepTimer(context, pause);
  let player = null;

  async function runCommand(command) {
    const commandedPlayer = player;
    if (commandedPlayer) {
      await commandedPlayer.tasks.run(
        signal => command(commandedPlayer, signal),
        { isCommand: true },
      );
      commandedPlayer.poller.pollNow();
    }
  }

  /** Abandons earlier commands, whose entry is no longer the current one. */
  function selectPosition(positionSec, isLoading) {
    const entryId = getPlayerEntry(player)?.id;
    player.tasks.supersede();
    Object.assign(player.runtime, {
      cue: entryId ? { entryId, positionSec } : null,
      isLoading: isLoading && entryId !== undefined,
      hasError: false,
      isSuspended: false,
      failures: null,
      retriedEntryId: null,
      missedEntryId: null,
      deferredStartUntilMs: null,
    });
    player.publish();
  }

  /** An automatic start never wakes the device or takes its input. */
  function playCurrentEntry({ positionSec = 0, isAutomatic = false } = {}) {
    selectPosition(positionSec, true);
    player.preparer.forgetOfflineServers();
    return runCommand((target, signal) =>
      startPlayback(target, { positionSec, isAutomatic }, signal),
    );
  }

  /** Stops our playback; Play then starts the current entry at `positionSec`. */
  function cueCurrentEntry({ positionSec = 0 } = {}) {
    selectPosition(positionSec, false);
    return runCommand(async target => {
      await stopSession(target);
      // The next poll repeats a failed request.
      await withdrawPreload(target).catch(() => {});
    });
  }

  function pause() {
    return runCommand(pausePlayback);
  }

  function seek(positionSec) {
    const entryId = getPlayerEntry(player)?.id;
    return runCommand(target => seekPlayback(target, entryId, positionSec));
  }

  function getPositionSec() {
    return player ? getQueuePositionSec(player, Date.now()) : 0;
  }

  function isQueuePlaying() {
    const session = getActiveSession(player);
    return session
      ? !session.isRestored &&
          !session.isPausePending &&
          session.status !== 'paused'
      : player.runtime.isLoading ||
          player.runtime.deferredStartUntilMs !== null;
  }

  /**
   * Directs playback to `deviceId`, with the current entry cued at
   * `positionSec`. A network device that is left plays on.
   */
  function attachDevice(deviceId, positionSec) {
    if (player?.deviceId === PHONE_DEVICE_ID && player.runtime.session) {
      context.services.phoneOutput.stop().catch(() => {});
    }
    const timerDeviceId = selectSleepTimer(context.getState())?.deviceId;
    if (timerDeviceId && timerDeviceId !== deviceId) {
      sleepTimer.apply(null);
    }
    player?.dispose();
    const entryId = getPlayerEntry(context)?.id;
    const cue = entryId ? { entryId, positionSec } : null;
    player = createPlayer(context, deviceId, cue);
    player.publish();
    player.poller.refreshNow();
  }

  function stop() {
    sleepTimer.stop();
    player.dispose();
  }

  return {
    playCurrentEntry,
    cueCurrentEntry,
    play: () => runCommand(resumePlayback),
    pause,
    seek,
    skipExternalTrack: methodName =>
      runCommand(target => skipExternalTrack(target, methodName)),
    setSleepTimer: request => sleepTimer.set(player, request),
    restoreSleepTimer: sleepTimer.apply,
    getPositionSec,
    isQueuePlaying,
    attachDevice,
    getPlayer: () => player,
    stop,
  };
}
