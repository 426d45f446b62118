/**
 * The rules of the tag editor. `texts` holds what the user typed, by tag name,
 * for the fields that they touched.
 */

export const TRACK_TAG_NAMES = [
  'title',
  'artist',
  'album',
  'genre',
  'year',
  'trackNumber',
];
export const ALBUM_TAG_NAMES = ['album', 'artist', 'genre', 'year'];

const NUMERIC_TAG_NAMES = ['year', 'trackNumber'];

/** Each returns the user's message for trimmed `text`, or null if it is valid. */
const VALIDATORS = {
  title: text => (text === '' ? 'Enter a title.' : null),
  year: text =>
    /^([1-9]\d{3})?$/.test(text)
      ? null
      : 'Enter a 4-digit year, like 1975, or leave it empty.',
  trackNumber: text =>
    /^\d{1,3}$/.test(text) && Number(text) >= 1
      ? null
      : 'Enter a track number from 1 to 999.',
};

/** Returns the value of `tagName` on all `tracks` as text; null if they differ. */
export function getSharedText(tracks, tagName) {
  const values = new Set(tracks.map(track => String(track[tagName] ?? '')));
  return values.size === 1 ? [...values][0] : null;
}

/** Drops the fields that were empty or mixed in `tracks` and are still blank. */
function listEditedEntries(texts, tracks) {
  return Object.entries(texts)
    .map(([tagName, text]) => [tagName, text.trim()])
    .filter(([tagName, text]) => text !== '' || getSharedText(tracks, tagName));
}

function parseTag(tagName, text) {
  if (text === '') {
    return null;
  }
  return NUMERIC_TAG_NAMES.includes(tagName) ? Number(text) : text;
}

/**
 * Validates `texts`, typed over the values of `tracks`.
 *
 * @returns {{tags: Partial<Track>, errors: Object<string, string>}} A null tag
 *   is to be deleted. `errors` holds a message for each invalid field.
 */
export function parseTagTexts(texts, tracks) {
  const tags = {};
  const errors = {};
  for (const [tagName, text] of listEditedEntries(texts, tracks)) {
    const error = VALIDATORS[tagName]?.(text);
    if (error) {
      errors[tagName] = error;
    } else {
      tags[tagName] = parseTag(tagName, text);
    }
  }
  return { tags, errors };
}

/** Returns `{track, tags}` for each track, with only the tags that change it. */
export function listTrackEdits(tracks, tags) {
  return tracks
    .map(track => ({
      track,
      tags: Object.fromEntries(
        Object.entries(tags).filter(([name, value]) => track[name] !== value),
      ),
    }))
    .filter(edit => Object.keys(edit.tags).length > 0);
}
