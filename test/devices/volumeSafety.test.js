import { selectVolume } from '../../src/devices/deviceSelectors';
import { activateDevice, setPower } from '../../src/devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../../src/devices/phoneDevice';
import { prepareForPlayback } from '../../src/devices/prepareForPlayback';
import {
  setMuted,
  setVolume,
  setVolumeLimit,
  stepVolume,
} from '../../src/devices/volumeThunks';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { delayNextResponse } from './support/delayNextResponse';
import { advanceTime, POLL_MS, setUpRenderer } from './support/setUpDevices';

const HOUR_MS = 3600000;

const startWithRenderer = setUpRenderer();
const startAtVolume = volume =>
  startWithRenderer({ volume, dropsEvents: true });

describe('concurrent commands', () => {
  test('a step starts from the level that is still being sent', async () => {
    const { app, renderer } = await startAtVolume(60);
    app.dispatch(setVolume(20));
    await app.run(stepVolume(-1));
    expect(renderer.getState().volume).toBe(18);
  });

  test('a slow step does not undo a later drag', async () => {
    const { app, renderer } = await startAtVolume(60);
    delayNextResponse(renderer, 'GetVolume', 2000);
    app.dispatch(stepVolume(-1));
    await advanceTime(100);
    await app.run(setVolume(10), 3000);
    expect(renderer.getState().volume).toBe(10);
  });

  test('a new limit does not undo a later drag', async () => {
    const { app, renderer } = await startAtVolume(60);
    delayNextResponse(renderer, 'GetVolume', 2000);
    app.dispatch(setVolumeLimit(40));
    await advanceTime(100);
    await app.run(setVolume(10), 3000);
    expect(renderer.getState().volume).toBe(10);
  });

  test('a slow unmute is dropped when the device changes', async () => {
    const { app, renderer } = await startAtVolume(30);
    await app.run(setVolumeLimit(40));
    await app.run(setMuted(true));
    delayNextResponse(renderer, 'GetVolume', 2000);
    app.dispatch(setMuted(false));
    await app.run(activateDevice(PHONE_DEVICE_ID), 3000);
    expect(renderer.getState().isMuted).toBe(true);
  });
});

test('a level that was pending while timers were suspended is dropped', async () => {
  const { app, renderer } = await startAtVolume(30);
  app.dispatch(setVolume(70));
  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(1000);
  expect(renderer.getState().volume).toBe(30);
});

describe('a drag cannot start from a stale level', () => {
  async function leaveAndReturnToApp({ app }) {
    app.platform.setAppState('background');
    app.platform.setAppState('active');
  }

  async function leaveAndReturnToDevice({ app, renderer }) {
    await app.run(activateDevice(PHONE_DEVICE_ID), 0);
    await app.run(activateDevice(renderer.udn), 0);
  }

  async function interruptWifi({ app }) {
    app.platform.setWifiConnected(false);
    app.platform.setWifiConnected(true);
  }

  test.each([
    ['the background', leaveAndReturnToApp],
    ['another device', leaveAndReturnToDevice],
    ['an outage', interruptWifi],
  ])('after %s', async (title, interrupt) => {
    const context = await startAtVolume(60);
    context.renderer.overrideAction('GetVolume', { delayMs: 2000 });
    await interrupt(context);
    await advanceTime(100);
    expect(context.app.select(selectVolume).isAvailable).toBe(false);
    await advanceTime(POLL_MS);
    expect(context.app.select(selectVolume).isAvailable).toBe(true);
  });
});

test.each([
  ['Play', () => prepareForPlayback({ sourceType: 'networkServer' })],
  ['the power button', deviceId => setPower(deviceId, 'on')],
])('%s applies a limit that was set in standby', async (title, wake) => {
  const amplifier = createFakeYamahaDevice({ power: 'standby', volume: 80 });
  const { app } = await startWithRenderer({}, [amplifier]);
  await app.activate(amplifier);
  await app.run(setVolumeLimit(50));
  await app.run(wake(amplifier.udn));
  expect(amplifier.audio.volume).toBe(50);
});
