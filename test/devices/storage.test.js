import {
  selectActiveDevice,
  selectVolume,
} from '../../src/devices/deviceSelectors';
import { setVolumeLimit } from '../../src/devices/volumeThunks';
import { setUpRenderer } from './support/setUpDevices';

const startWithRenderer = setUpRenderer();

/** Replaces the stored value of `key` with `corrupt(value)` and relaunches. */
function relaunchWithCorruption(app, key, corrupt) {
  const { keyValueStore } = app.platform;
  return app.relaunch(() => {
    const record = JSON.parse(keyValueStore.getString(key));
    const value = corrupt(record.value);
    keyValueStore.set(key, JSON.stringify({ ...record, value }));
  });
}

test.each([[null], [{ id: 7 }]])(
  'the corrupt device record %j does not discard the others',
  async record => {
    const { app } = await startWithRenderer();
    await relaunchWithCorruption(app, 'knownDevices', devices => [
      record,
      ...devices,
    ]);
    expect(app.select(selectActiveDevice).name).toBe('Study');
  },
);

test('a record whose model name is not text is discarded', async () => {
  const { app, renderer } = await startWithRenderer();
  renderer.setBehavior('offline');
  await relaunchWithCorruption(app, 'knownDevices', ([device]) => [
    { ...device, modelName: {} },
  ]);
  expect(app.getActiveId()).toBeNull();
});

test('corrupt preferences of one device keep the volume limit of another', async () => {
  const { app } = await startWithRenderer();
  await app.run(setVolumeLimit(40));
  await relaunchWithCorruption(app, 'devicePreferences', preferencesById => ({
    ...preferencesById,
    'uuid:other': { volumeLimit: 'loud' },
  }));
  expect(app.select(selectVolume).limit).toBe(40);
});
