import { sleep } from '../../lib/async';
import { deviceConnected, pollFailed, pollSucceeded } from '../deviceActions';
import {
  selectActiveDeviceId,
  selectDeviceStatus,
  selectNetworkState,
  selectPairedAmplifier,
  selectScanStatus,
  selectVolume,
} from '../deviceSelectors';
import { PHONE_DEVICE_ID } from '../phoneDevice';
import { selectReachableDevices } from '../pickerSelectors';
import { refreshStatusFields } from '../statusThunks';

const MAX_FAILED_POLL_COUNT = 3;
const RECONNECT_INTERVAL_MS = 3000;
const RESCAN_INTERVAL_MS = 30000;
const IN_USE_FIELDS = ['power', 'inputs', 'activeInputId', 'volume', 'tone'];

/** The active network device and its paired amplifier. */
export const selectInUseDeviceIds = state =>
  [selectActiveDeviceId(state), selectPairedAmplifier(state)?.id].filter(
    id => id && id !== PHONE_DEVICE_ID,
  );

const selectMissingDeviceIds = state =>
  selectNetworkState(state).isConnected
    ? selectInUseDeviceIds(state).filter(
        id => selectDeviceStatus(state, id).connection !== 'connected',
      )
    : [];

/** Returns a listener predicate for a change of the text that `select` yields. */
const whenChanged = select => (action, state, previousState) =>
  select(state) !== select(previousState);

/** Contacts each missing device until `signal` aborts. */
async function reconnectDevices({ getState, services }, signal) {
  let nextScanAtMs = 0;
  while (!signal.aborted && selectMissingDeviceIds(getState()).length > 0) {
    await Promise.all(
      selectMissingDeviceIds(getState()).map(
        services.deviceRegistry.connectDevice,
      ),
    );
    if (!signal.aborted && Date.now() >= nextScanAtMs) {
      // The device may have moved to another address.
      nextScanAtMs = Date.now() + RESCAN_INTERVAL_MS;
      services.scanner.scan();
    }
    await sleep(RECONNECT_INTERVAL_MS, signal);
  }
}

/**
 * Keeps the devices in use connected: contacts them at launch, disconnects one
 * after 3 failed polls, reconnects it, and follows its volume events. Returns a
 * stop function.
 */
export function startConnectionMonitor(context) {
  const { dispatch, getState, services, startListening } = context;
  let reconnection = null;
  let unsubscribeVolume = null;

  function restartReconnection() {
    reconnection?.abort();
    reconnection = new AbortController();
    reconnectDevices(context, reconnection.signal);
  }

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

  startListening({
    predicate: whenChanged(state => selectMissingDeviceIds(state).join()),
    effect: restartReconnection,
  });

  startListening({
    actionCreator: pollFailed,
    effect: ({ payload: { deviceId } }) => {
      const { failedPollCount } = selectDeviceStatus(getState(), deviceId);
      if (services.deviceRegistry.getControls(deviceId)?.usb?.isListing?.()) {
        // A device may answer nothing else while it lists a USB directory.
        dispatch(pollSucceeded({ deviceId }));
      } else if (
        failedPollCount >= MAX_FAILED_POLL_COUNT &&
        deviceId !== PHONE_DEVICE_ID
      ) {
        services.deviceRegistry.disconnect(deviceId);
      }
    },
  });

  startListening({
    actionCreator: deviceConnected,
    effect: ({ payload: { deviceId } }) => {
      const isInUse = selectInUseDeviceIds(getState()).includes(deviceId);
      dispatch(
        refreshStatusFields(deviceId, isInUse ? IN_USE_FIELDS : ['power']),
      );
    },
  });

  startListening({
    predicate: whenChanged(state => selectInUseDeviceIds(state).join()),
    effect: () => {
      services.amplifierPrompt.answer('cancel');
      for (const deviceId of selectInUseDeviceIds(getState())) {
        dispatch(refreshStatusFields(deviceId, IN_USE_FIELDS));
      }
    },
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

  const hasVolumeTargetChanged = whenChanged(state => {
    const { deviceId } = selectVolume(state);
    const { connection } = selectDeviceStatus(state, deviceId);
    return [selectActiveDeviceId(state), deviceId, connection].join();
  });
  startListening({
    predicate: (action, state, previousState) =>
      hasVolumeTargetChanged(action, state, previousState) ||
      (deviceConnected.match(action) &&
        action.payload.deviceId === selectVolume(state).deviceId),
    effect: followVolumeTarget,
  });

  restartReconnection();
  return () => {
    reconnection.abort();
    unsubscribeVolume?.();
  };
}
