import { Buffer } from 'buffer';

const BLOCK_BYTES = 16 * 1024;

// A parser can search a damaged file to its end for an audio frame.
export const MAX_READ_BYTES = 24 * 1024 * 1024;

/**
 * Returns a view of `blob` that throws with code 'readLimitExceeded' once its
 * slices total more than `maxBytes`.
 */
export function limitBlobReads(blob, maxBytes) {
  let requestedBytes = 0;

  function slice(start, end) {
    requestedBytes += end - start;
    if (requestedBytes > maxBytes) {
      const message = `Reads exceeded maxBytes=${maxBytes}`;
      throw Object.assign(new Error(message), { code: 'readLimitExceeded' });
    }
    return blob.slice(start, end);
  }

  return { ...blob, slice };
}

/**
 * Presents `file` as the part of Blob that music-metadata uses. Parsers make
 * many small reads, so whole blocks are read from `files` and cached.
 * `hasReadFailed()` tells an I/O error from damaged content.
 */
export function createFileBlob(files, { path, sizeBytes }, mimeType) {
  const blocks = new Map();
  let hasReadFailed = false;

  async function loadBlocks(firstIndex, lastIndex) {
    // Small reads that are far apart each retain a whole block.
    if (blocks.size * BLOCK_BYTES >= MAX_READ_BYTES) {
      throw new Error(`${path} exceeded MAX_READ_BYTES=${MAX_READ_BYTES}`);
    }
    let bytes;
    try {
      const base64 = await files.readBase64(path, {
        position: firstIndex * BLOCK_BYTES,
        length: (lastIndex - firstIndex + 1) * BLOCK_BYTES,
      });
      bytes = Buffer.from(base64, 'base64');
    } catch (error) {
      hasReadFailed = true;
      throw error;
    }
    for (let index = firstIndex; index <= lastIndex; index++) {
      const offset = (index - firstIndex) * BLOCK_BYTES;
      blocks.set(index, bytes.subarray(offset, offset + BLOCK_BYTES));
    }
  }

  async function readRange(start, end) {
    const result = new Uint8Array(end - start);
    const lastIndex = Math.floor((end - 1) / BLOCK_BYTES);
    let position = start;
    while (position < end) {
      const index = Math.floor(position / BLOCK_BYTES);
      if (!blocks.has(index)) {
        await loadBlocks(index, lastIndex);
      }
      const blockStart = index * BLOCK_BYTES;
      result.set(
        blocks.get(index).subarray(position - blockStart, end - blockStart),
        position - start,
      );
      position = blockStart + BLOCK_BYTES;
    }
    return result.buffer;
  }

  const blob = {
    size: sizeBytes,
    type: mimeType,
    slice: (start, end) => ({ arrayBuffer: () => readRange(start, end) }),
    hasReadFailed: () => hasReadFailed,
  };
  return limitBlobReads(blob, MAX_READ_BYTES);
}
