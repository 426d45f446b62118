import { devicePreferencesChanged } from '../../../devices/deviceActions';
import { PHONE_DEVICE_ID } from '../../../devices/phoneDevice';
import { queueEnded, trackStarted } from '../../playbackActions';
import { playbackUpdated } from '../../playbackSlice';
import { getSuccessorEntry } from '../../queue/playOrder';
import { findEntry } from '../../queue/queueModel';
import { entrySelected } from '../../queue/queueSlice';
import { stopSession } from '../commands/loadEntry';
import { startPlayback } from '../commands/startPlayback';
import {
  reportGaplessFallback,
  reportMissedAdvance,
} from '../playbackMessages';
import { getPlayerEntry, getQueue } from '../runtime';
import { getDurationSec, getOvershootSec, matchesItem } from '../session';
import { MAX_OVERDUE_SEC, isObservedLate } from '../timeouts';
import { stopsAtTrackEnd } from '../tracks/upcomingEntry';
import { listPassedItems, postponeUnplayedEntries } from './followDevice';

const MIN_PRELOAD_LEAD_MS = 2000;
// A device may announce the next track while the current one still sounds.
const MAX_ANNOUNCEMENT_LEAD_SEC = 1.5;

/** Records that the current entry really plays. */
export function confirmTrack(player) {
  const { runtime, dispatch, deviceId } = player;
  const entry = getPlayerEntry(player);
  if (runtime.missedEntryId === entry.id) {
    // The track is playable, so it was the device that failed to advance.
    const preferences = { isGaplessEnabled: false };
    dispatch(devicePreferencesChanged({ deviceId, preferences }));
    reportGaplessFallback(player);
  }
  runtime.missedEntryId = null;
  runtime.failures = null;
  dispatch(trackStarted({ track: entry.track }));
}

function wasPreloadedInTime({ preload }, nowMs) {
  return (
    preload?.isAcknowledged && nowMs - preload.sentAtMs >= MIN_PRELOAD_LEAD_MS
  );
}

async function waitAtEntry(player, entry, needsStop) {
  player.dispatch(entrySelected(entry.id));
  player.runtime.cue = { entryId: entry.id, positionSec: 0 };
  if (needsStop) {
    await stopSession(player);
  }
  player.runtime.session = null;
}

/** Says whether starting the next track now would surprise the listener. */
function shouldWaitForUser(session, verdict, { status, atMs }) {
  if (verdict.isOutdated) {
    return status === 'paused';
  }
  return verdict.isStillPlaying
    ? isObservedLate(session, atMs)
    : session.isRestored || verdict.overdueSec > MAX_OVERDUE_SEC;
}

/** Moves on after the current entry, or `verdict.item`, has played to its end. */
export async function finishTrack(player, verdict, observation, signal) {
  const { runtime, dispatch } = player;
  const { session } = runtime;
  const { item, isStillPlaying, hasMissedUpcoming } = verdict;
  if (item) {
    postponeUnplayedEntries(player, item);
    dispatch(entrySelected(item.entryId));
    runtime.preload = null;
  }
  runtime.retriedEntryId = null;
  const isLate = shouldWaitForUser(session, verdict, observation);
  // After an absence, another track may be the listener's own choice.
  const keepsPlaying =
    isStillPlaying &&
    isLate &&
    !verdict.isOutdated &&
    !matchesItem(session, observation);
  const needsStop = isStillPlaying && !keepsPlaying;
  const queue = getQueue(player);
  const successor = getSuccessorEntry(queue);
  if (stopsAtTrackEnd(player)) {
    dispatch(playbackUpdated({ sleepTimer: null }));
    await waitAtEntry(player, successor ?? queue.entries[0], needsStop);
  } else if (successor === null) {
    await waitAtEntry(player, queue.entries[0], needsStop);
    dispatch(queueEnded());
  } else if (session.isPausePending) {
    await waitAtEntry(player, successor, isStillPlaying);
  } else if (isLate) {
    await waitAtEntry(player, successor, needsStop);
    if (!keepsPlaying) {
      reportMissedAdvance(player);
    }
  } else {
    const hasMissedPreload =
      hasMissedUpcoming &&
      player.deviceId !== PHONE_DEVICE_ID &&
      wasPreloadedInTime(runtime, observation.atMs);
    runtime.missedEntryId = hasMissedPreload ? runtime.preload.entryId : null;
    dispatch(entrySelected(successor.id));
    await startPlayback(player, { isAutomatic: true }, signal);
  }
}

/** True while the device reports the next URI with the current track's position. */
function isTailAudible(session, { positionSec, atMs }) {
  const overshootSec = getOvershootSec(session, atMs) ?? Infinity;
  const remainingSec = getDurationSec(session) - positionSec;
  return (
    session.status === 'playing' &&
    Math.abs(overshootSec) < MAX_ANNOUNCEMENT_LEAD_SEC &&
    (overshootSec < 0 || remainingSec < MAX_ANNOUNCEMENT_LEAD_SEC)
  );
}

/** Loads the right entry after the device moved to an `item` that an edit withdrew. */
export async function replaceOutdatedTrack(player, item, observation, signal) {
  if (isTailAudible(player.runtime.session, observation)) {
    return;
  }
  const lastPlayedItem = listPassedItems(player, item)
    .filter(({ entryId }) => findEntry(getQueue(player), entryId))
    .pop();
  const verdict = {
    item: lastPlayedItem,
    isStillPlaying: true,
    isOutdated: true,
  };
  await finishTrack(player, verdict, observation, signal);
}
