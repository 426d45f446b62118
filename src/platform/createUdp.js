import { Buffer } from 'buffer';

// On iOS a failed send closes the socket without a callback or an event.
export const SEND_TIMEOUT_MS = 2000;

function sendDatagram(socket, text, { address, port }) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `UDP send to ${address}:${port} exceeded timeoutMs=${SEND_TIMEOUT_MS}`;
      reject(Object.assign(new Error(message), { code: 'timeout' }));
    }, SEND_TIMEOUT_MS);
    const bytes = Buffer.from(text);
    // react-native-udp accepts only the six-argument form.
    socket.send(bytes, 0, bytes.length, port, address, error =>
      error ? reject(error) : resolve(),
    );
  }).finally(() => clearTimeout(timer));
}

/**
 * @param {object} dgram Node's `dgram` or react-native-udp.
 * @returns {import('./platformTypes').Udp}
 */
export function createUdp(dgram) {
  async function openSocket({ localAddress, onMessage }) {
    const socket = dgram.createSocket({ type: 'udp4' });
    let isClosed = false;

    function close() {
      if (!isClosed) {
        isClosed = true;
        socket.close();
      }
    }

    async function send(text, destination) {
      if (isClosed) {
        throw new Error(`UDP socket on localAddress=${localAddress} is closed`);
      }
      await sendDatagram(socket, text, destination);
    }

    socket.on('message', (bytes, { address, port }) =>
      onMessage(bytes, { address, port }),
    );
    await new Promise((resolve, reject) => {
      // The listener stays attached: an 'error' event without one throws.
      socket.on('error', error => {
        close();
        reject(error);
      });
      // The bind callback of react-native-udp also runs on failure; this event does not.
      socket.once('listening', resolve);
      socket.bind(0, localAddress);
    });
    return { send, close };
  }

  return { openSocket };
}
