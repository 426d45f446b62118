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
    startListening({
      actionCreator: trackTagsUpdated,
      effect: ({ payload: { serverId } }) =>
        pageStore.invalidateSource({ sourceType: 'networkServer', serverId }),
    });
  },
};
