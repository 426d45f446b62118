import { Buffer } from 'buffer';
import { HttpRequestError } from './HttpRequestError';
import { parseRequestHead } from './parseRequestHead';

export const MAX_HEAD_BYTES = 8 * 1024;
export const MAX_BODY_BYTES = 1024 * 1024;

const CHUNK_SIZE_LINE = /^([0-9a-f]{1,8})[ \t]*(;.*)?$/i;

/**
 * Creates an incremental parser for one HTTP/1.x request. `push(bytes)` returns
 * the request once it is complete and null until then, and throws an
 * HttpRequestError for malformed or oversized input. Do not call `push` again
 * after it has returned a request or thrown.
 */
export function createRequestParser() {
  // The readers below are generators that yield while `input.text` is too
  // short. The text is Latin-1, so one character is one byte.
  const input = { text: '' };
  const reader = readRequest(input);

  return {
    push(bytes) {
      input.text += bytes.toString('latin1');
      const { done, value } = reader.next();
      return done ? value : null;
    },
  };
}

function* readRequest(input) {
  const head = parseRequestHead(yield* readHeaderBlock(input));
  const body = yield* readBody(input, head.headers);
  return { ...head, body: Buffer.from(body, 'latin1') };
}

/** Reads lines up to the first empty one, MAX_HEAD_BYTES in total at most. */
function* readHeaderBlock(input) {
  const lines = [];
  let remainingBytes = MAX_HEAD_BYTES;
  while (true) {
    const { line, byteCount } = yield* readLine(input, remainingBytes);
    if (line === '') {
      return lines;
    }
    lines.push(line);
    remainingBytes -= byteCount;
  }
}

function* readBody(input, headers) {
  const { 'content-length': contentLength, 'transfer-encoding': encoding } =
    headers;
  if (encoding !== undefined) {
    if (encoding.toLowerCase() !== 'chunked') {
      throw new HttpRequestError(501, 'Transfer-Encoding is not chunked');
    }
    return yield* readChunkedBody(input);
  }
  if (contentLength === undefined) {
    return '';
  }
  if (!/^\d+$/.test(contentLength)) {
    throw new HttpRequestError(400, 'Content-Length is not an integer');
  }
  assertBodySize(Number(contentLength));
  return yield* readBytes(input, Number(contentLength));
}

function* readChunkedBody(input) {
  let body = '';
  while (true) {
    const { line } = yield* readLine(input, MAX_HEAD_BYTES);
    const match = CHUNK_SIZE_LINE.exec(line);
    if (!match) {
      throw new HttpRequestError(400, 'Malformed chunk size');
    }
    const chunkSize = parseInt(match[1], 16);
    if (chunkSize === 0) {
      yield* readHeaderBlock(input);
      return body;
    }
    assertBodySize(body.length + chunkSize);
    body += yield* readBytes(input, chunkSize);
    const terminator = yield* readLine(input, MAX_HEAD_BYTES);
    if (terminator.line !== '') {
      throw new HttpRequestError(400, `Chunk exceeds chunkSize=${chunkSize}`);
    }
  }
}

/** Reads a line that ends in CRLF or LF; `maxBytes` includes the terminator. */
function* readLine(input, maxBytes) {
  while (!input.text.includes('\n') && input.text.length < maxBytes) {
    yield;
  }
  const byteCount = input.text.indexOf('\n') + 1;
  if (byteCount === 0 || byteCount > maxBytes) {
    throw new HttpRequestError(431, `Line exceeds maxBytes=${maxBytes}`);
  }
  const text = yield* readBytes(input, byteCount);
  return { line: text.replace(/\r?\n$/, ''), byteCount };
}

function* readBytes(input, byteCount) {
  while (input.text.length < byteCount) {
    yield;
  }
  const text = input.text.slice(0, byteCount);
  input.text = input.text.slice(byteCount);
  return text;
}

function assertBodySize(byteCount) {
  if (byteCount > MAX_BODY_BYTES) {
    throw new HttpRequestError(
      413,
      `Body of ${byteCount} bytes exceeds MAX_BODY_BYTES=${MAX_BODY_BYTES}`,
    );
  }
}
