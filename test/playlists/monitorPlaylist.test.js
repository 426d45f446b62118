import {
  checkAllEntries,
  FIRST_RETRY_DELAY_MS,
  MAX_FAILURES_PER_RETRY,
  monitorPlaylist,
} from '../../src/playlists/checkThunks';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { createTitles } from './support/playlistTracks';
import { startPlaylistApp } from './support/startPlaylistApp';

const TRACKS = createAlbumTracks(createTitles(MAX_FAILURES_PER_RETRY + 5)).map(
  (track, index) => ({ ...track, sizeBytes: 1000 + index }),
);
const LAST_TRACK = TRACKS[TRACKS.length - 1];

/** Monitors a playlist of `TRACKS` while the server lists only `listedTracks`. */
async function startMonitor(listedTracks = []) {
  const app = await startPlaylistApp({ tracks: TRACKS });
  const playlistId = await app.createOpenPlaylist(
    await app.browseTracks(['Album', 'Test Album']),
  );
  app.server.removeTracks(() => true);
  app.server.addTracks(listedTracks);
  await app.dispatch(checkAllEntries(playlistId));
  const controller = new AbortController();
  await app.dispatch(dispatch => {
    dispatch(monitorPlaylist(playlistId, { signal: controller.signal }));
  });
  const listStatuses = () =>
    app.getEntries(playlistId).map(entry => entry.resolutionStatus);
  return { server: app.server, controller, listStatuses };
}

test('finds every track once the server has finished its scan', async () => {
  const { server, listStatuses } = await startMonitor();

  server.addTracks(TRACKS);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(new Set(listStatuses())).toEqual(new Set(['resolved']));
});

test('reaches an entry behind others that stay missing', async () => {
  const { server, listStatuses } = await startMonitor();

  server.addTracks([LAST_TRACK]);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(listStatuses().pop()).toBe('resolved');
});

test('retries an entry for which the scan had found only another edition', async () => {
  const { server, listStatuses } = await startMonitor([
    { ...LAST_TRACK, sizeBytes: 1 },
  ]);
  expect(listStatuses().pop()).toBe('ambiguous');

  server.addTracks([LAST_TRACK]);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(listStatuses().pop()).toBe('resolved');
});

test('sends no request after its signal aborts', async () => {
  const { server, controller } = await startMonitor();

  controller.abort();
  server.clearRequests();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(server.getActions('Search')).toEqual([]);
});
