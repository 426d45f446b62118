import {
  hasDistinctiveSize,
  hasSameText,
  normalizeText,
} from '../../library/resolution/recordingIdentity';

// Players truncate or round `#EXTINF`, and estimate the length of an MP3 file.
const DURATION_TOLERANCE_SEC = 2;

// Directory names that say nothing about the artist or the album.
const GENERIC_DIRECTORY = /^([a-z]:|~|(my )?music|audio|songs|downloads?)$/;

const getLastSegment = segments => segments[segments.length - 1];

/** Phone tracks have a file name; some servers use it as the title. */
export function getFileName(track) {
  return track.sourceType === 'phone'
    ? getLastSegment(track.objectId.split('/'))
    : track.title;
}

function hasFileName(hints, track) {
  const fileName = normalizeText(getFileName(track));
  return hints.paths.some(path => getLastSegment(path) === fileName);
}

function hasArtist(track, artist) {
  return [track.artist, track.albumArtist].some(
    name => name && hasSameText(name, artist),
  );
}

function findReading(hints, track) {
  return hints.readings.find(
    ({ title, artist }) =>
      hasSameText(title, track.title) && (!artist || hasArtist(track, artist)),
  );
}

const hasUrl = (hints, track) => hints.url?.href === track.uri;

const hasBothDurations = (hints, track) =>
  hints.durationSec !== null && track.durationSec !== null;

/** Returns whether `track` fits the entry and nothing contradicts it. */
export function fitsEntry(hints, track) {
  const hasOtherDuration =
    hasBothDurations(hints, track) &&
    Math.abs(hints.durationSec - track.durationSec) > DURATION_TOLERANCE_SEC;
  // After a rescan an old URL serves another song, so a label overrules it.
  const isIdentified =
    findReading(hints, track) ||
    hasFileName(hints, track) ||
    (hasUrl(hints, track) && !hints.hasLabel);
  return Boolean(isIdentified) && !hasOtherDuration;
}

function scoreDirectories(hints, track) {
  const names = [
    ...track.containerTitlePath,
    track.album,
    track.artist,
    track.albumArtist,
  ].map(normalizeText);
  const album = normalizeText(track.album);
  const scoreDirectory = directory => {
    if (GENERIC_DIRECTORY.test(directory)) {
      return 0;
    }
    if (names.includes(directory)) {
      return 2;
    }
    // Such as "Artist - Album (2021)".
    return album && directory.includes(album) ? 1 : 0;
  };
  return Math.max(
    ...hints.paths.map(path =>
      path.slice(0, -1).reduce((sum, name) => sum + scoreDirectory(name), 0),
    ),
  );
}

/** Returns whether `#EXTALB` or a path "Artist/Album" names another album. */
function namesOtherAlbum(hints, track) {
  if (track.album === null) {
    return false;
  }
  if (hints.album !== null) {
    return !hasSameText(hints.album, track.album);
  }
  const directories = hints.paths[0].slice(0, -1);
  const artistIndex = directories.findIndex(name => hasArtist(track, name));
  const albumPath = hints.paths[0].slice(artistIndex + 1);
  return (
    artistIndex >= 0 &&
    albumPath.length > 1 &&
    scoreDirectories({ paths: [albumPath] }, track) === 0
  );
}

/** Without a URL or a duration, a match needs an entry that names no other album. */
function isCorroborated(hints, track) {
  const [path] = hints.paths;
  const directory = path[path.length - 2];
  if (hasUrl(hints, track) || hasBothDurations(hints, track)) {
    return true;
  }
  if (namesOtherAlbum(hints, track)) {
    return false;
  }
  return (
    Boolean(findReading(hints, track)?.artist) ||
    scoreDirectories(hints, track) > 0 ||
    directory === undefined ||
    GENERIC_DIRECTORY.test(directory)
  );
}

function keepHighestScores(tracks, getScore) {
  const scores = tracks.map(track => Number(getScore(track)));
  const highestScore = scores.reduce((max, score) => Math.max(max, score), 0);
  return tracks.filter((track, index) => scores[index] === highestScore);
}

function getFileKey(track) {
  return hasDistinctiveSize(track)
    ? `${track.sizeBytes}:${Math.round(track.durationSec)}`
    : (track.uri ?? track.id);
}

/**
 * Chooses the track that an entry means. `track` is set for 'resolved', and is
 * one of the equally good candidates for 'ambiguous'.
 *
 * @returns {{status: 'resolved'|'ambiguous'|'notFound', track?: object}}
 */
export function selectEntryMatch(hints, candidates) {
  const scoreFunctions = [
    track => hints.album !== null && hasSameText(hints.album, track.album),
    track => hasUrl(hints, track),
    track => scoreDirectories(hints, track),
    track => hasFileName(hints, track),
    track =>
      hints.trackNumber !== null && hints.trackNumber === track.trackNumber,
  ];
  const bestTracks = scoreFunctions.reduce(
    keepHighestScores,
    candidates.filter(track => fitsEntry(hints, track)),
  );
  const [track] = bestTracks;
  if (!track) {
    return { status: 'notFound' };
  }
  const isUnique = new Set(bestTracks.map(getFileKey)).size === 1;
  return {
    status: isUnique && isCorroborated(hints, track) ? 'resolved' : 'ambiguous',
    track,
  };
}
