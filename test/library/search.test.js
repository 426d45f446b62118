import { createServerSearchQueue } from '../../src/library/search/createServerSearchQueue';
import { searchSource } from '../../src/library/search/searchThunks';
import { startLibrary } from './support/startLibrary';

jest.useFakeTimers();

const TRACKS = [
  { title: 'Salt Meadow', artist: 'Ines Marlowe', album: 'Slow Water' },
  { title: 'Salt Flats', artist: 'Nuvola Park', album: 'Carrier' },
  { title: 'Études', artist: 'Björk', album: 'Say "Yes" \\ No' },
];

const getTitles = objects => objects.map(({ title }) => title);

async function search(query, serverOptions) {
  const { store, root } = await startLibrary({
    tracks: TRACKS,
    ...serverOptions,
  });
  return store.dispatch(searchSource(root, { query }));
}

test('matches each word against the title, the artist or the album', async () => {
  const { tracks } = await search('water salt marlowe');

  expect(getTitles(tracks)).toEqual(['Salt Meadow']);
});

test('groups artists and albums, each listed once', async () => {
  const { artists, albums } = await search('nuvola');

  expect([getTitles(artists), getTitles(albums)]).toEqual([
    ['Nuvola Park'],
    ['Carrier'],
  ]);
});

test('lists a file once although each view returns it', async () => {
  const { tracks } = await search('flats', { returnsSearchDuplicates: true });

  expect(getTitles(tracks)).toEqual(['Salt Flats']);
});

test.each(['BJÖRK', 'études'])(
  'finds %s on a server that folds only ASCII case',
  async query => {
    const { tracks } = await search(query, { profile: 'minidlna' });

    expect(getTitles(tracks)).toEqual(['Études']);
  },
);

test('sends quotes and backslashes as text', async () => {
  const { tracks } = await search('"Yes" \\');

  expect(getTitles(tracks)).toEqual(['Études']);
});

test('uses only the fields that the server can search', async () => {
  const { tracks } = await search('meadow', {
    searchCapabilities: ['dc:title'],
  });

  expect(getTitles(tracks)).toEqual(['Salt Meadow']);
});

test('gives null for a server without Search', async () => {
  expect(await search('salt', { profile: 'gerbera' })).toBeNull();
});

test('filters the open container on a server without Search', async () => {
  const { store, find } = await startLibrary({
    tracks: TRACKS,
    profile: 'gerbera',
  });

  const { artists } = await store.dispatch(
    searchSource(await find('Artist'), { query: 'bjork', canFilter: true }),
  );

  expect(getTitles(artists)).toEqual(['Björk']);
});

test('sends only the first and the last of six rapid searches', async () => {
  const { store, server, root } = await startLibrary({ tracks: TRACKS });
  server.overrideAction('Search', { delayMs: 2000 });

  for (const query of ['s', 'sa', 'sal', 'salt', 'salt m']) {
    const controller = new AbortController();
    store
      .dispatch(searchSource(root, { query, signal: controller.signal }))
      .catch(() => {});
    await jest.advanceTimersByTimeAsync(300);
    controller.abort();
  }
  store.dispatch(searchSource(root, { query: 'meadow' }));
  await jest.advanceTimersByTimeAsync(10000);

  const queries = server
    .getActions('Search')
    .map(({ args }) => /contains "(.*?)"/.exec(args.SearchCriteria)[1]);
  expect([...new Set(queries)]).toEqual(['s', 'meadow']);
});

describe('the server search queue', () => {
  const neverSettle = () => new Promise(() => {});

  test('holds a task behind an aborted one that is still running', async () => {
    const queue = createServerSearchQueue();
    const controller = new AbortController();
    const secondTask = jest.fn();
    queue.run('a', neverSettle, { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();
    queue.run('a', secondTask);
    await jest.advanceTimersByTimeAsync(1000);

    expect(secondTask).not.toHaveBeenCalled();
  });

  test('does not delay one server for another', async () => {
    const queue = createServerSearchQueue();
    queue.run('slow', neverSettle);

    expect(await queue.run('fast', () => 'result')).toBe('result');
  });
});
