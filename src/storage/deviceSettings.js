const isText = value => typeof value === 'string' && value !== '';
const isOptional = (value, isValid) =>
  value === undefined || value === null || isValid(value);

const isRecord = record =>
  [record.id, record.udn, record.name, record.descriptionUrl].every(isText);

const isDevice = device =>
  isRecord(device) &&
  isText(device.modelClass) &&
  device.capabilities.every(isText);

const isVolumeLimit = limit =>
  limit === undefined ||
  (Number.isInteger(limit) && limit >= 0 && limit <= 100);

const isPreferences = preferences =>
  isVolumeLimit(preferences.volumeLimit) &&
  isOptional(preferences.pairedAmpId, isText);

export const ACTIVE_DEVICE_SETTING = {
  key: 'activeDeviceId',
  version: 1,
  defaultValue: null,
  isValid: deviceId => isOptional(deviceId, isText),
};

export const KNOWN_DEVICES_SETTING = {
  key: 'knownDevices',
  version: 1,
  defaultValue: [],
  isValid: devices => devices.every(isDevice),
};

export const KNOWN_SERVERS_SETTING = {
  key: 'knownServers',
  version: 1,
  defaultValue: [],
  isValid: servers => servers.every(isRecord),
};

/** Volume limit, pairing, gapless and last source, by device ID. */
export const DEVICE_PREFERENCES_SETTING = {
  key: 'devicePreferences',
  version: 1,
  defaultValue: {},
  isValid: preferencesById =>
    preferencesById.constructor === Object &&
    Object.values(preferencesById).every(isPreferences),
};
