const isObject = value => value?.constructor === Object;
const isText = value => typeof value === 'string' && value !== '';
const isOptional = (value, isValid) =>
  value === undefined || value === null || isValid(value);

/** True if `record` is a usable entry of KNOWN_SERVERS_SETTING. */
export const isValidRecord = record =>
  isObject(record) &&
  [record.id, record.udn, record.name, record.descriptionUrl].every(isText) &&
  [record.manufacturer, record.modelName, record.ipAddress].every(value =>
    isOptional(value, text => typeof text === 'string'),
  );

/** True if `device` is a usable entry of KNOWN_DEVICES_SETTING. */
export const isValidDevice = device =>
  isValidRecord(device) &&
  isText(device.modelClass) &&
  Array.isArray(device.capabilities);

const isVolumeLimit = limit =>
  limit === undefined ||
  (Number.isInteger(limit) && limit >= 0 && limit <= 100);

/** True if `preferences` is a usable entry of DEVICE_PREFERENCES_SETTING. */
export const isValidPreferences = preferences =>
  isObject(preferences) &&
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
  isValid: Array.isArray,
};

export const KNOWN_SERVERS_SETTING = {
  key: 'knownServers',
  version: 1,
  defaultValue: [],
  isValid: Array.isArray,
};

/** Volume limit, pairing, gapless and last source, by device ID. */
export const DEVICE_PREFERENCES_SETTING = {
  key: 'devicePreferences',
  version: 1,
  defaultValue: {},
  isValid: isObject,
};
