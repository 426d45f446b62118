import { createTrack } from '../../../src/lib/mediaObjects';
import { resolveTrack } from '../../../src/library/resolution/resolveTrack';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import { createFakeFiles } from '../../fakes/fakeFiles';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import { startPlaylistApp } from '../../playlists/support/startPlaylistApp';

const TIDES = createAlbumTracks(['Ebb', 'Flood', 'Slack'], { album: 'Tides' });
const TIDES_PATH = ['Album', 'Tides'];

const createEditions = (firstFields, secondFields) => [
  { title: 'Ebb', directory: 'Original/CD1', ...firstFields },
  { title: 'Ebb', directory: 'Remaster/CD1', ...secondFields },
];
const ORIGINAL_PATH = ['Folder', 'Original', 'CD1'];
const isOriginal = track => track.directory === 'Original/CD1';

describe.each(['minidlna', 'gerbera'])('on a server like %s', profile => {
  async function setUp(tracks, containerTitlePath) {
    const app = await startPlaylistApp({ profile, tracks });
    const savedTracks = await app.browseTracks(containerTitlePath);
    const resolve = (track = savedTracks[0]) =>
      app.dispatch(resolveTrack(track));
    const getUri = predicate => app.server.getTracks().find(predicate).uri;
    return { ...app, savedTracks, resolve, getUri };
  }

  test('an unchanged track resolves to itself without listing anything', async () => {
    const { server, savedTracks, resolve } = await setUp(TIDES, TIDES_PATH);
    server.clearRequests();

    const resolution = await resolve();

    const browseFlags = server.getActions().map(({ args }) => args.BrowseFlag);
    expect(resolution).toEqual({ status: 'resolved', track: savedTracks[0] });
    expect(new Set(browseFlags)).toEqual(new Set(['BrowseMetadata']));
  });

  test('finds each track again after a rebuild', async () => {
    const { server, savedTracks, resolve } = await setUp(TIDES, TIDES_PATH);
    server.rebuildDatabase();

    for (const saved of savedTracks) {
      const { track } = await resolve(saved);
      expect(track.uri).toBe(server.getTrack(saved.title).uri);
    }
  });

  test('follows a server that restarted at another address', async () => {
    const { server, resolve } = await setUp(TIDES, TIDES_PATH);
    server.restart({ address: '127.0.0.77', port: 8300 });

    const { track } = await resolve();

    expect(track.uri).toContain('127.0.0.77:8300');
  });

  test.each([
    ['title', { title: 'Ebb Tide' }],
    ['artist and album', { artist: 'Ines Marlowe', album: 'Spring Tides' }],
  ])('keeps an object with a corrected %s', async (description, tags) => {
    const { server, resolve } = await setUp(TIDES, TIDES_PATH);
    server.updateTracks(track => track.title === 'Ebb', tags);

    expect(await resolve()).toMatchObject({ status: 'resolved', track: tags });
  });

  test.each([
    ['size', { sizeBytes: 100 }, { sizeBytes: 200 }],
    ['directory', {}, {}],
  ])(
    'tells editions apart that differ only in %s',
    async (_, first, second) => {
      const { server, resolve, getUri } = await setUp(
        createEditions(first, second),
        ORIGINAL_PATH,
      );
      server.rebuildDatabase();

      expect((await resolve()).track.uri).toBe(getUri(isOriginal));
    },
  );

  test('tells two movements named Allegro apart', async () => {
    const movements = createAlbumTracks(['Allegro', 'Allegro'], {
      album: 'Tides',
    });
    const { server, savedTracks, resolve, getUri } = await setUp(
      movements,
      TIDES_PATH,
    );
    server.rebuildDatabase();

    const { track } = await resolve(savedTracks[1]);

    expect(track.uri).toBe(getUri(({ trackNumber }) => trackNumber === 2));
  });

  test.each(['R&B', 'ÉTUDE "ÅSE"', '夜', '100% \\ *'])(
    'finds the title %s after a rebuild',
    async title => {
      const tracks = createAlbumTracks([title, 'Flood'], { album: 'Tides' });
      const { server, resolve } = await setUp(tracks, TIDES_PATH);
      server.rebuildDatabase();

      expect((await resolve()).track.uri).toBe(server.getTrack(title).uri);
    },
  );

  test('asks when only other recordings with the same tags remain', async () => {
    const tracks = [100, 200, 300].map(sizeBytes => ({
      title: 'Ebb',
      album: 'Tides',
      sizeBytes,
    }));
    const { server, savedTracks, resolve } = await setUp(tracks, TIDES_PATH);
    server.removeTracks(
      ({ sizeBytes }) => sizeBytes === savedTracks[0].sizeBytes,
    );
    server.rebuildDatabase();

    const { status, candidates } = await resolve();

    expect(status).toBe('ambiguous');
    expect(candidates).toHaveLength(2);
  });

  test('does not take a WAV edition of equal size from another directory', async () => {
    const wav = { mimeType: 'audio/wav' };
    const { server, resolve } = await setUp(
      createEditions(wav, wav),
      ORIGINAL_PATH,
    );
    server.removeTracks(isOriginal);
    server.rebuildDatabase();

    expect((await resolve()).status).toBe('ambiguous');
  });

  test('does not take a neighbor of equal size that inherited the ID', async () => {
    const { server, resolve } = await setUp(TIDES, TIDES_PATH);
    server.removeTracks(track => track.title === 'Ebb');
    server.rebuildDatabase();

    expect((await resolve()).status).not.toBe('resolved');
  });

  test('finds a track that was missing while the server scanned', async () => {
    const tracks = [{ ...TIDES[0], sizeBytes: 100 }, TIDES[1]];
    const { server, resolve } = await setUp(tracks, TIDES_PATH);
    server.removeTracks(track => track.title === 'Ebb');
    expect((await resolve()).status).toBe('notFound');

    server.addTracks([tracks[0]]);

    expect((await resolve()).status).toBe('resolved');
  });

  test.each(['offline', 'hang', 'fault'])(
    'reports a server with the behavior %s as offline',
    async behavior => {
      const { server, resolve } = await setUp(TIDES, TIDES_PATH);
      server.setBehavior(behavior);

      expect(await resolve()).toEqual({ status: 'offline' });
    },
  );
});

test('finds a file that moved to another directory through Search', async () => {
  const [original, moved] = createEditions();
  const app = await startPlaylistApp({ tracks: [original] });
  const [saved] = await app.browseTracks(ORIGINAL_PATH);
  app.server.removeTracks(isOriginal);
  app.server.addTracks([moved]);

  const { track } = await app.dispatch(resolveTrack(saved));

  expect(track.uri).toBe(app.server.getTrack('Ebb').uri);
});

test('finds a moved file on a server without Search when asked to look everywhere', async () => {
  const [original, moved] = createEditions();
  const app = await startPlaylistApp({
    profile: 'gerbera',
    tracks: [original],
  });
  const [saved] = await app.browseTracks(ORIGINAL_PATH);
  app.server.removeTracks(isOriginal);
  app.server.addTracks([moved]);

  const { track } = await app.dispatch(
    resolveTrack(saved, { isExhaustive: true }),
  );

  expect(track.containerTitlePath).toEqual(['Folder', 'Remaster', 'CD1']);
});

test('completes the path of a WAV track from an album in search results', async () => {
  const tracks = TIDES.map(track => ({ ...track, mimeType: 'audio/wav' }));
  const app = await startPlaylistApp({ tracks });
  const [track] = await app.browseTracks(TIDES_PATH);

  const resolution = await app.dispatch(
    resolveTrack({ ...track, containerTitlePath: ['Tides'] }),
  );

  expect(resolution).toEqual({ status: 'resolved', track });
});

test('says once how many tracks were relinked', async () => {
  const app = await startPlaylistApp({ tracks: TIDES });
  const savedTracks = await app.browseTracks(TIDES_PATH);
  app.server.rebuildDatabase();

  await Promise.all(
    savedTracks.map(track => app.dispatch(resolveTrack(track))),
  );
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getMessageTexts()).toEqual(['Found 3 moved tracks again']);
});

test.each(['usb', 'cd'])('a %s track resolves to itself', async sourceType => {
  const app = await startPlaylistApp();
  const track = createTrack({ sourceType, objectId: '1', title: 'Prelude' });

  expect(await app.dispatch(resolveTrack(track))).toEqual({
    status: 'resolved',
    track,
  });
});

describe('a phone track', () => {
  const FILE_PATH = '/music/Tides/01.flac';
  const FILE = buildFlacFile({ tags: { title: 'Ebb', artist: 'Ines' } });

  async function setUp() {
    const files = createFakeFiles({ initialFiles: { [FILE_PATH]: FILE } });
    const app = await startPlaylistApp({}, { files });
    const [saved] = await app.listPhoneTracks();
    return { files, saved, resolve: () => app.dispatch(resolveTrack(saved)) };
  }

  test('resolves to itself', async () => {
    const { saved, resolve } = await setUp();

    expect(await resolve()).toEqual({ status: 'resolved', track: saved });
  });

  test('follows its file to another directory', async () => {
    const { files, resolve } = await setUp();
    files.removeFile(FILE_PATH);
    files.addFile('/music/Sorted/Ebb.flac', FILE);

    expect((await resolve()).track.objectId).toBe('music/Sorted/Ebb.flac');
  });

  test('is not found once another song replaces its file', async () => {
    const { files, resolve } = await setUp();
    files.addFile(
      FILE_PATH,
      buildFlacFile({ tags: { title: 'Other' }, durationSec: 90 }),
    );

    expect(await resolve()).toEqual({ status: 'notFound' });
  });
});
