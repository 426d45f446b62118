import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { createPlayer } from './createPlayer';
import { createSleepTimer } from './createSleepTimer';
import { stopSession } from './commands/loadEntry';
import {
  createCue,
  getActiveSession,
  getPlayerEntry,
  getQueuePositionSec,
} from './runtime';
import { startPlayback } from './commands/startPlayback';
import { withdrawPreload } from './tracks/syncPreload';
import {
  pausePlayback,
  resumePlayback,
  seekPlayback,
  skipExternalTrack,
} from './commands/transportCommands';

/**
 * The one playback controller. Its commands resolve once they were sent or
 * superseded, and show a failure instead of rejecting.
 */
export function createPlaybackController(context) {
  let player = null;
  let latestSeekId = 0;
  const getPlayer = () => player;
  const sleepTimer = createSleepTimer(context, getPlayer, pause);

  async function runCommand(command) {
    const commandedPlayer = player;
    await commandedPlayer.tasks.run(
      signal => command(commandedPlayer, signal),
      { isCommand: true },
    );
    commandedPlayer.poller.pollNow();
  }

  /** Abandons earlier commands, whose entry is no longer the current one. */
  function selectPosition(positionSec, isLoading) {
    const cue = createCue(player, positionSec);
    player.tasks.supersede();
    Object.assign(player.runtime, {
      cue,
      isLoading: isLoading && cue !== null,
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

  /** Of several waiting seeks, only the latest is sent. */
  function seek(positionSec) {
    const entryId = getPlayerEntry(player)?.id;
    latestSeekId += 1;
    const seekId = latestSeekId;
    return runCommand(async (target, signal) => {
      if (seekId === latestSeekId) {
        await seekPlayback(target, entryId, positionSec, signal);
      }
    });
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
    player?.dispose();
    player = createPlayer(context, deviceId, createCue(context, positionSec));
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
    sleepTimer,
    getPositionSec,
    isQueuePlaying,
    attachDevice,
    getPlayer,
    stop,
  };
}
