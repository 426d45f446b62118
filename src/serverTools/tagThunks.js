import { addListener } from '@reduxjs/toolkit';
import { isConnectionError } from '../devices/deviceErrors';
import { collectContainerTracks } from '../library/collectContainerTracks';
import { trackTagsUpdated } from '../library/libraryActions';
import { TRACK_TAG_NAMES } from './tagForm';

const pickTags = track =>
  Object.fromEntries(TRACK_TAG_NAMES.map(name => [name, track[name]]));

/**
 * Resolves with the tracks of `album`. Rejects with the code 'notFound' if a
 * rescan has given its object ID to another container.
 */
export function loadAlbumTracks(album, { signal } = {}) {
  return async (dispatch, getState, { librarySources }) => {
    const tracks = await dispatch(collectContainerTracks(album, { signal }));
    await librarySources.getSource(album).verifyContainer(album);
    return tracks;
  };
}

/** Calls `onSaved(track)` with each saved track. Returns the stop function. */
export const watchSavedTracks = onSaved =>
  addListener({
    actionCreator: trackTagsUpdated,
    effect: ({ payload }) =>
      onSaved({ ...payload.previousTrack, ...payload.tags }),
  });

function requestTagEditing(serverId, task) {
  return (dispatch, getState, { requestServer }) =>
    requestServer(serverId, ({ tagEditing }) => {
      if (!tagEditing) {
        const error = new Error(`serverId=${serverId} has no tag editing`);
        throw Object.assign(error, { code: 'refused', reason: 'readOnly' });
      }
      return task(tagEditing);
    });
}

function locateOriginalItem({ track, tags }) {
  return async dispatch => {
    const originalObjectId =
      track.originalObjectId ??
      (await dispatch(
        requestTagEditing(track.serverId, tagEditing =>
          tagEditing.getOriginalObjectId(track),
        ),
      ));
    return { track: { ...track, originalObjectId }, tags };
  };
}

function writeTags({ track, tags }) {
  return async dispatch => {
    const { serverId, objectId } = track;
    await dispatch(
      requestTagEditing(serverId, tagEditing =>
        tagEditing.updateTags(track, tags),
      ),
    );
    dispatch(
      trackTagsUpdated({ serverId, objectId, tags, previousTrack: track }),
    );
    return { track: { ...track, ...tags }, tags };
  };
}

/**
 * Replaces each edit that has no `error` with the result of `createThunk(edit)`,
 * in turn. After a connection error, the remaining ones fail without a request.
 */
function runEditStep(edits, createThunk, { signal, onProgress }) {
  return async dispatch => {
    const results = [];
    let connectionError = edits
      .map(({ error }) => error)
      .find(error => error && isConnectionError(error));
    for (const edit of edits) {
      if (signal?.aborted) {
        break;
      }
      const previousError = edit.error ?? connectionError;
      try {
        results.push(
          previousError
            ? { ...edit, error: previousError }
            : await dispatch(createThunk(edit)),
        );
      } catch (error) {
        connectionError = isConnectionError(error) ? error : null;
        results.push({ ...edit, error });
      }
      onProgress?.(results.length);
    }
    return results;
  };
}

/**
 * Saves each `{track, tags}` of `edits` in turn, and calls
 * `onProgress(doneCount)`. Never rejects. Every original item is located before
 * the first write, which can move or renumber the items of an album view.
 *
 * @returns {Promise<{track: Track, error: ?Error}[]>} `track` has the tags that
 *   the server is now known to hold, so saving over it resolves a conflict.
 */
export function saveTagEdits(edits, { signal, onProgress } = {}) {
  return async dispatch => {
    const locatedEdits = await dispatch(
      runEditStep(edits, locateOriginalItem, { signal }),
    );
    const results = await dispatch(
      runEditStep(locatedEdits, writeTags, { signal, onProgress }),
    );
    return results.map(({ track, error = null }) => ({
      track: error?.currentTrack
        ? { ...track, ...pickTags(error.currentTrack) }
        : track,
      error,
    }));
  };
}
