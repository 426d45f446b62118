import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { FAKE_PHONE_ADDRESS, createFakeNetwork } from './fakeNetwork';
import { createFakeHttpClient } from './network/fakeHttpClient';

// This module also runs in the browser and on phones, so it cannot choose an adapter.
const MISSING_DATABASE = {
  async openAdapter() {
    throw new Error('createFakePlatform received no `database` option');
  },
};

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A `Platform` on a fake network. Beyond that interface it has setters for
 * Wi-Fi, permission and app state, and records in `http.requests`,
 * `sharing.sharedFiles`, `linking.openedUrls` and `linking.settingsOpenCount`.
 *
 * @param {object} [options]
 * @param {object} [options.database] Required for playlists: `createNodeDatabase()` in tests.
 * @param {'granted'|'denied'|'unknown'} [options.localNetworkPermission] 'denied' blocks all traffic.
 * @returns {import('../../src/platform/platformTypes').Platform}
 */
export function createFakePlatform({
  network = createFakeNetwork(),
  os = 'android',
  address = FAKE_PHONE_ADDRESS,
  isWifiConnected = true,
  localNetworkPermission = 'granted',
  keyValueStore = createFakeKeyValueStore(),
  database = MISSING_DATABASE,
  files = createFakeFiles({ os }),
  audioPlayer = createFakeAudioPlayer({ os }),
  canOpenUrl = () => true,
} = {}) {
  let wifiAddress = address;
  let permission = localNetworkPermission;
  const createNetworkState = isConnected => ({
    isConnected,
    address: isConnected ? wifiAddress : null,
  });
  const networkState = createObservable(createNetworkState(isWifiConnected));
  const appState = createObservable('active');

  const getLocalAddress = () =>
    permission === 'denied' ? null : networkState.getValue().address;

  async function openSocket(options) {
    const socket = await network.udp.openSocket(options);
    return {
      close: socket.close,
      async send(text, destination) {
        if (getLocalAddress() !== options.localAddress) {
          throw new Error(`EHOSTUNREACH: localAddress=${options.localAddress}`);
        }
        await socket.send(text, destination);
      },
    };
  }

  const sharing = {
    sharedFiles: [],
    async shareTextFile(file) {
      sharing.sharedFiles.push(file);
    },
  };

  const linking = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      linking.openedUrls.push(url);
      return canOpenUrl(url);
    },
    async openSettings() {
      linking.settingsOpenCount += 1;
    },
  };

  return {
    os,
    http: createFakeHttpClient({ network, getLocalAddress }),
    udp: { openSocket },
    tcp: { listen: network.tcp.listen },
    network: {
      getState: async () => networkState.getValue(),
      subscribe: networkState.subscribe,
      requestLocalNetworkPermission: async () => permission,
    },
    appState: { getCurrent: appState.getValue, subscribe: appState.subscribe },
    files,
    sharing,
    linking,
    audioPlayer,
    keyValueStore,
    database,
    getRandomBytes: byteCount =>
      Uint8Array.from({ length: byteCount }, () => Math.random() * 256),

    setWifiConnected(isConnected) {
      networkState.setValue(createNetworkState(isConnected));
    },
    setWifiAddress(newAddress) {
      wifiAddress = newAddress;
      networkState.setValue(createNetworkState(true));
    },
    setLocalNetworkPermission(newPermission) {
      permission = newPermission;
    },
    setAppState: appState.setValue,
  };
}
