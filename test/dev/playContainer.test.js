import { playContainer } from '../../dev/cli/playContainer';
import { activateDevice } from '../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { createContainer } from '../../src/lib/mediaObjects';
import { createStore } from '../../src/store/createStore';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { createAlbumTracks } from '../fakes/mediaServer/tracks';

const TRACKS = createAlbumTracks(['Ebb', 'Flood'], { durationSec: 3 });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

/** Plays `TRACKS` on `renderer` and resolves with `{records, error}`. */
async function playAlbum(renderer) {
  const network = createFakeNetwork({ latencyMs: 20 });
  const server = network.addDevice(createFakeMediaServer({ tracks: TRACKS }));
  network.addDevice(renderer);
  const store = createStore(createFakePlatform({ network }));
  store.start();
  const records = [];

  async function runCommand() {
    await store.dispatch(addDeviceByUrl(server.descriptionUrl));
    await store.dispatch(addDeviceByUrl(renderer.descriptionUrl));
    await store.dispatch(activateDevice(renderer.udn));
    const container = createContainer({
      sourceType: 'networkServer',
      serverId: server.udn,
      objectId: server.getObjectId(['Album', 'Test Album']),
    });
    await playContainer(store, container, record => records.push(record));
  }

  const [{ reason: error }] = await Promise.allSettled([
    runCommand(),
    jest.advanceTimersByTimeAsync(30000),
  ]);
  await store.stop();
  return { records, error };
}

test('wakes a device in standby and plays to the end', async () => {
  const result = await playAlbum(createFakeYamahaDevice({ power: 'standby' }));

  expect(result).toEqual({
    records: [
      { status: 'transitioning', title: 'Ebb' },
      { status: 'playing', title: 'Ebb' },
      { status: 'playing', title: 'Flood' },
      { status: 'stopped', title: 'Flood' },
    ],
  });
});

test('fails when the device refuses to wake', async () => {
  const renderer = createFakeYamahaDevice({ power: 'standby' });
  renderer.overrideAction('main/setPower', { faultCode: 5 });

  const { error } = await playAlbum(renderer);

  expect(error.message).toBe('Playback did not start');
});
