import { selectIsAppActive } from '../../devices/deviceSelectors';
import { showMessage } from '../../messages/messagesSlice';
import { trackStarted } from '../playbackActions';
import { selectIsNowPlayingVisible } from '../playbackSelectors';
import {
  phonePlaybackBackgrounded,
  phonePlaybackRecovered,
  selectDependsOnPhoneServer,
  selectHasShownStartWarning,
  selectIsPlaybackInProgress,
  selectWasBackgrounded,
  startWarningShown,
} from './phonePlaybackSlice';

const START_WARNING =
  'Keep Faceplate open. Locking this phone may stop its music.';
const BACKGROUND_WARNING =
  'Music from this phone may stop while Faceplate is in the background.';

function handleTrackStart(action, { dispatch, getState }) {
  const state = getState();
  if (selectIsAppActive(state) && selectWasBackgrounded(state)) {
    dispatch(phonePlaybackRecovered());
  }
  if (selectDependsOnPhoneServer(state) && !selectHasShownStartWarning(state)) {
    dispatch(startWarningShown());
    // Now Playing shows the same warning as a banner.
    if (!selectIsNowPlayingVisible(state)) {
      dispatch(showMessage({ text: START_WARNING }));
    }
  }
}

// A toast waits while the app is in the background, so the user reads this one
// on return. `showMessage` drops the second copy.
function handleAppStateChange(action, { dispatch, getState }) {
  const state = getState();
  if (
    !selectDependsOnPhoneServer(state) ||
    !selectIsPlaybackInProgress(state)
  ) {
    return;
  }
  if (!selectIsAppActive(state)) {
    dispatch(phonePlaybackBackgrounded());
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
