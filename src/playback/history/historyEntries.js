import { orderAlbumTracks } from '../../library/paging/albumOrder';
import { getSourceKey } from '../../library/sourceRoot';

/**
 * One recently played album, or one track that has no album.
 *
 * @typedef {object} HistoryEntry
 * @property {string} id
 * @property {import('../../lib/mediaObjects').Track[]} tracks Snapshots in album order.
 */

const MAX_ENTRY_TRACK_COUNT = 100;
// A stick or a disc may be another one by the next time.
const RECORDED_SOURCE_TYPES = ['networkServer', 'phone'];

/** The tracks of a compilation share a parent; those of an album, an artist. */
function isOnSameAlbum(track, other) {
  const getAlbumArtist = ({ albumArtist, artist }) => albumArtist ?? artist;
  return (
    other.album === track.album &&
    other.serverId === track.serverId &&
    (getAlbumArtist(other) === getAlbumArtist(track) ||
      (other.parentId !== null && other.parentId === track.parentId))
  );
}

/** Returns the artist that `tracks` share, or "Various artists". */
export function getSharedArtist(tracks) {
  const artists = new Set(
    tracks.map(track => track.albumArtist ?? track.artist),
  );
  return artists.size === 1 ? [...artists][0] : 'Various artists';
}

/**
 * Returns the HistoryEntry for `track` and the tracks of its album among
 * `queuedTracks`, or null for a source that is not recorded.
 */
export function createHistoryEntry(track, queuedTracks) {
  if (!RECORDED_SOURCE_TYPES.includes(track.sourceType)) {
    return null;
  }
  if (!track.album) {
    return { id: track.id, tracks: [track] };
  }
  const albumTracks = [...queuedTracks, track].filter(other =>
    isOnSameAlbum(track, other),
  );
  const uniqueTracks = [
    ...new Map(albumTracks.map(other => [other.id, other])).values(),
  ];
  const tracks = (orderAlbumTracks(uniqueTracks) ?? uniqueTracks).slice(
    0,
    MAX_ENTRY_TRACK_COUNT,
  );
  const id = [getSourceKey(track), track.album, getSharedArtist(tracks)];
  return { id: id.join('\n'), tracks };
}
