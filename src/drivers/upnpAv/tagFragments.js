import { escapeXml, unescapeXml } from '../../upnp/xml/escaping';

// The first property is the one to add when the item has none.
const PROPERTY_NAMES_BY_TAG = {
  title: ['dc:title'],
  artist: ['upnp:artist', 'dc:creator'],
  album: ['upnp:album'],
  genre: ['upnp:genre'],
  year: ['dc:date'],
  trackNumber: ['upnp:originalTrackNumber'],
};
const OTHER_ROLE_PATTERN = /\brole\s*=\s*["'](?!(performer)?["'])/i;
const FULL_DATE_PATTERN =
  /^\d{4}(-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]).*)$/;

/** Returns each element `name` exactly as the server wrote it in `didl`. */
function findFragments(didl, name) {
  const pattern = new RegExp(
    `<${name}(\\s[^>]*?)?(?:/>|>([\\s\\S]*?)</${name}>)`,
    'g',
  );
  return Array.from(
    didl.matchAll(pattern),
    ([xml, attributes = '', content = '']) => ({
      xml,
      name,
      attributes,
      text: unescapeXml(content).trim(),
    }),
  );
}

/** Returns the fragments from which the app read `tagName` of `track`. */
function findTagFragments(didl, track, tagName) {
  const fragments = PROPERTY_NAMES_BY_TAG[tagName].flatMap(name =>
    findFragments(didl, name),
  );
  if (tagName !== 'artist') {
    const filledFragment = fragments.find(({ text }) => text !== '');
    return filledFragment ? [filledFragment] : fragments.slice(0, 1);
  }
  // The artist may be in both properties, beside an album artist or a composer.
  return fragments.filter(
    ({ attributes, text }) =>
      text === (track.artist ?? '') && !OTHER_ROLE_PATTERN.test(attributes),
  );
}

/** Returns `date` in `year`. Rygel 0.42 rejects a year without month and day. */
function replaceYear(date, year) {
  const suffix = FULL_DATE_PATTERN.exec(date)?.[1] ?? '-01-01';
  const isLeapYear = new Date(year, 1, 29).getMonth() === 1;
  return `${year}${isLeapYear ? suffix : suffix.replace(/^-02-29/, '-02-28')}`;
}

function formatFragment({ name, attributes, text }, tagName, value) {
  const formatElement = content =>
    `<${name}${attributes}>${escapeXml(content)}</${name}>`;
  if (tagName === 'year') {
    // Rygel 0.42 crashes if dc:date is deleted.
    return formatElement(value === null ? '' : replaceYear(text, value));
  }
  return value === null ? '' : formatElement(String(value));
}

const joinFragments = fragments =>
  fragments.map(xml => xml.replace(/[\\,]/g, '\\$&')).join(',');

/** Returns the `[currentXml, newXml]` pairs that set `tagName` to `value`. */
function listFragmentPairs(didl, track, tagName, value) {
  const fragments = findTagFragments(didl, track, tagName);
  if (fragments.length === 0 && value !== null) {
    const [name] = PROPERTY_NAMES_BY_TAG[tagName];
    fragments.push({ xml: '', name, attributes: '', text: '' });
  }
  return fragments.map(fragment => [
    fragment.xml,
    formatFragment(fragment, tagName, value),
  ]);
}

/**
 * Returns the two lists of UpdateObject that apply `tags` to `track`, whose
 * DIDL-Lite is `didl`, or null if no property changes.
 */
export function buildTagValueLists(didl, track, tags) {
  const pairs = Object.entries(tags).flatMap(([tagName, value]) =>
    listFragmentPairs(didl, track, tagName, value),
  );
  if (pairs.length === 0) {
    return null;
  }
  return {
    CurrentTagValue: joinFragments(pairs.map(([currentXml]) => currentXml)),
    NewTagValue: joinFragments(pairs.map(([, newXml]) => newXml)),
  };
}
