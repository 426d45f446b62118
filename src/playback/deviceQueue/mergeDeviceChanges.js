import { createTrack } from '../../lib/mediaObjects';
import { raceWithSignal } from '../controller/createTaskQueue';
import { getDeviceQueue } from '../controller/outputs';
import { clearMirror, getQueue } from '../controller/runtime';
import { createDeviceItem, includesUri } from '../controller/session';
import { findEntry, findEntryIndex } from '../queue/queueModel';
import { entriesRemoved, entryInserted } from '../queue/queueSlice';

function createForeignEntry(queue, { uri, track }) {
  return {
    id: String(queue.nextId),
    browsedAtMs: null,
    track: createTrack({
      ...track,
      sourceType: 'networkServer',
      serverId: null,
      objectId: uri,
      uri,
      title: track?.title || 'Unknown track',
    }),
  };
}

/** Removes and returns the first of `candidates` that satisfies `isMatch`. */
function takeFirst(candidates, isMatch) {
  const index = candidates.findIndex(isMatch);
  return index === -1 ? null : candidates.splice(index, 1)[0];
}

/** Returns the queue index for an entry between two items of the device. */
function getInsertionIndex(queue, previousItem, firstItem) {
  const previousIndex = findEntryIndex(queue, previousItem?.entryId);
  if (previousItem && previousIndex !== -1) {
    return previousIndex + 1;
  }
  const firstIndex = findEntryIndex(queue, firstItem?.entryId);
  return previousItem || firstIndex === -1 ? queue.entries.length : firstIndex;
}

function applyChanges(player, deviceEntryIds, newEntries) {
  const { runtime, dispatch } = player;
  const presentIds = new Set(deviceEntryIds);
  const remainingItems = runtime.mirror.filter(item =>
    presentIds.has(item.deviceEntryId),
  );
  const deletedEntries = runtime.mirror
    .filter(item => !presentIds.has(item.deviceEntryId) && !item.isDeleting)
    .map(item => ({ item, entry: findEntry(getQueue(player), item.entryId) }))
    .filter(({ entry }) => entry !== null);
  dispatch(entriesRemoved(deletedEntries.map(({ entry }) => entry.id)));

  const pendingInserts = [...runtime.pendingInserts];
  const itemsById = new Map(
    remainingItems.map(item => [item.deviceEntryId, item]),
  );
  const newEntriesById = new Map(newEntries.map(entry => [entry.id, entry]));
  const mirror = [];

  function createItem(deviceEntry) {
    const { id, uri } = deviceEntry;
    const ownItem = takeFirst(pendingInserts, item =>
      includesUri(item.uris, uri),
    );
    if (ownItem) {
      return { ...ownItem, deviceEntryId: id };
    }
    // Another controller moves an entry by deleting and inserting it.
    const queue = getQueue(player);
    const entry =
      takeFirst(deletedEntries, ({ item }) => includesUri(item.uris, uri))
        ?.entry ?? createForeignEntry(queue, deviceEntry);
    const previousItem = mirror[mirror.length - 1];
    const index = getInsertionIndex(queue, previousItem, remainingItems[0]);
    dispatch(entryInserted({ entry, index }));
    return createDeviceItem(entry.id, entry.track, deviceEntry);
  }

  for (const id of deviceEntryIds) {
    if (itemsById.has(id)) {
      mirror.push(itemsById.get(id));
    } else if (newEntriesById.has(id)) {
      mirror.push(createItem(newEntriesById.get(id)));
    }
  }
  Object.assign(runtime, { mirror, pendingInserts: [] });
}

/** A restarted device hands out the same IDs again, for other tracks. */
async function isSameItem(deviceQueue, item) {
  const [deviceEntry] = await deviceQueue.readEntries([item.deviceEntryId]);
  return includesUri(item.uris, deviceEntry?.uri);
}

/**
 * Brings another controller's insertions and deletions into the app's queue. If
 * it has replaced every entry, the app's queue is kept, unless that is empty.
 */
export async function mergeDeviceChanges(player, observation, signal) {
  const { runtime } = player;
  const { deviceEntryIds, status } = observation;
  const deviceQueue = getDeviceQueue(player);
  const presentIds = new Set(deviceEntryIds);
  const remainingItem = runtime.mirror.find(item =>
    presentIds.has(item.deviceEntryId),
  );
  const isOwn =
    remainingItem !== undefined &&
    (runtime.isMirrorVerified ||
      (await raceWithSignal(isSameItem(deviceQueue, remainingItem), signal)));
  if (!isOwn && runtime.mirror.length > 0) {
    clearMirror(runtime);
    // The session can no longer be identified by its ID.
    runtime.session &&= { ...runtime.session, deviceEntryId: null };
  }
  const isImport =
    getQueue(player).entries.length === 0 &&
    runtime.session === null &&
    runtime.mirror.length === 0 &&
    status !== 'stopped';
  const knownIds = new Set(runtime.mirror.map(item => item.deviceEntryId));
  const newIds = deviceEntryIds.filter(id => !knownIds.has(id));
  const hasChanged = newIds.length > 0 || knownIds.size !== presentIds.size;
  if (hasChanged && (isOwn || isImport)) {
    const newEntries =
      newIds.length > 0
        ? await raceWithSignal(deviceQueue.readEntries(newIds), signal)
        : [];
    applyChanges(player, deviceEntryIds, newEntries);
  }
  runtime.isMirrorVerified = true;
}
