import { selectActiveSource } from '../../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { getInputType } from '../../devices/sources';

export const isNetworkSource = sourceType =>
  getInputType(sourceType) === 'network';

/** Null for the phone, and while the device is not connected. */
export function getControls({ deviceId, services }) {
  return deviceId === null || deviceId === PHONE_DEVICE_ID
    ? null
    : services.deviceRegistry.getControls(deviceId);
}

/** Returns the output that plays tracks of `sourceType`, or null. */
export function getOutput(player, sourceType) {
  if (player.deviceId === PHONE_DEVICE_ID) {
    return isNetworkSource(sourceType) ? player.services.phoneOutput : null;
  }
  const controls = getControls(player);
  const owner = isNetworkSource(sourceType) ? controls : controls?.[sourceType];
  return owner?.output ?? null;
}

/** Like `getOutput`, but throws an 'unreachable' error instead of returning null. */
export function requireOutput(player, sourceType) {
  const output = getOutput(player, sourceType);
  if (!output) {
    const error = new Error(
      `deviceId=${player.deviceId} has no connected output for sourceType=${sourceType}`,
    );
    throw Object.assign(error, { code: 'unreachable' });
  }
  return output;
}

/** Returns the device's own queue if it plays tracks of `sourceType`, or null. */
export function getDeviceQueue(player, sourceType = 'networkServer') {
  return isNetworkSource(sourceType)
    ? (getControls(player)?.deviceQueue ?? null)
    : null;
}

/** The source type whose output is polled: ours, else that of the active input. */
export function getObservedSourceType(player) {
  const { session } = player.runtime;
  if (session) {
    return session.sourceType;
  }
  const inputType = selectActiveSource(player.getState())?.type;
  return ['usb', 'cd', 'streaming'].includes(inputType) &&
    getOutput(player, inputType)
    ? inputType
    : 'networkServer';
}

export function isNoResponseError(error) {
  return error.code === 'timeout' || error.code === 'unreachable';
}
