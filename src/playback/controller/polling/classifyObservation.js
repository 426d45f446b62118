import {
  estimatePositionSec,
  getDurationSec,
  getOvershootSec,
  includesUri,
  isNearEnd,
  isSelfAdvancing,
  matchesItem,
} from '../session';
import { STALL_TIMEOUT_MS, hasStartTimedOut } from '../timeouts';
import { classifyStop } from './classifyStop';

/**
 * What the device holds beside the current track.
 *
 * @typedef {object} QueuedItems
 * @property {import('../session').DeviceItem[]} upcoming What it plays next, in order.
 * @property {import('../session').DeviceItem[]} others Earlier and replaced items.
 */

/**
 * @typedef {object} Verdict
 * @property {'waiting'|'continuing'|'unconfirmed'|'advanced'|'ended'|'interrupted'|'failed'|'takenOver'} type
 * @property {?import('../session').DeviceItem} [item] The item that the device
 *   moved to, last played ('ended') or stopped in ('interrupted').
 * @property {number} [overdueSec] How long the device has been silent.
 * @property {boolean} [isStillPlaying] The device has not stopped by itself.
 * @property {boolean} [isOutdated] It plays an item that an edit withdrew.
 * @property {boolean} [hasMissedUpcoming] It stopped instead of advancing.
 */

// A device may announce a track over a second early, and the clock may lag by one.
const MAX_ADVANCE_LEAD_SEC = 3;
const OVERRUN_SEC = 3;
const ESTIMATED_OVERRUN_SEC = 10;
const CONFIRMATION_TIMEOUT_MS = 6000;
const RESTART_DETECTION_WINDOW_MS = 11000;
const MIN_RESTART_JUMP_SEC = 3;

/** The verdict for a track that is over although the device has not stopped. */
const FORCED_END = {
  type: 'ended',
  item: null,
  overdueSec: 0,
  isStillPlaying: true,
};

function hasForeignNextUri({ nextUri }, items) {
  return (
    Boolean(nextUri) && !items.some(item => includesUri(item.uris, nextUri))
  );
}

function classifyOtherTrack(session, observation, items) {
  const { status, atMs, uri } = observation;
  if (!session.hasPlayed && includesUri(session.staleUris, uri)) {
    return { type: hasStartTimedOut(session, atMs) ? 'failed' : 'waiting' };
  }
  const item = items.find(candidate => matchesItem(candidate, observation));
  // A device queue whose server is asleep buffers one entry after another.
  const isBuffering =
    status === 'transitioning' &&
    atMs - (session.stoppedAtMs ?? session.observedAtMs) < STALL_TIMEOUT_MS;
  if (item?.deviceEntryId && isBuffering) {
    return { type: 'waiting' };
  }
  if (item) {
    // In mid-track, another controller has loaded the track that we preloaded.
    const isEarly =
      item.deviceEntryId === null &&
      session.reportedDurationSec !== null &&
      getOvershootSec(session, atMs) < -MAX_ADVANCE_LEAD_SEC;
    const isTakenOver = isEarly || hasForeignNextUri(observation, items);
    return isTakenOver ? { type: 'takenOver' } : { type: 'advanced', item };
  }
  if (isSelfAdvancing(session.sourceType) && isNearEnd(session, atMs)) {
    return FORCED_END;
  }
  return { type: 'takenOver' };
}

/** Another controller that loads the same track shows only as a jump to its start. */
function hasRestarted(session, { status, positionSec, atMs }) {
  if (!session.lastUsableReading) {
    return false;
  }
  const elapsedMs = atMs - session.lastUsableReading.atMs;
  return (
    status === 'playing' &&
    session.deviceEntryId === null &&
    session.isConfirmed &&
    atMs >= session.settleUntilMs &&
    elapsedMs <= RESTART_DETECTION_WINDOW_MS &&
    positionSec > 0 &&
    positionSec < session.lastUsableReading.positionSec &&
    positionSec <= elapsedMs / 1000 + 1 &&
    estimatePositionSec(session, atMs) - positionSec > MIN_RESTART_JUMP_SEC
  );
}

/** Wrong metadata must not cut short a track whose position is still moving. */
function hasOverrun(session, { status, positionSec, durationSec, atMs }) {
  if (status !== 'playing' || atMs < session.settleUntilMs) {
    return false;
  }
  const endSec = Math.max(
    durationSec ?? 0,
    getDurationSec(session) ?? Infinity,
  );
  const estimateSec = estimatePositionSec(session, atMs);
  if (!positionSec) {
    return (
      session.isConfirmed &&
      !session.reportedPositionSec &&
      estimateSec > endSec + ESTIMATED_OVERRUN_SEC
    );
  }
  const isStuckAtEnd =
    positionSec === session.reportedPositionSec && positionSec >= endSec - 1;
  return (
    session.isConfirmed &&
    (isStuckAtEnd || durationSec !== null) &&
    (isStuckAtEnd ? estimateSec : positionSec) >= endSec + OVERRUN_SEC
  );
}

function classifyCurrentTrack(session, observation, items) {
  const { status, positionSec, atMs } = observation;
  if (
    hasRestarted(session, observation) ||
    (session.hasPlayed && hasForeignNextUri(observation, [session, ...items]))
  ) {
    return { type: 'takenOver' };
  }
  if (hasOverrun(session, observation)) {
    return { ...FORCED_END, hasMissedUpcoming: true };
  }
  const isFrozen =
    status === session.status &&
    status !== 'paused' &&
    positionSec === session.reportedPositionSec;
  const frozenMs = isFrozen ? atMs - session.progressAtMs : 0;
  const reportsNoPosition =
    status === 'playing' && session.isConfirmed && !positionSec;
  if (frozenMs > STALL_TIMEOUT_MS && !reportsNoPosition) {
    const hasEnded = session.isConfirmed && getOvershootSec(session, atMs) > 0;
    return hasEnded ? FORCED_END : { type: 'failed' };
  }
  const isUnconfirmed =
    status === 'playing' &&
    !session.isConfirmed &&
    frozenMs > CONFIRMATION_TIMEOUT_MS;
  return { type: isUnconfirmed ? 'unconfirmed' : 'continuing' };
}

/**
 * Decides what `observation` means for `session`.
 *
 * @param {import('../session').Session} session
 * @param {import('../session').Observation} observation
 * @param {QueuedItems} queuedItems
 * @returns {Verdict}
 */
export function classifyObservation(session, observation, queuedItems) {
  if (observation.status === 'error') {
    return { type: 'failed' };
  }
  if (observation.status === 'stopped') {
    return classifyStop(session, observation, queuedItems);
  }
  const items = [...queuedItems.upcoming, ...queuedItems.others];
  const isUnidentified = !observation.uri && !observation.deviceEntryId;
  return isUnidentified || matchesItem(session, observation)
    ? classifyCurrentTrack(session, observation, items)
    : classifyOtherTrack(session, observation, items);
}
