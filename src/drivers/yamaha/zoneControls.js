import { parseSampleRate } from '../../upnp/values';
import {
  convertFromNativeTone,
  convertFromNativeVolume,
  convertToNativeTone,
  convertToNativeVolume,
  getVolumeStepSize,
} from '../ranges';
import { parseApiText } from './playInfo';

const STATUS_PATH = 'main/getStatus';
const SLEEP_MINUTE_OPTIONS = [30, 60, 90, 120];
// `id` names the function, its range and its field in the zone status.
const TONE_FUNCTIONS = [
  {
    id: 'equalizer',
    path: 'main/setEqualizer',
    parametersByBand: { bass: 'low', mid: 'mid', treble: 'high' },
  },
  {
    id: 'tone_control',
    path: 'main/setToneControl',
    parametersByBand: { bass: 'bass', treble: 'treble' },
  },
];

export function readZoneStatus(api) {
  return api.read(STATUS_PATH);
}

export function createPowerControl(api, features) {
  if (!features.hasFunction('power')) {
    return null;
  }
  return {
    getPower: async () =>
      (await readZoneStatus(api)).power === 'on' ? 'on' : 'standby',
    setPower: power => api.write('main/setPower', { power }),
  };
}

export function createVolumeControl(api, features) {
  const range = features.getRange('volume');
  if (!features.hasFunction('volume') || !range) {
    return null;
  }
  return {
    stepSize: getVolumeStepSize(range),
    async getVolume() {
      const { volume, mute, disable_flags: flags } = await readZoneStatus(api);
      // The lowest bit marks the volume as unavailable.
      const isAvailable = flags % 2 !== 1;
      return {
        level: isAvailable ? convertFromNativeVolume(volume, range) : null,
        isMuted: mute === true,
      };
    },
    setLevel: level =>
      api.write('main/setVolume', {
        volume: convertToNativeVolume(level, range),
      }),
    setMuted: isMuted => api.write('main/setMute', { enable: isMuted }),
  };
}

export function createToneControl(api, features) {
  const toneFunction = TONE_FUNCTIONS.find(
    ({ id }) => features.hasFunction(id) && features.getRange(id),
  );
  if (!toneFunction) {
    return null;
  }
  const { id, path, parametersByBand } = toneFunction;
  const range = features.getRange(id);
  return {
    bands: Object.keys(parametersByBand),
    async getTone() {
      const values = (await readZoneStatus(api))[id];
      const readBand = band =>
        convertFromNativeTone(values?.[parametersByBand[band]], range);
      return {
        bass: readBand('bass'),
        mid: readBand('mid'),
        treble: readBand('treble'),
      };
    },
    setBand: (band, value) =>
      api.write(path, {
        mode: 'manual',
        [parametersByBand[band]]: convertToNativeTone(value, range),
      }),
  };
}

export function createSleepTimerControl(api, features) {
  if (!features.hasFunction('sleep')) {
    return null;
  }
  return {
    minuteOptions: SLEEP_MINUTE_OPTIONS,
    getMinutes: async () => Number((await readZoneStatus(api)).sleep) || 0,
    setMinutes: minutes => api.write('main/setSleep', { sleep: minutes }),
  };
}

export function createFormatControl(api, features) {
  if (!features.hasFunction('signal_info')) {
    return null;
  }
  return {
    async getFormat() {
      const { audio } = await api.read('main/getSignalInfo');
      const formatText = parseApiText(audio?.format);
      const format = formatText === '---' ? null : formatText;
      const sampleRateHz = parseSampleRate(audio?.fs);
      return format || sampleRateHz
        ? { format, sampleRateHz, bitDepth: null }
        : null;
    },
  };
}
