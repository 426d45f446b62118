import { findOpenHomeService } from '../upnp/deviceDescription';

function hasDeviceQueue(description) {
  return findOpenHomeService(description.services, 'Playlist') !== null;
}

// One computer can run several unrelated renderers, so the host is not enough.
function isSameProduct(description, other) {
  return (
    description.host === other.host &&
    (description.rootUdn === other.rootUdn ||
      description.friendlyName.startsWith(other.friendlyName) ||
      (description.modelName !== null &&
        description.modelName === other.modelName &&
        description.manufacturer === other.manufacturer))
  );
}

/**
 * Returns whether `description` is the AVTransport device of a product that
 * `otherDescriptions` also lists as an OpenHome device, which is preferred.
 */
export function isDuplicateRenderer(description, otherDescriptions) {
  return (
    description.role === 'renderer' &&
    !hasDeviceQueue(description) &&
    otherDescriptions.some(
      other => hasDeviceQueue(other) && isSameProduct(description, other),
    )
  );
}
