import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

const CELLULAR_ADDRESS = '127.0.9.9';

const netInfo = installNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: jest.fn(),
});

const networkInfo = installNativeModule('RNNetworkInfo', {
  getWIFIIPV4Address: jest.fn(),
  getIPV4Address: async () => CELLULAR_ADDRESS,
});

export const nativeZeroconf = installNativeModule('RNZeroconf', {
  checkLocalNetworkAccess: jest.fn(),
});

/** Sets the default network's `type` and the Wi-Fi interface's address, and emits the change. */
export function setNetwork({ type, wifiAddress = '0.0.0.0' }) {
  const state = { type, isConnected: type !== 'none', details: {} };
  netInfo.getCurrentState.mockImplementation(async requestedInterface =>
    requestedInterface === 'wifi'
      ? { ...state, type: 'wifi', details: { ipAddress: wifiAddress } }
      : state,
  );
  networkInfo.getWIFIIPV4Address.mockResolvedValue(wifiAddress);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
