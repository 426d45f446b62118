import { HISTORY_SETTING } from '../../storage/historySettings';
import { trackStarted } from '../playbackActions';
import { selectQueueEntries } from '../playbackSelectors';
import { createHistoryEntry } from './historyEntries';
import {
  historyEntryPlayed,
  historyLoaded,
  historyReducer,
  selectHistoryEntries,
} from './historySlice';

export const historyFeature = {
  reducers: { history: historyReducer },

  start({ dispatch, getState, services: { settingsStorage }, startListening }) {
    dispatch(historyLoaded(settingsStorage.read(HISTORY_SETTING)));

    startListening({
      actionCreator: trackStarted,
      effect({ payload: { track } }) {
        const queuedTracks = selectQueueEntries(getState()).map(
          entry => entry.track,
        );
        const entry = createHistoryEntry(track, queuedTracks);
        if (entry) {
          dispatch(historyEntryPlayed(entry));
        }
      },
    });

    startListening({
      predicate: (action, state, previousState) =>
        selectHistoryEntries(state) !== selectHistoryEntries(previousState),
      effect: () =>
        settingsStorage.write(
          HISTORY_SETTING,
          selectHistoryEntries(getState()),
        ),
    });
  },
};
