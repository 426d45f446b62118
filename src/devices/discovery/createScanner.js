import { selectRecords } from '../connection/deviceRecords';
import { networkStateChanged, scanStatusChanged } from '../deviceActions';
import { selectActiveDeviceId, selectScanStatus } from '../deviceSelectors';
import { createScanSession } from './createScanSession';

/** Runs one network scan at a time. */
export function createScanner({ dispatch, getState, services }) {
  const { platform, upnpClient } = services;
  const registrationListeners = new Set();
  let currentScan = null;

  /**
   * Asks a known device directly, since some ignore M-SEARCH, and disconnects it
   * if it is gone from that address.
   */
  async function probeKnownAddress(session, record, signal) {
    const { deviceRegistry } = services;
    const previousDescription = deviceRegistry.getDescription(record.id);
    const isAddressInUse = await session
      .readLocation(record.descriptionUrl)
      .then(
        () => true,
        () => false,
      );
    const isMissing =
      !signal.aborted &&
      !session.hasAnswered(record.udn) &&
      deviceRegistry.getDescription(record.id) === previousDescription;
    // The active device is left to its polls, which tolerate two failures.
    const isActive = record.id === selectActiveDeviceId(getState());
    if (isMissing && (isAddressInUse || !isActive)) {
      deviceRegistry.disconnect(record.id);
    }
  }

  async function searchNetwork(localAddress, signal) {
    const session = createScanSession({
      getState,
      services,
      signal,
      onRegister: () => registrationListeners.forEach(listener => listener()),
    });
    for (const record of selectRecords(getState())) {
      probeKnownAddress(session, record, signal);
    }
    try {
      await upnpClient.discover({
        localAddress,
        signal,
        // One unreadable description must not hide the others.
        onResponse: ({ location }) =>
          session.readLocation(location).catch(() => {}),
      });
    } finally {
      // Detecting a slow server's tools can take much longer than the scan.
      await session.finish({ awaitedRoles: ['renderer'] });
    }
  }

  /** Resolves with the final scan status. */
  async function performScan(signal) {
    const network = await platform.network.getState();
    if (signal.aborted) {
      return 'idle';
    }
    dispatch(networkStateChanged(network));
    if (!network.isConnected) {
      return 'idle';
    }
    // The system prompts only once, and the user can change the answer later.
    const permission = await platform.network.requestLocalNetworkPermission();
    if (permission === 'denied') {
      services.deviceRegistry.disconnectAll();
      return 'denied';
    }
    if (!signal.aborted) {
      dispatch(scanStatusChanged({ status: 'scanning' }));
      await searchNetwork(network.address, signal);
    }
    return 'finished';
  }

  async function runScan(signal) {
    const status = await performScan(signal).catch(() => 'failed');
    if (!signal.aborted) {
      currentScan = null;
      dispatch(scanStatusChanged({ status }));
    }
  }

  /** Starts a scan, or joins the running one. Never rejects. */
  function scan() {
    if (!currentScan) {
      const abortController = new AbortController();
      currentScan = {
        abortController,
        promise: runScan(abortController.signal),
      };
      if (selectScanStatus(getState()) !== 'denied') {
        dispatch(scanStatusChanged({ status: 'scanning' }));
      }
    }
    return currentScan.promise;
  }

  /** Like `scan`, but resolves as soon as `isFound()` holds. */
  function scanUntil(isFound) {
    return new Promise(resolve => {
      const listener = () => isFound() && resolve();
      registrationListeners.add(listener);
      scan().then(() => {
        registrationListeners.delete(listener);
        resolve();
      });
    });
  }

  function cancel() {
    currentScan?.abortController.abort();
    currentScan = null;
  }

  return { scan, scanUntil, cancel };
}
