import { collectContainerTracks } from '../../../src/library/collectContainerTracks';
import { libraryChanged } from '../../../src/library/libraryActions';
import { selectMessages } from '../../../src/messages/messagesSlice';
import {
  addObjectsToQueue,
  playContainer,
  playFromRow,
} from '../../../src/playback/containers/containerThunks';
import {
  selectCurrentEntry,
  selectQueueEntries,
} from '../../../src/playback/playbackSelectors';
import { clearQueue } from '../../../src/playback/queueThunks';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import {
  loadFirstPage,
  startLibrary,
} from '../../library/support/startLibrary';

jest.useFakeTimers();

const TWO_ALBUMS = [
  ...createAlbumTracks(['Tide', 'Ebb'], { album: 'Coast' }),
  ...createAlbumTracks(['Ridge', 'Col'], { album: 'Summit' }),
];

const getNumberedTitle = index => String(index).padStart(6, '0');
const getQueuedTitles = store =>
  selectQueueEntries(store.getState()).map(({ track }) => track.title);
const getMessageTexts = store =>
  selectMessages(store.getState()).map(({ text }) => text);

async function startWithDirectory(trackCount, serverOptions) {
  const getTags = index => ({
    title: getNumberedTitle(index),
    trackNumber: null,
  });
  const library = await startLibrary({
    generatedLibrary: { trackCount, directory: 'Everything', getTags },
    ...serverOptions,
  });
  return { ...library, directory: await library.find('Folder', 'Everything') };
}

test('plays a whole artist album by album', async () => {
  const { store, find } = await startLibrary({ tracks: TWO_ALBUMS });

  await store.dispatch(playContainer(await find('Artist', 'Test Artist')));

  expect(getQueuedTitles(store)).toEqual(['Tide', 'Ebb', 'Ridge', 'Col']);
});

test.each([false, true])(
  'queues a file once although four views list it, shuffle=%s',
  async shuffle => {
    const { store, root } = await startLibrary({ tracks: TWO_ALBUMS });

    await store.dispatch(playContainer(root, { shuffle }));

    expect(getQueuedTitles(store).sort()).toEqual([
      'Col',
      'Ebb',
      'Ridge',
      'Tide',
    ]);
  },
);

test('plays the first track while the rest still loads', async () => {
  const { store, server, renderer, directory } = await startWithDirectory(1000);
  server.overrideAction('Browse', { delayMs: 1000 });

  store.dispatch(playContainer(directory));
  await jest.advanceTimersByTimeAsync(1900);

  expect(renderer.getPlayedTitles()).toEqual(['000000']);
  expect(getQueuedTitles(store)).toHaveLength(50);
});

test('stops filling a queue that was cleared', async () => {
  const { store, server, directory } = await startWithDirectory(5000);
  server.overrideAction('Browse', { delayMs: 1000 });
  server.clearRequests();
  store.dispatch(playContainer(directory));
  await jest.advanceTimersByTimeAsync(1500);

  store.dispatch(clearQueue());
  await jest.advanceTimersByTimeAsync(30000);

  expect(getQueuedTitles(store)).toEqual([]);
  expect(server.getActions('Browse')).toHaveLength(2);
});

test('plays the later of two requests although the earlier answers first', async () => {
  const { store, server, find } = await startLibrary({ tracks: TWO_ALBUMS });
  const coast = await find('Album', 'Coast');
  const summit = await find('Album', 'Summit');
  server.overrideAction('Browse', { delayMs: 1000 });

  store.dispatch(playContainer(coast));
  await jest.advanceTimersByTimeAsync(500);
  store.dispatch(playContainer(summit));
  await jest.advanceTimersByTimeAsync(2000);

  expect(getQueuedTitles(store)).toEqual(['Ridge', 'Col']);
});

test('keeps filling the queue when a later request finds no tracks', async () => {
  const { store, server, directory } = await startWithDirectory(900);
  server.overrideAction('Browse', { delayMs: 1000 });
  store.dispatch(playContainer(directory));
  await jest.advanceTimersByTimeAsync(1500);

  store.dispatch(playContainer({ ...directory, id: 'gone', objectId: 'gone' }));
  await jest.advanceTimersByTimeAsync(10000);

  expect(getQueuedTitles(store)).toHaveLength(900);
});

describe('a row that is stale after a database rebuild', () => {
  async function tapStaleRow({ title = 'Everything' } = {}) {
    const library = await startWithDirectory(120);
    const { store, server, directory } = library;
    const page = await store.dispatch(loadFirstPage(directory));
    server.rebuildDatabase();
    store.dispatch(libraryChanged(directory));
    store.dispatch(
      playFromRow({
        container: { ...directory, title },
        page,
        track: page.slots[7],
      }),
    );
    await jest.advanceTimersByTimeAsync(3000);
    return library;
  }

  test('plays the track that it shows', async () => {
    const { renderer } = await tapStaleRow();

    expect(renderer.getPlayedTitles()).toEqual(['000007']);
  });

  test('queues only its page when another container has the ID', async () => {
    const { store } = await tapStaleRow({ title: 'Concerts' });

    expect(getQueuedTitles(store)).toHaveLength(50);
  });
});

test('plays a tapped row within its whole container', async () => {
  const { store, directory } = await startWithDirectory(900);
  const page = await store.dispatch((dispatch, getState, { pageStore }) =>
    pageStore.loadPage(directory, 9),
  );

  await store.dispatch(
    playFromRow({ container: directory, page, track: page.slots[7] }),
  );

  expect(selectCurrentEntry(store.getState()).track.title).toBe('000457');
  expect(getQueuedTitles(store)).toEqual(
    Array.from({ length: 900 }, (_, index) => getNumberedTitle(index)),
  );
});

test('shuffles every track of a container with an unknown total', async () => {
  const { store, directory } = await startWithDirectory(230, {
    getTotalMatches: () => 0,
  });

  await store.dispatch(playContainer(directory, { shuffle: true }));

  expect(new Set(getQueuedTitles(store)).size).toBe(230);
});

test('queues exactly the limit without a message', async () => {
  const { store, directory } = await startWithDirectory(20000);

  await store.dispatch(playContainer(directory));

  expect(getMessageTexts(store)).toEqual([]);
});

describe('a container beyond the queue limit', () => {
  test('is sampled as a whole by shuffle', async () => {
    const { store, directory } = await startWithDirectory(30000);

    await store.dispatch(playContainer(directory, { shuffle: true }));

    const titles = getQueuedTitles(store);
    expect(new Set(titles).size).toBe(20000);
    // A third is expected; the bound is more than ten standard deviations lower.
    expect(
      titles.filter(title => Number(title) >= 20000).length,
    ).toBeGreaterThan(3500);
  });

  test('fills the queue and says what was left out', async () => {
    const { store, directory } = await startWithDirectory(20001);

    await store.dispatch(playContainer(directory));

    expect(getQueuedTitles(store)).toHaveLength(20000);
    expect(getMessageTexts(store)).toEqual([
      'The queue holds up to 20,000 tracks. The rest were left out.',
    ]);
  });
});

test('collects every track from a server that caps its pages', async () => {
  const { store, directory } = await startWithDirectory(333, {
    maxPageSize: 30,
  });

  expect(await store.dispatch(collectContainerTracks(directory))).toHaveLength(
    333,
  );
});

test('adds several containers to the queue in the given order', async () => {
  const { store, find } = await startLibrary({ tracks: TWO_ALBUMS });
  const albums = [await find('Album', 'Summit'), await find('Album', 'Coast')];

  await store.dispatch(addObjectsToQueue(albums));

  expect(getQueuedTitles(store)).toEqual(['Ridge', 'Col', 'Tide', 'Ebb']);
});

test('says so when a container has no tracks', async () => {
  const { store, find } = await startLibrary({});

  await store.dispatch(playContainer(await find('Album')));

  expect(getMessageTexts(store)).toEqual([
    'There’s nothing to play in “Album”.',
  ]);
});

test('names the server when it refuses the listing', async () => {
  const { store, server, find } = await startLibrary({
    name: 'Attic',
    tracks: TWO_ALBUMS,
  });
  const album = await find('Album', 'Coast');
  server.setBehavior('fault');

  await store.dispatch(playContainer(album));

  expect(getMessageTexts(store)).toEqual([
    'Attic reported an error. Try again.',
  ]);
});
