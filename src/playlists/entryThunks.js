import { formatCount, formatNumber } from '../lib/formatting';
import { showMessage } from '../messages/messagesSlice';
import { describePlaylistError } from './describePlaylistError';
import {
  selectPlaylistById,
  selectPlaylistContents,
} from './playlistSelectors';
import {
  entriesInserted,
  entriesLoaded,
  entryMoved,
  entryRemoved,
  playlistOpened,
} from './playlistsSlice';
import { refreshPlaylists } from './playlistThunks';

export const FIRST_PAGE_ENTRY_COUNT = 50;

/** Loads the entries of an open playlist; the first `limit` when given. */
export function loadEntries(playlistId, limit) {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      const entries = await playlistRepository.listEntries({
        playlistId,
        limit,
      });
      const status = entries.length === limit ? 'loading' : 'ready';
      dispatch(entriesLoaded({ playlistId, entries, status }));
      return status;
    } catch {
      dispatch(entriesLoaded({ playlistId, entries: [], status: 'failed' }));
      return 'failed';
    }
  };
}

/** Loads the first screenful of entries, then the rest. */
export function openPlaylist(playlistId) {
  return async dispatch => {
    dispatch(playlistOpened(playlistId));
    const status = await dispatch(
      loadEntries(playlistId, FIRST_PAGE_ENTRY_COUNT),
    );
    if (status === 'loading') {
      await dispatch(loadEntries(playlistId));
    }
  };
}

/** Reports a failed write and shows the stored entries again. */
function revertChange(playlistId, error) {
  return dispatch => {
    dispatch(showMessage({ text: describePlaylistError(error) }));
    return dispatch(loadEntries(playlistId));
  };
}

function insertEntries({ playlistId, entries, index }) {
  return async (dispatch, getState, { playlistRepository }) => {
    const insertion = await playlistRepository.insertEntries({
      playlistId,
      entries,
      index,
    });
    dispatch(entriesInserted({ playlistId, ...insertion }));
    await dispatch(refreshPlaylists([playlistId]));
  };
}

function describeAddition({ name, trackCount, duplicateCount }) {
  if (trackCount === 1) {
    return duplicateCount > 0
      ? `Added to “${name}” again. It was already there.`
      : `Added to “${name}”`;
  }
  const addedText = `Added ${formatCount(trackCount, 'track')} to “${name}”`;
  const verb = duplicateCount === 1 ? 'was' : 'were';
  return duplicateCount > 0
    ? `${addedText}. ${formatNumber(duplicateCount)} ${verb} already there.`
    : addedText;
}

/** Appends `tracks`. Resolves with `{playlistId}` or `{errorText}`. */
export function addTracksToPlaylist({ playlistId, tracks }) {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      const duplicateCount = await playlistRepository.countDuplicates({
        playlistId,
        tracks,
      });
      const entries = tracks.map(track => ({ track }));
      await dispatch(insertEntries({ playlistId, entries }));
      const { name } = selectPlaylistById(getState(), playlistId);
      const trackCount = tracks.length;
      const text = describeAddition({ name, trackCount, duplicateCount });
      dispatch(showMessage({ text }));
      return { playlistId };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}

export function movePlaylistEntry({ playlistId, entryId, toIndex }) {
  return async (dispatch, getState, { playlistRepository }) => {
    const { status } = selectPlaylistContents(getState(), playlistId);
    dispatch(entryMoved({ playlistId, entryId, toIndex }));
    try {
      await playlistRepository.moveEntry({ entryId, toIndex });
      if (status === 'loading') {
        // The load that was already running has listed the previous order.
        await dispatch(loadEntries(playlistId));
      }
      await dispatch(refreshPlaylists([playlistId]));
    } catch (error) {
      await dispatch(revertChange(playlistId, error));
    }
  };
}

function restoreEntry({ playlistId, index, entry }) {
  return async (dispatch, getState) => {
    if (!selectPlaylistById(getState(), playlistId)) {
      return;
    }
    try {
      await dispatch(insertEntries({ playlistId, index, entries: [entry] }));
    } catch (error) {
      await dispatch(revertChange(playlistId, error));
    }
  };
}

/** Removes an entry and offers Undo. */
export function removePlaylistEntry({ playlistId, entryId }) {
  return async (dispatch, getState, { playlistRepository }) => {
    dispatch(entryRemoved({ playlistId, entryId }));
    try {
      const removal = await playlistRepository.removeEntry({ entryId });
      if (!removal) {
        return;
      }
      // A load that was already running has listed the entry again.
      dispatch(entryRemoved({ playlistId, entryId }));
      await dispatch(refreshPlaylists([playlistId]));
      const reduxAction = restoreEntry({ playlistId, ...removal });
      dispatch(
        showMessage({
          text: `Removed “${removal.entry.track.title}”`,
          action: { label: 'Undo', reduxAction },
        }),
      );
    } catch (error) {
      await dispatch(revertChange(playlistId, error));
    }
  };
}
