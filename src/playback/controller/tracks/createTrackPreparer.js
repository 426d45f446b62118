import { PHONE_DEVICE_ID } from '../../../devices/phoneDevice';
import { resolveTrack } from '../../../library/resolution/resolveTrack';
import { isSelfAdvancing } from '../session';

/**
 * @typedef {{status: 'resolved', track: object}
 *   | {status: 'offline'|'notFound'|'ambiguous'|'otherDevice'}} Preparation
 */

// How long a lookup result is trusted. A rescan can give a URI to another song.
const RESULT_LIFETIME_MS = 60000;
const OFFLINE_LIFETIME_MS = 30000;

/** Turns queue entries into tracks that the device `deviceId` can load. */
export function createTrackPreparer({ deviceId, dispatch, services }) {
  const lookupsByTrack = new WeakMap();
  const offlineAtMsByServerId = new Map();
  const changedAtMsByServerId = new Map();

  // An entry that another controller added has a URI but no known server.
  const hasUnknownServer = track =>
    track.sourceType === 'networkServer' && track.serverId === null;

  const isOnOtherDevice = track =>
    isSelfAdvancing(track.sourceType) && track.serverId !== deviceId;

  function isFresh(track, checkedAtMs, maxAgeMs) {
    return (
      checkedAtMs !== null &&
      Date.now() - checkedAtMs < maxAgeMs &&
      checkedAtMs >= (changedAtMsByServerId.get(track.serverId) ?? 0)
    );
  }

  async function lookUpTrack(track) {
    const result = await dispatch(resolveTrack(track));
    if (!result) {
      return { status: 'offline' };
    }
    const lookup = { result, checkedAtMs: Date.now() };
    if (result.status === 'offline') {
      offlineAtMsByServerId.set(track.serverId, lookup.checkedAtMs);
      lookupsByTrack.delete(track);
    } else {
      offlineAtMsByServerId.delete(track.serverId);
      lookupsByTrack.set(track, lookup);
    }
    if (result.status === 'resolved') {
      lookupsByTrack.set(result.track, lookup);
    }
    return result;
  }

  function getKnownResult({ track, browsedAtMs }, maxAgeMs) {
    const offlineAtMs = offlineAtMsByServerId.get(track.serverId);
    if (offlineAtMs !== undefined) {
      const isRecent =
        Date.now() - offlineAtMs < Math.min(OFFLINE_LIFETIME_MS, maxAgeMs);
      return isRecent ? { status: 'offline' } : null;
    }
    const lookup = lookupsByTrack.get(track);
    if (lookup) {
      return isFresh(track, lookup.checkedAtMs, maxAgeMs)
        ? lookup.result
        : null;
    }
    return isFresh(track, browsedAtMs, maxAgeMs)
      ? { status: 'resolved', track }
      : null;
  }

  async function publishPhoneTrack(track) {
    try {
      const publishedTrack = await services.phoneFileServer.publishTrack(track);
      return { status: 'resolved', track: publishedTrack };
    } catch (error) {
      return { status: error.code === 'notFound' ? 'notFound' : 'offline' };
    }
  }

  /**
   * Sends no request for an entry that was browsed or checked within `maxAgeMs`.
   *
   * @returns {Promise<Preparation>}
   */
  async function prepareEntry(entry, { maxAgeMs = RESULT_LIFETIME_MS } = {}) {
    const { track } = entry;
    if (isOnOtherDevice(track)) {
      return { status: 'otherDevice' };
    }
    if (hasUnknownServer(track)) {
      return { status: 'resolved', track };
    }
    const result =
      getKnownResult(entry, maxAgeMs) ?? (await lookUpTrack(track));
    const needsPublishing =
      result.status === 'resolved' &&
      track.sourceType === 'phone' &&
      deviceId !== PHONE_DEVICE_ID;
    return needsPublishing ? publishPhoneTrack(result.track) : result;
  }

  /** True if the latest lookup failed, however long ago. */
  function isUnavailable({ track }) {
    const status = lookupsByTrack.get(track)?.result.status ?? 'resolved';
    const isOffline =
      !hasUnknownServer(track) && offlineAtMsByServerId.has(track.serverId);
    return status !== 'resolved' || isOffline || isOnOtherDevice(track);
  }

  /** Distrusts what is known about the tracks of `serverId`. */
  function invalidateServer(serverId) {
    changedAtMsByServerId.set(serverId, Date.now());
    offlineAtMsByServerId.delete(serverId);
  }

  return {
    prepareEntry,
    isUnavailable,
    invalidateServer,
    forgetOfflineServers: () => offlineAtMsByServerId.clear(),
  };
}
