import { UpnpFault } from '../upnp/soap';
import { createUpnpService, formatLastChange } from '../upnp/upnpService';

export function parseRangeValue(text, { minimum, maximum, step = 1 }) {
  const value = /^-?\d+$/.test(text) ? Number(text) : NaN;
  if (!(
    value >= minimum &&
    value <= maximum &&
    (value - minimum) % step === 0
  )) {
    throw new UpnpFault(601, 'Argument Value Out of Range');
  }
  return value;
}

export const parseBoolean = text => ['1', 'true', 'yes'].includes(text);

/** `audio` is the device's live `{volume, isMuted, bass, treble}`, in native units. */
export function createRenderingControlService({ options, audio }) {
  const { hasVolume, volumeRange, toneRange } = options;

  const getReportedVolume = () => options.reportedVolume ?? audio.volume;

  function updateAudio(changes) {
    Object.assign(audio, changes);
    service.notifyChange();
  }

  function setVolume({ DesiredVolume }) {
    const volume = parseRangeValue(DesiredVolume, volumeRange);
    updateAudio({
      volume,
      isMuted: audio.isMuted && !options.unmutesOnSetVolume,
    });
  }

  function setMute({ DesiredMute }) {
    const isMuted = parseBoolean(DesiredMute);
    const volume = isMuted && options.resetsVolumeOnMute ? 0 : audio.volume;
    updateAudio({ isMuted, volume });
  }

  const createAccessors = (name, inputs, getValue, handle) => ({
    [`Get${name}`]: {
      inputs,
      outputs: [`Current${name}`],
      handle: () => ({ [`Current${name}`]: getValue() }),
    },
    [`Set${name}`]: { inputs: [...inputs, `Desired${name}`], handle },
  });

  const createToneAccessors = (name, band) =>
    createAccessors(
      name,
      ['InstanceID'],
      () => audio[band],
      args =>
        updateAudio({
          [band]: parseRangeValue(args[`Desired${name}`], toneRange),
        }),
    );

  const createVariable = (name, dataType, range) => ({
    [name]: {
      dataType,
      range,
      argumentNames: [`Current${name}`, `Desired${name}`],
    },
  });

  const channelInputs = ['InstanceID', 'Channel'];
  const getMute = () => Number(audio.isMuted);
  const service = createUpnpService({
    name: 'RenderingControl',
    version: options.serviceVersion,
    unknownActionFaultCode: options.unknownActionFaultCode,
    stateVariables: {
      ...(hasVolume && createVariable('Volume', 'ui2', volumeRange)),
      ...(hasVolume && createVariable('Mute', 'boolean')),
      ...(toneRange && createVariable('Bass', 'i2', toneRange)),
      ...(toneRange && createVariable('Treble', 'i2', toneRange)),
    },
    actions: {
      ListPresets: {
        inputs: ['InstanceID'],
        outputs: ['CurrentPresetNameList'],
        handle: () => ({ CurrentPresetNameList: 'FactoryDefaults' }),
      },
      ...(hasVolume && {
        ...createAccessors(
          'Volume',
          channelInputs,
          getReportedVolume,
          setVolume,
        ),
        ...createAccessors('Mute', channelInputs, getMute, setMute),
      }),
      ...(toneRange && {
        ...createToneAccessors('Bass', 'bass'),
        ...createToneAccessors('Treble', 'treble'),
      }),
    },
    getEventProperties: () => ({
      LastChange: formatLastChange(
        'RCS',
        hasVolume ? { Volume: getReportedVolume(), Mute: getMute() } : {},
        { channel: 'Master' },
      ),
    }),
  });
  return { service, updateAudio };
}
