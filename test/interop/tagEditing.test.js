import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { selectHasTagEditor } from '../../src/serverTools/serverToolsSlice';
import { listTrackEdits } from '../../src/serverTools/tagForm';
import { saveTagEdits } from '../../src/serverTools/tagThunks';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { findContainer, startApp } from './support/startApp';

const ALBUM_TITLES = [
  'Six tags',
  'Twice',
  'Renamed',
  'Cleared',
  'Undated',
  'Conflict',
];
const TRACKS = ALBUM_TITLES.flatMap(album =>
  [1, 2].map(trackNumber => ({
    title: `${album} ${trackNumber}`,
    artist: 'Ines Marlowe',
    album,
    trackNumber,
    durationSec: 1,
  })),
);
const AWKWARD_TAGS = {
  title: 'One, two \\ three & <four> "five"',
  artist: 'Ólafur & Söhne, 夜の階段',
  album: 'C:\\Музыка\\, том 2',
  genre: 'R&B, Soul',
  year: 1975,
  trackNumber: 999,
};

async function listTracks(store, server, titlePath) {
  const container = await findContainer(server, titlePath);
  return store.dispatch(collectContainerTracks(container));
}

/** Returns the app's helpers for editing and reading back on Rygel. */
async function startEditor(server) {
  const store = await startApp({ server });
  return {
    listAlbum: title => listTracks(store, server, ['Music', 'Album', title]),
    listAll: () => listTracks(store, server, ['Music', 'All']),
    /** Resolves to the error of each track, or null where it was saved. */
    async saveTags(tracks, tags) {
      const edits = listTrackEdits(tracks, tags);
      const results = await store.dispatch(saveTagEdits(edits));
      return results.map(({ error }) => error);
    },
  };
}

async function hasTagEditor(server) {
  const store = await startApp({ server });
  const source = { sourceType: 'networkServer', serverId: server.udn };
  return selectHasTagEditor(store.getState(), source);
}

describe('servers that allow uploads', () => {
  const network = setUpTestNetwork({
    programs: ['rygelServer', 'minidlna'],
    tracks: TRACKS,
    allowsUpload: true,
  });

  test('all six tags are edited on Rygel and read back', async () => {
    const editor = await startEditor(network.rygelServer);
    const [track] = await editor.listAlbum('Six tags');

    expect(await editor.saveTags([track], AWKWARD_TAGS)).toEqual([null]);

    expect(await editor.listAll()).toContainEqual(
      expect.objectContaining(AWKWARD_TAGS),
    );
  });

  test('Rygel accepts escaped text as the current value', async () => {
    const editor = await startEditor(network.rygelServer);
    const [track] = await editor.listAlbum('Twice');
    const firstTags = { title: 'a, \\ & "é" <夜>', genre: "R&B, 'Soul'" };
    await editor.saveTags([track], firstTags);
    const secondTags = { title: 'Plain', genre: 'Folk' };

    await editor.saveTags([{ ...track, ...firstTags }], secondTags);

    expect(await editor.listAlbum('Twice')).toContainEqual(
      expect.objectContaining(secondTags),
    );
  });

  test('renaming an album on Rygel moves all of its tracks', async () => {
    const editor = await startEditor(network.rygelServer);

    await editor.saveTags(await editor.listAlbum('Renamed'), { album: 'New' });

    expect(await editor.listAlbum('New')).toHaveLength(2);
  });

  test('emptied tags are deleted on Rygel', async () => {
    const editor = await startEditor(network.rygelServer);
    const [track] = await editor.listAlbum('Cleared');
    await editor.saveTags([track], { genre: 'Folk' });
    const tags = { artist: null, genre: null };

    await editor.saveTags([{ ...track, genre: 'Folk' }], tags);

    expect(await editor.listAlbum('Cleared')).toContainEqual(
      expect.objectContaining(tags),
    );
  });

  test('Rygel refuses to clear a year, and keeps running', async () => {
    const editor = await startEditor(network.rygelServer);
    const [track] = await editor.listAlbum('Undated');

    const [error] = await editor.saveTags([track], { year: null });

    expect(error.reason).toBe('invalidValue');
    expect(await editor.listAlbum('Undated')).toHaveLength(2);
  });

  test('an edit over a stale value is a conflict', async () => {
    const editor = await startEditor(network.rygelServer);
    const [track] = await editor.listAlbum('Conflict');
    await editor.saveTags([track], { year: 1975 });

    const [error] = await editor.saveTags([track], { year: 1999 });

    expect(error.reason).toBe('conflict');
  });

  test.each([
    ['rygelServer', true],
    ['minidlna', false],
  ])('%s is offered a tag editor: %s', async (programName, isExpected) => {
    expect(await hasTagEditor(network[programName])).toBe(isExpected);
  });
});

describe('Rygel without allow-upload', () => {
  const network = setUpTestNetwork({
    programs: ['rygelServer'],
    tracks: TRACKS.slice(0, 1),
    allowsUpload: false,
  });

  test('is offered no tag editor', async () => {
    expect(await hasTagEditor(network.rygelServer)).toBe(false);
  });
});
