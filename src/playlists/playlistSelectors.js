import { createSelector } from '@reduxjs/toolkit';
import { selectMediaServers } from '../devices/deviceSelectors';

const LOADING_CONTENTS = Object.freeze({ entries: [], status: 'loading' });

export const selectPlaylistsStatus = state => state.playlists.status;

/** All playlists, the last edited first. */
export const selectPlaylists = createSelector(
  [state => state.playlists.playlistsById],
  playlistsById =>
    Object.values(playlistsById).sort(
      (first, second) =>
        second.updatedAtMs - first.updatedAtMs ||
        first.name.localeCompare(second.name),
    ),
);

export const selectPlaylistById = (state, playlistId) =>
  state.playlists.playlistsById[playlistId] ?? null;

/** `{entries, status}` of a playlist that `openPlaylist` has opened. */
export const selectPlaylistContents = (state, playlistId) =>
  state.playlists.contentsById[playlistId] ?? LOADING_CONTENTS;

const selectEntries = (state, playlistId) =>
  selectPlaylistContents(state, playlistId).entries;

/** The name and state of the source of `track`, among the known `servers`. */
export function getTrackSource({ sourceType, serverId }, servers) {
  if (sourceType === 'phone') {
    return { key: 'phone', type: 'phone', name: 'This phone', isOnline: true };
  }
  const server = servers.find(({ id }) => id === serverId);
  return {
    key: serverId,
    type: 'networkServer',
    name: server?.name ?? 'Unknown server',
    isOnline: server?.online ?? false,
  };
}

/** @returns {'available'|'offline'|'notFound'|'ambiguous'} */
export function getEntryAvailability({ track, resolutionStatus }, servers) {
  if (!getTrackSource(track, servers).isOnline) {
    return 'offline';
  }
  return resolutionStatus === 'resolved' ? 'available' : resolutionStatus;
}

/** The total duration, the sources by size, and a count per availability. */
export const selectPlaylistStatistics = createSelector(
  [selectEntries, selectMediaServers],
  (entries, servers) => {
    const sourcesByKey = new Map();
    const counts = { available: 0, offline: 0, notFound: 0, ambiguous: 0 };
    let durationSec = 0;
    for (const entry of entries) {
      const source = getTrackSource(entry.track, servers);
      const trackCount = (sourcesByKey.get(source.key)?.trackCount ?? 0) + 1;
      sourcesByKey.set(source.key, { ...source, trackCount });
      counts[getEntryAvailability(entry, servers)] += 1;
      durationSec += entry.track.durationSec ?? 0;
    }
    const sources = [...sourcesByKey.values()].sort(
      (first, second) => second.trackCount - first.trackCount,
    );
    return { durationSec, sources, counts };
  },
);
