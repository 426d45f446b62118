import { queueEnded } from '../../playbackActions';
import { iterateFollowingEntries } from '../../queue/playOrder';
import { findEntry, findEntryIndex } from '../../queue/queueModel';
import { entrySelected } from '../../queue/queueSlice';
import { raceWithSignal } from '../createTaskQueue';
import { isNoResponseError, requireOutput } from '../outputs';
import {
  reportFailedTrack,
  reportFailureRun,
  reportInterruption,
  reportMissedAdvance,
  reportSkippedEntries,
  reportStartError,
  reportUnavailableEntry,
} from '../playbackMessages';
import { createCue, cueAt, getPlayerEntry, getQueue } from '../runtime';
import { MAX_OVERDUE_SEC } from '../timeouts';
import { claimDevice } from './claimDevice';
import { loadEntry, stopSession } from './loadEntry';

const MAX_FAILURE_COUNT = 3;
// A server in mid-scan finds nothing, and each lookup costs it a search.
const MAX_MISSING_TRACK_COUNT = 25;
// Lookups that took longer than this spanned a suspension of the app.
const MAX_LOOKUP_DURATION_MS = 120000;

/** Stops with an error, keeping the queue at `entryId` and `positionSec`. */
async function haltAt(player, { entryId, positionSec }) {
  player.dispatch(entrySelected(entryId));
  const stopRequest = stopSession(player);
  Object.assign(player.runtime, {
    cue: { entryId, positionSec },
    hasError: true,
    failures: null,
    retriedEntryId: null,
  });
  await stopRequest;
}

/**
 * Returns `{entry, track, skips}` for the first entry from the current one on
 * that can be loaded; `entry` is null if there is none.
 */
async function findPlayableEntry(player, signal) {
  const queue = getQueue(player);
  const candidates = [
    getPlayerEntry(player),
    ...iterateFollowingEntries(queue, queue.currentIndex),
  ];
  const skips = [];
  let missingCount = 0;
  for (const entry of candidates) {
    const isRetry = entry.id === player.runtime.retriedEntryId;
    const { status, track } = await raceWithSignal(
      player.preparer.prepareEntry(entry, isRetry ? { maxAgeMs: 0 } : {}),
      signal,
    );
    if (status === 'resolved') {
      return { entry, track, skips };
    }
    skips.push({ entry, status });
    missingCount += status === 'notFound' || status === 'ambiguous' ? 1 : 0;
    if (missingCount === MAX_MISSING_TRACK_COUNT) {
      break;
    }
  }
  return { entry: null, skips };
}

/**
 * Decides what follows a failure of the current entry: one more attempt after a
 * fresh lookup, then the next entry. Resolves with the position to start at, or
 * with null after stopping.
 */
async function recoverFromFailure(player, positionSec) {
  const { runtime, dispatch } = player;
  const queue = getQueue(player);
  const entry = getPlayerEntry(player);
  runtime.missedEntryId = null;
  if (runtime.retriedEntryId !== entry.id) {
    runtime.retriedEntryId = entry.id;
    return positionSec;
  }
  const count = (runtime.failures?.count ?? 0) + 1;
  const failures = {
    entryId: entry.id,
    positionSec,
    ...runtime.failures,
    count,
  };
  const [nextEntry] = iterateFollowingEntries(queue, queue.currentIndex);
  if (count === MAX_FAILURE_COUNT || !nextEntry) {
    await haltAt(player, failures);
    reportFailureRun(player, count, entry.track);
    if (!nextEntry) {
      dispatch(queueEnded());
    }
    return null;
  }
  runtime.failures = failures;
  reportFailedTrack(player, entry.track);
  dispatch(entrySelected(nextEntry.id));
  return 0;
}

/** Resolves with false if the device refuses the track; rejects if it is at fault. */
async function tryLoadEntry(player, request, signal) {
  try {
    await loadEntry(player, request, signal);
    return true;
  } catch (error) {
    if (error.code === 'aborted' || isNoResponseError(error)) {
      throw error;
    }
    const output = requireOutput(player, request.track.sourceType);
    await raceWithSignal(output.getStatus(), signal);
    return false;
  }
}

async function haltAtUnavailableEntry(player, skips, positionSec) {
  const entryId = skips[0].entry.id;
  const queue = getQueue(player);
  const isLastSkipped =
    findEntryIndex(queue, skips[skips.length - 1].entry.id) ===
    queue.entries.length - 1;
  await haltAt(player, player.runtime.failures ?? { entryId, positionSec });
  reportUnavailableEntry(player, skips[0]);
  if (isLastSkipped) {
    player.dispatch(queueEnded());
  }
}

async function playFirstPlayableEntry(player, options, signal) {
  let { positionSec, isAutomatic } = options;
  while (positionSec !== null && getPlayerEntry(player)) {
    player.runtime.cue = createCue(player, positionSec);
    const lookupStartMs = Date.now();
    const { entry, track, skips } = await findPlayableEntry(player, signal);
    if (entry === null) {
      await haltAtUnavailableEntry(player, skips, positionSec);
      return;
    }
    if (Date.now() - lookupStartMs > MAX_LOOKUP_DURATION_MS) {
      await stopSession(player);
      reportMissedAdvance(player);
      return;
    }
    const isClaimed = await raceWithSignal(
      claimDevice(player, track.sourceType, isAutomatic),
      signal,
    );
    if (!isClaimed) {
      cueAt(player, positionSec);
      if (isAutomatic) {
        reportInterruption(player);
      }
      return;
    }
    isAutomatic = true;
    // The user may have removed the entry during its lookup.
    if (findEntry(getQueue(player), entry.id)) {
      positionSec = skips.length > 0 ? 0 : positionSec;
      reportSkippedEntries(player, skips);
      player.dispatch(entrySelected(entry.id));
      if (await tryLoadEntry(player, { entry, track, positionSec }, signal)) {
        return;
      }
      positionSec = await recoverFromFailure(player, positionSec);
    }
  }
}

/**
 * Plays the current entry from `positionSec`, or the first one after it that
 * can be played. An automatic start on a silent device is deferred briefly.
 */
export async function startPlayback(player, options, signal) {
  const { runtime } = player;
  const { positionSec = 0, isAutomatic = false } = options;
  const deferredUntilMs =
    runtime.deferredStartUntilMs ?? Date.now() + MAX_OVERDUE_SEC * 1000;
  Object.assign(runtime, {
    isLoading: true,
    hasError: false,
    deferredStartUntilMs: null,
    cue: createCue(player, positionSec),
  });
  player.publish();
  try {
    await playFirstPlayableEntry(player, { positionSec, isAutomatic }, signal);
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    const isSameEntry = runtime.cue?.entryId === getPlayerEntry(player)?.id;
    cueAt(player, isSameEntry ? runtime.cue.positionSec : 0);
    if (isAutomatic) {
      runtime.deferredStartUntilMs = deferredUntilMs;
    } else {
      runtime.hasError = true;
      reportStartError(player, error);
    }
  } finally {
    if (!signal.aborted) {
      runtime.isLoading = false;
    }
  }
}

/** Continues after the session's track has failed to start or has stalled. */
export async function handleTrackFailure(player, failedPositionSec, signal) {
  const positionSec = await recoverFromFailure(player, failedPositionSec);
  if (positionSec !== null && !signal.aborted) {
    await startPlayback(player, { positionSec, isAutomatic: true }, signal);
  }
}
