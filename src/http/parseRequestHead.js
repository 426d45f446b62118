import { HttpRequestError } from './HttpRequestError';

const REQUEST_LINE = /^([A-Z-]{1,16}) ([!-~]+) HTTP\/1\.[01]$/;
const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+):([\t -~\x80-\xff]*)$/;
const ORIGIN_PREFIX = /^http:\/\/[^/]*/i;

/**
 * Parses a request line and its header lines. Header names are lowercased and
 * repeated headers are joined with commas. `path` has no query and is neither
 * decoded nor normalized.
 *
 * @param {string[]} lines Without line terminators.
 * @returns {{method: string, path: string, headers: Object<string, string>}}
 * @throws {HttpRequestError}
 */
export function parseRequestHead([requestLine, ...headerLines]) {
  const [, method, target] = REQUEST_LINE.exec(requestLine) ?? [];
  const path = target?.replace(ORIGIN_PREFIX, '').split('?')[0];
  if (!path?.startsWith('/')) {
    throw new HttpRequestError(400, 'Malformed request line');
  }
  return { method, path, headers: parseHeaders(headerLines) };
}

function parseHeaders(headerLines) {
  // Without a prototype, a header named `constructor` is an ordinary key.
  const headers = Object.create(null);
  for (const line of headerLines) {
    const match = HEADER_LINE.exec(line);
    if (!match) {
      throw new HttpRequestError(400, 'Malformed header line');
    }
    const name = match[1].toLowerCase();
    const value = match[2].trim();
    headers[name] = name in headers ? `${headers[name]}, ${value}` : value;
  }
  return headers;
}
