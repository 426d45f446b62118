import { interleaveRandomly, shuffleItems } from './shuffle';

/**
 * @typedef {object} QueueEntry
 * @property {string} id A decimal number that is never reused.
 * @property {import('../../lib/mediaObjects').Track} track
 * @property {?number} browsedAtMs When the source listed `track`; null for a
 *   saved snapshot, which must be resolved before it plays.
 */

/**
 * Every function here returns a new queue, or `queue` itself when nothing
 * changes, and runs in linear time or better.
 *
 * @typedef {object} Queue
 * @property {number} id Changes when the queue is replaced or cleared.
 * @property {QueueEntry[]} entries In play order.
 * @property {?string[]} unshuffledIds Entry IDs in their original order; null
 *   while shuffle is off.
 * @property {number} currentIndex -1 only when `entries` is empty.
 * @property {'off'|'one'|'all'} repeat
 * @property {number} nextId Source of queue IDs and entry IDs.
 */

export const MAX_QUEUE_LENGTH = 20000;

/** @type {Queue} */
export const EMPTY_QUEUE = {
  id: 0,
  entries: [],
  unshuffledIds: null,
  currentIndex: -1,
  repeat: 'off',
  nextId: 1,
};

const listIds = entries => entries.map(entry => entry.id);

function insertItems(items, index, newItems) {
  return items.slice(0, index).concat(newItems, items.slice(index));
}

function createEntries(firstId, tracks, browsedAtMs) {
  return tracks.map((track, index) => ({
    id: String(firstId + index),
    track,
    browsedAtMs,
  }));
}

export function getCurrentEntry(queue) {
  return queue.entries[queue.currentIndex] ?? null;
}

export function findEntryIndex(queue, entryId) {
  return getCurrentEntry(queue)?.id === entryId
    ? queue.currentIndex
    : queue.entries.findIndex(entry => entry.id === entryId);
}

export function findEntry(queue, entryId) {
  return queue.entries[findEntryIndex(queue, entryId)] ?? null;
}

export function getFreeCapacity(queue) {
  return MAX_QUEUE_LENGTH - queue.entries.length;
}

/** Sets `entries` and keeps the current entry, which must be among them. */
function replaceEntries(queue, entries) {
  const currentId = getCurrentEntry(queue)?.id ?? entries[0]?.id;
  const currentIndex = entries.findIndex(entry => entry.id === currentId);
  return { ...queue, entries, currentIndex };
}

export function clearEntries(queue) {
  const { repeat, nextId } = queue;
  return { ...EMPTY_QUEUE, repeat, id: nextId, nextId: nextId + 1 };
}

/** Beyond the limit, keeps the tracks from `startIndex` on first. */
export function replaceTracks(queue, { tracks, startIndex, browsedAtMs }) {
  const offset = Math.min(
    startIndex,
    Math.max(0, tracks.length - MAX_QUEUE_LENGTH),
  );
  const filledQueue = addTracks(clearEntries(queue), {
    tracks: tracks.slice(offset),
    position: 'end',
    browsedAtMs,
  });
  return setCurrentIndex(filledQueue, startIndex - offset);
}

/** Returns an earlier `snapshot` without rewinding the ID counter. */
export function restoreSnapshot(queue, snapshot) {
  return { ...snapshot, nextId: Math.max(queue.nextId, snapshot.nextId) };
}

function getInsertionIndex(position, currentIndex, length) {
  return { start: 0, next: currentIndex + 1, end: length }[position];
}

/**
 * Adds as many `tracks` as fit at `position`: 'start', 'next' or 'end'. With
 * a `shuffleSeed`, a shuffled queue scatters them among its upcoming entries.
 */
export function addTracks(
  queue,
  { tracks, position, browsedAtMs, shuffleSeed = null },
) {
  const count = Math.min(tracks.length, getFreeCapacity(queue));
  if (count === 0) {
    return queue;
  }
  const newEntries = createEntries(
    queue.nextId,
    position === 'start' ? tracks.slice(-count) : tracks.slice(0, count),
    browsedAtMs,
  );
  const { entries, currentIndex, unshuffledIds } = queue;
  const isScattered = unshuffledIds !== null && shuffleSeed !== null;
  const mergedEntries = isScattered
    ? entries
        .slice(0, currentIndex + 1)
        .concat(
          interleaveRandomly(
            entries.slice(currentIndex + 1),
            newEntries,
            shuffleSeed,
          ),
        )
    : insertItems(
        entries,
        getInsertionIndex(position, currentIndex, entries.length),
        newEntries,
      );
  return {
    ...replaceEntries(queue, mergedEntries),
    nextId: queue.nextId + count,
    unshuffledIds:
      unshuffledIds &&
      insertItems(
        unshuffledIds,
        getInsertionIndex(
          position,
          unshuffledIds.indexOf(getCurrentEntry(queue)?.id),
          unshuffledIds.length,
        ),
        listIds(newEntries),
      ),
  };
}

/**
 * Inserts an existing `entry` at `index` of the play order and at
 * `unshuffledIndex` (default: the end) of the original order.
 */
export function insertEntry(queue, { entry, index, unshuffledIndex = null }) {
  if (getFreeCapacity(queue) === 0 || findEntry(queue, entry.id)) {
    return queue;
  }
  const { entries, unshuffledIds, nextId } = queue;
  return {
    ...replaceEntries(queue, insertItems(entries, index, [entry])),
    nextId: Math.max(nextId, Number(entry.id) + 1),
    unshuffledIds:
      unshuffledIds &&
      insertItems(unshuffledIds, unshuffledIndex ?? unshuffledIds.length, [
        entry.id,
      ]),
  };
}

const listOriginalIds = queue => queue.unshuffledIds ?? listIds(queue.entries);

/** Returns the index in `ids` of what followed `entryId` in `previousIds`, or the end. */
function findFollowerIndex(ids, previousIds, entryId) {
  const index = ids.indexOf(previousIds[previousIds.indexOf(entryId) + 1]);
  return index === -1 ? ids.length : index;
}

/**
 * Puts `entry` back before the entry that followed it in `previousQueue`, which
 * is right after insertions, moves and a change of shuffle too.
 */
export function restoreEntry(queue, { entry, previousQueue }) {
  const findIndex = getIds =>
    findFollowerIndex(getIds(queue), getIds(previousQueue), entry.id);
  const unshuffledIndex = findIndex(listOriginalIds);
  const index = queue.unshuffledIds
    ? findIndex(({ entries }) => listIds(entries))
    : unshuffledIndex;
  return insertEntry(queue, { entry, index, unshuffledIndex });
}

/**
 * Removes `entryIds`. A removed current entry passes the cursor to the entry
 * that followed it, or to the first entry when none did.
 */
export function removeEntries(queue, entryIds) {
  const removedIds = new Set(entryIds);
  const entries = queue.entries.filter(entry => !removedIds.has(entry.id));
  if (entries.length === queue.entries.length) {
    return queue;
  }
  const currentEntry =
    queue.entries.find(
      (entry, index) =>
        index >= queue.currentIndex && !removedIds.has(entry.id),
    ) ?? entries[0];
  return {
    ...queue,
    entries,
    currentIndex: entries.indexOf(currentEntry),
    unshuffledIds:
      queue.unshuffledIds?.filter(id => !removedIds.has(id)) ?? null,
  };
}

export function moveEntry(queue, { entryId, toIndex }) {
  const fromIndex = findEntryIndex(queue, entryId);
  if (fromIndex === -1 || fromIndex === toIndex) {
    return queue;
  }
  const entries = queue.entries.slice();
  const [entry] = entries.splice(fromIndex, 1);
  entries.splice(Math.max(0, toIndex), 0, entry);
  return replaceEntries(queue, entries);
}

export function setCurrentIndex(queue, currentIndex) {
  return currentIndex !== queue.currentIndex && queue.entries[currentIndex]
    ? { ...queue, currentIndex }
    : queue;
}

/** Puts the current entry first and every other entry in random order. */
export function shuffleEntries(queue, shuffleSeed) {
  const currentEntry = getCurrentEntry(queue);
  const otherEntries = queue.entries.filter(entry => entry !== currentEntry);
  const entries = (currentEntry ? [currentEntry] : []).concat(
    shuffleItems(otherEntries, shuffleSeed),
  );
  return {
    ...replaceEntries(queue, entries),
    unshuffledIds: listOriginalIds(queue),
  };
}

export function unshuffleEntries(queue) {
  if (queue.unshuffledIds === null) {
    return queue;
  }
  const entriesById = new Map();
  for (const entry of queue.entries) {
    entriesById.set(entry.id, entry);
  }
  const entries = queue.unshuffledIds.map(id => entriesById.get(id));
  return { ...replaceEntries(queue, entries), unshuffledIds: null };
}

/** Replaces every track that satisfies `isMatch` with `updateTrack(track)`. */
export function updateTracks(queue, isMatch, updateTrack) {
  if (!queue.entries.some(entry => isMatch(entry.track))) {
    return queue;
  }
  const entries = queue.entries.map(entry =>
    isMatch(entry.track)
      ? { ...entry, track: updateTrack(entry.track) }
      : entry,
  );
  return { ...queue, entries };
}
