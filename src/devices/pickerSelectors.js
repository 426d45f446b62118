import { createSelector } from '@reduxjs/toolkit';
import { isShallowEqual } from '../lib/isShallowEqual';
import { hasCapability } from './capabilities';
import {
  selectActiveDeviceId,
  selectDevices,
  selectMediaServers,
  selectNetworkState,
  selectScanStatus,
} from './deviceSelectors';
import { PHONE_DEVICE_ID } from './phoneDevice';

/**
 * Some players announce a second, plain renderer beside the one that holds a
 * queue. The plain one is not gapless, so it is not offered. One computer can
 * run unrelated renderers, so a shared address alone is not enough.
 */
function isSecondaryRenderer(device, queueDevices) {
  return (
    hasCapability(device, 'output') &&
    !hasCapability(device, 'deviceQueue') &&
    queueDevices.some(
      other =>
        other.ipAddress === device.ipAddress &&
        (device.name.startsWith(other.name) ||
          (device.modelName !== null && device.modelName === other.modelName)),
    )
  );
}

const createConnectionIdsSelector = connection =>
  createSelector(
    [state => state.deviceStatus],
    statusById =>
      Object.keys(statusById).filter(
        id => statusById[id].connection === connection,
      ),
    { memoizeOptions: { resultEqualityCheck: isShallowEqual } },
  );

const selectConnectedIds = createConnectionIdsSelector('connected');

/** Network devices that answer now. */
export const selectReachableDevices = createSelector(
  [selectDevices, selectConnectedIds],
  (devices, connectedIds) => {
    const reachable = devices.filter(({ id }) => connectedIds.includes(id));
    const queueDevices = reachable.filter(device =>
      hasCapability(device, 'deviceQueue'),
    );
    return reachable.filter(
      device => !isSecondaryRenderer(device, queueDevices),
    );
  },
);

/** Reachable network devices, after the active one even if it is unreachable. */
export const selectPickerDevices = createSelector(
  [selectDevices, selectReachableDevices, selectActiveDeviceId],
  (devices, reachable, activeId) => [
    ...devices.filter(({ id }) => id === activeId && id !== PHONE_DEVICE_ID),
    ...reachable.filter(({ id }) => id !== activeId),
  ],
);

const selectUnreachableIds = createConnectionIdsSelector('unreachable');

const selectCanReachNetwork = state =>
  selectNetworkState(state).isConnected && selectScanStatus(state) !== 'denied';

/** Known devices and media servers that do not answer on a working network. */
export const selectUnreachableEquipment = createSelector(
  [
    selectDevices,
    selectUnreachableIds,
    selectMediaServers,
    selectCanReachNetwork,
  ],
  (devices, unreachableIds, servers, canReachNetwork) => {
    // A music server with tools is both a device and a media server.
    const records = [
      ...devices.filter(({ id }) => unreachableIds.includes(id)),
      ...servers.filter(
        ({ id, online }) => !online && !unreachableIds.includes(id),
      ),
    ];
    return canReachNetwork ? records : [];
  },
);

/** Amplifiers that the active device can be paired with. */
export const selectPairableAmplifiers = createSelector(
  [selectReachableDevices, selectActiveDeviceId],
  (devices, activeId) =>
    devices.filter(
      device =>
        device.id !== activeId &&
        hasCapability(device, 'volume') &&
        hasCapability(device, 'inputs'),
    ),
);

export const selectHasServerTools = state =>
  selectDevices(state).some(device => hasCapability(device, 'serverTools'));
