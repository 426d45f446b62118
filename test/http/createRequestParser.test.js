import { Buffer } from 'buffer';
import fc from 'fast-check';
import {
  createRequestParser,
  MAX_BODY_BYTES,
  MAX_HEAD_BYTES,
} from '../../src/http/createRequestParser';
import { HttpRequestError } from '../../src/http/HttpRequestError';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };
const CHUNKED_HEAD = 'NOTIFY / HTTP/1.1\r\nTransfer-Encoding: chunked\r\n\r\n';
const CHUNKED_REQUEST = `${CHUNKED_HEAD}3;a=b\r\n<e>\r\n6\r\nö</e>\r\n0\r\nX: y\r\n\r\n`;

/** Returns the request, null if it is incomplete, or the error's status. */
function parseSegments(...segments) {
  const parser = createRequestParser();
  try {
    for (const segment of segments) {
      const request = parser.push(Buffer.from(segment));
      if (request) {
        return request;
      }
    }
    return null;
  } catch (error) {
    if (error instanceof HttpRequestError) {
      return error.status;
    }
    throw error;
  }
}

function buildHead(byteCount) {
  const head = 'GET / HTTP/1.1\r\nX: \r\n\r\n';
  return head.replace('X: ', `X: ${'a'.repeat(byteCount - head.length)}`);
}

function buildNotify(byteCount) {
  const head = `NOTIFY / HTTP/1.1\r\nContent-Length: ${byteCount}\r\n\r\n`;
  return head + 'a'.repeat(byteCount);
}

test('parses the method, the path and lowercased headers', () => {
  expect(
    parseSegments('GET /a/b?c=d HTTP/1.1\r\nRANGE:  bytes=1- \r\n\r\n'),
  ).toEqual({
    method: 'GET',
    path: '/a/b',
    headers: { range: 'bytes=1-' },
    body: Buffer.alloc(0),
  });
});

test('accepts an absolute URL as the request target', () => {
  const request = parseSegments('GET http://phone:80/a HTTP/1.1\r\n\r\n');
  expect(request.path).toBe('/a');
});

test('accepts lines that end in a bare LF', () => {
  expect(parseSegments('HEAD /a HTTP/1.0\nA: b\n\n').headers.a).toBe('b');
});

test('treats names of Object properties as ordinary headers', () => {
  const { headers } = parseSegments(
    'GET / HTTP/1.1\r\nconstructor: a\r\n__proto__: b\r\n\r\n',
  );
  expect(Object.values(headers)).toEqual(['a', 'b']);
});

test('counts Content-Length in bytes', () => {
  const text = 'NOTIFY / HTTP/1.1\r\nContent-Length: 6\r\n\r\nBjörk, stale';
  expect(parseSegments(text).body.toString()).toBe('Björk');
});

test('returns null until the body is complete', () => {
  expect(parseSegments(buildNotify(5).slice(0, -1))).toBeNull();
});

test('decodes a chunked body', () => {
  expect(parseSegments(CHUNKED_REQUEST).body.toString()).toBe('<e>ö</e>');
});

test('accepts a head of MAX_HEAD_BYTES', () => {
  expect(parseSegments(buildHead(MAX_HEAD_BYTES)).method).toBe('GET');
});

test('accepts a body of MAX_BODY_BYTES', () => {
  const { body } = parseSegments(buildNotify(MAX_BODY_BYTES));
  expect(body).toHaveLength(MAX_BODY_BYTES);
});

test.each([
  ['a head one byte over the limit', 431, buildHead(MAX_HEAD_BYTES + 1)],
  ['a line without end', 431, 'a'.repeat(MAX_HEAD_BYTES)],
  ['a body one byte over the limit', 413, buildNotify(MAX_BODY_BYTES + 1)],
  ['an oversized chunk', 413, `${CHUNKED_HEAD}100001\r\n`],
  ['an empty request', 400, '\r\n'],
  ['another protocol', 400, 'OPTIONS / RTSP/1.0\r\n\r\n'],
  ['a relative path', 400, 'GET a HTTP/1.1\r\n\r\n'],
  ['a header without a colon', 400, 'GET / HTTP/1.1\r\nA\r\n\r\n'],
  ['a negative length', 400, 'GET / HTTP/1.1\r\nContent-Length: -1\r\n\r\n'],
  [
    'two lengths',
    400,
    'GET / HTTP/1.1\nContent-Length:1\nContent-Length:2\n\n',
  ],
  ['a malformed chunk size', 400, `${CHUNKED_HEAD}z\r\n`],
  ['a chunk longer than its size', 400, `${CHUNKED_HEAD}1\r\nab\r\n`],
  ['an unknown coding', 501, 'GET / HTTP/1.1\nTransfer-Encoding: gzip\n\n'],
])('refuses %s with %i', (description, status, text) => {
  expect(parseSegments(text)).toBe(status);
});

test('gives the same result for any segmentation of a mutated request', () => {
  const mutationsArbitrary = fc.array(
    fc.tuple(fc.nat(), fc.integer({ min: 0, max: 255 })),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(
      fc.constantFrom(CHUNKED_REQUEST, buildNotify(20), buildHead(40)),
      mutationsArbitrary,
      fc.integer({ min: 1, max: 20 }),
      (text, mutations, segmentLength) => {
        const bytes = Buffer.from(text);
        for (const [index, byte] of mutations) {
          bytes[index % bytes.length] = byte;
        }
        const segments = [];
        for (let start = 0; start < bytes.length; start += segmentLength) {
          segments.push(bytes.subarray(start, start + segmentLength));
        }
        expect(parseSegments(...segments)).toEqual(parseSegments(bytes));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('refuses random bytes with an HTTP status', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 200 })), segments => {
      expect(parseSegments(...segments, '\n\n')).toBe(400);
    }),
    PROPERTY_OPTIONS,
  );
});
