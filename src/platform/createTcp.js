import { createTcpConnection } from './createTcpConnection';

/**
 * @param {object} net Node's `net` or react-native-tcp-socket.
 * @returns {import('./platformTypes').Tcp}
 */
export function createTcp(net) {
  async function listen({ host, port, onConnection, onError }) {
    const server = net.createServer({ allowHalfOpen: true }, socket =>
      onConnection(createTcpConnection(socket)),
    );
    let isClosed = false;

    async function close() {
      isClosed = true;
      // react-native-tcp-socket closes itself on an error, and a second close crashes Android.
      if (server.listening) {
        server.close();
      }
    }

    await new Promise((resolve, reject) => {
      server.once('error', reject);
      server.listen({ host, port }, resolve);
    });
    // iOS answers `close` with an error if suspension has already closed the socket.
    server.on('error', error => !isClosed && onError?.(error));
    return { port: server.address().port, close };
  }

  return { listen };
}
