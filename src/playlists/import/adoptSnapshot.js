import { parseHttpUrl } from '../../lib/url';
import { findSavedTrack } from '../../library/resolution/resolveTrack';
import { isUndecidedTrack } from './undecidedTrack';

/** Drops each URL that is not on the host of the track's own, known server. */
function removeForeignUrls(track, servers) {
  const server = servers.find(({ id }) => id === track.serverId);
  const hostname = server && parseHttpUrl(server.baseUrl)?.hostname;
  const keepIfKnown = url =>
    hostname && url && parseHttpUrl(url)?.hostname === hostname ? url : null;
  return {
    ...track,
    uri: keepIfKnown(track.uri),
    artUrl: keepIfKnown(track.artUrl),
    thumbnailUrl: keepIfKnown(track.thumbnailUrl),
  };
}

/**
 * Turns a snapshot from one of our own files into an entry. Every snapshot is
 * kept. A phone track is looked up now; a server track just before it plays.
 */
export async function adoptSnapshot(snapshot, { servers, services }) {
  const track = removeForeignUrls(snapshot, servers);
  if (track.sourceType !== 'phone') {
    return {
      track,
      resolutionStatus: isUndecidedTrack(track) ? 'ambiguous' : 'resolved',
    };
  }
  const resolution = await findSavedTrack(track, services);
  return {
    track: resolution.track ?? track,
    resolutionStatus:
      resolution.status === 'offline' ? 'notFound' : resolution.status,
  };
}
