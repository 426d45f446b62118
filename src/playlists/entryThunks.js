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

const selectEditCount = (state, playlistId) =>
  selectPlaylistContents(state, playlistId).editCount;

/** Loads the entries of an open playlist; the first `limit` when given. */
export function loadEntries(playlistId, limit) {
  return async (dispatch, getState, { playlistRepository }) => {
    const editCount = selectEditCount(getState(), playlistId);
    try {
      const entries = await playlistRepository.listEntries({
        playlistId,
        limit,
      });
      if (editCount !== selectEditCount(getState(), playlistId)) {
        // The edit is stored after this read, so `entries` are out of date.
        return await dispatch(loadEntries(playlistId, limit));
      }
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
  return async (dispatch, getState) => {
    dispatch(playlistOpened(playlistId));
    if (selectPlaylistContents(getState(), playlistId).status === 'ready') {
      return;
    }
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

function insertEntries(request) {
  const { playlistId } = request;
  return async (dispatch, getState, { playlistRepository }) => {
    const editCount = selectEditCount(getState(), playlistId);
    const insertion = await playlistRepository.insertEntries(request);
    // After an edit meanwhile, `insertion.index` no longer fits the shown order.
    await dispatch(
      editCount === selectEditCount(getState(), playlistId)
        ? entriesInserted({ playlistId, ...insertion })
        : loadEntries(playlistId),
    );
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
    dispatch(entryMoved({ playlistId, entryId, toIndex }));
    try {
      await playlistRepository.moveEntry({ entryId, toIndex });
      await dispatch(refreshPlaylists([playlistId]));
    } catch (error) {
      await dispatch(revertChange(playlistId, error));
    }
  };
}

function restoreEntry({ playlistId, entry, ...location }) {
  return async (dispatch, getState) => {
    if (!selectPlaylistById(getState(), playlistId)) {
      return;
    }
    try {
      await dispatch(
        insertEntries({ playlistId, entries: [entry], ...location }),
      );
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
