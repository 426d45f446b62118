import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import { activateDevice } from '../../../src/devices/deviceThunks';
import { getRangeObjects } from '../../../src/library/paging/readRange';
import { getServerRoot } from '../../../src/library/sourceSelectors';
import { createStore } from '../../../src/store/createStore';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeRenderer } from '../../fakes/fakeRenderer';

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map(stop => stop())));

/** Thunk that resolves with the first page of `container`. */
export const loadFirstPage = container => (dispatch, getState, services) =>
  services.pageStore.loadPage(container, 0);

/** Follows `titlePath` from `container`, through the first page of each level. */
export async function findContainer(store, container, titlePath) {
  let current = container;
  for (const title of titlePath) {
    const page = await store.dispatch(loadFirstPage(current));
    current = getRangeObjects(page).find(object => object.title === title);
  }
  return current;
}

export function startStore(platform) {
  const store = createStore(platform);
  store.start();
  stopFunctions.push(store.stop);
  return store;
}

/** Starts a store with an active renderer and one server. Needs fake timers. */
export async function startLibrary(serverOptions, networkOptions) {
  const network = createFakeNetwork(networkOptions);
  const server = network.addDevice(createFakeMediaServer(serverOptions));
  const renderer = network.addDevice(createFakeRenderer({ name: 'Study' }));
  const platform = createFakePlatform({ network });
  const store = startStore(platform);
  stopFunctions.push(network.stop);

  async function connectDevices() {
    await store.dispatch(addDeviceByUrl(server.descriptionUrl));
    await store.dispatch(addDeviceByUrl(renderer.descriptionUrl));
    await store.dispatch(activateDevice(renderer.udn));
  }
  await Promise.all([connectDevices(), jest.advanceTimersByTimeAsync(2000)]);

  const root = getServerRoot({ id: server.udn, name: server.name });
  const find = (...titlePath) => findContainer(store, root, titlePath);
  return { store, platform, network, server, renderer, root, find };
}
