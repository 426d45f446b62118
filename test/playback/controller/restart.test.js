import {
  selectIsShuffled,
  selectPosition,
  selectRepeat,
} from '../../../src/playback/playbackSelectors';
import { togglePlayPause } from '../../../src/playback/playbackThunks';
import { cycleRepeat, toggleShuffle } from '../../../src/playback/queueThunks';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  restartApp,
  setUpPlayback,
  settle,
  startApp,
} from '../support/playbackSetup';

installFakeTimers();

describe.each([
  ['keeps its URI', { profile: 'rygel' }],
  ['clears its URI', { profile: 'gmediarender' }],
])('after a restart, on a renderer that %s', (name, rendererOptions) => {
  test.each([
    ['the same track', 20],
    ['the preloaded track', 80],
  ])('the queue continues from %s', async (description, closedSec) => {
    const { app, renderer, tracks } = await setUpPlayback({ rendererOptions });
    await app.play(tracks);

    await restartApp(app, closedSec);
    await advanceSeconds(240);

    expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'D']);
  });

  test.each([121, 3600])(
    'closed for %d s, the queue waits at the first unplayed track',
    async closedSec => {
      const { app, renderer, tracks } = await setUpPlayback({
        rendererOptions,
      });
      await app.play(tracks);

      const restartedApp = await restartApp(app, closedSec);
      await advanceSeconds(30);

      expect(listAudibleTracks(renderer)).toEqual(['A', 'B']);
      expect(restartedApp.getCurrentTitle()).toBe('C');
    },
  );
});

test('a restart keeps the order, shuffle and repeat', async () => {
  const { app, tracks } = await setUpPlayback();
  await app.play(tracks, { startIndex: 2 });
  await app.run(toggleShuffle());
  await app.run(cycleRepeat());

  const restartedApp = await restartApp(app);

  expect(restartedApp.getQueueTitles()).toEqual(app.getQueueTitles());
  expect(restartedApp.select(selectIsShuffled)).toBe(true);
  expect(restartedApp.select(selectRepeat)).toBe('all');
});

test('a paused track stays paused at its position', async () => {
  const { app, tracks } = await setUpPlayback();
  await app.play(tracks);
  await advanceSeconds(18);
  await app.run(togglePlayPause());

  const restartedApp = await restartApp(app, 600);

  expect(restartedApp.getStatus()).toBe('paused');
  expect(restartedApp.select(selectPosition).positionSec).toBeCloseTo(20, 0);
});

test('a position update writes nothing', async () => {
  const { app, tracks } = await setUpPlayback();
  await app.play(tracks);
  await advanceSeconds(10);
  const writeSpy = jest.spyOn(app.platform.keyValueStore, 'set');

  await advanceSeconds(30);

  expect(writeSpy).not.toHaveBeenCalled();
});

test.each([
  ['queue.order', '{"version":1,"value":{"entryIds":7}}'],
  ['queue.tracks.0', '{"version":1,"value":[null]}'],
  ['queue.cursor', '{"version":1,"val'],
  ['player.<udn>', '{"version":1,"value":{"session":{}}}'],
])('the app launches and plays with a corrupt %s', async (key, text) => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);
  await settle(app.store.stop());
  app.platform.keyValueStore.set(key.replace('<udn>', renderer.udn), text);

  const restartedApp = startApp(app.platform);
  await restartedApp.play([tracks[3]]);

  expect(renderer.getState().title).toBe('D');
});

test('Play before the device has answered says so', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);
  renderer.setBehavior('hang');
  const restartedApp = await restartApp(app);

  await restartedApp.run(togglePlayPause());

  expect(restartedApp.getMessageTexts()).toEqual([
    'Still connecting to Lounge.',
  ]);
});
