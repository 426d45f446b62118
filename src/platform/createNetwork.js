import NetInfo from '@react-native-community/netinfo';
import { NetworkInfo } from 'react-native-network-info';
import Zeroconf from 'react-native-zeroconf';

const LOCAL_NETWORK_TYPES = ['wifi', 'ethernet'];
const DISCONNECTED_STATE = { isConnected: false, address: null };
// The check stays pending while the system prompt is on screen.
const PERMISSION_TIMEOUT_SEC = 30;

const isAssignedAddress = address => Boolean(address) && address !== '0.0.0.0';

async function hasLocalNetwork() {
  const { type } = await NetInfo.fetch();
  if (LOCAL_NETWORK_TYPES.includes(type)) {
    return true;
  }
  // Android reports the default network, which is not Wi-Fi when Wi-Fi has no
  // internet access or a VPN is on.
  const { details } = await NetInfo.fetch('wifi');
  return isAssignedAddress(details?.ipAddress);
}

async function getState() {
  // Without a local network, getIPV4Address returns the cellular address.
  const address = (await hasLocalNetwork())
    ? await NetworkInfo.getIPV4Address()
    : null;
  return isAssignedAddress(address)
    ? { isConnected: true, address }
    : DISCONNECTED_STATE;
}

function subscribe(listener) {
  let latestReadId = 0;
  let reportedAddress;
  const unsubscribe = NetInfo.addEventListener(async () => {
    const readId = ++latestReadId;
    const state = await getState();
    if (readId === latestReadId && state.address !== reportedAddress) {
      reportedAddress = state.address;
      listener(state);
    }
  });
  return () => {
    latestReadId += 1;
    unsubscribe();
  };
}

async function requestIosPermission() {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({
      timeout: PERMISSION_TIMEOUT_SEC,
    });
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

/** @returns {import('./platformTypes').Network} */
export function createNetwork(os) {
  // The default reachability test sends requests to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState,
    subscribe,
    // Android needs no permission below targetSdkVersion 37.
    requestLocalNetworkPermission:
      os === 'ios' ? requestIosPermission : async () => 'granted',
  };
}
