import { parseHttpUrl } from '../../lib/url';

// UPnP fixes no description URL. These are the defaults of common equipment.
const COMMON_LOCATIONS = [
  [49152, '/description.xml'],
  [49153, '/description.xml'],
  [49494, '/description.xml'],
  [49154, '/MediaRenderer/desc.xml'],
  [8080, '/description.xml'],
  [8200, '/rootDesc.xml'],
  [1400, '/xml/device_description.xml'],
  [60006, '/upnp/desc/aios_device/aios_device.xml'],
];

const ADDRESS_PATTERN = /^((?:\d{1,3}\.){3}\d{1,3})(?::(\d{1,5}))?$/;

function parseIpAddress(octetText, portText) {
  const octets = octetText.split('.').map(Number);
  const port = portText ? Number(portText) : null;
  const isUnicast = octets[0] > 0 && octets[0] < 224;
  if (!isUnicast || octets.some(octet => octet > 255) || port > 65535) {
    return null;
  }
  const host = octets.join('.');
  const urls = COMMON_LOCATIONS.map(
    ([defaultPort, path]) => `http://${host}:${port ?? defaultPort}${path}`,
  );
  return { host, urls: [...new Set(urls)] };
}

/**
 * Parses an IPv4 address with an optional port, or a description URL. Returns
 * the description `urls` to try and, for an address, the `host` to search.
 * Returns null if `text` is neither.
 */
export function parseDeviceAddress(text) {
  const trimmedText = text.trim();
  const [, octetText, portText] =
    ADDRESS_PATTERN.exec(trimmedText.replace(/^http:\/\/|\/$/gi, '')) ?? [];
  if (octetText) {
    return parseIpAddress(octetText, portText);
  }
  const hasPathWithoutScheme = /^[\w.-]+(:\d+)?\/\w/.test(trimmedText);
  const url = parseHttpUrl(
    hasPathWithoutScheme ? `http://${trimmedText}` : trimmedText,
  );
  return url && { host: null, urls: [url.href] };
}
