import { getDeviceQueue, isNetworkSource } from '../controller/outputs';
import {
  getActiveSession,
  getPlayerEntry,
  getQueue,
} from '../controller/runtime';
import { createDeviceItem, isItemCurrent } from '../controller/session';
import {
  prepareUpcomingEntry,
  stopsAtTrackEnd,
} from '../controller/tracks/upcomingEntry';
import { discardOutdatedItems } from './discardOutdatedItems';
import { listOperations, selectDeviceEntries } from './planDeviceQueue';

// Commands and polls run between two batches.
const BATCH_SIZE = 20;
// Each entry costs a lookup and an insert. This many last for days.
const MAX_DEVICE_ENTRY_COUNT = 1000;

/** Without a session, the device only loses the entries that left the queue. */
function planIdleOperations(player) {
  const { mirror, session, isLoading, external } = player.runtime;
  if (mirror.length === 0 || session || isLoading || external) {
    return { operations: [] };
  }
  const entryIds = new Set(getQueue(player).entries.map(entry => entry.id));
  const operations = mirror
    .filter(item => !entryIds.has(item.entryId))
    .map(item => ({ type: 'delete', item }));
  return { operations };
}

function planOperations(player, maxCount, tracksByEntryId) {
  const { mirror, isMirrorVerified } = player.runtime;
  const session = getActiveSession(player);
  if (!isMirrorVerified) {
    return { operations: [] };
  }
  const playingIndex = mirror.findIndex(
    item => item.deviceEntryId === session?.deviceEntryId,
  );
  if (playingIndex === -1 || session.isRestored) {
    return planIdleOperations(player);
  }
  const { entries, isRepeating } = selectDeviceEntries(getQueue(player), {
    maxCount,
    stopsAtTrackEnd: stopsAtTrackEnd(player),
    isPlayableByDevice: entry => isNetworkSource(entry.track.sourceType),
    isUnavailable: player.preparer.isUnavailable,
  });
  const canKeepItem = (item, entry) =>
    !item.isDeleting &&
    isItemCurrent(item, tracksByEntryId.get(entry.id) ?? entry.track);
  return {
    operations: listOperations({
      mirror,
      entries,
      playingIndex,
      isItemCurrent: canKeepItem,
    }),
    // The playing item cannot be replaced, so an outdated one must not come round again.
    isRepeating:
      isRepeating &&
      isItemCurrent(mirror[playingIndex], getPlayerEntry(player).track),
    deviceSuccessor: mirror[playingIndex + 1],
  };
}

async function sendOperation(runtime, deviceQueue, operation, track) {
  if (operation.type === 'delete') {
    const { deviceEntryId } = operation.item;
    await deviceQueue.deleteEntry(deviceEntryId);
    runtime.mirror = runtime.mirror.filter(
      item => item.deviceEntryId !== deviceEntryId,
    );
    return;
  }
  const { mirror } = runtime;
  const index = mirror.findIndex(
    item => item.entryId === operation.afterEntryId,
  );
  const afterId = mirror[index]?.deviceEntryId ?? 0;
  const result = await deviceQueue.insertTrack({ afterId, track });
  runtime.mirror = [
    ...mirror.slice(0, index + 1),
    createDeviceItem(operation.entry.id, track, result),
    ...mirror.slice(index + 1),
  ];
}

/**
 * Records `operations` before they are sent. If a response is lost, the next
 * poll can then tell our own changes from another controller's.
 */
function recordIntent(player, operations, tracksByEntryId) {
  const { runtime } = player;
  const deletedItems = new Set(operations.map(({ item }) => item));
  runtime.mirror = runtime.mirror.map(item =>
    deletedItems.has(item) ? { ...item, isDeleting: true } : item,
  );
  runtime.pendingInserts = operations
    .filter(({ type }) => type === 'insert')
    .map(({ entry }) =>
      createDeviceItem(entry.id, tracksByEntryId.get(entry.id)),
    );
  player.saveRuntime();
}

async function setDeviceRepeat(runtime, deviceQueue, isRepeating) {
  if (runtime.deviceRepeat === null) {
    // The queue is sent in play order already.
    await deviceQueue.setShuffle(false);
  }
  if (runtime.deviceRepeat !== isRepeating) {
    runtime.deviceRepeat = null;
    await deviceQueue.setRepeat(isRepeating);
    runtime.deviceRepeat = isRepeating;
  }
}

/** Sends the leading operations whose tracks are ready. Resolves with their count. */
async function sendBatch(player, deviceQueue, plan, tracksByEntryId) {
  const { runtime } = player;
  const batch = plan.operations.slice(0, BATCH_SIZE);
  const unpreparedIndex = batch.findIndex(
    ({ entry }) => entry && !tracksByEntryId.has(entry.id),
  );
  const operations =
    unpreparedIndex === -1 ? batch : batch.slice(0, unpreparedIndex);
  if (plan.isRepeating !== undefined) {
    // An incomplete queue must not wrap.
    const isRepeating = plan.isRepeating && plan.operations.length === 0;
    await setDeviceRepeat(runtime, deviceQueue, isRepeating);
  }
  if (operations.length === 0) {
    return 0;
  }
  if (plan.deviceSuccessor) {
    runtime.replacedItems = [plan.deviceSuccessor, ...runtime.replacedItems];
  }
  recordIntent(player, operations, tracksByEntryId);
  // Stays false after a failure, so that a poll reads the result first.
  runtime.isMirrorVerified = false;
  for (const operation of operations) {
    const track = tracksByEntryId.get(operation.entry?.id);
    await sendOperation(runtime, deviceQueue, operation, track);
    if (player.tasks.hasWaitingCommand()) {
      break;
    }
  }
  runtime.isMirrorVerified = true;
  runtime.pendingInserts = [];
  return operations.length;
}

/** Resolves with whether a lookup has found an entry unavailable. */
async function prepareInsertions(player, operations, tracksByEntryId) {
  for (const { entry } of operations) {
    if (entry && !tracksByEntryId.has(entry.id)) {
      const { status, track } = await player.preparer.prepareEntry(entry);
      if (status !== 'resolved') {
        return player.preparer.isUnavailable(entry);
      }
      tracksByEntryId.set(entry.id, track);
    }
  }
  return false;
}

/**
 * Sends one batch of the difference between the app's queue and the device's,
 * and requests another run while work remains. Lookups run outside the task
 * queue, so they never delay a command.
 */
export async function syncDeviceQueue(player) {
  const deviceQueue = getDeviceQueue(player);
  if (player.runtime.mirror.length === 0) {
    return;
  }
  player.runtime.maxTrackCount ??= await deviceQueue.getMaxTrackCount();
  const maxCount = Math.min(
    player.runtime.maxTrackCount,
    MAX_DEVICE_ENTRY_COUNT,
  );
  const tracksByEntryId = new Map();
  const upcoming =
    getActiveSession(player) && (await prepareUpcomingEntry(player));
  if (upcoming) {
    tracksByEntryId.set(upcoming.entry.id, upcoming.track);
  }
  await player.tasks.run(() => discardOutdatedItems(player));
  const plan = () => planOperations(player, maxCount, tracksByEntryId);
  const operations = plan().operations.slice(0, BATCH_SIZE);
  // The next track goes out at once, without waiting for further lookups.
  const isUpcomingMissing = upcoming && operations[0]?.entry === upcoming.entry;
  const hasFoundUnavailable =
    !isUpcomingMissing &&
    (await prepareInsertions(player, operations, tracksByEntryId));
  const sentCount = await player.tasks.run(() =>
    sendBatch(player, deviceQueue, plan(), tracksByEntryId),
  );
  if (sentCount > 0 || hasFoundUnavailable) {
    player.requestSync();
  }
  if (sentCount > 0 && plan().operations.length === 0) {
    player.poller.pollNow();
  }
}
