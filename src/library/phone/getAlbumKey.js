import { getDirectoryId, isMusicDirectoryId } from './objectIds';

const DISC_DIRECTORY = /\/(cd|dis[ck])[ _-]?\d+$/i;

/**
 * Returns a key that the index entries of one album share, or null if `entry`
 * has no album. Without an album artist, the directory tells apart albums of
 * one title and keeps a compilation together. A top-level music directory
 * mixes albums, so there the track artist does.
 */
export function getAlbumKey({ objectId, album, albumArtist, artist }) {
  if (!album) {
    return null;
  }
  const directoryId = getDirectoryId(objectId).replace(DISC_DIRECTORY, '');
  const scope =
    albumArtist ?? (isMusicDirectoryId(directoryId) ? artist : directoryId);
  return JSON.stringify([album, scope ?? '']).toLowerCase();
}
