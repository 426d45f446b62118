import { iterateFollowingEntries } from '../queue/playOrder';
import { getCurrentEntry } from '../queue/queueModel';

/**
 * Chooses the entries that the device should hold: the whole queue if it fits,
 * otherwise the current entry and those that follow it.
 *
 * @param {import('../queue/queueModel').Queue} queue
 * @param {object} options
 * @param {number} options.maxCount
 * @param {boolean} options.stopsAtTrackEnd
 * @param {(entry: object) => boolean} options.isPlayableByDevice
 * @param {(entry: object) => boolean} options.isUnavailable
 * @returns {{entries: object[], isRepeating: boolean}}
 */
export function selectDeviceEntries(
  queue,
  { maxCount, stopsAtTrackEnd, isPlayableByDevice, isUnavailable },
) {
  const currentEntry = getCurrentEntry(queue);
  if (stopsAtTrackEnd || queue.repeat === 'one') {
    return { entries: [currentEntry], isRepeating: !stopsAtTrackEnd };
  }
  if (
    queue.entries.length <= maxCount &&
    queue.entries.every(isPlayableByDevice)
  ) {
    return {
      entries: queue.entries.filter(
        entry => entry === currentEntry || !isUnavailable(entry),
      ),
      isRepeating: queue.repeat === 'all',
    };
  }
  const entries = [currentEntry];
  for (const entry of iterateFollowingEntries(queue, queue.currentIndex)) {
    if (entries.length >= maxCount) {
      break;
    }
    if (!isUnavailable(entry)) {
      if (!isPlayableByDevice(entry)) {
        break;
      }
      entries.push(entry);
    }
  }
  return { entries, isRepeating: false };
}

/** Returns a longest subsequence of `items` in which `getRank` strictly increases. */
function findIncreasingSubsequence(items, getRank) {
  // tails[n] ends the best subsequence of length n + 1 found so far.
  const tails = [];
  for (const item of items) {
    const rank = getRank(item);
    let low = 0;
    let high = tails.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (tails[middle].rank < rank) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    tails[low] = { item, rank, previous: tails[low - 1] };
  }
  const subsequence = [];
  for (let link = tails[tails.length - 1]; link; link = link.previous) {
    subsequence.push(link.item);
  }
  return subsequence.reverse();
}

/**
 * Lists the fewest operations that turn `mirror` into `entries` without
 * touching the playing item: deletions, then insertions after the playing item,
 * then insertions before it.
 *
 * @param {object} options
 * @param {object[]} options.mirror
 * @param {object[]} options.entries
 * @param {number} options.playingIndex Index in `mirror`.
 * @param {(item: object, entry: object) => boolean} options.isItemCurrent
 * @returns {({type: 'delete', item: object}
 *   | {type: 'insert', entry: object, afterEntryId: ?string})[]}
 */
export function listOperations({
  mirror,
  entries,
  playingIndex,
  isItemCurrent,
}) {
  const indexByEntryId = new Map(entries.map(({ id }, index) => [id, index]));
  const getRank = item => indexByEntryId.get(item.entryId);
  const playingRank = getRank(mirror[playingIndex]);
  const keepOrdered = (items, isOnCorrectSide) =>
    findIncreasingSubsequence(
      items.filter(
        item =>
          isOnCorrectSide(getRank(item)) &&
          isItemCurrent(item, entries[getRank(item)]),
      ),
      getRank,
    );
  const keptItems = new Set([
    ...keepOrdered(mirror.slice(0, playingIndex), rank => rank < playingRank),
    mirror[playingIndex],
    ...keepOrdered(mirror.slice(playingIndex + 1), rank => rank > playingRank),
  ]);
  const keptEntryIds = new Set([...keptItems].map(item => item.entryId));
  const listFromPlaying = (items, index) =>
    items.slice(index).concat(items.slice(0, index));

  const deletions = listFromPlaying(mirror, playingIndex)
    .filter(item => !keptItems.has(item))
    .map(item => ({ type: 'delete', item }));
  const insertions = listFromPlaying(
    entries.map((entry, index) => ({
      type: 'insert',
      entry,
      afterEntryId: entries[index - 1]?.id ?? null,
    })),
    playingRank,
  ).filter(({ entry }) => !keptEntryIds.has(entry.id));
  return [...deletions, ...insertions];
}
