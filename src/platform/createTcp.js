import { createTcpConnection } from './createTcpConnection';

/**
 * @param {object} net Node's `net` or react-native-tcp-socket.
 * @returns {import('./platformTypes').Tcp}
 */
export function createTcp(net) {
  async function listen({ host, port, onConnection, onError }) {
    const connections = new Set();
    const server = net.createServer({ allowHalfOpen: true }, socket => {
      const connection = createTcpConnection(socket);
      connections.add(connection);
      connection.onClose(() => connections.delete(connection));
      onConnection(connection);
    });

    async function close() {
      connections.forEach(connection => connection.destroy());
      // react-native-tcp-socket closes itself on an error, and a second close crashes Android.
      if (server.listening) {
        await new Promise(resolve => server.close(resolve));
      }
    }

    await new Promise((resolve, reject) => {
      server.once('error', reject);
      server.listen({ host, port }, resolve);
    });
    server.on('error', error => onError?.(error));
    return { port: server.address().port, close };
  }

  return { listen };
}
