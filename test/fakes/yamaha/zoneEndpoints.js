import { assertState, parseChoice, parseFlag, parseInteger } from './api';
import { TONE_RANGES } from './models';

const TONE_PARAMETERS = {
  equalizer: { low: 'bass', mid: 'mid', high: 'treble' },
  tone_control: { bass: 'bass', treble: 'treble' },
};

const FORMAT_NAMES = {
  'audio/flac': 'FLAC',
  'audio/mpeg': 'MP3',
  'audio/mp4': 'AAC',
  'audio/wav': 'PCM',
  'audio/x-dsf': 'DSD',
};

const VOLUME_AND_MUTE_DISABLED = 3;

/** The `main/` endpoints. In standby, every command except setPower is refused. */
export function createZoneEndpoints({ device, state, zone }) {
  const { options, audio } = device;
  const { hasVolume, toneFunction } = options;
  const toneEntries = Object.entries(TONE_PARAMETERS[toneFunction] ?? {});

  const createCommand = handle => args => {
    assertState(state.power === 'on');
    handle(args);
  };

  const createVolumeCommand = getChanges =>
    hasVolume &&
    createCommand(args => {
      assertState(!options.isVolumeDisabled);
      device.updateAudio(getChanges(args));
    });

  const setTone = createCommand(args => {
    parseChoice(args.mode ?? 'manual', ['manual']);
    const changes = toneEntries
      .filter(([name]) => name in args)
      .map(([name, band]) => [
        band,
        parseInteger(args[name], TONE_RANGES[toneFunction]),
      ]);
    device.updateAudio(Object.fromEntries(changes));
  });

  const getToneStatus = () => ({
    mode: 'manual',
    ...Object.fromEntries(
      toneEntries.map(([name, band]) => [name, audio[band]]),
    ),
  });

  function getSignalInfo() {
    const { mimeType, sampleRateHz } = zone.getAudibleItem() ?? {};
    const format = FORMAT_NAMES[mimeType] ?? '';
    const fs = sampleRateHz ? `${sampleRateHz / 1000} kHz` : '';
    return { audio: { error: 0, format, fs } };
  }

  return {
    'main/getStatus': () => ({
      power: state.power,
      sleep: state.sleepMinutes,
      ...(hasVolume && {
        volume: audio.volume,
        mute: audio.isMuted,
        max_volume: options.maxVolume ?? options.volumeRange.maximum,
      }),
      input: state.inputId,
      ...(toneFunction && { [toneFunction]: getToneStatus() }),
      disable_flags: options.isVolumeDisabled ? VOLUME_AND_MUTE_DISABLED : 0,
    }),
    'main/getSignalInfo': getSignalInfo,
    'main/setPower': ({ power }) =>
      zone.setPower(parseChoice(power, ['on', 'standby'])),
    'main/prepareInputChange': ({ input }) => {
      parseChoice(input, options.inputIds);
    },
    'main/setInput': createCommand(({ input, mode }) =>
      zone.selectInput(parseChoice(input, options.inputIds), {
        shouldAutoplay: mode !== 'autoplay_disabled',
      }),
    ),
    'main/setSleep': createCommand(({ sleep }) =>
      zone.setSleepTimer(
        Number(parseChoice(sleep, ['0', '30', '60', '90', '120'])),
      ),
    ),
    'main/setVolume': createVolumeCommand(({ volume }) => ({
      volume: Math.min(
        parseInteger(volume, options.volumeRange),
        options.maxVolume ?? Infinity,
      ),
    })),
    'main/setMute': createVolumeCommand(({ enable }) => ({
      isMuted: parseFlag(enable),
    })),
    'main/setEqualizer': toneFunction === 'equalizer' && setTone,
    'main/setToneControl': toneFunction === 'tone_control' && setTone,
  };
}
