import { formatCount } from '../lib/formatting';
import { showMessage } from '../messages/messagesSlice';
import { describePlaylistError } from './describePlaylistError';
import { selectPlaylistById } from './playlistSelectors';
import {
  canSaveInPlaylist,
  describeExclusions,
  normalizeName,
  UNSAVABLE_SOURCE_TEXT,
} from './playlistRules';
import {
  playlistDeleted,
  playlistsChanged,
  playlistsLoaded,
  playlistsLoadFailed,
} from './playlistsSlice';

export function loadPlaylists() {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      dispatch(playlistsLoaded(await playlistRepository.listPlaylists()));
    } catch (error) {
      const isNewer = error.code === 'newerVersion';
      dispatch(playlistsLoadFailed(isNewer ? 'newerVersion' : 'unreadable'));
    }
  };
}

/** Reads the name, count and covers of `playlistIds` again after a change. */
export function refreshPlaylists(playlistIds) {
  return async (dispatch, getState, { playlistRepository }) => {
    const playlists = await playlistRepository.listPlaylists({ playlistIds });
    dispatch(playlistsChanged(playlists));
  };
}

/** Keeps the unreadable file under another name and starts an empty one. */
export function archiveUnreadablePlaylists() {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      await playlistRepository.archiveDatabase();
    } catch (error) {
      dispatch(showMessage({ text: describePlaylistError(error) }));
    }
    await dispatch(loadPlaylists());
  };
}

/** Stores `drafts` in one transaction and resolves with their IDs, or rejects. */
export function saveDrafts(drafts) {
  return async (dispatch, getState, { playlistRepository }) => {
    const playlistIds = await playlistRepository.createPlaylists({ drafts });
    await dispatch(refreshPlaylists(playlistIds));
    return playlistIds;
  };
}

/** Resolves with `{playlistId}`, or with `{errorText}` for the form. */
export function createPlaylist({ name, tracks = [] }) {
  return async dispatch => {
    try {
      const entries = tracks.map(track => ({ track }));
      const [playlistId] = await dispatch(saveDrafts([{ name, entries }]));
      return { playlistId };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}

/** Resolves with `{playlistId}`, or with `{errorText}` for the form. */
export function renamePlaylist({ playlistId, name }) {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      await playlistRepository.renamePlaylist({ playlistId, name });
      await dispatch(refreshPlaylists([playlistId]));
      return { playlistId };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}

/** Resolves with whether the playlist was deleted. */
export function deletePlaylist(playlistId) {
  return async (dispatch, getState, { playlistRepository }) => {
    const { name } = selectPlaylistById(getState(), playlistId);
    try {
      await playlistRepository.deletePlaylist({ playlistId });
    } catch (error) {
      dispatch(showMessage({ text: describePlaylistError(error) }));
      return false;
    }
    dispatch(playlistDeleted(playlistId));
    dispatch(showMessage({ text: `Deleted “${name}”` }));
    return true;
  };
}

/**
 * Saves `tracks` as a new playlist, without those that a playlist cannot hold.
 * Resolves with `{playlistId, skippedCount}` or `{errorText}`.
 */
export function saveTracksAsPlaylist({ name, tracks }) {
  return async dispatch => {
    const savableTracks = tracks.filter(canSaveInPlaylist);
    const skippedCount = tracks.length - savableTracks.length;
    if (savableTracks.length === 0 && skippedCount > 0) {
      return { errorText: describeExclusions(tracks) };
    }
    const result = await dispatch(
      createPlaylist({ name, tracks: savableTracks }),
    );
    if (result.errorText) {
      return result;
    }
    const skippedNoun =
      describeExclusions(tracks) === UNSAVABLE_SOURCE_TEXT
        ? 'USB or CD track'
        : 'track';
    const savedCount = formatCount(savableTracks.length, 'track');
    const savedText = `Saved ${savedCount} to “${normalizeName(name)}”`;
    const text =
      skippedCount > 0
        ? `${savedText}. Skipped ${formatCount(skippedCount, skippedNoun)}.`
        : savedText;
    dispatch(showMessage({ text }));
    return { ...result, skippedCount };
  };
}
