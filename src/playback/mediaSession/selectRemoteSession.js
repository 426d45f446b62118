import { createSelector } from '@reduxjs/toolkit';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import {
  selectExternalTrack,
  selectIsPhoneOutput,
  selectIsQueueSuspended,
  selectNowPlayingTrack,
  selectPlaybackStatus,
  selectPosition,
  selectSleepTimer,
} from '../playbackSelectors';

function selectNeedsRemoteSession(state) {
  const isOwnQueue =
    selectExternalTrack(state) === null && !selectIsQueueSuspended(state);
  // The sleep timer has to fire on a locked phone, whoever started the music.
  const hasSleepTimer = selectSleepTimer(state) !== null;
  return !selectIsPhoneOutput(state) && (isOwnQueue || hasSleepTimer);
}

/** `{status, track, deviceName, position}` while the app drives a renderer, otherwise null. */
export const selectRemoteSession = createSelector(
  [
    selectNeedsRemoteSession,
    selectPlaybackStatus,
    selectNowPlayingTrack,
    state => selectActiveDevice(state)?.name,
    selectPosition,
  ],
  (needsSession, status, track, deviceName, position) =>
    needsSession && track && deviceName
      ? { status, track, deviceName, position }
      : null,
);
