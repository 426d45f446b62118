import { foldText } from '../search/queryMatching';

const NUMBER_WIDTH = 8;

/** Ignores case and accents, and puts "Track 2" before "Track 10". */
export function getTextSortKey(text) {
  return foldText(text).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );
}

/**
 * Returns `items` sorted by the string that `getKey` returns. Keys are computed
 * once per item, because Intl.Collator makes a native call per comparison.
 */
export function sortByKey(items, getKey) {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

export function sortByTitle(objects) {
  return sortByKey(objects, ({ title }) => getTextSortKey(title));
}

/** A stable sort by disc, then track number; unnumbered tracks come last. */
export function sortByTrackNumber(tracks) {
  const getTrackNumber = track => track.trackNumber ?? Number.MAX_SAFE_INTEGER;
  return [...tracks].sort(
    (a, b) =>
      (a.discNumber ?? 1) - (b.discNumber ?? 1) ||
      getTrackNumber(a) - getTrackNumber(b),
  );
}

/** Groups `items` by `getKey`, omitting those whose key is null. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) {
      if (!groups.has(key)) {
        groups.set(key, []);
      }
      groups.get(key).push(item);
    }
  }
  return groups;
}
