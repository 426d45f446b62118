import {
  selectActiveDeviceId,
  selectActiveDeviceStatus,
} from './deviceSelectors';
import {
  refreshStatusFields,
  runCommand,
  writeStatusField,
} from './statusThunks';

const writeRoomTuning = (changes, send) => async (dispatch, getState) => {
  const deviceId = selectActiveDeviceId(getState());
  const { roomTuning } = selectActiveDeviceStatus(getState());
  const write = writeStatusField(
    deviceId,
    'roomTuning',
    { ...roomTuning, ...changes },
    controls => send(controls.roomTuning),
  );
  await dispatch(runCommand(deviceId, () => dispatch(write)));
  await dispatch(refreshStatusFields(deviceId, ['roomTuning']));
};

/** `mode` is 'off', 'freeStanding', 'nearWall', 'corner' or 'measured'. */
export const setRoomTuningMode = mode =>
  writeRoomTuning({ mode }, roomTuning => roomTuning.setMode(mode));

export const startRoomMeasurement = () =>
  writeRoomTuning(
    { measurement: { status: 'measuring', progressPercent: 0 } },
    roomTuning => roomTuning.startMeasurement(),
  );

export const cancelRoomMeasurement = () =>
  writeRoomTuning(
    { measurement: { status: 'cancelled', progressPercent: 0 } },
    roomTuning => roomTuning.cancelMeasurement(),
  );
