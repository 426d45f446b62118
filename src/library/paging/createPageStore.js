import { isAlbum, isRemovable } from '../containerKinds';
import { getSourceKey } from '../sourceRoot';
import { completeAlbum } from './completeAlbum';
import { createLruCache } from './createLruCache';
import { readRange } from './readRange';

export const PAGE_SIZE = 50;
const MAX_CACHED_OBJECT_COUNT = 10000;
// A rebuilt database may count up to the same update ID, so an equal ID proves
// nothing after a longer interval without a check.
const MAX_CHECK_INTERVAL_MS = 30000;

/**
 * Loads containers in pages of PAGE_SIZE children and caches them by size.
 * A page is a Range (see collectRange.js) with the `revision` of its source. The
 * first page of an album holds the whole album in play order.
 */
export function createPageStore({
  getSource,
  maxObjectCount = MAX_CACHED_OBJECT_COUNT,
}) {
  const cache = createLruCache({
    maxSize: maxObjectCount,
    getSize: page => page.slots.length + 1,
  });
  // Cache keys include the revision, so a response that was requested before
  // an invalidation is never served after it.
  const revisions = new Map();
  const lastChecks = new Map();
  const listeners = new Set();

  /** Counts the invalidations of the source of `sourceReference`. */
  function getRevision(sourceReference) {
    return revisions.get(getSourceKey(sourceReference)) ?? 0;
  }

  function getCacheKey(container, pageIndex) {
    return `${getRevision(container)}:${pageIndex}:${container.id}`;
  }

  function getCachedPage(container, pageIndex) {
    return cache.get(getCacheKey(container, pageIndex));
  }

  async function readPage(container, pageIndex, signal) {
    const source = getSource(container);
    const revision = getRevision(container);
    const earlierPageIndexes = pageIndex === 0 ? [] : [0, pageIndex - 1];
    const range = await readRange(source, container, {
      startingIndex: pageIndex * PAGE_SIZE,
      count: PAGE_SIZE,
      earlierRanges: earlierPageIndexes.flatMap(
        index => getCachedPage(container, index) ?? [],
      ),
      signal,
    });
    const completeRange =
      isAlbum(container) && pageIndex === 0
        ? await completeAlbum(source, container, range, { signal })
        : range;
    return { ...completeRange, revision };
  }

  async function loadPage(container, pageIndex, { signal } = {}) {
    const cacheKey = getCacheKey(container, pageIndex);
    const page =
      cache.get(cacheKey) ?? (await readPage(container, pageIndex, signal));
    if (!isRemovable(container)) {
      cache.set(cacheKey, page);
    }
    return page;
  }

  /** Marks every page of the source `{sourceType, serverId}` as stale. */
  function invalidateSource(sourceReference) {
    const revision = getRevision(sourceReference) + 1;
    revisions.set(getSourceKey(sourceReference), revision);
    listeners.forEach(listener => listener());
  }

  function isCheckOverdue(sourceReference) {
    const lastCheck = lastChecks.get(getSourceKey(sourceReference));
    return Date.now() - lastCheck?.checkedAtMs > MAX_CHECK_INTERVAL_MS;
  }

  /** True when the IDs and URIs in `page` may identify other objects by now. */
  function isPageStale(container, page) {
    return (
      page.revision !== getRevision(container) || isCheckOverdue(container)
    );
  }

  /**
   * Invalidates the source when `updateId` differs from the last one or this
   * check is overdue. Null records a source that did not answer, so its return
   * invalidates it.
   */
  function recordUpdateId(sourceReference, updateId) {
    const sourceKey = getSourceKey(sourceReference);
    const lastCheck = lastChecks.get(sourceKey);
    const hasChanged =
      lastCheck && updateId !== null && updateId !== lastCheck.updateId;
    const isOverdue = isCheckOverdue(sourceReference);
    lastChecks.set(sourceKey, { updateId, checkedAtMs: Date.now() });
    if (hasChanged || isOverdue) {
      invalidateSource(sourceReference);
    }
  }

  /** Calls `listener()` after each invalidation. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getCachedPage,
    loadPage,
    getRevision,
    isPageStale,
    invalidateSource,
    recordUpdateId,
    subscribe,
  };
}
