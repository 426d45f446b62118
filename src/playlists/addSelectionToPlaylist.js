import { selectMediaServers } from '../devices/deviceSelectors';
import { collectContainerTracks } from '../library/collectContainerTracks';
import { describeError } from '../messages/describeError';
import { showMessage } from '../messages/messagesSlice';
import { addTracksToPlaylist } from './entryThunks';
import {
  MAX_TRACK_COUNT,
  describeExclusions,
  validateName,
} from './playlistRules';
import { getTrackSource } from './playlistSelectors';
import { saveTracksAsPlaylist } from './playlistThunks';

function collectTracks({ tracks, container }, signal) {
  return async (dispatch, getState) => {
    const exclusionText = describeExclusions(tracks ?? [container]);
    if (exclusionText) {
      return { errorText: exclusionText };
    }
    if (tracks) {
      return { tracks };
    }
    try {
      const collected = await dispatch(
        collectContainerTracks(container, { signal }),
      );
      return collected.length > 0
        ? { tracks: collected }
        : { errorText: `“${container.title}” has no tracks.` };
    } catch (error) {
      const source = getTrackSource(container, selectMediaServers(getState()));
      return { errorText: describeError(error, source.name) };
    }
  };
}

/**
 * Adds `selection`, `{tracks}` or `{container}`, to the playlist `playlistId`
 * or to a new one called `name`. Resolves with `{playlistId}` or `{errorText}`.
 */
export function addSelectionToPlaylist({
  selection,
  playlistId,
  name,
  signal,
}) {
  return async dispatch => {
    const nameError = playlistId ? null : validateName(name);
    if (nameError) {
      return { errorText: nameError };
    }
    const { tracks, errorText } = await dispatch(
      collectTracks(selection, signal),
    );
    if (errorText) {
      return { errorText };
    }
    const result = await dispatch(
      playlistId
        ? addTracksToPlaylist({ playlistId, tracks })
        : saveTracksAsPlaylist({ name, tracks }),
    );
    const wasCut = selection.container && tracks.length === MAX_TRACK_COUNT;
    if (result.playlistId && wasCut) {
      const text =
        'This playlist is full at 20,000 tracks. Any more were left out.';
      dispatch(showMessage({ text }));
    }
    return result;
  };
}
