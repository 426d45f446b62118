import { clearMirror } from '../controller/runtime';
import { createDeviceItem, includesUri } from '../controller/session';

/**
 * Resolves with the device's item for `entry`. An entry that it does not hold
 * replaces its whole queue, which `syncDeviceQueue` then fills.
 */
export async function loadIntoDeviceQueue(player, deviceQueue, entry, track) {
  const { runtime } = player;
  const isReusable =
    runtime.isMirrorVerified && runtime.retriedEntryId !== entry.id;
  const heldItem = runtime.mirror.find(
    item =>
      item.entryId === entry.id &&
      !item.isDeleting &&
      includesUri(item.uris, track.uri),
  );
  if (isReusable && heldItem) {
    return heldItem;
  }
  clearMirror(runtime);
  await deviceQueue.deleteAll();
  const result = await deviceQueue.insertTrack({ afterId: 0, track });
  const item = createDeviceItem(entry.id, track, result);
  Object.assign(runtime, { mirror: [item], isMirrorVerified: true });
  return item;
}
