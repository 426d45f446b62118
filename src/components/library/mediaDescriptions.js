import { formatCount, joinDetails } from '../../lib/formatting';
import { UNSAVABLE_SOURCE_TEXT } from '../../playlists/playlistRules';

const TRACK_LIST_TYPES = ['album', 'playlist'];

export const PLAYLIST_EXCLUSION_TEXT = `${UNSAVABLE_SOURCE_TEXT} You can still add them to the queue.`;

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
