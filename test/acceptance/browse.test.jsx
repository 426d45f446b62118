import { screen, within } from '@testing-library/react-native';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { findByRole, renderAppWithDevice, tap } from '../support/renderApp';

jest.useFakeTimers();

test('acceptance 3: a browsed track reaches the renderer and Now Playing', async () => {
  const network = createFakeNetwork();
  const renderer = network.addDevice(createFakeRenderer({ name: 'Study' }));
  const tracks = createAlbumTracks(['Tide', 'Ebb', 'Flood'], {
    album: 'Coast',
  });
  const server = network.addDevice(
    createFakeMediaServer({ name: 'Attic', tracks }),
  );
  await renderAppWithDevice(createFakePlatform({ network }), 'Study');

  await tap(
    'Network server',
    /^Attic/,
    /^Coast/,
    'More actions for Ebb',
    'Play now',
  );
  await tap('Now playing: Ebb');

  const [load] = renderer.getActions('SetAVTransportURI');
  expect(load.args.CurrentURI).toBe(server.getTrack('Ebb').uri);
  expect(renderer.getActions('Play')).toHaveLength(1);
  expect(await findByRole('heading', 'Ebb')).toBeOnTheScreen();
});

test('acceptance 6: Add to playlist is disabled on a USB track, with the reason', async () => {
  const network = createFakeNetwork();
  const usbStick = [{ title: 'Sarabande', durationSec: 200 }];
  network.addDevice(
    createFakeYamahaDevice({ name: 'Study', model: 'networkAmp', usbStick }),
  );
  await renderAppWithDevice(createFakePlatform({ network }), 'Study');

  await tap('USB', 'More actions for Sarabande');

  const action = screen.getByRole('button', { name: 'Add to playlist' });
  expect(action).toBeDisabled();
  expect(
    within(action).getByText(/USB and CD tracks can’t go in playlists/),
  ).toBeOnTheScreen();
});
