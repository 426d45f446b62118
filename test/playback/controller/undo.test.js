import { selectRepeat } from '../../../src/playback/playbackSelectors';
import { skipToNext } from '../../../src/playback/playbackThunks';
import {
  clearQueue,
  cycleRepeat,
  playTracks,
  playTracksNext,
  removeQueueEntry,
  toggleShuffle,
} from '../../../src/playback/queueThunks';
import {
  advanceSeconds,
  installFakeTimers,
  setUpPlayback,
} from '../support/playbackSetup';

installFakeTimers();

const TITLES = [...'ABCDEFGHIJKL'];

async function setUpPlayingQueue(trackCount = TITLES.length) {
  const setup = await setUpPlayback({ titles: TITLES });
  await setup.app.play(setup.tracks.slice(0, trackCount));
  return setup;
}

describe('Undo of a removal', () => {
  test('puts the entry back at its index', async () => {
    const { app } = await setUpPlayingQueue();
    await app.run(removeQueueEntry(app.getEntryId('C')));

    await app.pressMessageAction();

    expect(app.getQueueTitles()).toEqual(TITLES);
  });

  test('keeps the order of the entries after an insertion', async () => {
    const { app, tracks } = await setUpPlayingQueue(4);
    await app.run(removeQueueEntry(app.getEntryId('C')));
    await app.run(playTracksNext({ tracks: [tracks[4]] }));

    await app.pressMessageAction();

    expect(app.getQueueTitles()).toEqual(['A', 'E', 'B', 'C', 'D']);
  });

  test('keeps the original order after shuffle was turned on', async () => {
    const { app } = await setUpPlayingQueue();
    await app.run(removeQueueEntry(app.getEntryId('C')));
    await app.run(toggleShuffle());

    await app.pressMessageAction();
    await app.run(toggleShuffle());

    expect(app.getQueueTitles()).toEqual(TITLES);
  });

  test('keeps the original order after shuffle was turned off', async () => {
    const { app } = await setUpPlayingQueue();
    await app.run(toggleShuffle());
    const movedTitle = app
      .getQueueTitles()
      .find((title, index) => title !== TITLES[index]);
    await app.run(removeQueueEntry(app.getEntryId(movedTitle)));
    await app.run(toggleShuffle());

    await app.pressMessageAction();

    expect(app.getQueueTitles()).toEqual(TITLES);
  });

  test('continues the playing entry at its position', async () => {
    const { app, renderer } = await setUpPlayingQueue();
    await advanceSeconds(28);
    await app.run(removeQueueEntry(app.getEntryId('A')));
    await advanceSeconds(3);

    await app.pressMessageAction();
    await advanceSeconds(1);

    expect(renderer.getState().title).toBe('A');
    expect(renderer.getState().positionSec).toBeCloseTo(30.5, -0.4);
  });

  test('does not interrupt an entry that the user has chosen since', async () => {
    const { app, renderer } = await setUpPlayingQueue();
    await app.run(removeQueueEntry(app.getEntryId('A')));
    await app.run(skipToNext());

    await app.pressMessageAction();

    expect(renderer.getState().title).toBe('C');
  });
});

describe.each([
  ['a cleared queue', () => clearQueue()],
  ['a replaced queue', tracks => playTracks({ tracks: [tracks[3]] })],
])('Undo of %s', (name, createAction) => {
  test('continues at its track and position', async () => {
    const { app, renderer, tracks } = await setUpPlayback();
    await app.play(tracks.slice(0, 3), { startIndex: 1 });
    await advanceSeconds(28);
    await app.run(createAction(tracks));
    await advanceSeconds(3);

    await app.pressMessageAction();
    await advanceSeconds(1);

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C']);
    expect(renderer.getState().title).toBe('B');
    expect(renderer.getState().positionSec).toBeCloseTo(30.5, -0.4);
  });

  test('keeps a repeat mode that was set since', async () => {
    const { app, tracks } = await setUpPlayingQueue();
    await app.run(createAction(tracks));
    await app.run(cycleRepeat());

    await app.pressMessageAction();

    expect(app.select(selectRepeat)).toBe('all');
  });
});
