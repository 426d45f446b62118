import { getActiveSession, getQueue } from '../controller/runtime';
import { isItemCurrent } from '../controller/session';
import { findEntry } from '../queue/queueModel';

/** Returns the entry that the device plays next if its lookup no longer matches. */
function findOutdatedSuccessor(player, playingIndex) {
  const { mirror } = player.runtime;
  const item = mirror[(playingIndex + 1) % mirror.length];
  const entry = findEntry(getQueue(player), item.entryId);
  if (item.isDeleting || entry?.track.sourceType !== 'networkServer') {
    return null;
  }
  const isOutdated =
    player.preparer.isUnavailable(entry) || !isItemCurrent(item, entry.track);
  return isOutdated ? entry : null;
}

/**
 * Only the next track is looked up while the device plays. If it has moved or
 * vanished, its server may have renumbered every file, so all of that server's
 * items are marked for deletion. They are looked up before they return.
 */
export function discardOutdatedItems(player) {
  const { runtime } = player;
  const session = getActiveSession(player);
  const playingIndex = runtime.mirror.findIndex(
    item => item.deviceEntryId === session?.deviceEntryId,
  );
  const outdatedEntry =
    playingIndex !== -1 &&
    runtime.mirror.length > 1 &&
    findOutdatedSuccessor(player, playingIndex);
  if (!outdatedEntry) {
    return;
  }
  const { serverId } = outdatedEntry.track;
  const entryIds = new Set(
    getQueue(player)
      .entries.filter(({ track }) => track.serverId === serverId)
      .map(({ id }) => id),
  );
  player.preparer.invalidateServer(serverId);
  runtime.mirror = runtime.mirror.map((item, index) =>
    index !== playingIndex && entryIds.has(item.entryId)
      ? { ...item, isDeleting: true }
      : item,
  );
}
