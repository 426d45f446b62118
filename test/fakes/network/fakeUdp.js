import { Buffer } from 'buffer';
import { parseHead } from './httpOverTcp';

const SSDP_ADDRESS = '239.255.255.250';
const SSDP_PORT = 1900;

/** In-memory UDP that delivers each valid M-SEARCH to the devices. */
export function createFakeUdp({ getDevices, waitForLatency }) {
  const sockets = new Set();
  const searches = [];

  function answerSearch(socket, searchTarget, devices) {
    devices.forEach(async device => {
      const packets = await device.answerSearch(searchTarget);
      await waitForLatency();
      const sender = { address: device.address, port: SSDP_PORT };
      packets.forEach(packet => deliverPacket(socket, packet, sender));
    });
  }

  function deliverPacket(socket, packet, sender) {
    if (sockets.has(socket)) {
      socket.onMessage(Buffer.from(packet), sender);
    }
  }

  async function openSocket({ localAddress, onMessage }) {
    const socket = { onMessage };
    sockets.add(socket);
    return {
      async send(text, { address, port }) {
        if (!sockets.has(socket)) {
          throw new Error(`The UDP socket on ${localAddress} is closed`);
        }
        const { startLine, headers } = parseHead(text);
        const isSearch =
          port === SSDP_PORT &&
          startLine === 'M-SEARCH * HTTP/1.1' &&
          headers.man === '"ssdp:discover"';
        if (isSearch) {
          searches.push({ localAddress, address, searchTarget: headers.st });
          answerSearch(
            socket,
            headers.st,
            getDevices({ isMulticast: address === SSDP_ADDRESS, address }),
          );
        }
      },
      close() {
        sockets.delete(socket);
      },
    };
  }

  return {
    openSocket,
    searches,
    getOpenSocketCount: () => sockets.size,
    broadcastPacket(packet, senderAddress) {
      const sender = { address: senderAddress, port: SSDP_PORT };
      sockets.forEach(socket => deliverPacket(socket, packet, sender));
    },
  };
}
