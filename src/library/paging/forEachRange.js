import { assertNotAborted } from '../libraryErrors';
import { MAX_CONTAINER_OBJECT_COUNT } from '../libraryLimits';
import { getRangeEnd, readNextRange } from './readRange';

const MAX_RANGE_SIZE = 200;

/**
 * Awaits `onRange(range)` for `firstRange` and for each later range of
 * `container`, until it returns false. The later ranges bypass the page cache,
 * which keeps the pages that the user has seen.
 */
export async function forEachRange(
  source,
  container,
  { firstRange, signal, onRange },
) {
  let range = firstRange;
  while (
    (await onRange(range)) !== false &&
    !range.isLast &&
    getRangeEnd(range) < MAX_CONTAINER_OBJECT_COUNT
  ) {
    assertNotAborted(signal);
    // Ranges start small: parsing a large one would delay the first Play.
    const readCount = getRangeEnd(range) - firstRange.startingIndex;
    range = await readNextRange(source, container, range, {
      count: Math.min(readCount, MAX_RANGE_SIZE),
      signal,
    });
  }
}
