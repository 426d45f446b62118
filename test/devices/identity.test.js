import {
  selectActiveDevice,
  selectConnectionStatus,
  selectMediaServers,
  selectScanStatus,
} from '../../src/devices/deviceSelectors';
import { addDeviceByUrl, scanNetwork } from '../../src/devices/discoveryThunks';
import { selectPickerDevices } from '../../src/devices/pickerSelectors';
import { setVolume } from '../../src/devices/volumeThunks';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import {
  advanceTime,
  POLL_MS,
  SCAN_MS,
  setUpRenderer,
} from './support/setUpDevices';

const startWithRenderer = setUpRenderer();

describe('another device at the same address', () => {
  function replaceDevice({ network }, renderer) {
    const replacement = createFakeRenderer({ name: 'Garage' });
    network.removeDevice(renderer);
    return network.addDevice(replacement, { address: renderer.address });
  }

  test('receives no command while the scan waits for the permission check', async () => {
    const { app, renderer } = await startWithRenderer();
    app.platform.setAppState('background');
    const replacement = replaceDevice(app, renderer);
    app.platform.network.requestLocalNetworkPermission = () =>
      new Promise(() => {});
    app.platform.setAppState('active');
    await app.run(setVolume(60));
    expect(replacement.getActions()).toEqual([]);
  });

  test('receives no command after one failed poll', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.setBehavior('offline');
    await advanceTime(POLL_MS + 100);
    const replacement = replaceDevice(app, renderer);
    await app.run(setVolume(60));
    expect(replacement.getActions('SetVolume')).toEqual([]);
    expect(app.select(selectConnectionStatus)).toBe('unreachable');
  });
});

test('the same device receives commands after one failed poll', async () => {
  const { app, renderer } = await startWithRenderer();
  renderer.setBehavior('offline');
  await advanceTime(POLL_MS + 100);
  renderer.setBehavior('normal');
  await app.run(setVolume(12));
  expect(renderer.getState().volume).toBe(12);
});

test('adding a device of the same name and model by address keeps the active one', async () => {
  const { app, renderer } = await startWithRenderer();
  const second = app.network.addDevice(
    createFakeRenderer({ name: 'Study', udn: 'uuid:second' }),
  );
  await app.run(addDeviceByUrl(second.descriptionUrl));
  expect(app.select(selectActiveDevice).ipAddress).toBe(renderer.address);
});

test.each(['phone', '__proto__', 'constructor'])(
  'a device with the reserved UDN %s is ignored',
  async udn => {
    const { app } = await startWithRenderer();
    app.network.addDevice(createFakeRenderer({ name: 'Broken', udn }));
    await app.run(scanNetwork(), SCAN_MS + 500);
    expect(app.select(selectScanStatus)).toBe('finished');
    expect(app.select(selectPickerDevices)).toMatchObject([{ name: 'Study' }]);
  },
);

describe('a name changed on the device appears at the next scan', () => {
  test('for a renderer', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.setOptions({ name: 'Office' });
    await app.run(scanNetwork(), SCAN_MS + 500);
    expect(app.select(selectActiveDevice).name).toBe('Office');
  });

  test('for a server', async () => {
    const server = createFakeMediaServer({ name: 'NAS' });
    const { app } = await startWithRenderer({}, [server]);
    server.setOptions({ name: 'Attic' });
    await app.run(scanNetwork(), SCAN_MS + 500);
    expect(app.select(selectMediaServers)).toMatchObject([{ name: 'Attic' }]);
  });
});
