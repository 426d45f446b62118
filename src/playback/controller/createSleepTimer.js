import { selectSleepTimer } from '../playbackSelectors';
import { playbackUpdated } from '../playbackSlice';
import { getControls } from './outputs';
import { reportDeviceError } from './playbackMessages';

const MINUTE_MS = 60000;

/**
 * Uses the device's own timer where it has one; otherwise calls `onExpired`.
 * The end-of-track timer is only state, which the queue obeys.
 */
export function createSleepTimer({ dispatch, getState }, onExpired) {
  let timer = null;

  /** Shows `sleepTimer`, and removes it when it has run out. */
  function apply(sleepTimer) {
    clearTimeout(timer);
    dispatch(playbackUpdated({ sleepTimer }));
    if (sleepTimer?.kind === 'minutes') {
      timer = setTimeout(() => {
        apply(null);
        if (sleepTimer.deviceId === null) {
          onExpired();
        }
      }, sleepTimer.endsAtMs - Date.now());
    }
  }

  /** `request` is `{minutes}`, `{endOfTrack: true}` or null. */
  async function set(player, request) {
    const deviceTimer = getControls(player)?.sleepTimer;
    const minutes = request?.minutes ?? 0;
    const isOnDevice = Boolean(deviceTimer) && minutes > 0;
    try {
      if (isOnDevice || selectSleepTimer(getState())?.deviceId) {
        await deviceTimer?.setMinutes(minutes);
      }
    } catch (error) {
      reportDeviceError(player, error);
      return;
    }
    apply(
      request && {
        kind: minutes > 0 ? 'minutes' : 'endOfTrack',
        endsAtMs: minutes > 0 ? Date.now() + minutes * MINUTE_MS : null,
        deviceId: isOnDevice ? player.deviceId : null,
      },
    );
  }

  return { set, apply, stop: () => clearTimeout(timer) };
}
