import { Buffer } from 'buffer';
import { describeError } from '../messages/describeError';
import { devicePreferencesChanged, deviceRenamed } from './deviceActions';
import {
  selectActiveDevice,
  selectActiveDeviceId,
  selectActiveDeviceStatus,
  selectDeviceStatus,
} from './deviceSelectors';
import {
  readStatusField,
  refreshStatusFields,
  runCommand,
  writeStatusField,
} from './statusThunks';

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f]/;

const SETTER_NAMES = {
  standbyMode: 'setStandbyMode',
  isAutoOffEnabled: 'setAutoOff',
  brightness: 'setBrightness',
};

/** Returns the user's sentence for an invalid `name`, or null if it is valid. */
function validateName(name, maxNameBytes) {
  if (name === '') {
    return 'Enter a name.';
  }
  if (CONTROL_CHARACTER_PATTERN.test(name)) {
    return 'Use letters, numbers and punctuation, on one line.';
  }
  if (maxNameBytes !== null && Buffer.byteLength(name) > maxNameBytes) {
    return 'That name is too long for this device. Try a shorter one.';
  }
  return null;
}

/**
 * Reads everything that Device settings shows. Resolves with the user's sentence
 * if the settings cannot be read, else with null.
 */
export const loadDeviceSettings = () => async (dispatch, getState) => {
  const { id: deviceId, name } = selectActiveDevice(getState());
  try {
    await Promise.all([
      dispatch(readStatusField(deviceId, 'settings')),
      dispatch(
        refreshStatusFields(deviceId, [
          'inputs',
          'roomTuning',
          'streamingLinkStatus',
        ]),
      ),
    ]);
    return null;
  } catch (error) {
    return describeError(error, name);
  }
};

const writeSetting = (deviceId, key, value) => (dispatch, getState) => {
  const { settings } = selectDeviceStatus(getState(), deviceId);
  return dispatch(
    writeStatusField(
      deviceId,
      'settings',
      { ...settings, [key]: value },
      controls => controls.settings[SETTER_NAMES[key]](value),
    ),
  );
};

/** Sets 'standbyMode', 'isAutoOffEnabled' or 'brightness' on the active device. */
export const changeDeviceSetting = (key, value) => (dispatch, getState) => {
  const deviceId = selectActiveDeviceId(getState());
  return dispatch(
    runCommand(deviceId, () => dispatch(writeSetting(deviceId, key, value))),
  );
};

/** Resolves with null once `save(deviceId, name)` succeeded, else with the error text. */
const saveName = (text, save) => async (dispatch, getState) => {
  const device = selectActiveDevice(getState());
  const name = text.trim();
  const { maxNameBytes } = selectActiveDeviceStatus(getState());
  const errorText = validateName(name, maxNameBytes);
  if (errorText) {
    return errorText;
  }
  try {
    await save(device.id, name);
    return null;
  } catch (error) {
    return describeError(error, device.name);
  }
};

/** Resolves with the error text to show beside the field, or null. */
export const renameDevice = text => dispatch =>
  dispatch(
    saveName(text, async (deviceId, name) => {
      await dispatch(
        writeStatusField(deviceId, 'deviceName', name, controls =>
          controls.settings.setDeviceName(name),
        ),
      );
      dispatch(deviceRenamed({ deviceId, name }));
    }),
  );

/** Resolves with the error text to show beside the field, or null. */
export const renameInput = (inputId, text) => (dispatch, getState) =>
  dispatch(
    saveName(text, (deviceId, name) => {
      const inputs = selectActiveDeviceStatus(getState()).inputs.map(input =>
        input.id === inputId ? { ...input, name } : input,
      );
      return dispatch(
        writeStatusField(deviceId, 'inputs', inputs, controls =>
          controls.settings.setInputName(inputId, name),
        ),
      );
    }),
  );

export const changeActivePreferences = preferences => (dispatch, getState) =>
  dispatch(
    devicePreferencesChanged({
      deviceId: selectActiveDeviceId(getState()),
      preferences,
    }),
  );

/** Pairs the active device with an amplifier's input. Two nulls unpair it. */
export const pairAmplifier = (pairedAmpId, pairedAmpInputId) =>
  changeActivePreferences({ pairedAmpId, pairedAmpInputId });
