import {
  selectActiveDevice,
  selectConnectionStatus,
  selectMediaServers,
  selectVolume,
} from '../../src/devices/deviceSelectors';
import { activateDevice } from '../../src/devices/deviceThunks';
import { scanNetwork } from '../../src/devices/discoveryThunks';
import { selectPickerDevices } from '../../src/devices/pickerSelectors';
import { refreshDeviceStatus } from '../../src/devices/statusThunks';
import { setVolume } from '../../src/devices/volumeThunks';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { delayNextResponse } from './support/delayNextResponse';
import {
  advanceTime,
  POLL_MS,
  SCAN_MS,
  setUpRenderer,
} from './support/setUpDevices';

const startWithRenderer = setUpRenderer();

const connectServer = serverId => (dispatch, getState, services) =>
  services.deviceRegistry.connectServer(serverId);

describe('launch', () => {
  test('connects to the saved device without an SSDP answer', async () => {
    const { app } = await startWithRenderer();
    await app.relaunch(() => app.network.setMulticastBlocked(true));
    expect(app.select(selectConnectionStatus)).toBe('connected');
    expect(app.select(selectVolume).level).toBe(30);
  });

  test('sends no command to another device at the saved address', async () => {
    const { app, renderer } = await startWithRenderer();
    const otherDevice = createFakeRenderer({ name: 'Garage' });
    await app.relaunch(() => {
      app.network.removeDevice(renderer);
      app.network.addDevice(otherDevice, { address: renderer.address });
    });
    await app.run(setVolume(60), SCAN_MS * 2);
    expect(otherDevice.getActions('SetVolume')).toEqual([]);
    expect(app.select(selectConnectionStatus)).toBe('unreachable');
  });

  test('follows the saved device to a new address', async () => {
    const { app, renderer } = await startWithRenderer();
    await app.relaunch(() => renderer.restart({ address: '127.0.5.5' }));
    await advanceTime(500);
    expect(app.select(selectActiveDevice).ipAddress).toBe('127.0.5.5');
    expect(app.select(selectConnectionStatus)).toBe('connected');
  });

  test('starts without a device when the stored devices are corrupt', async () => {
    const { app } = await startWithRenderer();
    await app.relaunch(() =>
      app.platform.keyValueStore.set(
        'knownDevices',
        '{"version":1,"value":[{"id":7}]}',
      ),
    );
    expect(app.getActiveId()).toBeNull();
  });
});

describe('regenerated UDN', () => {
  test('rematches the only device with the saved name and model', async () => {
    const { app, renderer } = await startWithRenderer();
    await app.relaunch(() => renderer.restart({ udn: 'uuid:regenerated' }));
    await advanceTime(SCAN_MS + 500);
    expect(app.select(selectConnectionStatus)).toBe('connected');
    expect(app.select(selectPickerDevices)).toHaveLength(1);
  });

  test('does not choose between two devices with that name and model', async () => {
    const { app, renderer } = await startWithRenderer();
    await app.relaunch(() => {
      renderer.restart({ udn: 'uuid:first' });
      app.network.addDevice(
        createFakeRenderer({ name: 'Study', udn: 'uuid:second' }),
      );
    });
    await advanceTime(SCAN_MS + 500);
    expect(app.select(selectConnectionStatus)).toBe('unreachable');
  });

  test('lists a new device of the same name and model beside the saved device that still answers', async () => {
    const { app } = await startWithRenderer();
    app.network.addDevice(
      createFakeRenderer({ name: 'Study', udn: 'uuid:second' }),
    );
    await app.run(scanNetwork(), SCAN_MS);
    expect(app.select(selectPickerDevices)).toHaveLength(2);
  });

  test('a server keeps the ID that saved tracks refer to', async () => {
    const server = createFakeMediaServer({ name: 'NAS' });
    const savedId = server.udn;
    const { app } = await startWithRenderer({}, [server]);
    await app.relaunch(() => server.restart({ udn: 'uuid:regenerated' }));
    const description = await app.run(connectServer(savedId), SCAN_MS + 500);
    expect(description.udn).toBe(savedId);
    expect(app.select(selectMediaServers)).toHaveLength(1);
  });
});

describe('outage', () => {
  test('tolerates two failed polls', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.setBehavior('offline');
    await advanceTime(2 * POLL_MS + 100);
    expect(app.select(selectConnectionStatus)).toBe('connected');
  });

  test('is unreachable after three failed polls', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.setBehavior('offline');
    await advanceTime(3 * POLL_MS + 100);
    expect(app.select(selectConnectionStatus)).toBe('unreachable');
  });

  test('reconnects by itself', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.setBehavior('offline');
    await advanceTime(60000);
    renderer.setBehavior('normal');
    await advanceTime(3000);
    expect(app.select(selectConnectionStatus)).toBe('connected');
  });

  test('finds a device that restarted at another address', async () => {
    const { app, renderer } = await startWithRenderer();
    renderer.restart({ address: '127.0.5.5' });
    await advanceTime(4 * POLL_MS);
    await app.run(setVolume(12));
    expect(renderer.getState().volume).toBe(12);
  });

  test('notices on return to the app that another device has the address', async () => {
    const { app, renderer } = await startWithRenderer();
    const otherDevice = createFakeRenderer({ name: 'Garage' });
    app.platform.setAppState('background');
    app.network.removeDevice(renderer);
    app.network.addDevice(otherDevice, { address: renderer.address });
    app.platform.setAppState('active');
    await advanceTime(0);
    await app.run(setVolume(60));
    expect(otherDevice.getActions('SetVolume')).toEqual([]);
  });

  test('reconnects when Wi-Fi returns', async () => {
    const { app } = await startWithRenderer();
    app.platform.setWifiConnected(false);
    await advanceTime(1000);
    expect(app.select(selectConnectionStatus)).toBe('unreachable');
    app.platform.setWifiConnected(true);
    await advanceTime(0);
    expect(app.select(selectConnectionStatus)).toBe('connected');
  });

  test('connectServer does not scan again for a server that it just missed', async () => {
    const server = createFakeMediaServer();
    const { app } = await startWithRenderer({}, [server]);
    await app.run(scanNetwork(), SCAN_MS);
    await app.relaunch(() => server.setBehavior('offline'));
    await app.run(connectServer(server.udn), SCAN_MS);
    const searchCount = app.network.udp.searches.length;
    expect(await app.run(connectServer(server.udn), 0)).toBeNull();
    expect(app.network.udp.searches).toHaveLength(searchCount);
  });

  test('connectServer finds a moved server before the scan ends', async () => {
    const server = createFakeMediaServer();
    const { app } = await startWithRenderer({}, [server]);
    await app.run(scanNetwork(), SCAN_MS);
    await app.relaunch(() => server.restart({ address: '127.0.5.5' }));
    const description = await app.run(connectServer(server.udn), 500);
    expect(description.host).toBe('127.0.5.5');
  });
});

describe('late responses', () => {
  test('a slow reading does not replace a level set meanwhile', async () => {
    const { app, renderer } = await startWithRenderer({ dropsEvents: true });
    delayNextResponse(renderer, 'GetVolume', 2000);
    app.dispatch(refreshDeviceStatus());
    await app.run(setVolume(12), 2500);
    expect(app.select(selectVolume).level).toBe(12);
  });

  test('a slow reading does not reach the next device', async () => {
    const other = createFakeRenderer({ name: 'Kitchen', volume: 8 });
    const { app, renderer } = await startWithRenderer({}, [other]);
    delayNextResponse(renderer, 'GetVolume', 2000);
    app.dispatch(refreshDeviceStatus());
    await app.run(activateDevice(other.udn), 2500);
    expect(app.select(selectVolume).level).toBe(8);
  });
});
