import { addFaceplateService, assertOrFault } from './faceplateService';

const PRESET_MODES = ['off', 'freeStanding', 'nearWall', 'corner'];
const STEP_PERCENT = 10;
const FAILURE_PERCENT = 60;

/**
 * Adds the RoomTuning service to a fake device, and returns the device with
 * `roomTuning.getState()` and `roomTuning.failNextMeasurement(cause)`.
 */
export function addRoomTuning(
  device,
  { mode = 'off', measurementMs = 10000 } = {},
) {
  const state = {
    mode,
    status: 'idle',
    progressPercent: 0,
    failureCause: null,
  };
  let hasMeasurement = mode === 'measured';
  let pendingFailureCause = null;
  let timer = null;

  function finishMeasurement(status) {
    clearTimeout(timer);
    state.status = status;
  }

  function scheduleStep() {
    timer = setTimeout(runStep, (measurementMs * STEP_PERCENT) / 100);
  }

  function runStep() {
    state.progressPercent += STEP_PERCENT;
    if (pendingFailureCause && state.progressPercent >= FAILURE_PERCENT) {
      state.failureCause = pendingFailureCause;
      pendingFailureCause = null;
      finishMeasurement('failed');
    } else if (state.progressPercent === 100) {
      state.mode = 'measured';
      hasMeasurement = true;
      finishMeasurement('done');
    } else {
      scheduleStep();
    }
  }

  function setTuningMode({ Mode }) {
    assertOrFault(state.status !== 'measuring', 'busy');
    assertOrFault(
      PRESET_MODES.includes(Mode) || (Mode === 'measured' && hasMeasurement),
      'invalidValue',
    );
    Object.assign(state, { mode: Mode, status: 'idle', failureCause: null });
  }

  function startMeasurement() {
    assertOrFault(state.status !== 'measuring', 'busy');
    Object.assign(state, {
      status: 'measuring',
      progressPercent: 0,
      failureCause: null,
    });
    scheduleStep();
  }

  function cancelMeasurement() {
    if (state.status === 'measuring') {
      finishMeasurement('cancelled');
    }
  }

  addFaceplateService(device, {
    name: 'RoomTuning',
    reset: () => finishMeasurement('idle'),
    actions: {
      GetTuning: {
        outputs: [
          'Mode',
          'HasMeasurement',
          'MeasurementStatus',
          'ProgressPercent',
          'FailureCause',
        ],
        handle: () => ({
          Mode: state.mode,
          HasMeasurement: Number(hasMeasurement),
          MeasurementStatus: state.status,
          ProgressPercent: state.progressPercent,
          FailureCause: state.failureCause,
        }),
      },
      SetTuningMode: { inputs: ['Mode'], handle: setTuningMode },
      StartMeasurement: { handle: startMeasurement },
      CancelMeasurement: { handle: cancelMeasurement },
    },
  });

  device.roomTuning = {
    getState: () => ({ ...state }),
    /** Fails the running measurement, or else the next one. */
    failNextMeasurement(cause = 'noise') {
      pendingFailureCause = cause;
    },
  };
  device.panelActions.push({
    label: 'Fail measurement',
    run: () => device.roomTuning.failNextMeasurement(),
  });
  return device;
}
