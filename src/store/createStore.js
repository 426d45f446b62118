import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { devicesFeature } from '../devices/devicesFeature';
import { createHttpServer } from '../http/createHttpServer';
import { libraryFeature } from '../library/libraryFeature';
import { phoneLibraryFeature } from '../library/phone/phoneLibraryFeature';
import { resolutionFeature } from '../library/resolution/resolutionFeature';
import { messagesReducer } from '../messages/messagesSlice';
import { containerPlaybackFeature } from '../playback/containers/containerPlaybackFeature';
import { historyFeature } from '../playback/history/historyFeature';
import { mediaSessionFeature } from '../playback/mediaSession/mediaSessionFeature';
import { phonePlaybackFeature } from '../playback/phone/phonePlaybackFeature';
import { playbackFeature } from '../playback/playbackFeature';
import { playlistsFeature } from '../playlists/playlistsFeature';
import { serverToolsFeature } from '../serverTools/serverToolsFeature';
import { createSettingsStorage } from '../storage/createSettingsStorage';
import { createUpnpClient } from '../upnp/createUpnpClient';

/**
 * @typedef {object} Feature
 * @property {Object<string, Function>} reducers Reducers by state key.
 * @property {Function} [createServices] Receives `{dispatch, getState,
 *   services}` and returns the services to add.
 * @property {Function} [start] Also receives `startListening`. May return a
 *   function that releases its timers and sockets.
 */

/** @type {Feature[]} In dependency order. */
const FEATURES = [
  devicesFeature,
  phoneLibraryFeature,
  libraryFeature,
  resolutionFeature,
  phonePlaybackFeature,
  playbackFeature,
  containerPlaybackFeature,
  historyFeature,
  mediaSessionFeature,
  playlistsFeature,
  serverToolsFeature,
];

function createBaseServices(platform) {
  const { http, udp, tcp, getRandomBytes, keyValueStore } = platform;
  const httpServer = createHttpServer({ tcp });
  return {
    platform,
    httpServer,
    settingsStorage: createSettingsStorage(keyValueStore),
    upnpClient: createUpnpClient({ http, udp, httpServer, getRandomBytes }),
  };
}

/**
 * Builds the services and the Redux store for `platform`. No request is sent
 * and no timer runs before `start()` or after `stop()`.
 */
export function createStore(platform) {
  const services = createBaseServices(platform);
  const listeners = createListenerMiddleware({ extra: services });
  const store = configureStore({
    reducer: Object.assign(
      { messages: messagesReducer },
      ...FEATURES.map(feature => feature.reducers),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole state, up to 20,000 queue entries.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });
  const context = {
    dispatch: store.dispatch,
    getState: store.getState,
    services,
  };
  for (const feature of FEATURES) {
    Object.assign(services, feature.createServices?.(context));
  }

  let stopFunctions = [];

  function start() {
    const { startListening } = listeners;
    stopFunctions = FEATURES.map(feature =>
      feature.start?.({ ...context, startListening }),
    );
  }

  async function stop() {
    listeners.clearListeners();
    const pendingFunctions = stopFunctions.splice(0).reverse();
    await Promise.all(pendingFunctions.map(stopFeature => stopFeature?.()));
  }

  return { ...store, start, stop };
}
