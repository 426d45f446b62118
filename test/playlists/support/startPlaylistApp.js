import { createNodeDatabase } from '../../../dev/database/createNodeDatabase';
import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import { selectMessages } from '../../../src/messages/messagesSlice';
import { openPlaylist } from '../../../src/playlists/entryThunks';
import { selectPlaylistContents } from '../../../src/playlists/playlistSelectors';
import { createPlaylist } from '../../../src/playlists/playlistThunks';
import { createStore } from '../../../src/store/createStore';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';

const TIME_STEP_MS = 50;
const stopFunctions = [];

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await Promise.all(stopFunctions.splice(0).map(stop => stop()));
  jest.useRealTimers();
});

/** Advances the fake timers until `promise` settles, and returns its result. */
async function advanceUntilSettled(promise) {
  let isSettled = false;
  const result = Promise.resolve(promise).finally(() => {
    isSettled = true;
  });
  result.catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
  }
  await jest.advanceTimersByTimeAsync(0);
  return result;
}

/**
 * Starts the store, without a screen, beside a fake "Attic server" that is
 * built from `serverOptions`.
 */
export async function startPlaylistApp(serverOptions, platformOptions) {
  const network = createFakeNetwork();
  const server = network.addDevice(
    createFakeMediaServer({ name: 'Attic server', ...serverOptions }),
  );
  const platform = createFakePlatform({
    network,
    database: createNodeDatabase(),
    ...platformOptions,
  });
  const store = createStore(platform);
  store.start();
  stopFunctions.push(store.stop, network.stop);

  const dispatch = action => advanceUntilSettled(store.dispatch(action));
  const withServices = callback =>
    dispatch((_, getState, services) => callback(services));
  await dispatch(addDeviceByUrl(server.descriptionUrl));

  /** Returns the server's tracks at `containerTitlePath`, as Browse lists them. */
  const browseTracks = containerTitlePath =>
    withServices(async ({ upnpClient, deviceRegistry }) => {
      const page = await upnpClient.browse(
        deviceRegistry.getDescription(server.udn),
        {
          objectId: server.getObjectId(containerTitlePath),
          containerTitlePath,
        },
      );
      return page.objects;
    });

  async function createOpenPlaylist(tracks, name = 'Evening') {
    const { playlistId } = await dispatch(createPlaylist({ name, tracks }));
    await dispatch(openPlaylist(playlistId));
    return playlistId;
  }

  const getEntries = playlistId =>
    selectPlaylistContents(store.getState(), playlistId).entries;
  const getMessages = () => selectMessages(store.getState());

  return {
    network,
    server,
    platform,
    getState: store.getState,
    dispatch,
    browseTracks,
    createOpenPlaylist,
    getEntries,
    getMessages,
    getTitles: playlistId =>
      getEntries(playlistId).map(({ track }) => track.title),
    getMessageTexts: () => getMessages().map(({ text }) => text),
    listPhoneTracks: () =>
      withServices(({ phoneLibrary }) => phoneLibrary.getAllTracks()),
    listStoredEntries: playlistId =>
      withServices(({ playlistRepository }) =>
        playlistRepository.listEntries({ playlistId }),
      ),
    listStoredPlaylists: () =>
      withServices(({ playlistRepository }) =>
        playlistRepository.listPlaylists(),
      ),
  };
}
