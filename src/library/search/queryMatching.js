import { MAX_QUERY_LENGTH } from '../libraryLimits';

const MAX_WORD_COUNT = 8;

/** Removes accents and case, so that "dvorak" matches "Dvořák". */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitQuery(query) {
  return query
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_WORD_COUNT);
}

/** Returns a predicate: each word occurs in the title, the artist or the album. */
export function createQueryMatcher(query) {
  const words = splitQuery(query).map(foldText);
  return function matchesQuery({ title, artist, album }) {
    const text = foldText([title, artist, album].filter(Boolean).join('\n'));
    return words.every(word => text.includes(word));
  };
}
