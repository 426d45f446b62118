import { parseByteRange } from './parseByteRange';

export const CHUNK_BYTES = 256 * 1024;

function getDecodedLength(base64) {
  const paddingLength = base64.endsWith('==')
    ? 2
    : Number(base64.endsWith('='));
  return (base64.length / 4) * 3 - paddingLength;
}

/**
 * Returns `readChunk` for `response.stream`. Chunks stay in base64 from the
 * file system to the socket: decoding them in JavaScript is too slow for
 * high-resolution audio.
 */
function createChunkReader(files, path, { start, length }) {
  const end = start + length;
  let position = start;
  return async function readChunk() {
    if (position >= end) {
      return null;
    }
    const chunk = await files.readBase64(path, {
      position,
      length: Math.min(CHUNK_BYTES, end - position),
    });
    if (chunk === '') {
      throw new Error(`${path} ends at position=${position}, before ${end}`);
    }
    position += getDecodedLength(chunk);
    return chunk;
  };
}

/** Answers a GET or HEAD `request` with the file at `path`, or a range of it. */
export async function sendFile({ files, path, headers, request, response }) {
  const fileInfo = await files.getFileInfo(path);
  if (!fileInfo) {
    return response.send({ status: 404 });
  }
  const { sizeBytes } = fileInfo;
  const range = parseByteRange(request.headers.range, sizeBytes);
  if (range.status === 416) {
    return response.send({
      status: 416,
      headers: { 'Content-Range': `bytes */${sizeBytes}` },
    });
  }
  const lastPosition = range.start + range.length - 1;
  return response.stream({
    status: range.status,
    headers: {
      ...headers,
      'Accept-Ranges': 'bytes',
      ...(range.status === 206 && {
        'Content-Range': `bytes ${range.start}-${lastPosition}/${sizeBytes}`,
      }),
    },
    contentLength: range.length,
    readChunk: createChunkReader(files, path, range),
  });
}
