/** How long a device may take to start, or stay at one position. */
export const STALL_TIMEOUT_MS = 30000;

/** After a longer silence, starting the next track would surprise the user. */
export const MAX_OVERDUE_SEC = 20;

/** A longer interval between two readings means that the app was not running. */
export const MAX_OBSERVATION_GAP_MS = 10000;

const ACKNOWLEDGED_START_TIMEOUT_MS = 4000;

/** Some devices answer Play only once audio has started, or not at all. */
export function hasStartTimedOut(session, nowMs) {
  const timeoutMs = session.isPlayAcknowledged
    ? ACKNOWLEDGED_START_TIMEOUT_MS
    : STALL_TIMEOUT_MS;
  return nowMs - session.startedAtMs > timeoutMs;
}

/** True for the first reading after a restart or a long time out of touch. */
export function isObservedLate(session, nowMs) {
  return (
    session.isRestored || nowMs - session.observedAtMs > MAX_OVERDUE_SEC * 1000
  );
}
