import { createChangePredicate } from '../../lib/createChangePredicate';
import { deviceConnected, volumeInvalidated } from '../deviceActions';
import {
  selectActiveDeviceId,
  selectDeviceStatus,
  selectInUseDeviceIds,
  selectIsAppActive,
  selectScanStatus,
  selectVolume,
} from '../deviceSelectors';
import { selectReachableDevices } from '../pickerSelectors';
import { refreshStatusFields } from '../statusThunks';

const IN_USE_FIELDS = ['power', 'inputs', 'activeInputId', 'volume', 'tone'];

const hasVolumeTargetChanged = createChangePredicate(
  selectActiveDeviceId,
  state => selectVolume(state).deviceId,
  state => selectDeviceStatus(state, selectVolume(state).deviceId).connection,
);

/** Reads a device's status after each period in which it was not polled. */
function startStatusRefresh({ dispatch, getState, services, startListening }) {
  function refreshInUseDevice(deviceId) {
    dispatch(volumeInvalidated({ deviceId }));
    dispatch(refreshStatusFields(deviceId, IN_USE_FIELDS));
  }

  startListening({
    actionCreator: deviceConnected,
    effect: ({ payload: { deviceId } }) => {
      if (selectInUseDeviceIds(getState()).includes(deviceId)) {
        refreshInUseDevice(deviceId);
      } else {
        dispatch(refreshStatusFields(deviceId, ['power']));
      }
    },
  });

  startListening({
    predicate: createChangePredicate(state =>
      selectInUseDeviceIds(state).join(),
    ),
    effect: () => {
      services.amplifierPrompt.reset();
      selectInUseDeviceIds(getState()).forEach(refreshInUseDevice);
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectIsAppActive(state) && !selectIsAppActive(previousState),
    effect: () => selectInUseDeviceIds(getState()).forEach(refreshInUseDevice),
  });

  // A scan keeps existing connections, whose power state is otherwise not polled.
  startListening({
    predicate: (action, state, previousState) =>
      selectScanStatus(state) === 'scanning' &&
      selectScanStatus(previousState) !== 'scanning',
    effect: () =>
      selectReachableDevices(getState()).forEach(({ id }) =>
        dispatch(refreshStatusFields(id, ['power'])),
      ),
  });
}

/**
 * Keeps the status of devices current between polls, and follows the volume
 * events of the device that controls the volume. Returns a stop function.
 */
export function startStatusMonitor(context) {
  const { dispatch, getState, services, startListening } = context;
  let unsubscribeVolume = null;

  function followVolumeTarget() {
    const { deviceId } = selectVolume(getState());
    services.volumeWriter.dropPending();
    unsubscribeVolume?.();
    unsubscribeVolume = services.deviceRegistry
      .getControls(deviceId)
      ?.volume.subscribe?.(() =>
        dispatch(refreshStatusFields(deviceId, ['volume'])),
      );
  }

  startStatusRefresh(context);
  startListening({
    predicate: (action, state, previousState) =>
      hasVolumeTargetChanged(action, state, previousState) ||
      (deviceConnected.match(action) &&
        action.payload.deviceId === selectVolume(state).deviceId),
    effect: followVolumeTarget,
  });
  return () => unsubscribeVolume?.();
}
