import { getFileKey } from './getFileKey';

/**
 * Returns whether `edit`, the payload of trackTagsUpdated, applies to `track`.
 * A server lists one file under another object ID in each of its views.
 */
export function isTagEditTarget(track, { serverId, objectId, previousTrack }) {
  return (
    track.serverId === serverId &&
    (previousTrack
      ? getFileKey(track) === getFileKey(previousTrack)
      : track.objectId === objectId)
  );
}
