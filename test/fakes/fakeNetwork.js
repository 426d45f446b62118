import { Buffer } from 'buffer';
import { parseHttpUrl } from '../../src/lib/url';
import { createFakeTcp } from './network/fakeTcp';
import { createFakeUdp } from './network/fakeUdp';
import { exchangeHttp } from './network/httpOverTcp';

export const FAKE_PHONE_ADDRESS = '127.0.1.2';
const DEFAULT_CLIENT_ADDRESS = '127.0.1.3';

export const createHttpError = (code, url) =>
  Object.assign(new Error(`Request to ${url} failed with code=${code}`), {
    code,
  });

const convertNamesToLowercase = (headers = {}) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]),
  );

const formatDeviceAddress = index =>
  `127.0.${2 + Math.floor(index / 200)}.${10 + (index % 200)}`;

/**
 * An in-process LAN that carries SSDP, HTTP and TCP and opens no socket. With
 * `latencyMs` 0 an exchange needs only microtasks, so no timer has to advance.
 */
export function createFakeNetwork({ latencyMs = 0 } = {}) {
  const devices = [];
  const tcp = createFakeTcp();
  let addedDeviceCount = 0;
  let isMulticastBlocked = false;

  async function waitForLatency() {
    if (network.latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, network.latencyMs));
    }
  }

  const udp = createFakeUdp({
    waitForLatency,
    getDevices: ({ isMulticast, address }) =>
      devices.filter(device =>
        isMulticast ? !isMulticastBlocked : device.address === address,
      ),
  });

  async function routeRequest(url, request) {
    const host = url.hostname;
    const port = Number(url.port || 80);
    const device = devices.find(
      candidate =>
        candidate.address === host &&
        [candidate.port, ...candidate.options.extraPorts].includes(port),
    );
    if (device) {
      return device.handleRequest(request);
    }
    const localAddress = request.remoteAddress;
    const connection = tcp.connect({ host, port, localAddress });
    return connection && exchangeHttp(connection, request);
  }

  /**
   * Sends an HTTP request to a device or to the app's own server. It has no
   * timeout, and rejects with code 'unreachable' if nothing answers at `url`.
   */
  async function sendRequest({
    url,
    method = 'GET',
    headers,
    body = '',
    localAddress = DEFAULT_CLIENT_ADDRESS,
  }) {
    await waitForLatency();
    const parsedUrl = parseHttpUrl(url);
    const response =
      parsedUrl &&
      (await routeRequest(parsedUrl, {
        method,
        path: parsedUrl.pathname + parsedUrl.search,
        headers: { host: parsedUrl.host, ...convertNamesToLowercase(headers) },
        body,
        remoteAddress: localAddress,
      }));
    if (!response) {
      throw createHttpError('unreachable', url);
    }
    return {
      status: response.status,
      headers: convertNamesToLowercase(response.headers),
      body: Buffer.from(method === 'HEAD' ? '' : (response.body ?? '')),
    };
  }

  const network = {
    latencyMs,
    devices,
    tcp,
    udp,
    request: sendRequest,

    /** Connects `device`, at a new address unless one is given, and returns it. */
    addDevice(device, { address, port } = {}) {
      if (devices.some(({ udn }) => udn === device.udn)) {
        throw new Error(
          `udn=${device.udn} is in use; pass another name or udn`,
        );
      }
      device.attach({
        network,
        address: address ?? device.address ?? network.allocateAddress(),
        port: port ?? device.port,
      });
      devices.push(device);
      return device;
    },

    removeDevice(device) {
      if (devices.includes(device)) {
        devices.splice(devices.indexOf(device), 1);
        device.reset();
      }
    },

    allocateAddress: () => formatDeviceAddress(addedDeviceCount++),

    setMulticastBlocked(isBlocked) {
      isMulticastBlocked = isBlocked;
    },

    /** Stops every device's playback timers and event subscriptions. */
    stop: () => devices.forEach(device => device.reset()),
  };
  return network;
}
