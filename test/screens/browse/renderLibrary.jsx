import { fireEvent, screen } from '@testing-library/react-native';
import { createNodeDatabase } from '../../../dev/database/createNodeDatabase';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import { advanceTime, renderAppWithDevice } from '../../support/renderApp';

export const TRACKS = [
  ...createAlbumTracks(['Tide', 'Ebb', 'Flood'], {
    album: 'Coast',
    artist: 'Ines',
  }),
  ...createAlbumTracks(['Ridge', 'Col'], { album: 'Summit', artist: 'Teo' }),
];

/** Renders Home for the `renderer` named Study, beside a server named Attic. */
export async function renderLibrary({
  serverOptions,
  renderer = createFakeRenderer({ name: 'Study' }),
  otherDevices = [],
} = {}) {
  const network = createFakeNetwork();
  const server = createFakeMediaServer({
    name: 'Attic',
    tracks: TRACKS,
    ...serverOptions,
  });
  [renderer, server, ...otherDevices].forEach(device =>
    network.addDevice(device),
  );
  const platform = createFakePlatform({
    network,
    database: createNodeDatabase(),
  });
  const app = await renderAppWithDevice(platform, 'Study');
  return { ...app, platform, server, renderer };
}

export async function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(500);
}
