const MAX_AGE_MS = 15000;

/**
 * Shares container listings between resolutions that follow each other, so that
 * the tracks of one playlist do not each list every album of the server.
 */
export function createContainerListingCache() {
  let cache = null;

  /** Returns the Map of children by object ID for this state of the server. */
  function getListings({ udn, descriptionUrl }, updateId) {
    const key = JSON.stringify([udn, descriptionUrl, updateId]);
    const isFresh =
      updateId !== null && cache?.key === key && Date.now() < cache.expiresAtMs;
    if (!isFresh) {
      const expiresAtMs = Date.now() + MAX_AGE_MS;
      cache = { key, expiresAtMs, listings: new Map() };
    }
    return cache.listings;
  }

  return { getListings };
}
