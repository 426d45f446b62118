import { createNodeDatabase } from '../../dev/database/createNodeDatabase';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { advanceTime, renderAppWithDevice, tap } from './renderApp';

export const ALBUM_TITLES = ['First', 'Second', 'Third', 'Fourth'];

/** Renders the app and, through Browse, plays an album on "Living room". */
export async function renderAppPlayingAlbum({ os, window } = {}) {
  const network = createFakeNetwork();
  const renderer = network.addDevice(
    createFakeRenderer({ name: 'Living room' }),
  );
  const tags = { album: 'Tides', artist: 'Harbour Trio', durationSec: 200 };
  const server = network.addDevice(
    createFakeMediaServer({
      name: 'Attic server',
      tracks: createAlbumTracks(ALBUM_TITLES, tags),
    }),
  );
  const database = createNodeDatabase();
  const platform = createFakePlatform({ network, os, database });
  const app = await renderAppWithDevice(platform, 'Living room', { window });
  await tap(/^Network server/, /^Attic server/, /^Tides/, 'Play all');
  await advanceTime(1000);
  return { ...app, platform, renderer, server };
}
