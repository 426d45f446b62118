import { selectMediaServers } from '../../devices/deviceSelectors';
import { sleep } from '../../lib/async';
import { formatCount } from '../../lib/formatting';
import { describePlaylistError } from '../describePlaylistError';
import {
  createBackupTooLargeError,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
} from '../files/backupFile';
import { forEachEntry } from '../forEachEntry';
import { getRecordingKey, MAX_NAME_LENGTH } from '../playlistRules';
import { saveDrafts } from '../playlistThunks';
import { adoptSnapshot } from './adoptSnapshot';
import { pickFile } from './pickFile';

const RESTORED_SUFFIX = ' (restored)';

// Parsing and saving block the JavaScript thread, so the sheet is drawn first.
const RENDER_DELAY_MS = 100;

function getRestoredName(name) {
  const length = MAX_NAME_LENGTH - RESTORED_SUFFIX.length;
  return Array.from(name).slice(0, length).join('').trim() + RESTORED_SUFFIX;
}

async function isAlreadyStored({ name, tracks }, playlists, repository) {
  const similarPlaylists = playlists.filter(
    playlist =>
      [name, getRestoredName(name)].includes(playlist.name) &&
      playlist.trackCount === tracks.length,
  );
  for (const { id } of similarPlaylists) {
    const entries = await repository.listEntries({ playlistId: id });
    const hasSameRecordings = entries.every(
      ({ track }, index) =>
        getRecordingKey(track) === getRecordingKey(tracks[index]),
    );
    if (hasSameRecordings) {
      return true;
    }
  }
  return false;
}

/** Lists the `backupPlaylists` that are not stored, each under a free name. */
async function listNewPlaylists(backupPlaylists, repository) {
  const playlists = await repository.listPlaylists();
  const newPlaylists = [];
  for (const playlist of backupPlaylists) {
    if (!(await isAlreadyStored(playlist, playlists, repository))) {
      const isNameTaken = playlists.some(({ name }) => name === playlist.name);
      const name = isNameTaken ? getRestoredName(playlist.name) : playlist.name;
      newPlaylists.push({ ...playlist, name });
    }
  }
  return newPlaylists;
}

async function createDrafts(playlists, options) {
  const { signal, onProgress } = options;
  const drafts = playlists.map(playlist => ({ ...playlist, entries: [] }));
  const snapshots = drafts.flatMap(draft =>
    draft.tracks.map(track => ({ draft, track })),
  );
  const totalCount = snapshots.length;
  await forEachEntry(snapshots, signal, async ({ draft, track }, index) => {
    onProgress?.({ phase: 'matching', completedCount: index, totalCount });
    draft.entries.push(await adoptSnapshot(track, options));
  });
  return { drafts, totalCount };
}

function describeRestore(restoredCount, skippedCount) {
  if (restoredCount === 0) {
    return skippedCount === 0
      ? 'This backup has no playlists.'
      : 'Everything in this backup is already here.';
  }
  const text = `Restored ${formatCount(restoredCount, 'playlist')}`;
  return skippedCount === 0
    ? `${text}.`
    : `${text}. ${skippedCount} ${skippedCount === 1 ? 'was' : 'were'} already here.`;
}

/**
 * Adds the playlists of the backup that the user picks, in one transaction. It
 * never changes a stored playlist. Resolves with null when cancelled, with
 * `{errorText}`, or with `{restoredCount, summaryText}`.
 */
export function restorePlaylists({ signal, onProgress } = {}) {
  return async (dispatch, getState, services) => {
    try {
      const file = await pickFile(services.platform.files, {
        maxBytes: MAX_BACKUP_BYTE_COUNT,
        createTooLargeError: createBackupTooLargeError,
      });
      if (!file) {
        return null;
      }
      onProgress?.({ phase: 'reading', completedCount: 0, totalCount: 0 });
      await sleep(RENDER_DELAY_MS, signal);
      const backupPlaylists = parseBackup(file.bytes);
      const { drafts, totalCount } = await createDrafts(
        await listNewPlaylists(backupPlaylists, services.playlistRepository),
        {
          servers: selectMediaServers(getState()),
          services,
          signal,
          onProgress,
        },
      );
      if (signal?.aborted) {
        return null;
      }
      onProgress?.({ phase: 'saving', completedCount: totalCount, totalCount });
      await sleep(RENDER_DELAY_MS);
      await dispatch(saveDrafts(drafts));
      const restoredCount = drafts.length;
      const skippedCount = backupPlaylists.length - restoredCount;
      const summaryText = describeRestore(restoredCount, skippedCount);
      return { restoredCount, summaryText };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}
