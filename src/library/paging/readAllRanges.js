import { assertNotAborted } from '../libraryErrors';
import { MAX_CONTAINER_OBJECT_COUNT } from '../libraryLimits';
import { collectRange } from './collectRange';
import { getRangeEnd } from './readRange';

const MAX_RANGE_SIZE = 200;
// The server prepares the next ranges while the app parses the current one.
const MAX_RANGES_IN_FLIGHT = 3;

/**
 * Awaits `onRange(range)` for `firstRange`, which is read if omitted, and for
 * each later range in order, until it returns false.
 *
 * @param {import('./collectRange').FetchPage} fetchPage
 * @returns {Promise<{isTruncated: boolean}>} Whether MAX_CONTAINER_OBJECT_COUNT
 *   ended the reading.
 */
export async function readAllRanges(
  fetchPage,
  { firstRange, signal, onRange },
) {
  const pendingRangesByIndex = new Map();

  function requestRange(startingIndex, count, earlierRanges) {
    if (!pendingRangesByIndex.has(startingIndex)) {
      const options = { startingIndex, count, earlierRanges };
      const pendingRange = collectRange(fetchPage, options);
      // A prefetched range may never be awaited.
      pendingRange.catch(() => {});
      pendingRangesByIndex.set(startingIndex, pendingRange);
    }
    return pendingRangesByIndex.get(startingIndex);
  }

  function prefetchRanges(range) {
    const startIndex = getRangeEnd(range);
    const endIndex = Math.min(
      range.totalCount ?? 0,
      startIndex + MAX_RANGE_SIZE * MAX_RANGES_IN_FLIGHT,
    );
    for (let index = startIndex; index < endIndex; index += MAX_RANGE_SIZE) {
      requestRange(index, MAX_RANGE_SIZE, [range]);
    }
  }

  let range = firstRange ?? (await requestRange(0, MAX_RANGE_SIZE, []));
  const firstIndex = range.startingIndex;
  while ((await onRange(range)) !== false && !range.isLast) {
    const nextIndex = getRangeEnd(range);
    if (nextIndex >= MAX_CONTAINER_OBJECT_COUNT) {
      return { isTruncated: true };
    }
    assertNotAborted(signal);
    pendingRangesByIndex.delete(range.startingIndex);
    // Ranges start small: parsing a large one would delay the first Play.
    const count = Math.min(nextIndex - firstIndex, MAX_RANGE_SIZE);
    if (count === MAX_RANGE_SIZE) {
      prefetchRanges(range);
    }
    range = await requestRange(nextIndex, count, [range]);
  }
  return { isTruncated: false };
}
