import { UpnpFault } from '../upnp/soap';
import { createUpnpService } from '../upnp/upnpService';

const FAULTS = {
  invalidValue: 600,
  busy: 801,
  noMedia: 802,
  storageFull: 803,
  unknownJob: 804,
};

/** Adds a service of docs/faceplate-protocol.md to `device`. */
export const addFaceplateService = (device, options) =>
  device.addService(createUpnpService({ domain: 'faceplate-app', ...options }));

/** Throws the fault `faultName` unless `condition` holds. */
export function assertOrFault(condition, faultName) {
  if (!condition) {
    throw new UpnpFault(FAULTS[faultName], faultName);
  }
}
