import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { openListing } from '../../src/library/libraryThunks';
import { getObjectAt } from '../../src/library/listing/createContainerListing';
import { writeSilentFiles } from './support/audioFiles';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import {
  createTestPlatform,
  findContainer,
  startApp,
} from './support/startApp';

const getTitles = objects => objects.map(({ title }) => title);

describe('a 10,000-track MiniDLNA directory', () => {
  const SCREEN_ROW_COUNT = 100;
  const tracks = Array.from({ length: 10000 }, (_, index) => ({
    title: `Track ${10000 + index}`,
  }));
  const network = setUpTestNetwork({
    programs: ['minidlna'],
    prepareMedia: directory => writeSilentFiles(directory, tracks, 'Large'),
  });

  async function createListing() {
    const platform = createTestPlatform();
    const store = await startApp({ server: network.minidlna, platform });
    const container = await findContainer(network.minidlna, [
      'Browse Folders',
      'Large',
    ]);
    // Discovery has finished, including its Browse requests that probe for tag editing.
    const requestSpy = jest.spyOn(platform.http, 'request');
    const countBrowseRequests = () =>
      requestSpy.mock.calls.filter(([{ body }]) => body?.includes(':Browse '))
        .length;
    return {
      listing: store.dispatch(openListing(container)),
      countBrowseRequests,
    };
  }

  const waitForRows = (listing, firstIndex, rowCount) =>
    new Promise(resolve => {
      const unsubscribe = listing.subscribe(() => {
        const rows = Array.from({ length: rowCount }, (_, offset) =>
          getObjectAt(listing.getSnapshot(), firstIndex + offset),
        );
        if (!rows.includes(undefined)) {
          unsubscribe();
          resolve(rows);
        }
      });
      listing.setVisibleRange(firstIndex, firstIndex + rowCount - 1);
    });

  test('shows its first rows after one Browse request', async () => {
    const { listing, countBrowseRequests } = await createListing();
    listing.start();

    const rows = await waitForRows(listing, 0, 20);
    listing.stop();

    expect(getTitles(rows)).toEqual(getTitles(tracks.slice(0, 20)));
    expect(countBrowseRequests()).toBe(1);
  });

  test('lists every track when scrolled to the end', async () => {
    const { listing } = await createListing();
    listing.start();

    const rows = [];
    while (rows.length < tracks.length) {
      rows.push(...(await waitForRows(listing, rows.length, SCREEN_ROW_COUNT)));
    }
    listing.stop();

    expect(getTitles(rows)).toEqual(getTitles(tracks));
    expect(listing.getSnapshot().totalCount).toBe(tracks.length);
  });
});

describe('albums', () => {
  const UNUSUAL_TITLES = ['007', '1989', 'R&B <Live> "Björk" 日本'];
  // Neither title order nor track number alone gives the play order.
  const boxSet = [
    { title: 'Overture', discNumber: 1, trackNumber: 1 },
    { title: 'Aria', discNumber: 1, trackNumber: 2 },
    { title: 'Prelude', discNumber: 2, trackNumber: 1 },
    { title: 'Finale', discNumber: 2, trackNumber: 2 },
  ];
  const network = setUpTestNetwork({
    programs: ['minidlna', 'gerbera', 'rygelServer'],
    tracks: [
      ...UNUSUAL_TITLES.map((title, index) => ({
        title,
        album: 'Singles',
        trackNumber: index + 1,
      })),
      ...boxSet.map(track => ({ ...track, album: 'Box Set' })),
    ],
  });
  const ALBUM_PATHS = {
    minidlna: ['Music', 'Album'],
    gerbera: ['Audio', 'Albums'],
    rygelServer: ['Music', 'Album'],
  };

  async function listAlbumTitles(programName, album) {
    const server = network[programName];
    const store = await startApp({ server });
    const container = await findContainer(
      server,
      [...ALBUM_PATHS[programName], album],
      'album',
    );
    return getTitles(await store.dispatch(collectContainerTracks(container)));
  }

  test.each(Object.keys(ALBUM_PATHS))(
    'unusual titles arrive intact from %s',
    async programName => {
      expect(await listAlbumTitles(programName, 'Singles')).toEqual(
        UNUSUAL_TITLES,
      );
    },
  );

  // Gerbera 1.1 sends no disc number and ignores SortCriteria, so its disc order is unknown.
  test.each(['minidlna', 'rygelServer'])(
    'a two-disc set on %s is in disc order',
    async programName => {
      expect(await listAlbumTitles(programName, 'Box Set')).toEqual(
        getTitles(boxSet),
      );
    },
  );
});
