import {
  selectActiveDevice,
  selectActiveDevicePreferences,
  selectMediaServers,
} from '../../src/devices/deviceSelectors';
import { selectRepeat } from '../../src/playback/playbackSelectors';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakePlatform } from '../fakes/fakePlatform';
import {
  advanceSeconds,
  installFakeTimers,
  startApp,
} from '../playback/support/playbackSetup';
// Written by release 1.0.0. Every later release must read it; never edit it.
import recordsByKey from './fixtures/version1.json';

installFakeTimers();

async function startWithVersion1Settings() {
  const keyValueStore = createFakeKeyValueStore();
  for (const [key, record] of Object.entries(recordsByKey)) {
    keyValueStore.set(key, JSON.stringify(record));
  }
  const app = startApp(
    createFakePlatform({ keyValueStore, isWifiConnected: false }),
  );
  await advanceSeconds(1);
  return app;
}

test('no record is set aside as unreadable', async () => {
  const { platform } = await startWithVersion1Settings();
  const keys = platform.keyValueStore.getAllKeys();
  expect(keys.filter(key => key.endsWith('.unreadable'))).toEqual([]);
});

test('the active device is restored', async () => {
  const app = await startWithVersion1Settings();
  expect(app.select(selectActiveDevice).name).toBe('Lounge');
});

test('its volume limit is restored', async () => {
  const app = await startWithVersion1Settings();
  expect(app.select(selectActiveDevicePreferences).volumeLimit).toBe(60);
});

test('the known servers are restored', async () => {
  const app = await startWithVersion1Settings();
  expect(app.select(selectMediaServers)).toMatchObject([{ name: 'NAS' }]);
});

test('the queue is restored', async () => {
  const app = await startWithVersion1Settings();
  expect({
    titles: app.getQueueTitles(),
    currentTitle: app.getCurrentTitle(),
    repeat: app.select(selectRepeat),
  }).toEqual({
    titles: ['A', 'B', 'C', 'D'],
    currentTitle: 'B',
    repeat: 'all',
  });
});
