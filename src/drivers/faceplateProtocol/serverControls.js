import { parsePositiveInteger, parseText } from '../../upnp/values';
import { parseCount, readEnum } from './outputValues';

/** @returns {UsbAudioControl} */
export function createUsbAudioControl(invoke) {
  return {
    async getStatus() {
      const outputs = await invoke('GetOutputMode');
      return {
        mode: readEnum(outputs, 'Mode', ['network', 'usbDac']),
        dacName: parseText(outputs.DacName),
      };
    },
    setMode: mode => invoke('SetOutputMode', { Mode: mode }),
  };
}

/** @returns {ServerSettingsControl} */
export function createServerSettingsControl(invoke) {
  return {
    async getStorage() {
      const outputs = await invoke('GetStorage');
      const totalBytes = parsePositiveInteger(outputs.TotalBytes);
      if (totalBytes === null) {
        return null;
      }
      const usedBytes = parseCount(outputs.UsedBytes, totalBytes);
      const musicBytes = parseCount(outputs.MusicBytes, usedBytes);
      return { totalBytes, usedBytes, musicBytes };
    },
  };
}
