import {
  selectIsAppActive,
  selectNetworkState,
} from '../../devices/deviceSelectors';

const selectAddress = state => selectNetworkState(state).address;

/** Keeps `httpServer` listening on the phone's Wi-Fi address. */
export function createServerLifecycle({ httpServer, getState }) {
  let isRunning = false;
  let lastUpdate = null;

  function updateServer() {
    const address = isRunning ? selectAddress(getState()) : null;
    const update = address ? httpServer.listen(address) : httpServer.close();
    // After a failure there is no base URL, and `getBaseUrl` tries again.
    lastUpdate = update.catch(() => {});
    return lastUpdate;
  }

  /** Rejects with code 'unreachable' if the server cannot listen. */
  async function getBaseUrl() {
    await lastUpdate;
    if (httpServer.getBaseUrl() === null) {
      await updateServer();
    }
    const baseUrl = httpServer.getBaseUrl();
    if (baseUrl === null) {
      const message = `Cannot listen on address=${selectAddress(getState())}`;
      throw Object.assign(new Error(message), { code: 'unreachable' });
    }
    return baseUrl;
  }

  function start(startListening) {
    isRunning = true;
    startListening({
      // iOS invalidates a suspended app's listening socket without an event.
      predicate: (action, state, previousState) =>
        selectAddress(state) !== selectAddress(previousState) ||
        (selectIsAppActive(state) && !selectIsAppActive(previousState)),
      effect: updateServer,
    });
    updateServer();
  }

  function stop() {
    isRunning = false;
    return updateServer();
  }

  return { start, stop, getBaseUrl };
}
