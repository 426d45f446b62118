import {
  selectMediaServers,
  selectScanStatus,
} from '../../src/devices/deviceSelectors';
import {
  addDeviceByAddress,
  scanNetwork,
} from '../../src/devices/discoveryThunks';
import { selectPickerDevices } from '../../src/devices/pickerSelectors';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { advanceTime, SCAN_MS, setUpDevices } from './support/setUpDevices';

const startApp = setUpDevices();

const getListedNames = app =>
  app.select(selectPickerDevices).map(({ name }) => name);

const createRenderers = count =>
  Array.from({ length: count }, (_, index) =>
    createFakeRenderer({ name: `Room ${index}` }),
  );

describe('scan', () => {
  test('lists a device before a slower one has answered', async () => {
    const app = await startApp([
      createFakeRenderer({ name: 'Fast' }),
      createFakeRenderer({ name: 'Slow', searchDelayMs: 4000 }),
    ]);
    app.dispatch(scanNetwork());
    await advanceTime(500);
    expect(getListedNames(app)).toEqual(['Fast']);
  });

  test('a device that hangs does not hide the others', async () => {
    const broken = createFakeRenderer({ name: 'Broken' });
    broken.setBehavior('hang');
    const app = await startApp([broken, createFakeRenderer({ name: 'Study' })]);
    await app.run(scanNetwork(), SCAN_MS);
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('a plain media server is a server and not a picker entry', async () => {
    const app = await startApp([createFakeMediaServer({ name: 'NAS' })]);
    await app.run(scanNetwork(), SCAN_MS);
    expect(app.select(selectMediaServers)).toMatchObject([
      { name: 'NAS', online: true },
    ]);
    expect(getListedNames(app)).toEqual([]);
  });

  test('sends no search when the permission is denied', async () => {
    const app = await startApp([], { localNetworkPermission: 'denied' });
    await app.run(scanNetwork());
    expect(app.select(selectScanStatus)).toBe('denied');
    expect(app.network.udp.searches).toEqual([]);
  });

  test('scans on return from the settings that granted the permission', async () => {
    const app = await startApp([createFakeRenderer({ name: 'Study' })], {
      localNetworkPermission: 'denied',
    });
    await app.run(scanNetwork());
    app.platform.setAppState('background');
    app.platform.setLocalNetworkPermission('granted');
    app.platform.setAppState('active');
    await advanceTime(500);
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('scans when Wi-Fi comes on', async () => {
    const app = await startApp([createFakeRenderer({ name: 'Study' })], {
      isWifiConnected: false,
    });
    app.platform.setWifiConnected(true);
    await advanceTime(500);
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('keeps a known device that ignores the search', async () => {
    const renderer = createFakeRenderer({ name: 'Study' });
    const app = await startApp([renderer]);
    await app.run(scanNetwork(), SCAN_MS);
    await app.relaunch(() => renderer.setOptions({ answersSearch: false }));
    await app.run(scanNetwork(), SCAN_MS);
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('drops a device that has left the network', async () => {
    const renderer = createFakeRenderer();
    const app = await startApp([renderer]);
    await app.run(scanNetwork(), SCAN_MS);
    renderer.setBehavior('offline');
    await app.run(scanNetwork(), SCAN_MS);
    expect(getListedNames(app)).toEqual([]);
  });

  test('an offline server keeps its name after a relaunch', async () => {
    const server = createFakeMediaServer({ name: 'NAS' });
    const app = await startApp([server]);
    await app.run(scanNetwork(), SCAN_MS);
    await app.relaunch(() => server.setBehavior('offline'));
    await app.run(scanNetwork(), SCAN_MS);
    expect(app.select(selectMediaServers)).toMatchObject([
      { name: 'NAS', online: false },
    ]);
  });
});

describe('device limit', () => {
  test('lists 256 devices without a message', async () => {
    const app = await startApp(createRenderers(256));
    await app.run(scanNetwork(), SCAN_MS);
    expect(getListedNames(app)).toHaveLength(256);
    expect(app.getMessageTexts()).toEqual([]);
  });

  test('leaves out the 257th device and says so', async () => {
    const app = await startApp(createRenderers(257));
    await app.run(scanNetwork(), SCAN_MS);
    expect(getListedNames(app)).toHaveLength(256);
    expect(app.getMessageTexts()).toEqual([expect.stringContaining('256')]);
  });

  test('a new device replaces a stored one that is gone', async () => {
    const renderers = createRenderers(256);
    const app = await startApp(renderers);
    await app.run(scanNetwork(), SCAN_MS);
    await app.relaunch(() => app.network.removeDevice(renderers[0]));
    app.network.addDevice(
      createFakeRenderer({ name: 'New', searchDelayMs: 900 }),
    );
    await app.run(scanNetwork(), SCAN_MS);
    expect(getListedNames(app)).toContain('New');
  });
});

describe('add by address', () => {
  async function startWithoutMulticast(options) {
    const renderer = createFakeRenderer({ name: 'Study', ...options });
    const app = await startApp([renderer]);
    app.network.setMulticastBlocked(true);
    return { app, renderer };
  }

  test('adds a description URL', async () => {
    const { app, renderer } = await startWithoutMulticast();
    await app.run(addDeviceByAddress(` ${renderer.descriptionUrl} `));
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('finds an unusual description URL by searching the host', async () => {
    const { app, renderer } = await startWithoutMulticast({
      port: 51234,
      descriptionPath: '/device/7.xml',
    });
    await app.run(addDeviceByAddress(renderer.address));
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('finds a common description URL on a host that ignores searches', async () => {
    const { app, renderer } = await startWithoutMulticast({
      answersSearch: false,
    });
    await app.run(addDeviceByAddress(renderer.address));
    expect(getListedNames(app)).toEqual(['Study']);
  });

  test('reports an address where nothing answers', async () => {
    const app = await startApp();
    const result = await app.run(addDeviceByAddress('127.0.9.9'), SCAN_MS);
    expect(result.errorText).toMatch(/No player or server answered/);
  });

  test('sends nothing for text that is no address', async () => {
    const app = await startApp();
    const result = await app.run(addDeviceByAddress('living room'));
    expect(result.errorText).toMatch(/Enter an IP address/);
    expect(app.platform.http.requests).toEqual([]);
  });
});
