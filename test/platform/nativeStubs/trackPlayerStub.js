import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

/** The native player's state. Tests set `state` to simulate what the decoder does. */
export const player = {};

export function resetPlayer() {
  Object.assign(player, {
    isSetUp: false,
    queue: [],
    index: 0,
    state: 'none',
    playWhenReady: false,
    position: 0,
    repeatMode: 0,
    metadata: null,
  });
}

export const emitPlayerEvent = (name, event) =>
  DeviceEventEmitter.emit(name, event);

function setPlayWhenReady(playWhenReady) {
  if (playWhenReady !== player.playWhenReady) {
    player.playWhenReady = playWhenReady;
    player.state = playWhenReady ? 'playing' : 'paused';
    emitPlayerEvent('playback-play-when-ready-changed', { playWhenReady });
  }
}

export const disconnectHeadphones = () => setPlayWhenReady(false);

// As in MusicModule.kt, each of these rejects before setupPlayer.
const methods = {
  updateOptions() {},
  setRepeatMode: repeatMode => Object.assign(player, { repeatMode }),
  setQueue: queue =>
    Object.assign(player, { queue, index: 0, position: 0, state: 'ready' }),
  add: tracks => player.queue.push(...tracks),
  removeUpcomingTracks: () => player.queue.splice(player.index + 1),
  updateNowPlayingMetadata: metadata => Object.assign(player, { metadata }),
  reset: () => Object.assign(player, { queue: [], state: 'none' }),
  play: () => setPlayWhenReady(true),
  pause: () => setPlayWhenReady(false),
  seekTo: position => Object.assign(player, { position }),
  getPlaybackState: () => ({ state: player.state }),
  getPlayWhenReady: () => player.playWhenReady,
  getActiveTrack: () => player.queue[player.index] ?? null,
  getProgress: () => ({ position: player.position, duration: 0 }),
};

const requireSetUp = method =>
  async function callMethod(...args) {
    if (!player.isSetUp) {
      throw new Error('player_not_initialized');
    }
    return method(...args);
  };

export const nativeTrackPlayer = installNativeModule('TrackPlayerModule', {
  ...Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      requireSetUp(method),
    ]),
  ),
  REPEAT_OFF: 0,
  REPEAT_TRACK: 1,
  setupPlayer: jest.fn(async () => {
    if (player.isSetUp) {
      throw Object.assign(
        new Error('The player has already been initialized'),
        { code: 'player_already_initialized' },
      );
    }
    player.isSetUp = true;
  }),
});
