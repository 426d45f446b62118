import { createAction } from '@reduxjs/toolkit';

/** `{isVisible}`: selects the 1 s or the 5 s poll interval. */
export const nowPlayingVisibilityChanged = createAction(
  'playback/nowPlayingVisibilityChanged',
);

/** `{track}`: the device confirmed that a queued track is playing. */
export const trackStarted = createAction('playback/trackStarted');

/** No entry is left to play. */
export const queueEnded = createAction('playback/queueEnded');
