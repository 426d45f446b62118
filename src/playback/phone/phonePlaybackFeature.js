import { selectQueueEntries } from '../playbackSelectors';
import { startBackgroundWarning } from './backgroundWarning';
import {
  createPhoneFileServer,
  FILE_ROUTE_PREFIX,
} from './createPhoneFileServer';
import { createPhoneOutput } from './createPhoneOutput';
import { createServerLifecycle } from './createServerLifecycle';
import { phonePlaybackReducer } from './phonePlaybackSlice';

export const phonePlaybackFeature = {
  reducers: { phonePlayback: phonePlaybackReducer },

  createServices({ getState, services }) {
    const { httpServer, phoneLibrary, platform } = services;
    const { audioPlayer, files, getRandomBytes } = platform;
    const serverLifecycle = createServerLifecycle({ httpServer, getState });
    return {
      serverLifecycle,
      phoneOutput: createPhoneOutput({ audioPlayer, files, phoneLibrary }),
      phoneFileServer: createPhoneFileServer({
        files,
        getRandomBytes,
        phoneLibrary,
        getBaseUrl: serverLifecycle.getBaseUrl,
        isTrackQueued: trackId =>
          selectQueueEntries(getState()).some(
            ({ track }) => track.id === trackId,
          ),
      }),
    };
  },

  start({ services, startListening }) {
    const { httpServer, phoneFileServer, serverLifecycle } = services;
    const removeRoute = httpServer.addRoute(
      FILE_ROUTE_PREFIX,
      phoneFileServer.handleRequest,
    );
    serverLifecycle.start(startListening);
    startBackgroundWarning(startListening);

    return () => {
      removeRoute();
      return serverLifecycle.stop();
    };
  },
};
