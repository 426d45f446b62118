import { createPlayer } from '../renderer/player';
import { assertState, parseChoice } from './api';

const PLAYBACK_NAMES = { playing: 'play', paused: 'pause', stopped: 'stop' };
const DEFAULT_DURATION_SEC = 180;

/**
 * The device's own player for a directory, a disc or a stream. Like the real
 * ones, it continues with the following track by itself.
 */
export function createListPlayer({ history, inputId }) {
  const player = createPlayer({ history, onItemEnd: handleItemEnd });
  const modes = { repeat: 'off', shuffle: 'off' };
  let tracks = [];
  let index = 0;

  function playIndex(newIndex) {
    index = newIndex;
    player.start({
      durationSec: DEFAULT_DURATION_SEC,
      ...tracks[index],
      inputId,
    });
  }

  function skipBy(offset) {
    const newIndex = Math.max(index + offset, 0);
    if (newIndex < tracks.length || modes.repeat === 'all') {
      playIndex(newIndex % tracks.length);
    } else {
      player.stop();
    }
  }

  function handleItemEnd() {
    skipBy(modes.repeat === 'one' ? 0 : 1);
  }

  const commands = {
    play: () =>
      player.getStatus() === 'stopped' ? playIndex(index) : player.resume(),
    pause: player.pause,
    stop: player.stop,
    previous: () => skipBy(-1),
    next: () => skipBy(1),
  };

  const getAudibleItem = () =>
    player.getStatus() === 'stopped' ? null : player.getItem();

  return {
    modes,
    playIndex,
    getAudibleItem,
    getIndex: () => index,
    getCurrentTrack: () => (getAudibleItem() ? tracks[index] : null),
    stop: player.stop,

    setTracks(newTracks) {
      player.stop();
      tracks = newTracks;
      index = 0;
    },

    runCommand(name) {
      parseChoice(name, Object.keys(commands));
      assertState(tracks.length > 0 || name === 'stop');
      commands[name]();
    },

    getPlayInfo: () =>
      formatPlayInfo({
        playback: PLAYBACK_NAMES[player.getStatus()],
        item: getAudibleItem(),
        positionSec: player.getPositionSec(),
        ...modes,
      }),
  };
}

export function formatPlayInfo({ item, positionSec = 0, ...values }) {
  return {
    playback: 'stop',
    repeat: 'off',
    shuffle: 'off',
    play_time: Math.floor(positionSec),
    total_time: item?.durationSec ?? 0,
    artist: item?.artist ?? '',
    album: item?.album ?? '',
    track: item?.title ?? '',
    ...values,
  };
}

export const createModeEndpoints = (prefix, getPlayer) => ({
  [`${prefix}/setRepeat`]: ({ mode }) => {
    getPlayer().modes.repeat = parseChoice(mode, ['off', 'one', 'all']);
  },
  [`${prefix}/setShuffle`]: ({ mode }) => {
    getPlayer().modes.shuffle = parseChoice(mode, ['off', 'on']);
  },
});
