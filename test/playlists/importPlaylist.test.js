import { Buffer } from 'buffer';
import { resolveTrack } from '../../src/library/resolution/resolveTrack';
import { exportPlaylist } from '../../src/playlists/exportThunks';
import { importPlaylist } from '../../src/playlists/import/importPlaylist';
import { chooseCandidate } from '../../src/playlists/snapshotThunks';
import { buildFlacFile } from '../fakes/buildFlacFile';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createServerTrack } from './support/playlistTracks';
import { startPlaylistApp } from './support/startPlaylistApp';

const TRACKS = [
  { title: 'Jóga', artist: 'Björk', album: 'Homogenic', durationSec: 305 },
  { title: 'Ebb', artist: 'Ines', album: 'Tides', durationSec: 200 },
  { title: 'Ebb', artist: 'Ines', album: 'Live in Oslo', durationSec: 260 },
  { title: '100% Pure', artist: 'R&B - Trio', album: 'Gold', durationSec: 90 },
  { title: '99 Steps', artist: 'Ines', album: 'Tides', durationSec: 120 },
];

const PARTLY_KNOWN_M3U =
  'Tides/Ebb.flac\n#EXTINF:305,Other - Jóga\nx.mp3\nJóga.flac';

const createPhoneFiles = () =>
  createFakeFiles({
    initialFiles: {
      '/music/Odile/track07.flac': buildFlacFile({
        tags: { title: 'Shutters', artist: 'Odile' },
      }),
    },
  });

async function importText(app, text, name = 'Road trip.m3u') {
  app.platform.files.setPickedFiles([{ name, bytes: Buffer.from(text) }]);
  const result = await app.dispatch(importPlaylist());
  const entries = result.playlistId
    ? await app.listStoredEntries(result.playlistId)
    : [];
  return { ...result, entries, tracks: entries.map(({ track }) => track) };
}

describe.each(['minidlna', 'gerbera'])('on a server like %s', profile => {
  const startApp = () => startPlaylistApp({ profile, tracks: TRACKS });

  test.each([
    ['a Windows path', 'C:\\Music\\Björk\\Homogenic\\02 Jóga.flac', 0],
    ['a network share', '\\\\nas\\music\\Björk\\Homogenic\\02. Jóga.flac', 0],
    ['a quoted path', '"D:\\Music\\Björk - Jóga.mp3"', 0],
    ['a relative path', '../Homogenic/1-02 Jóga.flac', 0],
    ['a bare file name', 'Jóga.flac', 0],
    ['percent-encoding', 'file:///home/me/Bj%C3%B6rk/02%20J%C3%B3ga.flac', 0],
    ['decomposed accents', 'Björk/02 Jóga.flac'.normalize('NFD'), 0],
    ['a literal percent sign', 'Gold/03_100%_Pure.flac', 3],
    ['a title that starts with a number', 'Tides/99 Steps.flac', 4],
    ['a label', '#EXTINF:305,Björk - Jóga\nF00/ABCD.mp3', 0],
    ['a dash in the artist', '#EXTINF:90,R&B - Trio - 100% Pure\nx.mp3', 3],
    ['a duration that names the edition', '#EXTINF:260,Ines - Ebb\nx.mp3', 2],
    ['a directory that names the edition', 'Ines - Tides (2020)/01 Ebb.mp3', 1],
  ])('matches an entry with %s', async (description, text, trackIndex) => {
    const { tracks, problems } = await importText(await startApp(), text);

    expect(problems).toEqual([]);
    expect(tracks).toMatchObject([TRACKS[trackIndex]]);
  });

  test('matches a bare URL of the server', async () => {
    const app = await startApp();

    const { tracks } = await importText(app, app.server.getTrack('Jóga').uri);

    expect(tracks).toMatchObject([TRACKS[0]]);
  });

  test('trusts the label over a URL that now serves another song', async () => {
    const app = await startApp();
    const staleUrl = app.server.getTrack('99 Steps').uri;

    const { tracks } = await importText(
      app,
      `#EXTINF:-1,Björk - Jóga\n${staleUrl}`,
    );

    expect(tracks).toMatchObject([TRACKS[0]]);
  });

  test('leaves the choice between studio and live to the user', async () => {
    const app = await startApp();

    const { tracks, problems } = await importText(app, 'Ines - Ebb.mp3');

    expect(problems).toMatchObject([{ status: 'ambiguous', isKept: true }]);
    const { candidates } = await app.dispatch(
      resolveTrack(tracks[0], { isExhaustive: true }),
    );
    expect(candidates.map(({ album }) => album).sort()).toEqual([
      'Live in Oslo',
      'Tides',
    ]);
  });

  test('does not take a title from another album without asking', async () => {
    const { problems } = await importText(
      await startApp(),
      'Someone/Else/Jóga.mp3',
    );

    expect(problems).toMatchObject([{ status: 'ambiguous' }]);
  });

  test.each([
    ['a directory below the artist', 'Björk/Live in Oslo/03 Jóga.flac'],
    ['#EXTALB', '#EXTALB:Live in Oslo\n#EXTINF:-1,Björk - Jóga\nx.mp3'],
  ])('asks when %s names another album', async (description, text) => {
    const { problems } = await importText(await startApp(), text);

    expect(problems).toMatchObject([{ status: 'ambiguous' }]);
  });

  test('keeps the order of the tracks around one that was not found', async () => {
    const { tracks } = await importText(await startApp(), PARTLY_KNOWN_M3U);

    expect(tracks).toMatchObject([TRACKS[1], TRACKS[0]]);
  });

  test('lists what was not found', async () => {
    const { problems } = await importText(await startApp(), PARTLY_KNOWN_M3U);

    expect(problems).toEqual([
      {
        lineNumber: 3,
        text: 'Other - Jóga',
        status: 'notFound',
        isKept: false,
      },
    ]);
  });
});

test('a choice for one undecided entry leaves another of that title undecided', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });
  const { playlistId, tracks } = await importText(app, 'Ebb.mp3\nEbb.flac');
  const { candidates } = await app.dispatch(resolveTrack(tracks[0]));

  await app.dispatch(
    chooseCandidate({ previousTrack: tracks[0], track: candidates[0] }),
  );

  expect(await app.listStoredEntries(playlistId)).toMatchObject([
    { resolutionStatus: 'resolved', track: candidates[0] },
    { resolutionStatus: 'ambiguous' },
  ]);
});

test('names the playlist after its file', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });

  const { name } = await importText(app, 'Jóga.flac', 'Road trip.m3u');

  expect(name).toBe('Road trip');
});

test('matches a phone file by its path', async () => {
  const app = await startPlaylistApp({}, { files: createPhoneFiles() });

  const { tracks } = await importText(
    app,
    '/storage/emulated/0/Music/Odile/track07.flac',
  );

  expect(tracks).toMatchObject([{ sourceType: 'phone', title: 'Shutters' }]);
});

test('makes no playlist when nothing is found', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });

  await importText(app, 'Unknown.mp3');

  expect(await app.listStoredPlaylists()).toEqual([]);
});

test('names a server that could not be searched', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });
  app.server.setBehavior('offline');

  const { offlineServerNames } = await importText(app, 'Jóga.flac');

  expect(offlineServerNames).toEqual(['Attic server']);
});

test('never requests a URL on an unknown host', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });

  await importText(
    app,
    '#EXTINF:1,A - B\nhttp://127.9.9.9/a.mp3\nhttp://127.9.9.9/7',
  );

  const urls = app.platform.http.requests.map(({ url }) => url);
  expect(urls.filter(url => !url.startsWith(app.server.baseUrl))).toEqual([]);
});

test('stores no URL on an unknown host from a snapshot', async () => {
  const app = await startPlaylistApp();
  const foreignUrl = 'http://127.9.9.9/a';
  const snapshot = createServerTrack('A', {
    serverId: app.server.udn,
    uri: foreignUrl,
    artUrl: foreignUrl,
    resources: [{ uri: foreignUrl }],
  });

  const { tracks } = await importText(
    app,
    `#FACEPLATE-TRACK:${JSON.stringify(snapshot)}\na`,
  );

  expect(tracks).toMatchObject([{ title: 'A' }]);
  expect(JSON.stringify(tracks)).not.toContain(foreignUrl);
});

test('a file in another encoding changes nothing', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });

  const { errorText } = await importText(
    app,
    Buffer.from('Ebb.flac\nJóga.flac', 'latin1'),
  );

  expect(errorText).toContain('UTF-8');
  expect(await app.listStoredPlaylists()).toEqual([]);
});

test('a cancelled import starts no search for the entries ahead', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });
  const controller = new AbortController();
  app.platform.files.setPickedFiles([
    { name: 'a.m3u', bytes: 'Jóga.flac\n'.repeat(4) },
  ]);
  const { request } = app.platform.http;
  app.platform.http.request = options => {
    if (options.body?.includes(':Search ')) {
      controller.abort();
    }
    return request(options);
  };

  await app.dispatch(importPlaylist({ signal: controller.signal }));

  expect(app.server.getActions('Search')).toHaveLength(1);
});

test('a cancelled import changes nothing', async () => {
  const app = await startPlaylistApp({ tracks: TRACKS });
  const controller = new AbortController();
  app.platform.files.setPickedFiles([
    { name: 'a.m3u', bytes: 'Jóga.flac\nJóga.flac' },
  ]);
  const onProgress = ({ completedCount }) =>
    completedCount && controller.abort();

  await app.dispatch(importPlaylist({ signal: controller.signal, onProgress }));

  expect(await app.listStoredPlaylists()).toEqual([]);
});

describe('our own export on another phone', () => {
  async function exportMixedPlaylist() {
    const app = await startPlaylistApp(
      { tracks: TRACKS },
      { files: createPhoneFiles() },
    );
    const [serverTrack] = await app.browseTracks(['Album', 'Homogenic']);
    const tracks = [serverTrack, ...(await app.listPhoneTracks()), serverTrack];
    await app.dispatch(
      exportPlaylist(await app.createOpenPlaylist(tracks, 'AC/DC: best')),
    );
    return { tracks, file: app.platform.sharing.sharedFiles[0] };
  }

  test('has a file name without reserved characters', async () => {
    const { file } = await exportMixedPlaylist();

    expect(file.fileName).toBe('AC DC best.m3u8');
  });

  test('imports whole', async () => {
    const { tracks, file } = await exportMixedPlaylist();
    const otherApp = await startPlaylistApp(
      { tracks: TRACKS },
      { files: createPhoneFiles() },
    );

    const result = await importText(otherApp, file.text, file.fileName);

    expect(result).toMatchObject({ name: 'AC/DC: best', tracks, problems: [] });
  });

  test('keeps the tracks whose sources that phone lacks', async () => {
    const { file } = await exportMixedPlaylist();
    const otherApp = await startPlaylistApp({ name: 'Another server' });

    const { tracks, problems } = await importText(otherApp, file.text);

    expect(tracks.map(({ title }) => title)).toEqual([
      'Jóga',
      'Shutters',
      'Jóga',
    ]);
    expect(problems).toMatchObject([
      { text: 'Odile - Shutters', isKept: true },
    ]);
  });
});
