import { formatCount } from '../lib/formatting';
import { isTagEditTarget } from '../library/isTagEditTarget';
import { trackRelinked } from '../library/resolution/resolutionActions';
import {
  findSavedTrack,
  resolveTrack,
} from '../library/resolution/resolveTrack';
import { showMessage } from '../messages/messagesSlice';
import { selectPlaylistContents } from './playlistSelectors';
import { entriesUpdated } from './playlistsSlice';
import { refreshPlaylists } from './playlistThunks';

const QUICK_CHECK_ENTRY_COUNT = 10;

/** Stores `updates`; see `updateSnapshots` in the repository. */
export function saveSnapshotUpdates(updates) {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      const entries = await playlistRepository.updateSnapshots({ updates });
      if (entries.length > 0) {
        dispatch(entriesUpdated(entries));
        const playlistIds = new Set(entries.map(entry => entry.playlistId));
        await dispatch(refreshPlaylists([...playlistIds]));
      }
    } catch {
      // The old snapshot stays, and is resolved again before it next plays.
    }
  };
}

/** Copies the tags of `edit`, a trackTagsUpdated payload, to that file's entries. */
export function applyTagEdit(edit) {
  return async (dispatch, getState, { playlistRepository }) => {
    try {
      const savedTracks = await playlistRepository.listTracksByTitle({
        titles: [edit.previousTrack.title],
      });
      const updates = savedTracks
        .filter(saved => isTagEditTarget(saved, edit))
        .map(saved => ({
          previousTrack: saved,
          track: { ...saved, ...edit.tags },
          resolutionStatus: 'resolved',
        }));
      await dispatch(saveSnapshotUpdates(updates));
    } catch {
      // Resolution picks up the new tags before the track next plays.
    }
  };
}

/** Checks phone entries together, so that their changes are one transaction. */
function checkPhoneEntries(entries, signal) {
  return async (dispatch, getState, services) => {
    const updates = [];
    for (const { track: saved, resolutionStatus } of entries) {
      if (signal?.aborted) {
        break;
      }
      const { status, track = saved } = await findSavedTrack(saved, services);
      const isChanged =
        status !== resolutionStatus ||
        JSON.stringify(track) !== JSON.stringify(saved);
      if (isChanged && status !== 'offline') {
        updates.push({ previousTrack: saved, track, resolutionStatus: status });
      }
    }
    await dispatch(saveSnapshotUpdates(updates));
  };
}

/** The first rows, which supply the covers, and some of the marked ones. */
function selectQuickCheckEntries(entries) {
  const markedEntries = entries
    .slice(QUICK_CHECK_ENTRY_COUNT)
    .filter(entry => entry.resolutionStatus === 'notFound')
    .slice(0, QUICK_CHECK_ENTRY_COUNT);
  return entries.slice(0, QUICK_CHECK_ENTRY_COUNT).concat(markedEntries);
}

function checkServerEntries(entries, signal) {
  return async dispatch => {
    for (const { track } of entries) {
      if (signal?.aborted) {
        return;
      }
      const { status } = await dispatch(resolveTrack(track));
      if (status === 'offline') {
        return;
      }
    }
  };
}

/**
 * Updates the marks of an open playlist: every phone entry, and a few entries
 * of each server, or all of them with `isComplete`.
 */
export function checkPlaylist(playlistId, { isComplete = false, signal } = {}) {
  return async (dispatch, getState) => {
    const { entries } = selectPlaylistContents(getState(), playlistId);
    const serverIds = new Set(entries.map(({ track }) => track.serverId));
    const checks = [...serverIds].map(serverId => {
      const sourceEntries = entries.filter(
        ({ track }) => track.serverId === serverId,
      );
      if (serverId === null) {
        return checkPhoneEntries(sourceEntries, signal);
      }
      return checkServerEntries(
        isComplete ? sourceEntries : selectQuickCheckEntries(sourceEntries),
        signal,
      );
    });
    await Promise.all(checks.map(check => dispatch(check)));
  };
}

/** Checks every entry of an open playlist, and says when it has finished. */
export function checkAllEntries(playlistId, { signal }) {
  return async (dispatch, getState) => {
    const { entries } = selectPlaylistContents(getState(), playlistId);
    const text = `Checking ${formatCount(entries.length, 'track')}…`;
    dispatch(showMessage({ text }));
    await dispatch(checkPlaylist(playlistId, { isComplete: true, signal }));
    if (!signal.aborted) {
      dispatch(showMessage({ text: 'Finished checking this playlist' }));
    }
  };
}

/** Replaces the snapshot `previousTrack` with the candidate that the user chose. */
export function chooseCandidate({ previousTrack, track }) {
  return dispatch => {
    dispatch(trackRelinked({ previousTrack, track, isUserChoice: true }));
    dispatch(showMessage({ text: `“${track.title}” is ready to play` }));
  };
}
