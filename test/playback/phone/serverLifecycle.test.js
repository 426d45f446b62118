import { createStore } from '../../../src/store/createStore';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';

const ADDRESS = '127.0.9.1';

let network;
let platform;
let store;

async function listListeningAddresses() {
  await jest.advanceTimersByTimeAsync(0);
  return network.tcp.getListeningAddresses();
}

const getBaseUrl = () =>
  store.dispatch((dispatch, getState, { serverLifecycle }) =>
    serverLifecycle.getBaseUrl(),
  );

beforeEach(async () => {
  jest.useFakeTimers();
  network = createFakeNetwork();
  platform = createFakePlatform({ network, address: ADDRESS });
  store = createStore(platform);
  store.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => store.stop());

test('listens only on the Wi-Fi address', async () => {
  expect(await listListeningAddresses()).toEqual([
    expect.stringContaining(ADDRESS),
  ]);
});

test('stops listening without Wi-Fi', async () => {
  platform.setWifiConnected(false);
  expect(await listListeningAddresses()).toEqual([]);
});

test('listens again when a URL is needed after a socket failure', async () => {
  const baseUrl = await getBaseUrl();
  network.tcp.failListeners();
  expect(await getBaseUrl()).toBe(baseUrl);
  expect(await listListeningAddresses()).toHaveLength(1);
});

test('opens no socket after the store has stopped', async () => {
  await store.stop();
  await expect(getBaseUrl()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await listListeningAddresses()).toEqual([]);
});
