import { deviceConnected, deviceDisconnected } from '../devices/deviceActions';
import {
  selectActiveDeviceId,
  selectActiveDevicePreferences,
  selectActiveDeviceStatus,
  selectIsAppActive,
  selectMediaServers,
} from '../devices/deviceSelectors';
import { createChangePredicate } from '../lib/createChangePredicate';
import { libraryChanged } from '../library/libraryActions';
import { createPlaybackController } from './controller/createPlaybackController';
import { startPlaybackPersistence } from './playbackPersistence';
import {
  selectIsNowPlayingVisible,
  selectQueue,
  selectSleepTimer,
} from './playbackSelectors';
import { playbackReducer } from './playbackSlice';
import { queueReducer } from './queue/queueSlice';

function listenToDevice({ getState, services, startListening }) {
  const { playbackController } = services;
  const { getPlayer } = playbackController;

  startListening({
    predicate: createChangePredicate(selectActiveDeviceId),
    effect: () => {
      playbackController.attachDevice(
        selectActiveDeviceId(getState()),
        playbackController.getPositionSec(),
      );
      playbackController.sleepTimer.handleDeviceChange();
    },
  });
  startListening({
    predicate: action =>
      (deviceConnected.match(action) || deviceDisconnected.match(action)) &&
      action.payload.deviceId === getPlayer().deviceId,
    effect: () => {
      getPlayer().runtime.isMirrorVerified = false;
      getPlayer().publish();
      getPlayer().poller.refreshNow();
    },
  });
  startListening({
    predicate: createChangePredicate(selectIsAppActive),
    effect: () => {
      playbackController.sleepTimer.reschedule();
      getPlayer().poller.refreshNow();
    },
  });
  startListening({
    predicate: createChangePredicate(selectIsNowPlayingVisible),
    effect: () => getPlayer().poller.reschedule(),
  });
  startListening({
    predicate: createChangePredicate(
      state => selectActiveDeviceStatus(state).power,
      state => selectActiveDeviceStatus(state).activeInputId,
    ),
    effect: () => getPlayer().poller.pollNow(),
  });
}

function listenToQueue({ services, startListening }) {
  const { getPlayer } = services.playbackController;

  startListening({
    predicate: createChangePredicate(
      selectQueue,
      selectSleepTimer,
      state => selectActiveDevicePreferences(state).isGaplessEnabled,
    ),
    effect: async () => {
      // The thunk that changed the queue may still issue a command.
      await Promise.resolve();
      getPlayer().publish();
      await getPlayer().requestSync();
    },
  });
  startListening({
    actionCreator: libraryChanged,
    effect: ({ payload }) =>
      getPlayer().preparer.invalidateServer(payload.serverId ?? null),
  });
  startListening({
    predicate: createChangePredicate(selectMediaServers),
    effect: (action, { getState, getOriginalState }) => {
      const previousServers = getOriginalState().mediaServers;
      for (const { id, baseUrl, online } of selectMediaServers(getState())) {
        const previous = previousServers[id] ?? { baseUrl, online };
        if (previous.baseUrl !== baseUrl || (online && !previous.online)) {
          getPlayer().preparer.invalidateServer(id);
        }
      }
    },
  });
}

export const playbackFeature = {
  reducers: { queue: queueReducer, playback: playbackReducer },

  createServices: context => ({
    playbackController: createPlaybackController(context),
  }),

  start(context) {
    const { playbackController } = context.services;
    const { positionSec, saveNow } = startPlaybackPersistence(context);
    playbackController.attachDevice(
      selectActiveDeviceId(context.getState()),
      positionSec,
    );
    listenToDevice(context);
    listenToQueue(context);
    return () => {
      saveNow();
      playbackController.stop();
    };
  },
};
