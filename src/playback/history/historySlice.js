import { createAction } from '@reduxjs/toolkit';
import { isTagEditTarget } from '../../library/isTagEditTarget';
import { trackTagsUpdated } from '../../library/libraryActions';
import {
  matchesSavedTrack,
  trackRelinked,
} from '../../library/resolution/resolutionActions';

const MAX_ENTRY_COUNT = 12;

/** Payload: the stored HistoryEntry list. */
export const historyLoaded = createAction('history/loaded');

/** Payload: a HistoryEntry. */
export const historyEntryPlayed = createAction('history/entryPlayed');

/** Payload: the `id` of a HistoryEntry. */
export const historyEntryRemoved = createAction('history/entryRemoved');

function addEntry(entries, entry) {
  const earlierEntry = entries.find(({ id }) => id === entry.id);
  // Playing one track of an album does not forget the rest of it.
  const fullestEntry =
    earlierEntry?.tracks.length >= entry.tracks.length ? earlierEntry : entry;
  if (fullestEntry === entries[0]) {
    return entries;
  }
  const otherEntries = entries.filter(other => other !== earlierEntry);
  return [fullestEntry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
}

function updateTracks(entries, isMatch, updateTrack) {
  if (!entries.some(({ tracks }) => tracks.some(isMatch))) {
    return entries;
  }
  return entries.map(entry => ({
    ...entry,
    tracks: entry.tracks.map(track =>
      isMatch(track) ? updateTrack(track) : track,
    ),
  }));
}

export function historyReducer(entries = [], { type, payload }) {
  switch (type) {
    case historyLoaded.type:
      return payload;
    case historyEntryPlayed.type:
      return addEntry(entries, payload);
    case historyEntryRemoved.type:
      return entries.filter(({ id }) => id !== payload);
    case trackRelinked.type:
      return updateTracks(
        entries,
        track => matchesSavedTrack(track, payload.previousTrack),
        () => payload.track,
      );
    case trackTagsUpdated.type:
      return updateTracks(
        entries,
        track => isTagEditTarget(track, payload),
        track => ({ ...track, ...payload.tags }),
      );
    default:
      return entries;
  }
}

/** The newest entry comes first. */
export const selectHistoryEntries = state => state.history;
