import { createRequestParser } from './createRequestParser';
import { createResponse } from './createResponse';

export const CONNECTION_TIMEOUT_MS = 10000;

/**
 * Reads one request from `connection` and passes it to `handleRequest`. The
 * connection is destroyed CONNECTION_TIMEOUT_MS after it opened, unless it
 * streams a body: a paused renderer stops reading for as long as it likes.
 *
 * @returns {{isStreaming: () => boolean, destroy: () => void}}
 */
export function serveConnection(connection, handleRequest) {
  const parser = createRequestParser();
  const timeoutId = setTimeout(destroy, CONNECTION_TIMEOUT_MS);
  let phase = 'reading';

  function destroy() {
    clearTimeout(timeoutId);
    connection.destroy();
  }

  function startResponse(method) {
    phase = 'responding';
    return createResponse({
      connection,
      isHeadRequest: method === 'HEAD',
      onStreamStart() {
        phase = 'streaming';
        clearTimeout(timeoutId);
      },
    });
  }

  async function respond(request) {
    const response = startResponse(request.method);
    const { remoteAddress } = connection;
    try {
      await handleRequest({ ...request, remoteAddress }, response);
    } catch {
      response.send({ status: 500 });
    }
  }

  connection.onData(bytes => {
    if (phase !== 'reading') {
      return;
    }
    try {
      const request = parser.push(bytes);
      if (request) {
        respond(request);
      }
    } catch (error) {
      startResponse().send({ status: error.status });
    }
  });
  // A peer may half-close after a complete request and still read the reply.
  connection.onEnd(() => {
    if (phase === 'reading') {
      destroy();
    }
  });
  connection.onClose(() => clearTimeout(timeoutId));

  return { isStreaming: () => phase === 'streaming', destroy };
}
