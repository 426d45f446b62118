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

function getAddressCandidates(host, port) {
  const octets = host.split('.').map(Number);
  if (octets.some(octet => octet > 255) || port === 0 || port > 65535) {
    return [];
  }
  const urls = COMMON_LOCATIONS.map(
    ([defaultPort, path]) =>
      `http://${octets.join('.')}:${port ?? defaultPort}${path}`,
  );
  return [...new Set(urls)];
}

/**
 * Returns the description URLs to try for `text`: an IPv4 address with an
 * optional port, or a description URL. Empty if `text` is neither.
 */
export function getDescriptionCandidates(text) {
  const trimmedText = text.trim();
  const [, host, port] =
    ADDRESS_PATTERN.exec(trimmedText.replace(/^http:\/\/|\/$/gi, '')) ?? [];
  if (host) {
    return getAddressCandidates(host, port ? Number(port) : null);
  }
  const hasPathWithoutScheme = /^[\w.-]+(:\d+)?\/\w/.test(trimmedText);
  const url = parseHttpUrl(
    hasPathWithoutScheme ? `http://${trimmedText}` : trimmedText,
  );
  return url ? [url.href] : [];
}
