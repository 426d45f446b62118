import { createAction } from '@reduxjs/toolkit';
import { nowPlayingVisibilityChanged } from './playbackActions';

/** The payload holds the properties of the playback state that changed. */
export const playbackUpdated = createAction('playback/updated');

const INITIAL_STATE = {
  status: 'stopped',
  position: {
    positionSec: 0,
    durationSec: null,
    measuredAtMs: 0,
    isAdvancing: false,
  },
  // What another controller or the streaming source plays, or null.
  externalTrack: null,
  isSuspended: false,
  // Of the output that the transport buttons address.
  outputFeatures: { canSeek: false, canSkip: false },
  // Of the active device.
  deviceFeatures: { hasDeviceQueue: false, sleepMinuteOptions: null },
  // Entries after the current one that the device's own queue holds.
  deviceQueueUpcomingCount: 0,
  sleepTimer: null,
  isNowPlayingVisible: false,
};

export function playbackReducer(state = INITIAL_STATE, action) {
  switch (action.type) {
    case playbackUpdated.type:
      return { ...state, ...action.payload };
    case nowPlayingVisibilityChanged.type:
      return { ...state, isNowPlayingVisible: action.payload.isVisible };
    default:
      return state;
  }
}
