import { act, fireEvent, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { createNodeDatabase } from '../../../dev/database/createNodeDatabase';
import { addTracksToQueue } from '../../../src/playback/queueThunks';
import { FIRST_RETRY_DELAY_MS } from '../../../src/playlists/checkThunks';
import { formatBackup } from '../../../src/playlists/files/backupFile';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import {
  createDatabasePath,
  executeSql,
} from '../../playlists/support/databaseFiles';
import {
  listRowTitles,
  performRowAction,
} from '../../playlists/support/playlistScreens';
import {
  createServerTrack,
  createTitles,
} from '../../playlists/support/playlistTracks';
import {
  advanceTime,
  findByRole,
  findText,
  renderApp,
  renderAppWithDevice,
  tap,
} from '../../support/renderApp';

jest.useFakeTimers();

const ATTIC_TRACKS = [
  { title: 'Tide', album: 'Coast', trackNumber: 1, durationSec: 20 },
  { title: 'Flood', album: 'Coast', trackNumber: 2, durationSec: 30 },
];

const typeName = name =>
  fireEvent.changeText(screen.getByLabelText('Playlist name'), name);

/** Imports "Evening": Tide and Flood from Attic, with Cellar's Ebb between. */
async function renderPlaylists() {
  const network = createFakeNetwork();
  const addServer = (name, tracks) =>
    network.addDevice(createFakeMediaServer({ name, tracks }));
  const renderer = network.addDevice(createFakeRenderer({ name: 'Study' }));
  const attic = addServer('Attic', ATTIC_TRACKS);
  const cellar = addServer('Cellar', [{ title: 'Ebb', durationSec: 25 }]);
  const platform = createFakePlatform({
    network,
    database: createNodeDatabase(),
  });
  const app = await renderAppWithDevice(platform, 'Study');
  await advanceTime(10000);
  platform.files.setPickedFiles([
    {
      name: 'Evening.m3u',
      bytes: 'Tide.flac\nEbb.flac\nGone.flac\nFlood.flac',
    },
  ]);
  await tap('Menu', 'Playlists', 'Import and back up', 'Import a playlist');
  return { ...app, platform, renderer, attic, cellar };
}

async function renderImportedPlaylist() {
  const app = await renderPlaylists();
  await tap('Done');
  return app;
}

test('an import lists what was not found', async () => {
  await renderPlaylists();

  expect(await findText('Found 3 of 4 tracks.')).toBeOnTheScreen();
  expect(screen.getByText('Gone.flac')).toBeOnTheScreen();
});

test('a name of 61 characters shows an inline error', async () => {
  await renderApp(createFakePlatform({ database: createNodeDatabase() }));
  await tap('Playlists', 'New playlist');

  typeName('x'.repeat(61));
  await tap('Create');

  expect(screen.getByText(/^Use 60 characters or fewer/)).toBeOnTheScreen();
});

test('renaming updates the list', async () => {
  await renderImportedPlaylist();

  await tap('More for Evening', 'Rename');
  typeName('Night');
  await tap('Save');

  expect(await findByRole('button', 'Night, 3 tracks')).toBeOnTheScreen();
});

test('deleting from the detail screen asks, then returns to the list', async () => {
  await renderImportedPlaylist();

  await tap(/^Evening,/, 'More for Evening', 'Delete playlist', 'Delete');

  expect(await findText('No playlists yet')).toBeOnTheScreen();
});

test('a playlist can be edited without Wi-Fi', async () => {
  const { platform } = await renderImportedPlaylist();
  await act(async () => platform.setWifiConnected(false));
  await tap(/^Evening,/);

  await performRowAction('Ebb', 'remove');

  expect(listRowTitles()).toEqual(['Tide', 'Flood']);
});

test('Undo brings a removed row back', async () => {
  await renderImportedPlaylist();
  await tap(/^Evening,/);
  await performRowAction('Ebb', 'remove');

  await tap('Undo');

  expect(listRowTitles()).toEqual(['Tide', 'Ebb', 'Flood']);
});

test('Play all plays the right songs after the server rebuilt its database', async () => {
  const { attic, renderer } = await renderImportedPlaylist();
  await tap(/^Evening,/);
  attic.rebuildDatabase();

  await tap('Play all on Study');
  await advanceTime(50000);

  expect(renderer.getPlayedTitles()).toEqual(['Tide', 'Ebb', 'Flood']);
});

test('tapping a row plays from that row', async () => {
  const { renderer } = await renderImportedPlaylist();

  await tap(/^Evening,/, /^Flood,/);
  await advanceTime(2000);

  expect(renderer.getPlayedTitles()).toEqual(['Flood']);
});

test('a track on an offline server is marked and skipped', async () => {
  const { cellar, renderer } = await renderImportedPlaylist();
  cellar.setBehavior('offline');
  await tap(/^Evening,/);
  await findText('Cellar offline · Skipped');

  await tap('Play all on Study');
  await advanceTime(25000);

  expect(renderer.getPlayedTitles()).toEqual(['Tide', 'Flood']);
});

test('the candidate that the user chooses replaces an ambiguous entry', async () => {
  const { attic, renderer } = await renderImportedPlaylist();
  attic.removeTracks(({ title }) => title === 'Tide');
  attic.addTracks([
    { title: 'Tide', album: 'Remaster', durationSec: 21 },
    { title: 'Tide (Live)', album: 'Live', durationSec: 40 },
  ]);

  await tap(
    /^Evening,/,
    /^Tide, Tap to choose/,
    /^Tide \(Live\)/,
    'Play all on Study',
  );
  await advanceTime(2000);

  expect(renderer.getPlayedTitles()).toEqual(['Tide (Live)']);
});

test('a track that is back on its server loses its mark while the playlist is open', async () => {
  const { attic } = await renderImportedPlaylist();
  attic.removeTracks(({ title }) => title === 'Tide');
  await tap(/^Evening,/);
  await findText('Not on Attic · Skipped');

  attic.addTracks([ATTIC_TRACKS[0]]);
  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(screen.queryByText('Not on Attic · Skipped')).toBeNull();
});

test('a restore shows its progress, then its result', async () => {
  const platform = createFakePlatform({ database: createNodeDatabase() });
  const tracks = createTitles(2000).map(title => createServerTrack(title));
  const bytes = formatBackup([
    { name: 'Evening', createdAtMs: 1, updatedAtMs: 1, tracks },
  ]);
  platform.files.setPickedFiles([{ name: 'backup.json', bytes }]);
  await renderApp(platform);
  await tap('Playlists', 'Import and back up');

  fireEvent.press(await findByRole('button', 'Restore a backup'));

  expect(await findText('Reading your backup')).toBeOnTheScreen();
  expect(await findText('Restored 1 playlist.')).toBeOnTheScreen();
});

test('saving a mixed queue reports the skipped count', async () => {
  const { dispatch, navigate } = await renderImportedPlaylist();
  const tracks = [
    createServerTrack('A'),
    createServerTrack('B', { sourceType: 'cd' }),
  ];
  await dispatch(addTracksToQueue({ tracks }));
  await navigate('Queue');

  await tap('Save as playlist');
  typeName('Mix');
  await tap('Save');

  expect(
    await findText('Saved 1 track to “Mix”. Skipped 1 USB or CD track.'),
  ).toBeOnTheScreen();
});

describe('a database that this release cannot use', () => {
  async function renderWithFile(writeFile) {
    const filePath = createDatabasePath();
    writeFile(filePath);
    await renderApp(
      createFakePlatform({ database: createNodeDatabase({ filePath }) }),
    );
    await tap('Playlists');
  }

  test('asks for an update when it is newer', async () => {
    await renderWithFile(filePath =>
      executeSql(filePath, 'pragma user_version = 999'),
    );

    expect(await findText('Update Faceplate')).toBeOnTheScreen();
  });

  test('can be set aside when it is damaged', async () => {
    await renderWithFile(filePath => fs.writeFileSync(filePath, 'damaged'));

    await tap('Start afresh', 'Start afresh');

    expect(await findText('No playlists yet')).toBeOnTheScreen();
  });
});
