import { playContainer } from '../../../src/playback/containers/containerThunks';
import { createHistoryEntry } from '../../../src/playback/history/historyEntries';
import { selectHistoryEntries } from '../../../src/playback/history/historySlice';
import { HISTORY_SETTING } from '../../../src/storage/historySettings';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import { buildTrack } from '../../library/support/memorySource';
import { startLibrary, startStore } from '../../library/support/startLibrary';

jest.useFakeTimers();

const TRACKS = [
  ...createAlbumTracks(['Tide', 'Ebb'], { album: 'Coast' }),
  ...createAlbumTracks(['Ridge', 'Col'], { album: 'Summit' }),
];

const getHistoryTitles = store =>
  selectHistoryEntries(store.getState()).map(({ tracks }) =>
    tracks.map(({ title }) => title),
  );

async function playAlbums(...titles) {
  const library = await startLibrary({ tracks: TRACKS });
  for (const title of titles) {
    library.store.dispatch(playContainer(await library.find('Album', title)));
    await jest.advanceTimersByTimeAsync(6000);
  }
  return library;
}

test('lists each played album once, the latest first', async () => {
  const { store } = await playAlbums('Coast', 'Summit', 'Coast');

  expect(getHistoryTitles(store)).toEqual([
    ['Tide', 'Ebb'],
    ['Ridge', 'Col'],
  ]);
});

test('survives a restart', async () => {
  const { store, platform } = await playAlbums('Coast');
  await store.stop();

  expect(getHistoryTitles(startStore(platform))).toEqual([['Tide', 'Ebb']]);
});

test('starts empty when the stored history is malformed', () => {
  const platform = createFakePlatform({ network: createFakeNetwork() });
  const record = { version: 1, value: [{ id: 'a', tracks: [null] }] };
  platform.keyValueStore.set(HISTORY_SETTING.key, JSON.stringify(record));

  expect(getHistoryTitles(startStore(platform))).toEqual([]);
});

test('keeps apart two albums of one name by different artists', () => {
  const tracks = ['Ines', 'Teo'].map((artist, index) =>
    buildTrack(index, { artist, album: 'Greatest Hits', parentId: artist }),
  );

  expect(createHistoryEntry(tracks[0], tracks).tracks).toEqual([tracks[0]]);
});

test.each(['usb', 'cd', 'streaming'])('records no %s track', sourceType => {
  const track = buildTrack(0, { sourceType });

  expect(createHistoryEntry(track, [track])).toBeNull();
});
