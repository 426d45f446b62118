import { trackTagsUpdated } from '../library/libraryActions';
import {
  trackRelinked,
  trackResolutionFailed,
  trackVerified,
} from '../library/resolution/resolutionActions';
import { createPlaylistRepository } from './createPlaylistRepository';
import { playlistsReducer } from './playlistsSlice';
import { applyTagEdit, saveSnapshotUpdates } from './snapshotThunks';

function start({ dispatch, startListening }) {
  const listenTo = (actionCreator, handlePayload) =>
    startListening({
      actionCreator,
      effect: ({ payload }) => handlePayload(payload),
    });
  const saveUpdate = update => dispatch(saveSnapshotUpdates([update]));

  listenTo(trackRelinked, ({ previousTrack, track }) =>
    saveUpdate({ previousTrack, track, resolutionStatus: 'resolved' }),
  );
  listenTo(trackVerified, ({ track }) =>
    saveUpdate({ previousTrack: track, resolutionStatus: 'resolved' }),
  );
  listenTo(trackResolutionFailed, ({ track, status }) => {
    // An offline server says nothing about its tracks.
    if (status !== 'offline') {
      saveUpdate({ previousTrack: track, resolutionStatus: status });
    }
  });
  listenTo(trackTagsUpdated, edit => dispatch(applyTagEdit(edit)));
}

export const playlistsFeature = {
  reducers: { playlists: playlistsReducer },
  createServices: ({ services }) => ({
    playlistRepository: createPlaylistRepository(services.platform.database),
  }),
  start,
};
