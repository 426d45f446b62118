import { selectMediaServers } from '../devices/deviceSelectors';
import { formatCount } from '../lib/formatting';
import { showMessage } from '../messages/messagesSlice';
import {
  addTracksToQueue,
  playTracks,
  playTracksNext,
} from '../playback/queueThunks';
import { describePlaylistError } from './describePlaylistError';
import {
  getEntryAvailability,
  selectPlaylistContents,
} from './playlistSelectors';

/**
 * Passes the entries whose source is online to `createThunk`. If none is, it
 * passes them all, since resolution may yet find their server.
 */
function queueOnlineEntries(playlistId, createThunk) {
  return async (dispatch, getState, { playlistRepository }) => {
    const contents = selectPlaylistContents(getState(), playlistId);
    let { entries } = contents;
    if (contents.status !== 'ready') {
      try {
        entries = await playlistRepository.listEntries({ playlistId });
      } catch (error) {
        dispatch(showMessage({ text: describePlaylistError(error) }));
        return;
      }
    }
    const servers = selectMediaServers(getState());
    const onlineEntries = entries.filter(
      entry => getEntryAvailability(entry, servers) !== 'offline',
    );
    const queuedEntries = onlineEntries.length > 0 ? onlineEntries : entries;
    const tracks = queuedEntries.map(({ track }) => track);
    dispatch(createThunk({ tracks, isSaved: true }, queuedEntries));

    const skippedCount = entries.length - queuedEntries.length;
    if (skippedCount > 0) {
      const text = `Skipped ${formatCount(skippedCount, 'offline track')}`;
      dispatch(showMessage({ text }));
    }
  };
}

/** Replaces the queue with the playlist, starting at `entryId` when given. */
export function playPlaylist({ playlistId, entryId, shuffle = false }) {
  return queueOnlineEntries(playlistId, (request, entries) => {
    const index = entries.findIndex(({ id }) => id === entryId);
    const startIndex = index >= 0 ? index : null;
    return playTracks({ ...request, startIndex, shuffle });
  });
}

export const playPlaylistNext = playlistId =>
  queueOnlineEntries(playlistId, playTracksNext);

export const addPlaylistToQueue = playlistId =>
  queueOnlineEntries(playlistId, addTracksToQueue);
