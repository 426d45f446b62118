import {
  setMuted,
  setVolume,
  setVolumeLimit,
} from '../../src/devices/volumeThunks';
import { advanceTime, POLL_MS, setUpRenderer } from './support/setUpDevices';

const startWithRenderer = setUpRenderer();

async function startMuted(options) {
  const context = await startWithRenderer({ volume: 60, ...options });
  await context.app.run(setMuted(true));
  await advanceTime(POLL_MS);
  return context;
}

describe('on a renderer whose mute resets the volume', () => {
  const options = { resetsVolumeOnMute: true };

  test('unmute restores the level', async () => {
    const { app, renderer } = await startMuted(options);
    await app.run(setMuted(false));
    expect(renderer.getState()).toMatchObject({ volume: 60, isMuted: false });
  });

  test('unmute restores a level that was lowered since the last poll', async () => {
    const { app, renderer } = await startWithRenderer({
      ...options,
      volume: 80,
      dropsEvents: true,
    });
    renderer.updateAudio({ volume: 10 });
    await app.run(setMuted(true));
    await app.run(setMuted(false));
    expect(renderer.getState().volume).toBe(10);
  });

  test('unmute restores the level after a double tap while muted', async () => {
    const { app, renderer } = await startMuted(options);
    app.dispatch(setMuted(false));
    await advanceTime(100);
    await app.run(setMuted(true));
    await app.run(setMuted(false));
    expect(renderer.getState().volume).toBe(60);
  });

  test('unmute obeys a limit that was set meanwhile', async () => {
    const { app, renderer } = await startMuted(options);
    await app.run(setVolumeLimit(40));
    await app.run(setMuted(false));
    expect(renderer.getState().volume).toBe(40);
  });

  test('unmute keeps a level of 0 that the user set meanwhile', async () => {
    const { app, renderer } = await startMuted(options);
    await app.run(setVolume(0));
    await app.run(setMuted(false));
    expect(renderer.getState().volume).toBe(0);
  });

  test('unmute keeps a level that another controller has just set', async () => {
    const { app, renderer } = await startMuted({
      ...options,
      dropsEvents: true,
    });
    renderer.updateAudio({ volume: 10 });
    await app.run(setMuted(false));
    expect(renderer.getState().volume).toBe(10);
  });

  test('unmute restores nothing after a later mute by another controller', async () => {
    const { app, renderer } = await startMuted(options);
    renderer.updateAudio({ volume: 10, isMuted: false });
    await advanceTime(POLL_MS);
    renderer.updateAudio({ volume: 0, isMuted: true });
    await advanceTime(POLL_MS);
    await app.run(setMuted(false));
    expect(renderer.getState().volume).toBe(0);
  });
});

test('unmute keeps a volume that was turned to 0 on the device', async () => {
  const { app, renderer } = await startMuted();
  renderer.updateAudio({ volume: 0 });
  await advanceTime(POLL_MS);
  await app.run(setMuted(false));
  expect(renderer.getState().volume).toBe(0);
});
