import { addRendererServices } from './fakeRenderer';
import { DEFAULT_RENDERER_OPTIONS } from './renderer/rendererOptions';
import { createUpnpDevice } from './upnp/upnpDevice';
import { formatElement, formatElements, formatParent } from './upnp/xml';
import { API_PATH, addApiRoute } from './yamaha/api';
import { createCdDrive } from './yamaha/cdDrive';
import { createListPlayer } from './yamaha/listPlayer';
import { YAMAHA_MODELS, getPlayInfoType } from './yamaha/models';
import { createNetUsbEndpoints } from './yamaha/netUsbEndpoints';
import { createSystemEndpoints } from './yamaha/systemEndpoints';
import { createUsbPort } from './yamaha/usbPort';
import { createZoneEndpoints } from './yamaha/zoneEndpoints';

const DEFAULT_OPTIONS = {
  ...DEFAULT_RENDERER_OPTIONS,
  name: 'Amplifier',
  manufacturer: 'Yamaha Corporation',
  namespaces: { 'xmlns:yamaha': 'urn:schemas-yamaha-com:device-1-0' },
  port: 49154,
  extraPorts: [80],
  power: 'on',
  inputId: 'server',
  volume: 20,
  /** The device's own volume limit, in native units. */
  maxVolume: null,
  isVolumeDisabled: false,
  hasDimmer: true,
  usbStick: null,
  usbListDelayMs: 0,
  /** The number of list reads that still show the previous layer after a move. */
  staleUsbListCount: 0,
  disc: null,
  discReadMs: 0,
};

function formatDescriptionExtension(address) {
  const service = formatParent(
    'yamaha:X_service',
    formatElements({
      'yamaha:X_specType':
        'urn:schemas-yamaha-com:service:X_YamahaExtendedControl:1',
      'yamaha:X_yxcControlURL': API_PATH,
    }),
  );
  return formatParent('yamaha:X_device', [
    formatElement('yamaha:X_URLBase', `http://${address}:80/`),
    formatParent('yamaha:X_serviceList', service),
  ]);
}

/** Power, input and sleep timer. Leaving an input stops what it was playing. */
function createZone({ state, transport, players, canAutoplay }) {
  let sleepTimer = null;

  function stopPlayback() {
    (state.inputId === 'server' ? transport : players[state.inputId])?.stop();
  }

  function setSleepTimer(minutes) {
    clearTimeout(sleepTimer);
    state.sleepMinutes = minutes;
    if (minutes > 0) {
      sleepTimer = setTimeout(() => setPower('standby'), minutes * 60000);
    }
  }

  function setPower(power) {
    state.power = power;
    if (power === 'standby') {
      setSleepTimer(0);
      stopPlayback();
    }
  }

  function selectInput(inputId, { shouldAutoplay = false } = {}) {
    if (inputId === state.inputId) {
      return;
    }
    stopPlayback();
    state.inputId = inputId;
    if (getPlayInfoType(inputId) === 'netusb') {
      state.netUsbInputId = inputId;
    }
    if (shouldAutoplay && canAutoplay(inputId)) {
      players[inputId].runCommand('play');
    }
  }

  function getAudibleItem() {
    const snapshot = transport.getSnapshot();
    return state.inputId === 'server' && snapshot.state !== 'STOPPED'
      ? snapshot.media?.item
      : players[state.inputId]?.getAudibleItem();
  }

  return { setPower, selectInput, setSleepTimer, getAudibleItem };
}

/**
 * A renderer with Yamaha Extended Control. It has everything that
 * `createFakeRenderer` has; `history` also lists USB, CD and streaming tracks,
 * with their `inputId`. `state` holds power, input and settings. Further UPnP
 * services attach through `addService` or the `extraServices` option.
 *
 * @param {object} [deviceOptions] Also `DEFAULT_OPTIONS` above and those of a model.
 * @param {keyof YAMAHA_MODELS} [deviceOptions.model]
 */
export function createFakeYamahaDevice({
  model = 'networkAmp',
  ...deviceOptions
} = {}) {
  const device = createUpnpDevice({
    ...DEFAULT_OPTIONS,
    ...YAMAHA_MODELS[model],
    getDescriptionExtension: () => formatDescriptionExtension(device.address),
    ...deviceOptions,
  });
  const { options } = device;
  const history = [];
  addRendererServices(device, {
    history,
    audio: {
      volume: options.volume,
      isMuted: false,
      bass: 0,
      mid: 0,
      treble: 0,
    },
  });

  const state = {
    power: options.power,
    inputId: options.inputId,
    netUsbInputId:
      getPlayInfoType(options.inputId) === 'netusb'
        ? options.inputId
        : 'server',
    sleepMinutes: 0,
    inputNames: {},
    isAutoOffEnabled: true,
    networkStandby: 'on',
    dimmer: 1,
  };
  const players = Object.fromEntries(
    ['usb', 'cd', 'spotify'].map(inputId => [
      inputId,
      createListPlayer({ history, inputId }),
    ]),
  );
  const cdDrive = createCdDrive({ options, state, player: players.cd });
  const zone = createZone({
    state,
    players,
    transport: device.transport,
    canAutoplay: inputId => inputId === 'cd' && cdDrive.isReady(),
  });
  const usbPort = createUsbPort({ options, state, zone, player: players.usb });
  const { hasUsbStick } = usbPort.controls;

  addApiRoute(device, {
    ...createSystemEndpoints({ options, state }),
    ...createZoneEndpoints({ device, state, zone }),
    ...createNetUsbEndpoints({ device, state, players, hasUsbStick }),
    ...usbPort.endpoints,
    ...(options.inputIds.includes('cd') && cdDrive.endpoints),
  });

  // UPnP playback wakes the device and takes its input, so a test sees an unwanted Play.
  device.addTransportListener(() => {
    if (device.transport.getSnapshot().state === 'PLAYING') {
      zone.setPower('on');
      zone.selectInput('server');
    }
  });
  device.addResetListener(() => {
    zone.setSleepTimer(0);
    Object.values(players).forEach(player => player.stop());
  });

  return Object.assign(device, usbPort.controls, cdDrive.controls, {
    state,
    /** `setPower`, `selectInput` and `updateAudio` act as the front panel does. */
    setPower: zone.setPower,
    selectInput: zone.selectInput,

    /** Plays `tracks` as the streaming service's own app does. */
    startStreaming(tracks) {
      zone.setPower('on');
      zone.selectInput('spotify');
      players.spotify.setTracks(tracks);
      players.spotify.playIndex(0);
    },
  });
}
