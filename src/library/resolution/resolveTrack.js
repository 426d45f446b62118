import { connectServerLookup } from './createServerLookup';
import { findPhoneTrack } from './findPhoneTrack';
import { findServerTrack } from './findServerTrack';
import {
  trackRelinked,
  trackResolutionFailed,
  trackVerified,
} from './resolutionActions';

/**
 * @typedef {import('../../lib/mediaObjects').Track} Track
 * @typedef {{status: 'resolved', track: Track}
 *   | {status: 'ambiguous', candidates: Track[]}
 *   | {status: 'offline' | 'notFound'}} Resolution
 *
 * @typedef {object} ResolutionOptions
 * @property {boolean} [isExhaustive] Browses all of a server without Search as
 *   a last resort, which is too slow for playback.
 * @property {AbortSignal} [signal] Stops that browse.
 */

const OFFLINE = Object.freeze({ status: 'offline' });
const CONNECTION_ERROR_CODES = ['timeout', 'unreachable', 'httpStatus'];

/** Only the phone and a known server can find a track again later. */
export function isResolvable({ sourceType, serverId }) {
  return (
    sourceType === 'phone' ||
    (sourceType === 'networkServer' && Boolean(serverId))
  );
}

async function findOnServer(saved, services, options, canReconnect = true) {
  try {
    const lookup = await connectServerLookup(saved.serverId, services);
    return lookup ? await findServerTrack(saved, lookup, options) : OFFLINE;
  } catch (error) {
    if (!CONNECTION_ERROR_CODES.includes(error.code)) {
      return OFFLINE;
    }
    services.deviceRegistry.reportServerFailure(saved.serverId);
    // The server may have restarted at another address.
    return canReconnect
      ? findOnServer(saved, services, options, false)
      : OFFLINE;
  }
}

/**
 * Finds the recording that the snapshot `saved` describes, and announces
 * nothing.
 *
 * @returns {Promise<Resolution>}
 */
export async function findSavedTrack(saved, services, options = {}) {
  if (saved.sourceType === 'networkServer') {
    return findOnServer(saved, services, options);
  }
  try {
    return await findPhoneTrack(saved, services.phoneLibrary);
  } catch {
    return OFFLINE;
  }
}

function createAnnouncement(saved, { status, track }) {
  if (status !== 'resolved') {
    return trackResolutionFailed({ track: saved, status });
  }
  return JSON.stringify(saved) === JSON.stringify(track)
    ? trackVerified({ track })
    : trackRelinked({ previousTrack: saved, track });
}

/**
 * Checks the snapshot `saved` before it plays, and announces the result to
 * whatever stores it. A track that is not `isResolvable` resolves to itself.
 * The thunk resolves with a `Resolution` and never rejects.
 */
export function resolveTrack(saved, options) {
  return async (dispatch, getState, services) => {
    if (!isResolvable(saved)) {
      return { status: 'resolved', track: saved };
    }
    const resolution = await findSavedTrack(saved, services, options);
    dispatch(createAnnouncement(saved, resolution));
    return resolution;
  };
}
