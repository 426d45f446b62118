import { getDeviceQueue, requireOutput } from './outputs';
import { getOvershootSec, matchesItem } from './session';
import { MAX_OBSERVATION_GAP_MS } from './timeouts';

const MAX_ONE_WAY_LATENCY_MS = 250;
const NEXT_URI_CHECK_LEAD_SEC = 12;

/** The next URI tells our own gapless change from another controller's load. */
function needsNextUri({ session, preload, isNextUriEmpty }, observation) {
  if (!session?.hasPlayed || !(preload?.isAcknowledged || isNextUriEmpty)) {
    return false;
  }
  if (!matchesItem(session, observation) || observation.status === 'stopped') {
    return preload !== null;
  }
  const isAfterGap =
    session.isRestored ||
    observation.atMs - session.observedAtMs > MAX_OBSERVATION_GAP_MS;
  const isInLead = atMs =>
    (getOvershootSec(session, atMs) ?? -Infinity) > -NEXT_URI_CHECK_LEAD_SEC;
  return (
    isAfterGap ||
    (isInLead(observation.atMs) && !isInLead(session.observedAtMs))
  );
}

/**
 * Reads the output of `sourceType`. With a device queue, the result also has
 * `deviceEntryIds`.
 *
 * @returns {Promise<import('./session').Observation>}
 */
export async function readObservation(player, sourceType) {
  const output = requireOutput(player, sourceType);
  const deviceQueue = getDeviceQueue(player, sourceType);
  // The ID is read before the status, which is then never the older of the two.
  const deviceEntryId = (await deviceQueue?.getCurrentEntryId()) || null;
  const requestedAtMs = Date.now();
  const status = await output.getStatus();
  const latencyMs = (Date.now() - requestedAtMs) / 2;
  if (Date.now() - requestedAtMs > MAX_OBSERVATION_GAP_MS) {
    // The app was suspended during the request, so the reading has no known time.
    return readObservation(player, sourceType);
  }
  const observation = {
    ...status,
    deviceEntryId,
    atMs: requestedAtMs + Math.min(latencyMs, MAX_ONE_WAY_LATENCY_MS),
  };
  if (deviceQueue) {
    return { ...observation, deviceEntryIds: await deviceQueue.getEntryIds() };
  }
  if (output.getNextUri && needsNextUri(player.runtime, observation)) {
    return { ...observation, nextUri: await output.getNextUri() };
  }
  return observation;
}
