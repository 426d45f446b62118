import { fireEvent, screen } from '@testing-library/react-native';
import { createNodeDatabase } from '../../dev/database/createNodeDatabase';
import { createPlaylist } from '../../src/playlists/playlistThunks';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { createDatabasePath } from '../playlists/support/databaseFiles';
import { createServerTrack } from '../playlists/support/playlistTracks';
import {
  listRowTitles,
  performRowAction,
} from '../playlists/support/playlistScreens';
import {
  findByRole,
  renderApp,
  renderAppWithDevice,
  tap,
} from '../support/renderApp';

jest.useFakeTimers();

test('acceptance 4: a new playlist with two server tracks is listed', async () => {
  const network = createFakeNetwork();
  const tracks = createAlbumTracks(['Tide', 'Ebb', 'Flood'], {
    album: 'Coast',
  });
  network.addDevice(createFakeRenderer({ name: 'Study' }));
  network.addDevice(createFakeMediaServer({ name: 'Attic', tracks }));
  const platform = createFakePlatform({
    network,
    database: createNodeDatabase(),
  });
  const { navigate } = await renderAppWithDevice(platform, 'Study');

  await tap('Menu', 'Playlists', 'New playlist');
  fireEvent.changeText(screen.getByLabelText('Playlist name'), 'Evening');
  await tap('Create', 'Back', 'Network server', /^Attic/, /^Coast/);
  await tap('More actions for Tide', 'Add to playlist', 'Evening');
  await tap('More actions for Ebb', 'Add to playlist', 'Evening');
  await navigate('Playlists');

  expect(await findByRole('button', 'Evening, 2 tracks')).toBeOnTheScreen();
});

test('acceptance 5: a new order is kept when the SQLite file is reopened', async () => {
  const filePath = createDatabasePath();
  const launchApp = () =>
    renderApp(
      createFakePlatform({ database: createNodeDatabase({ filePath }) }),
    );
  const app = await launchApp();
  const tracks = ['One', 'Two', 'Three'].map(title => createServerTrack(title));
  await app.dispatch(createPlaylist({ name: 'Evening', tracks }));
  await tap('Playlists', /^Evening,/);

  await performRowAction('Three', 'moveUp');
  await performRowAction('Three', 'moveUp');
  await app.stop();
  await launchApp();
  await tap('Playlists', /^Evening,/);

  expect(listRowTitles()).toEqual(['Three', 'One', 'Two']);
});
