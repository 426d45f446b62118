import { trackTagsUpdated } from '../../src/library/libraryActions';
import { resolveTrack } from '../../src/library/resolution/resolveTrack';
import { checkAllEntries } from '../../src/playlists/checkThunks';
import { selectPlaylistById } from '../../src/playlists/playlistSelectors';
import { buildFlacFile } from '../fakes/buildFlacFile';
import { createFakeFiles } from '../fakes/fakeFiles';
import { startPlaylistApp } from './support/startPlaylistApp';

const TRACKS = [
  { title: 'Ebb', trackNumber: 1, durationSec: 200, artUrl: '/old.jpg' },
  { title: 'Flood', trackNumber: 2, durationSec: 300 },
];
const isEbb = track => track.trackNumber === 1;

async function setUp() {
  const app = await startPlaylistApp({ tracks: TRACKS });
  const [saved] = await app.browseTracks(['Album', 'Test Album']);
  const playlistId = await app.createOpenPlaylist([saved]);
  const readEntry = async () => (await app.listStoredEntries(playlistId))[0];
  const resolve = () => app.dispatch(resolveTrack(saved));
  return { ...app, saved, playlistId, readEntry, resolve };
}

test('a relink updates the stored URI and the cover', async () => {
  const { server, playlistId, getState, readEntry, resolve } = await setUp();
  server.updateTracks(isEbb, { artUrl: '/new.jpg' });
  server.rebuildDatabase();

  await resolve();

  expect((await readEntry()).track.uri).toBe(server.getTrack('Ebb').uri);
  expect(selectPlaylistById(getState(), playlistId).coverUrls).toEqual([
    `${server.baseUrl}/new.jpg`,
  ]);
});

test('a relink keeps the edit date', async () => {
  const { server, listStoredPlaylists, resolve } = await setUp();
  const [{ updatedAtMs }] = await listStoredPlaylists();
  await jest.advanceTimersByTimeAsync(60000);
  server.rebuildDatabase();

  await resolve();

  expect(await listStoredPlaylists()).toMatchObject([{ updatedAtMs }]);
});

test('a missing track is marked and keeps its snapshot', async () => {
  const { server, saved, readEntry, resolve } = await setUp();
  server.removeTracks(isEbb);

  await resolve();

  expect(await readEntry()).toMatchObject({
    resolutionStatus: 'notFound',
    track: saved,
  });
});

test('the mark goes when the track is back', async () => {
  const { server, playlistId, dispatch, readEntry, resolve } = await setUp();
  server.removeTracks(isEbb);
  await resolve();
  server.addTracks([TRACKS[0]]);

  await dispatch(checkAllEntries(playlistId));

  expect((await readEntry()).resolutionStatus).toBe('resolved');
});

test('an offline server marks nothing', async () => {
  const { server, readEntry, resolve } = await setUp();
  server.setBehavior('offline');

  await resolve();

  expect((await readEntry()).resolutionStatus).toBe('resolved');
});

describe('a tag edit', () => {
  const createEdit = previousTrack =>
    trackTagsUpdated({
      serverId: previousTrack.serverId,
      objectId: previousTrack.objectId,
      tags: { title: 'Renamed' },
      previousTrack,
    });

  test('reaches an entry that was saved from another view', async () => {
    const { browseTracks, dispatch, readEntry } = await setUp();
    const [edited] = await browseTracks([
      'Folder',
      'Test Artist',
      'Test Album',
    ]);

    await dispatch(createEdit(edited));

    expect((await readEntry()).track.title).toBe('Renamed');
  });

  test('leaves an entry alone whose ID now belongs to another file', async () => {
    const { saved, dispatch, readEntry } = await setUp();

    await dispatch(createEdit({ ...saved, sizeBytes: saved.sizeBytes + 1 }));

    expect((await readEntry()).track.title).toBe('Ebb');
  });
});

test('checking a playlist marks a deleted phone file', async () => {
  const files = createFakeFiles({
    initialFiles: { '/music/a.flac': buildFlacFile() },
  });
  const app = await startPlaylistApp({}, { files });
  const playlistId = await app.createOpenPlaylist(await app.listPhoneTracks());
  files.removeFile('/music/a.flac');

  await app.dispatch(checkAllEntries(playlistId));

  expect(app.getEntries(playlistId)).toMatchObject([
    { resolutionStatus: 'notFound' },
  ]);
});
