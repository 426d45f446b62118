import { createFakeYamahaDevice } from '../../fakes/fakeYamahaDevice';
import { advanceWhile, connectFakeDevice } from '../support/connectFakeDevice';

const createRows = (prefix, length) =>
  Array.from({ length }, (_, index) => ({
    title: `${prefix} ${index}`,
    durationSec: 60,
  }));
const USB_STICK = [
  { title: 'Jazz', children: createRows('Jazz', 20) },
  { title: 'Folk', children: createRows('Folk', 3) },
];

const connectUsbDevice = options =>
  connectFakeDevice(
    createFakeYamahaDevice({ usbStick: USB_STICK, ...options }),
  );
const connectCdDevice = options =>
  connectFakeDevice(
    createFakeYamahaDevice({
      model: 'cdSystem',
      inputId: 'cd',
      disc: createRows('Movement', 3),
      ...options,
    }),
  );

async function browseObjects(control, objectId, range) {
  const page = await control.browse({
    objectId,
    startingIndex: 0,
    requestedCount: 50,
    ...range,
  });
  return page.objects;
}

async function playTrack({ output }, track) {
  await output.loadTrack(track);
  await output.play();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('USB', () => {
  test("lists a range that spans the device's pages", async () => {
    const { usb } = await connectUsbDevice();
    const tracks = await browseObjects(usb, '0/0', {
      startingIndex: 6,
      requestedCount: 4,
    });
    expect(tracks.map(track => track.title)).toEqual([
      'Jazz 6',
      'Jazz 7',
      'Jazz 8',
      'Jazz 9',
    ]);
  });

  test('recovers after another controller moves the cursor', async () => {
    const { device, usb } = await connectUsbDevice();
    await browseObjects(usb, '0/0');
    device.moveUsbCursor([1]);
    expect((await browseObjects(usb, '0/0'))[0].title).toBe('Jazz 0');
  });

  test('lists two directories requested at once', async () => {
    const { usb } = await connectUsbDevice();
    const lists = await Promise.all([
      browseObjects(usb, '0/0'),
      browseObjects(usb, '0/1'),
    ]);
    expect(lists.map(([track]) => track.title)).toEqual(['Jazz 0', 'Folk 0']);
  });

  test('rereads a list that still shows the previous layer', async () => {
    const { usb } = await connectUsbDevice({ staleUsbListCount: 2 });
    const [track] = await advanceWhile(browseObjects(usb, '0/1'), 1000);
    expect(track.title).toBe('Folk 0');
  });

  test('waits beyond the usual timeout for a listing', async () => {
    const { usb } = await connectUsbDevice({ usbListDelayMs: 29000 });
    expect(await advanceWhile(browseObjects(usb, '0'), 29000)).toHaveLength(2);
  });

  test('gives up on a listing after 30 seconds', async () => {
    const { usb } = await connectUsbDevice({ usbListDelayMs: 31000 });
    await expect(
      advanceWhile(browseObjects(usb, '0'), 31000),
    ).rejects.toMatchObject({ code: 'timeout' });
  });

  test('reports the URI of the browsed track while it plays', async () => {
    const { usb } = await connectUsbDevice();
    const tracks = await browseObjects(usb, '0/0');
    await playTrack(usb, tracks[9]);
    expect(await usb.output.getStatus()).toMatchObject({
      status: 'playing',
      uri: tracks[9].uri,
      track: { title: 'Jazz 9' },
    });
  });

  test('reports the next row when the device moves on', async () => {
    const { usb } = await connectUsbDevice();
    const tracks = await browseObjects(usb, '0/1');
    await playTrack(usb, tracks[0]);
    await usb.output.getStatus();
    await jest.advanceTimersByTimeAsync(61000);
    expect((await usb.output.getStatus()).uri).toBe(tracks[1].uri);
  });

  test('refuses a track of a stick that was replaced', async () => {
    const { device, usb } = await connectUsbDevice();
    const [track] = await browseObjects(usb, '0/0');
    device.insertUsbStick([{ title: 'Rock', children: createRows('Rock', 2) }]);
    await expect(playTrack(usb, track)).rejects.toMatchObject({
      code: 'refused',
    });
  });
});

describe('CD', () => {
  test('numbers the tracks', async () => {
    const { cd } = await connectCdDevice();
    expect((await browseObjects(cd, '0')).map(track => track.title)).toEqual([
      'Track 1',
      'Track 2',
      'Track 3',
    ]);
  });

  test('plays the selected track', async () => {
    const { device, cd } = await connectCdDevice();
    await playTrack(cd, (await browseObjects(cd, '0'))[1]);
    expect(device.getPlayedTitles()).toEqual(['Movement 1']);
  });

  test('resumes after a pause instead of restarting', async () => {
    const { cd } = await connectCdDevice();
    await playTrack(cd, (await browseObjects(cd, '0'))[0]);
    await jest.advanceTimersByTimeAsync(10000);
    await cd.output.pause();
    await cd.output.play();
    expect(await cd.output.getStatus()).toMatchObject({
      status: 'playing',
      positionSec: 10,
    });
  });

  test('reports an empty drive', async () => {
    const { cd } = await connectCdDevice({ disc: null });
    expect(await cd.getMediaStatus()).toBe('noMedia');
  });
});
