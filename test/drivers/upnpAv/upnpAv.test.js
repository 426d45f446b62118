import { createDeviceControls } from '../../../src/drivers/createDeviceControls';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import {
  advanceWhile,
  connectFakeDevice,
  describeFakeDevice,
  listActionNames,
} from '../support/connectFakeDevice';
import { createTestTrack } from '../support/createTestTrack';

const FIRST_TRACK = createTestTrack();
const SECOND_TRACK = createTestTrack({
  objectId: '2',
  title: 'Second',
  uri: 'http://127.0.0.1/2.flac',
});

const connectRenderer = options =>
  connectFakeDevice(createFakeRenderer({ fetchesMedia: false, ...options }));

async function playTrack(output, track) {
  await output.loadTrack(track);
  await output.play();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('connection', () => {
  test('a plain renderer has only an output and volume', async () => {
    const context = await describeFakeDevice(createFakeRenderer());
    const { controls } = await createDeviceControls(context);
    expect(Object.keys(controls)).toEqual(['output', 'volume']);
  });

  test('rejects if the renderer goes offline, instead of losing controls', async () => {
    const context = await describeFakeDevice(createFakeRenderer());
    context.device.setBehavior('offline');
    await expect(
      advanceWhile(createDeviceControls(context), 5000),
    ).rejects.toHaveProperty('code');
  });

  test('assumes the common actions without a service description', async () => {
    const context = await describeFakeDevice(createFakeRenderer());
    context.description.services.AVTransport.descriptionUrl += '.missing';
    const { controls } = await createDeviceControls(context);
    expect(controls.output.seek).toBeDefined();
  });
});

describe('output', () => {
  test('plays on a renderer known to be stopped in two requests', async () => {
    const { device, output } = await connectRenderer();
    await output.getStatus();
    device.clearRequests();
    await playTrack(output, FIRST_TRACK);
    expect(listActionNames(device)).toEqual(['SetAVTransportURI', 'Play']);
  });

  test('reports the position and the metadata', async () => {
    const { output } = await connectRenderer();
    await playTrack(output, FIRST_TRACK);
    await jest.advanceTimersByTimeAsync(7000);
    expect(await output.getStatus()).toMatchObject({
      status: 'playing',
      uri: FIRST_TRACK.uri,
      positionSec: 7,
      durationSec: 60,
      track: { title: 'First' },
    });
  });

  test('stops before replacing a playing track', async () => {
    const { device, output } = await connectRenderer({
      requiresStopBeforeLoad: true,
    });
    await playTrack(output, FIRST_TRACK);
    await advanceWhile(playTrack(output, SECOND_TRACK), 1000);
    expect(device.getPlayedTitles()).toEqual(['First', 'Second']);
  });

  test('stops playback that another controller started since the last poll', async () => {
    const { device, output } = await connectRenderer({
      requiresStopBeforeLoad: true,
    });
    await output.getStatus();
    await device.otherController.playTrack(FIRST_TRACK);
    await playTrack(output, SECOND_TRACK);
    expect(device.getState().uri).toBe(SECOND_TRACK.uri);
  });

  test('waits until an acknowledged Stop takes effect', async () => {
    const { device, output } = await connectRenderer({ stopDelayMs: 800 });
    await playTrack(output, FIRST_TRACK);
    await advanceWhile(playTrack(output, SECOND_TRACK), 2000);
    expect(device.getState()).toMatchObject({
      transportState: 'PLAYING',
      uri: SECOND_TRACK.uri,
    });
  });

  test('sends no Stop during a transition', async () => {
    const { device, output } = await connectRenderer({ transitionMs: 500 });
    await playTrack(output, FIRST_TRACK);
    output.stop();
    await jest.advanceTimersByTimeAsync(400);
    expect(device.getActions('Stop')).toEqual([]);
  });

  test('tolerates a refused Play while playing', async () => {
    const { output } = await connectRenderer({
      faultsOnPlayWhilePlaying: true,
    });
    await playTrack(output, FIRST_TRACK);
    await expect(output.play()).resolves.toBeUndefined();
  });

  test('tolerates a refused Stop without media', async () => {
    const { output } = await connectRenderer({
      faultsOnStopWithoutMedia: true,
    });
    await expect(output.stop()).resolves.toBeUndefined();
  });

  test('does not resend a Play that timed out', async () => {
    const { device, output } = await connectRenderer();
    device.overrideAction('Play', { hangs: true });
    await advanceWhile(
      playTrack(output, FIRST_TRACK).catch(() => {}),
      60000,
    );
    expect(device.getActions('Play')).toHaveLength(1);
  });

  test('keeps the status when the metadata is malformed', async () => {
    const { output } = await connectRenderer({ metadataBehavior: 'malformed' });
    await playTrack(output, FIRST_TRACK);
    expect(await output.getStatus()).toMatchObject({
      status: 'playing',
      uri: FIRST_TRACK.uri,
    });
  });

  test('reports an unimplemented position as null', async () => {
    const { output } = await connectRenderer({
      positionFormat: 'notImplemented',
    });
    await playTrack(output, FIRST_TRACK);
    expect((await output.getStatus()).positionSec).toBeNull();
  });

  test('clears a preloaded track', async () => {
    const { output } = await connectRenderer();
    await playTrack(output, FIRST_TRACK);
    await output.preloadTrack(SECOND_TRACK);
    await output.preloadTrack(null);
    expect(await output.getNextUri()).toBeNull();
  });

  test('offers no preload without SetNextAVTransportURI', async () => {
    const { output } = await connectRenderer({ supportsNextUri: false });
    expect(output.preloadTrack).toBeUndefined();
  });
});

describe('while the renderer opens a stream', () => {
  const COMMANDS = {
    Play: output => output.play(),
    Seek: output => output.seek(30),
    Stop: output => output.stop(),
  };

  test.each([
    ['Stop', 'Play'],
    ['Stop', 'Seek'],
    ['Seek', 'Play'],
    ['Seek', 'Seek'],
  ])('%s is sent 250 ms after %s', async (secondAction, firstAction) => {
    const { device, output } = await connectRenderer();
    await playTrack(output, FIRST_TRACK);
    await jest.advanceTimersByTimeAsync(1000);
    await COMMANDS[firstAction](output);
    device.clearRequests();

    COMMANDS[secondAction](output);

    await jest.advanceTimersByTimeAsync(249);
    expect(device.getActions(secondAction)).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(device.getActions(secondAction)).toHaveLength(1);
  });
});

describe('rendering control', () => {
  test('scales the level to the declared range', async () => {
    const { device, volume } = await connectRenderer({
      volumeRange: { minimum: 0, maximum: 30, step: 1 },
    });
    await volume.setLevel(50);
    expect(device.getState().volume).toBe(15);
  });

  test('ignores a negative reading', async () => {
    const { volume } = await connectRenderer({ reportedVolume: -1 });
    expect((await volume.getVolume()).level).toBeNull();
  });

  test('ignores a zero read while muted', async () => {
    const { volume } = await connectRenderer({ resetsVolumeOnMute: true });
    await volume.setMuted(true);
    expect(await volume.getVolume()).toEqual({ level: null, isMuted: true });
  });

  test('writes and reads bass', async () => {
    const { tone } = await connectRenderer({
      toneRange: { minimum: -10, maximum: 10, step: 1 },
    });
    await tone.setBand('bass', 4);
    expect(await tone.getTone()).toEqual({ bass: 4, mid: null, treble: 0 });
  });
});
