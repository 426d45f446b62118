import { MAX_TRACK_COUNT } from '../playlistRules';
import { decodeTextFile } from './decodeTextFile';
import { MAX_M3U_BYTE_COUNT, SNAPSHOT_DIRECTIVE } from './m3uFormat';
import { PlaylistError } from '../PlaylistError';
import { parseSnapshot } from './trackSnapshot';

/**
 * @typedef {object} M3uEntry
 * @property {number} lineNumber
 * @property {string} location A URL or a path, as written.
 * @property {?string} label The text of `#EXTINF`, often "Artist - Title".
 * @property {?number} durationSec
 * @property {?string} artist From `#EXTART`.
 * @property {?string} album From `#EXTALB`.
 * @property {?import('../../lib/mediaObjects').Track} snapshot From our own export.
 */

const OTHER_FORMATS = [
  [/^\s*\[playlist\]\s*[\r\n]/i, 'This is a PLS playlist.'],
  [/^\s*<[?!a-z]/i, 'This is an XML or web page file.'],
  [/^\s*\{\s*"/, 'This is a JSON file, perhaps a backup.'],
  [/^\s*\{\\rtf/, 'This is a rich text document.'],
  [
    /[\r\n]#EXT-X-(TARGETDURATION|STREAM-INF)/,
    'This is a video or radio stream (HLS).',
  ],
];
const FORMAT_SAMPLE_LENGTH = 1000;

const EMPTY_DETAILS = {
  label: null,
  durationSec: null,
  artist: null,
  album: null,
  snapshot: null,
};

function assertIsM3u(text) {
  const sample = text.slice(0, FORMAT_SAMPLE_LENGTH);
  const otherFormat = OTHER_FORMATS.find(([pattern]) => pattern.test(sample));
  if (otherFormat) {
    throw new PlaylistError(
      'unsupportedFormat',
      `text matches ${otherFormat[0]}`,
      `${otherFormat[1]} Choose an M3U or M3U8 playlist.`,
    );
  }
}

/** Parses `215 key="a,b",Artist - Title`; the attributes are optional. */
function parseExtinf(value) {
  let isQuoted = false;
  let commaIndex = 0;
  while (commaIndex < value.length && (isQuoted || value[commaIndex] !== ',')) {
    isQuoted = value[commaIndex] === '"' ? !isQuoted : isQuoted;
    commaIndex += 1;
  }
  const durationSec = parseFloat(value);
  return {
    durationSec:
      Number.isFinite(durationSec) && durationSec > 0 ? durationSec : null,
    label: value.slice(commaIndex + 1).trim() || null,
  };
}

function parseSnapshotJson(json) {
  try {
    return parseSnapshot(JSON.parse(json));
  } catch {
    // The entry is still matched by its `#EXTINF` and location.
    return null;
  }
}

function parseDirective(line) {
  const [prefix = '', name = ''] = /^#([\w-]+)\s*:/.exec(line) ?? [];
  return {
    directive: name.toUpperCase(),
    value: line.slice(prefix.length).trim(),
  };
}

function parseDetails({ directive, value }) {
  switch (directive) {
    case 'EXTINF':
      return parseExtinf(value);
    case 'EXTART':
      return { artist: value || null };
    case 'EXTALB':
      return { album: value || null };
    case SNAPSHOT_DIRECTIVE:
      return { snapshot: parseSnapshotJson(value) };
    default:
      return null;
  }
}

function assertHasRoom(entries) {
  if (entries.length === MAX_TRACK_COUNT) {
    throw new PlaylistError(
      'tooManyTracks',
      `Entry count exceeds ${MAX_TRACK_COUNT}`,
      'This file lists more than 20,000 tracks, the most that a playlist holds.',
    );
  }
}

export function createM3uTooLargeError() {
  return new PlaylistError(
    'fileTooLarge',
    `File exceeds ${MAX_M3U_BYTE_COUNT} bytes`,
    'This file is larger than 10 MB, the most that Faceplate imports.',
  );
}

/**
 * Parses a plain or extended M3U file. Throws `PlaylistError` when `bytes`
 * are not a playlist that the app can hold.
 *
 * @returns {{name: ?string, entries: M3uEntry[]}}
 */
export function parseM3u(bytes) {
  if (bytes.length > MAX_M3U_BYTE_COUNT) {
    throw createM3uTooLargeError();
  }
  const text = decodeTextFile(bytes);
  assertIsM3u(text);

  const entries = [];
  let name = null;
  let details = EMPTY_DETAILS;
  text.split(/\r\n|\r|\n/).forEach((rawLine, lineIndex) => {
    // trim() also removes a byte order mark.
    const line = rawLine.trim();
    if (line.startsWith('#')) {
      const comment = parseDirective(line);
      name ??= (comment.directive === 'PLAYLIST' && comment.value) || null;
      details = { ...details, ...parseDetails(comment) };
    } else if (line) {
      assertHasRoom(entries);
      entries.push({ lineNumber: lineIndex + 1, location: line, ...details });
      details = EMPTY_DETAILS;
    }
  });

  if (entries.length === 0 && !name) {
    throw new PlaylistError(
      'noEntries',
      'File has no location line',
      'This file doesn’t list any tracks.',
    );
  }
  return { name, entries };
}
