import { findEntry } from '../../queue/queueModel';
import { startPlayback } from '../commands/startPlayback';
import { reportMissedAdvance } from '../playbackMessages';
import { getPlayerEntry, getQueue, getQueuePositionSec } from '../runtime';
import { matchesItem } from '../session';
import { adoptItem } from './followDevice';

// A device may acknowledge Stop before it has stopped.
const STOP_SETTLE_MS = 1500;

export function showExternalPlayback(player, observation) {
  const isStopped = ['stopped', 'error'].includes(observation.status);
  player.runtime.external = isStopped ? null : observation;
  if (!isStopped) {
    player.runtime.isSuspended = getPlayerEntry(player) !== null;
    player.runtime.hasError = false;
    player.runtime.deferredStartUntilMs = null;
  }
}

/**
 * Without a session, the device plays an entry of our device queue, someone
 * else's track, or nothing; a deferred start then gets its turn.
 */
export async function handleIdleObservation(player, observation, signal) {
  const { runtime } = player;
  const isStopped = observation.status === 'stopped';
  if (!isStopped && observation.atMs - runtime.commandedAtMs < STOP_SETTLE_MS) {
    return;
  }
  const item = runtime.mirror.find(candidate =>
    matchesItem(candidate, observation),
  );
  const canAdoptItem =
    !isStopped &&
    item &&
    runtime.deferredStartUntilMs === null &&
    findEntry(getQueue(player), item.entryId);
  const isOwnOrStopped =
    isStopped || item || observation.uri === runtime.lastUri;
  if (canAdoptItem) {
    adoptItem(player, item, observation);
  } else if (runtime.deferredStartUntilMs === null || !isOwnOrStopped) {
    showExternalPlayback(player, observation);
  } else if (observation.atMs > runtime.deferredStartUntilMs) {
    runtime.deferredStartUntilMs = null;
    reportMissedAdvance(player);
  } else {
    const positionSec = getQueuePositionSec(player, observation.atMs);
    await startPlayback(player, { positionSec, isAutomatic: true }, signal);
  }
}
