import TrackPlayer, { Event } from 'react-native-track-player';
import { createSerialQueue } from '../../lib/async';
import { createLocalPlayback } from './createLocalPlayback';
import { createSilentPlayback } from './createSilentPlayback';
import {
  subscribeToRemoteCommands,
  subscribeToStatusChanges,
} from './trackPlayerEvents';
import { setUpTrackPlayer } from './trackPlayerSetup';

const UNLOADED_STATUS = {
  status: 'stopped',
  url: null,
  positionSec: 0,
  durationSec: null,
};

/**
 * Shares the one native player between local playback and the remote session.
 * The player starts on first use, so an app that only browses runs no service.
 *
 * @returns {import('../platformTypes').AudioPlayer}
 */
export function createAudioPlayer(os) {
  const runTask = createSerialQueue();
  const localPlayback = createLocalPlayback();
  const silentPlayback = createSilentPlayback();
  let isSetUp = false;
  /** @type {'idle'|'local'|'remote'} */
  let mode = 'idle';

  /** Returns a serialized `task` that is skipped unless the player is in `requiredMode`. */
  const restrictToMode = (requiredMode, task) => argument =>
    runTask(() => (mode === requiredMode ? task(argument) : undefined));

  async function ensureSetUp() {
    if (!isSetUp) {
      await setUpTrackPlayer(os);
      isSetUp = true;
    }
  }

  async function reset() {
    mode = 'idle';
    await TrackPlayer.reset();
  }

  async function load(item) {
    await ensureSetUp();
    mode = 'local';
    await localPlayback.load(item);
  }

  async function showSession(session) {
    if (mode !== 'remote') {
      await ensureSetUp();
      await silentPlayback.start(session);
      mode = 'remote';
    }
    await silentPlayback.update(session);
  }

  const audioPlayer = {
    load: item => runTask(() => load(item)),
    preload: restrictToMode('local', localPlayback.preload),
    play: restrictToMode('local', localPlayback.play),
    pause: restrictToMode('local', localPlayback.pause),
    stop: restrictToMode('local', localPlayback.stop),
    seek: restrictToMode('local', localPlayback.seek),
    unload: restrictToMode('local', reset),
    getStatus: () =>
      runTask(() =>
        mode === 'local' ? localPlayback.getStatus() : UNLOADED_STATUS,
      ),
    subscribe: listener =>
      subscribeToStatusChanges(() => mode === 'local' && listener()),
    subscribeToRemoteCommands,
  };
  if (os === 'ios') {
    return audioPlayer;
  }

  TrackPlayer.addEventListener(
    Event.RemoteDuck,
    restrictToMode('local', localPlayback.handleInterruption),
  );
  TrackPlayer.addEventListener(
    Event.PlaybackPlayWhenReadyChanged,
    restrictToMode('remote', silentPlayback.restorePlayback),
  );
  return {
    ...audioPlayer,
    remoteSession: {
      show: session => runTask(() => showSession(session)),
      hide: restrictToMode('remote', reset),
    },
  };
}
