import { Buffer } from 'buffer';
import { assertParameter, parseChoice, parseFlag, parseInteger } from './api';
import {
  DIMMER_RANGE,
  TONE_RANGES,
  canRenameInput,
  getDefaultInputName,
  getPlayInfoType,
} from './models';

const MAX_NAME_BYTES = 64;

const formatRange = (id, { minimum, maximum, step }) => ({
  id,
  min: minimum,
  max: maximum,
  step,
});

function getFeatures({
  inputIds,
  hasVolume,
  volumeRange,
  toneFunction,
  hasDimmer,
}) {
  const mainZone = {
    id: 'main',
    func_list: [
      'power',
      'sleep',
      ...(hasVolume ? ['volume', 'mute'] : []),
      ...(toneFunction ? [toneFunction] : []),
      'signal_info',
      'prepare_input_change',
    ],
    input_list: inputIds,
    range_step: [
      hasVolume && formatRange('volume', volumeRange),
      toneFunction && formatRange(toneFunction, TONE_RANGES[toneFunction]),
    ].filter(Boolean),
  };
  const system = {
    func_list: [
      'wired_lan',
      'network_standby',
      'network_standby_auto',
      'auto_power_standby',
      ...(hasDimmer ? ['dimmer'] : []),
    ],
    zone_num: 1,
    input_list: inputIds.map(id => ({
      id,
      distribution_enable: true,
      rename_enable: canRenameInput(id),
      account_enable: false,
      play_info_type: getPlayInfoType(id),
    })),
    range_step: hasDimmer ? [formatRange('dimmer', DIMMER_RANGE)] : [],
  };
  return { system, zone: [mainZone] };
}

export function createSystemEndpoints({ options, state }) {
  const getInputName = id => state.inputNames[id] || getDefaultInputName(id);

  function setNameText({ id, text }, method) {
    assertParameter(method === 'POST' && typeof text === 'string');
    assertParameter(Buffer.byteLength(text) <= MAX_NAME_BYTES);
    if (id === 'main') {
      options.name = text || options.modelName;
    } else {
      parseChoice(id, options.inputIds.filter(canRenameInput));
      state.inputNames[id] = text;
    }
  }

  function setDimmer({ value }) {
    state.dimmer = parseInteger(value, DIMMER_RANGE);
  }

  return {
    'system/getDeviceInfo': () => ({
      model_name: options.modelName,
      destination: 'BG',
      system_version: 2.16,
      api_version: 2.08,
      category_code: options.categoryCode ?? undefined,
    }),
    'system/getFeatures': () => getFeatures(options),
    'system/getFuncStatus': () => ({
      auto_power_standby: state.isAutoOffEnabled,
      dimmer: options.hasDimmer ? state.dimmer : undefined,
    }),
    'system/setAutoPowerStandby': ({ enable }) => {
      state.isAutoOffEnabled = parseFlag(enable);
    },
    'system/setDimmer': options.hasDimmer && setDimmer,
    'system/getNetworkStandby': () => ({
      network_standby: state.networkStandby,
    }),
    'system/setNetworkStandby': ({ standby }) => {
      state.networkStandby = parseChoice(standby, ['off', 'on', 'auto']);
    },
    'system/getNameText': () => ({
      zone_list: [{ id: 'main', text: options.name }],
      input_list: options.inputIds.map(id => ({ id, text: getInputName(id) })),
    }),
    'system/setNameText': setNameText,
  };
}
