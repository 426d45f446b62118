import { createChangePredicate } from '../../lib/createChangePredicate';
import {
  ACTIVE_DEVICE_SETTING,
  DEVICE_PREFERENCES_SETTING,
  isValidDevice,
  isValidPreferences,
  isValidRecord,
  KNOWN_DEVICES_SETTING,
  KNOWN_SERVERS_SETTING,
} from '../../storage/deviceSettings';
import { devicesRestored } from '../deviceActions';
import { PHONE_DEVICE_ID } from '../phoneDevice';

const STORED_STATE = [
  {
    setting: ACTIVE_DEVICE_SETTING,
    select: state => state.devices.activeDeviceId,
  },
  {
    setting: DEVICE_PREFERENCES_SETTING,
    select: state => state.devices.preferencesById,
  },
  {
    setting: KNOWN_DEVICES_SETTING,
    select: state => state.devices.byId,
    serialize: Object.values,
  },
  {
    setting: KNOWN_SERVERS_SETTING,
    select: state => state.mediaServers,
    serialize: Object.values,
  },
];

/**
 * Loads the known devices and servers, the active device and preferences. A
 * corrupt entry is discarded without affecting the others.
 */
export function restoreDevices({ dispatch, services: { settingsStorage } }) {
  const devices = settingsStorage
    .read(KNOWN_DEVICES_SETTING)
    .filter(isValidDevice);
  const preferenceEntries = Object.entries(
    settingsStorage.read(DEVICE_PREFERENCES_SETTING),
  ).filter(([, preferences]) => isValidPreferences(preferences));
  const savedId = settingsStorage.read(ACTIVE_DEVICE_SETTING);
  const isKnown =
    savedId === PHONE_DEVICE_ID || devices.some(({ id }) => id === savedId);
  dispatch(
    devicesRestored({
      devices,
      activeDeviceId: isKnown ? savedId : null,
      mediaServers: settingsStorage
        .read(KNOWN_SERVERS_SETTING)
        .filter(isValidRecord),
      preferencesById: Object.fromEntries(preferenceEntries),
    }),
  );
}

/** Writes each stored part of the state when it changes. */
export function startPersistence({ getState, services, startListening }) {
  for (const { setting, select, serialize = value => value } of STORED_STATE) {
    startListening({
      predicate: createChangePredicate(select),
      effect: () =>
        services.settingsStorage.write(setting, serialize(select(getState()))),
    });
  }
}
