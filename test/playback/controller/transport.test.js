import { nowPlayingVisibilityChanged } from '../../../src/playback/playbackActions';
import {
  selectPosition,
  selectTransportCapabilities,
} from '../../../src/playback/playbackSelectors';
import {
  seekTo,
  skipToNext,
  skipToPrevious,
  togglePlayPause,
} from '../../../src/playback/playbackThunks';
import {
  clearQueue,
  playTracks,
  removeQueueEntry,
} from '../../../src/playback/queueThunks';
import { listActionNames } from '../../drivers/support/connectFakeDevice';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  setUpPlayback,
  TRACK_DURATION_SEC,
} from '../support/playbackSetup';

installFakeTimers();

test('a browsed track starts with two requests and no lookup', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback();
  renderer.clearRequests();
  server.clearRequests();

  await app.play(tracks);

  expect(listActionNames(renderer).slice(0, 2)).toEqual([
    'SetAVTransportURI',
    'Play',
  ]);
  expect(server.getActions()).toEqual([]);
});

test('pause and play continue the same track', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks.slice(0, 1));

  await app.run(togglePlayPause());
  await advanceSeconds(300);
  expect(app.getStatus()).toBe('paused');
  await app.run(togglePlayPause());
  await advanceSeconds(60);

  expect(listAudibleTracks(renderer)).toEqual(['A']);
});

test('a pause during the transition waits until the device plays', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { transitionMs: 3000 },
  });
  await app.play(tracks);

  await app.run(togglePlayPause());
  await advanceSeconds(3);

  expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
  expect(app.getMessageTexts()).toEqual([]);
});

test('a seek during the transition waits until the device plays', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { transitionMs: 3000 },
  });
  await app.play(tracks);

  await app.run(seekTo(40));
  await advanceSeconds(2);

  expect(renderer.getState().positionSec).toBeCloseTo(41, -0.3);
});

test('repeats a seek that the device ignored just after Play', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  jest.spyOn(renderer.transport, 'seek').mockImplementationOnce(() => {});
  app.store.dispatch(playTracks({ tracks }));

  await app.run(seekTo(40));
  await advanceSeconds(5);

  expect(renderer.getActions('Seek')).toHaveLength(2);
  expect(renderer.getState().positionSec).toBeGreaterThan(40);
});

test('a seek while stopped sets where Play starts', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks.slice(0, 1));
  await advanceSeconds(70);

  await app.run(seekTo(30));
  await app.run(togglePlayPause());
  await advanceSeconds(1);

  expect(renderer.getState().positionSec).toBeCloseTo(31, 0);
});

test('a seek at the change of track stays in its own track', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { profile: 'rygel' },
  });
  await app.play(tracks);
  await advanceSeconds(
    TRACK_DURATION_SEC - renderer.getState().positionSec + 0.01,
  );

  await app.run(seekTo(20));
  await advanceSeconds(5);

  expect(renderer.getState().title).toBe('A');
  expect(renderer.getState().positionSec).toBeGreaterThan(20);
});

test('quick seeks send only the last position', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  app.store.dispatch(seekTo(10));
  app.store.dispatch(seekTo(20));
  await app.run(seekTo(30));

  expect(renderer.getActions('Seek').map(({ args }) => args.Target)).toEqual([
    '0:00:30',
  ]);
});

test('quick taps on Next load only the last entry', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  app.store.dispatch(skipToNext());
  app.store.dispatch(skipToNext());
  app.store.dispatch(skipToNext());
  await advanceSeconds(2);

  expect(renderer.getPlayedTitles()).toEqual(['A', 'D']);
});

test.each([
  [0, 'A'],
  [10, 'B'],
])(
  'Previous %d s after the start plays %s',
  async (delaySec, expectedTitle) => {
    const { app, renderer, tracks } = await setUpPlayback();
    await app.play(tracks, { startIndex: 1 });
    await advanceSeconds(delaySec);

    await app.run(skipToPrevious());

    expect(renderer.getPlayedTitles()).toEqual(['B', expectedTitle]);
  },
);

test('Next is disabled on the last entry', async () => {
  const { app, tracks } = await setUpPlayback();

  await app.play(tracks, { startIndex: 3 });

  expect(app.select(selectTransportCapabilities).canSkipNext).toBe(false);
});

test('removing the playing entry starts the next one', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  await app.run(removeQueueEntry(app.getEntryId('A')));

  expect(renderer.getState()).toMatchObject({
    title: 'B',
    transportState: 'PLAYING',
  });
});

test('clearing the queue stops the device and clears its preload', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  await app.run(clearQueue());
  await advanceSeconds(1);

  expect(renderer.getState()).toMatchObject({
    transportState: 'STOPPED',
    nextUri: null,
  });
});

test.each([
  [true, 30],
  [false, 6],
])(
  'with Now Playing visible=%s, 30 s take %d polls',
  async (isVisible, expectedCount) => {
    const { app, renderer, tracks } = await setUpPlayback();
    await app.play(tracks);
    await app.run(nowPlayingVisibilityChanged({ isVisible }));
    await advanceSeconds(5.5);
    renderer.clearRequests();

    await advanceSeconds(30);

    expect(renderer.getActions('GetPositionInfo')).toHaveLength(expectedCount);
  },
);

test('estimates the position when the device reports zero', async () => {
  const { app, tracks } = await setUpPlayback({
    rendererOptions: { positionFormat: 'zero' },
  });
  await app.play(tracks);

  await advanceSeconds(28);

  const { positionSec, measuredAtMs } = app.select(selectPosition);
  expect(positionSec + (Date.now() - measuredAtMs) / 1000).toBeCloseTo(30, 0);
});

test('a Pause that the device missed is sent when it answers again', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);
  renderer.setBehavior('offline');
  await app.run(togglePlayPause());

  renderer.setBehavior('normal');
  await advanceSeconds(10);

  expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
});

test('a Pause just after the end of a track holds back the next one', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { nextUriBehavior: 'ignored' },
  });
  await app.play(tracks);
  await advanceSeconds(
    TRACK_DURATION_SEC - renderer.getState().positionSec + 0.01,
  );

  await app.run(togglePlayPause());
  await advanceSeconds(5);

  expect(renderer.getPlayedTitles()).toEqual(['A']);
  expect(app.getMessageTexts()).toEqual([]);
});
