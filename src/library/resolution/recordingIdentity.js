// Servers round durations differently between versions.
const DURATION_TOLERANCE_SEC = 1;

const IDENTIFYING_TAGS = ['title', 'artist', 'album', 'trackNumber'];

// In these formats, any two recordings of one length have the same size.
const UNCOMPRESSED_FORMAT = /^(wav|aif|l?pcm|l16|l24|ds[df]|dff)/i;

/** Normalizes a tag or a file name for comparison. */
export function normalizeText(value) {
  return String(value ?? '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasSameText(first, second) {
  return first === second || normalizeText(first) === normalizeText(second);
}

export function listChangedTags(saved, candidate) {
  return IDENTIFYING_TAGS.filter(
    tag => !hasSameText(saved[tag], candidate[tag]),
  );
}

/** An unknown duration on either side contradicts nothing. */
export function hasSameDuration(saved, candidate) {
  return (
    saved.durationSec === null ||
    candidate.durationSec === null ||
    Math.abs(saved.durationSec - candidate.durationSec) < DURATION_TOLERANCE_SEC
  );
}

export function hasSameSizeAndDuration(saved, candidate) {
  return (
    saved.sizeBytes !== null &&
    saved.sizeBytes === candidate.sizeBytes &&
    hasSameDuration(saved, candidate)
  );
}

/** Returns whether no stored property tells the two recordings apart. */
export function isIndistinguishable(saved, candidate) {
  const hasSameEncoding =
    saved.sizeBytes === null
      ? saved.format === candidate.format &&
        saved.sampleRateHz === candidate.sampleRateHz
      : saved.sizeBytes === candidate.sizeBytes;
  return (
    hasSameEncoding &&
    hasSameDuration(saved, candidate) &&
    listChangedTags(saved, candidate).length === 0
  );
}

/** Returns whether an equal `sizeBytes` is evidence of equal audio. */
export function hasDistinctiveSize(track) {
  return track.sizeBytes !== null && !UNCOMPRESSED_FORMAT.test(track.format);
}

export function hasSamePath(saved, candidate) {
  return (
    saved.containerTitlePath.length === candidate.containerTitlePath.length &&
    saved.containerTitlePath.every((title, index) =>
      hasSameText(title, candidate.containerTitlePath[index]),
    )
  );
}

/**
 * Returns whether `candidate` is the saved object with corrected tags. A new
 * title together with a new track number or location is another track of equal
 * length that inherited the object ID.
 */
export function isRetaggedObject(saved, candidate) {
  if (
    saved.objectId !== candidate.objectId ||
    !hasSameSizeAndDuration(saved, candidate)
  ) {
    return false;
  }
  const changedTags = listChangedTags(saved, candidate);
  const hasMoved =
    saved.containerTitlePath.length > 0 && !hasSamePath(saved, candidate);
  const isRenumbered =
    saved.trackNumber !== null && changedTags.includes('trackNumber');
  if (changedTags.includes('title') && isRenumbered) {
    return false;
  }
  return !hasMoved || (hasDistinctiveSize(saved) && changedTags.length <= 1);
}

/** Returns whether `candidate` is worth offering to the user for `saved`. */
export function isPlausibleCandidate(saved, candidate) {
  if (hasSameSizeAndDuration(saved, candidate)) {
    return true;
  }
  const savedTitle = normalizeText(saved.title);
  const title = normalizeText(candidate.title);
  const hasRelatedTitle =
    title === savedTitle ||
    title.startsWith(`${savedTitle} `) ||
    savedTitle.startsWith(`${title} `);
  return (
    hasRelatedTitle &&
    (hasSameText(saved.artist, candidate.artist) ||
      hasSameText(saved.album, candidate.album))
  );
}
