import { getFileKey } from '../traversal/traversalRules';

/**
 * @typedef {object} SearchResults
 * @property {object[]} artists
 * @property {object[]} albums
 * @property {object[]} tracks
 * @property {object[]} [directories] Other containers, found by a filter.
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
  const objectsByKey = new Map();
  for (const object of objects) {
    const key =
      object.kind === 'track'
        ? getFileKey(object)
        : [object.containerType, object.title, object.artist].join('\n');
    if (!objectsByKey.has(key)) {
      objectsByKey.set(key, object);
    }
  }
  return [...objectsByKey.values()];
}
