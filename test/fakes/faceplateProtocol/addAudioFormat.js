import { addFaceplateService } from './faceplateService';

const CODECS_BY_MIME_TYPE = {
  'audio/flac': 'FLAC',
  'audio/x-flac': 'FLAC',
  'audio/mpeg': 'MP3',
  'audio/wav': 'WAV',
};

/**
 * Adds the AudioFormat service to a fake renderer, and returns the renderer. It
 * reports the `codec` of the file that it downloaded from a fake server.
 */
export function addAudioFormat(renderer) {
  function getFormat() {
    const { state, media } = renderer.transport.getSnapshot();
    const item = (state !== 'STOPPED' && media?.item) || {};
    return {
      Codec: item.codec ?? CODECS_BY_MIME_TYPE[item.mimeType],
      SampleRate: item.sampleRateHz ?? 0,
      BitDepth: item.bitDepth ?? 0,
    };
  }

  addFaceplateService(renderer, {
    name: 'AudioFormat',
    actions: {
      GetFormat: {
        outputs: ['Codec', 'SampleRate', 'BitDepth'],
        handle: getFormat,
      },
    },
  });
  return renderer;
}
