import {
  estimatePositionSec,
  getDurationSec,
  getOvershootSec,
  includesUri,
  isNearEnd,
  isSelfAdvancing,
  matchesItem,
} from '../session';
import { MAX_OBSERVATION_GAP_MS, hasStartTimedOut } from '../timeouts';

// Devices report a short stop between two gapless tracks, and while another
// controller replaces the track.
const STOP_DEBOUNCE_MS = 600;
const PROMPT_OBSERVATION_SEC = 3;
const MAX_FAILED_START_SEC = 2.5;
const POSITION_TOLERANCE_SEC = 3;
const CLOCK_TOLERANCE_SEC = 1.5;

const createEndedVerdict = (item, overdueSec) => ({
  type: 'ended',
  item,
  overdueSec: Math.max(0, overdueSec),
});

function classifyStopBeforeStart(session, { atMs }) {
  const durationSec = getDurationSec(session) ?? Infinity;
  const unobservedSec = (atMs - session.observedAtMs) / 1000;
  if (session.isPlayAcknowledged && unobservedSec >= durationSec) {
    return createEndedVerdict(null, unobservedSec - durationSec);
  }
  return { type: hasStartTimedOut(session, atMs) ? 'failed' : 'waiting' };
}

/**
 * Looks for evidence against what the clock suggests after a period without
 * readings, which is that the track played to its end.
 */
function wasCutOffUnobserved(session, { uri, positionSec, atMs }) {
  const hasRebooted = session.wasUnreachable && !uri && !positionSec;
  if (hasRebooted && session.deviceEntryId === null) {
    return true;
  }
  if (atMs - session.observedAtMs <= MAX_OBSERVATION_GAP_MS) {
    return false;
  }
  const isStoppedInMidTrack =
    includesUri(session.uris, uri) &&
    positionSec > 0 &&
    positionSec < getDurationSec(session) - POSITION_TOLERANCE_SEC;
  // The phone serves no files while the app is suspended.
  return isStoppedInMidTrack || session.sourceType === 'phone';
}

function hasFinishedUpcoming(session, observation, queuedItems, remainingSec) {
  const { upcoming, others } = queuedItems;
  const lastItem = upcoming[upcoming.length - 1];
  // A device whose server is asleep runs through its queue in no time.
  if (remainingSec > 1 + upcoming.length / 4) {
    return false;
  }
  if (matchesItem(lastItem, observation)) {
    return true;
  }
  if (session.deviceEntryId === null) {
    return lastItem.isAcknowledged && !observation.uri && !observation.nextUri;
  }
  // At the end of its queue, a device rewinds to the first entry or to none.
  if (matchesItem(session, observation)) {
    return others.length === 0;
  }
  return !upcoming.some(item => matchesItem(item, observation));
}

function classifyStopAfterEnd(session, observation, queuedItems, overshootSec) {
  const { upcoming } = queuedItems;
  if (upcoming.length === 0) {
    return createEndedVerdict(null, overshootSec);
  }
  const remainingSec = upcoming.reduce(
    (sumSec, item) => sumSec + (item.durationSec ?? Infinity),
    -overshootSec,
  );
  if (hasFinishedUpcoming(session, observation, queuedItems, remainingSec)) {
    return createEndedVerdict(upcoming[upcoming.length - 1], -remainingSec);
  }
  const isPrompt = overshootSec <= PROMPT_OBSERVATION_SEC;
  const item = upcoming.find(candidate => matchesItem(candidate, observation));
  if (item && !isPrompt) {
    return { type: 'interrupted', item };
  }
  return {
    ...createEndedVerdict(null, overshootSec),
    hasMissedUpcoming:
      isPrompt &&
      overshootSec > -CLOCK_TOLERANCE_SEC &&
      !session.wasUnreachable,
  };
}

function classifySettledStop(session, observation, queuedItems) {
  const stoppedAtMs = session.stoppedAtMs ?? observation.atMs;
  const items = [...queuedItems.upcoming, ...queuedItems.others];
  const item = items.find(candidate => matchesItem(candidate, observation));
  const holdsForeignUri =
    observation.uri &&
    session.deviceEntryId === null &&
    !isSelfAdvancing(session.sourceType) &&
    !item &&
    !matchesItem(session, observation);
  if (holdsForeignUri) {
    return { type: 'takenOver' };
  }
  if (session.status === 'paused') {
    return { type: 'interrupted', item: item ?? null };
  }
  if (!isNearEnd(session, stoppedAtMs)) {
    const hasFailedToStart =
      !session.isConfirmed &&
      estimatePositionSec(session, stoppedAtMs) < MAX_FAILED_START_SEC;
    return hasFailedToStart
      ? { type: 'failed' }
      : { type: 'interrupted', item: null };
  }
  if (wasCutOffUnobserved(session, observation)) {
    return { type: 'interrupted', item: item ?? null };
  }
  const overshootSec =
    getOvershootSec(session, stoppedAtMs) ??
    (stoppedAtMs - session.observedAtMs) / 1000;
  return classifyStopAfterEnd(session, observation, queuedItems, overshootSec);
}

/**
 * A stopped device has reached the end of a track, was stopped by someone
 * else, has restarted, or never started.
 *
 * @returns {import('./classifyObservation').Verdict}
 */
export function classifyStop(session, observation, queuedItems) {
  if (!session.hasPlayed) {
    return classifyStopBeforeStart(session, observation);
  }
  const verdict = classifySettledStop(session, observation, queuedItems);
  const stoppedMs =
    observation.atMs - (session.stoppedAtMs ?? observation.atMs);
  const needsDebounce = verdict.type !== 'ended' || verdict.hasMissedUpcoming;
  if (needsDebounce && stoppedMs < STOP_DEBOUNCE_MS) {
    return { type: 'waiting' };
  }
  return verdict.type === 'ended'
    ? { ...verdict, overdueSec: verdict.overdueSec + stoppedMs / 1000 }
    : verdict;
}
