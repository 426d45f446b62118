import { normalizeUdn } from './deviceDescription';
import { getHost, resolveHttpUrl } from './urls';

export const SCAN_DURATION_MS = 10000;
// Well above the supported device count; bounds the work that a flood causes.
export const MAX_RESPONSE_COUNT = 1024;
// Lower, so that one flooding host leaves room for the others.
export const MAX_RESPONSE_COUNT_PER_HOST = 512;

const MULTICAST_ADDRESS = '239.255.255.250';
const SSDP_PORT = 1900;
// Datagrams get lost on Wi-Fi, and some devices ignore the first search.
const SEARCH_DELAYS_MS = [0, 1000, 3000, 6000];
const SEARCH_TARGETS = [
  'urn:schemas-upnp-org:device:MediaRenderer:1',
  'urn:schemas-upnp-org:device:MediaServer:1',
  'urn:av-openhome-org:service:Product:1',
];

function buildSearchRequest(searchTarget, destination) {
  return [
    'M-SEARCH * HTTP/1.1',
    `HOST: ${destination.address}:${destination.port}`,
    'MAN: "ssdp:discover"',
    'MX: 1',
    `ST: ${searchTarget}`,
    '\r\n',
  ].join('\r\n');
}

function findHeaderValues(lines, name) {
  return lines
    .map(line => line.split(':'))
    .filter(([lineName]) => lineName.trim().toLowerCase() === name)
    .map(([, ...valueParts]) => valueParts.join(':').trim());
}

/**
 * Returns `{location, udn, address}`, or null unless `text` is a search
 * response whose LOCATION is on `senderAddress`.
 */
export function parseSearchResponse(text, senderAddress) {
  const [statusLine, ...lines] = text.split(/\r?\n/);
  if (!/^HTTP\/1\.[01] 200/i.test(statusLine)) {
    return null;
  }
  const location = findHeaderValues(lines, 'location')
    .map(value => resolveHttpUrl(value))
    .find(url => url && getHost(url) === senderAddress);
  if (!location) {
    return null;
  }
  const [usn] = findHeaderValues(lines, 'usn');
  return {
    location,
    udn: usn ? normalizeUdn(usn.split('::')[0]) : null,
    address: senderAddress,
  };
}

function searchUntilDone(socket, destination, signal) {
  return new Promise((resolve, reject) => {
    let hasSent = false;
    let sendError = null;

    function sendSearches() {
      for (const target of SEARCH_TARGETS) {
        socket.send(buildSearchRequest(target, destination), destination).then(
          () => (hasSent = true),
          error => (sendError = error),
        );
      }
    }

    function finishScan() {
      timers.forEach(timer => clearTimeout(timer));
      signal?.removeEventListener('abort', finishScan);
      if (sendError && !hasSent && !signal?.aborted) {
        reject(sendError);
      } else {
        resolve();
      }
    }

    const timers = [
      ...SEARCH_DELAYS_MS.map(delayMs => setTimeout(sendSearches, delayMs)),
      setTimeout(finishScan, SCAN_DURATION_MS),
    ];
    signal?.addEventListener('abort', finishScan);
  });
}

/**
 * Scans for `SCAN_DURATION_MS` and calls `onResponse` once per device and
 * location. Resolves early on abort; rejects if no search could be sent.
 * `targetAddress` searches one host, for networks that block multicast.
 */
export async function discoverDevices(
  udp,
  { localAddress, targetAddress = MULTICAST_ADDRESS, onResponse, signal },
) {
  const responseKeys = new Set();
  const countsByAddress = new Map();
  const socket = await udp.openSocket({
    localAddress,
    onMessage(bytes, { address }) {
      const hostCount = countsByAddress.get(address) ?? 0;
      if (
        responseKeys.size >= MAX_RESPONSE_COUNT ||
        hostCount >= MAX_RESPONSE_COUNT_PER_HOST
      ) {
        return;
      }
      const response = parseSearchResponse(bytes.toString('utf8'), address);
      const key = response && `${response.udn} ${response.location}`;
      if (response && !responseKeys.has(key)) {
        responseKeys.add(key);
        countsByAddress.set(address, hostCount + 1);
        onResponse(response);
      }
    },
  });
  try {
    if (!signal?.aborted) {
      const destination = { address: targetAddress, port: SSDP_PORT };
      await searchUntilDone(socket, destination, signal);
    }
  } finally {
    socket.close();
  }
}
