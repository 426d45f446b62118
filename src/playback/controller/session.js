/**
 * A queue entry that the app has handed to the device.
 *
 * @typedef {object} DeviceItem
 * @property {string} entryId
 * @property {string[]} uris Every URI under which the device may report it.
 * @property {?number} deviceEntryId Its ID in the device's own queue, if any.
 * @property {?number} durationSec From the track's metadata.
 * @property {boolean} [isDeleting] It is to be deleted from that queue.
 */

/**
 * One reading of an output.
 *
 * @typedef {object} Observation
 * @property {'stopped'|'playing'|'paused'|'transitioning'|'error'} status
 * @property {?string} uri
 * @property {?number} positionSec
 * @property {?number} durationSec
 * @property {?object} track The device's own metadata.
 * @property {?string} [nextUri] Read only when a decision needs it.
 * @property {?number} [deviceEntryId]
 * @property {number} atMs
 */

/**
 * The playback of one DeviceItem, whose properties it also has. Sessions are
 * immutable and serializable.
 *
 * @typedef {object} Session
 * @property {string} sourceType
 * @property {'playing'|'paused'|'transitioning'} status
 * @property {number} positionSec The position at `measuredAtMs`.
 * @property {number} measuredAtMs
 * @property {?number} reportedPositionSec The device's latest raw reading.
 * @property {?number} reportedDurationSec
 * @property {number} progressAtMs When that reading last changed.
 * @property {?{positionSec: number, atMs: number}} lastUsableReading
 * @property {number} observedAtMs
 * @property {number} settleUntilMs Until then, a reading far from the estimate
 *   is left over from before a load, a seek or a gapless change.
 * @property {?number} stoppedAtMs First of the consecutive stopped readings.
 * @property {number} startedAtMs
 * @property {string[]} staleUris What the device held before the load.
 * @property {boolean} isPlayAcknowledged False when Play got no response.
 * @property {boolean} hasPlayed The device has reported it as playing.
 * @property {boolean} isConfirmed Its position has moved.
 * @property {?number} pendingSeekSec
 * @property {?{positionSec: number, sentAtMs: number}} earlySeek Sent before
 *   the track was confirmed, and not yet seen to have worked.
 * @property {boolean} isPausePending
 * @property {boolean} wasUnreachable A poll failed since `observedAtMs`.
 * @property {boolean} isRestored Read from storage and not yet observed.
 */

const SETTLE_MS = 2500;
const SETTLE_TOLERANCE_SEC = 2;
const DURATION_AGREEMENT_SEC = 1.5;
const MAX_END_TOLERANCE_SEC = 3;

/** USB and CD players move on to the next file or track by themselves. */
export function isSelfAdvancing(sourceType) {
  return sourceType === 'usb' || sourceType === 'cd';
}

/** @returns {DeviceItem} */
export function createDeviceItem(entryId, track, { uri, id = null } = {}) {
  const resourceUris = track.resources?.map(resource => resource.uri) ?? [];
  return {
    entryId,
    uris: [...new Set([track.uri, uri, ...resourceUris].filter(Boolean))],
    deviceEntryId: id,
    durationSec: track.durationSec || null,
  };
}

/** Devices echo a URI with its escapes decoded or added. */
function normalizeUri(uri) {
  const unescapedUri = uri.trim().replace(/&amp;/g, '&');
  try {
    return decodeURIComponent(unescapedUri);
  } catch {
    return unescapedUri;
  }
}

export function includesUri(uris, uri) {
  return (
    Boolean(uri) &&
    (uris.includes(uri) || uris.map(normalizeUri).includes(normalizeUri(uri)))
  );
}

/** False once a lookup has given `track` another URI. A phone track has none. */
export function isItemCurrent(item, track) {
  return track.uri === null || includesUri(item.uris, track.uri);
}

export function matchesItem(item, observation) {
  return item.deviceEntryId === null
    ? includesUri(item.uris, observation.uri)
    : item.deviceEntryId === observation.deviceEntryId;
}

/** @returns {Session} */
export function createSession(item, sourceType, nowMs, overrides) {
  return {
    entryId: item.entryId,
    uris: item.uris,
    deviceEntryId: item.deviceEntryId,
    durationSec: item.durationSec,
    sourceType,
    status: 'transitioning',
    positionSec: 0,
    measuredAtMs: nowMs,
    reportedPositionSec: null,
    reportedDurationSec: null,
    progressAtMs: nowMs,
    lastUsableReading: null,
    observedAtMs: nowMs,
    settleUntilMs: nowMs + SETTLE_MS,
    stoppedAtMs: null,
    startedAtMs: nowMs,
    staleUris: [],
    isPlayAcknowledged: true,
    hasPlayed: false,
    isConfirmed: false,
    pendingSeekSec: null,
    earlySeek: null,
    isPausePending: false,
    wasUnreachable: false,
    isRestored: false,
    ...overrides,
  };
}

/** Not limited to the duration: the excess says how long ago the track ended. */
export function estimatePositionSec(session, nowMs) {
  const elapsedSec = (nowMs - session.measuredAtMs) / 1000;
  return session.positionSec + (session.status === 'playing' ? elapsedSec : 0);
}

/** True if the device reports a duration that the metadata does not contradict. */
export function hasPlausibleDuration({ durationSec, reportedDurationSec }) {
  return (
    reportedDurationSec !== null &&
    Math.abs((durationSec ?? reportedDurationSec) - reportedDurationSec) <=
      DURATION_AGREEMENT_SEC
  );
}

/**
 * Metadata has millisecond precision but can be wrong; the device's value can
 * be left over from the previous track until the session has settled and is
 * confirmed.
 */
export function getDurationSec(session) {
  const { durationSec, reportedDurationSec, isConfirmed } = session;
  if (durationSec === null || reportedDurationSec === null) {
    return durationSec ?? reportedDurationSec;
  }
  const isSettling = session.observedAtMs - session.startedAtMs < SETTLE_MS;
  return hasPlausibleDuration(session) || !isConfirmed || isSettling
    ? durationSec
    : reportedDurationSec;
}

/** Seconds past the expected end; negative before it, null without a duration. */
export function getOvershootSec(session, nowMs) {
  const durationSec = getDurationSec(session);
  return durationSec === null
    ? null
    : estimatePositionSec(session, nowMs) - durationSec;
}

/** True when the duration is unknown, since an end cannot be ruled out. */
export function isNearEnd(session, nowMs) {
  const durationSec = getDurationSec(session);
  return (
    durationSec === null ||
    getOvershootSec(session, nowMs) >=
      -Math.min(MAX_END_TOLERANCE_SEC, durationSec * 0.75)
  );
}

/** Restarts the clock after a command that the device has accepted. */
export function applyCommand(session, nowMs, changes) {
  return {
    ...session,
    positionSec: estimatePositionSec(session, nowMs),
    measuredAtMs: nowMs,
    progressAtMs: nowMs,
    lastUsableReading: null,
    settleUntilMs: nowMs + SETTLE_MS,
    ...changes,
  };
}

function isReadingUsable(session, { status, positionSec, atMs }, estimateSec) {
  // Some devices report zero throughout a track, or its duration after it.
  if (positionSec === null || (positionSec === 0 && status === 'playing')) {
    return false;
  }
  // A negative estimate: the device announced the track before it was audible.
  if (atMs < session.settleUntilMs || estimateSec < 0) {
    return Math.abs(positionSec - estimateSec) <= SETTLE_TOLERANCE_SEC;
  }
  const isStuckAtEnd =
    positionSec === session.reportedPositionSec &&
    positionSec >= (getDurationSec(session) ?? Infinity) - 1;
  return status !== 'playing' || !isStuckAtEnd;
}

/** A whole-second reading only bounds the position, so keep the estimate inside. */
function combinePositions(reportedSec, estimateSec) {
  return Number.isInteger(reportedSec)
    ? Math.min(Math.max(estimateSec, reportedSec), reportedSec + 0.99)
    : reportedSec;
}

/** Applies an `observation` in which the session's track is not stopped. */
export function applyObservation(session, observation) {
  const { status, positionSec, durationSec, atMs } = observation;
  const isFirstPlayingReading = !session.hasPlayed && status === 'playing';
  const estimateSec = isFirstPlayingReading
    ? (atMs - session.observedAtMs) / 1000
    : estimatePositionSec(session, atMs);
  const isUsable = isReadingUsable(session, observation, estimateSec);
  const hasChanged = positionSec !== session.reportedPositionSec;
  const hasMoved =
    isUsable &&
    hasChanged &&
    positionSec > 0 &&
    session.reportedPositionSec !== null;
  const hasProgressed =
    hasChanged || status !== session.status || status === 'paused';
  return {
    ...session,
    status,
    positionSec: isUsable
      ? combinePositions(positionSec, estimateSec)
      : estimateSec,
    measuredAtMs: atMs,
    reportedPositionSec: positionSec,
    reportedDurationSec: durationSec || null,
    progressAtMs: hasProgressed ? atMs : session.progressAtMs,
    lastUsableReading: isUsable
      ? { positionSec, atMs }
      : session.lastUsableReading,
    observedAtMs: atMs,
    stoppedAtMs: null,
    staleUris: [],
    hasPlayed: session.hasPlayed || status !== 'transitioning',
    isConfirmed:
      session.isConfirmed ||
      hasMoved ||
      (status === 'playing' && positionSec === null),
    wasUnreachable: false,
    isRestored: false,
  };
}
