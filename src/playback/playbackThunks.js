import { selectActiveDeviceId } from '../devices/deviceSelectors';
import { activateDevice } from '../devices/deviceThunks';
import {
  selectExternalTrack,
  selectPlaybackStatus,
  selectQueue,
} from './playbackSelectors';
import { getNextEntry, getPreviousEntry } from './queue/playOrder';
import { playQueueEntry } from './queueThunks';

// Later than this into a track, Previous restarts it.
const RESTART_THRESHOLD_SEC = 3;

export const togglePlayPause =
  () =>
  (dispatch, getState, { playbackController }) => {
    const status = selectPlaybackStatus(getState());
    return status === 'playing' || status === 'transitioning'
      ? playbackController.pause()
      : playbackController.play();
  };

export const skipToNext =
  () =>
  async (dispatch, getState, { playbackController }) => {
    const nextEntry = getNextEntry(selectQueue(getState()));
    if (selectExternalTrack(getState())) {
      await playbackController.skipExternalTrack('skipNext');
    } else if (nextEntry) {
      await dispatch(playQueueEntry(nextEntry.id));
    }
  };

export const skipToPrevious =
  () =>
  async (dispatch, getState, { playbackController }) => {
    const previousEntry = getPreviousEntry(selectQueue(getState()));
    const isNearStart =
      playbackController.getPositionSec() <= RESTART_THRESHOLD_SEC;
    if (selectExternalTrack(getState())) {
      await playbackController.skipExternalTrack('skipPrevious');
    } else if (previousEntry && isNearStart) {
      await dispatch(playQueueEntry(previousEntry.id));
    } else {
      await playbackController.playCurrentEntry();
    }
  };

export const seekTo =
  positionSec =>
  (dispatch, getState, { playbackController }) =>
    playbackController.seek(positionSec);

/** Takes the device back and continues where the queue was interrupted. */
export const resumeQueue =
  () =>
  (dispatch, getState, { playbackController }) =>
    playbackController.playCurrentEntry({
      positionSec: playbackController.getPositionSec(),
    });

/** Stops the active device and continues on `deviceId` at the same position. */
export const moveQueueToDevice =
  deviceId =>
  async (dispatch, getState, { playbackController }) => {
    if (deviceId === selectActiveDeviceId(getState())) {
      return;
    }
    const wasPlaying = playbackController.isQueuePlaying();
    const positionSec = playbackController.getPositionSec();
    await playbackController.cueCurrentEntry({ positionSec });
    await dispatch(activateDevice(deviceId));
    if (wasPlaying) {
      await playbackController.playCurrentEntry({ positionSec });
    }
  };

/** `request` is `{minutes}`, `{endOfTrack: true}`, or null to cancel. */
export const setSleepTimer =
  request =>
  (dispatch, getState, { playbackController }) =>
    playbackController.setSleepTimer(request);
