import { selectIsQueueSuspended } from '../../../src/playback/playbackSelectors';
import { advanceSeconds, installFakeTimers } from '../support/playbackSetup';
import {
  TITLES,
  setUpDeviceQueue,
  setUpPlayingQueue,
  listWrites,
} from '../support/deviceQueueSetup';

installFakeTimers();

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
