import { Buffer } from 'buffer';

const REASON_PHRASES = {
  200: 'OK',
  206: 'Partial Content',
  400: 'Bad Request',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  412: 'Precondition Failed',
  413: 'Content Too Large',
  416: 'Range Not Satisfiable',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  501: 'Not Implemented',
};

/**
 * @typedef {Object} HttpResponse A handler calls one of these, once. Neither
 *   rejects: after a failure the connection is destroyed, which the peer sees
 *   as a body shorter than Content-Length. A reply to HEAD has no body.
 * @property {(reply: {status: number, headers?: Object, body?: string}) => Promise<void>} send
 * @property {(reply: {status: number, headers?: Object, contentLength: number,
 *   readChunk: () => Promise<string|null>}) => Promise<void>} stream
 *   `readChunk` resolves to base64 text, or null at the end. It is called after
 *   the previous chunk was written, so a slow peer slows the reads.
 */

/**
 * @param {Object} options
 * @param {Object} options.connection A connection of `platform.tcp`.
 * @param {boolean} options.isHeadRequest
 * @param {() => void} options.onStreamStart
 * @returns {HttpResponse}
 */
export function createResponse({ connection, isHeadRequest, onStreamStart }) {
  let isStarted = false;

  async function writeReply(head, writeBody) {
    if (isStarted) {
      return;
    }
    isStarted = true;
    try {
      await connection.write(formatHead(head), 'utf8');
      if (!isHeadRequest && head.contentLength > 0) {
        await writeBody();
      }
      connection.end();
    } catch {
      connection.destroy();
    }
  }

  function send({ status, headers, body = '' }) {
    const contentLength = Buffer.byteLength(body);
    return writeReply({ status, headers, contentLength }, () =>
      connection.write(body, 'utf8'),
    );
  }

  function stream({ readChunk, ...head }) {
    return writeReply(head, async () => {
      onStreamStart();
      let chunk = await readChunk();
      while (chunk !== null) {
        await connection.write(chunk, 'base64');
        chunk = await readChunk();
      }
    });
  }

  return { send, stream };
}

function formatHead({ status, headers, contentLength }) {
  const headerLines = Object.entries({
    ...headers,
    'Content-Length': contentLength,
    Connection: 'close',
  }).map(([name, value]) => `${name}: ${value}`);
  if (headerLines.some(line => /[\r\n]/.test(line))) {
    throw new Error(`A header of the status=${status} reply has a line break`);
  }
  const statusLine = `HTTP/1.1 ${status} ${REASON_PHRASES[status] ?? ''}`;
  return [statusLine, ...headerLines, '', ''].join('\r\n');
}
