import { findEntry, findEntryIndex } from '../../queue/queueModel';
import { entryMoved, entrySelected } from '../../queue/queueSlice';
import { reportFailedTrack, reportSkippedEntries } from '../playbackMessages';
import { getPlayerEntry, getQueue, listQueuedItems } from '../runtime';
import {
  applyObservation,
  createDeviceItem,
  createSession,
  getOvershootSec,
  includesUri,
  isItemCurrent,
  isNearEnd,
  isSelfAdvancing,
  matchesItem,
} from '../session';
import { isObservedLate } from '../timeouts';
import { getUpcomingEntry, stopsAtTrackEnd } from '../tracks/upcomingEntry';

const MAX_CARRIED_OVERSHOOT_SEC = 3;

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
    isPausePending: previous?.isPausePending ?? false,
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

/** Lists the items that the device has played or passed on its way to `item`. */
export function listPassedItems({ runtime }, item) {
  // An entry inserted before a former successor may have arrived too late.
  if (runtime.replacedItems.some(({ entryId }) => entryId === item.entryId)) {
    return [];
  }
  const { upcoming } = listQueuedItems(runtime);
  return upcoming.slice(0, Math.max(upcoming.indexOf(item), 0));
}

/** Moves the entries that an undelivered edit put before `item` to after it. */
export function postponeUnplayedEntries(player, item) {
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

/**
 * Follows a disc or USB player that has moved on to the next entry, or to a
 * later one while the app was away. Returns whether it has.
 */
export function followSelfAdvance(player, observation) {
  const { session } = player.runtime;
  const { entries, currentIndex, repeat } = getQueue(player);
  const canFollow =
    isSelfAdvancing(session.sourceType) &&
    observation.status !== 'stopped' &&
    !matchesItem(session, observation) &&
    repeat !== 'one' &&
    !stopsAtTrackEnd(player);
  if (!canFollow) {
    return false;
  }
  const endIndex = isObservedLate(session, observation.atMs)
    ? entries.length
    : currentIndex + 2;
  for (const { id, track } of entries.slice(currentIndex + 1, endIndex)) {
    if (track.sourceType !== session.sourceType) {
      return false;
    }
    if (includesUri([track.uri], observation.uri)) {
      adoptItem(player, createDeviceItem(id, track), observation);
      return true;
    }
  }
  return false;
}

/**
 * Follows the device to `item`. Returns false instead if an edit just before
 * the change has removed it or made another entry the next one.
 */
export function followAdvance(player, item, observation) {
  const { runtime } = player;
  const { session, replacedItems } = runtime;
  const { entry, skippedEntries } = getUpcomingEntry(player);
  const [deviceSuccessor] = listQueuedItems(runtime).upcoming;
  const wasSuccessor = [deviceSuccessor, ...replacedItems].some(
    successor => successor && matchesItem(successor, observation),
  );
  const isExpected =
    entry?.id === item.entryId && isItemCurrent(item, entry.track);
  const isNaturalChange =
    item.deviceEntryId === null || isNearEnd(session, observation.atMs);
  const isOutdated =
    !isExpected &&
    wasSuccessor &&
    isNaturalChange &&
    !isObservedLate(session, observation.atMs);
  if (isOutdated || !findEntry(getQueue(player), item.entryId)) {
    return false;
  }
  if (isExpected) {
    reportSkippedEntries(
      player,
      skippedEntries.map(skippedEntry => ({ entry: skippedEntry })),
    );
  } else if (isNaturalChange) {
    reportPassedFailures(player, item, observation);
    postponeUnplayedEntries(player, item);
  }
  adoptItem(player, item, observation);
  return true;
}
