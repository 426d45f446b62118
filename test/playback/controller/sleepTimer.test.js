import { activateDevice } from '../../../src/devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../../../src/devices/phoneDevice';
import {
  selectSleepTimer,
  selectSleepTimerOptions,
} from '../../../src/playback/playbackSelectors';
import {
  moveQueueToDevice,
  setSleepTimer,
} from '../../../src/playback/playbackThunks';
import { createFakeOpenHomeRenderer } from '../../fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../../fakes/fakeYamahaDevice';
import {
  addRenderer,
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  restartApp,
  setUpPlayback,
} from '../support/playbackSetup';

installFakeTimers();

test.each([
  ['AVTransport', createFakeRenderer],
  ['OpenHome', createFakeOpenHomeRenderer],
])(
  'an %s device stops at the end of the track with the app closed',
  async (name, createDevice) => {
    const { app, renderer, tracks } = await setUpPlayback({
      renderer: createDevice(),
    });
    await app.play(tracks);

    await app.run(setSleepTimer({ endOfTrack: true }));
    await advanceSeconds(1);
    await app.store.stop();
    await advanceSeconds(200);

    expect(listAudibleTracks(renderer)).toEqual(['A']);
  },
);

test('the end-of-track timer leaves the queue at the next entry', async () => {
  const { app, tracks } = await setUpPlayback();
  await app.play(tracks);

  await app.run(setSleepTimer({ endOfTrack: true }));
  await advanceSeconds(200);

  expect([app.getCurrentTitle(), app.getStatus()]).toEqual(['B', 'stopped']);
  expect(app.select(selectSleepTimer)).toBeNull();
});

test('the app’s own timer pauses playback', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    platformOptions: { os: 'android' },
  });
  await app.play(tracks);

  await app.run(setSleepTimer({ minutes: 2 }));
  await advanceSeconds(200);

  expect(renderer.getState()).toMatchObject({
    title: 'C',
    transportState: 'PAUSED_PLAYBACK',
  });
});

test('a cancelled timer lets the queue play on', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    platformOptions: { os: 'android' },
  });
  await app.play(tracks);
  await app.run(setSleepTimer({ minutes: 1 }));

  await app.run(setSleepTimer(null));
  await advanceSeconds(250);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'D']);
});

describe('the app’s own timer', () => {
  async function setUpRunningTimer(minutes, rendererOptions) {
    const setup = await setUpPlayback({
      rendererOptions,
      platformOptions: { os: 'android' },
    });
    await setup.app.play(setup.tracks);
    await setup.app.run(setSleepTimer({ minutes }));
    return setup;
  }

  test('survives a restart of the app', async () => {
    const { app, renderer } = await setUpRunningTimer(2);

    await restartApp(app, 10);
    await advanceSeconds(200);

    expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C*']);
  });

  test.each([
    ['with', true],
    ['without', false],
  ])(
    'stops the music after an outage across a track change, %s gapless',
    async (name, supportsNextUri) => {
      const { renderer } = await setUpRunningTimer(0.8, { supportsNextUri });
      await advanceSeconds(47);

      renderer.setBehavior('offline');
      await advanceSeconds(14);
      renderer.setBehavior('normal');
      await advanceSeconds(20);

      expect(renderer.getState().transportState).not.toBe('PLAYING');
    },
  );

  test('pauses nothing later if it ran out while the app was suspended', async () => {
    const { app, renderer, tracks } = await setUpRunningTimer(1);
    app.platform.setAppState('background');
    jest.setSystemTime(Date.now() + 8 * 3600000);
    app.platform.setAppState('active');

    await app.play(tracks);
    await advanceSeconds(70);

    expect(renderer.getState().transportState).toBe('PLAYING');
  });

  test('follows the queue to another device', async () => {
    const setup = await setUpRunningTimer(1);
    const kitchen = await addRenderer(setup);

    await setup.app.run(moveQueueToDevice(kitchen.udn));
    await advanceSeconds(70);

    expect(kitchen.getState().transportState).toBe('PAUSED_PLAYBACK');
  });

  test('is not shown on a device that a locked iPhone cannot stop', async () => {
    const { app, renderer, tracks } = await setUpPlayback();
    await app.run(activateDevice(PHONE_DEVICE_ID));
    await app.play(tracks);
    await app.run(setSleepTimer({ minutes: 30 }));

    await app.run(moveQueueToDevice(renderer.udn));

    expect(app.select(selectSleepTimer)).toBeNull();
  });
});

describe('a device’s own timer', () => {
  async function setUpRunningTimer() {
    const setup = await setUpPlayback({ renderer: createFakeYamahaDevice() });
    await setup.app.run(setSleepTimer({ minutes: 30 }));
    return setup;
  }

  test('is set on the device', async () => {
    const { renderer } = await setUpRunningTimer();

    expect(renderer.state.sleepMinutes).toBe(30);
  });

  test('is cancelled on the device', async () => {
    const { app, renderer } = await setUpRunningTimer();

    await app.run(setSleepTimer(null));

    expect(renderer.state.sleepMinutes).toBe(0);
  });

  test('stays shown when the device is unreachable for the cancellation', async () => {
    const { app, renderer } = await setUpRunningTimer();
    renderer.setBehavior('offline');
    await advanceSeconds(40);

    await app.run(setSleepTimer(null));

    expect(app.select(selectSleepTimer)).not.toBeNull();
  });

  test('is reported as missing after a move to another device', async () => {
    const setup = await setUpRunningTimer();
    const kitchen = await addRenderer(setup);

    await setup.app.run(moveQueueToDevice(kitchen.udn));

    expect(setup.app.getMessageTexts()).toEqual([
      'No sleep timer is set on Kitchen.',
    ]);
  });
});

test.each([
  ['ios', createFakeRenderer, []],
  ['ios', createFakeYamahaDevice, [30, 60, 90, 120]],
  ['android', createFakeRenderer, [15, 30, 45, 60, 90]],
])(
  '%s with %p offers the minutes %j',
  async (os, createDevice, expectedMinutes) => {
    const { app } = await setUpPlayback({
      renderer: createDevice(),
      platformOptions: { os },
    });

    expect(app.select(selectSleepTimerOptions).minuteOptions).toEqual(
      expectedMinutes,
    );
  },
);
