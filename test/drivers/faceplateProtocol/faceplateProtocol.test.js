import { addRoomTuning } from '../../fakes/faceplateProtocol/addRoomTuning';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createUpnpService } from '../../fakes/upnp/upnpService';
import {
  createToolServer,
  DISC_TRACKS,
} from '../../serverTools/support/createToolServer';
import { connectFakeDevice } from '../support/connectFakeDevice';

const MEASUREMENT_MS = 10000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const connectTunableRenderer = () =>
  connectFakeDevice(
    addRoomTuning(createFakeRenderer(), {
      mode: 'corner',
      measurementMs: MEASUREMENT_MS,
    }),
  );

/** Connects to a server whose responses have `pattern` replaced. */
const connectFaultyServer = (pattern, replacement) =>
  connectFakeDevice(
    createToolServer(
      {},
      {
        transformResponse: response => ({
          ...response,
          body: response.body?.replace(pattern, replacement),
        }),
      },
    ),
  );

test('ignores a service of the same name from another vendor', async () => {
  const service = createUpnpService({
    name: 'RoomTuning',
    domain: 'example-com',
    actions: {},
  });
  const renderer = createFakeRenderer({ extraServices: [service] });

  expect((await connectFakeDevice(renderer)).roomTuning).toBeUndefined();
});

test.each([
  ['compactSystem', 'compactSystem'],
  ['toaster', 'networkPlayer'],
])('model class %s reads as %s', async (declaredClass, expectedClass) => {
  const renderer = createFakeRenderer({
    getDescriptionExtension: () =>
      `<fp:X_faceplateModelClass xmlns:fp="urn:faceplate-app:device-1-0">${declaredClass}</fp:X_faceplateModelClass>`,
  });

  expect((await connectFakeDevice(renderer)).modelClass).toBe(expectedClass);
});

test('a finished measurement sets the mode to measured', async () => {
  const { roomTuning } = await connectTunableRenderer();

  await roomTuning.startMeasurement();
  await jest.advanceTimersByTimeAsync(MEASUREMENT_MS);

  expect(await roomTuning.getStatus()).toEqual({
    mode: 'measured',
    hasMeasurement: true,
    measurement: { status: 'done', progressPercent: 100, failureCause: null },
  });
});

test('a failed measurement keeps the mode and names its cause', async () => {
  const { device, roomTuning } = await connectTunableRenderer();
  device.roomTuning.failNextMeasurement('noise');

  await roomTuning.startMeasurement();
  await jest.advanceTimersByTimeAsync(MEASUREMENT_MS);

  expect(await roomTuning.getStatus()).toMatchObject({
    mode: 'corner',
    measurement: { status: 'failed', failureCause: 'noise' },
  });
});

test('a mode change during a measurement is refused as busy', async () => {
  const { roomTuning } = await connectTunableRenderer();
  await roomTuning.startMeasurement();

  await expect(roomTuning.setMode('off')).rejects.toMatchObject({
    code: 'refused',
    reason: 'busy',
  });
});

test('disc titles with markup stay text', async () => {
  const title = 'R&B <live> "1975"';
  const disc = [{ ...DISC_TRACKS[0], title }];
  const { rip } = await connectFakeDevice(createToolServer({ disc }));

  expect((await rip.getDisc()).album.tracks[0].title).toBe(title);
});

test('an unlisted job status is an invalid response', async () => {
  const { jobs } = await connectFaultyServer('>idle<', '>paused<');

  await expect(jobs.getJob()).rejects.toMatchObject({
    code: 'invalidResponse',
  });
});

test('an import source of an unlisted type is left out', async () => {
  const controls = await connectFaultyServer('&gt;backup&lt;', '&gt;tape&lt;');

  expect(await controls.import.listSources()).toEqual([]);
});

test('storage of unknown capacity reads as null', async () => {
  const server = createToolServer({ totalBytes: 0 });
  const { serverSettings } = await connectFakeDevice(server);

  expect(await serverSettings.getStorage()).toBeNull();
});

test('a ready disc may have an empty Album', async () => {
  const { rip } = await connectFaultyServer(/<Album>.*<\/Album>/s, '<Album/>');

  expect(await rip.getDisc()).toMatchObject({ status: 'ready', album: null });
});

test('empty Sources is an empty list', async () => {
  const controls = await connectFaultyServer(
    /<Sources>.*<\/Sources>/s,
    '<Sources/>',
  );

  expect(await controls.import.listSources()).toEqual([]);
});
