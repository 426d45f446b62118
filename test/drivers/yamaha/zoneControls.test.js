import { createFakeYamahaDevice } from '../../fakes/fakeYamahaDevice';
import {
  connectFakeDevice,
  listActionNames,
} from '../support/connectFakeDevice';

const connectDevice = options =>
  connectFakeDevice(createFakeYamahaDevice(options));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the controls read in one poll share one request', async () => {
  const { device, power, volume, tone, inputs, sleepTimer } =
    await connectDevice();
  await Promise.all([
    power.getPower(),
    volume.getVolume(),
    tone.getTone(),
    inputs.getActiveInputId(),
    sleepTimer.getMinutes(),
  ]);
  expect(listActionNames(device)).toEqual(['main/getStatus']);
});

test('a read after a write does not join an earlier request', async () => {
  const { device, power } = await connectDevice();
  device.overrideAction('main/getStatus', { delayMs: 1000, count: 1 });
  power.getPower();
  await power.setPower('standby');
  expect(await power.getPower()).toBe('standby');
});

test('sends bass +4 as 4', async () => {
  const { device, tone } = await connectDevice();
  await tone.setBand('bass', 4);
  expect(device.audio.bass).toBe(4);
});

test('selects the CD input without starting the disc', async () => {
  const { device, inputs } = await connectDevice({
    model: 'cdSystem',
    disc: [{ title: 'One', durationSec: 60 }],
  });
  await inputs.selectInput('cd');
  expect([device.state.inputId, device.getPlayedTitles()]).toEqual(['cd', []]);
});

test('a device name keeps its special characters', async () => {
  const { settings } = await connectDevice();
  await settings.setDeviceName('R&B "Küche" 日本');
  expect(await settings.getDeviceName()).toBe('R&B "Küche" 日本');
});

test('lists an input under its new name', async () => {
  const { settings, inputs } = await connectDevice();
  await settings.setInputName('bluetooth', 'Tablet');
  expect(await inputs.listInputs()).toContainEqual({
    id: 'bluetooth',
    name: 'Tablet',
    type: 'bluetooth',
    canRename: true,
  });
});

test('writes and reads the settings', async () => {
  const { settings } = await connectDevice();
  await Promise.all([
    settings.setAutoOff(false),
    settings.setStandbyMode('off'),
    settings.setBrightness(2),
  ]);
  expect(await settings.getSettings()).toMatchObject({
    isAutoOffEnabled: false,
    standbyMode: 'off',
    brightness: 2,
  });
});

test('reports the track of a streaming session', async () => {
  const { device, streaming } = await connectDevice();
  device.startStreaming([{ title: 'Song', durationSec: 60 }]);
  expect(await streaming.output.getStatus()).toMatchObject({
    status: 'playing',
    track: { sourceType: 'streaming', title: 'Song' },
  });
});

test('is not linked without a streaming session', async () => {
  const { streaming } = await connectDevice();
  expect(await streaming.getLinkStatus()).toBe('notLinked');
});

test('reads no level while the volume is disabled', async () => {
  const { volume } = await connectDevice({ isVolumeDisabled: true });
  expect((await volume.getVolume()).level).toBeNull();
});

test('selecting the streaming input does not link it', async () => {
  const { streaming } = await connectDevice({ inputId: 'spotify' });
  expect(await streaming.getLinkStatus()).toBe('notLinked');
});

test('a device that does not support getFeatures is a plain renderer', async () => {
  const device = createFakeYamahaDevice();
  device.overrideAction('system/getFeatures', { faultCode: 3 });
  expect(await connectFakeDevice(device)).toMatchObject({
    modelClass: 'networkPlayer',
    output: expect.anything(),
  });
});
