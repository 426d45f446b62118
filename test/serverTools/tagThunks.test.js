import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { createContainer } from '../../src/lib/mediaObjects';
import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { selectQueueEntries } from '../../src/playback/playbackSelectors';
import { addTracksToQueue, playTracks } from '../../src/playback/queueThunks';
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
let renderer;
let app;

beforeEach(async () => {
  renderer = createFakeRenderer();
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

test('a retry finds a track that a timed-out request moved to another album', async () => {
  const tags = { album: 'Currents' };
  server.overrideAction('UpdateObject', { dropsResponse: true, count: 1 });
  const tracks = (await editAlbum(tags, 5000)).map(({ track }) => track);

  const results = await app.run(saveTagEdits(listTrackEdits(tracks, tags)));

  expect(results.map(({ error }) => error)).toEqual([null, null, null]);
});

test('no item of the album view is read after the first write', async () => {
  const albumId = server.getObjectId(ALBUM_PATH);

  await editAlbum({ album: 'Currents' });

  const actions = server.getActions();
  const writeIndex = actions.findIndex(
    ({ actionName }) => actionName === 'UpdateObject',
  );
  const objectIds = actions.slice(writeIndex).map(({ args }) => args.ObjectID);
  expect(objectIds.filter(id => id?.startsWith(albumId))).toEqual([]);
});

test('a server that restarted without tag editing is read-only', async () => {
  const edits = listTrackEdits(await listTracks(ALBUM_PATH), { year: 1999 });
  await app.relaunch(() =>
    server.setOptions({
      transformResponse: response => ({
        ...response,
        body: response.body?.replace('>UpdateObject<', '>X_Other<'),
      }),
    }),
  );

  const [{ error }] = await app.run(saveTagEdits(edits));

  expect(error.reason).toBe('readOnly');
});

test('editing the album that is playing does not interrupt it', async () => {
  await app.run(playTracks({ tracks: await listTracks(ALBUM_PATH) }), 3000);

  await editAlbum({ album: 'Currents' }, 10000);

  expect(renderer.history).toMatchObject([{ title: 'Ebb', endedAtMs: null }]);
});
