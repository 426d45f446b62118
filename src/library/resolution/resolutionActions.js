import { createAction } from '@reduxjs/toolkit';

/**
 * `{previousTrack, track, isUserChoice?}`: the snapshot `previousTrack` is out
 * of date, and `track` replaces it wherever `matchesSavedTrack` holds.
 */
export const trackRelinked = createAction('resolution/trackRelinked');

/** `{track}`: the snapshot is still correct. */
export const trackVerified = createAction('resolution/trackVerified');

/** `{track, status}`, with the status 'offline', 'notFound' or 'ambiguous'. */
export const trackResolutionFailed = createAction(
  'resolution/trackResolutionFailed',
);

const SNAPSHOT_IDENTITY_FIELDS = [
  'id',
  'sizeBytes',
  'durationSec',
  'title',
  'artist',
  'album',
  'trackNumber',
  'discNumber',
  'year',
];

/**
 * Returns whether an announcement about one snapshot applies to the other. The
 * `id` is not enough: a rebuilt server gives old IDs to other recordings.
 */
export function matchesSavedTrack(first, second) {
  return (
    SNAPSHOT_IDENTITY_FIELDS.every(field => first[field] === second[field]) &&
    JSON.stringify(first.containerTitlePath) ===
      JSON.stringify(second.containerTitlePath)
  );
}
