import { Buffer } from 'buffer';

function createPeer() {
  const listeners = { data: [], end: [], close: [] };
  const emit = (name, value) => listeners[name].forEach(call => call(value));
  const peer = {
    response: '',
    isClosed: false,
    isEnded: false,
    isReading: true,
    send: text => emit('data', Buffer.from(text)),
    halfClose: () => emit('end'),
    close() {
      if (!peer.isClosed) {
        peer.isClosed = true;
        emit('close');
      }
    },
  };
  const connection = {
    remoteAddress: '127.0.0.9',
    onData: listener => listeners.data.push(listener),
    onEnd: listener => listeners.end.push(listener),
    onClose: listener => listeners.close.push(listener),
    write: (text, encoding) =>
      new Promise((resolve, reject) => {
        if (peer.isClosed) {
          reject(new Error('The connection is closed'));
        } else if (peer.isReading || peer.response === '') {
          peer.response += Buffer.from(text, encoding).toString();
          resolve();
        }
      }),
    end() {
      peer.isEnded = true;
    },
    destroy: peer.close,
  };
  return { peer, connection };
}

/**
 * A `platform.tcp` whose clients the test drives. A peer whose `isReading` is
 * false accepts the response head and then stalls, like a paused renderer.
 */
export function createStubTcp() {
  const occupiedPorts = new Set();
  let nextPort = 50000;
  let listenOptions = null;

  return {
    occupiedPorts,
    async listen(options) {
      if (occupiedPorts.has(options.port)) {
        throw new Error(`port=${options.port} is in use`);
      }
      listenOptions = options;
      return { port: options.port || nextPort++, close: async () => {} };
    },
    failServer: () => listenOptions.onError(new Error('The socket failed')),
    connect() {
      const { peer, connection } = createPeer();
      listenOptions.onConnection(connection);
      return peer;
    },
  };
}
