import {
  selectActiveDevice,
  selectSources,
} from '../../src/devices/deviceSelectors';
import {
  loadDeviceSettings,
  renameDevice,
} from '../../src/devices/settingsThunks';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { delayNextResponse } from './support/delayNextResponse';
import { advanceTime, POLL_MS, setUpDevices } from './support/setUpDevices';

const startApp = setUpDevices();

async function startWithAmplifier() {
  const amplifier = createFakeYamahaDevice({ name: 'Study' });
  const app = await startApp([amplifier]);
  await app.activate(amplifier);
  return { app, amplifier };
}

test('a slow reading does not undo a rename', async () => {
  const { app, amplifier } = await startWithAmplifier();
  delayNextResponse(amplifier, 'system/getFuncStatus', 2000);
  app.dispatch(loadDeviceSettings());
  await advanceTime(100);
  await app.run(renameDevice('Office'), 3000);
  expect(app.select(selectActiveDevice).name).toBe('Office');
});

test('a device renamed by another app appears at the next poll', async () => {
  const { app, amplifier } = await startWithAmplifier();
  amplifier.setOptions({ name: 'Office' });
  await advanceTime(POLL_MS);
  expect(app.select(selectActiveDevice).name).toBe('Office');
});

test('an input renamed by another app appears at the next poll', async () => {
  const { app, amplifier } = await startWithAmplifier();
  amplifier.state.inputNames.phono = 'Turntable';
  await advanceTime(POLL_MS);
  expect(app.select(selectSources)).toContainEqual(
    expect.objectContaining({ name: 'Turntable' }),
  );
});
