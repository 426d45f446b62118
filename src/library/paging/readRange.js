import { getListingSortCriteria } from '../containerKinds';
import { getChildTitlePath } from '../sourceRoot';
import { collectRange } from './collectRange';

/** @returns {import('./collectRange').FetchPage} For the children of `container`. */
export function createPageFetcher(source, container, { sortCriteria, signal }) {
  return request =>
    source.browse({
      ...request,
      objectId: container.objectId,
      containerTitlePath: getChildTitlePath(container),
      sortCriteria: sortCriteria ?? getListingSortCriteria(container),
      signal,
    });
}

/** Reads a Range of `container`, with the options of both functions it calls. */
export function readRange(source, container, options) {
  return collectRange(createPageFetcher(source, container, options), options);
}

export function getRangeEnd(range) {
  return range.startingIndex + range.slots.length;
}

export function getRangeObjects(range) {
  return range.slots.filter(Boolean);
}

export function getRangeTracks(range) {
  return range.slots.filter(slot => slot?.kind === 'track');
}
