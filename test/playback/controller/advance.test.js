import { selectActiveDevicePreferences } from '../../../src/devices/deviceSelectors';
import { changeActivePreferences } from '../../../src/devices/settingsThunks';
import { togglePlayPause } from '../../../src/playback/playbackThunks';
import {
  cycleRepeat,
  moveQueueEntry,
  playTracksNext,
  removeQueueEntry,
} from '../../../src/playback/queueThunks';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  setUpPlayback,
} from '../support/playbackSetup';

installFakeTimers();

const getSilenceMs = ({ history }) =>
  history[1].startedAtMs - history[0].endedAtMs;

describe.each([
  ['a renderer without quirks', {}],
  ['gmediarender', { profile: 'gmediarender' }],
  ['Rygel', { profile: 'rygel' }],
  ['a renderer without events', { supportsEvents: false }],
  ['a renderer without a next URI', { supportsNextUri: false }],
  ['a renderer that ignores the next URI', { nextUriBehavior: 'ignored' }],
  ['a renderer that stalls on the next URI', { nextUriBehavior: 'stall' }],
  [
    'a renderer that runs past the duration',
    { trackEndBehavior: 'overrun', supportsNextUri: false },
  ],
  ['a renderer whose position stays at zero', { positionFormat: 'zero' }],
  [
    'a renderer without position or duration',
    {
      positionFormat: 'notImplemented',
      reportsDuration: false,
      supportsNextUri: false,
    },
  ],
  [
    'a renderer that is slow to stop',
    { stopDelayMs: 800, requiresStopBeforeLoad: true, supportsNextUri: false },
  ],
  [
    'a renderer that answers Play after 8 s',
    { transitionMs: 8000, answersPlayAfterTransition: true },
  ],
  ['a renderer that starts without Play', { startsWithoutPlay: true }],
  ['a renderer with malformed metadata', { metadataBehavior: 'malformed' }],
])('%s', (name, rendererOptions) => {
  test('plays an album once, in order, to the end', async () => {
    const { app, renderer, tracks } = await setUpPlayback({ rendererOptions });

    await app.play(tracks);
    await advanceSeconds(300);

    expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'D']);
    expect(app.getStatus()).toBe('stopped');
  });

  test('plays the same track twice in a row', async () => {
    const { app, renderer, tracks } = await setUpPlayback({ rendererOptions });

    await app.play([tracks[0], tracks[0], tracks[1]]);
    await advanceSeconds(240);

    expect(listAudibleTracks(renderer)).toEqual(['A', 'A', 'B']);
  });
});

test('changes tracks without silence by default', async () => {
  const { app, renderer, tracks } = await setUpPlayback();

  await app.play(tracks);
  await advanceSeconds(65);

  expect(getSilenceMs(renderer)).toBe(0);
});

test('polls at the expected end when there is no event and no preload', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { supportsEvents: false, supportsNextUri: false },
  });

  await app.play(tracks);
  await advanceSeconds(65);

  expect(getSilenceMs(renderer)).toBeLessThan(150);
});

test('clears the preload when gapless is switched off', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  await app.run(changeActivePreferences({ isGaplessEnabled: false }));
  await advanceSeconds(1);

  expect(renderer.getState().nextUri).toBeNull();
});

test.each(['ignored', 'stall'])(
  'remembers that gapless fails when the next URI behavior is %s',
  async nextUriBehavior => {
    const { app, tracks } = await setUpPlayback({
      rendererOptions: { nextUriBehavior },
    });

    await app.play(tracks);
    await advanceSeconds(70);

    expect(app.select(selectActiveDevicePreferences).isGaplessEnabled).toBe(
      false,
    );
  },
);

test('keeps gapless on when the preloaded file is at fault', async () => {
  const { app, server, tracks } = await setUpPlayback({
    rendererOptions: { missingMediaBehavior: 'error' },
  });
  server.removeTracks(({ title }) => title === 'B');

  await app.play(tracks);
  await advanceSeconds(80);

  expect(app.getCurrentTitle()).toBe('C');
  expect(app.select(selectActiveDevicePreferences).isGaplessEnabled).toBe(true);
});

test('replaces the preload after Play next', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks.slice(0, 2));

  await app.run(playTracksNext({ tracks: [tracks[3]] }));
  await advanceSeconds(200);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'D', 'B']);
});

test('clears the preload when the last entry is removed', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks.slice(0, 2));

  await app.run(removeQueueEntry(app.getEntryId('B')));
  await advanceSeconds(200);

  expect(listAudibleTracks(renderer)).toEqual(['A']);
});

test('follows the edited order when the edit reaches the device too late', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { supportsEvents: false },
  });
  await app.play(tracks.slice(0, 3));
  await advanceSeconds(57);
  renderer.overrideAction('SetNextAVTransportURI', { delayMs: 1500, count: 1 });

  await app.run(moveQueueEntry({ entryId: app.getEntryId('C'), toIndex: 1 }));
  await advanceSeconds(200);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B*', 'C', 'B']);
});

test('wraps to the first entry under repeat all', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.run(cycleRepeat());

  await app.play(tracks.slice(0, 2));
  await advanceSeconds(190);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'A', 'B*']);
});

test('plays the current entry again under repeat one', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  await app.run(cycleRepeat());
  await app.run(cycleRepeat());
  await advanceSeconds(130);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'A', 'A*']);
});

test('plays 2-second tracks without events', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { profile: 'gmediarender', supportsEvents: false },
    serverTracks: createAlbumTracks(['A', 'B', 'C', 'D'], { durationSec: 2 }),
  });

  await app.play(tracks);
  await advanceSeconds(20);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'D']);
});

test('a pause while the next track is already announced keeps the queue', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { profile: 'gmediarender' },
  });
  await app.play(tracks);
  await advanceSeconds(57.2);

  await app.run(togglePlayPause());
  await advanceSeconds(30);
  await app.run(togglePlayPause());
  await advanceSeconds(200);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'D']);
});

test('does not cut a track whose metadata is too short', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { supportsNextUri: false },
  });

  await app.play([{ ...tracks[0], durationSec: 20 }, tracks[1]]);
  await advanceSeconds(130);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B']);
});

test('does not advance after a stop on the device in mid-track', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);
  await advanceSeconds(20);

  renderer.otherController.stop();
  await advanceSeconds(120);

  expect(listAudibleTracks(renderer)).toEqual(['A*']);
  expect(app.getCurrentTitle()).toBe('A');
  expect(app.getMessageTexts()).toEqual(['Playback stopped on Lounge.']);
});
