import { parseHttpUrl } from '../../lib/url';
import { getCapabilities } from '../capabilities';

function createRecord(id, description) {
  return {
    id,
    udn: description.udn,
    name: description.friendlyName,
    friendlyName: description.friendlyName,
    manufacturer: description.manufacturer,
    modelName: description.modelName,
    descriptionUrl: description.descriptionUrl,
    lastSeen: Date.now(),
  };
}

export function createServerRecord(id, description) {
  return {
    ...createRecord(id, description),
    baseUrl: parseHttpUrl(description.descriptionUrl).origin,
  };
}

export function createDeviceRecord(id, description, { modelClass, controls }) {
  return {
    ...createRecord(id, description),
    modelClass,
    ipAddress: parseHttpUrl(description.descriptionUrl).hostname,
    capabilities: getCapabilities(controls),
  };
}

/** One record per known device or media server. */
export const selectRecords = state =>
  Object.values({ ...state.devices.byId, ...state.mediaServers });

export const selectRecordById = (state, id) =>
  state.mediaServers[id] ?? state.devices.byId[id] ?? null;

/** True if a record or description `first` has the name and model of `second`. */
export const hasSameNameAndModel = (first, second) =>
  first.friendlyName === second.friendlyName &&
  first.modelName === second.modelName;
