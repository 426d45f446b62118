import { selectStopsAtTrackEnd } from '../../playbackSelectors';
import { iterateFollowingEntries } from '../../queue/playOrder';
import { getCurrentEntry } from '../../queue/queueModel';
import { getQueue } from '../runtime';
import { getOvershootSec } from '../session';

const MAX_LOOKUP_COUNT = 25;
// The upcoming track is checked once more this long before it plays.
const FINAL_CHECK_LEAD_SEC = 12;

export function stopsAtTrackEnd(player) {
  return selectStopsAtTrackEnd(player.getState());
}

function* iterateCandidates(player) {
  const queue = getQueue(player);
  if (stopsAtTrackEnd(player) || queue.entries.length === 0) {
    return;
  }
  if (queue.repeat !== 'one') {
    yield* iterateFollowingEntries(queue, queue.currentIndex);
  }
  if (queue.repeat !== 'off') {
    yield getCurrentEntry(queue);
  }
}

/**
 * Returns the entry that should play after the current one, or null, and the
 * entries before it that are known to be unavailable. Sends no request.
 */
export function getUpcomingEntry(player) {
  const skippedEntries = [];
  for (const entry of iterateCandidates(player)) {
    if (!player.preparer.isUnavailable(entry)) {
      return { entry, skippedEntries };
    }
    skippedEntries.push(entry);
  }
  return { entry: null, skippedEntries };
}

/** Looks ahead for the next playable entry; resolves with `{entry, track}` or null. */
export async function prepareUpcomingEntry(player) {
  const { session } = player.runtime;
  const overshootSec = session && getOvershootSec(session, Date.now());
  const isEnding =
    session?.status === 'playing' &&
    overshootSec !== null &&
    overshootSec > -FINAL_CHECK_LEAD_SEC;
  const options = isEnding ? { maxAgeMs: FINAL_CHECK_LEAD_SEC * 1000 } : {};
  let missingCount = 0;
  for (const entry of iterateCandidates(player)) {
    const { status, track } = await player.preparer.prepareEntry(
      entry,
      options,
    );
    if (status === 'resolved') {
      return { entry, track };
    }
    missingCount += status === 'offline' ? 0 : 1;
    if (missingCount === MAX_LOOKUP_COUNT) {
      break;
    }
  }
  return null;
}
