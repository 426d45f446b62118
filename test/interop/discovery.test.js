import {
  selectConnectionStatus,
  selectDevices,
  selectMediaServers,
} from '../../src/devices/deviceSelectors';
import { scanNetwork } from '../../src/devices/discoveryThunks';
import { setVolume } from '../../src/devices/volumeThunks';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { startApp } from './support/startApp';
import { waitUntil } from './support/waitUntil';

const network = setUpTestNetwork({
  programs: ['minidlna', 'gerbera', 'rygelServer', 'gmediarender', 'rygel'],
  tracks: [{ title: 'First' }],
});

const getNames = records => records.map(({ name }) => name);

test('a scan finds each real program once, in its role', async () => {
  const store = await startApp();

  await store.dispatch(scanNetwork());

  expect(getNames(selectMediaServers(store.getState()))).toEqual([
    'Gerbera',
    'MiniDLNA',
    'Rygel server',
  ]);
  expect(getNames(selectDevices(store.getState()))).toEqual([
    'gmediarender',
    'Rygel renderer',
    'This phone',
  ]);
});

test('the app follows a renderer that restarts on another port', async () => {
  const renderer = network.gmediarender;
  const store = await startApp({ renderer });
  const waitForConnection = status =>
    waitUntil(() => selectConnectionStatus(store.getState()) === status, {
      description: `connection=${status}`,
      timeoutMs: 50000,
    });
  await renderer.stop();
  await waitForConnection('unreachable');

  await renderer.start({ port: 49510 });
  await waitForConnection('connected');
  await store.dispatch(setVolume(21));

  await waitUntil(async () => (await renderer.getState()).volume !== 100);
  expect((await renderer.getState()).volume).toBe(21);
});
