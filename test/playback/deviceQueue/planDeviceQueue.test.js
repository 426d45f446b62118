import fc from 'fast-check';
import {
  listOperations,
  selectDeviceEntries,
} from '../../../src/playback/deviceQueue/planDeviceQueue';

const createEntries = ids => [...ids].map(id => ({ id }));

function planChange(mirrorIds, expectedIds, playingId) {
  return listOperations({
    mirror: [...mirrorIds].map(entryId => ({ entryId })),
    entries: createEntries(expectedIds),
    playingIndex: mirrorIds.indexOf(playingId),
    isItemCurrent: () => true,
  });
}

function applyOperations(mirrorIds, operations) {
  const ids = [...mirrorIds];
  for (const { type, item, entry, afterEntryId } of operations) {
    if (type === 'delete') {
      ids.splice(ids.indexOf(item.entryId), 1);
    } else {
      ids.splice(ids.indexOf(afterEntryId) + 1, 0, entry.id);
    }
  }
  return ids;
}

test('the operations reach the expected order without touching the playing item', () => {
  const arbitraryIds = fc
    .tuple(fc.shuffledSubarray([...'abcdefghij']), fc.nat(10))
    .map(([ids, index]) => [...ids.slice(0, index), 'P', ...ids.slice(index)]);
  fc.assert(
    fc.property(arbitraryIds, arbitraryIds, (mirrorIds, expectedIds) => {
      const operations = planChange(mirrorIds, expectedIds, 'P');
      expect(applyOperations(mirrorIds, operations)).toEqual(expectedIds);
      expect(operations.map(({ item }) => item?.entryId)).not.toContain('P');
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a move is one deletion and one insertion', () => {
  const operations = planChange('Pabcde', 'Pbcdea', 'P');

  expect(operations.map(({ type }) => type)).toEqual(['delete', 'insert']);
});

test('upcoming entries are inserted before earlier ones', () => {
  const operations = planChange('P', 'abPcd', 'P');

  expect(operations.map(({ entry }) => entry.id).join('')).toBe('cdab');
});

test.each([
  ['holds a queue that fits', {}, {}, 'abcde', false],
  ['repeats a queue that fits', { repeat: 'all' }, {}, 'abcde', true],
  ['holds a window of a longer queue', {}, { maxCount: 2 }, 'cd', false],
  [
    'wraps the window under repeat all',
    { repeat: 'all' },
    { maxCount: 4 },
    'cdea',
    false,
  ],
  ['repeats one entry', { repeat: 'one' }, {}, 'c', true],
  [
    'stops at the end of the track',
    { repeat: 'all' },
    { stopsAtTrackEnd: true },
    'c',
    false,
  ],
  [
    'omits unavailable entries',
    {},
    { isUnavailable: ({ id }) => id === 'd' },
    'abce',
    false,
  ],
  [
    'stops before a disc track',
    {},
    { isPlayableByDevice: ({ id }) => id !== 'e' },
    'cd',
    false,
  ],
])('the device %s', (name, queueFields, options, expectedIds, isRepeating) => {
  const result = selectDeviceEntries(
    {
      entries: createEntries('abcde'),
      currentIndex: 2,
      repeat: 'off',
      ...queueFields,
    },
    {
      maxCount: 5,
      stopsAtTrackEnd: false,
      isPlayableByDevice: () => true,
      isUnavailable: () => false,
      ...options,
    },
  );

  expect(result).toEqual({ entries: createEntries(expectedIds), isRepeating });
});
