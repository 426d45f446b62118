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
const OTHER_ROLE_PATTERN = /\brole\s*=\s*["'](?!performer["'])/i;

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
    return fragments.slice(0, 1);
  }
  // The artist may be in both properties, beside an album artist or a composer.
  return fragments.filter(
    ({ attributes, text }) =>
      text === (track.artist ?? '') && !OTHER_ROLE_PATTERN.test(attributes),
  );
}

function formatFragment({ name, attributes }, tagName, value) {
  const formatElement = text => `<${name}${attributes}>${text}</${name}>`;
  if (tagName === 'year') {
    // Rygel 0.42 rejects a bare year, and crashes if dc:date is deleted.
    return formatElement(value === null ? '' : `${value}-01-01`);
  }
  return value === null ? '' : formatElement(escapeXml(String(value)));
}

const joinFragments = fragments =>
  fragments.map(xml => xml.replace(/[\\,]/g, '\\$&')).join(',');

/**
 * Returns the two lists of UpdateObject that apply `tags` to `track`, whose
 * DIDL-Lite is `didl`.
 */
export function buildTagValueLists(didl, track, tags) {
  const pairs = Object.entries(tags).flatMap(([tagName, value]) => {
    const fragments = findTagFragments(didl, track, tagName);
    const [name] = PROPERTY_NAMES_BY_TAG[tagName];
    const absentFragment = { xml: '', name, attributes: '' };
    return (fragments.length > 0 ? fragments : [absentFragment]).map(
      fragment => [fragment.xml, formatFragment(fragment, tagName, value)],
    );
  });
  return {
    CurrentTagValue: joinFragments(pairs.map(([currentXml]) => currentXml)),
    NewTagValue: joinFragments(pairs.map(([, newXml]) => newXml)),
  };
}
