import { isAggregateContainer } from '../containerKinds';
import { createFirstVisitFilter } from '../traversal/traversalRules';

/**
 * @typedef {object} SearchResults
 * @property {object[]} artists
 * @property {object[]} albums
 * @property {object[]} tracks
 * @property {object[]} [directories] Other containers, found by a filter.
 * @property {boolean} [isTruncated] The source may hold more matches.
 */

/** @type {SearchResults} */
export const NO_RESULTS = {
  artists: [],
  albums: [],
  directories: [],
  tracks: [],
};

function getGroupName({ kind, containerType }) {
  if (kind === 'track') {
    return 'tracks';
  }
  return { artist: 'artists', album: 'albums' }[containerType] ?? 'directories';
}

export function groupObjects(objects) {
  const results = { artists: [], albums: [], directories: [], tracks: [] };
  objects.forEach(object => results[getGroupName(object)].push(object));
  return results;
}

/** Keeps the first of the copies that a server lists under several views. */
export function removeDuplicates(objects) {
  const containersByKey = new Map();
  for (const object of objects) {
    const key = [object.containerType, object.title, object.artist].join('\n');
    if (object.kind === 'container' && !containersByKey.has(key)) {
      containersByKey.set(key, object);
    }
  }
  const containers = [...containersByKey.values()];
  const tracks = objects.filter(({ kind }) => kind === 'track');
  return [
    ...containers.filter(container => !isAggregateContainer(container)),
    ...tracks.filter(createFirstVisitFilter()),
  ];
}
