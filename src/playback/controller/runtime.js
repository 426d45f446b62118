import { selectQueue } from '../playbackSelectors';
import { getCurrentEntry } from '../queue/queueModel';
import { estimatePositionSec, getDurationSec } from './session';

/**
 * What the functions of this directory receive: everything that belongs to
 * playback on one device. A change of device disposes of it.
 *
 * @typedef {object} Player
 * @property {?string} deviceId
 * @property {Runtime} runtime
 * @property {ReturnType<import('./createTaskQueue').createTaskQueue>} tasks
 * @property {ReturnType<import('./tracks/createTrackPreparer').createTrackPreparer>} preparer
 * @property {Function} dispatch Does nothing once the player is disposed.
 * @property {Function} getState
 * @property {object} services
 * @property {ReturnType<import('./polling/createPoller').createPoller>} poller
 * @property {() => void} publish Copies the runtime to the store and to storage.
 * @property {(options?: {isForced: boolean}) => void} saveRuntime
 * @property {() => Promise} requestSync Updates the preload or the device queue.
 */

/**
 * @typedef {object} Runtime
 * @property {?import('./session').Session} session Null while our queue is not
 *   on the device.
 * @property {?{entryId: string, positionSec: number}} cue Where Play starts.
 * @property {boolean} isLoading
 * @property {boolean} hasError
 * @property {?import('./session').Observation} external Someone else's playback.
 * @property {boolean} isSuspended
 * @property {?string} inputSourceType The source whose input the app selected.
 * @property {?object} preload The DeviceItem sent as the next URI.
 * @property {boolean} isNextUriEmpty Known to be so.
 * @property {object[]} replacedItems DeviceItems that an edit has withdrawn
 *   but that the device may have started already.
 * @property {object[]} mirror DeviceItems of the device's own queue, in order.
 * @property {object[]} pendingInserts DeviceItems that it may also contain.
 * @property {boolean} isMirrorVerified
 * @property {?boolean} deviceRepeat
 * @property {?number} maxTrackCount Capacity of the device's own queue.
 * @property {?{entryId: string, positionSec: number, count: number}} failures
 *   The current run of failed tracks and the first of them.
 * @property {?string} retriedEntryId
 * @property {?string} missedEntryId Was preloaded, but the device stopped.
 * @property {?number} deferredStartUntilMs An automatic start waits for the
 *   device to answer again until then.
 * @property {boolean} reportsPosition The device's position has moved before.
 * @property {?string} lastUri From the latest observation.
 * @property {number} commandedAtMs Time of the latest Play or Stop.
 */

/** @returns {Runtime} */
export function createRuntime(overrides) {
  return {
    session: null,
    cue: null,
    isLoading: false,
    hasError: false,
    external: null,
    isSuspended: false,
    inputSourceType: null,
    preload: null,
    isNextUriEmpty: false,
    replacedItems: [],
    mirror: [],
    pendingInserts: [],
    isMirrorVerified: false,
    deviceRepeat: null,
    maxTrackCount: null,
    failures: null,
    retriedEntryId: null,
    missedEntryId: null,
    deferredStartUntilMs: null,
    reportsPosition: false,
    lastUri: null,
    commandedAtMs: 0,
    ...overrides,
  };
}

export const getQueue = player => selectQueue(player.getState());
export const getPlayerEntry = player => getCurrentEntry(getQueue(player));

/** Returns the session, unless the user has selected another entry since. */
export function getActiveSession(player) {
  const { session, isLoading } = player.runtime;
  return !isLoading && session?.entryId === getPlayerEntry(player)?.id
    ? (session ?? null)
    : null;
}

/** Returns the position within the queue's current entry. */
export function getQueuePositionSec(player, nowMs) {
  const session = getActiveSession(player);
  if (session === null) {
    const { cue } = player.runtime;
    return cue && cue.entryId === getPlayerEntry(player)?.id
      ? cue.positionSec
      : 0;
  }
  const positionSec =
    session.pendingSeekSec ??
    estimatePositionSec(
      session,
      session.wasUnreachable ? session.measuredAtMs : nowMs,
    );
  return Math.min(
    Math.max(positionSec, 0),
    getDurationSec(session) ?? Infinity,
  );
}

/** Returns the cue for `positionSec` of the current entry; null if there is none. */
export function createCue(player, positionSec) {
  const entry = getPlayerEntry(player);
  return entry && { entryId: entry.id, positionSec };
}

/** Forgets what the device's own queue holds. */
export function clearMirror(runtime) {
  Object.assign(runtime, {
    mirror: [],
    pendingInserts: [],
    deviceRepeat: null,
  });
}

/** Ends the session; Play then starts the current entry at `positionSec`. */
export function cueAt(player, positionSec) {
  Object.assign(player.runtime, {
    session: null,
    cue: createCue(player, positionSec),
    deferredStartUntilMs: null,
  });
}

/** @returns {import('./polling/classifyObservation').QueuedItems} */
export function listQueuedItems({ session, preload, mirror, replacedItems }) {
  if (session.deviceEntryId === null) {
    return { upcoming: preload ? [preload] : [], others: replacedItems };
  }
  const index = mirror.findIndex(
    item => item.deviceEntryId === session.deviceEntryId,
  );
  return {
    upcoming: mirror.slice(index + 1),
    others: mirror.slice(0, Math.max(index, 0)),
  };
}
