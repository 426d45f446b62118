import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { getRangeObjects } from '../../src/library/paging/readRange';
import { searchSource } from '../../src/library/search/searchThunks';
import { loadSections } from '../../src/library/sections';
import { getServerRoot } from '../../src/library/sourceSelectors';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { startApp } from './support/startApp';

const BOX_SET_TITLES = ['Waltz', 'Air', 'Minuet', 'Gigue', 'Bourrée', 'Rondo'];
const TRACKS = [
  ...BOX_SET_TITLES.map((title, index) => {
    const discNumber = index < 3 ? 1 : 2;
    const trackNumber = (index % 3) + 1;
    return {
      title,
      artist: 'Hanne Solvik',
      album: 'Dances',
      discNumber,
      trackNumber,
      filePath: `Dances/CD${discNumber}/0${trackNumber} ${title}.flac`,
    };
  }),
  { title: 'Études', artist: 'Björk', album: 'R&B <Live>', trackNumber: 1 },
];

const network = setUpTestNetwork({
  programs: ['minidlna', 'gerbera', 'rygelServer'],
  tracks: TRACKS,
});

const getTitles = objects => objects.map(({ title }) => title);

async function openServer(programName) {
  const server = network[programName];
  const store = await startApp({ server });
  const root = getServerRoot({ id: server.udn, name: server.name });
  const sections = await store.dispatch(loadSections(root));

  async function findChild(sectionLabel, title) {
    const { container } = sections.find(({ label }) => label === sectionLabel);
    const page = await store.dispatch((dispatch, getState, { pageStore }) =>
      pageStore.loadPage(container, 0),
    );
    return getRangeObjects(page).find(child => child.title === title);
  }

  const collectTracks = async (...path) =>
    store.dispatch(collectContainerTracks(await findChild(...path)));

  return {
    sections,
    collectTracks,
    search: query => store.dispatch(searchSource(root, { query })),
    collectTitles: async (...path) => getTitles(await collectTracks(...path)),
  };
}

describe.each(['minidlna', 'gerbera', 'rygelServer'])('%s', programName => {
  test('has sections for artists, albums and folders', async () => {
    const { sections } = await openServer(programName);

    expect(sections.map(({ label }) => label)).toEqual(
      expect.arrayContaining(['Artist', 'Album', 'Folder']),
    );
  });

  test('plays a two-disc set disc by disc', async () => {
    const { collectTitles } = await openServer(programName);

    expect(await collectTitles('Album', 'Dances')).toEqual(BOX_SET_TITLES);
  });

  test('numbers the discs of a two-disc set', async () => {
    const { collectTracks } = await openServer(programName);

    const tracks = await collectTracks('Album', 'Dances');

    expect(tracks.map(track => track.discNumber)).toEqual([1, 1, 1, 2, 2, 2]);
  });

  test('plays each track of an artist once, in album order', async () => {
    const { collectTitles } = await openServer(programName);

    expect(await collectTitles('Artist', 'Hanne Solvik')).toEqual(
      BOX_SET_TITLES,
    );
  });
});

describe.each(['minidlna', 'rygelServer'])('Search on %s', programName => {
  test.each([
    ['solvik gigue dances', 'Gigue'],
    ['BJÖRK', 'Études'],
    ['études', 'Études'],
    ['R&B', 'Études'],
    ['<Live>', 'Études'],
  ])('for %s finds one track', async (query, title) => {
    const { search } = await openServer(programName);

    expect(getTitles((await search(query)).tracks)).toEqual([title]);
  });

  test.each([
    ['solvik', 'artists', 'Hanne Solvik'],
    ['dances', 'albums', 'Dances'],
  ])('for %s finds one of the %s', async (query, groupName, title) => {
    const { search } = await openServer(programName);

    expect(getTitles((await search(query))[groupName])).toEqual([title]);
  });

  test('lists no aggregate container as an album', async () => {
    const { search } = await openServer(programName);

    expect(getTitles((await search('solvik')).albums)).not.toContain(
      '- All Albums -',
    );
  });
});
