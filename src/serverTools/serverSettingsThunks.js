import { runServerCommand } from './serverStatusThunks';

/** `mode` is 'network' or 'usbDac'. */
export const setUsbAudioMode = (serverId, mode) =>
  runServerCommand(serverId, {
    send: ({ usbAudio }) => usbAudio.setMode(mode),
    fieldNames: ['usbAudio'],
    describeRefusal: ({ reason }, serverName) =>
      reason === 'noMedia' ? `Plug a USB DAC into ${serverName} first.` : null,
  });

/** `changes` holds `format`, `ejectsWhenDone` or both. */
export const changeRipDefaults = (serverId, changes) =>
  runServerCommand(serverId, {
    send: async ({ rip }) =>
      rip.setDefaults({ ...(await rip.getDefaults()), ...changes }),
    fieldNames: ['ripDefaults'],
  });
