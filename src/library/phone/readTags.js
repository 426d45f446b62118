import { getArtist, parseBlob, selectCover } from 'music-metadata';
import { limitBlobReads } from './createFileBlob';

export const VARIOUS_ARTISTS = 'Various artists';

const MAX_TAG_LENGTH = 500;

const COMMON_OPTIONS = {
  skipPostHeaders: true,
  // The default separator splits the artist "AC/DC" in two.
  id3v23Separator: '',
};

const TAG_OPTIONS = { ...COMMON_OPTIONS, skipCovers: true };
const DURATION_OPTIONS = {
  ...TAG_OPTIONS,
  duration: true,
  estimateDuration: true,
};
const MAX_DURATION_READ_BYTES = 8 * 1024 * 1024;

// Codecs that a file extension does not imply.
const FORMATS_BY_CODEC = { ALAC: 'ALAC', FLAC: 'FLAC', Opus: 'Opus' };

function cleanText(text) {
  return text?.replace(/\s+/g, ' ').trim().slice(0, MAX_TAG_LENGTH) || null;
}

function cleanNumber(value) {
  return Number.isFinite(value) && value > 0 ? value : null;
}

/**
 * A file whose header has no duration, such as raw AAC, is read to its end. If
 * that exceeds MAX_DURATION_READ_BYTES, it is parsed again for the tags alone.
 */
async function parseTags(blob) {
  try {
    const limitedBlob = limitBlobReads(blob, MAX_DURATION_READ_BYTES);
    return await parseBlob(limitedBlob, DURATION_OPTIONS);
  } catch (error) {
    if (error.code !== 'readLimitExceeded') {
      throw error;
    }
    return parseBlob(blob, TAG_OPTIONS);
  }
}

/**
 * Reads the Track properties that `blob` declares. Absent ones are null.
 * Rejects if the content cannot be parsed.
 */
export async function readTags(blob) {
  const { common, format } = await parseTags(blob);
  return {
    title: cleanText(common.title),
    artist: cleanText(getArtist(common)),
    album: cleanText(common.album),
    albumArtist:
      cleanText(common.albumArtist) ??
      (common.compilation ? VARIOUS_ARTISTS : null),
    composer: cleanText(common.composers?.join(', ')),
    genre: cleanText(common.genres?.[0]),
    year: cleanNumber(common.year),
    trackNumber: cleanNumber(common.trackNumber),
    discNumber: cleanNumber(common.discNumber),
    durationSec: cleanNumber(format.duration),
    format: FORMATS_BY_CODEC[format.codec] ?? null,
    sampleRateHz: cleanNumber(format.sampleRate),
    bitDepth: format.lossless ? cleanNumber(format.bitsPerSample) : null,
  };
}

/**
 * Reads the embedded front cover if it is a JPEG or PNG image, the two types
 * that renderers display.
 *
 * @returns {Promise<?{bytes: Uint8Array, extension: 'jpg'|'png'}>}
 */
export async function readCover(blob) {
  const { common } = await parseBlob(blob, COMMON_OPTIONS);
  const bytes = selectCover(common.picture)?.data;
  // Taggers often declare the wrong MIME type, so the signature decides.
  if (bytes?.[0] === 0xff && bytes[1] === 0xd8) {
    return { bytes, extension: 'jpg' };
  }
  if (bytes?.[0] === 0x89 && bytes[1] === 0x50) {
    return { bytes, extension: 'png' };
  }
  return null;
}
