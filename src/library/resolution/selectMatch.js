import { isRetaggedObject } from './isRetaggedObject';
import {
  hasDistinctiveSize,
  hasSamePath,
  isIndistinguishable,
  isPlausibleCandidate,
  listChangedTags,
} from './recordingIdentity';

const MAX_CANDIDATE_COUNT = 20;

/** Keeps the first track of each file; a server lists one file in many views. */
function deduplicateFiles(tracks) {
  const tracksByFile = new Map();
  for (const track of tracks) {
    const fileKey = track.uri ?? track.id;
    if (!tracksByFile.has(fileKey)) {
      tracksByFile.set(fileKey, track);
    }
  }
  return [...tracksByFile.values()];
}

function getOnlyFile(tracks) {
  const files = deduplicateFiles(tracks);
  return files.length === 1 ? files[0] : null;
}

/**
 * Returns the one candidate that equals `saved` in every stored property, or
 * null. The saved path decides between equal files. Outside that path, only a
 * size that is evidence of equal audio is enough.
 */
export function selectExactMatch(saved, candidates) {
  const matches = candidates.filter(candidate =>
    isIndistinguishable(saved, candidate),
  );
  const hasSavedPath = saved.containerTitlePath.length > 0;
  const matchesAtPath = matches.filter(
    match => hasSavedPath && hasSamePath(saved, match),
  );
  if (matchesAtPath.length > 0) {
    return (
      matchesAtPath.find(match => match.objectId === saved.objectId) ??
      getOnlyFile(matchesAtPath)
    );
  }
  const isSizeSufficient =
    hasDistinctiveSize(saved) || (!hasSavedPath && saved.sizeBytes !== null);
  return isSizeSufficient ? getOnlyFile(matches) : null;
}

/**
 * Decides which of `candidates` is the recording that `saved` describes.
 *
 * @returns {import('./resolveTrack').Resolution}
 */
export function selectMatch(saved, candidates) {
  const hasExactCandidate = candidates.some(
    candidate =>
      candidate.objectId !== saved.objectId &&
      isIndistinguishable(saved, candidate),
  );
  const track =
    selectExactMatch(saved, candidates) ??
    (hasExactCandidate
      ? null
      : candidates.find(candidate =>
          isRetaggedObject(saved, candidate, candidates),
        ));
  if (track) {
    return { status: 'resolved', track };
  }

  const countChanges = candidate => listChangedTags(saved, candidate).length;
  const choices = deduplicateFiles(
    candidates.filter(candidate => isPlausibleCandidate(saved, candidate)),
  )
    .sort((first, second) => countChanges(first) - countChanges(second))
    .slice(0, MAX_CANDIDATE_COUNT);
  return choices.length > 0
    ? { status: 'ambiguous', candidates: choices }
    : { status: 'notFound' };
}
