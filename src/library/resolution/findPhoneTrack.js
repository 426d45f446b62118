import {
  hasSameDuration,
  hasSameSizeAndDuration,
  listChangedTags,
} from './recordingIdentity';
import { selectMatch } from './selectMatch';

/**
 * Finds `saved` in the phone's index. The object ID is the file's path, which
 * no rescan reassigns, so either equal audio or equal tags confirm it.
 *
 * @returns {Promise<import('./resolveTrack').Resolution>}
 */
export async function findPhoneTrack(saved, phoneLibrary) {
  await phoneLibrary.whenReady();
  const current = await phoneLibrary.getTrack(saved.objectId);
  const isSameRecording =
    current &&
    (hasSameSizeAndDuration(saved, current) ||
      (hasSameDuration(saved, current) &&
        listChangedTags(saved, current).length === 0));
  if (isSameRecording) {
    return { status: 'resolved', track: current };
  }
  const relatedTracks = (await phoneLibrary.getAllTracks()).filter(
    track =>
      track.sizeBytes === saved.sizeBytes ||
      track.artist === saved.artist ||
      track.album === saved.album,
  );
  return selectMatch(saved, relatedTracks);
}
