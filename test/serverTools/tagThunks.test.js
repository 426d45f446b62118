import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { createContainer } from '../../src/lib/mediaObjects';
import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { selectQueueEntries } from '../../src/playback/playbackSelectors';
import { addTracksToQueue } from '../../src/playback/queueThunks';
import { createPlaylist } from '../../src/playlists/playlistThunks';
import { listTrackEdits } from '../../src/serverTools/tagForm';
import { saveTagEdits } from '../../src/serverTools/tagThunks';
import { setUpDevices } from '../devices/support/setUpDevices';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createToolServer } from './support/createToolServer';

const ALBUM_PATH = ['Album', 'Tides'];
const DIRECTORY_PATH = ['Folder', 'Ines Marlowe', 'Tides'];

const startApp = setUpDevices();
let server;
let app;

beforeEach(async () => {
  const renderer = createFakeRenderer();
  server = createToolServer();
  app = await startApp([server, renderer]);
  await app.run(addDeviceByUrl(server.descriptionUrl));
  await app.activate(renderer);
});

function listTracks(titlePath) {
  const container = createContainer({
    sourceType: 'networkServer',
    serverId: server.udn,
    objectId: server.getObjectId(titlePath),
    title: titlePath.at(-1),
    containerTitlePath: titlePath.slice(0, -1),
  });
  return app.run(collectContainerTracks(container));
}

async function editAlbum(tags, durationMs) {
  const edits = listTrackEdits(await listTracks(ALBUM_PATH), tags);
  return app.run(saveTagEdits(edits), durationMs);
}

const listAlbums = entries => entries.map(({ track }) => track.album);

test('the queue shows an edit made in another view of the server', async () => {
  await app.run(addTracksToQueue({ tracks: await listTracks(DIRECTORY_PATH) }));

  await editAlbum({ album: 'Currents' });

  expect(listAlbums(app.select(selectQueueEntries))).toEqual(
    Array(3).fill('Currents'),
  );
});

test('a playlist shows an edit made in another view of the server', async () => {
  const tracks = await listTracks(DIRECTORY_PATH);
  await app.run(createPlaylist({ name: 'Evening', tracks }));

  await editAlbum({ album: 'Currents' });

  const entries = await app.run(async (dispatch, getState, services) => {
    const [{ id }] = await services.playlistRepository.listPlaylists({});
    return services.playlistRepository.listEntries({ playlistId: id });
  });
  expect(listAlbums(entries)).toEqual(Array(3).fill('Currents'));
});

test('after a timeout the remaining tracks fail without a request', async () => {
  server.overrideAction('UpdateObject', { hangs: true });

  const results = await editAlbum({ genre: 'Folk' }, 5000);

  expect(results.map(({ error }) => error.code)).toEqual(
    Array(3).fill('timeout'),
  );
  expect(server.getActions('UpdateObject')).toHaveLength(1);
});
