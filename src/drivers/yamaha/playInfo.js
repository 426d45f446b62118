import { createTrack } from '../../lib/mediaObjects';
import { resolveMediaUrl } from '../../upnp/urls';

const STATUSES_BY_PLAYBACK = new Map([
  ['play', 'playing'],
  ['fast_forward', 'playing'],
  ['fast_reverse', 'playing'],
  ['pause', 'paused'],
]);

/** @type {OutputStatus} */
export const IDLE_STATUS = {
  status: 'stopped',
  uri: null,
  positionSec: null,
  durationSec: null,
  track: null,
};

export function parseApiText(value) {
  return (typeof value === 'string' && value.trim()) || null;
}

export function resolveArtUrl(api, reference) {
  const path = parseApiText(reference);
  // A .ymf image is encrypted.
  return path?.endsWith('.ymf') ? null : resolveMediaUrl(path, api.baseUrl);
}

/** Tracks on the device have no URL, so the app gives each one a URI of its own. */
export function buildTrackUri(sourceType, objectId) {
  return `${sourceType}:${encodeURI(objectId)}`;
}

/** Identifies the track in `playInfo` by its tags, since it has no ID. */
export function getTagKey({ artist, album, track }) {
  return JSON.stringify([artist, album, track]);
}

/**
 * Converts a getPlayInfo response to an OutputStatus. `trackFields` gives the
 * track's `sourceType`, `serverId`, `objectId` and, optionally, a default title.
 */
export function convertPlayInfo(api, playInfo, trackFields) {
  const uri = buildTrackUri(trackFields.sourceType, trackFields.objectId);
  const durationSec =
    playInfo.total_time > 0 ? Number(playInfo.total_time) : null;
  const title = parseApiText(playInfo.track) ?? trackFields.title;
  const track = createTrack({
    ...trackFields,
    uri,
    title,
    artist: parseApiText(playInfo.artist),
    album: parseApiText(playInfo.album),
    artUrl: resolveArtUrl(api, playInfo.albumart_url),
    durationSec,
  });
  return {
    status: STATUSES_BY_PLAYBACK.get(playInfo.playback) ?? 'stopped',
    uri,
    positionSec: playInfo.play_time >= 0 ? Number(playInfo.play_time) : null,
    durationSec,
    track: title ? track : null,
  };
}
