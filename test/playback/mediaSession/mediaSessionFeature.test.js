import { activateDevice } from '../../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import { PHONE_DEVICE_ID } from '../../../src/devices/phoneDevice';
import { HIDE_DELAY_MS_BY_STATUS } from '../../../src/playback/mediaSession/createRemoteSessionSync';
import { selectHasBackgroundSession } from '../../../src/playback/mediaSession/mediaSessionSlice';
import { clearQueue, playTracks } from '../../../src/playback/queueThunks';
import { createStore } from '../../../src/store/createStore';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';

const TITLES = ['First', 'Second', 'Third'];
const TRACK_DURATION_SEC = 60;
const TAGS = {
  artist: 'Nils',
  album: 'Tides',
  durationSec: TRACK_DURATION_SEC,
};
const QUEUE_DURATION_MS = TITLES.length * TRACK_DURATION_SEC * 1000;

let store;
let network;
let renderer;
let server;
let platform;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const getSession = () => platform.audioPlayer.getRemoteSessionState();

async function dispatchAndSettle(action) {
  store.dispatch(action);
  await advanceTime(2000);
}

async function sendCommand(command) {
  platform.audioPlayer.sendRemoteCommand(command);
  await advanceTime(2000);
}

async function startApp({ os = 'android', deviceId } = {}) {
  network = createFakeNetwork();
  renderer = network.addDevice(createFakeRenderer({ name: 'Living room' }));
  server = network.addDevice(
    createFakeMediaServer({
      name: 'Library',
      tracks: createAlbumTracks(TITLES, TAGS),
    }),
  );
  platform = createFakePlatform({ network, os });
  store = createStore(platform);
  store.start();
  await dispatchAndSettle(addDeviceByUrl(renderer.descriptionUrl));
  await dispatchAndSettle(addDeviceByUrl(server.descriptionUrl));
  await dispatchAndSettle(activateDevice(deviceId ?? renderer.udn));
}

function playAlbum() {
  return dispatchAndSettle(async (dispatch, getState, services) => {
    const description = await services.deviceRegistry.connectServer(server.udn);
    const { objects } = await services.upnpClient.browse(description, {
      objectId: server.getObjectId(['Album', TAGS.album]),
      startingIndex: 0,
      requestedCount: TITLES.length,
    });
    dispatch(playTracks({ tracks: objects }));
  });
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await store.stop();
  network.stop();
});

describe('a queue on a renderer', () => {
  beforeEach(async () => {
    await startApp();
    await playAlbum();
  });

  test('shows the track and the device', () => {
    expect(getSession()).toMatchObject({
      title: 'First',
      artist: 'Nils · Living room',
      durationSec: TRACK_DURATION_SEC,
      isPlaying: true,
    });
  });

  test('plays to its end in the background', async () => {
    platform.setAppState('background');
    await advanceTime(QUEUE_DURATION_MS);
    expect(renderer.getPlayedTitles()).toEqual(TITLES);
  });

  test('keeps the session across a track change', async () => {
    const hide = jest.spyOn(platform.audioPlayer.remoteSession, 'hide');
    await advanceTime(TRACK_DURATION_SEC * 1000 + 10000);
    expect(getSession().title).toBe('Second');
    expect(hide).not.toHaveBeenCalled();
  });

  test('ends the session after the last track', async () => {
    await advanceTime(
      QUEUE_DURATION_MS + HIDE_DELAY_MS_BY_STATUS.stopped + 10000,
    );
    expect(getSession()).toBeNull();
  });

  test('ends the session when the queue is cleared', async () => {
    await dispatchAndSettle(clearQueue());
    expect(getSession()).toBeNull();
  });

  test('ends the session when another controller takes over', async () => {
    renderer.otherController.playTrack(server.getTrack('Third'));
    await advanceTime(20000);
    expect(getSession()).toBeNull();
  });

  test('keeps the session through a short outage', async () => {
    renderer.setBehavior('offline');
    await advanceTime(HIDE_DELAY_MS_BY_STATUS.unknown / 2);
    expect(getSession()).not.toBeNull();
  });

  test('ends the session after a long outage', async () => {
    renderer.setBehavior('offline');
    await advanceTime(HIDE_DELAY_MS_BY_STATUS.unknown * 2);
    expect(getSession()).toBeNull();
  });

  test('pauses the renderer from the lock screen', async () => {
    await sendCommand({ type: 'pause' });
    expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
    expect(getSession().isPlaying).toBe(false);
  });

  test('resumes the renderer from the lock screen', async () => {
    await sendCommand({ type: 'pause' });
    await sendCommand({ type: 'play' });
    expect(renderer.getState().transportState).toBe('PLAYING');
  });

  test('does not resume on a second Pause', async () => {
    await sendCommand({ type: 'pause' });
    await sendCommand({ type: 'pause' });
    expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
  });

  test('skips from the lock screen', async () => {
    await sendCommand({ type: 'next' });
    expect(renderer.getState().title).toBe('Second');
  });

  test('seeks from the lock screen', async () => {
    await sendCommand({ type: 'seek', positionSec: 40 });
    expect(renderer.getState().positionSec).toBeGreaterThanOrEqual(40);
  });
});

describe('a queue on the phone', () => {
  beforeEach(async () => {
    await startApp({ deviceId: PHONE_DEVICE_ID });
    await playAlbum();
  });

  test('needs no remote session', async () => {
    expect((await platform.audioPlayer.getStatus()).status).toBe('playing');
    expect(getSession()).toBeNull();
  });

  test('skips from the lock screen', async () => {
    await sendCommand({ type: 'next' });
    expect(platform.audioPlayer.getLoadedItems().item.title).toBe('Second');
  });

  test('unloads the player when a renderer becomes active', async () => {
    await dispatchAndSettle(activateDevice(renderer.udn));
    expect(platform.audioPlayer.getLoadedItems().item).toBeNull();
  });
});

describe('selectHasBackgroundSession', () => {
  test.each([
    ['android', true],
    ['ios', false],
  ])('on %s is %s', async (os, expectedValue) => {
    await startApp({ os });
    expect(selectHasBackgroundSession(store.getState())).toBe(expectedValue);
  });

  test('is false while Android refuses the service', async () => {
    await startApp();
    jest
      .spyOn(platform.audioPlayer.remoteSession, 'show')
      .mockRejectedValue(
        new Error('android_cannot_setup_player_in_background'),
      );
    await playAlbum();
    expect(selectHasBackgroundSession(store.getState())).toBe(false);
  });
});
