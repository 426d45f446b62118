import { orderAlbumTracks } from '../../src/library/paging/albumOrder';
import { orderByScannedDiscs } from '../../src/library/paging/scannedDiscs';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { buildTrack } from './support/memorySource';
import { loadFirstPage, startLibrary } from './support/startLibrary';

jest.useFakeTimers();

const TWO_DISCS = [
  ...createAlbumTracks(['Dawn', 'Noon', 'Dusk'], { discNumber: 1 }),
  ...createAlbumTracks(['Evening', 'Night'], { discNumber: 2 }),
];

const buildNumberedTracks = numbers =>
  numbers.map((trackNumber, index) => buildTrack(index, { trackNumber }));

async function loadAlbum(serverOptions) {
  const { store, server, find } = await startLibrary(serverOptions);
  const album = await find('Album', 'Test Album');
  server.clearRequests();
  const { slots } = await store.dispatch(loadFirstPage(album));
  return { server, tracks: slots };
}

test('sorts one disc by track number', () => {
  const tracks = orderAlbumTracks(buildNumberedTracks([3, 1, 2]));

  expect(tracks.map(track => track.trackNumber)).toEqual([1, 2, 3]);
});

test.each([
  ['a missing track number', [2, null, 1]],
  ['one number for every track', [1, 1, 1]],
])('keeps the order of an album with %s', (_, numbers) => {
  const tracks = buildNumberedTracks(numbers);

  expect(orderAlbumTracks(tracks)).toEqual(tracks);
});

test.each([
  ['sends disc numbers', {}],
  ['interleaves discs like MiniDLNA', { profile: 'minidlna' }],
])('orders a two-disc set from a server that %s', async (_, options) => {
  const { tracks } = await loadAlbum({ tracks: TWO_DISCS, ...options });

  expect(
    tracks.map(({ discNumber, title }) => `${discNumber} ${title}`),
  ).toEqual(['1 Dawn', '1 Noon', '1 Dusk', '2 Evening', '2 Night']);
});

test('loads an ordinary album with one request', async () => {
  const { server } = await loadAlbum({
    profile: 'minidlna',
    tracks: createAlbumTracks(['One', 'Two']),
  });

  expect(server.getActions()).toHaveLength(1);
});

test('loads a box set that spans several pages whole', async () => {
  const titles = Array.from({ length: 130 }, (_, index) => `Piece ${index}`);
  const { tracks } = await loadAlbum({ tracks: createAlbumTracks(titles) });

  expect(tracks.map(track => track.title)).toEqual(titles);
});

test('gives each track the titles of its containers', async () => {
  const { tracks } = await loadAlbum({ tracks: TWO_DISCS });

  expect(tracks[0].containerTitlePath).toEqual(['Album', 'Test Album']);
});

test('separates interleaved discs by the order in which they were scanned', async () => {
  const tracks = buildNumberedTracks([2, 1, 3, 2, 1]).reverse();

  const orderedTracks = await orderByScannedDiscs({}, tracks);

  expect(orderedTracks.map(track => track.objectId)).toEqual([
    '1',
    '0',
    '2',
    '4',
    '3',
  ]);
});

test('does not guess discs when the scan order mixes them', async () => {
  expect(
    await orderByScannedDiscs({}, buildNumberedTracks([2, 2, 1, 1])),
  ).toBeNull();
});
