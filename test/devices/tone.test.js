import { selectTone } from '../../src/devices/toneSelectors';
import { resetTone, setToneLevels } from '../../src/devices/toneThunks';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { advanceTime, POLL_MS, setUpDevices } from './support/setUpDevices';

const startApp = setUpDevices();

async function startWithDevice(device = createFakeYamahaDevice()) {
  const app = await startApp([device]);
  await app.activate(device);
  return { app, device };
}

test('keeps the last of several quick changes', async () => {
  const { app, device } = await startWithDevice();
  device.overrideAction('main/setEqualizer', { delayMs: 300, count: 1 });
  app.dispatch(setToneLevels({ bass: 2 }));
  await app.run(setToneLevels({ bass: 5 }));
  expect(device.audio.bass).toBe(5);
});

test('Reset returns every band to 0', async () => {
  const { app, device } = await startWithDevice();
  await app.run(setToneLevels({ bass: 4, mid: -2, treble: 3 }));
  await app.run(resetTone());
  expect(device.audio).toMatchObject({ bass: 0, mid: 0, treble: 0 });
});

test('a failed write restores the value of the device and says so', async () => {
  const { app, device } = await startWithDevice();
  await app.run(setToneLevels({ bass: 2 }));
  device.overrideAction('main/setEqualizer', { faultCode: 2 });
  await app.run(setToneLevels({ bass: 7 }));
  expect(app.select(selectTone).levels.bass).toBe(2);
  expect(app.getMessageTexts()).toEqual([
    expect.stringMatching(/^Tone wasn’t changed/),
  ]);
});

test('sends nothing on Bluetooth', async () => {
  const { app, device } = await startWithDevice(
    createFakeYamahaDevice({ inputId: 'bluetooth' }),
  );
  expect(await app.run(setToneLevels({ bass: 4 }))).toBe(false);
  expect(device.getActions('main/setEqualizer')).toEqual([]);
});

test('sends nothing when Bluetooth was selected since the last poll', async () => {
  const { app, device } = await startWithDevice();
  device.selectInput('bluetooth');
  await app.run(setToneLevels({ bass: 4 }));
  expect(device.getActions('main/setEqualizer')).toEqual([]);
  expect(app.select(selectTone).levels.bass).toBe(0);
});

test.each([
  [10, true],
  [-10, true],
  [11, false],
  [-11, false],
  [1.5, false],
])('level %d is accepted: %s', async (bass, isAccepted) => {
  const { app } = await startWithDevice();
  expect(await app.run(setToneLevels({ bass }))).toBe(isAccepted);
});

test('refuses a band that the device lacks', async () => {
  const toneRange = { minimum: -10, maximum: 10, step: 1 };
  const { app } = await startWithDevice(createFakeRenderer({ toneRange }));
  expect(app.select(selectTone).bands).toEqual(['bass', 'treble']);
  expect(await app.run(setToneLevels({ mid: 3 }))).toBe(false);
});

test('shows a change made on the device at the next poll', async () => {
  const { app, device } = await startWithDevice();
  device.updateAudio({ treble: -6 });
  await advanceTime(POLL_MS);
  expect(app.select(selectTone).levels.treble).toBe(-6);
});
