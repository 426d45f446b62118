import { ignoreFault } from '../../upnp/errors';
import { readNames } from './createInputControl';

const MAX_NAME_BYTES = 64;

/** @returns {SettingsControl} */
export function createSettingsControl(api, features) {
  const hasStandbyMode = features.hasFunction('network_standby');
  const hasAutoOff = features.hasFunction('auto_power_standby');
  const brightnessRange =
    features.hasFunction('dimmer') && features.getRange('dimmer');
  const standbyModes = features.hasFunction('network_standby_auto')
    ? ['off', 'on', 'auto']
    : ['off', 'on'];

  async function getSettings() {
    const [standby, functionStatus] = await Promise.all([
      hasStandbyMode && ignoreFault(api.read('system/getNetworkStandby')),
      (hasAutoOff || brightnessRange) && api.read('system/getFuncStatus'),
    ]);
    return {
      ...(standby && {
        standbyMode: standby.network_standby,
        standbyModes,
      }),
      ...(hasAutoOff && {
        isAutoOffEnabled: functionStatus.auto_power_standby === true,
      }),
      ...(brightnessRange && {
        brightness: functionStatus.dimmer,
        brightnessRange,
      }),
    };
  }

  function setName(id, text) {
    return api.writeJson('system/setNameText', { id, text });
  }

  return {
    maxNameBytes: MAX_NAME_BYTES,
    getSettings,
    getDeviceName: async () => (await readNames(api))('zone_list', 'main'),
    setDeviceName: name => setName('main', name),
    setInputName: setName,
    ...(hasStandbyMode && {
      setStandbyMode: standby =>
        api.write('system/setNetworkStandby', { standby }),
    }),
    ...(hasAutoOff && {
      setAutoOff: enable => api.write('system/setAutoPowerStandby', { enable }),
    }),
    ...(brightnessRange && {
      setBrightness: value => api.write('system/setDimmer', { value }),
    }),
  };
}
