import {
  disconnectHeadphones,
  emitPlayerEvent,
  nativeTrackPlayer,
  player,
  resetPlayer,
} from './nativeStubs/trackPlayerStub';
import { DeviceEventEmitter } from 'react-native';
import { createAudioPlayer } from '../../src/platform/audio/createAudioPlayer';
import { flushPromises } from './nativeStubs/installNativeModule';

const createItem = name => ({
  url: `file:///music/${name}.flac`,
  title: name,
  artist: null,
  durationSec: 200,
});
const SESSION = {
  title: 'First',
  artist: 'Living room',
  album: null,
  artUrl: null,
  durationSec: 200,
  positionSec: 40,
  isPlaying: true,
};

let audioPlayer;

const getStatusName = async () => (await audioPlayer.getStatus()).status;
const getQueuedTitles = () => player.queue.map(track => track.title);

async function playItem() {
  await audioPlayer.load(createItem('First'));
  await audioPlayer.play();
}

async function changeAudioFocus(event) {
  emitPlayerEvent('remote-duck', event);
  await flushPromises();
}

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  resetPlayer();
  audioPlayer = createAudioPlayer('android');
});

describe('local playback', () => {
  test('starts no service before the first load', async () => {
    await audioPlayer.stop();
    await audioPlayer.getStatus();
    expect(player.isSetUp).toBe(false);
  });

  test('uses a native player that was set up before a reload', async () => {
    player.isSetUp = true;
    await playItem();
    expect(getQueuedTitles()).toEqual(['First']);
  });

  test('retries the setup after Android refused it', async () => {
    nativeTrackPlayer.setupPlayer.mockRejectedValueOnce(
      new Error('background'),
    );
    await expect(playItem()).rejects.toThrow('background');
    await playItem();
    expect(await getStatusName()).toBe('playing');
  });

  test('loads an item without starting it', async () => {
    await playItem();
    await audioPlayer.load(createItem('Second'));
    expect(await audioPlayer.getStatus()).toEqual({
      status: 'stopped',
      url: 'file:///music/Second.flac',
      positionSec: 0,
      durationSec: 200,
    });
  });

  test('applies calls in order without an await between them', async () => {
    audioPlayer.load(createItem('First'));
    audioPlayer.play();
    audioPlayer.pause();
    expect(await getStatusName()).toBe('paused');
  });

  test('replaces the preloaded item', async () => {
    await playItem();
    await audioPlayer.preload(createItem('Second'));
    await audioPlayer.preload(createItem('Third'));
    expect(getQueuedTitles()).toEqual(['First', 'Third']);
  });

  test('clears the preloaded item', async () => {
    await playItem();
    await audioPlayer.preload(createItem('Second'));
    await audioPlayer.preload(null);
    expect(getQueuedTitles()).toEqual(['First']);
  });

  test.each([
    ['buffering', 'transitioning'],
    ['ended', 'stopped'],
    ['error', 'error'],
  ])('reports the native state %s as %s', async (state, expectedStatus) => {
    await playItem();
    player.state = state;
    expect(await getStatusName()).toBe(expectedStatus);
  });

  test('restarts an item that has ended', async () => {
    await playItem();
    Object.assign(player, { state: 'ended', position: 200 });
    await audioPlayer.play();
    expect(player.position).toBe(0);
  });

  test('notifies a subscriber when the next item starts', async () => {
    const listener = jest.fn();
    await playItem();
    audioPlayer.subscribe(listener);
    emitPlayerEvent('playback-active-track-changed', { index: 1 });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('interruptions on Android', () => {
  test('pauses for a phone call and resumes after it', async () => {
    await playItem();
    await changeAudioFocus({ paused: true, permanent: false });
    expect(await getStatusName()).toBe('paused');
    await changeAudioFocus({ paused: false, permanent: false });
    expect(await getStatusName()).toBe('playing');
  });

  test('stays paused after a call that began while paused', async () => {
    await playItem();
    disconnectHeadphones();
    await changeAudioFocus({ paused: true, permanent: false });
    await changeAudioFocus({ paused: false, permanent: false });
    expect(await getStatusName()).toBe('paused');
  });

  test('stays paused after another app took over', async () => {
    await playItem();
    await changeAudioFocus({ paused: true, permanent: true });
    await changeAudioFocus({ paused: false, permanent: false });
    expect(await getStatusName()).toBe('paused');
  });
});

describe('remote session', () => {
  test('does not exist on iOS', () => {
    expect(createAudioPlayer('ios').remoteSession).toBeUndefined();
  });

  test("repeats silence at the renderer's position", async () => {
    await audioPlayer.remoteSession.show(SESSION);
    expect(player).toMatchObject({
      queue: [{ url: { uri: 'silence' } }],
      repeatMode: 1,
      position: 40,
      playWhenReady: true,
    });
  });

  test('shows the next title without reloading the silence', async () => {
    await audioPlayer.remoteSession.show(SESSION);
    const { queue } = player;
    await audioPlayer.remoteSession.show({ ...SESSION, title: 'Second' });
    expect(player.metadata.title).toBe('Second');
    expect(player.queue).toBe(queue);
  });

  test('keeps running during a phone call', async () => {
    await audioPlayer.remoteSession.show(SESSION);
    await changeAudioFocus({ paused: true, permanent: false });
    expect(player.playWhenReady).toBe(true);
  });

  test('keeps running when headphones disconnect', async () => {
    await audioPlayer.remoteSession.show(SESSION);
    disconnectHeadphones();
    await flushPromises();
    expect(player.playWhenReady).toBe(true);
  });

  test('does not appear as local playback', async () => {
    await audioPlayer.remoteSession.show(SESSION);
    expect(await audioPlayer.getStatus()).toMatchObject({
      status: 'stopped',
      url: null,
    });
  });

  test('empties the player when hidden', async () => {
    await audioPlayer.remoteSession.show(SESSION);
    await audioPlayer.remoteSession.hide();
    expect(player.queue).toEqual([]);
  });

  test('leaves local playback intact when hidden late', async () => {
    await audioPlayer.remoteSession.show(SESSION);
    await playItem();
    await audioPlayer.remoteSession.hide();
    expect(player).toMatchObject({
      queue: [{ title: 'First' }],
      repeatMode: 0,
    });
  });
});

test.each([
  ['remote-play', undefined, { type: 'play' }],
  ['remote-pause', undefined, { type: 'pause' }],
  ['remote-next', undefined, { type: 'next' }],
  ['remote-previous', undefined, { type: 'previous' }],
  ['remote-seek', { position: 12 }, { type: 'seek', positionSec: 12 }],
])('converts %s to a command', (eventName, event, expectedCommand) => {
  const listener = jest.fn();
  audioPlayer.subscribeToRemoteCommands(listener);
  emitPlayerEvent(eventName, event);
  expect(listener.mock.calls).toEqual([[expectedCommand]]);
});
