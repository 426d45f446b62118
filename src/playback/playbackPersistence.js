import { selectIsAppActive } from '../devices/deviceSelectors';
import { createChangePredicate } from '../lib/createChangePredicate';
import { isShallowEqual } from '../lib/isShallowEqual';
import {
  selectCurrentEntry,
  selectPosition,
  selectQueue,
  selectQueueEntries,
  selectSleepTimer,
} from './playbackSelectors';
import { queueRestored } from './queue/queueSlice';
import { createQueueStorage } from './queue/queueStorage';

/** Changes with the cursor and with a resting position, not with a moving one. */
function selectCursorRevision(state) {
  const { repeat, nextId } = selectQueue(state);
  const { status, externalTrack } = state.playback;
  const isResting =
    externalTrack === null &&
    status !== 'playing' &&
    status !== 'transitioning';
  return {
    entryId: selectCurrentEntry(state)?.id,
    repeat,
    nextId,
    sleepTimer: selectSleepTimer(state),
    restingPositionSec: isResting ? selectPosition(state).positionSec : null,
  };
}

/**
 * Restores the queue and keeps it stored. Returns the restored `positionSec`
 * and `saveNow()`.
 */
export function startPlaybackPersistence(context) {
  const { dispatch, getState, services, startListening } = context;
  const { playbackController, settingsStorage } = services;
  const storage = createQueueStorage(settingsStorage);
  const { queue, positionSec, sleepTimer } = storage.read();
  dispatch(queueRestored(queue));
  playbackController.sleepTimer.restore(sleepTimer);

  function saveCursor() {
    storage.saveCursor(
      selectQueue(getState()),
      playbackController.getPositionSec(),
      selectSleepTimer(getState()),
    );
  }

  function saveNow() {
    storage.flush();
    saveCursor();
    playbackController.getPlayer().saveRuntime({ isForced: true });
  }

  startListening({
    predicate: createChangePredicate(selectQueueEntries),
    effect: () => storage.saveEntries(selectQueue(getState())),
  });
  startListening({
    predicate: (action, state, previousState) =>
      !isShallowEqual(
        selectCursorRevision(state),
        selectCursorRevision(previousState),
      ),
    effect: saveCursor,
  });
  startListening({
    predicate: (action, state, previousState) =>
      selectIsAppActive(previousState) && !selectIsAppActive(state),
    effect: saveNow,
  });
  return { positionSec, saveNow };
}
