import { activateDevice } from '../../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import {
  selectCurrentEntry,
  selectPlaybackStatus,
  selectQueueEntries,
} from '../../../src/playback/playbackSelectors';
import { playTracks } from '../../../src/playback/queueThunks';
import { createStore } from '../../../src/store/createStore';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';

export const TRACK_DURATION_SEC = 60;

export const advanceSeconds = seconds =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

/** Call once in each test file: fake timers, discarded after each test. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

/** Advances the clock until `promise` settles. */
export async function settle(promise) {
  let isSettled = false;
  const result = Promise.resolve(promise).finally(() => {
    isSettled = true;
  });
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(10);
  }
  return result;
}

/** Starts the real store on `platform`, with shorthands for tests. */
export function startApp(platform) {
  const store = createStore(platform);
  const messages = [];
  store.start();
  store.subscribe(() => {
    for (const message of store.getState().messages) {
      if (!messages.some(({ id }) => id === message.id)) {
        messages.push(message);
      }
    }
  });
  const select = (selector, ...args) => selector(store.getState(), ...args);
  const run = action => settle(store.dispatch(action));
  const findEntry = title =>
    select(selectQueueEntries).find(entry => entry.track.title === title);
  return {
    store,
    platform,
    messages,
    select,
    run,
    services: store.dispatch((dispatch, getState, services) => services),
    getEntryId: title => findEntry(title).id,
    getStatus: () => select(selectPlaybackStatus),
    getCurrentTitle: () => select(selectCurrentEntry)?.track.title ?? null,
    getQueueTitles: () =>
      select(selectQueueEntries).map(entry => entry.track.title),
    getMessageTexts: () => messages.map(message => message.text),
    /** Presses the button of the latest message that has one. */
    pressMessageAction: () =>
      run(messages.findLast(message => message.action).action.reduxAction),
    async play(tracks, options) {
      store.dispatch(playTracks({ tracks, ...options }));
      await advanceSeconds(2);
    },
  };
}

/** Lists the tracks of an album as the Browse screen receives them. */
export async function browseAlbum(app, server, albumTitle = 'Test Album') {
  const { deviceRegistry, upnpClient } = app.services;
  const containerTitlePath = ['Album', albumTitle];
  const description = await settle(deviceRegistry.connectServer(server.udn));
  const page = await settle(
    upnpClient.browse(description, {
      objectId: server.getObjectId(containerTitlePath),
      startingIndex: 0,
      requestedCount: 1000,
      containerTitlePath,
    }),
  );
  return page.objects;
}

/** Starts an app that knows `devices` and plays on the first of them. */
export async function connectApp(platform, devices) {
  const app = startApp(platform);
  await advanceSeconds(0);
  for (const device of devices) {
    await app.run(addDeviceByUrl(device.descriptionUrl));
  }
  await app.run(activateDevice(devices[0].udn));
  await advanceSeconds(1);
  return app;
}

/** One app, one renderer, and a server with one album of 60-second tracks. */
export async function setUpPlayback({
  titles = ['A', 'B', 'C', 'D'],
  rendererOptions = {},
  renderer = createFakeRenderer({ name: 'Lounge', ...rendererOptions }),
  serverTracks = createAlbumTracks(titles, { durationSec: TRACK_DURATION_SEC }),
  latencyMs = 5,
  platformOptions,
} = {}) {
  const network = createFakeNetwork({ latencyMs });
  network.addDevice(renderer);
  const server = network.addDevice(
    createFakeMediaServer({ name: 'NAS', tracks: serverTracks }),
  );
  const platform = createFakePlatform({
    network,
    os: 'ios',
    ...platformOptions,
  });
  const app = await connectApp(platform, [renderer, server]);
  const tracks = await browseAlbum(app, server);
  return { app, network, renderer, server, tracks };
}

/** Adds another renderer to the network and to the app's devices. */
export async function addRenderer(
  { app, network },
  options = { name: 'Kitchen' },
) {
  const renderer = network.addDevice(createFakeRenderer(options));
  await app.run(addDeviceByUrl(renderer.descriptionUrl));
  return renderer;
}

/** Rebuilds the database so that the old URIs of `server` serve other tracks. */
export function renumberTracks(server) {
  server.addTracks(createAlbumTracks(['X', 'Y'], { album: 'Another' }));
  server.rebuildDatabase();
}

/** Closes `app`, waits `closedSec`, and launches it again on the same storage. */
export async function restartApp(app, closedSec = 0) {
  await settle(app.store.stop());
  await advanceSeconds(closedSec);
  const restartedApp = startApp(app.platform);
  await advanceSeconds(2);
  return restartedApp;
}

/** Lists what the renderer played, with an asterisk after each unfinished track. */
export const listAudibleTracks = renderer =>
  renderer.history.map(
    ({ title, endReason }) => `${title}${endReason === 'completed' ? '' : '*'}`,
  );
