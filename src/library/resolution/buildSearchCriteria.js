import {
  buildCondition,
  hasCapability,
  joinWithAnd,
} from '../../upnp/searchCriteria';

const AUDIO_ITEM_CONDITION = buildCondition(
  'upnp:class',
  'derivedfrom',
  'object.item.audioItem',
);

/** MiniDLNA finds neither "R&B" nor "BJÖRK", but it finds "B" and "RK". */
function getLongestAsciiWord(text) {
  return (text?.match(/[A-Za-z0-9]+/g) ?? []).reduce(
    (longest, word) => (word.length > longest.length ? word : longest),
    '',
  );
}

/**
 * Returns the Search criteria that may find a track with these tags, from the
 * narrowest to the widest, using only properties in `capabilities`.
 */
export function buildSearchCriteria({ title, artist, album }, capabilities) {
  const buildCriteria = textsByProperty => {
    const conditions = Object.entries(textsByProperty)
      .filter(
        ([property, text]) => text && hasCapability(capabilities, property),
      )
      .map(([property, text]) => buildCondition(property, 'contains', text));
    if (conditions.length === 0) {
      return null;
    }
    return joinWithAnd(
      hasCapability(capabilities, 'upnp:class')
        ? [AUDIO_ITEM_CONDITION, ...conditions]
        : conditions,
    );
  };
  const titleWord = getLongestAsciiWord(title);
  const criteria = [
    buildCriteria({ 'dc:title': title, 'upnp:album': album }),
    buildCriteria({
      'dc:title': titleWord,
      'upnp:artist': getLongestAsciiWord(artist),
    }),
    buildCriteria({
      'dc:title': titleWord,
      'upnp:album': getLongestAsciiWord(album),
    }),
  ];
  return [...new Set(criteria)].filter(Boolean);
}
