import { devicePreferencesChanged } from '../../devices/deviceActions';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { queueEnded, trackStarted } from '../playbackActions';
import { playbackUpdated } from '../playbackSlice';
import { getSuccessorEntry } from '../queue/playOrder';
import { findEntry, findEntryIndex } from '../queue/queueModel';
import { entryMoved, entrySelected } from '../queue/queueSlice';
import { FORCED_END } from './classifyObservation';
import { stopSession } from './loadEntry';
import {
  reportFailedTrack,
  reportGaplessFallback,
  reportMissedAdvance,
  reportSkippedEntries,
} from './playbackMessages';
import { cueAt, getPlayerEntry, getQueue, listQueuedItems } from './runtime';
import {
  applyObservation,
  createDeviceItem,
  createSession,
  getOvershootSec,
  includesUri,
  isNearEnd,
  isSelfAdvancing,
  matchesItem,
} from './session';
import { startPlayback } from './startPlayback';
import { MAX_OVERDUE_SEC } from './timeouts';
import { getUpcomingEntry, stopsAtTrackEnd } from './upcomingEntry';

const MIN_PRELOAD_LEAD_MS = 2000;
const MAX_CARRIED_OVERSHOOT_SEC = 3;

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

/** Opens a session for an `item` that the device is already playing. */
export function adoptItem(player, item, observation) {
  const { runtime } = player;
  const { atMs, nextUri } = observation;
  const previous = runtime.session;
  const overshootSec =
    (previous && getOvershootSec(previous, atMs)) ?? Infinity;
  // Around the change, a device may still report the previous track's position.
  const isJustChanged = Math.abs(overshootSec) <= MAX_CARRIED_OVERSHOOT_SEC;
  player.dispatch(entrySelected(item.entryId));
  const { sourceType } = getPlayerEntry(player).track;
  const session = createSession(item, sourceType, atMs, {
    status: 'playing',
    hasPlayed: true,
    ...(isJustChanged ? { positionSec: overshootSec } : { settleUntilMs: 0 }),
  });
  Object.assign(runtime, {
    session: applyObservation(session, observation),
    inputSourceType: sourceType,
    preload: null,
    replacedItems: [],
    isNextUriEmpty: nextUri === null,
    retriedEntryId: null,
    external: null,
    isSuspended: false,
    hasError: false,
    deferredStartUntilMs: null,
  });
}

/** Finds the queued track that a disc or USB player has reached by itself. */
function findSelfAdvancedEntry(player, session, observation) {
  const { entries, currentIndex, repeat } = getQueue(player);
  if (repeat === 'one' || stopsAtTrackEnd(player)) {
    return null;
  }
  const isLate = getOvershootSec(session, observation.atMs) > MAX_OVERDUE_SEC;
  const candidates = entries.slice(
    currentIndex + 1,
    isLate ? entries.length : currentIndex + 2,
  );
  for (const entry of candidates) {
    if (entry.track.sourceType !== session.sourceType) {
      return null;
    }
    if (includesUri([entry.track.uri ?? ''], observation.uri)) {
      return entry;
    }
  }
  return null;
}

function wasPreloadedInTime({ preload }, nowMs) {
  return (
    preload?.isAcknowledged && nowMs - preload.sentAtMs >= MIN_PRELOAD_LEAD_MS
  );
}

/** Lists the items that the device has played or passed on its way to `item`. */
function listPassedItems({ runtime }, item) {
  const { upcoming } = listQueuedItems(runtime);
  return upcoming.slice(0, Math.max(upcoming.indexOf(item), 0));
}

/** Moves the entries that an undelivered edit put before `item` to after it. */
function postponeUnplayedEntries(player, item) {
  const queue = getQueue(player);
  const itemIndex = findEntryIndex(queue, item.entryId);
  const passedIds = new Set(
    listPassedItems(player, item).map(({ entryId }) => entryId),
  );
  const unplayedEntries = queue.entries
    .slice(queue.currentIndex + 1, Math.max(itemIndex, 0))
    .filter(
      entry =>
        !passedIds.has(entry.id) && !player.preparer.isUnavailable(entry),
    );
  for (const { id } of unplayedEntries) {
    player.dispatch(entryMoved({ entryId: id, toIndex: itemIndex }));
  }
}

/** A device queue passes over a file that it cannot play without saying so. */
function reportPassedFailures(player, item, observation) {
  const passedItems = listPassedItems(player, item);
  const overshootSec = getOvershootSec(
    player.runtime.session,
    observation.atMs,
  );
  const passedSec = passedItems.reduce(
    (sum, passed) => sum + passed.durationSec,
    0,
  );
  const entry = findEntry(getQueue(player), passedItems[0]?.entryId);
  if (entry && overshootSec - observation.positionSec < passedSec / 2) {
    reportFailedTrack(player, entry.track);
  }
}

async function stopAtEntry(player, entry, isStillPlaying) {
  player.dispatch(entrySelected(entry.id));
  player.runtime.cue = { entryId: entry.id, positionSec: 0 };
  if (isStillPlaying) {
    await stopSession(player);
  }
  player.runtime.session = null;
}

/** Moves on after the current entry, or `verdict.item`, has played to its end. */
export async function finishTrack(player, verdict, observation, signal) {
  const { runtime, dispatch } = player;
  const { session } = runtime;
  const { item, overdueSec, isStillPlaying, hasMissedUpcoming } = verdict;
  if (isSelfAdvancing(session.sourceType) && isStillPlaying) {
    const entry = findSelfAdvancedEntry(player, session, observation);
    if (entry && !matchesItem(session, observation)) {
      adoptItem(player, createDeviceItem(entry.id, entry.track), observation);
      return;
    }
  }
  if (item) {
    postponeUnplayedEntries(player, item);
    dispatch(entrySelected(item.entryId));
    runtime.preload = null;
  }
  runtime.retriedEntryId = null;
  const queue = getQueue(player);
  const successor = getSuccessorEntry(queue);
  if (stopsAtTrackEnd(player)) {
    dispatch(playbackUpdated({ sleepTimer: null }));
    await stopAtEntry(player, successor ?? queue.entries[0], isStillPlaying);
  } else if (successor === null) {
    await stopAtEntry(player, queue.entries[0], isStillPlaying);
    dispatch(queueEnded());
  } else if (
    !isStillPlaying &&
    (overdueSec > MAX_OVERDUE_SEC || session.isRestored)
  ) {
    dispatch(entrySelected(successor.id));
    cueAt(player, 0);
    reportMissedAdvance(player);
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

/**
 * Follows the device to `item`, unless an edit just before the change has made
 * another entry the next one.
 */
export async function followDevice(player, item, observation, signal) {
  const { runtime } = player;
  const { entry, skippedEntries } = getUpcomingEntry(player);
  const [deviceSuccessor] = listQueuedItems(runtime).upcoming;
  const wasSuccessor = [deviceSuccessor, ...runtime.replacedItems].some(
    successor => successor && matchesItem(successor, observation),
  );
  const isNaturalChange =
    item.deviceEntryId === null || isNearEnd(runtime.session, observation.atMs);
  const isOutdated =
    entry?.id !== item.entryId && wasSuccessor && isNaturalChange;
  if (isOutdated || !findEntry(getQueue(player), item.entryId)) {
    await finishTrack(player, FORCED_END, observation, signal);
    return;
  }
  if (entry?.id === item.entryId) {
    reportSkippedEntries(
      player,
      skippedEntries.map(skippedEntry => ({ entry: skippedEntry })),
    );
  } else if (isNaturalChange) {
    reportPassedFailures(player, item, observation);
    postponeUnplayedEntries(player, item);
  }
  adoptItem(player, item, observation);
}
