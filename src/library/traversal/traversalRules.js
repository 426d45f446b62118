import { getFileKey } from '../getFileKey';

/** Ends the traversal of a source whose containers nest without end. */
export const MAX_TRAVERSAL_DEPTH = 16;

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
