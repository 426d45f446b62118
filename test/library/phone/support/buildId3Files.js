const ID3_HEADER_BYTES = 10;
const RIFF_HEADER_BYTES = 8;
const ADTS_FRAME_BYTES = 512;
// AAC-LC, 44.1 kHz, stereo, with a frame length of ADTS_FRAME_BYTES.
const ADTS_HEADER = Buffer.from('fff15080401ffc', 'hex');

/** Returns the ID3v2 tag at the start of `mp3`. Its size has 7 bits per byte. */
export function extractId3Tag(mp3) {
  const bodyBytes = mp3
    .subarray(6, ID3_HEADER_BYTES)
    .reduce((size, byte) => size * 128 + byte, 0);
  return mp3.subarray(0, ID3_HEADER_BYTES + bodyBytes);
}

export function buildRiffChunk(id, body) {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(body.length);
  const padding = Buffer.alloc(body.length % 2);
  return Buffer.concat([Buffer.from(id), size, body, padding]);
}

/** Appends the ID3v2 tag of `mp3` to `wav`, which is how taggers embed a cover. */
export function buildWavFile(wav, mp3) {
  const tagChunk = buildRiffChunk('id3 ', extractId3Tag(mp3));
  return buildRiffChunk(
    'RIFF',
    Buffer.concat([wav.subarray(RIFF_HEADER_BYTES), tagChunk]),
  );
}

/** Builds raw AAC with `audioBytes` of empty frames, after the ID3v2 tag of `mp3`. */
export function buildAacFile(mp3, audioBytes) {
  const frame = Buffer.concat([ADTS_HEADER], ADTS_FRAME_BYTES);
  return Buffer.concat([extractId3Tag(mp3), Buffer.alloc(audioBytes, frame)]);
}
