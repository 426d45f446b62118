import { act, screen } from '@testing-library/react-native';
import { createNodeDatabase } from '../../../dev/database/createNodeDatabase';
import { selectQueueEntries } from '../../../src/playback/playbackSelectors';
import { clearQueue } from '../../../src/playback/queueThunks';
import { createPlaylist } from '../../../src/playlists/playlistThunks';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import { createFakeFiles } from '../../fakes/fakeFiles';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import {
  advanceTime,
  findByRole,
  findText,
  renderAppWithDevice,
  tap,
} from '../../support/renderApp';

const TITLES = ['Barley', 'Long Acre', 'Gleaning'];
const DURATION_SEC = 20;
const BACKGROUND_WARNING = /may stop while Faceplate is in the background/;

let network;
let platform;
let renderer;

async function playAlbumOn(deviceName) {
  const app = await renderAppWithDevice(platform, deviceName);
  await tap('This phone', /^Late Harvest/, /^Barley/);
  await advanceTime(1000);
  return app;
}

async function setAppState(appState) {
  act(() => platform.setAppState(appState));
  await advanceTime(500);
}

const getFileUrl = title => platform.files.getFileUrl(`/music/${title}.flac`);

beforeEach(() => {
  jest.useFakeTimers();
  network = createFakeNetwork();
  renderer = network.addDevice(createFakeRenderer({ name: 'Living room' }));
  const files = createFakeFiles({ os: 'ios' });
  TITLES.forEach((title, index) => {
    const tags = { title, album: 'Late Harvest', tracknumber: index + 1 };
    const contents = buildFlacFile({ tags, durationSec: DURATION_SEC });
    files.addFile(`/music/${title}.flac`, contents);
  });
  platform = createFakePlatform({ network, files, os: 'ios' });
});

afterEach(() => network.stop());

describe('on a renderer', () => {
  test('the renderer downloads the file from the phone', async () => {
    await playAlbumOn('Living room');
    const { uri, transportState } = renderer.getState();
    const { body } = await network.request({ url: uri });
    expect(transportState).toBe('PLAYING');
    expect(body.equals(platform.files.getFileBytes('/music/Barley.flac'))).toBe(
      true,
    );
  });

  test('a file is unreachable after the queue is cleared', async () => {
    const { dispatch } = await playAlbumOn('Living room');
    const { uri } = renderer.getState();
    await dispatch(clearQueue());
    expect((await network.request({ url: uri })).status).toBe(404);
  });

  test('a deleted file is skipped', async () => {
    await playAlbumOn('Living room');
    platform.files.removeFile('/music/Long Acre.flac');
    await tap('Next track');
    await advanceTime(3000);
    expect(renderer.getState()).toMatchObject({
      title: 'Gleaning',
      transportState: 'PLAYING',
    });
  });

  test('the queue continues after the phone gets a new address', async () => {
    await playAlbumOn('Living room');
    act(() => platform.setWifiAddress('127.0.9.9'));
    await advanceTime((DURATION_SEC + 3) * 1000);
    expect(renderer.getState()).toMatchObject({
      title: 'Long Acre',
      transportState: 'PLAYING',
      uri: expect.stringContaining('//127.0.9.9:'),
    });
  });

  test('starting playback says to keep the app open', async () => {
    await playAlbumOn('Living room');
    expect(
      await findText(/^Keep Faceplate open. Locking this phone/),
    ).toBeOnTheScreen();
  });

  test('the background warning is on screen when the user returns', async () => {
    await playAlbumOn('Living room');
    await advanceTime(5000);
    await setAppState('background');
    await advanceTime(30000);
    await setAppState('active');
    expect(await findText(BACKGROUND_WARNING)).toBeOnTheScreen();
  });

  test('the warning on Now Playing can be dismissed', async () => {
    await playAlbumOn('Living room');
    await tap(/^Now playing/);
    await findText('Keep Faceplate open');
    await tap('OK');
    expect(screen.queryByText('Keep Faceplate open')).toBeNull();
  });

  test('the playing URL works again on return from a suspension', async () => {
    await playAlbumOn('Living room');
    await setAppState('background');
    network.tcp.failListeners();
    await setAppState('active');
    const { status } = await network.request({ url: renderer.getState().uri });
    expect(status).toBe(200);
  });

  test('Resume continues a track that stopped in the background', async () => {
    await playAlbumOn('Living room');
    await tap(/^Now playing/);
    await advanceTime(5000);
    await setAppState('background');
    renderer.otherController.stop();
    await setAppState('active');
    await tap('Resume');
    await advanceTime(2000);
    expect(renderer.getState()).toMatchObject({
      title: 'Barley',
      transportState: 'PLAYING',
    });
    expect(renderer.getState().positionSec).toBeGreaterThan(5);
  });
});

describe('in a playlist', () => {
  test('a deleted file is marked as skipped', async () => {
    platform.database = createNodeDatabase();
    const { store, dispatch, navigate } = await playAlbumOn('Living room');
    const tracks = selectQueueEntries(store.getState()).map(
      ({ track }) => track,
    );
    await dispatch(createPlaylist({ name: 'Evening', tracks }));
    platform.files.removeFile('/music/Gleaning.flac');
    await navigate('Playlists');
    await tap(/^Evening/);
    expect(
      await findByRole('button', 'Gleaning, Not on this phone · Skipped'),
    ).toBeOnTheScreen();
  });
});

describe('on this phone', () => {
  test('an album plays to its end without Wi-Fi', async () => {
    platform.setWifiConnected(false);
    await playAlbumOn('This phone');
    await advanceTime(TITLES.length * DURATION_SEC * 1000);
    expect(platform.audioPlayer.playedUrls).toEqual(TITLES.map(getFileUrl));
  });

  test('a server track plays from its server', async () => {
    const server = network.addDevice(
      createFakeMediaServer({
        name: 'Attic',
        tracks: [{ title: 'Neap', album: 'Slack Tide' }],
      }),
    );
    await renderAppWithDevice(platform, 'This phone');
    await tap('Network server', /^Attic/, /^Slack Tide/, /^Neap/);
    expect(platform.audioPlayer.playedUrls).toEqual([
      server.getTrack('Neap').uri,
    ]);
  });

  test('Next on the lock screen advances the queue', async () => {
    await playAlbumOn('This phone');
    act(() => platform.audioPlayer.sendRemoteCommand({ type: 'next' }));
    expect(
      await findByRole('button', 'Now playing: Long Acre'),
    ).toBeOnTheScreen();
  });

  test('Play continues after a phone call paused the music', async () => {
    await playAlbumOn('This phone');
    await act(() => platform.audioPlayer.interruptAudio());
    await tap('Play');
    expect(await platform.audioPlayer.getStatus()).toMatchObject({
      status: 'playing',
      url: getFileUrl('Barley'),
    });
  });

  test('going to the background shows no warning', async () => {
    await playAlbumOn('This phone');
    await setAppState('background');
    expect(screen.queryByText(BACKGROUND_WARNING)).toBeNull();
  });
});
