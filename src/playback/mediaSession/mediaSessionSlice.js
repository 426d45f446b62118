import { createSlice } from '@reduxjs/toolkit';

const mediaSessionSlice = createSlice({
  name: 'mediaSession',
  initialState: { isSupported: false, hasFailed: false },
  reducers: {
    remoteSessionSupported(state) {
      state.isSupported = true;
    },
    remoteSessionShown(state) {
      state.hasFailed = false;
    },
    remoteSessionFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const mediaSessionReducer = mediaSessionSlice.reducer;
export const {
  remoteSessionFailed,
  remoteSessionShown,
  remoteSessionSupported,
} = mediaSessionSlice.actions;

/** True if the app keeps driving a renderer's queue while the phone is locked. */
export const selectHasBackgroundSession = state =>
  state.mediaSession.isSupported && !state.mediaSession.hasFailed;
