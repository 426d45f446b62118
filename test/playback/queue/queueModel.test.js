import fc from 'fast-check';
import { createTrack } from '../../../src/lib/mediaObjects';
import { trackTagsUpdated } from '../../../src/library/libraryActions';
import { trackRelinked } from '../../../src/library/resolution/resolutionActions';
import {
  EMPTY_QUEUE,
  MAX_QUEUE_LENGTH,
  addTracks,
  getCurrentEntry,
  insertEntry,
  moveEntry,
  removeEntries,
  replaceTracks,
  restoreSnapshot,
  shuffleEntries,
  unshuffleEntries,
} from '../../../src/playback/queue/queueModel';
import { queueReducer } from '../../../src/playback/queue/queueSlice';

const PROPERTY_OPTIONS = { seed: 20000, numRuns: 300 };

const createTracks = (count, prefix = 'T') =>
  Array.from({ length: count }, (_, index) =>
    createTrack({
      sourceType: 'networkServer',
      serverId: 'uuid:nas',
      objectId: `${prefix}${index}`,
      title: `${prefix}${index}`,
    }),
  );

const createQueue = (count, startIndex = 0) =>
  replaceTracks(EMPTY_QUEUE, { tracks: createTracks(count), startIndex });

const listTitles = queue => queue.entries.map(entry => entry.track.title);
const listIds = queue => queue.entries.map(entry => entry.id);
const pickEntry = (queue, number) =>
  queue.entries[number % queue.entries.length];

const EDITS = {
  addNext: queue =>
    addTracks(queue, { tracks: createTracks(2), position: 'next' }),
  addLast: queue =>
    addTracks(queue, { tracks: createTracks(1), position: 'end' }),
  fill: (queue, shuffleSeed) =>
    addTracks(queue, {
      tracks: createTracks(3),
      position: 'start',
      shuffleSeed,
    }),
  move: (queue, number) =>
    moveEntry(queue, {
      entryId: pickEntry(queue, number)?.id,
      toIndex: number % 7,
    }),
  shuffle: shuffleEntries,
  unshuffle: unshuffleEntries,
  remove: (queue, number) =>
    removeEntries(queue, [pickEntry(queue, number)?.id]),
};

const arbitraryQueue = fc
  .tuple(fc.integer({ min: 1, max: 30 }), fc.nat())
  .map(([count, number]) => createQueue(count, number % count));

const arbitraryEdits = names =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat()), { maxLength: 40 });

const applyEdits = (queue, edits) =>
  edits.reduce((result, [name, number]) => EDITS[name](result, number), queue);

const assertProperty = (...args) =>
  fc.assert(fc.property(...args), PROPERTY_OPTIONS);

test('any edits keep the IDs unique, the cursor valid and both orders equal as sets', () => {
  assertProperty(
    arbitraryQueue,
    arbitraryEdits(Object.keys(EDITS)),
    (queue, edits) => {
      const result = applyEdits(queue, edits);
      const ids = listIds(result);
      expect(new Set(ids).size).toBe(ids.length);
      expect(getCurrentEntry(result) === null).toBe(ids.length === 0);
      expect([...(result.unshuffledIds ?? ids)].sort()).toEqual(ids.sort());
    },
  );
});

test('only a removal changes the current entry', () => {
  const names = Object.keys(EDITS).filter(name => name !== 'remove');
  assertProperty(arbitraryQueue, arbitraryEdits(names), (queue, edits) => {
    expect(getCurrentEntry(applyEdits(queue, edits))).toBe(
      getCurrentEntry(queue),
    );
  });
});

test('turning shuffle off restores the order of the remaining entries', () => {
  const names = ['move', 'remove', 'shuffle'];
  assertProperty(arbitraryQueue, arbitraryEdits(names), (queue, edits) => {
    const ids = listIds(
      unshuffleEntries(applyEdits(shuffleEntries(queue, 1), edits)),
    );
    expect(ids).toEqual(listIds(queue).filter(id => ids.includes(id)));
  });
});

test('inserting a removed entry at its indexes restores both orders', () => {
  assertProperty(arbitraryQueue, fc.nat(), (orderedQueue, number) => {
    const queue = shuffleEntries(orderedQueue, number);
    const entry = pickEntry(queue, number);
    const result = insertEntry(removeEntries(queue, [entry.id]), {
      entry,
      index: queue.entries.indexOf(entry),
      unshuffledIndex: queue.unshuffledIds.indexOf(entry.id),
    });
    expect(result.entries).toEqual(queue.entries);
    expect(result.unshuffledIds).toEqual(queue.unshuffledIds);
  });
});

test('shuffle puts the current entry first', () => {
  expect(listTitles(shuffleEntries(createQueue(10, 6), 5))[0]).toBe('T6');
});

test('shuffle can produce every order', () => {
  const orders = Array.from({ length: 200 }, (_, seed) =>
    listTitles(shuffleEntries(createQueue(4), seed * 7919)).join(),
  );

  expect(new Set(orders).size).toBe(6);
});

test('Play next stays next after shuffle is turned off', () => {
  const queue = addTracks(shuffleEntries(createQueue(3, 1), 5), {
    tracks: createTracks(1, 'N'),
    position: 'next',
  });

  expect(listTitles(unshuffleEntries(queue))).toEqual(['T0', 'T1', 'N0', 'T2']);
});

test('removing the current entry selects the following one', () => {
  const queue = createQueue(3, 1);

  const result = removeEntries(queue, [getCurrentEntry(queue).id]);

  expect(getCurrentEntry(result).track.title).toBe('T2');
});

test('a restored snapshot never reuses an ID', () => {
  const snapshot = createQueue(2);
  const replacedQueue = replaceTracks(snapshot, {
    tracks: createTracks(5),
    startIndex: 0,
  });

  expect(restoreSnapshot(replacedQueue, snapshot).nextId).toBe(
    replacedQueue.nextId,
  );
});

test.each([
  [MAX_QUEUE_LENGTH - 1, 'N0'],
  [MAX_QUEUE_LENGTH, `T${MAX_QUEUE_LENGTH - 1}`],
])('adding two tracks to %d entries ends with %s', (count, expectedTitle) => {
  const queue = addTracks(createQueue(count), {
    tracks: createTracks(2, 'N'),
    position: 'end',
  });

  expect(queue.entries).toHaveLength(MAX_QUEUE_LENGTH);
  expect(listTitles(queue).pop()).toBe(expectedTitle);
});

test('a list beyond the limit keeps the track that was tapped', () => {
  const queue = createQueue(MAX_QUEUE_LENGTH + 500, MAX_QUEUE_LENGTH + 100);

  expect(getCurrentEntry(queue).track.title).toBe(`T${MAX_QUEUE_LENGTH + 100}`);
});

test('a relinked track replaces its snapshot', () => {
  const queue = createQueue(2);
  const previousTrack = queue.entries[1].track;
  const track = { ...previousTrack, uri: 'http://127.0.0.1/new.flac' };

  const result = queueReducer(queue, trackRelinked({ previousTrack, track }));

  expect(result.entries.map(entry => entry.track.uri)).toEqual([
    null,
    track.uri,
  ]);
});

test('edited tags appear in the queue', () => {
  const action = trackTagsUpdated({
    serverId: 'uuid:nas',
    objectId: 'T0',
    tags: { title: 'Edited' },
  });

  expect(listTitles(queueReducer(createQueue(2), action))).toEqual([
    'Edited',
    'T1',
  ]);
});
