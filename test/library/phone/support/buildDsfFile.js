import { extractId3Tag } from './buildId3Files';

const DSD64_RATE_HZ = 2822400;
const BLOCK_BYTES = 4096;

/** Encodes `[byteCount, value]` pairs as little-endian integers. */
function encodeFields(...fields) {
  return Buffer.concat(
    fields.map(([byteCount, value]) => {
      const bytes = Buffer.alloc(byteCount);
      bytes.writeUInt32LE(value);
      return bytes;
    }),
  );
}

function buildChunk(id, body) {
  const size = encodeFields([8, 12 + body.length]);
  return Buffer.concat([Buffer.from(id), size, body]);
}

/** Builds a one-second mono DSD64 file that ends with the ID3v2 tag of `mp3`. */
export function buildDsfFile(mp3) {
  const tag = extractId3Tag(mp3);
  const format = buildChunk(
    'fmt ',
    encodeFields(
      [4, 1], // Version.
      [4, 0], // Raw DSD.
      [4, 1], // Mono.
      [4, 1], // Channel count.
      [4, DSD64_RATE_HZ],
      [4, 1], // Bits per sample.
      [8, DSD64_RATE_HZ], // Sample count.
      [8, BLOCK_BYTES],
    ),
  );
  const blockCount = Math.ceil(DSD64_RATE_HZ / 8 / BLOCK_BYTES);
  const data = buildChunk('data', Buffer.alloc(blockCount * BLOCK_BYTES, 0x69));
  const tagPosition = 28 + format.length + data.length;
  const header = buildChunk(
    'DSD ',
    encodeFields([8, tagPosition + tag.length], [8, tagPosition]),
  );
  return Buffer.concat([header, format, data, tag]);
}
