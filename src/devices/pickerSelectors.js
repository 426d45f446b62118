import { createSelector } from '@reduxjs/toolkit';
import { hasCapability } from './capabilities';
import { selectActiveDeviceId, selectDevices } from './deviceSelectors';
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

const selectConnectedIds = createSelector(
  [state => state.deviceStatus],
  statusById =>
    Object.keys(statusById).filter(
      id => statusById[id].connection === 'connected',
    ),
  {
    memoizeOptions: {
      resultEqualityCheck: (first, second) => first.join() === second.join(),
    },
  },
);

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

/** Reachable network devices, after the active one even if it is silent. */
export const selectPickerDevices = createSelector(
  [selectDevices, selectReachableDevices, selectActiveDeviceId],
  (devices, reachable, activeId) => [
    ...devices.filter(({ id }) => id === activeId && id !== PHONE_DEVICE_ID),
    ...reachable.filter(({ id }) => id !== activeId),
  ],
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
