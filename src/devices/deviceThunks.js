import { activeDeviceChanged, devicePreferencesChanged } from './deviceActions';
import {
  selectActiveDeviceId,
  selectDeviceById,
  selectDeviceStatus,
  selectVolume,
} from './deviceSelectors';
import { PHONE_DEVICE_ID } from './phoneDevice';
import {
  readActiveInput,
  readStatusField,
  runCommand,
  writeStatusField,
} from './statusThunks';
import { enforceVolumeLimit } from './volumeThunks';

/** Makes `deviceId` the saved, active device. Resolves once it was contacted. */
export const activateDevice =
  deviceId => async (dispatch, getState, services) => {
    if (!selectDeviceById(getState(), deviceId)) {
      throw new Error(`activateDevice received unknown deviceId=${deviceId}`);
    }
    const previousDeviceId = selectActiveDeviceId(getState());
    if (deviceId !== previousDeviceId) {
      dispatch(activeDeviceChanged({ deviceId, previousDeviceId }));
    }
    if (deviceId !== PHONE_DEVICE_ID) {
      await services.deviceRegistry.connectDevice(deviceId);
    }
  };

/** Tries the active device now, at its last address and with a scan. */
export const reconnectActiveDevice =
  () => async (dispatch, getState, services) => {
    services.scanner.scan();
    await services.deviceRegistry.connectDevice(
      selectActiveDeviceId(getState()),
    );
  };

const writePower = (deviceId, power) => async (dispatch, getState) => {
  await dispatch(
    writeStatusField(deviceId, 'power', power, controls =>
      controls.power.setPower(power),
    ),
  );
  // A paired amplifier is exempt, because Play asks about its volume.
  const controlsOwnVolume =
    selectActiveDeviceId(getState()) === deviceId &&
    selectVolume(getState()).deviceId === deviceId;
  if (power === 'on' && controlsOwnVolume) {
    await dispatch(enforceVolumeLimit(deviceId));
  }
};

/** Sets `power` to 'on' or 'standby'. Resolves with whether it succeeded. */
export const setPower = (deviceId, power) => dispatch =>
  dispatch(runCommand(deviceId, () => dispatch(writePower(deviceId, power))));

/** Switches the device on if a fresh reading says standby. Rejects on failure. */
export const wakeDevice = deviceId => async dispatch => {
  if ((await dispatch(readStatusField(deviceId, 'power'))) === 'standby') {
    await dispatch(writePower(deviceId, 'on'));
  }
};

/**
 * Wakes the device and selects the first input for which `isExpectedInput`
 * holds, unless one is already active. Rejects on failure.
 */
export const wakeOnInput =
  (deviceId, isExpectedInput) => async (dispatch, getState) => {
    const [, activeInput] = await Promise.all([
      dispatch(wakeDevice(deviceId)),
      dispatch(readActiveInput(deviceId)),
    ]);
    const inputIds = selectDeviceStatus(getState(), deviceId)
      .inputs.filter(isExpectedInput)
      .map(({ id }) => id);
    if (inputIds.length > 0 && !inputIds.includes(activeInput?.id)) {
      await dispatch(
        writeStatusField(deviceId, 'activeInputId', inputIds[0], controls =>
          controls.inputs.selectInput(inputIds[0]),
        ),
      );
    }
  };

export const rememberSource = (deviceId, lastSourceId) =>
  devicePreferencesChanged({ deviceId, preferences: { lastSourceId } });

/** Wakes the device and selects `inputId`. Resolves with whether it succeeded. */
export const switchInput = (deviceId, inputId) => dispatch =>
  dispatch(
    runCommand(deviceId, () =>
      dispatch(wakeOnInput(deviceId, ({ id }) => id === inputId)),
    ),
  );

/**
 * Switches the active device to a `source` that has an input.
 * Resolves with whether it succeeded.
 */
export const switchSource = source => async (dispatch, getState) => {
  const deviceId = selectActiveDeviceId(getState());
  const isSwitched = await dispatch(switchInput(deviceId, source.inputId));
  if (isSwitched) {
    dispatch(rememberSource(deviceId, source.id));
  }
  return isSwitched;
};
