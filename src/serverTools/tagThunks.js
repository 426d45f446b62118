import { trackTagsUpdated } from '../library/libraryActions';
import { isConnectionError } from './createServerRequester';
import { TRACK_TAG_NAMES } from './tagForm';

const pickTags = track =>
  Object.fromEntries(TRACK_TAG_NAMES.map(name => [name, track[name]]));

function saveTrackEdit({ track, tags }) {
  return async (dispatch, getState, { requestServer }) => {
    const { serverId, objectId } = track;
    try {
      await requestServer(serverId, ({ tagEditing }) =>
        tagEditing.updateTags(track, tags),
      );
    } catch (error) {
      const serverTags = error.currentTrack && pickTags(error.currentTrack);
      return { track: { ...track, ...serverTags }, error };
    }
    dispatch(
      trackTagsUpdated({ serverId, objectId, tags, previousTrack: track }),
    );
    return { track: { ...track, ...tags }, error: null };
  };
}

/**
 * Saves each `{track, tags}` of `edits` in turn, and calls
 * `onProgress(doneCount)`. Never rejects. Once the server stops answering, the
 * remaining edits fail without a request.
 *
 * @returns {Promise<{track: Track, error: ?Error}[]>} `track` has the tags that
 *   the server is now known to hold, so saving over it resolves a conflict.
 */
export function saveTagEdits(edits, { signal, onProgress } = {}) {
  return async dispatch => {
    const results = [];
    for (const edit of edits) {
      if (signal?.aborted) {
        break;
      }
      const lastError = results.at(-1)?.error;
      results.push(
        lastError && isConnectionError(lastError)
          ? { track: edit.track, error: lastError }
          : await dispatch(saveTrackEdit(edit)),
      );
      onProgress?.(results.length);
    }
    return results;
  };
}
