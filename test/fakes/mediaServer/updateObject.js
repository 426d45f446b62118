import { UpnpFault } from '../upnp/soap';
import { isEscaped, unescapeXml } from '../upnp/xml';

const parseYear = date => (date ? Number(date.slice(0, 4)) : null);

const WRITABLE_TAGS = {
  'dc:title': { key: 'title', parseValue: String },
  'dc:creator': { key: 'artist', parseValue: String },
  'upnp:artist': { key: 'artist', parseValue: String },
  'upnp:album': { key: 'album', parseValue: String },
  'upnp:genre': { key: 'genre', parseValue: String },
  'dc:date': { key: 'year', parseValue: parseYear },
  'upnp:originalTrackNumber': { key: 'trackNumber', parseValue: Number },
};

/** Splits a UPnP CSV list, in which `\,` and `\\` are escapes. */
function splitList(list) {
  const values = [''];
  for (const [token] of list.matchAll(/\\[,\\]|[\s\S]/g)) {
    if (token === ',') {
      values.push('');
    } else {
      values[values.length - 1] += token.slice(-1);
    }
  }
  return values;
}

/** Returns `{key, value}` for one XML fragment, or null for an empty one. */
function parseFragment(fragment, faultCode) {
  if (fragment === '') {
    return null;
  }
  const [, name, text] =
    /^<([\w:]+)[^>]*>([\s\S]*)<\/\1>$/.exec(fragment) ?? [];
  if (!name || !isEscaped(text)) {
    throw new UpnpFault(faultCode, 'Invalid tag value');
  }
  if (!WRITABLE_TAGS[name]) {
    throw new UpnpFault(705, 'Read only tag');
  }
  const { key, parseValue } = WRITABLE_TAGS[name];
  return { key, value: parseValue(unescapeXml(text)) };
}

/** Validates an UpdateObject request against `track` and returns the changed tags. */
export function parseTagChanges(track, { CurrentTagValue, NewTagValue }) {
  const currentFragments = splitList(CurrentTagValue);
  const newFragments = splitList(NewTagValue);
  if (currentFragments.length !== newFragments.length) {
    throw new UpnpFault(706, 'Parameter Mismatch');
  }
  const changes = {};
  currentFragments.forEach((fragment, index) => {
    const currentTag = parseFragment(fragment, 702);
    const newTag = parseFragment(newFragments[index], 703);
    const key = (currentTag ?? newTag)?.key;
    if (!key || (currentTag?.value ?? null) !== track[key]) {
      throw new UpnpFault(702, 'Invalid currentTagValue');
    }
    if (key === 'title' && !newTag?.value) {
      throw new UpnpFault(704, 'Required tag');
    }
    changes[key] = newTag?.value ?? null;
  });
  return changes;
}
