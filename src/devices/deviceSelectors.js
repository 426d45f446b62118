import { createSelector } from '@reduxjs/toolkit';
import { hasCapability } from './capabilities';
import { PHONE_DEVICE, PHONE_DEVICE_ID } from './phoneDevice';
import {
  getInputType,
  listSources,
  NETWORK_SERVER_SOURCE,
  PHONE_SOURCE,
} from './sources';
import { INITIAL_DEVICE_STATUS } from './state/deviceStatusReducer';

const DEFAULT_PREFERENCES = Object.freeze({
  isGaplessEnabled: true,
  volumeLimit: 100,
  pairedAmpId: null,
  pairedAmpInputId: null,
  lastSourceId: null,
});

const PHONE_STATUS = Object.freeze({
  ...INITIAL_DEVICE_STATUS,
  connection: 'connected',
});

const sortByName = recordsById =>
  Object.values(recordsById).sort((first, second) =>
    first.name.localeCompare(second.name),
  );

export const selectNetworkState = state => state.environment.network;
export const selectIsAppActive = state =>
  state.environment.appState === 'active';
export const selectScanStatus = state => state.devices.scanStatus;
export const selectAmplifierPrompt = state => state.devices.amplifierPrompt;

/** Every known device by name, reachable or not, then the phone. */
export const selectDevices = createSelector(
  [state => state.devices.byId],
  devicesById => [...sortByName(devicesById), PHONE_DEVICE],
);

export const selectDeviceById = (state, deviceId) =>
  deviceId === PHONE_DEVICE_ID
    ? PHONE_DEVICE
    : (state.devices.byId[deviceId] ?? null);

export const selectActiveDeviceId = state => state.devices.activeDeviceId;
export const selectActiveDevice = state =>
  selectDeviceById(state, selectActiveDeviceId(state));

export const selectMediaServers = createSelector(
  [state => state.mediaServers],
  sortByName,
);
export const selectMediaServerById = (state, serverId) =>
  state.mediaServers[serverId] ?? null;

export const selectDeviceStatus = (state, deviceId) =>
  deviceId === PHONE_DEVICE_ID
    ? PHONE_STATUS
    : (state.deviceStatus[deviceId] ?? INITIAL_DEVICE_STATUS);

export const selectActiveDeviceStatus = state =>
  selectDeviceStatus(state, selectActiveDeviceId(state));

/** 'connecting', 'connected' or 'unreachable', for the active device. */
export const selectConnectionStatus = state =>
  selectActiveDeviceStatus(state).connection;

export const selectDeviceFormat = state =>
  selectActiveDeviceStatus(state).format;

export const selectDevicePreferences = createSelector(
  [(state, deviceId) => state.devices.preferencesById[deviceId]],
  preferences => ({ ...DEFAULT_PREFERENCES, ...preferences }),
);

export const selectActiveDevicePreferences = state =>
  selectDevicePreferences(state, selectActiveDeviceId(state));

export const selectPairedAmplifier = state =>
  selectDeviceById(state, selectActiveDevicePreferences(state).pairedAmpId);

/** The IDs of the active network device and its paired amplifier. */
export const selectInUseDeviceIds = state =>
  [selectActiveDeviceId(state), selectPairedAmplifier(state)?.id].filter(
    id => id && id !== PHONE_DEVICE_ID,
  );

export function selectIsDeviceOn(state, deviceId) {
  const { connection, power } = selectDeviceStatus(state, deviceId);
  return connection === 'connected' && power !== 'standby';
}

/**
 * The device that receives 'volume' or 'tone' commands: the paired amplifier
 * if it has `capability`, else the active device if it has, else null.
 */
export const selectControlTarget = (state, capability) =>
  [selectPairedAmplifier(state), selectActiveDevice(state)].find(device =>
    hasCapability(device, capability),
  ) ?? null;

export function selectActiveInput(state, deviceId) {
  const { inputs, activeInputId } = selectDeviceStatus(state, deviceId);
  return inputs.find(({ id }) => id === activeInputId) ?? null;
}

/** The sources of the active device. */
export const selectSources = createSelector(
  [state => selectActiveDeviceStatus(state).inputs],
  listSources,
);

/** The source that the active device is switched to, or null if unknown. */
export function selectActiveSource(state) {
  const device = selectActiveDevice(state);
  const input = selectActiveInput(state, device?.id);
  if (!device || (hasCapability(device, 'inputs') && !input)) {
    return null;
  }
  if (input && input.type !== 'network') {
    return selectSources(state).find(({ inputId }) => inputId === input.id);
  }
  const { lastSourceId } = selectActiveDevicePreferences(state);
  return lastSourceId === PHONE_SOURCE.id
    ? PHONE_SOURCE
    : NETWORK_SERVER_SOURCE;
}

/**
 * False when the active device is in standby, or on another input than the one
 * that plays `sourceType`. The queue must not advance by itself then.
 */
export function selectCanContinuePlayback(state, sourceType) {
  const deviceId = selectActiveDeviceId(state);
  const { power, activeInputId } = selectDeviceStatus(state, deviceId);
  const isOnExpectedInput =
    activeInputId === null ||
    selectActiveInput(state, deviceId)?.type === getInputType(sourceType);
  return power !== 'standby' && isOnExpectedInput;
}

const selectVolumeTarget = state => selectControlTarget(state, 'volume');

/**
 * Volume of the active device, or of its paired amplifier. A drag starts from
 * `level`, so the volume is available only while polls keep that current.
 */
export const selectVolume = createSelector(
  [
    selectVolumeTarget,
    state => selectDeviceStatus(state, selectVolumeTarget(state)?.id).volume,
    state =>
      selectConnectionStatus(state) === 'connected' &&
      selectIsDeviceOn(state, selectVolumeTarget(state)?.id),
    state =>
      selectDevicePreferences(state, selectVolumeTarget(state)?.id).volumeLimit,
  ],
  (target, volume, isOn, limit) => ({
    deviceId: target?.id ?? null,
    isSupported: target !== null,
    isAvailable: isOn && volume !== null && !volume.isStale,
    level: volume?.level ?? null,
    isMuted: volume?.isMuted ?? false,
    limit,
  }),
);
