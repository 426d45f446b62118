import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { activeDeviceChanged } from '../../devices/deviceActions';
import { queueEnded } from '../playbackActions';
import {
  selectCurrentEntry,
  selectCurrentIndex,
  selectIsPhoneOutput,
  selectIsQueueSuspended,
  selectPlaybackStatus,
  selectQueueEntries,
  selectRepeat,
} from '../playbackSelectors';

const initialState = {
  hasShownStartWarning: false,
  isWarningDismissed: false,
  wasBackgrounded: false,
};

const phonePlaybackSlice = createSlice({
  name: 'phonePlayback',
  initialState,
  reducers: {
    startWarningShown(state) {
      state.hasShownStartWarning = true;
    },
    phoneWarningDismissed(state) {
      state.isWarningDismissed = true;
    },
    phonePlaybackBackgrounded(state) {
      state.wasBackgrounded = true;
      state.isWarningDismissed = false;
    },
    phonePlaybackRecovered(state) {
      state.wasBackgrounded = false;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(queueEnded, activeDeviceChanged),
      () => initialState,
    ),
});

export const {
  startWarningShown,
  phoneWarningDismissed,
  phonePlaybackBackgrounded,
  phonePlaybackRecovered,
} = phonePlaybackSlice.actions;
export const phonePlaybackReducer = phonePlaybackSlice.reducer;

export const selectHasShownStartWarning = state =>
  state.phonePlayback.hasShownStartWarning;
export const selectWasBackgrounded = state =>
  state.phonePlayback.wasBackgrounded;

const selectHasRemainingPhoneTracks = createSelector(
  [selectQueueEntries, selectCurrentIndex, selectRepeat],
  (entries, currentIndex, repeat) =>
    entries.some(
      ({ track }, index) =>
        track.sourceType === 'phone' &&
        (index >= currentIndex || repeat === 'all'),
    ),
);

/** True if a renderer needs this phone's server for the rest of the queue. */
export const selectDependsOnPhoneServer = state =>
  !selectIsPhoneOutput(state) &&
  !selectIsQueueSuspended(state) &&
  selectHasRemainingPhoneTracks(state);

export const selectIsPlaybackInProgress = state =>
  ['playing', 'paused', 'transitioning'].includes(selectPlaybackStatus(state));

/**
 * @returns {'mayStop'|'stopped'|null} 'stopped' if a phone track stopped on the
 *   renderer after the app went to the background.
 */
export function selectPhonePlaybackWarning(state) {
  if (!selectDependsOnPhoneServer(state)) {
    return null;
  }
  if (selectIsPlaybackInProgress(state)) {
    return state.phonePlayback.isWarningDismissed ? null : 'mayStop';
  }
  const hasStopped =
    selectWasBackgrounded(state) &&
    selectPlaybackStatus(state) !== 'unknown' &&
    selectCurrentEntry(state)?.track.sourceType === 'phone';
  return hasStopped ? 'stopped' : null;
}
