// Servers round durations differently between versions.
const DURATION_TOLERANCE_SEC = 1;

const IDENTIFYING_TAGS = ['title', 'artist', 'album', 'trackNumber'];
const EDITION_FIELDS = ['year', 'discNumber'];

// In these formats, any two recordings of one length have the same size.
const UNCOMPRESSED_FORMAT = /^(wav|aif|l?pcm|l16|l24|ds[df]|dff)/i;

// In these formats, two recordings have the same size only by chance. MP3 and
// AAC files often have a constant bit rate.
const VARIABLE_BIT_RATE_FORMAT = /^(flac|alac|ape|wavpack|ogg|opus)/i;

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

export function isKnownToDiffer(saved, candidate, field) {
  return (
    saved[field] !== null &&
    candidate[field] !== null &&
    saved[field] !== candidate[field]
  );
}

export function hasVariableBitRate(track) {
  return (
    track.sizeBytes !== null && VARIABLE_BIT_RATE_FORMAT.test(track.format)
  );
}

/** Returns whether no stored property tells the two recordings apart. */
export function isIndistinguishable(saved, candidate) {
  const hasSameEncoding =
    saved.sizeBytes === null
      ? saved.format === candidate.format &&
        saved.sampleRateHz === candidate.sampleRateHz
      : saved.sizeBytes === candidate.sizeBytes;
  const isOtherEdition =
    !hasVariableBitRate(saved) &&
    EDITION_FIELDS.some(field => isKnownToDiffer(saved, candidate, field));
  return (
    hasSameEncoding &&
    !isOtherEdition &&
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
