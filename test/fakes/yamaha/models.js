const NETWORK_INPUTS = ['server', 'usb', 'spotify', 'bluetooth'];

const createVolumeRange = maximum => ({ minimum: 0, maximum, step: 1 });

/** Option sets for the five model classes, with ranges seen on real devices. */
export const YAMAHA_MODELS = {
  networkAmp: {
    modelName: 'Network amplifier',
    categoryCode: 3,
    inputIds: [...NETWORK_INPUTS, 'phono'],
    volumeRange: createVolumeRange(100),
    toneFunction: 'equalizer',
  },
  compactSystem: {
    modelName: 'Compact system',
    categoryCode: 6,
    inputIds: [...NETWORK_INPUTS, 'aux', 'optical'],
    volumeRange: createVolumeRange(60),
    toneFunction: 'equalizer',
  },
  cdSystem: {
    modelName: 'CD stereo system',
    categoryCode: 5,
    inputIds: [...NETWORK_INPUTS, 'cd', 'tuner'],
    volumeRange: createVolumeRange(63),
    toneFunction: 'equalizer',
  },
  cdAmp: {
    modelName: 'CD amplifier',
    categoryCode: 3,
    inputIds: [...NETWORK_INPUTS, 'cd', 'line1'],
    volumeRange: createVolumeRange(161),
    toneFunction: 'tone_control',
  },
  networkPlayer: {
    modelName: 'Network player',
    categoryCode: null,
    inputIds: NETWORK_INPUTS,
    hasVolume: false,
    toneFunction: null,
  },
};

export const TONE_RANGES = {
  equalizer: { minimum: -10, maximum: 10, step: 1 },
  tone_control: { minimum: -12, maximum: 12, step: 1 },
};

export const DIMMER_RANGE = { minimum: -1, maximum: 2, step: 1 };

const DEFAULT_INPUT_NAMES = {
  usb: 'USB',
  cd: 'CD',
  aux: 'AUX',
  line1: 'Line 1',
};

export const getDefaultInputName = id =>
  DEFAULT_INPUT_NAMES[id] ?? id[0].toUpperCase() + id.slice(1);

export function getPlayInfoType(id) {
  if (NETWORK_INPUTS.includes(id)) {
    return 'netusb';
  }
  return id === 'cd' || id === 'tuner' ? id : 'none';
}

export const canRenameInput = id =>
  getPlayInfoType(id) === 'none' || id === 'bluetooth';
