import { readAllRanges } from './readAllRanges';
import { createPageFetcher } from './readRange';

const listUpdateIds = range => range.responses.map(({ updateId }) => updateId);

/**
 * Runs readAllRanges on `container` from `firstRange`. The later ranges bypass
 * the page cache, which keeps the pages that the user has seen. Rejects with
 * code 'notFound' if a rebuild gives the object ID to another container meanwhile.
 */
export function forEachRange(
  source,
  container,
  { firstRange, signal, onRange },
) {
  const verifiedUpdateIds = new Set(listUpdateIds(firstRange));
  return readAllRanges(createPageFetcher(source, container, { signal }), {
    firstRange,
    signal,
    async onRange(range) {
      const updateIds = listUpdateIds(range);
      if (updateIds.some(updateId => !verifiedUpdateIds.has(updateId))) {
        await source.verifyContainer(container);
        updateIds.forEach(updateId => verifiedUpdateIds.add(updateId));
      }
      return onRange(range);
    },
  });
}
