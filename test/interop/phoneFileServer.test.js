import { execFileSync } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { getSourceRoot } from '../../src/library/sourceRoot';
import { selectPlaybackStatus } from '../../src/playback/playbackSelectors';
import { seekTo } from '../../src/playback/playbackThunks';
import { playTracks } from '../../src/playback/queueThunks';
import { createPlaylist } from '../../src/playlists/playlistThunks';
import { playPlaylist } from '../../src/playlists/playPlaylist';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { findContainer, startApp } from './support/startApp';
import { waitUntil } from './support/waitUntil';

const FORMATS = ['FLAC', 'MP3', 'WAV'];
const SHORT_DURATION_SEC = 4;
const LONG_DURATION_SEC = 240;
const SEEK_REMAINDER_SEC = 4;
const QUEUE_TIMEOUT_MS = 60000;

const network = setUpTestNetwork({
  programs: ['minidlna', 'gmediarender', 'rygel'],
  tracks: [1, 2, 3].map(trackNumber => ({
    album: 'Server',
    title: `Server ${trackNumber}`,
    trackNumber,
    durationSec: SHORT_DURATION_SEC,
  })),
});

let musicDirectory;

/** Writes a tone in `format`. The MP3 and WAV files take `title` from their names. */
function writePhoneFile(format, title, durationSec) {
  const filePath = `${title}.flac`;
  network.addTracks([{ title, durationSec, filePath }], musicDirectory);
  const options = { cwd: musicDirectory };
  if (format !== 'FLAC') {
    execFileSync(
      'flac',
      ['-d', '-s', '--delete-input-file', filePath],
      options,
    );
  }
  if (format === 'MP3') {
    execFileSync(
      'lame',
      ['--quiet', '-f', `${title}.wav`, `${title}.mp3`],
      options,
    );
    fs.rmSync(path.join(musicDirectory, `${title}.wav`));
  }
}

beforeAll(() => {
  musicDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'faceplate-phone-'));
  for (const format of FORMATS) {
    writePhoneFile(format, `Short ${format}`, SHORT_DURATION_SEC);
    writePhoneFile(format, `Long ${format}`, LONG_DURATION_SEC);
  }
});

afterAll(() => fs.rmSync(musicDirectory, { recursive: true }));

describe.each(['gmediarender', 'rygel'])('phone files on %s', programName => {
  let renderer;
  let store;
  let phoneTracks;

  const findPhoneTrack = title =>
    phoneTracks.find(track => track.title === title);

  async function waitForEndOf(title) {
    await waitUntil(
      async () =>
        renderer.getPlayedTitles().includes(title) &&
        (await renderer.getState()).transportState === 'STOPPED',
      { timeoutMs: QUEUE_TIMEOUT_MS, description: `the end of "${title}"` },
    );
  }

  beforeEach(async () => {
    renderer = network[programName];
    await renderer.restart();
    renderer.clearPlayedTracks();
    store = await startApp({
      renderer,
      server: network.minidlna,
      platform: createNodePlatform({
        localAddress: network.address,
        musicDirectory,
      }),
    });
    const root = getSourceRoot({
      sourceType: 'phone',
      serverId: null,
      title: 'This phone',
    });
    phoneTracks = await store.dispatch(collectContainerTracks(root));
  });

  test.each(FORMATS)('a seek in %s skips the audio before it', async format => {
    const title = `Long ${format}`;
    await store.dispatch(playTracks({ tracks: [findPhoneTrack(title)] }));
    await waitUntil(
      () =>
        renderer.getPlayedTitles().includes(title) &&
        selectPlaybackStatus(store.getState()) === 'playing',
    );

    renderer.clearPlayedTracks();
    await store.dispatch(seekTo(LONG_DURATION_SEC - SEEK_REMAINDER_SEC));
    await waitForEndOf(title);

    const audibleSec = renderer
      .getPlayedTracks()
      .reduce((sum, { durationSec }) => sum + durationSec, 0);
    expect(audibleSec).toBeGreaterThan(SEEK_REMAINDER_SEC - 1);
    expect(audibleSec).toBeLessThan(SEEK_REMAINDER_SEC + 3);
  });

  test('a playlist that alternates server and phone tracks plays to the end', async () => {
    const album = await findContainer(
      network.minidlna,
      ['Music', 'Album', 'Server'],
      'album',
    );
    const serverTracks = await store.dispatch(collectContainerTracks(album));
    const tracks = FORMATS.flatMap((format, index) => [
      serverTracks[index],
      findPhoneTrack(`Short ${format}`),
    ]);
    const { playlistId } = await store.dispatch(
      createPlaylist({ name: 'Mixed', tracks }),
    );

    await store.dispatch(playPlaylist({ playlistId }));
    await waitForEndOf('Short WAV');

    expect(renderer.getPlayedTracks()).toMatchObject(
      tracks.map(({ title }) => ({
        title,
        durationSec: expect.closeTo(SHORT_DURATION_SEC, 0),
      })),
    );
  });
});
