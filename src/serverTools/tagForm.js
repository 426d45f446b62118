/**
 * The rules of the tag editor. `texts` holds what the user typed, by tag name,
 * for the fields that they changed.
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

export const isNumericTag = tagName =>
  tagName === 'year' || tagName === 'trackNumber';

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

/**
 * Returns `texts` with `text` typed into `tagName`. A field that is back at the
 * value of `tracks`, or blank where they differ, is no longer an edit.
 */
export function applyTypedText(texts, { tracks, tagName, text }) {
  const sharedText = getSharedText(tracks, tagName);
  const newTexts = { ...texts, [tagName]: text };
  if (sharedText ? text === sharedText : text.trim() === '') {
    delete newTexts[tagName];
  }
  return newTexts;
}

function parseTag(tagName, text) {
  if (text === '') {
    return null;
  }
  return isNumericTag(tagName) ? Number(text) : text;
}

/**
 * Validates `texts`.
 *
 * @returns {{tags: Partial<Track>, errors: Object<string, string>}} A null tag
 *   is to be deleted. `errors` holds a message for each invalid field.
 */
export function parseTagTexts(texts) {
  const tags = {};
  const errors = {};
  for (const [tagName, typedText] of Object.entries(texts)) {
    const text = typedText.trim();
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
