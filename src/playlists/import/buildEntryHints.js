import { parseHttpUrl } from '../../lib/url';
import { normalizeText } from '../../library/resolution/recordingIdentity';

/**
 * What an M3U entry from another player says about its track.
 *
 * @typedef {object} EntryHints
 * @property {?URL} url Set when the location is an http or https URL.
 * @property {boolean} hasLabel Whether `readings` come from `#EXTINF`.
 * @property {string[][]} paths Normalized segments; one list for each reading
 *   of the location, since "%20" is either a space or literal text.
 * @property {{title: string, artist: ?string}[]} readings Each way to split the
 *   label or the file name.
 * @property {?number} trackNumber
 * @property {?number} durationSec
 * @property {?string} album
 */

const FILE_EXTENSION = /\.[a-z][a-z0-9]{1,3}$/i;
const TRACK_NUMBER_PREFIX = /^(?:\d[-.])?(\d{1,3})[\s._-]+(?=\S)/;
const ARTIST_SEPARATOR = /\s[-–—]\s/g;
const MAX_SEPARATOR_COUNT = 3;

export function removeFileExtension(fileName) {
  return fileName.replace(FILE_EXTENSION, '');
}

function decodePercentEncoding(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    // A percent sign that starts no escape, as in "100% Pure.mp3".
    return text;
  }
}

function listPaths(location, url) {
  const segments = (url?.pathname ?? location.replace(/^file:/i, ''))
    .split(/[\\/]/)
    .filter(segment => !['', '.', '..'].includes(segment));
  const decodedSegments = segments.map(decodePercentEncoding);
  return decodedSegments.join() === segments.join()
    ? [segments]
    : [decodedSegments, segments];
}

function listReadings(text, artist) {
  const separators = [...text.matchAll(ARTIST_SEPARATOR)];
  const splitReadings = separators
    .slice(0, MAX_SEPARATOR_COUNT)
    .map(({ 0: separator, index }) => ({
      artist: text.slice(0, index).trim(),
      title: text.slice(index + separator.length).trim(),
    }));
  return [...splitReadings, { artist, title: text }];
}

/** @returns {EntryHints} */
export function buildEntryHints(entry) {
  const location = entry.location.replace(/^"(.*)"$/, '$1');
  const url = /^https?:/i.test(location) ? parseHttpUrl(location) : null;
  const paths = listPaths(location, url);
  const fileName = paths[0][paths[0].length - 1] ?? '';
  const baseName = removeFileExtension(fileName);
  const [numberPrefix = '', trackNumber] =
    TRACK_NUMBER_PREFIX.exec(baseName) ?? [];

  // Players write the file name as the label of a file without tags.
  const hasLabel = entry.label && ![fileName, baseName].includes(entry.label);
  // A server's URL ends in an ID such as "23.flac", which is no title.
  const isServerId = url !== null && /^\d*$/.test(baseName);
  const nameTexts = isServerId
    ? []
    : [baseName.slice(numberPrefix.length).replace(/_/g, ' '), baseName];
  const texts = hasLabel ? [entry.label] : [...new Set(nameTexts)];

  return {
    url,
    hasLabel: Boolean(hasLabel),
    paths: paths.map(segments => segments.map(normalizeText)),
    readings: texts
      .flatMap(text => listReadings(text.normalize('NFC'), entry.artist))
      .filter(({ title }) => title),
    trackNumber: trackNumber ? Number(trackNumber) : null,
    durationSec: entry.durationSec,
    album: entry.album,
  };
}
