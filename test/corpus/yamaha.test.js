import { connectYamaha } from '../../src/drivers/yamaha/connectYamaha';
import { parseFeatures } from '../../src/drivers/yamaha/parseFeatures';
import { parseDeviceDescriptions } from '../../src/upnp/deviceDescription';
import { createStubHttp } from '../upnp/support/createStubHttp';
import { hasCapture, listCaptures, readCapture } from './support/captures';

const UNSUPPORTED_RESPONSE = '{"response_code":3}';
const SUCCESS_RESPONSE = '{"response_code":0}';
const expected = JSON.parse(readCapture('makers/yxc/expected.json'));
const modelNames = listCaptures('makers/yxc').filter(name =>
  hasCapture(`makers/yxc/${name}/system_getFeatures.json`),
);

/** Connects the driver to a stub that replays the captures of `modelName`. */
async function connectModel(modelName) {
  const [description] = parseDeviceDescriptions(
    readCapture('makers/yxc/wx-030/description.xml'),
    'http://127.0.0.1:49154/description.xml',
  );
  const http = createStubHttp(({ url }) => {
    const [, group, method] = /\/YamahaExtendedControl\/v1\/(\w+)\/(\w+)/.exec(
      url,
    );
    const relativePath = `makers/yxc/${modelName}/${group}_${method}.json`;
    if (hasCapture(relativePath)) {
      return readCapture(relativePath);
    }
    return method.startsWith('set') ? SUCCESS_RESPONSE : UNSUPPORTED_RESPONSE;
  });
  return { ...(await connectYamaha({ description, http })), http };
}

async function readSentVolume({ controls, http }, level) {
  await controls.volume.setLevel(level);
  return Number(/volume=(\d+)/.exec(http.request.mock.lastCall[0].url)[1]);
}

function readToneRange(modelName) {
  const features = parseFeatures(
    JSON.parse(readCapture(`makers/yxc/${modelName}/system_getFeatures.json`)),
  );
  const range =
    features.getRange('equalizer') ?? features.getRange('tone_control');
  return range && [range.min, range.max];
}

test('every expected model has a capture', () => {
  expect(modelNames).toEqual(Object.keys(expected));
});

test.each(modelNames)('%s gives the expected capabilities', async modelName => {
  const connection = await connectModel(modelName);
  const { controls } = connection;
  expect({
    volumeRange: [
      await readSentVolume(connection, 0),
      await readSentVolume(connection, 100),
    ],
    toneBands: controls.tone?.bands ?? [],
    toneRange: readToneRange(modelName),
    hasUsb: Boolean(controls.usb),
    hasCd: Boolean(controls.cd),
    hasStreamingService: Boolean(controls.streaming),
    hasSleepTimer: Boolean(controls.sleepTimer),
    hasDisplayBrightness: Boolean(controls.settings.setBrightness),
    hasAutoOff: Boolean(controls.settings.setAutoOff),
  }).toEqual(expected[modelName]);
});

test.each([
  ['cd-nt670d', 'cdSystem'],
  ['isx-18d', 'compactSystem'],
  ['rx-v685', 'networkAmp'],
  ['wx-051', 'compactSystem'],
])('%s has modelClass=%s', async (modelName, expectedClass) => {
  expect((await connectModel(modelName)).modelClass).toBe(expectedClass);
});

test('reads a three-band equalizer', async () => {
  const { controls } = await connectModel('isx-18d');
  expect(await controls.tone.getTone()).toEqual({
    bass: 10,
    mid: 7,
    treble: 10,
  });
});

test('reads no mid band from a two-band tone control', async () => {
  const { controls } = await connectModel('rx-v685');
  expect(await controls.tone.getTone()).toEqual({
    bass: 0,
    mid: null,
    treble: 0,
  });
});

test('scales a volume of 121 out of 161', async () => {
  const { controls } = await connectModel('rx-v685');
  expect(await controls.volume.getVolume()).toEqual({
    level: 75,
    isMuted: false,
  });
});

test('reads the signal format', async () => {
  const { controls } = await connectModel('rx-v685');
  expect(await controls.format.getFormat()).toEqual({
    format: 'PCM',
    sampleRateHz: 48000,
    bitDepth: null,
  });
});

test('reads no format in standby', async () => {
  const { controls } = await connectModel('isx-18d');
  expect(await controls.format.getFormat()).toBeNull();
});

test('names inputs as the device does', async () => {
  const { controls } = await connectModel('ysp-1600');
  expect(await controls.inputs.listInputs()).toContainEqual(
    expect.objectContaining({ id: 'net_radio', name: 'Net Radio' }),
  );
});

test('reports an empty USB port', async () => {
  const { controls } = await connectModel('rx-v685');
  expect(await controls.usb.getMediaStatus()).toBe('noMedia');
});

test('reads standby', async () => {
  const { controls } = await connectModel('isx-18d');
  expect(await controls.power.getPower()).toBe('standby');
});

test('reads a sleep timer that is off', async () => {
  const { controls } = await connectModel('wx-051');
  expect(await controls.sleepTimer.getMinutes()).toBe(0);
});

test('reads auto-off and brightness', async () => {
  const { controls } = await connectModel('isx-18d');
  expect(await controls.settings.getSettings()).toMatchObject({
    isAutoOffEnabled: true,
    brightness: 1,
    brightnessRange: { min: -1, max: 2 },
  });
});
