import { PAGE_SIZE } from '../paging/createPageStore';
import { getRangeEnd } from '../paging/readRange';

/**
 * What the pages of a container have revealed about its size. The source's
 * `claimedCount` may be missing or too large; the bounds are observed.
 */
export const UNKNOWN_SIZE = {
  claimedCount: null,
  minCount: 0,
  maxCount: Infinity,
};

export function updateSize(size, page) {
  const endIndex = getRangeEnd(page);
  const hasChildren = page.slots.length > 0;
  return {
    claimedCount: hasChildren ? page.totalCount : size.claimedCount,
    minCount: hasChildren ? Math.max(size.minCount, endIndex) : size.minCount,
    maxCount: page.isLast ? Math.min(size.maxCount, endIndex) : size.maxCount,
  };
}

/** Returns the best known number of children, or null. */
export function getTotalCount({ claimedCount, maxCount }) {
  return Number.isFinite(maxCount) ? maxCount : claimedCount;
}

/**
 * After an empty page has disproved the claimed count, returns the page that
 * halves the range in which the container ends. Otherwise returns null.
 */
export function getEndProbePageIndex({ minCount, maxCount }) {
  return Number.isFinite(maxCount) && minCount < maxCount
    ? Math.floor((minCount + maxCount) / 2 / PAGE_SIZE)
    : null;
}
