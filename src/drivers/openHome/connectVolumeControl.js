import { ignoreFault } from '../../upnp/errors';
import {
  parseBoolean,
  parseInteger,
  parsePositiveInteger,
} from '../../upnp/values';
import {
  convertFromNativeVolume,
  convertToNativeVolume,
  getVolumeStepSize,
} from '../ranges';

/** @returns {Promise<?VolumeControl>} Null on a device with a fixed output level. */
export async function connectVolumeControl(volume) {
  const characteristics = await ignoreFault(volume.invoke('Characteristics'));
  const max = parsePositiveInteger(characteristics?.VolumeMax);
  if (!max) {
    return null;
  }
  const range = { min: 0, max, step: 1 };
  return {
    stepSize: getVolumeStepSize(range),
    async getVolume() {
      const [nativeVolume, mute] = await Promise.all([
        volume.readValue('Volume'),
        volume.readValue('Mute'),
      ]);
      return {
        level: convertFromNativeVolume(parseInteger(nativeVolume), range),
        isMuted: parseBoolean(mute),
      };
    },
    setLevel: level =>
      volume.writeValue('SetVolume', convertToNativeVolume(level, range)),
    setMuted: isMuted => volume.writeValue('SetMute', isMuted),
    subscribe: onChange => volume.subscribe(['Volume', 'Mute'], onChange),
  };
}
