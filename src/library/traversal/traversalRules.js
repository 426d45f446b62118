/** Ends the traversal of a source whose containers nest without end. */
export const MAX_TRAVERSAL_DEPTH = 16;

/** Identifies a file, which a server lists under another object ID in each view. */
export function getFileKey(track) {
  return track.uri ?? track.id;
}

/**
 * Returns a predicate that accepts each container and each file once. A
 * playlist may repeat a track on purpose, so its tracks are all accepted.
 */
export function createFirstVisitFilter(rootContainer) {
  const visitedKeys = new Set([rootContainer.id]);
  return function isFirstVisit(object) {
    const isTrack = object.kind === 'track';
    if (isTrack && rootContainer.containerType === 'playlist') {
      return true;
    }
    const key = isTrack ? getFileKey(object) : object.id;
    const isVisited = visitedKeys.has(key);
    visitedKeys.add(key);
    return !isVisited;
  };
}
