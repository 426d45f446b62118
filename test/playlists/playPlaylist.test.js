import { activateDevice } from '../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { selectQueueEntries } from '../../src/playback/playbackSelectors';
import { cycleRepeat } from '../../src/playback/queueThunks';
import { playPlaylist } from '../../src/playlists/playPlaylist';
import { createFakeOpenHomeRenderer } from '../fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { startPlaylistApp } from './support/startPlaylistApp';

/** Plays a playlist of `trackCount` entries from a server that was rebuilt. */
async function playRebuiltPlaylist(trackCount) {
  const app = await startPlaylistApp({
    generatedLibrary: { trackCount: 50, directory: 'All' },
  });
  const renderer = app.network.addDevice(createFakeRenderer({ name: 'Study' }));
  const [device] = await app.dispatch(addDeviceByUrl(renderer.descriptionUrl));
  await app.dispatch(activateDevice(device.id));
  const libraryTracks = await app.browseTracks(['Folder', 'All']);
  const tracks = Array.from({ length: trackCount }, (_, index) => ({
    ...libraryTracks[index % libraryTracks.length],
  }));
  const playlistId = await app.createOpenPlaylist(tracks);
  app.server.rebuildDatabase();
  app.server.clearRequests();

  await app.dispatch(playPlaylist({ playlistId }));
  await jest.advanceTimersByTimeAsync(3000);

  expect(selectQueueEntries(app.getState())).toHaveLength(trackCount);
  expect(renderer.getPlayedTitles()).toEqual([tracks[0].title]);
  return { requestCount: app.server.getActions().length };
}

test('5,000 tracks start after as few server requests as 50', async () => {
  expect(await playRebuiltPlaylist(5000)).toEqual(
    await playRebuiltPlaylist(50),
  );
});

test.each([
  ['an AVTransport renderer', createFakeRenderer],
  ['an OpenHome renderer', createFakeOpenHomeRenderer],
])(
  'a repeating playlist on %s plays a missing track once it is back',
  async (description, createRenderer) => {
    const tracks = createAlbumTracks(['Ebb', 'Flood', 'Slack'], {
      durationSec: 30,
    });
    const app = await startPlaylistApp({ tracks });
    const renderer = app.network.addDevice(createRenderer({ name: 'Study' }));
    const [device] = await app.dispatch(
      addDeviceByUrl(renderer.descriptionUrl),
    );
    await app.dispatch(activateDevice(device.id));
    const playlistId = await app.createOpenPlaylist(
      await app.browseTracks(['Album', 'Test Album']),
    );
    app.server.removeTracks(({ title }) => title === 'Flood');
    await app.dispatch(playPlaylist({ playlistId }));
    await app.dispatch(cycleRepeat());
    await jest.advanceTimersByTimeAsync(40000);

    app.server.addTracks([tracks[1]]);
    await jest.advanceTimersByTimeAsync(180000);

    expect(renderer.getPlayedTitles()).toContain('Flood');
  },
);
