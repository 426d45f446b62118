import { assertNotAborted } from '../../library/libraryErrors';
import { connectServerLookup } from '../../library/resolution/createServerLookup';
import { normalizeText } from '../../library/resolution/recordingIdentity';
import { parseHttpUrl } from '../../lib/url';
import { fitsEntry, getFileName } from './selectEntryMatch';

const MAX_LOCATED_TRACK_COUNT = 20;

/** Returns a function that lists the `tracks` which an entry could mean. */
function indexTracks(tracks) {
  const tracksByKey = new Map();
  for (const track of tracks) {
    const names = [track.title, getFileName(track)].map(normalizeText);
    for (const key of new Set([...names, track.uri])) {
      if (!tracksByKey.has(key)) {
        tracksByKey.set(key, []);
      }
      tracksByKey.get(key).push(track);
    }
  }
  return ({ url, readings, paths }) =>
    [
      url?.href,
      ...readings.map(({ title }) => normalizeText(title)),
      ...paths.map(path => path[path.length - 1]),
    ].flatMap(key => tracksByKey.get(key) ?? []);
}

async function searchServer(lookup, hints) {
  const isMatch = track => fitsEntry(hints, track);
  for (const reading of hints.readings) {
    const tags = { ...reading, album: hints.album };
    const tracks = (await lookup.searchTracks(tags, isMatch)).filter(isMatch);
    if (tracks.length > 0) {
      return tracks;
    }
  }
  return [];
}

function createServerSource(lookup, signal) {
  const { hostname } = parseHttpUrl(lookup.description.descriptionUrl);
  let indexPromise = null;
  // Each search follows the previous one, and fails at once if that one failed.
  let lastSearch = Promise.resolve();

  async function searchAndLocate(hints) {
    lastSearch = lastSearch.then(() => {
      assertNotAborted(signal);
      return searchServer(lookup, hints);
    });
    const tracks = await lastSearch;
    return tracks.length > MAX_LOCATED_TRACK_COUNT
      ? tracks
      : Promise.all(tracks.map(lookup.locateTrack));
  }

  return async function findCandidates(hints) {
    const isBareUrl = hints.url?.hostname === hostname && !hints.hasLabel;
    if (!isBareUrl && (await lookup.canSearch())) {
      return searchAndLocate(hints);
    }
    indexPromise ??= lookup.listAllTracks(signal).then(indexTracks);
    return (await indexPromise)(hints);
  };
}

/**
 * Looks for entries on the phone and on the known `servers`. A location in the
 * file is only ever compared, never requested.
 *
 * @returns {Promise<{findCandidates: Function, offlineServerNames: Set<string>}>}
 */
export async function createCandidateSources({ servers, services, signal }) {
  const offlineServerNames = new Set();
  const sourcesByServer = new Map();
  const lookups = await Promise.all(
    servers.map(server => connectServerLookup(server.id, services)),
  );
  servers.forEach((server, index) => {
    if (lookups[index]) {
      sourcesByServer.set(server, createServerSource(lookups[index], signal));
    } else {
      offlineServerNames.add(server.name);
    }
  });
  await services.phoneLibrary.whenReady();
  const findOnPhone = indexTracks(await services.phoneLibrary.getAllTracks());

  async function findOnServer([server, findServerCandidates], hints) {
    try {
      return await findServerCandidates(hints);
    } catch {
      sourcesByServer.delete(server);
      offlineServerNames.add(server.name);
      return [];
    }
  }

  async function findCandidates(hints) {
    const serverTracks = await Promise.all(
      [...sourcesByServer].map(source => findOnServer(source, hints)),
    );
    return serverTracks.flat().concat(findOnPhone(hints));
  }

  return { findCandidates, offlineServerNames };
}
