import { assertState } from './api';
import { createModeEndpoints, formatPlayInfo } from './listPlayer';

const PLAYBACK_NAMES = { PLAYING: 'play', PAUSED_PLAYBACK: 'pause' };

/** Status and transport of the active network, USB or streaming input. */
export function createNetUsbEndpoints({ device, state, players, hasUsbStick }) {
  function getPlayer() {
    assertState(state.power === 'on');
    assertState(state.inputId === 'usb' || state.inputId === 'spotify');
    return players[state.inputId];
  }

  function getServerPlayInfo() {
    const { state: name, media, positionSec } = device.transport.getSnapshot();
    const playback = PLAYBACK_NAMES[name] ?? 'stop';
    return formatPlayInfo({ playback, item: media?.item, positionSec });
  }

  function getPlayInfo() {
    const input = state.netUsbInputId;
    const player = players[input];
    return {
      input,
      ...(input === 'server'
        ? getServerPlayInfo()
        : (player?.getPlayInfo() ?? formatPlayInfo({}))),
      albumart_url: player?.getAudibleItem()?.artUrl ?? '',
      usb_devicetype: hasUsbStick() ? 'msc' : 'unknown',
    };
  }

  return {
    'netusb/getPlayInfo': getPlayInfo,
    'netusb/setPlayback': ({ playback }) => getPlayer().runCommand(playback),
    ...createModeEndpoints('netusb', getPlayer),
  };
}
