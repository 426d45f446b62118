import { sleep } from '../../lib/async';
import { createChangePredicate } from '../../lib/createChangePredicate';
import { pollFailed, pollSucceeded } from '../deviceActions';
import {
  selectDeviceStatus,
  selectInUseDeviceIds,
  selectNetworkState,
} from '../deviceSelectors';
import { PHONE_DEVICE_ID } from '../phoneDevice';

const MAX_FAILED_POLL_COUNT = 3;
const RECONNECT_INTERVAL_MS = 3000;
const RESCAN_INTERVAL_MS = 30000;

const selectMissingDeviceIds = state =>
  selectNetworkState(state).isConnected
    ? selectInUseDeviceIds(state).filter(
        id => selectDeviceStatus(state, id).connection !== 'connected',
      )
    : [];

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

function handleFailedPoll({ dispatch, getState, services }, deviceId) {
  const { deviceRegistry } = services;
  const { failedPollCount } = selectDeviceStatus(getState(), deviceId);
  if (deviceRegistry.getControls(deviceId)?.usb?.isListing?.()) {
    // A device may answer nothing else while it lists a USB directory.
    dispatch(pollSucceeded({ deviceId }));
  } else if (failedPollCount < MAX_FAILED_POLL_COUNT) {
    deviceRegistry.requireIdentityCheck(deviceId);
  } else if (deviceId !== PHONE_DEVICE_ID) {
    deviceRegistry.disconnect(deviceId);
  }
}

/**
 * Keeps the devices in use connected: contacts them at launch, disconnects one
 * after 3 failed polls and reconnects it. Returns a stop function.
 */
export function startConnectionMonitor(context) {
  const { startListening } = context;
  let reconnection = null;

  function restartReconnection() {
    reconnection?.abort();
    reconnection = new AbortController();
    reconnectDevices(context, reconnection.signal);
  }

  startListening({
    predicate: createChangePredicate(state =>
      selectMissingDeviceIds(state).join(),
    ),
    effect: restartReconnection,
  });
  startListening({
    actionCreator: pollFailed,
    effect: ({ payload }) => handleFailedPoll(context, payload.deviceId),
  });

  restartReconnection();
  return () => reconnection.abort();
}
