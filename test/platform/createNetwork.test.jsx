import { nativeZeroconf, setNetwork } from './nativeStubs/networkStubs';
import { createNetwork } from '../../src/platform/createNetwork';
import { flushPromises } from './nativeStubs/installNativeModule';

const WIFI = { type: 'wifi', wifiAddress: '127.0.1.5' };

async function changeNetwork(network) {
  setNetwork(network);
  await flushPromises();
}

async function subscribeOnWifi() {
  const listener = jest.fn();
  const unsubscribe = createNetwork('android').subscribe(listener);
  await flushPromises();
  listener.mockClear();
  return { listener, unsubscribe };
}

beforeEach(() => {
  global.fetch = jest.fn();
  setNetwork(WIFI);
});

test('reports the Wi-Fi address', async () => {
  expect(await createNetwork('ios').getState()).toEqual({
    isConnected: true,
    address: '127.0.1.5',
  });
});

test('is disconnected on cellular, although that has an address', async () => {
  setNetwork({ type: 'cellular' });
  expect(await createNetwork('ios').getState()).toEqual({
    isConnected: false,
    address: null,
  });
});

test('is connected on Wi-Fi that is not the default network', async () => {
  setNetwork({ ...WIFI, type: 'cellular' });
  expect((await createNetwork('android').getState()).address).toBe('127.0.1.5');
});

test('sends no reachability request', async () => {
  await createNetwork('ios').getState();
  expect(global.fetch).not.toHaveBeenCalled();
});

test('reports a change of address', async () => {
  const { listener } = await subscribeOnWifi();
  await changeNetwork({ ...WIFI, wifiAddress: '127.0.1.6' });
  expect(listener.mock.calls).toEqual([
    [{ isConnected: true, address: '127.0.1.6' }],
  ]);
});

test('ignores an event that changes nothing', async () => {
  const { listener } = await subscribeOnWifi();
  await changeNetwork(WIFI);
  expect(listener).not.toHaveBeenCalled();
});

test('drops a read that is pending at unsubscription', async () => {
  const { listener, unsubscribe } = await subscribeOnWifi();
  setNetwork({ type: 'none' });
  unsubscribe();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

test.each(['granted', 'denied', 'unknown'])(
  'returns the iOS permission %s',
  async permission => {
    nativeZeroconf.checkLocalNetworkAccess.mockResolvedValue(permission);
    const network = createNetwork('ios');
    expect(await network.requestLocalNetworkPermission()).toBe(permission);
  },
);

test('needs no permission on Android', async () => {
  const network = createNetwork('android');
  expect(await network.requestLocalNetworkPermission()).toBe('granted');
});
