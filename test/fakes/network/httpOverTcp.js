import { Buffer } from 'buffer';

const HEAD_TERMINATOR = '\r\n\r\n';

/** Parses the start line and the headers, with lowercase names, of an HTTP or SSDP message. */
export function parseHead(text) {
  const [startLine, ...lines] = text.split('\r\n');
  const headers = {};
  for (const line of lines) {
    const [, name, value] = /^([^:]+):(.*)$/.exec(line) ?? [];
    if (name) {
      headers[name.toLowerCase()] = value.trim();
    }
  }
  return { startLine, headers };
}

export function formatHead(startLine, headers) {
  const lines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}`,
  );
  return [startLine, ...lines].join('\r\n') + HEAD_TERMINATOR;
}

function parseResponseHead(bytes) {
  const headLength = bytes.indexOf(HEAD_TERMINATOR);
  if (headLength === -1) {
    return null;
  }
  const { startLine, headers } = parseHead(
    bytes.toString('latin1', 0, headLength),
  );
  const status = Number(startLine.split(' ')[1]);
  return { status, headers, bodyOffset: headLength + HEAD_TERMINATOR.length };
}

/**
 * Sends one HTTP/1.1 request over `connection`. Resolves with the response, or
 * with null if the connection closes before the response is complete.
 */
export function exchangeHttp(connection, { method, path, headers, body }) {
  return new Promise(resolve => {
    const chunks = [];
    let byteCount = 0;
    let head = null;

    connection.onClose(() => resolve(null));
    connection.onData(chunk => {
      chunks.push(chunk);
      byteCount += chunk.length;
      head ??= parseResponseHead(Buffer.concat(chunks));
      if (!head) {
        return;
      }
      const bodyLength =
        method === 'HEAD' ? 0 : Number(head.headers['content-length'] ?? 0);
      if (byteCount >= head.bodyOffset + bodyLength) {
        resolve({
          status: head.status,
          headers: head.headers,
          body: Buffer.concat(chunks).slice(head.bodyOffset),
        });
        connection.destroy();
      }
    });

    const requestHead = formatHead(`${method} ${path} HTTP/1.1`, {
      ...headers,
      ...(body ? { 'content-length': Buffer.byteLength(body) } : {}),
      connection: 'close',
    });
    connection.write(requestHead + body, 'utf8').catch(() => resolve(null));
  });
}
