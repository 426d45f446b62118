import { deviceForgotten } from './deviceActions';
import { selectActiveDeviceId } from './deviceSelectors';
import { activateDevice } from './deviceThunks';
import { PHONE_DEVICE_ID } from './phoneDevice';

/**
 * Deletes the record, preferences and pairings of the device or media server
 * `id`. The phone replaces it as the active device. A later scan may add it again.
 */
export const forgetDevice = id => (dispatch, getState, services) => {
  if (selectActiveDeviceId(getState()) === id) {
    dispatch(activateDevice(PHONE_DEVICE_ID));
  }
  services.deviceRegistry.disconnect(id);
  dispatch(deviceForgotten({ id }));
};
