import fc from 'fast-check';
import {
  createDatabasePath,
  executeSql,
  openRepository,
  selectRows,
} from './support/databaseFiles';
import {
  COMPLETE_TRACK,
  createEntries,
  createServerTrack,
  createTitles,
} from './support/playlistTracks';

async function setUp(titles) {
  const filePath = createDatabasePath();
  const repository = openRepository(filePath);
  const [playlistId] = await repository.createPlaylists({
    drafts: [{ name: 'Evening', entries: createEntries(titles) }],
  });
  const entries = await repository.listEntries({ playlistId });
  const readRows = () =>
    selectRows(
      filePath,
      'select position, title from playlist_entries order by position',
    );
  return { filePath, repository, playlistId, entries, readRows };
}

const createRows = titles =>
  titles.map((title, position) => ({ position, title }));

test('stores every field of a track', async () => {
  const { filePath, repository, playlistId } = await setUp([]);
  await repository.insertEntries({
    playlistId,
    entries: [{ track: COMPLETE_TRACK }],
  });

  const [entry] = await openRepository(filePath).listEntries({ playlistId });

  expect(entry.track).toEqual(COMPLETE_TRACK);
});

test('random adds, moves and removals keep positions dense and in order', async () => {
  const operation = fc.record({
    type: fc.constantFrom('append', 'insert', 'move', 'remove'),
    first: fc.nat(),
    second: fc.nat(),
  });
  const property = fc.asyncProperty(
    fc.array(operation, { maxLength: 30, size: 'max' }),
    async operations => {
      const titles = createTitles(3);
      const { repository, playlistId, readRows } = await setUp(titles);
      for (const [step, { type, first, second }] of operations.entries()) {
        const entries = await repository.listEntries({ playlistId });
        const fromIndex = first % entries.length;
        const toIndex = second % entries.length;
        if (type === 'move' && entries.length > 0) {
          await repository.moveEntry({
            entryId: entries[fromIndex].id,
            toIndex,
          });
          titles.splice(toIndex, 0, ...titles.splice(fromIndex, 1));
        } else if (type === 'remove' && entries.length > 0) {
          await repository.removeEntry({ entryId: entries[fromIndex].id });
          titles.splice(fromIndex, 1);
        } else {
          const index =
            type === 'insert' ? first % (titles.length + 1) : undefined;
          const addedTitles = [`${step}a`, `${step}b`].slice(second % 2);
          await repository.insertEntries({
            playlistId,
            index,
            entries: createEntries(addedTitles),
          });
          titles.splice(index ?? titles.length, 0, ...addedTitles);
        }
        expect(readRows()).toEqual(createRows(titles));
      }
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 30 });
});

test.each([
  [40, 43],
  [43, 40],
])(
  'a move from %i to %i writes only that range',
  async (fromIndex, toIndex) => {
    const { filePath, repository, entries } = await setUp(createTitles(100));
    executeSql(
      filePath,
      `create table writes (position);
     create trigger record_write after update on playlist_entries
     begin insert into writes values (old.position); end`,
    );

    await repository.moveEntry({ entryId: entries[fromIndex].id, toIndex });

    const writes = selectRows(
      filePath,
      'select * from writes order by position',
    );
    expect(writes.map(({ position }) => position)).toEqual([40, 41, 42, 43]);
  },
);

test('changes that start together apply in order', async () => {
  const { repository, entries, readRows } = await setUp(['A', 'B', 'C', 'D']);

  await Promise.all([
    repository.moveEntry({ entryId: entries[3].id, toIndex: 0 }),
    repository.removeEntry({ entryId: entries[1].id }),
    repository.moveEntry({ entryId: entries[0].id, toIndex: 2 }),
  ]);

  expect(readRows()).toEqual(createRows(['D', 'C', 'A']));
});

describe('a write that fails at its last statement', () => {
  async function failMove() {
    const context = await setUp(['A', 'B', 'C']);
    const { filePath, repository, entries } = context;
    executeSql(
      filePath,
      `create trigger fail_write before update on playlists
       begin select raise(abort, 'disk full'); end`,
    );
    await expect(
      repository.moveEntry({ entryId: entries[2].id, toIndex: 0 }),
    ).rejects.toMatchObject({ message: 'disk full' });
    executeSql(filePath, 'drop trigger fail_write');
    return context;
  }

  test('changes nothing', async () => {
    const { readRows } = await failMove();

    expect(readRows()).toEqual(createRows(['A', 'B', 'C']));
  });

  test('leaves no trace in the next write', async () => {
    const { repository, entries, readRows } = await failMove();

    await repository.removeEntry({ entryId: entries[0].id });

    expect(readRows()).toEqual(createRows(['B', 'C']));
  });
});

test('deleting a playlist deletes its entries and no others', async () => {
  const { repository, playlistId, readRows } = await setUp(['A', 'B']);
  await repository.createPlaylists({
    drafts: [{ name: 'Morning', entries: createEntries(['C']) }],
  });

  await repository.deletePlaylist({ playlistId });

  expect(readRows()).toEqual(createRows(['C']));
});

test('holds 20,000 tracks and rejects one more', async () => {
  const { repository, playlistId } = await setUp(createTitles(19999));
  const appendTrack = () =>
    repository.insertEntries({ playlistId, entries: createEntries(['Last']) });

  await appendTrack();

  await expect(appendTrack()).rejects.toMatchObject({ code: 'tooManyTracks' });
  expect(await repository.listPlaylists()).toMatchObject([
    { trackCount: 20000 },
  ]);
});

test.each(['usb', 'cd'])('rejects a %s track', async sourceType => {
  const { repository, playlistId } = await setUp([]);
  const entries = [{ track: createServerTrack('A', { sourceType }) }];

  await expect(
    repository.insertEntries({ playlistId, entries }),
  ).rejects.toMatchObject({ code: 'unsavableSource' });
});

test.each([
  'x',
  'x'.repeat(60),
  '🎹'.repeat(60),
  `'); drop table playlists; --`,
])('accepts the name %s', async name => {
  const { repository, playlistId } = await setUp([]);

  await repository.renamePlaylist({ playlistId, name });

  expect(await repository.listPlaylists()).toMatchObject([{ name }]);
});

test.each(['', '   ', 'x'.repeat(61)])('rejects the name "%s"', async name => {
  const { repository, playlistId } = await setUp([]);

  await expect(
    repository.renamePlaylist({ playlistId, name }),
  ).rejects.toMatchObject({ code: 'invalidName' });
});

test('takes one cover from each of the first four albums', async () => {
  const { repository, playlistId } = await setUp([]);
  const entries = [...'AABCBDE'].map((album, index) => ({
    track: createServerTrack(`${index}`, { album, artUrl: `${album}${index}` }),
  }));
  await repository.insertEntries({ playlistId, entries });

  const [{ coverUrls }] = await repository.listPlaylists();

  expect(coverUrls).toEqual(['A0', 'B2', 'C3', 'D5']);
});

test('a relink leaves another recording with the same object ID alone', async () => {
  const { repository, playlistId } = await setUp([]);
  const previousTrack = createServerTrack("It's A", { objectId: "it's 7" });
  const otherTrack = createServerTrack('B', { objectId: "it's 7" });
  const track = { ...previousTrack, uri: 'http://127.0.0.9/new.flac' };
  await repository.insertEntries({
    playlistId,
    entries: [{ track: previousTrack }, { track: otherTrack }],
  });

  await repository.updateSnapshots({
    updates: [{ previousTrack, track, resolutionStatus: 'resolved' }],
  });

  const entries = await repository.listEntries({ playlistId });
  expect(entries.map(entry => entry.track)).toEqual([track, otherTrack]);
});
