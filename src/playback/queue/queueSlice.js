import { createAction } from '@reduxjs/toolkit';
import { isTagEditTarget } from '../../library/isTagEditTarget';
import { trackTagsUpdated } from '../../library/libraryActions';
import {
  matchesSavedTrack,
  trackRelinked,
} from '../../library/resolution/resolutionActions';
import {
  EMPTY_QUEUE,
  addTracks,
  clearEntries,
  findEntryIndex,
  insertEntry,
  moveEntry,
  removeEntries,
  replaceTracks,
  restoreEntry,
  restoreSnapshot,
  setCurrentIndex,
  shuffleEntries,
  unshuffleEntries,
  updateTracks,
} from './queueModel';

// Each payload is the second argument of the function that handles it below.
export const queueReplaced = createAction('queue/replaced');
export const queueRestored = createAction('queue/restored');
export const queueCleared = createAction('queue/cleared');
export const tracksAdded = createAction('queue/tracksAdded');
export const entryInserted = createAction('queue/entryInserted');
export const entryRestored = createAction('queue/entryRestored');
export const entriesRemoved = createAction('queue/entriesRemoved');
export const entryMoved = createAction('queue/entryMoved');
export const entrySelected = createAction('queue/entrySelected');
export const queueShuffled = createAction('queue/shuffled');
export const queueUnshuffled = createAction('queue/unshuffled');
export const repeatChanged = createAction('queue/repeatChanged');

const HANDLERS = {
  [queueReplaced.type]: replaceTracks,
  [queueRestored.type]: restoreSnapshot,
  [queueCleared.type]: clearEntries,
  [tracksAdded.type]: addTracks,
  [entryInserted.type]: insertEntry,
  [entryRestored.type]: restoreEntry,
  [entriesRemoved.type]: removeEntries,
  [entryMoved.type]: moveEntry,
  [entrySelected.type]: (queue, entryId) =>
    setCurrentIndex(queue, findEntryIndex(queue, entryId)),
  [queueShuffled.type]: shuffleEntries,
  [queueUnshuffled.type]: unshuffleEntries,
  [repeatChanged.type]: (queue, repeat) => ({ ...queue, repeat }),
  [trackRelinked.type]: (queue, { previousTrack, track }) =>
    updateTracks(
      queue,
      queuedTrack => matchesSavedTrack(queuedTrack, previousTrack),
      () => track,
    ),
  [trackTagsUpdated.type]: (queue, edit) =>
    updateTracks(
      queue,
      track => isTagEditTarget(track, edit),
      track => ({ ...track, ...edit.tags }),
    ),
};

/** A plain reducer: Immer would draft and freeze up to 20,000 entries. */
export function queueReducer(queue = EMPTY_QUEUE, action) {
  return HANDLERS[action.type]?.(queue, action.payload) ?? queue;
}
