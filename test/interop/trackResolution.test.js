import { createHash } from 'crypto';
import fs from 'fs';
import path from 'path';
import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { connectServerLookup } from '../../src/library/resolution/createServerLookup';
import { resolveTrack } from '../../src/library/resolution/resolveTrack';
import { createPlaylist } from '../../src/playlists/playlistThunks';
import { createStore } from '../../src/store/createStore';
import { buildFlacFile } from '../fakes/buildFlacFile';
import { writeSilentFiles } from './support/audioFiles';
import { setUpTestNetwork } from './support/setUpTestNetwork';

const TEST_TIMEOUT_MS = 600000;
const TITLES = [
  ...['Allegro', 'Adagio', 'Allegro', 'R&B', 'BJÖRK', 'Études "Åse"'],
  ...['007', '100% Pure', '夜の階段', 'Finale'],
];

// Every album has the same titles and durations. A remaster also repeats the
// tags of its original, and an equal remaster even its file sizes.
const createAlbum = (albumNumber, directoryName, mastering) => ({
  albumNumber,
  album: `Album ${albumNumber}`,
  artist: albumNumber % 2 ? 'Ólafur & Söhne' : 'Kestrel Parade',
  directory: [directoryName, `Album ${albumNumber}`],
  mastering,
});
const createAlbums = (firstNumber, count, ...details) =>
  Array.from({ length: count }, (_, index) =>
    createAlbum(firstNumber + index, ...details),
  );
const ALBUMS = [
  ...createAlbums(10, 24, 'Originals', 'first'),
  ...createAlbums(10, 3, 'Remasters', 'a later and larger one'),
  ...createAlbums(13, 3, 'Equal remasters', 'equal'),
];

// These are saved from the server's album view, which merges the editions of an
// album, and the others by directory.
const ALBUM_VIEW_NUMBERS = [10, 11, 12, 20, 21, 22, 23, 24, 25, 26, 27];
const isSavedByTag = ({ albumNumber }) =>
  ALBUM_VIEW_NUMBERS.includes(albumNumber);

function writeAlbums(mediaDirectory) {
  for (const { album, artist, directory, mastering } of ALBUMS) {
    const albumDirectory = path.join(mediaDirectory, ...directory);
    fs.mkdirSync(albumDirectory, { recursive: true });
    TITLES.forEach((title, index) => {
      const tags = { title, artist, album, tracknumber: index + 1, mastering };
      fs.writeFileSync(
        path.join(albumDirectory, `${index + 1}.flac`),
        buildFlacFile({ tags, durationSec: 2 }),
      );
    });
  }
}

/** Adds files before, after and among the saved ones, which shifts their IDs. */
function addFiles(mediaDirectory) {
  const directories = [
    'Added',
    'Zulu',
    ...ALBUMS.map(({ directory }) => directory.join('/')),
  ];
  const tracks = directories.flatMap((directory, index) =>
    ['0 first', 'z last'].map(name => ({
      title: 'Allegro',
      album: `Added ${index}`,
      filePath: `${directory}/${name}.flac`,
    })),
  );
  writeSilentFiles(mediaDirectory, tracks);
}

describe.each([
  {
    programName: 'minidlna',
    albumsPath: ['Music', 'Album'],
    getDirectoriesPath: () => ['Music', 'Folders'],
  },
  {
    programName: 'gerbera',
    albumsPath: ['Audio', 'Albums'],
    getDirectoriesPath: mediaDirectory => [
      'PC Directory',
      ...mediaDirectory.split('/').slice(1),
    ],
  },
])('$programName', ({ programName, albumsPath, getDirectoriesPath }) => {
  const network = setUpTestNetwork({
    programs: [programName],
    prepareMedia: writeAlbums,
  });
  let platform;
  let store;

  beforeAll(() => {
    platform = createNodePlatform({ localAddress: network.address });
    store = createStore(platform);
    store.start();
  });
  afterAll(() => store.stop());

  const withServices = callback =>
    store.dispatch((dispatch, getState, services) => callback(services));

  async function listTracksToSave(server) {
    const lookup = await withServices(services =>
      connectServerLookup(server.udn, services),
    );
    const directoriesPath = getDirectoriesPath(network.mediaDirectory);
    const paths = ALBUMS.map(album =>
      isSavedByTag(album)
        ? [...albumsPath, album.album]
        : [...directoriesPath, ...album.directory],
    );
    const tracksById = new Map();
    for (const containerTitlePath of paths) {
      const tracks = await lookup.listTracksAtPath(containerTitlePath);
      tracks.forEach(track => tracksById.set(track.id, track));
    }
    return [...tracksById.values()];
  }

  /** Returns the hash of the file that each of `urls` serves. */
  async function downloadHashes(urls) {
    const hashes = [];
    for (const url of urls) {
      const { body } = await platform.http.request({
        url,
        timeoutMs: 5000,
        maxResponseBytes: 1e6,
      });
      hashes.push(createHash('sha256').update(body).digest('hex'));
    }
    return hashes;
  }

  test(
    'all 300 saved tracks resolve to their own file after a rebuild on another port',
    async () => {
      const server = network[programName];
      await store.dispatch(addDeviceByUrl(server.descriptionUrl));
      const { playlistId } = await store.dispatch(
        createPlaylist({ name: 'All', tracks: await listTracksToSave(server) }),
      );
      const listStoredTracks = async () => {
        const entries = await withServices(({ playlistRepository }) =>
          playlistRepository.listEntries({ playlistId }),
        );
        return entries.map(({ track }) => track);
      };
      const savedTracks = await listStoredTracks();
      const expectedHashes = await downloadHashes(
        savedTracks.map(({ uri }) => uri),
      );
      expect(new Set(expectedHashes).size).toBe(300);

      const oldPort = Number(new URL(server.descriptionUrl).port);
      await server.stop();
      addFiles(network.mediaDirectory);
      await server.rebuildDatabase({ port: oldPort + 7 });
      const staleHashes = await downloadHashes(
        savedTracks.map(({ uri }) =>
          uri.replace(`:${oldPort}/`, `:${oldPort + 7}/`),
        ),
      );
      const staleCount = staleHashes.filter(
        (hash, index) => hash !== expectedHashes[index],
      ).length;
      expect(staleCount).toBeGreaterThan(150);

      const statuses = new Set();
      for (const track of savedTracks) {
        statuses.add((await store.dispatch(resolveTrack(track))).status);
      }

      expect([...statuses]).toEqual(['resolved']);
      const relinkedUrls = (await listStoredTracks()).map(({ uri }) => uri);
      expect(await downloadHashes(relinkedUrls)).toEqual(expectedHashes);
    },
    TEST_TIMEOUT_MS,
  );
});
