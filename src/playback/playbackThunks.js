import {
  selectActiveDeviceId,
  selectDeviceById,
} from '../devices/deviceSelectors';
import { activateDevice } from '../devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../devices/phoneDevice';
import { describeError } from '../messages/describeError';
import { showMessage } from '../messages/messagesSlice';
import { isNoResponseError } from './controller/outputs';
import {
  selectExternalTrack,
  selectMoveRestriction,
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

/** Resolves with the reason why the music cannot move to `deviceId`, or null. */
async function findMoveObstacle(state, deviceRegistry, deviceId) {
  const restriction = selectMoveRestriction(state, deviceId);
  if (restriction !== null || deviceId === PHONE_DEVICE_ID) {
    return restriction;
  }
  const controls = await deviceRegistry.connectDevice(deviceId);
  // In standby, a device may answer only through its power control.
  const request = controls?.power?.getPower() ?? controls?.output.getStatus();
  const isReachable = await request?.then(
    () => true,
    error => !isNoResponseError(error),
  );
  const { name } = selectDeviceById(state, deviceId);
  return isReachable ? null : describeError({ code: 'unreachable' }, name);
}

/**
 * Stops the active device and continues on `deviceId` at the same position.
 * Choosing yet another device meanwhile abandons the move.
 */
export const moveQueueToDevice =
  deviceId =>
  async (dispatch, getState, { deviceRegistry, playbackController }) => {
    const sourceDeviceId = selectActiveDeviceId(getState());
    const isAbandoned = () =>
      selectActiveDeviceId(getState()) !== sourceDeviceId;
    if (deviceId === sourceDeviceId) {
      return;
    }
    const obstacle = await findMoveObstacle(
      getState(),
      deviceRegistry,
      deviceId,
    );
    if (isAbandoned()) {
      return;
    }
    if (obstacle !== null) {
      dispatch(showMessage({ text: obstacle }));
      return;
    }
    const wasPlaying = playbackController.isQueuePlaying();
    await playbackController.cueCurrentEntry({
      positionSec: playbackController.getPositionSec(),
    });
    if (!isAbandoned()) {
      // The device becomes active at once; only its connection is awaited.
      await Promise.all([
        dispatch(activateDevice(deviceId)),
        wasPlaying && dispatch(resumeQueue()),
      ]);
    }
  };

/** `request` is `{minutes}`, `{endOfTrack: true}`, or null to cancel. */
export const setSleepTimer =
  request =>
  (dispatch, getState, { playbackController }) =>
    playbackController.sleepTimer.set(request);
