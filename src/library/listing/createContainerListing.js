import { MAX_CONTAINER_OBJECT_COUNT } from '../libraryLimits';
import { PAGE_SIZE } from '../paging/createPageStore';
import {
  getEndProbePageIndex,
  getTotalCount,
  UNKNOWN_SIZE,
  updateSize,
} from './containerSize';
import { watchSource } from './watchSource';

const PREFETCH_OBJECT_COUNT = 20;
const RETAINED_PAGE_DISTANCE = 2;
// A fling passes many pages; only those that are visible when a slot frees up load.
const MAX_CONCURRENT_REQUEST_COUNT = 2;
// Placeholders after the last loaded row while the total is unknown.
const TRAILING_PLACEHOLDER_COUNT = 6;
const CONTENT_GONE_CODES = ['noMedia', 'trayOpen', 'reading', 'notFound'];

/**
 * @typedef {object} ListingSnapshot
 * @property {Map<number, object>} pages The first page and those near the viewport.
 * @property {number} slotCount Rows to lay out, loaded or not.
 * @property {?number} totalCount May exceed `slotCount` at the size limit.
 * @property {?Error} error The last failure. Loaded rows stay beside it.
 */

const EMPTY_SNAPSHOT = {
  pages: new Map(),
  slotCount: 0,
  totalCount: null,
  error: null,
};

const getPageIndex = index => Math.floor(index / PAGE_SIZE);

/** Returns the page of `snapshot` that holds `index`, if it is loaded. */
export function getPageAt({ pages }, index) {
  const firstPage = pages.get(0);
  return firstPage?.isLast ? firstPage : pages.get(getPageIndex(index));
}

/** Returns the child at `index`: undefined while it loads, null if it is unreadable. */
export function getObjectAt(snapshot, index) {
  const page = getPageAt(snapshot, index);
  return page?.slots[index - page.startingIndex];
}

/**
 * The children of one open container, loaded around the visible range. It
 * sends requests only between `start()` and `stop()`.
 */
export function createContainerListing({ container, source, pageStore }) {
  const listeners = new Set();
  const freshPageIndexes = new Set();
  const requests = new Map();
  let snapshot = EMPTY_SNAPSHOT;
  let size = UNKNOWN_SIZE;
  let revision = pageStore.getRevision(container);
  let viewport = { firstPageIndex: 0, lastPageIndex: 0 };
  let session = null;
  let lastRequest = null;

  function updateSnapshot(changes) {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach(listener => listener());
  }

  function isRetained(pageIndex) {
    return (
      pageIndex === 0 ||
      (pageIndex >= viewport.firstPageIndex - RETAINED_PAGE_DISTANCE &&
        pageIndex <= viewport.lastPageIndex + RETAINED_PAGE_DISTANCE)
    );
  }

  function acceptPage(pageIndex, page) {
    const pages = new Map(snapshot.pages).set(pageIndex, page);
    freshPageIndexes.add(pageIndex);
    for (const index of [...pages.keys()].filter(key => !isRetained(key))) {
      pages.delete(index);
      freshPageIndexes.delete(index);
    }
    size = updateSize(size, page);
    const totalCount = getTotalCount(size);
    const slotCount =
      totalCount ??
      Math.max(snapshot.slotCount, size.minCount + TRAILING_PLACEHOLDER_COUNT);
    updateSnapshot({
      pages,
      totalCount,
      slotCount: Math.min(slotCount, MAX_CONTAINER_OBJECT_COUNT),
    });
  }

  function acceptError(error) {
    if (CONTENT_GONE_CODES.includes(error.code)) {
      freshPageIndexes.clear();
      updateSnapshot({ ...EMPTY_SNAPSHOT, error });
    } else {
      updateSnapshot({ error });
    }
  }

  async function requestPage(pageIndex) {
    const controller = new AbortController();
    const { signal } = controller;
    const isReload = pageIndex === 0 && snapshot !== EMPTY_SNAPSHOT;
    requests.set(pageIndex, controller);
    try {
      if (isReload) {
        await source.verifyContainer?.(container);
      }
      const page = await pageStore.loadPage(container, pageIndex, { signal });
      if (!signal.aborted) {
        acceptPage(pageIndex, page);
      }
    } catch (error) {
      if (!signal.aborted) {
        acceptError(error);
      }
    }
    if (!signal.aborted) {
      requests.delete(pageIndex);
      loadMissingPages();
    }
  }

  function listMissingPageIndexes() {
    if (!freshPageIndexes.has(0)) {
      return [0];
    }
    const endProbePageIndex = getEndProbePageIndex(size);
    if (endProbePageIndex !== null) {
      return [endProbePageIndex];
    }
    const lastPageIndex = snapshot.pages.get(0).isLast
      ? 0
      : Math.min(viewport.lastPageIndex, getPageIndex(snapshot.slotCount - 1));
    const pageIndexes = [];
    for (let index = viewport.firstPageIndex; index <= lastPageIndex; index++) {
      pageIndexes.push(index);
    }
    return pageIndexes.filter(index => !freshPageIndexes.has(index));
  }

  function loadMissingPages() {
    if (!session) {
      return;
    }
    // The watch starts late so that the first rows cost one request.
    if (!session.isWatching && snapshot !== EMPTY_SNAPSHOT) {
      session.isWatching = true;
      const { signal } = session.controller;
      watchSource({ source, pageStore, container, signal });
    }
    for (const pageIndex of snapshot.error ? [] : listMissingPageIndexes()) {
      const hasFreeSlot = requests.size < MAX_CONCURRENT_REQUEST_COUNT;
      if (hasFreeSlot && !requests.has(pageIndex)) {
        lastRequest = requestPage(pageIndex);
      }
    }
  }

  function abortRequests() {
    requests.forEach(controller => controller.abort());
    requests.clear();
  }

  function retry() {
    if (snapshot.error) {
      updateSnapshot({ error: null });
    }
    loadMissingPages();
  }

  /** Reloads the pages of an invalidated source. The old rows stay meanwhile. */
  function applyRevision() {
    if (revision !== pageStore.getRevision(container)) {
      revision = pageStore.getRevision(container);
      size = UNKNOWN_SIZE;
      freshPageIndexes.clear();
      abortRequests();
      retry();
    }
  }

  function start() {
    session = {
      controller: new AbortController(),
      unsubscribe: pageStore.subscribe(applyRevision),
      isWatching: false,
    };
    applyRevision();
    loadMissingPages();
  }

  function stop() {
    session.controller.abort();
    session.unsubscribe();
    session = null;
    abortRequests();
  }

  function setVisibleRange(firstIndex, lastIndex) {
    viewport = {
      firstPageIndex: getPageIndex(
        Math.max(0, firstIndex - PREFETCH_OBJECT_COUNT),
      ),
      lastPageIndex: getPageIndex(lastIndex + PREFETCH_OBJECT_COUNT),
    };
    loadMissingPages();
  }

  /** Resolves once the first page has reloaded or failed. */
  function refresh() {
    pageStore.invalidateSource(container);
    return lastRequest;
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const cachedFirstPage = pageStore.getCachedPage(container, 0);
  if (cachedFirstPage) {
    acceptPage(0, cachedFirstPage);
  }

  return {
    start,
    stop,
    setVisibleRange,
    retry,
    refresh,
    subscribe,
    getSnapshot: () => snapshot,
  };
}
