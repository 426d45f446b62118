import { getOvershootSec } from '../session';

export const NOW_PLAYING_POLL_INTERVAL_MS = 1000;
export const DEFAULT_POLL_INTERVAL_MS = 5000;

const UNSETTLED_POLL_DELAY_MS = 300;
const TRACK_END_POLL_DELAY_MS = 60;
const OVERRUN_POLL_DELAY_MS = 1000;
// The estimate can lag by up to a second when positions are whole seconds.
const TRACK_END_LEAD_SEC = 0.6;
const TRACK_END_WINDOW_SEC = 1.5;
const OVERRUN_WINDOW_SEC = 15;

function getTrackEndDelayMs(overshootSec, advancesByItself) {
  // A device that advances by itself is read once before the change, so that a
  // restart at that moment repeats nothing, and then only after it.
  const isReadAfterChange =
    advancesByItself && overshootSec >= -TRACK_END_LEAD_SEC;
  const windowStartSec = isReadAfterChange ? 0.1 : -TRACK_END_LEAD_SEC;
  const windowDelayMs = advancesByItself
    ? UNSETTLED_POLL_DELAY_MS
    : TRACK_END_POLL_DELAY_MS;
  if (overshootSec < windowStartSec) {
    const delayMs = (windowStartSec - overshootSec) * 1000;
    return Math.max(delayMs, TRACK_END_POLL_DELAY_MS);
  }
  if (overshootSec < TRACK_END_WINDOW_SEC) {
    return windowDelayMs;
  }
  return overshootSec < OVERRUN_WINDOW_SEC ? OVERRUN_POLL_DELAY_MS : Infinity;
}

/**
 * Returns the delay until `session` needs a poll in addition to the regular
 * ones, or Infinity.
 */
export function getExtraPollDelayMs(session, advancesByItself, nowMs) {
  if (session === null || session.status === 'paused') {
    return Infinity;
  }
  const overshootSec = getOvershootSec(session, nowMs);
  const trackEndDelayMs =
    overshootSec === null
      ? OVERRUN_POLL_DELAY_MS
      : getTrackEndDelayMs(overshootSec, advancesByItself);
  const isUnsettled =
    !session.isConfirmed ||
    session.earlySeek !== null ||
    session.status === 'transitioning' ||
    session.stoppedAtMs !== null;
  const delayMs = Math.min(
    trackEndDelayMs,
    isUnsettled ? UNSETTLED_POLL_DELAY_MS : Infinity,
  );
  return session.wasUnreachable
    ? Math.max(delayMs, OVERRUN_POLL_DELAY_MS)
    : delayMs;
}
