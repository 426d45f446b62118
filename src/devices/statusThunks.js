import { describeError } from '../messages/describeError';
import { showMessage } from '../messages/messagesSlice';
import { deviceRenamed, pollFailed, pollSucceeded } from './deviceActions';
import { createDeviceError, isConnectionError } from './deviceErrors';
import {
  selectActiveDeviceId,
  selectDeviceById,
  selectDeviceStatus,
  selectPairedAmplifier,
} from './deviceSelectors';

/** Each status field's control key and reader. */
const FIELD_READERS = {
  power: ['power', power => power.getPower()],
  inputs: ['inputs', inputs => inputs.listInputs()],
  activeInputId: ['inputs', inputs => inputs.getActiveInputId()],
  volume: ['volume', volume => volume.getVolume()],
  tone: ['tone', tone => tone.getTone()],
  format: ['format', format => format.getFormat()],
  deviceName: [
    'settings',
    async settings => (await settings.getDeviceName?.()) ?? null,
  ],
  settings: ['settings', settings => settings.getSettings()],
  roomTuning: ['roomTuning', roomTuning => roomTuning.getStatus()],
  streamingLinkStatus: ['streaming', streaming => streaming.getLinkStatus()],
};

const POLLED_FIELDS = [
  'power',
  'inputs',
  'activeInputId',
  'volume',
  'tone',
  'format',
  'deviceName',
];

/** Returns the controls of `deviceId`, or throws an 'unreachable' error. */
export function requireControls(services, deviceId) {
  const controls = services.deviceRegistry.getControls(deviceId);
  if (!controls) {
    throw createDeviceError(
      'unreachable',
      `deviceId=${deviceId} is not connected`,
    );
  }
  return controls;
}

/**
 * Reads one status field from the device, stores it and resolves with it.
 * Resolves with null, without a request, if the device lacks the control.
 */
export const readStatusField =
  (deviceId, name) => async (dispatch, getState, services) => {
    const [controlKey, readValue] = FIELD_READERS[name];
    const control = requireControls(services, deviceId)[controlKey];
    return control
      ? services.statusTracker.read(deviceId, name, () => readValue(control))
      : null;
  };

/**
 * Reads the fields `names` in parallel. A refused read keeps its old value.
 * Rejects only if no read got an answer.
 */
export const readStatusFields =
  (deviceId, names) => async (dispatch, getState, services) => {
    const controls = requireControls(services, deviceId);
    const results = await Promise.allSettled(
      names
        .filter(name => controls[FIELD_READERS[name][0]])
        .map(name => dispatch(readStatusField(deviceId, name))),
    );
    if (
      results.length > 0 &&
      results.every(({ reason }) => reason && isConnectionError(reason))
    ) {
      throw results[0].reason;
    }
  };

/** Resolves with the device's active input, freshly read, or null if it has none. */
export const readActiveInput = deviceId => async (dispatch, getState) => {
  const getInputs = () => selectDeviceStatus(getState(), deviceId).inputs;
  const [activeInputId] = await Promise.all([
    dispatch(readStatusField(deviceId, 'activeInputId')),
    getInputs().length === 0 &&
      dispatch(readStatusFields(deviceId, ['inputs'])),
  ]);
  return getInputs().find(({ id }) => id === activeInputId) ?? null;
};

/** Gives the device's record the name that the device last reported. */
const adoptReportedName = deviceId => (dispatch, getState) => {
  const { deviceName: name } = selectDeviceStatus(getState(), deviceId);
  if (name && name !== selectDeviceById(getState(), deviceId)?.name) {
    dispatch(deviceRenamed({ deviceId, name }));
  }
};

const readPolledFields = deviceId => (dispatch, getState, services) =>
  services.runDeviceTaskOnce(`poll:${deviceId}`, async () => {
    await dispatch(readStatusFields(deviceId, POLLED_FIELDS));
    dispatch(adoptReportedName(deviceId));
  });

const pollAmplifier = deviceId => (dispatch, getState, services) =>
  services.runDeviceTaskOnce(`amplifier:${deviceId}`, () =>
    dispatch(readPolledFields(deviceId)).then(
      () => dispatch(pollSucceeded({ deviceId })),
      () => dispatch(pollFailed({ deviceId })),
    ),
  );

/**
 * Reads POLLED_FIELDS of the active device. Rejects if it does not answer. The
 * paired amplifier is read too, and counts its own failures.
 */
export const refreshDeviceStatus =
  () => async (dispatch, getState, services) => {
    const amplifierId = selectPairedAmplifier(getState())?.id;
    if (services.deviceRegistry.getControls(amplifierId)) {
      dispatch(pollAmplifier(amplifierId));
    }
    const deviceId = selectActiveDeviceId(getState());
    if (services.deviceRegistry.getControls(deviceId)) {
      await dispatch(readPolledFields(deviceId));
    }
  };

/** Like `readStatusFields`, for callers that leave failures to the next poll. */
export const refreshStatusFields = (deviceId, names) => dispatch =>
  dispatch(readStatusFields(deviceId, names)).catch(() => {});

/** Tells the user that a command to `deviceId` failed with `error`. */
const reportCommandError = (deviceId, error) => (dispatch, getState) => {
  const name = selectDeviceById(getState(), deviceId)?.name ?? 'The device';
  dispatch(showMessage({ text: describeError(error, name) }));
};

/** Sets the field `name` through `send(controls)`. Rejects if that fails. */
export const writeStatusField =
  (deviceId, name, value, send) => async (dispatch, getState, services) => {
    const controls = requireControls(services, deviceId);
    await services.statusTracker.write(deviceId, name, value, () =>
      send(controls),
    );
  };

/** Runs `task()` and resolves with whether it succeeded. A failure is shown. */
export const runCommand = (deviceId, task) => async dispatch => {
  try {
    await task();
    return true;
  } catch (error) {
    if (error.code !== 'aborted') {
      dispatch(reportCommandError(deviceId, error));
    }
    return false;
  }
};
