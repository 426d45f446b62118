import { isAlbum, isRemovable } from '../containerKinds';
import { getSourceKey } from '../sourceRoot';
import { completeAlbum } from './completeAlbum';
import { createLruCache } from './createLruCache';
import { readRange } from './readRange';

export const PAGE_SIZE = 50;
const MAX_CACHED_OBJECT_COUNT = 10000;

/**
 * Loads containers in pages of PAGE_SIZE children and caches them by size.
 * A page is a Range (see readRange.js). The first page of an album holds the
 * whole album in play order.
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
  const updateIds = new Map();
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
    const earlierPageIndexes = pageIndex === 0 ? [] : [0, pageIndex - 1];
    const range = await readRange(source, container, {
      startingIndex: pageIndex * PAGE_SIZE,
      count: PAGE_SIZE,
      earlierResponseKeys: earlierPageIndexes.flatMap(
        index => getCachedPage(container, index)?.responseKeys ?? [],
      ),
      signal,
    });
    return isAlbum(container) && pageIndex === 0
      ? completeAlbum(source, container, range, { signal })
      : range;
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

  /**
   * Invalidates the source when `updateId` differs from the last one. Null
   * records a source that did not answer, so its return invalidates it.
   */
  function recordUpdateId(sourceReference, updateId) {
    const sourceKey = getSourceKey(sourceReference);
    const hasChanged =
      updateIds.has(sourceKey) && updateIds.get(sourceKey) !== updateId;
    updateIds.set(sourceKey, updateId);
    if (hasChanged && updateId !== null) {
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
    invalidateSource,
    recordUpdateId,
    subscribe,
  };
}
