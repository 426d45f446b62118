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
  getFreeCapacity,
} from './queue/queueModel';
import {
  entriesRemoved,
  entryInserted,
  entryMoved,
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
const LIMIT_TEXT = `The queue holds up to ${MAX_QUEUE_LENGTH.toLocaleString('en-US')} tracks.`;

const getBrowsedAtMs = isSaved => (isSaved ? null : Date.now());

const showUndoMessage = (text, reduxAction) =>
  showMessage({ text, action: { label: 'Undo', reduxAction } });

/** Returns a thunk that puts back the queue and playback as they are now. */
function createUndoThunk(state, controller) {
  const queue = selectQueue(state);
  const positionSec = controller.getPositionSec();
  const wasPlaying = controller.isQueuePlaying();
  return dispatch => {
    dispatch(queueRestored(queue));
    return wasPlaying
      ? controller.playCurrentEntry({ positionSec })
      : controller.cueCurrentEntry({ positionSec });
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
      dispatch(showMessage({ text: `${LIMIT_TEXT} The rest were left out.` }));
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
      tracks.length === 1 ? `“${tracks[0].title}”` : `${tracks.length} tracks`;
    const text =
      tracks.length > freeCapacity
        ? `${LIMIT_TEXT} Added ${freeCapacity} of ${tracks.length}.`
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
  ({ queueId, tracks, position = 'end', isSaved = false }) =>
  (dispatch, getState) => {
    if (selectQueue(getState()).id !== queueId) {
      return false;
    }
    dispatch(
      tracksAdded({
        tracks,
        position,
        browsedAtMs: getBrowsedAtMs(isSaved),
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
    const unshuffledIndex = queue.unshuffledIds?.indexOf(entryId);
    const undo = (undoDispatch, getUndoState) => {
      if (selectQueue(getUndoState()).id === queue.id) {
        undoDispatch(entryInserted({ entry, index, unshuffledIndex }));
      }
    };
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
