import { selectCurrentEntry, selectIsPhoneOutput } from '../playbackSelectors';
import { createRemoteSessionSync } from './createRemoteSessionSync';
import {
  mediaSessionReducer,
  remoteSessionSupported,
} from './mediaSessionSlice';
import { runRemoteCommand } from './runRemoteCommand';
import { selectRemoteSession } from './selectRemoteSession';

const selectHasLocalQueue = state =>
  selectIsPhoneOutput(state) && selectCurrentEntry(state) !== null;

function startRemoteSession(
  { dispatch, getState, startListening },
  remoteSession,
) {
  const sync = createRemoteSessionSync({ remoteSession, dispatch });
  let session = null;
  dispatch(remoteSessionSupported());
  startListening({
    predicate: (action, state) => selectRemoteSession(state) !== session,
    effect() {
      session = selectRemoteSession(getState());
      sync.update(session);
    },
  });
  return sync.hide;
}

/** Lock-screen controls for the phone's player and, on Android, for the renderer. */
export const mediaSessionFeature = {
  reducers: { mediaSession: mediaSessionReducer },

  start(context) {
    const { dispatch, services, startListening } = context;
    const { audioPlayer } = services.platform;

    const unsubscribe = audioPlayer.subscribeToRemoteCommands(command =>
      dispatch(runRemoteCommand(command)),
    );
    startListening({
      predicate: (action, state, previousState) =>
        selectHasLocalQueue(previousState) && !selectHasLocalQueue(state),
      effect: () => audioPlayer.unload(),
    });
    const stopRemoteSession =
      audioPlayer.remoteSession &&
      startRemoteSession(context, audioPlayer.remoteSession);

    return () => {
      unsubscribe();
      return stopRemoteSession?.();
    };
  },
};
