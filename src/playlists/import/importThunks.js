import { selectMediaServers } from '../../devices/deviceSelectors';
import { formatCount } from '../../lib/formatting';
import { showMessage } from '../../messages/messagesSlice';
import { describePlaylistError } from '../describePlaylistError';
import {
  createBackupTooLargeError,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
} from '../files/backupFile';
import { MAX_M3U_BYTE_COUNT } from '../files/m3uFormat';
import { createM3uTooLargeError, parseM3u } from '../files/parseM3u';
import { PlaylistFileError } from '../files/PlaylistFileError';
import { MAX_NAME_LENGTH, truncateName } from '../playlistRules';
import { refreshPlaylists } from '../playlistThunks';
import { adoptSnapshot } from './adoptSnapshot';
import { removeFileExtension } from './buildEntryHints';
import { matchM3uEntries } from './matchM3uEntries';

const RESTORED_SUFFIX = ' (restored)';

async function pickFile(files, maxBytes, createTooLargeError) {
  try {
    return await files.pickFile({ maxBytes });
  } catch (error) {
    throw error.code === 'fileTooLarge'
      ? createTooLargeError()
      : new PlaylistFileError(
          'unreadableFile',
          error.message,
          'This file couldn’t be opened. If it’s in cloud storage, download it first.',
        );
  }
}

function saveDrafts(drafts) {
  return async (dispatch, getState, { playlistRepository }) => {
    const playlistIds = await playlistRepository.createPlaylists({ drafts });
    await dispatch(refreshPlaylists(playlistIds));
    return playlistIds;
  };
}

/**
 * Imports the M3U or M3U8 file that the user picks. Resolves with null when
 * cancelled, with `{errorText}`, or with `{playlistId, name, totalCount,
 * problems, offlineServerNames}`. `playlistId` is null if no track was found.
 */
export function importPlaylist({ signal, onProgress } = {}) {
  return async (dispatch, getState, services) => {
    try {
      const { files } = services.platform;
      const file = await pickFile(
        files,
        MAX_M3U_BYTE_COUNT,
        createM3uTooLargeError,
      );
      if (!file) {
        return null;
      }
      const m3u = parseM3u(file.bytes);
      const totalCount = m3u.entries.length;
      onProgress?.({ completedCount: 0, totalCount });
      const { entries, ...report } = await matchM3uEntries(m3u.entries, {
        servers: selectMediaServers(getState()),
        services,
        signal,
        onProgress,
      });
      if (signal?.aborted) {
        return null;
      }
      const name =
        truncateName(m3u.name ?? removeFileExtension(file.name)) || 'Imported';
      const [playlistId] =
        entries.length > 0 || totalCount === 0
          ? await dispatch(saveDrafts([{ name, entries }]))
          : [null];
      return { playlistId, name, totalCount, ...report };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}

// Relinking changes IDs and URLs, so the comparison uses tags.
const serializeTags = tracks =>
  JSON.stringify(
    tracks.map(({ title, artist, album }) => [title, artist, album]),
  );

function getRestoredName(name) {
  const length = MAX_NAME_LENGTH - RESTORED_SUFFIX.length;
  return Array.from(name).slice(0, length).join('').trim() + RESTORED_SUFFIX;
}

async function isAlreadyStored(backupPlaylist, playlists, playlistRepository) {
  const { name, tracks } = backupPlaylist;
  const similarPlaylists = playlists.filter(
    playlist =>
      [name, getRestoredName(name)].includes(playlist.name) &&
      playlist.trackCount === tracks.length,
  );
  for (const { id } of similarPlaylists) {
    const entries = await playlistRepository.listEntries({ playlistId: id });
    const storedTracks = entries.map(({ track }) => track);
    if (serializeTags(storedTracks) === serializeTags(tracks)) {
      return true;
    }
  }
  return false;
}

function describeRestore(restoredCount, skippedCount) {
  if (restoredCount === 0) {
    return skippedCount === 0
      ? 'This backup has no playlists.'
      : 'Everything in this backup is already here.';
  }
  const text = `Restored ${formatCount(restoredCount, 'playlist')}`;
  return skippedCount === 0
    ? text
    : `${text}. ${skippedCount} ${skippedCount === 1 ? 'was' : 'were'} already here.`;
}

/**
 * Adds the playlists of the backup that the user picks, in one transaction. It
 * never changes a stored playlist. Resolves with null when cancelled, with
 * `{errorText}`, or with `{restoredCount}`.
 */
export function restorePlaylists() {
  return async (dispatch, getState, services) => {
    const { platform, playlistRepository } = services;
    try {
      const file = await pickFile(
        platform.files,
        MAX_BACKUP_BYTE_COUNT,
        createBackupTooLargeError,
      );
      if (!file) {
        return null;
      }
      const backupPlaylists = parseBackup(file.bytes);
      const playlists = await playlistRepository.listPlaylists();
      const servers = selectMediaServers(getState());
      const drafts = [];
      for (const playlist of backupPlaylists) {
        if (await isAlreadyStored(playlist, playlists, playlistRepository)) {
          continue;
        }
        const isNameTaken = playlists.some(
          ({ name }) => name === playlist.name,
        );
        drafts.push({
          ...playlist,
          name: isNameTaken ? getRestoredName(playlist.name) : playlist.name,
          entries: await Promise.all(
            playlist.tracks.map(track =>
              adoptSnapshot(track, { servers, services }),
            ),
          ),
        });
      }
      await dispatch(saveDrafts(drafts));
      const skippedCount = backupPlaylists.length - drafts.length;
      const text = describeRestore(drafts.length, skippedCount);
      dispatch(showMessage({ text }));
      return { restoredCount: drafts.length };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}
