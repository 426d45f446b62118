import { selectDevicePreferences } from '../../../devices/deviceSelectors';
import { getOutput, isNetworkSource, requireOutput } from '../outputs';
import { getActiveSession, getPlayerEntry } from '../runtime';
import {
  createDeviceItem,
  estimatePositionSec,
  includesUri,
  isItemCurrent,
} from '../session';
import { getUpcomingEntry, prepareUpcomingEntry } from './upcomingEntry';

const RETRY_DELAY_MS = 5000;

/** Sets the device's next URI to `upcoming`, `{entry, track}`, or clears it. */
export async function sendPreload(player, upcoming) {
  const { runtime } = player;
  const output = requireOutput(player, 'networkServer');
  if (runtime.preload) {
    runtime.replacedItems = [runtime.preload, ...runtime.replacedItems];
  }
  runtime.isNextUriEmpty = false;
  // Recorded first, since a request that times out may still take effect.
  runtime.preload = upcoming && {
    ...createDeviceItem(upcoming.entry.id, upcoming.track),
    sentAtMs: Date.now(),
    isAcknowledged: false,
  };
  const result = await output.preloadTrack(upcoming?.track ?? null);
  runtime.isNextUriEmpty = upcoming === null;
  runtime.preload = upcoming && {
    ...createDeviceItem(upcoming.entry.id, upcoming.track, result),
    sentAtMs: Date.now(),
    isAcknowledged: true,
  };
}

/** Clears a next URI that a previous session or another controller left. */
async function clearPreload(player, output) {
  const { runtime } = player;
  if (runtime.isNextUriEmpty) {
    return;
  }
  if (!runtime.preload && output.getNextUri && !(await output.getNextUri())) {
    runtime.isNextUriEmpty = true;
    return;
  }
  await sendPreload(player, null);
}

/** Without a session, the next URI is cleared only while it is still ours. */
export async function withdrawPreload(player) {
  const { runtime } = player;
  const output = getOutput(player, 'networkServer');
  const items = [runtime.preload, ...runtime.replacedItems].filter(Boolean);
  if (runtime.session || runtime.isLoading || !output || items.length === 0) {
    return;
  }
  const nextUri = await output.getNextUri?.();
  const isOwn = output.getNextUri
    ? items.some(item => includesUri(item.uris, nextUri))
    : !runtime.external;
  if (isOwn) {
    await output.preloadTrack(null);
  }
  Object.assign(runtime, { preload: null, replacedItems: [] });
}

function isPreloadCurrent(preload, { entry, track }) {
  return (
    preload?.entryId === entry.id &&
    isItemCurrent(preload, track) &&
    (preload.isAcknowledged || Date.now() - preload.sentAtMs < RETRY_DELAY_MS)
  );
}

/** A change between two equal URIs cannot be observed, so the app loads that one. */
function canPreload(player, session, { entry, track }) {
  const { isGaplessEnabled } = selectDevicePreferences(
    player.getState(),
    player.deviceId,
  );
  const isSameTrack =
    includesUri(session.uris, track.uri) ||
    (track.uri === null && getPlayerEntry(player).track.id === track.id);
  return (
    isGaplessEnabled &&
    isNetworkSource(track.sourceType) &&
    !isSameTrack &&
    player.runtime.missedEntryId !== session.entryId &&
    entry.id === getUpcomingEntry(player).entry?.id
  );
}

function getPreloadableSession(player) {
  const session = getActiveSession(player);
  const isOwnershipKnown =
    session?.hasPlayed &&
    !session.isRestored &&
    !session.wasUnreachable &&
    session.stoppedAtMs === null;
  // A device may announce a track before it has consumed the next URI.
  const isAudible = session && estimatePositionSec(session, Date.now()) >= 0;
  return isOwnershipKnown && isAudible && isNetworkSource(session.sourceType)
    ? session
    : null;
}

/**
 * Resolves the upcoming entry and makes the device's next URI match it. The
 * lookup runs outside the task queue, so it never delays a command.
 */
export async function syncPreload(player) {
  const output = getOutput(player, 'networkServer');
  const entryId = getActiveSession(player)?.entryId;
  const upcoming = entryId ? await prepareUpcomingEntry(player) : null;
  if (!output?.preloadTrack) {
    return;
  }
  await player.tasks.run(async () => {
    const session = getPreloadableSession(player);
    if (session === null) {
      await withdrawPreload(player);
    } else if (session.entryId !== entryId) {
      return;
    } else if (!upcoming || !canPreload(player, session, upcoming)) {
      await clearPreload(player, output);
    } else if (!isPreloadCurrent(player.runtime.preload, upcoming)) {
      await sendPreload(player, upcoming);
    }
  });
}
