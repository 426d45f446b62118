import { createSelector } from '@reduxjs/toolkit';
import {
  selectActiveDevice,
  selectActiveDeviceId,
  selectConnectionStatus,
  selectDeviceById,
} from '../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../devices/phoneDevice';
import { isRemovable } from '../library/containerKinds';
import { getLockAdvice } from './lockAdvice';
import { selectHasBackgroundSession } from './mediaSession/mediaSessionSlice';
import { getNextEntry } from './queue/playOrder';
import { getCurrentEntry } from './queue/queueModel';

const APP_SLEEP_MINUTE_OPTIONS = [15, 30, 45, 60, 90];

export const selectQueue = state => state.queue;
export const selectQueueEntries = state => state.queue.entries;
export const selectCurrentIndex = state => state.queue.currentIndex;
export const selectCurrentEntry = state => getCurrentEntry(state.queue);
export const selectRepeat = state => state.queue.repeat;
export const selectIsShuffled = state => state.queue.unshuffledIds !== null;

/** `{positionSec, durationSec, measuredAtMs, isAdvancing}` for interpolation. */
export const selectPosition = state => state.playback.position;

/** `{kind: 'minutes'|'endOfTrack', endsAtMs}`, or null. */
export const selectSleepTimer = state => state.playback.sleepTimer;

export const selectIsNowPlayingVisible = state =>
  state.playback.isNowPlayingVisible;

/** What another controller or the streaming source plays, or null. */
export const selectExternalTrack = state => state.playback.externalTrack;

export const selectNowPlayingTrack = state =>
  selectExternalTrack(state) ?? selectCurrentEntry(state)?.track ?? null;

export const selectIsQueueSuspended = state =>
  state.playback.isSuspended && state.queue.entries.length > 0;

/** @returns {'stopped'|'playing'|'paused'|'transitioning'|'error'|'unknown'} */
export const selectPlaybackStatus = state =>
  selectConnectionStatus(state) === 'unreachable'
    ? 'unknown'
    : state.playback.status;

export const selectIsPhoneOutput = state =>
  selectActiveDeviceId(state) === PHONE_DEVICE_ID;

/** True if the app's timers and requests keep running while the phone is locked. */
export const selectRunsInBackground = state =>
  selectIsPhoneOutput(state) || selectHasBackgroundSession(state);

export const selectStopsAtTrackEnd = state =>
  selectSleepTimer(state)?.kind === 'endOfTrack';

/** Says why the current track cannot move to `deviceId`; null if it can. */
export function selectMoveRestriction(state, deviceId) {
  const track = selectCurrentEntry(state)?.track;
  if (!track || !isRemovable(track) || track.serverId === deviceId) {
    return null;
  }
  const deviceName = selectDeviceById(state, track.serverId)?.name;
  return `“${track.title}” plays only on ${deviceName ?? 'its own device'}.`;
}

const selectIsControllable = state =>
  selectActiveDeviceId(state) !== null &&
  selectPlaybackStatus(state) !== 'unknown' &&
  selectNowPlayingTrack(state) !== null;

export const selectTransportCapabilities = createSelector(
  [
    selectIsControllable,
    state => selectExternalTrack(state) !== null,
    state => getNextEntry(state.queue) !== null,
    state => selectPosition(state).durationSec !== null,
    state => state.playback.outputFeatures,
  ],
  (isControllable, isExternal, hasNextEntry, hasDuration, features) => ({
    canPlayPause: isControllable,
    canSeek: isControllable && hasDuration && features.canSeek,
    canSkipNext:
      isControllable && (isExternal ? features.canSkip : hasNextEntry),
    canSkipPrevious: isControllable && (!isExternal || features.canSkip),
  }),
);

/** `{canLock, text}`, or null when the queue is empty or no device is active. */
export const selectLockAdvice = createSelector(
  [
    selectQueue,
    state => selectActiveDevice(state)?.name ?? null,
    selectIsPhoneOutput,
    selectStopsAtTrackEnd,
    selectHasBackgroundSession,
    state => state.playback.deviceFeatures.hasDeviceQueue,
    state => state.playback.deviceQueueUpcomingCount,
  ],
  (
    queue,
    deviceName,
    isPhoneOutput,
    stopsAtTrackEnd,
    hasBackgroundSession,
    hasDeviceQueue,
    deviceQueueUpcomingCount,
  ) =>
    getLockAdvice({
      queue,
      deviceName,
      isPhoneOutput,
      stopsAtTrackEnd,
      hasBackgroundSession,
      hasDeviceQueue,
      deviceQueueUpcomingCount,
    }),
);

/** Lists only the timers that fire while the phone is locked. */
export const selectSleepTimerOptions = createSelector(
  [
    selectRunsInBackground,
    state => state.playback.deviceFeatures.sleepMinuteOptions,
    state =>
      selectExternalTrack(state)
        ? null
        : (selectCurrentEntry(state)?.track.sourceType ?? null),
  ],
  (runsInBackground, deviceMinuteOptions, sourceType) => ({
    minuteOptions:
      deviceMinuteOptions ?? (runsInBackground ? APP_SLEEP_MINUTE_OPTIONS : []),
    // A server track stops by itself when nothing is preloaded; a disc or a
    // USB directory plays on until the app stops it.
    canStopAtTrackEnd:
      sourceType === 'networkServer' ||
      (sourceType !== null && runsInBackground),
  }),
);
