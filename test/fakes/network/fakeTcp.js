import { Buffer } from 'buffer';

const FIRST_EPHEMERAL_PORT = 50000;

const createSocketError = (code, detail) =>
  Object.assign(new Error(`${code}: ${detail}`), { code });

function createEndpoint(remoteAddress) {
  return { remoteAddress, data: [], end: [], close: [] };
}

/** Returns the two `TcpConnection` ends of one in-memory connection. */
function createConnectionPair({ clientAddress, serverAddress }) {
  const client = createEndpoint(serverAddress);
  const server = createEndpoint(clientAddress);
  let isClosed = false;
  let lastDelivery = Promise.resolve();

  function enqueueDelivery(deliver) {
    const delivery = lastDelivery.then(deliver);
    lastDelivery = delivery.catch(() => {});
    return delivery;
  }

  function closeConnection() {
    if (!isClosed) {
      isClosed = true;
      [...client.close, ...server.close].forEach(listener => listener());
    }
  }

  const createConnection = (endpoint, peer) => ({
    remoteAddress: endpoint.remoteAddress,
    onData: listener => endpoint.data.push(listener),
    onEnd: listener => endpoint.end.push(listener),
    onClose: listener => endpoint.close.push(listener),
    write: (text, encoding) =>
      enqueueDelivery(() => {
        if (isClosed) {
          throw createSocketError('EPIPE', 'the connection is closed');
        }
        const bytes = Buffer.from(text, encoding);
        peer.data.forEach(listener => listener(bytes));
      }),
    end() {
      enqueueDelivery(() => {
        if (!isClosed) {
          peer.end.forEach(listener => listener());
          closeConnection();
        }
      });
    },
    destroy: closeConnection,
  });

  return {
    clientConnection: createConnection(client, server),
    serverConnection: createConnection(server, client),
  };
}

/** In-memory TCP. `listen` implements `platform.tcp.listen`. */
export function createFakeTcp() {
  const listeners = new Map();
  let nextPort = FIRST_EPHEMERAL_PORT;

  return {
    async listen({ host, port: requestedPort, onConnection, onError }) {
      const port = requestedPort || nextPort++;
      const key = `${host}:${port}`;
      if (listeners.has(key)) {
        throw createSocketError('EADDRINUSE', key);
      }
      const listener = { onConnection, onError };
      listeners.set(key, listener);
      return {
        port,
        async close() {
          if (listeners.get(key) === listener) {
            listeners.delete(key);
          }
        },
      };
    },

    /** Returns the client's `TcpConnection`, or null if nothing listens. */
    connect({ host, port, localAddress }) {
      const listener = listeners.get(`${host}:${port}`);
      if (!listener) {
        return null;
      }
      const { clientConnection, serverConnection } = createConnectionPair({
        clientAddress: localAddress,
        serverAddress: host,
      });
      listener.onConnection(serverConnection);
      return clientConnection;
    },

    /** Returns `host:port` for each listening socket. */
    getListeningAddresses: () => [...listeners.keys()],

    /** Closes every listening socket with an error, as iOS does on suspension. */
    failListeners() {
      const failedListeners = [...listeners];
      listeners.clear();
      failedListeners.forEach(([key, { onError }]) =>
        onError?.(createSocketError('EBADF', key)),
      );
    },
  };
}
