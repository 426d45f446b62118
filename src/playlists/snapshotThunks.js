import { isTagEditTarget } from '../library/isTagEditTarget';
import { trackRelinked } from '../library/resolution/resolutionActions';
import { showMessage } from '../messages/messagesSlice';
import { entriesUpdated } from './playlistsSlice';
import { refreshPlaylists } from './playlistThunks';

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

/** Replaces the snapshot `previousTrack` with the candidate that the user chose. */
export function chooseCandidate({ previousTrack, track }) {
  return dispatch => {
    dispatch(trackRelinked({ previousTrack, track, isUserChoice: true }));
    dispatch(showMessage({ text: `“${track.title}” is ready to play` }));
  };
}
