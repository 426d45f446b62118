import { formatCount, joinDetails } from '../../lib/formatting';

const CONTAINER_TYPE_NAMES = {
  album: 'Album',
  artist: 'Artist',
  genre: 'Genre',
  playlist: 'Playlist',
  directory: 'Folder',
};
const TRACK_LIST_TYPES = ['album', 'playlist'];

export const PLAYLIST_EXCLUSION_TEXT =
  'USB and CD tracks can’t go in playlists. You can still add them to the queue.';

export function getContainerTypeName({ containerType }) {
  return CONTAINER_TYPE_NAMES[containerType];
}

/** Returns the caption of a Track or a Container in a list. */
export function describeMediaObject(object) {
  const { kind, containerType, artist, year, childCount } = object;
  if (kind === 'track') {
    return artist;
  }
  if (containerType === 'album' && artist) {
    return joinDetails(artist, year);
  }
  const childNoun = TRACK_LIST_TYPES.includes(containerType) ? 'track' : 'item';
  return childCount === null ? null : formatCount(childCount, childNoun);
}
