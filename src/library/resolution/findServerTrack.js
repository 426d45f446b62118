import {
  hasSamePath,
  isIndistinguishable,
  isPlausibleCandidate,
} from './recordingIdentity';
import { selectExactMatch, selectMatch } from './selectMatch';

const MAX_LOCATED_CANDIDATE_COUNT = 40;

/**
 * A track that was reached through search results has only the end of its path,
 * or none of it.
 */
function isAtSavedPath(saved, current) {
  const savedDepth = saved.containerTitlePath.length;
  if (savedDepth === 0 || current.containerTitlePath.length === 0) {
    return true;
  }
  const pathEnd = current.containerTitlePath.slice(-savedDepth);
  return (
    hasSamePath(saved, current) ||
    (saved.parentId === current.parentId &&
      hasSamePath(saved, { containerTitlePath: pathEnd }))
  );
}

/** Returns the path of the first of `tracks` that has one. */
function getFirstKnownPath(...tracks) {
  const knownTrack = tracks.find(track => track?.containerTitlePath.length > 0);
  return knownTrack?.containerTitlePath ?? [];
}

/** Runs looser queries until one returns a track that equals `saved`. */
async function searchCandidates(saved, lookup) {
  const isExact = track => isIndistinguishable(saved, track);
  const tracks = await lookup.searchTracks(saved, isExact);
  const exactTracks = tracks.filter(isExact);
  const candidates =
    exactTracks.length > 0
      ? exactTracks
      : tracks.filter(track => isPlausibleCandidate(saved, track));
  const locatedCandidates = [];
  for (const track of candidates.slice(0, MAX_LOCATED_CANDIDATE_COUNT)) {
    locatedCandidates.push(await lookup.locateTrack(track));
  }
  return locatedCandidates;
}

function countCommonTitles(saved, track) {
  const index = track.containerTitlePath.findIndex(
    (title, depth) => title !== saved.containerTitlePath[depth],
  );
  return index === -1 ? track.containerTitlePath.length : index;
}

/**
 * Browses the whole server. Each view lists a file under another URL, so of the
 * equal tracks only those nearest to the saved path are kept.
 */
async function browseCandidates(saved, lookup, signal) {
  const tracks = (await lookup.listAllTracks(signal)).filter(track =>
    isPlausibleCandidate(saved, track),
  );
  return tracks.filter(
    track =>
      !tracks.some(
        other =>
          isIndistinguishable(track, other) &&
          countCommonTitles(saved, other) > countCommonTitles(saved, track),
      ),
  );
}

async function findMovedTrack(saved, current, lookup, options) {
  const currentTracks = current ? [current] : [];
  const searchedTracks = await searchCandidates(saved, lookup);
  const searchMatch =
    selectExactMatch(saved, searchedTracks) &&
    selectExactMatch(saved, [...searchedTracks, ...currentTracks]);
  if (searchMatch) {
    return { status: 'resolved', track: searchMatch };
  }

  const pathTracks = await lookup.listTracksAtPath(
    getFirstKnownPath(saved, current),
  );
  const candidates = [...pathTracks, ...searchedTracks, ...currentTracks];
  const resolution = selectMatch(saved, candidates);
  const shouldBrowseAll =
    options.isExhaustive &&
    resolution.status !== 'resolved' &&
    !(await lookup.canSearch());
  if (!shouldBrowseAll) {
    return resolution;
  }
  return selectMatch(
    saved,
    await browseCandidates(saved, lookup, options.signal),
  );
}

/**
 * Finds `saved` on its server: by object ID, then by Search, then by its
 * container path. Rejects when the server stops answering.
 *
 * @param {import('../../lib/mediaObjects').Track} saved
 * @param {ReturnType<import('./createServerLookup').createServerLookup>} lookup
 * @param {import('./resolveTrack').ResolutionOptions} options
 * @returns {Promise<import('./resolveTrack').Resolution>}
 */
export async function findServerTrack(saved, lookup, options) {
  const object = await lookup.getTrack(saved.objectId);
  const current =
    object && isPlausibleCandidate(saved, object)
      ? await lookup.locateTrack(object)
      : null;
  if (
    current &&
    isIndistinguishable(saved, current) &&
    isAtSavedPath(saved, current)
  ) {
    const containerTitlePath = getFirstKnownPath(current, saved);
    return { status: 'resolved', track: { ...current, containerTitlePath } };
  }
  return findMovedTrack(saved, current, lookup, options);
}
