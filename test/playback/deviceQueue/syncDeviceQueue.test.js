import { selectLockAdvice } from '../../../src/playback/playbackSelectors';
import { skipToNext } from '../../../src/playback/playbackThunks';
import {
  clearQueue,
  cycleRepeat,
  moveQueueEntry,
  playTracksNext,
  removeQueueEntry,
  toggleShuffle,
} from '../../../src/playback/queueThunks';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  renumberTracks,
} from '../support/playbackSetup';
import {
  TITLES,
  setUpDeviceQueue,
  setUpPlayingQueue,
  listWrites,
} from '../support/deviceQueueSetup';

installFakeTimers();

test('starts after the first insert and then loads the rest', async () => {
  const { app, renderer, tracks } = await setUpDeviceQueue();

  await app.play(tracks, { startIndex: 2 });

  expect(listWrites(renderer).slice(0, 3)).toEqual([
    'DeleteAll',
    'Insert',
    'SeekId',
  ]);
  expect(renderer.getQueuedTitles()).toEqual(TITLES);
});

test('the device plays the queue to its end without further writes', async () => {
  const { app, renderer } = await setUpPlayingQueue();

  await advanceSeconds(400);

  expect(listAudibleTracks(renderer)).toEqual(TITLES);
  expect(listWrites(renderer)).toEqual([]);
  expect(app.getMessageTexts()).toEqual([]);
});

test('refills a queue that is longer than TracksMax', async () => {
  const { renderer } = await setUpPlayingQueue(6, { maxTrackCount: 3 });

  await advanceSeconds(400);

  expect(listAudibleTracks(renderer)).toEqual(TITLES);
  expect(listWrites(renderer)).not.toContain('SeekId');
});

test.each([
  [1000, true],
  [3, false],
])(
  'with TracksMax=%d, the lock advice is canLock=%s',
  async (maxTrackCount, canLock) => {
    const { app } = await setUpPlayingQueue(6, { maxTrackCount });

    expect(app.select(selectLockAdvice).canLock).toBe(canLock);
  },
);

test('a move sends only the difference', async () => {
  const { app, renderer } = await setUpPlayingQueue();

  await app.run(moveQueueEntry({ entryId: app.getEntryId('B'), toIndex: 4 }));
  await advanceSeconds(1);

  expect(listWrites(renderer)).toEqual(['DeleteId', 'Insert']);
  expect(renderer.getQueuedTitles()).toEqual(['A', 'C', 'D', 'E', 'B', 'F']);
});

test('shuffle reorders the device without interrupting the track', async () => {
  const { app, renderer } = await setUpPlayingQueue();

  await app.run(toggleShuffle());
  await advanceSeconds(1);

  expect(renderer.getQueuedTitles()).toEqual(app.getQueueTitles());
  expect(renderer.getPlayedTitles()).toEqual(['A']);
});

test('Next selects the entry that the device holds', async () => {
  const { app, renderer } = await setUpPlayingQueue();

  await app.run(skipToNext());
  await advanceSeconds(1);

  expect(listWrites(renderer)).toEqual(['SeekId']);
});

test.each([
  ['all', 1, ['A', 'B', 'A', 'B*']],
  ['one', 2, ['A', 'A', 'A', 'A*']],
])('repeats %s', async (name, tapCount, expectedTitles) => {
  const { app, renderer } = await setUpPlayingQueue(2);

  for (let index = 0; index < tapCount; index += 1) {
    await app.run(cycleRepeat());
  }
  await advanceSeconds(190);

  expect(listAudibleTracks(renderer)).toEqual(expectedTitles);
});

test('clearing the queue empties the device', async () => {
  const { app, renderer } = await setUpPlayingQueue();

  await app.run(clearQueue());
  await advanceSeconds(3);

  expect(renderer.getQueuedTitles()).toEqual([]);
  expect(app.getQueueTitles()).toEqual([]);
});

test('saved tracks are resolved before they are inserted', async () => {
  const { app, renderer, server, tracks } = await setUpDeviceQueue();
  renumberTracks(server);

  await app.play(tracks, { isSaved: true });
  await app.store.stop();
  await advanceSeconds(400);

  expect(listAudibleTracks(renderer)).toEqual(TITLES);
});

test('a rebuild of the server replaces every entry on the device', async () => {
  const { app, renderer, server } = await setUpPlayingQueue();

  renumberTracks(server);
  await advanceSeconds(55);
  await app.store.stop();
  await advanceSeconds(400);

  expect(listAudibleTracks(renderer)).toEqual(TITLES);
});

test('repeat one keeps its recording after a rebuild of the server', async () => {
  const { app, renderer, server } = await setUpPlayingQueue();
  await app.run(cycleRepeat());
  await app.run(cycleRepeat());

  renumberTracks(server);
  await advanceSeconds(150);

  expect(renderer.getPlayedTitles()).toEqual(['A', 'A', 'A']);
});

test('a track that was not found is inserted once the server has it again', async () => {
  const { app, renderer, server, tracks } = await setUpDeviceQueue();
  server.removeTracks(({ title }) => title === 'C');
  await app.play(tracks.slice(0, 4), { isSaved: true });
  expect(renderer.getQueuedTitles()).toEqual(['A', 'B', 'D']);

  server.addTracks([{ title: 'C', trackNumber: 3, durationSec: 60 }]);
  await advanceSeconds(250);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'D']);
});

test('an insert whose response is lost is not duplicated', async () => {
  const { app, renderer, tracks } = await setUpPlayingQueue(2);
  renderer.overrideAction('Insert', { dropsResponse: true, count: 1 });

  await app.run(playTracksNext({ tracks: [tracks[5]] }));
  await advanceSeconds(20);

  expect(renderer.getQueuedTitles()).toEqual(['A', 'F', 'B']);
  expect(app.getQueueTitles()).toEqual(['A', 'F', 'B']);
});

test('a deletion whose response is lost does not drop the moved entry', async () => {
  const { app, renderer } = await setUpPlayingQueue(4);
  renderer.overrideAction('DeleteId', { dropsResponse: true, count: 1 });

  await app.run(moveQueueEntry({ entryId: app.getEntryId('B'), toIndex: 3 }));
  await advanceSeconds(20);

  expect(renderer.getQueuedTitles()).toEqual(['A', 'C', 'D', 'B']);
});

test('an insert that arrives after the track change is not lost', async () => {
  const { app, renderer, tracks } = await setUpPlayingQueue(2);
  await advanceSeconds(57);
  renderer.overrideAction('Insert', { delayMs: 1500, count: 1 });

  await app.run(playTracksNext({ tracks: [tracks[5]] }));
  await advanceSeconds(200);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B*', 'F', 'B']);
});

test('an entry added during an outage plays after the device returns', async () => {
  const { app, renderer, tracks } = await setUpPlayingQueue(4);
  renderer.setBehavior('offline');
  await app.run(playTracksNext({ tracks: [tracks[5]] }));
  await advanceSeconds(130);

  renderer.setBehavior('normal');
  await advanceSeconds(200);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C', 'F', 'D']);
});

test('removing the entry that plays during an outage repeats no earlier one', async () => {
  const { app, renderer } = await setUpPlayingQueue(4);
  renderer.setBehavior('offline');
  await advanceSeconds(130);
  await app.run(removeQueueEntry(app.getEntryId('C')));

  renderer.setBehavior('normal');
  await advanceSeconds(100);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C*', 'D']);
});

test('a file that the device passes over is reported', async () => {
  const { app, server } = await setUpPlayingQueue();
  await advanceSeconds(50);

  server.removeTracks(({ title }) => title === 'B');
  await advanceSeconds(20);

  expect(app.getMessageTexts()).toEqual([
    expect.stringContaining('Skipped “B”'),
  ]);
});

test('a sleeping server does not consume the queue', async () => {
  const { app, server } = await setUpPlayingQueue();
  await advanceSeconds(110);

  server.setBehavior('offline');
  await advanceSeconds(120);

  expect(app.getCurrentTitle()).toBe('C');
  expect(app.getQueueTitles()).toEqual(TITLES);
});
