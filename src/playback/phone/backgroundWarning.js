import {
  selectActiveDevice,
  selectIsAppActive,
} from '../../devices/deviceSelectors';
import { showMessage } from '../../messages/messagesSlice';
import { trackStarted } from '../playbackActions';
import { selectCurrentEntry } from '../playbackSelectors';
import {
  backgroundPositionCleared,
  phonePlaybackBackgrounded,
  selectBackgroundPosition,
  selectDependsOnPhoneServer,
  selectHasShownStartWarning,
  selectIsPlaybackInProgress,
  startWarningShown,
} from './phonePlaybackSlice';

const BACKGROUND_WARNING =
  'Music from this phone may stop while Faceplate is in the background.';

function handleTrackStart(action, { dispatch, getState }) {
  const state = getState();
  if (selectIsAppActive(state) && selectBackgroundPosition(state)) {
    dispatch(backgroundPositionCleared());
  }
  if (selectDependsOnPhoneServer(state) && !selectHasShownStartWarning(state)) {
    const { name } = selectActiveDevice(state);
    dispatch(startWarningShown());
    dispatch(
      showMessage({
        text: `Keep Faceplate open while ${name} plays music from this phone.`,
      }),
    );
  }
}

// The warning appears in the app switcher on leaving, and again on return.
function handleAppStateChange(action, { dispatch, getState, extra }) {
  const state = getState();
  if (
    !selectDependsOnPhoneServer(state) ||
    !selectIsPlaybackInProgress(state)
  ) {
    return;
  }
  if (!selectIsAppActive(state)) {
    dispatch(
      phonePlaybackBackgrounded({
        entryId: selectCurrentEntry(state).id,
        positionSec: extra.playbackController.getPositionSec(),
      }),
    );
  }
  dispatch(showMessage({ text: BACKGROUND_WARNING }));
}

/** Warns that a renderer loses the phone's tracks when the app is suspended. */
export function startBackgroundWarning(startListening) {
  startListening({ actionCreator: trackStarted, effect: handleTrackStart });
  startListening({
    predicate: (action, state, previousState) =>
      selectIsAppActive(state) !== selectIsAppActive(previousState),
    effect: handleAppStateChange,
  });
}

/** Plays the stopped phone track from where the user left the app. */
export function resumePhonePlayback() {
  return (dispatch, getState, { playbackController }) => {
    const { entryId, positionSec } = selectBackgroundPosition(getState());
    const isSameEntry = selectCurrentEntry(getState()).id === entryId;
    return playbackController.playCurrentEntry({
      positionSec: isSameEntry ? positionSec : 0,
    });
  };
}
