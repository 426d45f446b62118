/* eslint-disable no-bitwise -- FLAC headers are bit fields. */
import { Buffer } from 'buffer';

const BLOCK_TYPES = { streamInfo: 0, vorbisComment: 4, picture: 6 };
const FRONT_COVER = 3;
const SAMPLES_PER_FRAME = 16384;
const CHANNEL_COUNT = 2;

function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function computeCrc(bytes, polynomial, bitCount) {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte << (bitCount - 8);
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      const hasCarry = crc >> (bitCount - 1);
      crc = ((crc << 1) ^ (hasCarry ? polynomial : 0)) & (2 ** bitCount - 1);
    }
  }
  return encodeInteger(crc, bitCount / 8);
}

function buildBlock(type, parts, isLast = false) {
  const body = Buffer.concat(parts);
  const header = encodeInteger(isLast ? type | 0x80 : type, 1);
  return Buffer.concat([header, encodeInteger(body.length, 3), body]);
}

function buildStreamInfo({ sampleRateHz, bitDepth, sampleCount }) {
  const formatBits =
    sampleRateHz * 4096 + (CHANNEL_COUNT - 1) * 512 + (bitDepth - 1) * 16;
  return buildBlock(BLOCK_TYPES.streamInfo, [
    encodeInteger(SAMPLES_PER_FRAME, 2),
    encodeInteger(SAMPLES_PER_FRAME, 2),
    Buffer.alloc(6), // Frame sizes are unknown.
    encodeInteger(formatBits, 4),
    encodeInteger(sampleCount, 4),
    Buffer.alloc(16), // No MD5.
  ]);
}

function buildPicture(pngBytes) {
  const mimeType = Buffer.from('image/png');
  return buildBlock(BLOCK_TYPES.picture, [
    encodeInteger(FRONT_COVER, 4),
    encodeInteger(mimeType.length, 4),
    mimeType,
    Buffer.alloc(20), // No description, dimensions or palette.
    encodeInteger(pngBytes.length, 4),
    Buffer.from(pngBytes),
  ]);
}

function buildVorbisComment(tags) {
  const encodeLength = length => encodeInteger(length, 4).reverse();
  const comments = Object.entries(tags).map(([name, value]) =>
    Buffer.from(`${name.toUpperCase()}=${value}`),
  );
  const parts = [
    encodeLength(0),
    encodeLength(comments.length),
    ...comments.flatMap(comment => [encodeLength(comment.length), comment]),
  ];
  return buildBlock(BLOCK_TYPES.vorbisComment, parts, true);
}

/** A frame of constant subframes, whose format comes from STREAMINFO. */
function buildSilentFrame(frameIndex, sampleCount, bitDepth) {
  const header = Buffer.concat([
    Buffer.from([0xff, 0xf8, 0x70, 0x10]),
    Buffer.from(String.fromCodePoint(frameIndex)), // FLAC uses UTF-8 here.
    encodeInteger(sampleCount - 1, 2),
  ]);
  const frame = Buffer.concat([
    header,
    computeCrc(header, 0x07, 8),
    Buffer.alloc(CHANNEL_COUNT * (1 + bitDepth / 8)),
  ]);
  return Buffer.concat([frame, computeCrc(frame, 0x8005, 16)]);
}

/**
 * Builds a valid, silent stereo FLAC file of about 3 KB a minute. The
 * reference decoder accepts it; GStreamer, and so a real renderer, does not.
 *
 * @param {object} [options]
 * @param {object} [options.tags] Vorbis comments, such as `title` or `date`.
 * @param {Uint8Array} [options.cover] A PNG image.
 * @returns {Buffer}
 */
export function buildFlacFile({
  tags = {},
  cover,
  durationSec = 180,
  sampleRateHz = 44100,
  bitDepth = 16,
} = {}) {
  const sampleCount = Math.round(durationSec * sampleRateHz);
  const frameCount = Math.ceil(sampleCount / SAMPLES_PER_FRAME);
  const frames = Array.from({ length: frameCount }, (_, frameIndex) => {
    const remainingCount = sampleCount - frameIndex * SAMPLES_PER_FRAME;
    const frameSampleCount = Math.min(SAMPLES_PER_FRAME, remainingCount);
    return buildSilentFrame(frameIndex, frameSampleCount, bitDepth);
  });
  return Buffer.concat([
    Buffer.from('fLaC'),
    buildStreamInfo({ sampleRateHz, bitDepth, sampleCount }),
    ...(cover ? [buildPicture(cover)] : []),
    buildVorbisComment(tags),
    ...frames,
  ]);
}
