import { formatCount, formatNumber } from '../lib/formatting';
import { showMessage } from '../messages/messagesSlice';
import {
  selectCurrentEntry,
  selectIsShuffled,
  selectQueue,
  selectRepeat,
} from './playbackSelectors';
import {
  MAX_QUEUE_LENGTH,
  findEntryIndex,
  getCurrentEntry,
  getFreeCapacity,
  removeEntries,
} from './queue/queueModel';
import {
  entriesRemoved,
  entryMoved,
  entryRestored,
  entrySelected,
  queueCleared,
  queueReplaced,
  queueRestored,
  queueShuffled,
  queueUnshuffled,
  repeatChanged,
  tracksAdded,
} from './queue/queueSlice';
import { createShuffleSeed } from './queue/shuffle';
import { getSuccessorEntry } from './queue/playOrder';

const NEXT_REPEAT_MODES = { off: 'all', all: 'one', one: 'off' };

export const QUEUE_LIMIT_TEXT = `The queue holds up to ${formatCount(MAX_QUEUE_LENGTH, 'track')}.`;

const getBrowsedAtMs = isSaved => (isSaved ? null : Date.now());

const showUndoMessage = (text, reduxAction) =>
  showMessage({ text, action: { label: 'Undo', reduxAction } });

/** Returns a function that puts the current entry in the present playback state. */
function capturePlayback(controller) {
  const positionSec = controller.getPositionSec();
  return controller.isQueuePlaying()
    ? () => controller.playCurrentEntry({ positionSec })
    : () => controller.cueCurrentEntry({ positionSec });
}

/** Returns a thunk that puts back the queue and playback as they are now. */
function createUndoThunk(state, controller) {
  const queue = selectQueue(state);
  const restorePlayback = capturePlayback(controller);
  return (dispatch, getState) => {
    dispatch(queueRestored({ ...queue, repeat: selectRepeat(getState()) }));
    return restorePlayback();
  };
}

/**
 * Returns a thunk that puts `entry` back into `previousQueue`. It becomes the
 * current entry again unless playback has moved on since its removal.
 */
function createRemovalUndoThunk(previousQueue, entry, controller) {
  const restorePlayback = capturePlayback(controller);
  const wasCurrent = getCurrentEntry(previousQueue) === entry;
  const replacementId = wasCurrent
    ? getCurrentEntry(removeEntries(previousQueue, [entry.id]))?.id
    : null;
  return async (dispatch, getState) => {
    if (selectQueue(getState()).id !== previousQueue.id) {
      return;
    }
    const currentId = selectCurrentEntry(getState())?.id;
    dispatch(entryRestored({ entry, previousQueue }));
    if (wasCurrent && currentId === replacementId) {
      dispatch(entrySelected(entry.id));
      await restorePlayback();
    }
  };
}

/**
 * Replaces the queue and starts playing. With `shuffle` and no `startIndex`,
 * the first track is random. `isSaved` marks snapshots that need resolution.
 * Returns the queue ID for `extendQueue` at once, or null without tracks.
 */
export const playTracks =
  ({ tracks, startIndex = null, shuffle = false, isSaved = false }) =>
  (dispatch, getState, { playbackController }) => {
    if (tracks.length === 0) {
      return null;
    }
    const hadEntries = selectCurrentEntry(getState()) !== null;
    const undo = createUndoThunk(getState(), playbackController);
    const defaultIndex = shuffle ? createShuffleSeed() % tracks.length : 0;
    dispatch(
      queueReplaced({
        tracks,
        startIndex: startIndex ?? defaultIndex,
        browsedAtMs: getBrowsedAtMs(isSaved),
      }),
    );
    if (shuffle) {
      dispatch(queueShuffled(createShuffleSeed()));
    }
    playbackController.playCurrentEntry();
    if (hadEntries) {
      dispatch(showUndoMessage('Queue replaced', undo));
    }
    if (tracks.length > MAX_QUEUE_LENGTH) {
      dispatch(
        showMessage({ text: `${QUEUE_LIMIT_TEXT} The rest were left out.` }),
      );
    }
    return selectQueue(getState()).id;
  };

const addTracksWithMessage =
  ({ tracks, isSaved = false }, position, outcomeText) =>
  (dispatch, getState) => {
    if (tracks.length === 0) {
      return;
    }
    const freeCapacity = getFreeCapacity(selectQueue(getState()));
    dispatch(
      tracksAdded({ tracks, position, browsedAtMs: getBrowsedAtMs(isSaved) }),
    );
    const subject =
      tracks.length === 1
        ? `“${tracks[0].title}”`
        : formatCount(tracks.length, 'track');
    const text =
      tracks.length > freeCapacity
        ? `${QUEUE_LIMIT_TEXT} Added ${formatNumber(freeCapacity)} of ${formatNumber(tracks.length)}.`
        : `${subject} ${outcomeText}`;
    dispatch(showMessage({ text }));
  };

export const playTracksNext = request =>
  addTracksWithMessage(request, 'next', 'will play next');

export const addTracksToQueue = request =>
  addTracksWithMessage(request, 'end', 'added to the queue');

/**
 * Fills the queue `queueId` in the background, at `position` 'start' or 'end'.
 * Returns false once that queue was replaced or is full.
 */
export const extendQueue =
  ({ queueId, tracks, position = 'end' }) =>
  (dispatch, getState) => {
    if (selectQueue(getState()).id !== queueId) {
      return false;
    }
    dispatch(
      tracksAdded({
        tracks,
        position,
        browsedAtMs: Date.now(),
        shuffleSeed: createShuffleSeed(),
      }),
    );
    return getFreeCapacity(selectQueue(getState())) > 0;
  };

export const playQueueEntry =
  entryId =>
  async (dispatch, getState, { playbackController }) => {
    if (findEntryIndex(selectQueue(getState()), entryId) !== -1) {
      dispatch(entrySelected(entryId));
      await playbackController.playCurrentEntry();
    }
  };

export const moveQueueEntry = ({ entryId, toIndex }) =>
  entryMoved({ entryId, toIndex });

/** Removing the playing entry starts the next one, if there is one. */
export const removeQueueEntry =
  entryId =>
  async (dispatch, getState, { playbackController }) => {
    const queue = selectQueue(getState());
    const index = findEntryIndex(queue, entryId);
    if (index === -1) {
      return;
    }
    const entry = queue.entries[index];
    const undo = createRemovalUndoThunk(queue, entry, playbackController);
    const shouldPlayNext =
      playbackController.isQueuePlaying() &&
      queue.entries.length > 1 &&
      getSuccessorEntry(queue) !== null;
    dispatch(entriesRemoved([entryId]));
    dispatch(showUndoMessage(`Removed “${entry.track.title}”`, undo));
    if (index === queue.currentIndex) {
      await (shouldPlayNext
        ? playbackController.playCurrentEntry({ isAutomatic: true })
        : playbackController.cueCurrentEntry());
    }
  };

export const clearQueue =
  () =>
  async (dispatch, getState, { playbackController }) => {
    if (selectCurrentEntry(getState()) === null) {
      return;
    }
    const undo = createUndoThunk(getState(), playbackController);
    dispatch(queueCleared());
    dispatch(showUndoMessage('Queue cleared', undo));
    await playbackController.cueCurrentEntry();
  };

export const cycleRepeat = () => (dispatch, getState) => {
  dispatch(repeatChanged(NEXT_REPEAT_MODES[selectRepeat(getState())]));
};

export const toggleShuffle = () => (dispatch, getState) => {
  dispatch(
    selectIsShuffled(getState())
      ? queueUnshuffled()
      : queueShuffled(createShuffleSeed()),
  );
};
