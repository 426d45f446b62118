import {
  selectIsQueueSuspended,
  selectNowPlayingTrack,
} from '../../../src/playback/playbackSelectors';
import {
  resumeQueue,
  togglePlayPause,
} from '../../../src/playback/playbackThunks';
import { createFakePlatform } from '../../fakes/fakePlatform';
import {
  advanceSeconds,
  connectApp,
  installFakeTimers,
  listAudibleTracks,
  setUpPlayback,
  settle,
} from '../support/playbackSetup';

installFakeTimers();

async function setUpTakeover() {
  const setup = await setUpPlayback();
  const { app, renderer, server, tracks } = setup;
  await app.play(tracks.slice(0, 3));
  await advanceSeconds(19);
  await settle(renderer.otherController.playTrack(server.getTrack('D')));
  await advanceSeconds(2);
  return setup;
}

test('shows what another controller started and suspends the queue', async () => {
  const { app } = await setUpTakeover();

  expect(app.select(selectNowPlayingTrack).title).toBe('D');
  expect(app.select(selectIsQueueSuspended)).toBe(true);
});

test('neither the preload nor the queue plays after the other track', async () => {
  const { renderer } = await setUpTakeover();

  await advanceSeconds(300);

  expect(listAudibleTracks(renderer)).toEqual(['A*', 'D']);
});

test('Resume continues the queue where it was interrupted', async () => {
  const { app, renderer } = await setUpTakeover();

  await app.run(resumeQueue());
  await advanceSeconds(1);

  expect(renderer.getState().title).toBe('A');
  expect(renderer.getState().positionSec).toBeCloseTo(20, -0.8);
  expect(app.select(selectIsQueueSuspended)).toBe(false);
});

test('Pause applies to the other controller’s track', async () => {
  const { app, renderer } = await setUpTakeover();

  await app.run(togglePlayPause());

  expect(renderer.getState()).toMatchObject({
    title: 'D',
    transportState: 'PAUSED_PLAYBACK',
  });
});

test('clears the next URI that another controller left', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback();
  await settle(renderer.otherController.setNextTrack(server.getTrack('D')));

  await app.play([tracks[0]]);
  await advanceSeconds(130);

  expect(listAudibleTracks(renderer)).toEqual(['A']);
});

describe.each([
  ['with events', {}],
  ['without events', { supportsEvents: false }],
  ['without a next URI', { supportsNextUri: false, supportsEvents: false }],
  ['on gmediarender', { profile: 'gmediarender' }],
])('two instances %s', (name, rendererOptions) => {
  test.each([
    ['other tracks', [3, 4], ['A*', 'D', 'E']],
    ['a single track', [3], ['A*', 'D']],
    ['the playing track first', [0, 4], ['A*', 'A', 'E']],
    ['the preloaded track first', [1, 4], ['A*', 'B', 'E']],
    ['only the preloaded track', [1], ['A*', 'B']],
  ])(
    'the second one keeps the renderer with %s',
    async (description, indexes, expectedTitles) => {
      const { app, network, renderer, server, tracks } = await setUpPlayback({
        rendererOptions,
        titles: ['A', 'B', 'C', 'D', 'E'],
      });
      const secondApp = await connectApp(
        createFakePlatform({ network, os: 'ios', address: '127.0.9.9' }),
        [renderer, server],
      );
      await app.play(tracks.slice(0, 3));
      await advanceSeconds(20);

      await secondApp.play(indexes.map(index => tracks[index]));
      await advanceSeconds(400);

      expect(listAudibleTracks(renderer)).toEqual(expectedTitles);
      expect(app.select(selectIsQueueSuspended)).toBe(true);
    },
  );
});
