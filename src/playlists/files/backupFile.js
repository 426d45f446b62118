import { MAX_TRACK_COUNT, validateName } from '../playlistRules';
import { decodeTextFile } from './decodeTextFile';
import { formatWithinLimit } from './formatWithinLimit';
import { PlaylistError } from '../PlaylistError';
import { parseSnapshot, serializeSnapshot } from './trackSnapshot';

export const MAX_BACKUP_BYTE_COUNT = 64 * 1024 * 1024;

const FORMAT_NAME = 'faceplate-playlists';
const FORMAT_VERSION = 1;

/**
 * @typedef {object} BackupPlaylist
 * @property {string} name
 * @property {number} createdAtMs
 * @property {number} updatedAtMs
 * @property {import('../../lib/mediaObjects').Track[]} tracks
 */

/** @param {BackupPlaylist[]} playlists */
export function formatBackup(playlists) {
  const format = options =>
    JSON.stringify({
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      playlists: playlists.map(
        ({ name, createdAtMs, updatedAtMs, tracks }) => ({
          name,
          createdAtMs,
          updatedAtMs,
          tracks: tracks.map(track => serializeSnapshot(track, options)),
        }),
      ),
    });
  return formatWithinLimit(format, {
    maxBytes: MAX_BACKUP_BYTE_COUNT,
    userMessage:
      'Your playlists are too large for one backup. Export them one at a time.',
  });
}

export function createBackupTooLargeError() {
  return new PlaylistError(
    'fileTooLarge',
    `File exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`,
    'This file is larger than 64 MB, so it isn’t a Faceplate backup.',
  );
}

function createDamagedError(message) {
  return new PlaylistError(
    'damagedBackup',
    message,
    'This backup is damaged or incomplete. Try another copy of it.',
  );
}

function parseJson(text) {
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    if (text.includes(`"${FORMAT_NAME}"`)) {
      throw createDamagedError(error.message);
    }
    return null;
  }
}

function parsePlaylist(value, index) {
  const { name, createdAtMs, updatedAtMs, tracks } = value ?? {};
  const isValid =
    typeof name === 'string' &&
    validateName(name) === null &&
    Number.isFinite(createdAtMs) &&
    Number.isFinite(updatedAtMs) &&
    Array.isArray(tracks) &&
    tracks.length <= MAX_TRACK_COUNT;
  const parsedTracks = isValid ? tracks.map(parseSnapshot) : [];
  if (!isValid || parsedTracks.includes(null)) {
    throw createDamagedError(`playlists[${index}] is invalid`);
  }
  return { name, createdAtMs, updatedAtMs, tracks: parsedTracks };
}

/**
 * Throws `PlaylistError` unless all of `bytes` is a valid backup.
 *
 * @returns {BackupPlaylist[]}
 */
export function parseBackup(bytes) {
  const backup = parseJson(decodeTextFile(bytes));
  if (backup?.format !== FORMAT_NAME) {
    throw new PlaylistError(
      'unsupportedFormat',
      `format is not ${FORMAT_NAME}`,
      'This file isn’t a Faceplate backup. For an M3U file, use “Import a playlist”.',
    );
  }
  if (backup.version > FORMAT_VERSION) {
    throw new PlaylistError(
      'newerVersion',
      `version=${backup.version} exceeds ${FORMAT_VERSION}`,
      'This backup was made by a newer Faceplate. Update the app to restore it.',
    );
  }
  if (!Array.isArray(backup.playlists)) {
    throw createDamagedError('playlists is not an array');
  }
  return backup.playlists.map(parsePlaylist);
}
