import { UpnpInvalidResponseError } from './errors';
import { getHost, replaceHost, resolveHttpUrl } from './urls';
import { findChild, findChildren, getChildText } from './xml/elements';
import { parseXml } from './xml/parseXml';

/**
 * @typedef {object} Service
 * @property {string} serviceType As advertised, with its version.
 * @property {string} controlUrl
 * @property {?string} eventUrl
 * @property {?string} descriptionUrl
 */

/**
 * @typedef {object} Description
 * @property {string} udn
 * @property {string} rootUdn
 * @property {string} friendlyName
 * @property {?string} deviceType
 * @property {?string} manufacturer
 * @property {?string} modelName
 * @property {'renderer'|'server'|'neither'} role
 * @property {string} descriptionUrl
 * @property {string} host Every service URL is on this host.
 * @property {Object<string, Service>} services By name, such as "AVTransport".
 * @property {Object<string, string>} extensions Text of the vendor elements
 *   beside the root device, by local name.
 */

// Printable ASCII without quotes, since the type is sent in a header.
const SERVICE_TYPE_PATTERN = /^urn:[\w.-]+:service:([\w.-]+)(?::[\d.]*)?$/;
const STANDARD_TYPE_PATTERN = /^urn:(schemas-upnp-org|av-openhome-org):/;

/** Returns `udn` with a lowercase "uuid:" prefix, so that UDNs compare equal. */
export function normalizeUdn(udn) {
  return udn.replace(/^uuid:/i, 'uuid:');
}

/** Returns the OpenHome service `name` of `services`, or null. */
export function findOpenHomeService(services, name) {
  const service = services[name];
  return service?.serviceType.startsWith('urn:av-openhome-org:')
    ? service
    : null;
}

/** A vendor's own service can have the name of a standard one. */
function isPreferred(serviceType, earlierService) {
  return (
    !earlierService ||
    (STANDARD_TYPE_PATTERN.test(serviceType) &&
      !STANDARD_TYPE_PATTERN.test(earlierService.serviceType))
  );
}

function parseServices(device, baseUrl, host) {
  const resolveServiceUrl = (element, name) => {
    const reference = getChildText(element, name);
    const url = reference && resolveHttpUrl(reference, baseUrl);
    return url && getHost(url) === host ? url : null;
  };
  const services = new Map();
  for (const element of findChildren(
    findChild(device, 'serviceList'),
    'service',
  )) {
    const serviceType = getChildText(element, 'serviceType') ?? '';
    const name = SERVICE_TYPE_PATTERN.exec(serviceType)?.[1];
    const controlUrl = resolveServiceUrl(element, 'controlURL');
    if (name && controlUrl && isPreferred(serviceType, services.get(name))) {
      services.set(name, {
        serviceType,
        controlUrl,
        eventUrl: resolveServiceUrl(element, 'eventSubURL'),
        descriptionUrl: resolveServiceUrl(element, 'SCPDURL'),
      });
    }
  }
  return Object.fromEntries(services);
}

function getRole(deviceType, services) {
  // A media server may offer AVTransport to push its own content.
  const isMediaServer = deviceType?.includes(':device:MediaServer:');
  if (
    (services.AVTransport && !isMediaServer) ||
    findOpenHomeService(services, 'Playlist')
  ) {
    return 'renderer';
  }
  return services.ContentDirectory ? 'server' : 'neither';
}

function flattenDevices(device) {
  const embeddedDevices = findChildren(
    findChild(device, 'deviceList'),
    'device',
  );
  return [device, ...embeddedDevices.flatMap(flattenDevices)];
}

function listLeafEntries(element) {
  return element.children.length === 0
    ? [[element.name, element.text.trim()]]
    : element.children.flatMap(listLeafEntries);
}

function getBaseUrl(root, descriptionUrl, host) {
  const urlBase = getChildText(root, 'URLBase');
  const baseUrl = urlBase && resolveHttpUrl(urlBase, descriptionUrl);
  // A device with two network interfaces may name the other one.
  return baseUrl ? replaceHost(baseUrl, host) : descriptionUrl;
}

/**
 * Returns the root device and every embedded device, in document order.
 * Devices without a UDN and services on another host are left out.
 *
 * @returns {Description[]}
 */
export function parseDeviceDescriptions(xml, descriptionUrl) {
  const root = findChild(parseXml(xml), 'root');
  const rootDevice = findChild(root, 'device');
  const devices = (rootDevice ? flattenDevices(rootDevice) : []).filter(
    device => getChildText(device, 'UDN'),
  );
  if (devices.length === 0) {
    throw new UpnpInvalidResponseError(
      `${descriptionUrl} describes no device with a UDN`,
    );
  }
  const host = getHost(descriptionUrl);
  const baseUrl = getBaseUrl(root, descriptionUrl, host);
  const rootUdn = normalizeUdn(getChildText(devices[0], 'UDN'));
  const extensions = Object.fromEntries(
    root.children
      .filter(child => child.name.startsWith('X_'))
      .flatMap(listLeafEntries),
  );
  return devices.map(device => {
    const deviceType = getChildText(device, 'deviceType');
    const modelName = getChildText(device, 'modelName');
    const services = parseServices(device, baseUrl, host);
    return {
      udn: normalizeUdn(getChildText(device, 'UDN')),
      rootUdn,
      friendlyName: getChildText(device, 'friendlyName') ?? modelName ?? host,
      deviceType,
      manufacturer: getChildText(device, 'manufacturer'),
      modelName,
      role: getRole(deviceType, services),
      descriptionUrl,
      host,
      services,
      extensions,
    };
  });
}
