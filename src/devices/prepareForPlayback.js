import { showMessage } from '../messages/messagesSlice';
import { prepareAmplifier } from './amplifier/amplifierThunks';
import {
  selectActiveDeviceId,
  selectActiveDevicePreferences,
  selectPairedAmplifier,
  selectSources,
} from './deviceSelectors';
import { rememberSource, wakeOnInput } from './deviceThunks';
import { PHONE_DEVICE_ID } from './phoneDevice';
import { getInputType } from './sources';
import { runCommand } from './statusThunks';

/**
 * Readies the active device for the user's Play of a `sourceType` track: wakes
 * it and its paired amplifier and selects their inputs. Resolves with false if
 * the user cancels or the device refuses; the reason has been shown.
 */
export const prepareForPlayback =
  ({ sourceType }) =>
  async (dispatch, getState, services) => {
    const deviceId = selectActiveDeviceId(getState());
    const amplifier = selectPairedAmplifier(getState());
    const isStillActive = () => selectActiveDeviceId(getState()) === deviceId;
    if (deviceId === null) {
      dispatch(showMessage({ text: 'Choose equipment to play on first.' }));
      return false;
    }
    if (amplifier) {
      const { pairedAmpInputId } = selectActiveDevicePreferences(getState());
      if (!(await dispatch(prepareAmplifier(amplifier, pairedAmpInputId)))) {
        return false;
      }
    }
    const wakePlayer = async () => {
      const inputType = getInputType(sourceType);
      await services.deviceRegistry.connectDevice(deviceId);
      await dispatch(wakeOnInput(deviceId, ({ type }) => type === inputType));
    };
    const isReady =
      isStillActive() &&
      (deviceId === PHONE_DEVICE_ID ||
        (await dispatch(runCommand(deviceId, wakePlayer))));
    if (!isReady || !isStillActive()) {
      return false;
    }
    const source = selectSources(getState()).find(
      ({ type }) => type === sourceType,
    );
    dispatch(rememberSource(deviceId, source?.id ?? null));
    return true;
  };
