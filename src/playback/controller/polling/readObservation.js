import { getDeviceQueue, requireOutput } from '../outputs';
import { getOvershootSec, matchesItem } from '../session';
import { MAX_OBSERVATION_GAP_MS } from '../timeouts';

const MAX_ROUND_TRIP_MS = 1000;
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
 * @returns {Promise<import('../session').Observation>}
 */
export async function readObservation(
  player,
  sourceType,
  maxRoundTripMs = MAX_ROUND_TRIP_MS,
) {
  const output = requireOutput(player, sourceType);
  const deviceQueue = getDeviceQueue(player, sourceType);
  // The ID is read before the status, which is then never the older of the two.
  const deviceEntryId = (await deviceQueue?.getCurrentEntryId()) || null;
  const requestedAtMs = Date.now();
  const status = await output.getStatus();
  const roundTripMs = Date.now() - requestedAtMs;
  if (roundTripMs > maxRoundTripMs) {
    // The time of this reading is unknown: the app may have been suspended.
    return readObservation(player, sourceType, MAX_OBSERVATION_GAP_MS);
  }
  const observation = {
    ...status,
    deviceEntryId,
    atMs: requestedAtMs + roundTripMs / 2,
  };
  if (deviceQueue) {
    return { ...observation, deviceEntryIds: await deviceQueue.getEntryIds() };
  }
  if (output.getNextUri && needsNextUri(player.runtime, observation)) {
    return { ...observation, nextUri: await output.getNextUri() };
  }
  return observation;
}
