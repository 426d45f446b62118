import {
  parseBoolean,
  parseRangeValue,
} from '../renderer/renderingControlService';
import { formatElements, formatParent } from '../upnp/xml';
import {
  createGetter,
  createOpenHomeService,
  createQuery,
  createSetter,
} from './openHomeService';

const formatSourceList = sources =>
  formatParent(
    'SourceList',
    sources.map(({ name, type, isVisible = true }) =>
      formatParent(
        'Source',
        formatElements({ Name: name, Type: type, Visible: isVisible }),
      ),
    ),
  );

export function createProductService({
  options,
  state,
  setPower,
  selectSource,
}) {
  const { sources } = options;
  const isInStandby = () => state.power === 'standby';
  return createOpenHomeService({
    name: 'Product',
    version: 2,
    getEventProperties: () => ({
      Standby: isInStandby(),
      SourceIndex: state.sourceIndex,
    }),
    actions: {
      Product: createQuery(() => ({
        Room: options.name,
        Name: options.modelName,
        Info: '',
        Url: '',
        ImageUri: '',
      })),
      Standby: createGetter(isInStandby),
      SetStandby: createSetter(value =>
        setPower(parseBoolean(value) ? 'standby' : 'on'),
      ),
      SourceCount: createGetter(() => sources.length),
      SourceXml: createGetter(() => formatSourceList(sources)),
      SourceIndex: createGetter(() => state.sourceIndex),
      SetSourceIndex: createSetter(value =>
        selectSource(
          parseRangeValue(value, { minimum: 0, maximum: sources.length - 1 }),
        ),
      ),
    },
  });
}

export function createVolumeService({ options, audio, updateAudio }) {
  const { volumeRange } = options;
  const getLimit = () => options.maxVolume ?? volumeRange.maximum;
  return createOpenHomeService({
    name: 'Volume',
    getEventProperties: () => ({ Volume: audio.volume, Mute: audio.isMuted }),
    actions: {
      Characteristics: createQuery(() => ({
        VolumeMax: volumeRange.maximum,
        VolumeUnity: 80,
        VolumeSteps: volumeRange.maximum,
        VolumeMilliDbPerStep: 1024,
        BalanceMax: 0,
        FadeMax: 0,
      })),
      Volume: createGetter(() => audio.volume),
      SetVolume: createSetter(value =>
        updateAudio({
          volume: Math.min(parseRangeValue(value, volumeRange), getLimit()),
        }),
      ),
      VolumeLimit: createGetter(getLimit),
      Mute: createGetter(() => audio.isMuted),
      SetMute: createSetter(value =>
        updateAudio({ isMuted: parseBoolean(value) }),
      ),
    },
  });
}
