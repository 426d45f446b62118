import { selectVolume } from '../../src/devices/deviceSelectors';
import { activateDevice } from '../../src/devices/deviceThunks';
import {
  setMuted,
  setVolume,
  setVolumeLimit,
  stepVolume,
} from '../../src/devices/volumeThunks';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { advanceTime, POLL_MS, setUpRenderer } from './support/setUpDevices';

const startWithRenderer = setUpRenderer();

const getSentLevels = renderer =>
  renderer
    .getActions('SetVolume')
    .map(({ args }) => Number(args.DesiredVolume));

function getShortestGapMs(renderer) {
  const times = renderer
    .getActions('SetVolume')
    .map(({ receivedAtMs }) => receivedAtMs);
  return Math.min(...times.slice(1).map((time, index) => time - times[index]));
}

async function dragVolume(app, pausesMs) {
  for (let level = 31; level <= 60; level += 1) {
    app.dispatch(setVolume(level));
    await advanceTime(pausesMs[level % pausesMs.length]);
  }
  await advanceTime(2000);
}

describe('throttle', () => {
  test.each([[[16]], [[10, 155]], [[149, 1, 151]], [[140, 25, 300]]])(
    'keeps commands 150 ms apart with pauses of %j ms',
    async pausesMs => {
      const { app, renderer } = await startWithRenderer();
      await dragVolume(app, pausesMs);
      expect(getSentLevels(renderer).length).toBeGreaterThan(2);
      expect(getShortestGapMs(renderer)).toBeGreaterThanOrEqual(150);
    },
  );

  test('sends the final value', async () => {
    const { app, renderer } = await startWithRenderer();
    await dragVolume(app, [16]);
    expect(renderer.getState().volume).toBe(60);
  });

  test('waits for the command in flight', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.overrideAction('SetVolume', { delayMs: 400 });
    await dragVolume(app, [40]);
    expect(getShortestGapMs(renderer)).toBeGreaterThanOrEqual(400);
    expect(renderer.getState().volume).toBe(60);
  });

  test('drops a pending value when the device changes', async () => {
    const other = createFakeRenderer({ name: 'Kitchen' });
    const { app, renderer } = await startWithRenderer({}, [other]);
    app.dispatch(setVolume(80));
    await app.run(activateDevice(other.udn));
    expect([...getSentLevels(renderer), ...getSentLevels(other)]).toEqual([]);
  });

  test('drops a value that waited behind an unanswered command', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.overrideAction('SetVolume', { hangs: true, count: 1 });
    app.dispatch(setVolume(35));
    await advanceTime(200);
    await app.run(setVolume(80), 10000);
    expect(getSentLevels(renderer)).toEqual([35]);
  });
});

describe('step', () => {
  test('starts from a fresh reading', async () => {
    const { app, renderer } = await startWithRenderer({ dropsEvents: true });
    renderer.updateAudio({ volume: 10 });
    await app.run(stepVolume(1));
    expect(getSentLevels(renderer)).toEqual([12]);
  });

  test('moves a device with a coarse range', async () => {
    const { app, renderer } = await startWithRenderer({
      volume: 5,
      volumeRange: { minimum: 0, maximum: 15, step: 1 },
    });
    await app.run(stepVolume(1));
    expect(renderer.getState().volume).toBe(6);
  });

  test('never writes back a level read while muted', async () => {
    const { app, renderer } = await startWithRenderer({
      profile: 'rygel',
      volume: 30,
    });
    await app.run(setMuted(true));
    await app.run(stepVolume(1));
    await app.run(setMuted(false));
    expect(getSentLevels(renderer)).toEqual([30]);
  });

  test('sends nothing after an invalid reading', async () => {
    const { app, renderer } = await startWithRenderer({ reportedVolume: -1 });
    await app.run(stepVolume(1));
    expect(getSentLevels(renderer)).toEqual([]);
  });
});

describe('limit', () => {
  async function startWithLimit(limit, options) {
    const context = await startWithRenderer(options);
    await context.app.run(setVolumeLimit(limit));
    return context;
  }

  test('caps a set level', async () => {
    const { app, renderer } = await startWithLimit(40);
    await app.run(setVolume(90));
    expect(renderer.getState().volume).toBe(40);
  });

  test('caps a step', async () => {
    const { app, renderer } = await startWithLimit(31);
    await app.run(stepVolume(1));
    expect(renderer.getState().volume).toBe(31);
  });

  test('lowers a louder device when it is set', async () => {
    const { renderer } = await startWithLimit(20);
    expect(renderer.getState().volume).toBe(20);
  });

  test('lowers the level before unmuting', async () => {
    const { app, renderer } = await startWithLimit(40);
    renderer.updateAudio({ volume: 90, isMuted: true });
    renderer.clearRequests();
    await app.run(setMuted(false));
    const commands = renderer
      .getActions()
      .map(({ actionName }) => actionName)
      .filter(name => name.startsWith('Set'));
    expect(commands).toEqual(['SetVolume', 'SetMute']);
    expect(renderer.getState()).toMatchObject({ volume: 40, isMuted: false });
  });

  test('survives a relaunch', async () => {
    const { app } = await startWithLimit(40);
    await app.relaunch();
    expect(app.select(selectVolume).limit).toBe(40);
  });
});

describe('readings', () => {
  test('shows a volume event without waiting for a poll', async () => {
    const { app, renderer } = await startWithRenderer();
    await advanceTime(500);
    renderer.updateAudio({ volume: 44 });
    await advanceTime(500);
    expect(app.select(selectVolume).level).toBe(44);
  });

  test('shows a knob change at the next poll when no event arrives', async () => {
    const { app, renderer } = await startWithRenderer({ dropsEvents: true });
    renderer.updateAudio({ volume: 44 });
    await advanceTime(POLL_MS);
    expect(app.select(selectVolume).level).toBe(44);
  });

  test('a refused level is reported and the old one is shown again', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.overrideAction('SetVolume', { faultCode: 501 });
    await app.run(setVolume(50));
    expect(app.select(selectVolume).level).toBe(30);
    expect(app.getMessageTexts()).toEqual([
      'Study reported an error. Try again.',
    ]);
  });

  test('a device with fixed volume has no volume control', async () => {
    const { app } = await startWithRenderer({ hasVolume: false });
    expect(app.select(selectVolume).isSupported).toBe(false);
  });
});
