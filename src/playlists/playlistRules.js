import { isResolvable } from '../library/resolution/resolveTrack';
import { PlaylistError } from './PlaylistError';

export const MAX_NAME_LENGTH = 60;
export const MAX_TRACK_COUNT = 20000;
export const UNSAVABLE_SOURCE_TEXT = 'USB and CD tracks can’t go in playlists.';

/** Returns the user's sentence for why `object` cannot be saved, or null. */
function getExclusionReason(object) {
  if (object.sourceType === 'usb' || object.sourceType === 'cd') {
    return UNSAVABLE_SOURCE_TEXT;
  }
  return isResolvable(object)
    ? null
    : 'Tracks started by another app or a streaming service can’t go in playlists.';
}

export function canSaveInPlaylist(object) {
  return getExclusionReason(object) === null;
}

/** Returns the different reasons among `objects` as one text, or null. */
export function describeExclusions(objects) {
  const reasons = new Set(objects.map(getExclusionReason).filter(Boolean));
  return [...reasons].join(' ') || null;
}

/**
 * Equal for two snapshots of one recording. It leaves out the object ID and the
 * URI, which differ between the views of a server and change with a rescan.
 */
export function getRecordingKey(track) {
  return JSON.stringify([
    track.serverId,
    track.title,
    track.artist,
    track.album,
    track.trackNumber,
    track.sizeBytes,
  ]);
}

export function normalizeName(name) {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts code points, so that an emoji is one character. */
function countNameCharacters(name) {
  return Array.from(normalizeName(name)).length;
}

/** Cuts a name from a file to `MAX_NAME_LENGTH`. */
export function truncateName(name) {
  const characters = Array.from(normalizeName(name));
  return characters.slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Returns the user's sentence for an invalid `name`, or null. */
export function validateName(name) {
  const characterCount = countNameCharacters(name);
  if (characterCount === 0) {
    return 'Enter a name.';
  }
  return characterCount > MAX_NAME_LENGTH
    ? `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`
    : null;
}

export function assertValidName(name) {
  const userMessage = validateName(name);
  if (userMessage) {
    throw new PlaylistError(
      'invalidName',
      `name must have 1 to ${MAX_NAME_LENGTH} characters`,
      userMessage,
    );
  }
}

export function assertTracksFit(tracks, currentTrackCount) {
  const unsavableTrack = tracks.find(track => !canSaveInPlaylist(track));
  if (unsavableTrack) {
    throw new PlaylistError(
      'unsavableSource',
      `sourceType=${unsavableTrack.sourceType} cannot be saved in a playlist`,
      getExclusionReason(unsavableTrack),
    );
  }
  const trackCount = currentTrackCount + tracks.length;
  if (trackCount > MAX_TRACK_COUNT) {
    throw new PlaylistError(
      'tooManyTracks',
      `trackCount=${trackCount} exceeds ${MAX_TRACK_COUNT}`,
      'A playlist holds up to 20,000 tracks. Nothing was added.',
    );
  }
}
