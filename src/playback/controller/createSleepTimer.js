import { selectRunsInBackground, selectSleepTimer } from '../playbackSelectors';
import { playbackUpdated } from '../playbackSlice';
import { getControls } from './outputs';
import { reportDeviceError, reportDroppedSleepTimer } from './playbackMessages';

const MINUTE_MS = 60000;

/**
 * @typedef {object} SleepTimer
 * @property {'minutes'|'endOfTrack'} kind 'endOfTrack' is only state, which
 *   the queue obeys.
 * @property {?number} endsAtMs
 * @property {?string} deviceId Set if that device's own timer runs.
 */

/** Uses the device's own timer where it has one; otherwise calls `onExpired`. */
export function createSleepTimer({ dispatch, getState }, getPlayer, onExpired) {
  let timeout = null;

  const getSleepTimer = () => selectSleepTimer(getState());

  function expire() {
    const { deviceId } = getSleepTimer();
    apply(null);
    if (deviceId === null) {
      onExpired();
    }
  }

  /** @param {?SleepTimer} sleepTimer */
  function apply(sleepTimer) {
    clearTimeout(timeout);
    dispatch(playbackUpdated({ sleepTimer }));
    if (sleepTimer?.kind === 'minutes') {
      timeout = setTimeout(expire, sleepTimer.endsAtMs - Date.now());
    }
  }

  /**
   * A timer that ran out while the app was closed or suspended is dropped: the
   * user is back, and may have started other music.
   */
  function restore(sleepTimer) {
    const hasRunOut = (sleepTimer?.endsAtMs ?? Infinity) <= Date.now();
    apply(hasRunOut ? null : sleepTimer);
  }

  /** `request` is `{minutes}`, `{endOfTrack: true}` or null. */
  async function set(request) {
    const player = getPlayer();
    const deviceTimer = getControls(player)?.sleepTimer;
    const minutes = request?.minutes ?? 0;
    const isOnDevice = Boolean(deviceTimer) && minutes > 0;
    if (isOnDevice || getSleepTimer()?.deviceId) {
      if (!deviceTimer) {
        reportDeviceError(player, { code: 'unreachable' });
        return;
      }
      try {
        await deviceTimer.setMinutes(minutes);
      } catch (error) {
        reportDeviceError(player, error);
        return;
      }
    }
    apply(
      request && {
        kind: minutes > 0 ? 'minutes' : 'endOfTrack',
        endsAtMs: minutes > 0 ? Date.now() + minutes * MINUTE_MS : null,
        deviceId: isOnDevice ? player.deviceId : null,
      },
    );
  }

  /** Drops a timer that would not stop the newly active device on a locked phone. */
  function handleDeviceChange() {
    const sleepTimer = getSleepTimer();
    if (sleepTimer?.kind !== 'minutes') {
      return;
    }
    const isEffective =
      sleepTimer.deviceId === null
        ? selectRunsInBackground(getState())
        : sleepTimer.deviceId === getPlayer().deviceId;
    if (!isEffective) {
      apply(null);
      reportDroppedSleepTimer(getPlayer());
    }
  }

  return {
    set,
    restore,
    handleDeviceChange,
    /** Timeouts do not count the time that the phone spends asleep. */
    reschedule: () => restore(getSleepTimer()),
    stop: () => clearTimeout(timeout),
  };
}
