import { backUpPlaylists } from '../../src/playlists/exportThunks';
import { removePlaylistEntry } from '../../src/playlists/entryThunks';
import { restorePlaylists } from '../../src/playlists/import/restorePlaylists';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { startPlaylistApp } from './support/startPlaylistApp';

const SERVER_OPTIONS = {
  tracks: createAlbumTracks(['Ebb', 'Flood'], { album: 'Tides' }),
};

async function createBackup() {
  const app = await startPlaylistApp(SERVER_OPTIONS);
  const tracks = await app.browseTracks(['Album', 'Tides']);
  const playlistId = await app.createOpenPlaylist(tracks, 'Evening');
  await app.createOpenPlaylist([], 'Empty');
  await app.dispatch(backUpPlaylists());
  return {
    app,
    playlistId,
    tracks,
    text: app.platform.sharing.sharedFiles[0].text,
  };
}

function restoreText(app, text, options) {
  app.platform.files.setPickedFiles([{ name: 'backup.json', bytes: text }]);
  return app.dispatch(restorePlaylists(options));
}

const listNames = async app =>
  (await app.listStoredPlaylists()).map(({ name }) => name).sort();

test('restores every playlist with its tracks and dates on another phone', async () => {
  const { app, tracks, text } = await createBackup();
  await jest.advanceTimersByTimeAsync(60000);
  const otherApp = await startPlaylistApp(SERVER_OPTIONS);

  await restoreText(otherApp, text);

  const playlists = await otherApp.listStoredPlaylists();
  const entries = await otherApp.listStoredEntries(playlists[0].id);
  expect(playlists).toEqual(
    (await app.listStoredPlaylists()).map(playlist => ({
      ...playlist,
      id: expect.any(String),
    })),
  );
  expect(entries.map(({ track }) => track)).toEqual(tracks);
});

test('skips playlists that are already stored', async () => {
  const { app, text } = await createBackup();

  await restoreText(app, text);

  expect(await listNames(app)).toEqual(['Empty', 'Evening']);
});

test('keeps a playlist that changed since the backup beside one restored copy', async () => {
  const { app, playlistId, text } = await createBackup();
  const entryId = app.getEntries(playlistId)[0].id;
  await app.dispatch(removePlaylistEntry({ playlistId, entryId }));

  await restoreText(app, text);
  await restoreText(app, text);

  expect(await listNames(app)).toEqual([
    'Empty',
    'Evening',
    'Evening (restored)',
  ]);
});

test('restores a playlist that differs from the stored one only in its editions', async () => {
  const { app, text } = await createBackup();

  await restoreText(app, text.replaceAll('"sizeBytes":', '"sizeBytes":1'));

  expect(await listNames(app)).toContain('Evening (restored)');
});

test('reports each phase of a restore', async () => {
  const { text } = await createBackup();
  const onProgress = jest.fn();

  await restoreText(await startPlaylistApp(), text, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { phase: 'reading', completedCount: 0, totalCount: 0 },
    { phase: 'matching', completedCount: 0, totalCount: 2 },
    { phase: 'matching', completedCount: 1, totalCount: 2 },
    { phase: 'saving', completedCount: 2, totalCount: 2 },
  ]);
});

test('a cancelled restore changes nothing', async () => {
  const { text } = await createBackup();
  const otherApp = await startPlaylistApp();
  const controller = new AbortController();

  await restoreText(otherApp, text, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount && controller.abort(),
  });

  expect(await listNames(otherApp)).toEqual([]);
});

test.each([
  ['is cut short', text => text.slice(0, -20), 'damaged'],
  [
    'has an invalid track',
    text => text.replace('networkServer', 'usb'),
    'damaged',
  ],
  ['is newer', text => text.replace('"version":1', '"version":2'), 'newer'],
  ['is an M3U file', () => '#EXTM3U\na.mp3', 'isn’t a Faceplate backup'],
])('a backup that %s changes nothing', async (description, damage, cause) => {
  const { text } = await createBackup();
  const otherApp = await startPlaylistApp();

  const { errorText } = await restoreText(otherApp, damage(text));

  expect(errorText).toContain(cause);
  expect(await listNames(otherApp)).toEqual([]);
});
