import { assertState, parseInteger } from './api';
import { createModeEndpoints } from './listPlayer';

const CD_FORMAT = { mimeType: 'audio/wav', sampleRateHz: 44100, bitDepth: 16 };

/** The CD tray and transport. A disc is a list of `{durationSec, title?, artist?, album?}`. */
export function createCdDrive({ options, state, player }) {
  let disc = null;
  let isTrayOpen = false;
  let readyAtMs = 0;

  function setTray({
    isOpen,
    newDisc = disc,
    readDelayMs = options.discReadMs,
  }) {
    isTrayOpen = isOpen;
    disc = newDisc;
    readyAtMs = Date.now() + readDelayMs;
    const tracks = disc && !isOpen ? disc : [];
    player.setTracks(tracks.map(track => ({ ...CD_FORMAT, ...track })));
  }

  function getDeviceStatus() {
    if (isTrayOpen || !disc) {
      return isTrayOpen ? 'open' : 'close';
    }
    return Date.now() < readyAtMs ? 'not_ready' : 'ready';
  }

  function getPlayInfo() {
    const isReady = getDeviceStatus() === 'ready';
    return {
      device_status: getDeviceStatus(),
      ...player.getPlayInfo(),
      track_number: player.getAudibleItem() ? player.getIndex() + 1 : -1,
      total_tracks: isReady ? disc.length : 0,
    };
  }

  function setPlayback({ playback, num }) {
    assertState(state.power === 'on' && state.inputId === 'cd');
    assertState(getDeviceStatus() === 'ready' || playback === 'stop');
    if (playback === 'track_select') {
      player.playIndex(
        parseInteger(num, { minimum: 1, maximum: disc.length }) - 1,
      );
    } else {
      player.runCommand(playback);
    }
  }

  setTray({ isOpen: false, newDisc: options.disc, readDelayMs: 0 });
  return {
    isReady: () => getDeviceStatus() === 'ready',
    endpoints: {
      'cd/getPlayInfo': getPlayInfo,
      'cd/setPlayback': setPlayback,
      'cd/toggleTray': () => setTray({ isOpen: !isTrayOpen }),
      ...createModeEndpoints('cd', () => player),
    },
    controls: {
      insertDisc: newDisc => setTray({ isOpen: false, newDisc }),
      /** Removes the disc and closes the tray. */
      ejectDisc: () => setTray({ isOpen: false, newDisc: null }),
      setTrayOpen: isOpen => setTray({ isOpen }),
    },
  };
}
