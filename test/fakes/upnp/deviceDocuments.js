import { formatHead } from '../network/httpOverTcp';
import { formatElements, formatParent } from './xml';

export const getServicePath = (service, endpoint) =>
  `/upnp/${service.name}/${endpoint}`;

function formatService(service) {
  return formatParent(
    'service',
    formatElements({
      serviceType: service.serviceType,
      serviceId: service.serviceId,
      SCPDURL: getServicePath(service, 'scpd.xml'),
      controlURL: getServicePath(service, 'control'),
      eventSubURL: getServicePath(service, 'event'),
    }),
  );
}

export function formatDeviceDescription(options, services) {
  const device = formatParent('device', [
    formatElements({
      deviceType: options.deviceType,
      friendlyName: options.name,
      manufacturer: options.manufacturer,
      modelDescription: options.modelDescription,
      modelName: options.modelName,
      UDN: options.udn,
    }),
    formatParent('serviceList', services.map(formatService)),
  ]);
  return formatParent(
    'root',
    [
      formatParent('specVersion', formatElements({ major: 1, minor: 0 })),
      device,
      options.getDescriptionExtension?.() ?? '',
    ],
    { xmlns: 'urn:schemas-upnp-org:device-1-0', ...options.namespaces },
  );
}

/** A device answers a search for its own type at the same or a lower version. */
function matchesSearchTarget(target, searchTarget) {
  const versionPattern = /^(urn:.+):(\d+)$/;
  const [, type, version] = versionPattern.exec(target) ?? [];
  const [, searchType, searchVersion] = versionPattern.exec(searchTarget) ?? [];
  return type
    ? type === searchType && Number(searchVersion) <= Number(version)
    : target === searchTarget;
}

export function formatSearchResponses(device, services, searchTarget) {
  const targets = [
    'upnp:rootdevice',
    device.udn,
    device.options.deviceType,
    ...services.map(service => service.serviceType),
  ];
  const matchingTargets =
    searchTarget === 'ssdp:all'
      ? targets
      : targets
          .filter(target => matchesSearchTarget(target, searchTarget))
          .map(() => searchTarget);
  return matchingTargets.map(target =>
    formatHead('HTTP/1.1 200 OK', {
      'CACHE-CONTROL': 'max-age=1800',
      EXT: '',
      LOCATION: device.descriptionUrl,
      SERVER: 'Linux/6.1 UPnP/1.0 FakeDevice/1.0',
      ST: target,
      USN: target === device.udn ? target : `${device.udn}::${target}`,
    }),
  );
}
