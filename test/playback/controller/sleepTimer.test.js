import {
  selectSleepTimer,
  selectSleepTimerOptions,
} from '../../../src/playback/playbackSelectors';
import { setSleepTimer } from '../../../src/playback/playbackThunks';
import { createFakeOpenHomeRenderer } from '../../fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../../fakes/fakeYamahaDevice';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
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

test('sets and cancels the device’s own timer', async () => {
  const { app, renderer } = await setUpPlayback({
    renderer: createFakeYamahaDevice(),
  });

  await app.run(setSleepTimer({ minutes: 30 }));
  expect(renderer.state.sleepMinutes).toBe(30);
  await app.run(setSleepTimer(null));

  expect(renderer.state.sleepMinutes).toBe(0);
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
