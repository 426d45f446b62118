import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { trackTagsUpdated } from '../../src/library/libraryActions';
import { loadFirstPage, startLibrary } from './support/startLibrary';

jest.useFakeTimers();

async function cacheAlbum() {
  const library = await startLibrary({ tracks: [{ title: 'Tide' }] });
  const album = await library.find('Album', 'Test Album');
  const loadTrack = async () =>
    (await library.store.dispatch(loadFirstPage(album))).slots[0];
  await loadTrack();
  return { ...library, loadTrack };
}

test('drops cached URIs when the server changes its address', async () => {
  const { store, server, loadTrack } = await cacheAlbum();

  server.restart({ port: 8300 });
  await store.dispatch(addDeviceByUrl(server.descriptionUrl));

  expect((await loadTrack()).uri).toContain(':8300/');
});

test('drops cached titles after a tag edit', async () => {
  const { store, server, loadTrack } = await cacheAlbum();
  const tags = { title: 'Ebb' };
  server.updateTracks(() => true, tags);

  store.dispatch(
    trackTagsUpdated({ serverId: server.udn, objectId: '2$0$0', tags }),
  );

  expect((await loadTrack()).title).toBe('Ebb');
});
