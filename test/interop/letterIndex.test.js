import { isSortedByTitle } from '../../src/library/letterIndex/createLetterLocator';
import { openLetterLocator } from '../../src/library/libraryThunks';
import { PAGE_SIZE } from '../../src/library/paging/createPageStore';
import { loadSections } from '../../src/library/sections';
import { getServerRoot } from '../../src/library/sourceSelectors';
import { generateTracks } from '../fakes/mediaServer/tracks';
import { writeSilentFiles } from './support/audioFiles';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { startApp } from './support/startApp';

const IRREGULAR_NAMES = ['"Heroes"', '1989', '<Live>', 'eroica', 'Åse', 'R&B'];
const TRACKS = [
  ...generateTracks({ trackCount: 600, tracksPerAlbum: 3, albumsPerArtist: 1 }),
  ...IRREGULAR_NAMES.map(name => ({
    title: name,
    artist: name,
    album: name,
    trackNumber: 1,
  })),
].map((track, index) => ({
  ...track,
  filePath: `${index}/0${track.trackNumber} ${track.title}.flac`,
}));

const network = setUpTestNetwork({
  programs: ['minidlna'],
  prepareMedia: mediaDirectory => writeSilentFiles(mediaDirectory, TRACKS),
});

async function openSection(sectionLabel) {
  const server = network.minidlna;
  const { dispatch } = await startApp({ server });
  const root = getServerRoot({ id: server.udn, name: server.name });
  const sections = await dispatch(loadSections(root));
  const { container } = sections.find(({ label }) => label === sectionLabel);
  const loadPage = pageIndex =>
    dispatch((_, getState, { pageStore }) =>
      pageStore.loadPage(container, pageIndex),
    );
  const firstPage = await loadPage(0);

  async function findFirstTitle(letter) {
    const locator = dispatch(openLetterLocator(container, firstPage));
    const index = await locator.locateLetter(letter, {
      objectCount: firstPage.totalCount,
    });
    const { slots } = await loadPage(Math.floor(index / PAGE_SIZE));
    return slots[index % PAGE_SIZE].title;
  }
  return { firstPage, findFirstTitle };
}

describe.each([
  ['Album', 'album'],
  ['Artist', 'artist'],
  ['All Music', 'title'],
])('%s on MiniDLNA', (sectionLabel, tagName) => {
  test('has the A-Z index', async () => {
    const { firstPage } = await openSection(sectionLabel);

    expect(isSortedByTitle(firstPage, firstPage.totalCount)).toBe(true);
  });

  test.each(['C', 'M', 'Z'])(
    'jumps to the first title with %s',
    async letter => {
      const { findFirstTitle } = await openSection(sectionLabel);
      const [expectedTitle] = TRACKS.map(track => track[tagName])
        .filter(title => title.startsWith(letter))
        .sort();

      expect(await findFirstTitle(letter)).toBe(expectedTitle);
    },
  );
});
