import {
  appStateChanged,
  networkStateChanged,
  scanStatusChanged,
} from '../deviceActions';
import {
  selectActiveDeviceId,
  selectNetworkState,
  selectScanStatus,
} from '../deviceSelectors';

/**
 * Mirrors the platform's network and app state into the store, and rescans when
 * either makes the known addresses uncertain. Returns a stop function.
 */
export function startEnvironmentMonitor(context) {
  const { dispatch, getState, services, startListening } = context;
  const { platform, scanner, deviceRegistry } = services;
  let isInitialStateNeeded = true;

  // Before a device is chosen, the picker starts the first scan. After a denial,
  // the user may be returning from the system settings.
  const isScanNeeded = () =>
    selectActiveDeviceId(getState()) !== null ||
    selectScanStatus(getState()) === 'denied';

  startListening({
    actionCreator: networkStateChanged,
    effect: ({ payload: network }, { getOriginalState }) => {
      const previous = selectNetworkState(getOriginalState());
      const hasLeftNetwork =
        previous.isConnected &&
        (!network.isConnected ||
          (previous.address !== null && previous.address !== network.address));
      if (hasLeftNetwork) {
        scanner.cancel();
        dispatch(scanStatusChanged({ status: 'idle' }));
        deviceRegistry.disconnectAll();
      }
      if (network.isConnected && (hasLeftNetwork || !previous.isConnected)) {
        scanner.scan();
      }
    },
  });

  const unsubscribeNetwork = platform.network.subscribe(network => {
    isInitialStateNeeded = false;
    dispatch(networkStateChanged(network));
  });
  platform.network.getState().then(network => {
    if (isInitialStateNeeded) {
      dispatch(networkStateChanged(network));
    }
  });

  const unsubscribeAppState = platform.appState.subscribe(appState => {
    // Addresses may be reassigned while the app is suspended.
    deviceRegistry.requireAllIdentityChecks();
    dispatch(appStateChanged({ appState }));
    if (appState === 'active' && isScanNeeded()) {
      scanner.scan();
    }
  });
  dispatch(appStateChanged({ appState: platform.appState.getCurrent() }));
  if (isScanNeeded()) {
    scanner.scan();
  }

  return () => {
    isInitialStateNeeded = false;
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
