import {
  hasDistinctiveSize,
  hasSamePath,
  hasSameSizeAndDuration,
  hasVariableBitRate,
  isKnownToDiffer,
  listChangedTags,
} from './recordingIdentity';

function sharesSizeWithOtherTrack(candidate, neighbors) {
  return neighbors.some(
    other =>
      other.sizeBytes === candidate.sizeBytes &&
      listChangedTags(candidate, other).length > 0,
  );
}

/** The risk is another edition of the same title, in another container. */
function isSameEdition(saved, candidate) {
  return (
    saved.containerTitlePath.length === 0 ||
    hasSamePath(saved, candidate) ||
    hasVariableBitRate(saved) ||
    (hasDistinctiveSize(saved) && listChangedTags(saved, candidate).length <= 1)
  );
}

/** The risk is another song of equal size. */
function isSameSong(saved, candidate, neighbors) {
  const changedTags = listChangedTags(saved, candidate);
  const hasSameNumber =
    saved.trackNumber !== null &&
    !changedTags.includes('trackNumber') &&
    !isKnownToDiffer(saved, candidate, 'discNumber');
  const hasSameContainer =
    saved.containerTitlePath.length > 0
      ? hasSamePath(saved, candidate)
      : !changedTags.includes('album');
  if (!hasSameContainer) {
    return (
      hasVariableBitRate(saved) && hasSameNumber && changedTags.length === 1
    );
  }
  if (hasSameNumber) {
    return true;
  }
  return (
    (hasVariableBitRate(saved) || saved.trackNumber === null) &&
    !sharesSizeWithOtherTrack(candidate, neighbors)
  );
}

/**
 * Returns whether `candidate` is the saved object with corrected tags: it has
 * the same object ID, size and duration, and nothing suggests that a rebuild
 * gave the ID to another file. `neighbors` include the tracks of its container.
 */
export function isRetaggedObject(saved, candidate, neighbors) {
  if (
    saved.objectId !== candidate.objectId ||
    !hasSameSizeAndDuration(saved, candidate)
  ) {
    return false;
  }
  return listChangedTags(saved, candidate).includes('title')
    ? isSameSong(saved, candidate, neighbors)
    : isSameEdition(saved, candidate);
}
