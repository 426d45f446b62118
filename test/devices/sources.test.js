import {
  selectActiveDevice,
  selectActiveDevicePreferences,
  selectActiveSource,
  selectCanContinuePlayback,
  selectSources,
} from '../../src/devices/deviceSelectors';
import { switchSource } from '../../src/devices/deviceThunks';
import { scanNetwork } from '../../src/devices/discoveryThunks';
import { selectPickerDevices } from '../../src/devices/pickerSelectors';
import { prepareForPlayback } from '../../src/devices/prepareForPlayback';
import {
  createFakeOpenHomeRenderer,
  createFakeUpnpAvCompanion,
} from '../fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import {
  advanceTime,
  POLL_MS,
  SCAN_MS,
  setUpDevices,
} from './support/setUpDevices';

const startApp = setUpDevices();

async function startWithDevice(device) {
  const app = await startApp([device]);
  await app.activate(device);
  return { app, device };
}

const startWithAmplifier = options =>
  startWithDevice(createFakeYamahaDevice(options));

const findSource = (app, type) =>
  app.select(selectSources).find(source => source.type === type);

describe('capabilities', () => {
  test('a plain renderer has only an output and volume', async () => {
    const { app } = await startWithDevice(createFakeRenderer());
    expect(app.select(selectActiveDevice).capabilities).toEqual([
      'output',
      'volume',
    ]);
  });

  test('a product with two renderers is listed once, with its queue', async () => {
    const player = createFakeOpenHomeRenderer();
    const app = await startApp([player]);
    app.network.addDevice(createFakeUpnpAvCompanion(player));
    await app.run(scanNetwork(), SCAN_MS);
    expect(app.select(selectPickerDevices)).toMatchObject([{ id: player.udn }]);
  });
});

describe('sources', () => {
  test('are the two network sources and the inputs of the device', async () => {
    const { app } = await startWithAmplifier();
    expect(app.select(selectSources).map(({ type }) => type)).toEqual([
      'networkServer',
      'phone',
      'usb',
      'streaming',
      'bluetooth',
      'analog',
    ]);
  });

  test('switching wakes the device', async () => {
    const { app, device } = await startWithAmplifier({ power: 'standby' });
    await app.run(switchSource(findSource(app, 'bluetooth')));
    expect(device.state).toMatchObject({ power: 'on', inputId: 'bluetooth' });
  });

  test('a refused switch keeps the old source', async () => {
    const { app, device } = await startWithAmplifier();
    device.overrideAction('main/setInput', { faultCode: 5 });
    await app.run(switchSource(findSource(app, 'bluetooth')));
    expect(app.select(selectActiveSource).type).toBe('networkServer');
  });

  test('an input chosen on the device shows at the next poll', async () => {
    const { app, device } = await startWithAmplifier();
    device.selectInput('phono');
    await advanceTime(POLL_MS);
    expect(app.select(selectActiveSource).name).toBe('Phono');
  });

  test('the last source survives a relaunch', async () => {
    const { app } = await startWithDevice(createFakeRenderer());
    await app.run(prepareForPlayback({ sourceType: 'phone' }));
    await app.relaunch();
    expect(app.select(selectActiveDevicePreferences).lastSourceId).toBe(
      'phone',
    );
    expect(app.select(selectActiveSource).type).toBe('phone');
  });
});

describe('prepareForPlayback', () => {
  test('wakes the device and selects the input of the track', async () => {
    const { app, device } = await startWithAmplifier({
      power: 'standby',
      inputId: 'phono',
    });
    await app.run(prepareForPlayback({ sourceType: 'networkServer' }));
    expect(device.state).toMatchObject({ power: 'on', inputId: 'server' });
  });

  test('wakes a device that went to standby since the last poll', async () => {
    const { app, device } = await startWithAmplifier();
    device.setPower('standby');
    await app.run(prepareForPlayback({ sourceType: 'networkServer' }));
    expect(device.state.power).toBe('on');
  });

  test('costs no request on a plain renderer', async () => {
    const { app, device } = await startWithDevice(createFakeRenderer());
    device.clearRequests();
    await app.run(prepareForPlayback({ sourceType: 'networkServer' }), 0);
    expect(device.requests).toEqual([]);
  });

  test('reports a device that refuses to wake', async () => {
    const { app, device } = await startWithAmplifier({ power: 'standby' });
    device.overrideAction('main/setPower', { faultCode: 5 });
    expect(await app.run(prepareForPlayback({ sourceType: 'usb' }))).toBe(
      false,
    );
    expect(app.getMessageTexts()).toHaveLength(1);
  });
});

test.each([
  [{ inputId: 'server' }, true],
  [{ inputId: 'server', power: 'standby' }, false],
  [{ inputId: 'phono' }, false],
])(
  'a server queue on a device with %j may continue: %s',
  async (options, expected) => {
    const { app } = await startWithAmplifier(options);
    expect(app.select(selectCanContinuePlayback, 'networkServer')).toBe(
      expected,
    );
  },
);
