import { mediaServerDescribed } from '../devices/deviceActions';
import { selectMediaServerById } from '../devices/deviceSelectors';
import { libraryChanged, trackTagsUpdated } from './libraryActions';
import { createPageStore } from './paging/createPageStore';
import { createServerSearchQueue } from './search/createServerSearchQueue';
import { createLibrarySources } from './sources/createLibrarySources';

export const libraryFeature = {
  reducers: {},

  createServices({ services }) {
    const serverSearchQueue = createServerSearchQueue();
    const librarySources = createLibrarySources({
      ...services,
      serverSearchQueue,
    });
    const pageStore = createPageStore(librarySources);
    return { serverSearchQueue, librarySources, pageStore };
  },

  start({ services: { pageStore }, startListening }) {
    startListening({
      actionCreator: libraryChanged,
      effect: ({ payload }) => pageStore.invalidateSource(payload),
    });
    const invalidateServer = serverId =>
      pageStore.invalidateSource({ sourceType: 'networkServer', serverId });
    startListening({
      actionCreator: trackTagsUpdated,
      effect: ({ payload }) => invalidateServer(payload.serverId),
    });
    // Track and art URLs contain the server's address.
    startListening({
      actionCreator: mediaServerDescribed,
      effect({ payload: { server } }, { getOriginalState }) {
        const previous = selectMediaServerById(getOriginalState(), server.id);
        if (previous && previous.baseUrl !== server.baseUrl) {
          invalidateServer(server.id);
        }
      },
    });
  },
};
