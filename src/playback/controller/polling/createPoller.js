import { pollFailed, pollSucceeded } from '../../../devices/deviceActions';
import { selectIsAppActive } from '../../../devices/deviceSelectors';
import { refreshDeviceStatus } from '../../../devices/statusThunks';
import { selectIsNowPlayingVisible } from '../../playbackSelectors';
import { raceWithSignal } from '../createTaskQueue';
import { getControls, getObservedSourceType, getOutput } from '../outputs';
import {
  handleObservation,
  releaseUnavailableInput,
} from '../reconciliation/handleObservation';
import { listQueuedItems } from '../runtime';
import {
  DEFAULT_POLL_INTERVAL_MS,
  NOW_PLAYING_POLL_INTERVAL_MS,
  getExtraPollDelayMs,
} from './pollDelay';
import { readObservation } from './readObservation';

const DEFERRED_START_POLL_DELAY_MS = 1000;

/** Resolves with whether the output answered. */
async function pollOutput(player, signal) {
  const { runtime } = player;
  if (runtime.isLoading) {
    return true;
  }
  try {
    await releaseUnavailableInput(player, signal);
    const sourceType = getObservedSourceType(player);
    const observation = await raceWithSignal(
      readObservation(player, sourceType),
      signal,
    );
    await handleObservation(player, observation, signal);
    return true;
  } catch (error) {
    // An error without a code is a defect, not a device failure.
    if (error.code === 'aborted' || typeof error.code !== 'string') {
      throw error;
    }
    runtime.session &&= { ...runtime.session, wasUnreachable: true };
    runtime.isMirrorVerified = false;
    return false;
  }
}

/**
 * Polls the device at the regular interval, at the expected end of a track and
 * on each of its events. Only regular polls count toward a lost connection.
 *
 * @param {import('../runtime').Player} player
 * @param {() => void} onPolled
 */
export function createPoller(player, onPolled) {
  const { runtime, deviceId, dispatch, getState } = player;
  let timer = null;
  let regularPollAtMs = -Infinity;
  let isPolling = false;
  let isPollRequested = false;
  let isStopped = false;
  let subscription = null;

  const getIntervalMs = () =>
    selectIsNowPlayingVisible(getState()) && selectIsAppActive(getState())
      ? NOW_PLAYING_POLL_INTERVAL_MS
      : DEFAULT_POLL_INTERVAL_MS;

  const getPolledOutput = () =>
    isStopped ? null : getOutput(player, getObservedSourceType(player));

  function isPollingNeeded() {
    const isInUse =
      selectIsAppActive(getState()) ||
      runtime.session !== null ||
      runtime.deferredStartUntilMs !== null;
    return !isStopped && isInUse && (getPolledOutput() || getControls(player));
  }

  function followOutputEvents() {
    const output = getPolledOutput();
    if (subscription?.output !== output) {
      subscription?.unsubscribe?.();
      subscription = { output, unsubscribe: output?.subscribe?.(pollNow) };
    }
  }

  function getDelayMs() {
    const nowMs = Date.now();
    const { session, deferredStartUntilMs } = runtime;
    const advancesByItself =
      session !== null && listQueuedItems(runtime).upcoming.length > 0;
    return Math.min(
      isPollRequested
        ? 0
        : Math.max(0, regularPollAtMs + getIntervalMs() - nowMs),
      getIntervalMs(),
      getExtraPollDelayMs(session, advancesByItself, nowMs),
      deferredStartUntilMs === null ? Infinity : DEFERRED_START_POLL_DELAY_MS,
    );
  }

  /** Recomputes the time of the next poll. */
  function reschedule() {
    clearTimeout(timer);
    followOutputEvents();
    if (!isPolling && isPollingNeeded()) {
      timer = setTimeout(poll, getDelayMs());
    }
  }

  const runOutputPoll = () =>
    getPolledOutput()
      ? player.tasks.run(signal => pollOutput(player, signal))
      : undefined;

  async function runRegularPoll() {
    regularPollAtMs = Date.now();
    const hasOutput = getPolledOutput() !== null;
    const statusRequest = dispatch(refreshDeviceStatus()).then(
      () => true,
      () => false,
    );
    const hasOutputAnswered = await runOutputPoll();
    // In standby, a device may answer only through its power control.
    const hasAnswered =
      hasOutputAnswered ||
      ((!hasOutput || Boolean(getControls(player)?.power)) &&
        (await statusRequest));
    if (hasAnswered) {
      dispatch(pollSucceeded({ deviceId }));
    } else if (hasOutputAnswered === false || !hasOutput) {
      dispatch(pollFailed({ deviceId }));
    }
  }

  async function poll() {
    isPolling = true;
    isPollRequested = false;
    try {
      const elapsedMs = Date.now() - regularPollAtMs;
      const isRegular = elapsedMs >= getIntervalMs() || elapsedMs < 0;
      await (isRegular ? runRegularPoll() : runOutputPoll());
    } finally {
      isPolling = false;
      reschedule();
    }
    onPolled();
  }

  function pollNow() {
    isPollRequested = true;
    reschedule();
  }

  /** Like `pollNow`, and also reads power, input and volume. */
  function refreshNow() {
    regularPollAtMs = -Infinity;
    reschedule();
  }

  function stop() {
    isStopped = true;
    reschedule();
  }

  return { reschedule, pollNow, refreshNow, stop };
}
