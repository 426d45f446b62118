/** Ends the traversal of a source whose containers nest without end. */
export const MAX_TRAVERSAL_DEPTH = 16;

/**
 * Identifies a file, which a server lists under another object ID in each
 * view. Gerbera and Rygel change the URI too, and Gerbera the title.
 */
export function getFileKey(track) {
  const { serverId, sizeBytes, durationSec, album, trackNumber, title } = track;
  return sizeBytes
    ? [serverId, sizeBytes, durationSec, album, trackNumber ?? title].join('\n')
    : (track.uri ?? track.id);
}

/**
 * Returns a predicate that accepts each container once, and each file only in
 * the first container that lists it. A playlist may repeat a track.
 */
export function createFirstVisitFilter(visitedContainerIds = []) {
  const containerIds = new Set(visitedContainerIds);
  const parentIdsByFileKey = new Map();
  return function isFirstVisit(object) {
    if (object.kind === 'container') {
      const isVisited = containerIds.has(object.id);
      containerIds.add(object.id);
      return !isVisited;
    }
    const fileKey = getFileKey(object);
    if (!parentIdsByFileKey.has(fileKey)) {
      parentIdsByFileKey.set(fileKey, object.parentId);
    }
    return parentIdsByFileKey.get(fileKey) === object.parentId;
  };
}
