import fc from 'fast-check';
import { createNodeDatabase } from '../../dev/database/createNodeDatabase';
import { createContainer } from '../../src/lib/mediaObjects';
import { addSelectionToPlaylist } from '../../src/playlists/addSelectionToPlaylist';
import {
  movePlaylistEntry,
  openPlaylist,
  removePlaylistEntry,
} from '../../src/playlists/entryThunks';
import { playlistClosed } from '../../src/playlists/playlistsSlice';
import { saveTracksAsPlaylist } from '../../src/playlists/playlistThunks';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';
import { createDatabasePath, executeSql } from './support/databaseFiles';
import { createServerTrack, createTitles } from './support/playlistTracks';
import { startPlaylistApp } from './support/startPlaylistApp';

const createTracks = titles => titles.map(title => createServerTrack(title));

async function setUp(titles, platformOptions) {
  const tracks = createAlbumTracks(['Ebb', 'Flood'], { album: 'Tides' });
  const app = await startPlaylistApp({ tracks }, platformOptions);
  const playlistId = await app.createOpenPlaylist(createTracks(titles));
  const add = selection =>
    app.dispatch(addSelectionToPlaylist({ selection, playlistId }));
  return { ...app, playlistId, add };
}

test('opens a playlist that is longer than its first page', async () => {
  const { playlistId, getTitles } = await setUp(createTitles(120));

  expect(getTitles(playlistId)).toEqual(createTitles(120));
});

test('keeps the entries for one screen when a second one closes', async () => {
  const { playlistId, dispatch, getTitles } = await setUp(['A']);
  await dispatch(openPlaylist(playlistId));

  await dispatch(playlistClosed(playlistId));

  expect(getTitles(playlistId)).toEqual(['A']);
});

test('adds an album in play order', async () => {
  const { server, playlistId, add, getTitles } = await setUp(['A']);
  const container = createContainer({
    sourceType: 'networkServer',
    serverId: server.udn,
    objectId: server.getObjectId(['Album', 'Tides']),
    containerType: 'album',
  });

  await add({ container });

  expect(getTitles(playlistId)).toEqual(['A', 'Ebb', 'Flood']);
});

test('adds a track twice and says so', async () => {
  const { playlistId, add, getTitles, getMessageTexts } = await setUp(['A']);

  await add({ tracks: createTracks(['A']) });

  expect(getTitles(playlistId)).toEqual(['A', 'A']);
  expect(getMessageTexts()).toEqual([
    'Added to “Evening” again. It was already there.',
  ]);
});

test('recognizes a track that is added again from another view', async () => {
  const { add, browseTracks, getMessageTexts } = await setUp([]);
  await add({ tracks: await browseTracks(['Album', 'Tides']) });

  await add({ tracks: await browseTracks(['Artist', 'Test Artist', 'Tides']) });

  expect(getMessageTexts()).toContain(
    'Added 2 tracks to “Evening”. 2 were already there.',
  );
});

test('rejects a USB track with the reason', async () => {
  const { add } = await setUp([]);

  const result = await add({
    tracks: [createServerTrack('A', { sourceType: 'usb' })],
  });

  expect(result.errorText).toBe('USB and CD tracks can’t go in playlists.');
});

test('rejects a track that another app started, whose server is unknown', async () => {
  const { add } = await setUp([]);

  const result = await add({
    tracks: [createServerTrack('A', { serverId: null })],
  });

  expect(result.errorText).toContain('started by another app');
});

test('saving a mixed queue skips USB and CD tracks and reports the count', async () => {
  const app = await startPlaylistApp();
  const tracks = ['networkServer', 'usb', 'phone', 'cd'].map(sourceType =>
    createServerTrack(sourceType, { sourceType }),
  );

  const { playlistId } = await app.dispatch(
    saveTracksAsPlaylist({ name: 'Mix', tracks }),
  );

  await app.dispatch(openPlaylist(playlistId));
  expect(app.getTitles(playlistId)).toEqual(['networkServer', 'phone']);
  expect(app.getMessageTexts()).toEqual([
    'Saved 2 tracks to “Mix”. Skipped 2 USB or CD tracks.',
  ]);
});

test('Undo stores a removed entry at its index again', async () => {
  const app = await setUp(['A', 'B', 'C']);
  const { playlistId } = app;
  const entryId = app.getEntries(playlistId)[1].id;
  await app.dispatch(removePlaylistEntry({ playlistId, entryId }));

  await app.dispatch(app.getMessages()[0].action.reduxAction);

  expect(app.getTitles(playlistId)).toEqual(['A', 'B', 'C']);
  expect(await app.listStoredEntries(playlistId)).toEqual(
    app.getEntries(playlistId),
  );
});

test.each([
  ['another entry moved above it', 3, 1, ['A', 'E', 'B', 'C', 'D']],
  ['the previous entry moved away', 1, 3, ['A', 'C', 'D', 'E', 'B']],
  ['the next entry moved away', 2, 0, ['D', 'A', 'B', 'C', 'E']],
])(
  'Undo puts an entry beside its neighbor after %s',
  async (description, fromIndex, toIndex, expectedTitles) => {
    const app = await setUp(['A', 'B', 'C', 'D', 'E']);
    const { playlistId, dispatch } = app;
    const getId = index => app.getEntries(playlistId)[index].id;
    await dispatch(removePlaylistEntry({ playlistId, entryId: getId(2) }));
    await dispatch(
      movePlaylistEntry({ playlistId, entryId: getId(fromIndex), toIndex }),
    );

    await dispatch(app.getMessages()[0].action.reduxAction);

    expect(app.getTitles(playlistId)).toEqual(expectedTitles);
  },
);

test('the shown order equals the stored order after overlapping edits', async () => {
  const app = await setUp([]);
  const edit = fc.record({
    type: fc.constantFrom('add', 'move', 'remove'),
    fromIndex: fc.nat(4),
    toIndex: fc.nat(4),
  });
  const property = fc.asyncProperty(
    fc.array(edit, { maxLength: 4 }),
    async edits => {
      const tracks = createTracks(createTitles(10));
      const playlistId = await app.createOpenPlaylist(tracks);
      const createThunk = ({ type, fromIndex, toIndex }) => {
        const entryId = app.getEntries(playlistId)[fromIndex].id;
        return {
          add: addSelectionToPlaylist({ playlistId, selection: { tracks } }),
          move: movePlaylistEntry({ playlistId, entryId, toIndex }),
          remove: removePlaylistEntry({ playlistId, entryId }),
        }[type];
      };
      await app.dispatch(createThunk({ type: 'remove', fromIndex: 3 }));
      const undo = app.getMessages()[0].action.reduxAction;

      await app.dispatch(dispatch =>
        Promise.all([
          dispatch(undo),
          ...edits.map(options => dispatch(createThunk(options))),
        ]),
      );

      expect(app.getEntries(playlistId)).toEqual(
        await app.listStoredEntries(playlistId),
      );
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 30 });
});

test('a move that cannot be saved is reported and shown undone', async () => {
  const filePath = createDatabasePath();
  const app = await setUp(['A', 'B'], {
    database: createNodeDatabase({ filePath }),
  });
  const { playlistId } = app;
  executeSql(
    filePath,
    `create trigger fail_write before update on playlists
     begin select raise(abort, 'disk full'); end`,
  );

  const entryId = app.getEntries(playlistId)[1].id;
  await app.dispatch(movePlaylistEntry({ playlistId, entryId, toIndex: 0 }));

  expect(app.getTitles(playlistId)).toEqual(['A', 'B']);
  expect(app.getMessageTexts()).toEqual([
    expect.stringContaining('couldn’t be saved'),
  ]);
});
