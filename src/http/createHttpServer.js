import { createSerialQueue, sleep } from '../lib/async';
import { serveConnection } from './serveConnection';

export const MAX_CONNECTION_COUNT = 64;

const ANY_PORT = 0;
const PORT_RETRY_DELAY_MS = 100;

/**
 * @typedef {Object} HttpRequest
 * @property {string} method
 * @property {string} path Without the query; not decoded.
 * @property {Object<string, string>} headers Names are lowercase.
 * @property {import('buffer').Buffer} body
 * @property {string} remoteAddress
 */

/**
 * Creates the app's one HTTP server. Each connection carries one request.
 *
 * - `listen(address)` opens a new listening socket and resolves to the base
 *   URL. It prefers the previous port, so URLs given to a device stay valid.
 * - `close()` stops listening and destroys every connection.
 * - `getBaseUrl()` is `http://address:port`, or null while not listening.
 * - `onListening(listener)` calls `listener(baseUrl)` after each `listen`.
 * - `addRoute(pathPrefix, handler)` passes matching requests to
 *   `handler(request, response)`; other paths get 404.
 *
 * `onListening` and `addRoute` return a function that undoes them.
 */
export function createHttpServer({ tcp }) {
  const routes = new Set();
  const listeningListeners = new Set();
  const clients = new Set();
  const enqueueOperation = createSerialQueue();
  let serverSocket = null;
  let baseUrl = null;
  let preferredPort = ANY_PORT;

  function handleRequest(request, response) {
    const route = [...routes].find(({ pathPrefix }) =>
      request.path.startsWith(pathPrefix),
    );
    return route
      ? route.handler(request, response)
      : response.send({ status: 404 });
  }

  /** Destroys the oldest connection, sparing audio streams where possible. */
  function evictClient() {
    const candidates = [...clients];
    const client =
      candidates.find(candidate => !candidate.isStreaming()) ?? candidates[0];
    clients.delete(client);
    client.destroy();
  }

  function acceptConnection(connection) {
    if (clients.size >= MAX_CONNECTION_COUNT) {
      evictClient();
    }
    const client = serveConnection(connection, handleRequest);
    clients.add(client);
    connection.onClose(() => clients.delete(client));
  }

  function openServerSocket(host, port) {
    return tcp.listen({
      host,
      port,
      onConnection: acceptConnection,
      onError() {
        baseUrl = null;
      },
    });
  }

  async function openPreferredPort(host) {
    try {
      return await openServerSocket(host, preferredPort);
    } catch {
      // Android releases a closed port asynchronously. If the port is still
      // occupied after the delay, another process has bound it.
      await sleep(PORT_RETRY_DELAY_MS);
      return openServerSocket(host, preferredPort).catch(() =>
        openServerSocket(host, ANY_PORT),
      );
    }
  }

  async function closeServerSocket() {
    const closingSocket = serverSocket;
    serverSocket = null;
    baseUrl = null;
    await closingSocket?.close();
  }

  function listen(address) {
    return enqueueOperation(async () => {
      await closeServerSocket();
      serverSocket = await openPreferredPort(address);
      preferredPort = serverSocket.port;
      baseUrl = `http://${address}:${serverSocket.port}`;
      listeningListeners.forEach(listener => listener(baseUrl));
      return baseUrl;
    });
  }

  function close() {
    return enqueueOperation(() => {
      clients.forEach(client => client.destroy());
      clients.clear();
      return closeServerSocket();
    });
  }

  function onListening(listener) {
    listeningListeners.add(listener);
    return () => listeningListeners.delete(listener);
  }

  function addRoute(pathPrefix, handler) {
    const route = { pathPrefix, handler };
    routes.add(route);
    return () => routes.delete(route);
  }

  return { listen, close, getBaseUrl: () => baseUrl, onListening, addRoute };
}
