import { createDemoNetwork } from '../../dev/demo/createDemoNetwork';
import { createDeviceControls } from '../../src/drivers/createDeviceControls';
import { createHttpServer } from '../../src/http/createHttpServer';
import { createUpnpClient } from '../../src/upnp/createUpnpClient';
import { createFakePlatform } from './fakePlatform';

const FIRST_PAGE = { objectId: '0', startingIndex: 0, requestedCount: 50 };

async function connectDemoDevice(key) {
  const { network, devices, media } = createDemoNetwork({
    archiveTrackCount: 0,
  });
  const platform = createFakePlatform({ network });
  const httpServer = createHttpServer(platform);
  const upnpClient = createUpnpClient({ ...platform, httpServer });
  const device = devices[key];
  const [description] = await upnpClient.getDescriptions(device.descriptionUrl);
  const { http } = platform;
  const result = await createDeviceControls({ description, upnpClient, http });
  return { device, devices, media, ...result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['livingRoom', 'networkAmp'],
  ['bedroom', 'compactSystem'],
  ['kitchen', 'cdSystem'],
  ['studio', 'cdAmp'],
  ['library', 'networkPlayer'],
])('the demo device %s reports modelClass=%s', async (key, expectedClass) => {
  expect((await connectDemoDevice(key)).modelClass).toBe(expectedClass);
});

describe('fake Yamaha device', () => {
  test('refuses a volume change in standby', async () => {
    const { controls } = await connectDemoDevice('kitchen');
    await expect(controls.volume.setLevel(10)).rejects.toMatchObject({
      code: 'refused',
    });
  });

  test('continues with the following USB track by itself', async () => {
    const { device, controls } = await connectDemoDevice('livingRoom');
    const root = await controls.usb.browse(FIRST_PAGE);
    const { objectId } = root.objects[1];
    const { objects } = await controls.usb.browse({ ...FIRST_PAGE, objectId });
    await controls.usb.output.loadTrack(objects[9]);
    await controls.usb.output.play();
    await jest.advanceTimersByTimeAsync(3600000);
    expect(device.getPlayedTitles()).toEqual([
      'Thin Air',
      'Descent by Headlamp',
    ]);
  });

  test('reports an open tray', async () => {
    const { device, controls } = await connectDemoDevice('studio');
    device.setTrayOpen(true);
    expect(await controls.cd.getMediaStatus()).toBe('trayOpen');
  });

  test('enters standby when its sleep timer expires', async () => {
    const { controls } = await connectDemoDevice('bedroom');
    await controls.sleepTimer.setMinutes(30);
    await jest.advanceTimersByTimeAsync(30 * 60000);
    expect(await controls.power.getPower()).toBe('standby');
  });

  test('stops streaming when another input is selected', async () => {
    const { device, media, controls } = await connectDemoDevice('bedroom');
    device.startStreaming(media.streamingTracks);
    await controls.inputs.selectInput('bluetooth');
    expect(device.history[0].endReason).toBe('interrupted');
  });
});

describe('fake OpenHome renderer', () => {
  test('plays its queue without a control point and skips a missing file', async () => {
    const { device, devices, controls } = await connectDemoDevice('diningRoom');
    const tracks = devices.musicServer.getTracks().slice(0, 3);
    const ids = tracks.map(track => device.otherController.insertTrack(track));
    devices.musicServer.removeTracks(({ title }) => title === tracks[1].title);
    await controls.deviceQueue.playEntry(ids[0]);
    await jest.advanceTimersByTimeAsync(3600000);
    expect(device.getPlayedTitles()).toEqual([
      tracks[0].title,
      tracks[2].title,
    ]);
  });

  test('lists entry IDs in playlist order', async () => {
    const { device, devices, controls } = await connectDemoDevice('diningRoom');
    const [track] = devices.musicServer.getTracks();
    const appendedId = device.otherController.insertTrack(track);
    const prependedId = device.otherController.insertTrack(track, 0);
    expect(await controls.deviceQueue.getEntryIds()).toEqual([
      prependedId,
      appendedId,
    ]);
  });
});
