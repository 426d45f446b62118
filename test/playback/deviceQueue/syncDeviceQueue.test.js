import {
  selectIsQueueSuspended,
  selectLockAdvice,
} from '../../../src/playback/playbackSelectors';
import { skipToNext } from '../../../src/playback/playbackThunks';
import {
  clearQueue,
  cycleRepeat,
  moveQueueEntry,
  playTracksNext,
  removeQueueEntry,
  toggleShuffle,
} from '../../../src/playback/queueThunks';
import { createFakeOpenHomeRenderer } from '../../fakes/fakeOpenHomeRenderer';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  renumberTracks,
  restartApp,
  setUpPlayback,
} from '../support/playbackSetup';

installFakeTimers();

const TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];
const WRITE_ACTION_NAMES = ['DeleteAll', 'Insert', 'DeleteId', 'SeekId'];

const setUpDeviceQueue = rendererOptions =>
  setUpPlayback({
    titles: TITLES,
    renderer: createFakeOpenHomeRenderer({
      name: 'Lounge',
      ...rendererOptions,
    }),
  });

async function setUpPlayingQueue(
  trackCount = TITLES.length,
  rendererOptions = {},
) {
  const setup = await setUpDeviceQueue(rendererOptions);
  await setup.app.play(setup.tracks.slice(0, trackCount));
  setup.renderer.clearRequests();
  return setup;
}

const listWrites = renderer =>
  renderer
    .getActions()
    .map(({ actionName }) => actionName)
    .filter(name => WRITE_ACTION_NAMES.includes(name));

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

describe('another controller', () => {
  test('inserts an entry, which appears in the queue', async () => {
    const { app, renderer, server } = await setUpPlayingQueue(3);

    renderer.otherController.insertTrack(
      server.getTrack('F'),
      renderer.playlist.entries[0].id,
    );
    await advanceSeconds(2);

    expect(app.getQueueTitles()).toEqual(['A', 'F', 'B', 'C']);
    expect(listWrites(renderer)).toEqual([]);
  });

  test.each([
    ['an upcoming', 1, ['A', 'C'], 'A'],
    ['the playing', 0, ['B', 'C'], 'B'],
  ])(
    'deletes %s entry, which leaves the queue',
    async (name, index, titles, currentTitle) => {
      const { app, renderer } = await setUpPlayingQueue(3);

      renderer.otherController.deleteEntry(renderer.playlist.entries[index].id);
      await advanceSeconds(2);

      expect(app.getQueueTitles()).toEqual(titles);
      expect([app.getCurrentTitle(), app.getStatus()]).toEqual([
        currentTitle,
        'playing',
      ]);
    },
  );

  test('selects an entry, which becomes the current one', async () => {
    const { app, renderer } = await setUpPlayingQueue();

    renderer.otherController.playEntry(renderer.playlist.entries[3].id);
    await advanceSeconds(2);

    expect(app.getCurrentTitle()).toBe('D');
    expect(app.getQueueTitles()).toEqual(TITLES);
  });

  test('replaces the playlist, which suspends our queue', async () => {
    const { app, renderer, server } = await setUpPlayingQueue(3);

    renderer.otherController.playTrack(server.getTrack('F'));
    await advanceSeconds(200);

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C']);
    expect(app.select(selectIsQueueSuspended)).toBe(true);
    expect(listWrites(renderer)).toEqual([]);
  });

  test('plays a playlist, which fills an empty queue', async () => {
    const { app, renderer, server } = await setUpDeviceQueue();

    renderer.otherController.playTrack(server.getTrack('E'));
    renderer.otherController.insertTrack(server.getTrack('F'));
    await advanceSeconds(70);

    expect(app.getQueueTitles()).toEqual(['E', 'F']);
    expect(app.getCurrentTitle()).toBe('F');
  });
});

describe('after the app was closed', () => {
  test('a restart finds the right track and queue', async () => {
    const { app, renderer } = await setUpPlayingQueue();

    const restartedApp = await restartApp(app, 200);

    expect(restartedApp.getQueueTitles()).toEqual(TITLES);
    expect([restartedApp.getCurrentTitle(), restartedApp.getStatus()]).toEqual([
      'D',
      'playing',
    ]);
    expect(listWrites(renderer)).toEqual([]);
  });

  test('a finished queue is not started again', async () => {
    const { app, renderer } = await setUpPlayingQueue();

    const restartedApp = await restartApp(app, 1000);
    await advanceSeconds(60);

    expect(listAudibleTracks(renderer)).toEqual(TITLES);
    expect(restartedApp.getStatus()).toBe('stopped');
  });

  test('a used-up window leaves the queue at the first unplayed entry', async () => {
    const { app } = await setUpPlayingQueue(6, { maxTrackCount: 3 });

    const restartedApp = await restartApp(app, 1000);

    expect([restartedApp.getCurrentTitle(), restartedApp.getStatus()]).toEqual([
      'D',
      'stopped',
    ]);
  });

  test('a device that lost its playlist leaves the queue whole', async () => {
    const { app, renderer } = await setUpPlayingQueue();
    await app.store.stop();
    renderer.restart();

    const restartedApp = await restartApp(app, 1000);

    expect(restartedApp.getQueueTitles()).toEqual(TITLES);
    expect(restartedApp.getCurrentTitle()).toBe('A');
  });
});
