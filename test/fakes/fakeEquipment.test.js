import { createHttpServer } from '../../src/http/createHttpServer';
import { createUpnpClient } from '../../src/upnp/createUpnpClient';
import { createFakeMediaServer } from './fakeMediaServer';
import { FAKE_PHONE_ADDRESS, createFakeNetwork } from './fakeNetwork';
import { createFakePlatform } from './fakePlatform';
import { createFakeRenderer } from './fakeRenderer';
import { createAlbumTracks } from './mediaServer/tracks';

const TRACKS = createAlbumTracks(['One', 'Two & "Half"', 'Three'], {
  album: 'Tides',
  durationSec: 10,
});

async function setUpEquipment({ rendererOptions, serverOptions } = {}) {
  const network = createFakeNetwork();
  const renderer = network.addDevice(createFakeRenderer(rendererOptions));
  const server = network.addDevice(
    createFakeMediaServer({ tracks: TRACKS, ...serverOptions }),
  );
  const platform = createFakePlatform({ network });
  const httpServer = createHttpServer(platform);
  await httpServer.listen(FAKE_PHONE_ADDRESS);
  const client = createUpnpClient({ ...platform, httpServer });
  const [{ services }] = await client.getDescriptions(renderer.descriptionUrl);
  const [description] = await client.getDescriptions(server.descriptionUrl);
  const browseTitles = async objectId => {
    const page = await client.browse(description, {
      objectId,
      startingIndex: 0,
      requestedCount: 50,
    });
    return page.objects.map(object => object.title);
  };
  const invokeTransport = (actionName, args) =>
    client.invokeAction(services.AVTransport, actionName, {
      InstanceID: 0,
      ...args,
    });
  return {
    renderer,
    server,
    client,
    services,
    description,
    browseTitles,
    invokeTransport,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('fake network', () => {
  test('answers a scan with every device', async () => {
    const { client, renderer, server } = await setUpEquipment();
    const locations = new Set();
    client.discover({
      localAddress: FAKE_PHONE_ADDRESS,
      onResponse: ({ location }) => locations.add(location),
    });
    await jest.advanceTimersByTimeAsync(10000);
    expect(locations).toEqual(
      new Set([renderer.descriptionUrl, server.descriptionUrl]),
    );
  });

  test('times out a request to a device that hangs', async () => {
    const { renderer, invokeTransport } = await setUpEquipment();
    renderer.setBehavior('hang');
    const result = invokeTransport('Stop').catch(error => error.code);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await result).toBe('timeout');
  });

  test("delivers an event to the app's HTTP server", async () => {
    const { client, services, renderer, server } = await setUpEquipment();
    const onEvent = jest.fn();
    client.subscribe(services.AVTransport, onEvent);
    await jest.advanceTimersByTimeAsync(0);
    await renderer.otherController.playTrack(server.getTrack('One'));
    await jest.advanceTimersByTimeAsync(0);
    expect(JSON.stringify(onEvent.mock.lastCall)).toContain('PLAYING');
  });
});

describe('fake renderer', () => {
  test('plays the next URI without a gap and then stops', async () => {
    const { renderer, server } = await setUpEquipment();
    await renderer.otherController.playTrack(server.getTrack('One'));
    await renderer.otherController.setNextTrack(server.getTrack('Three'));
    await jest.advanceTimersByTimeAsync(20000);
    expect(renderer.getPlayedTitles()).toEqual(['One', 'Three']);
    expect(renderer.history[1].startedAtMs).toBe(renderer.history[0].endedAtMs);
    expect(renderer.getState().transportState).toBe('STOPPED');
  });

  test('keeps a next URI that TrackURI already shows, as gmediarender does', async () => {
    const { renderer, server } = await setUpEquipment({
      rendererOptions: { profile: 'gmediarender' },
    });
    await renderer.otherController.playTrack(server.getTrack('Three'));
    await renderer.otherController.setNextTrack(server.getTrack('One'));
    await jest.advanceTimersByTimeAsync(9500);
    await renderer.otherController.setNextTrack(server.getTrack('Three'));
    await jest.advanceTimersByTimeAsync(30000);
    expect(renderer.getPlayedTitles()).toEqual(['Three', 'One', 'Three']);
  });

  test('faults on Next', async () => {
    const { invokeTransport } = await setUpEquipment();
    await expect(invokeTransport('Next')).rejects.toMatchObject({
      faultCode: 711,
    });
  });

  test('records the served track when a saved URI is stale', async () => {
    const { renderer, server } = await setUpEquipment();
    const savedTrack = server.getTrack('Three');
    server.rebuildDatabase();
    await renderer.otherController.playTrack(savedTrack);
    expect(renderer.getPlayedTitles()).toEqual(['One']);
  });
});

describe('fake media server', () => {
  test('lists an album in track order after a rebuild', async () => {
    const { server, browseTitles } = await setUpEquipment();
    server.rebuildDatabase();
    expect(await browseTitles(server.getObjectId(['Album', 'Tides']))).toEqual(
      TRACKS.map(track => track.title),
    );
  });

  test('keeps the other IDs and URIs when tracks are added and removed', async () => {
    const { server } = await setUpEquipment();
    const savedTrack = server.getTrack('Three');
    server.removeTracks(track => track.title === 'One');
    server.addTracks([{ title: 'Four', album: 'Tides' }]);
    expect(server.getTrack('Three')).toEqual(savedTrack);
  });

  test('moves a track to the album that UpdateObject names', async () => {
    const { client, description, server, browseTitles } = await setUpEquipment({
      serverOptions: { tracks: TRACKS.slice(0, 1), updateObject: 'works' },
    });
    await client.invokeAction(
      description.services.ContentDirectory,
      'UpdateObject',
      {
        ObjectID: server.getTrack('One').objectId,
        CurrentTagValue: '<upnp:album>Tides</upnp:album>',
        NewTagValue: '<upnp:album>Ebb\\, Flood</upnp:album>',
      },
    );
    expect(await browseTitles(server.getObjectId(['Album']))).toEqual([
      'Ebb, Flood',
    ]);
  });

  test('evaluates escaped search criteria', async () => {
    const { client, description } = await setUpEquipment();
    const page = await client.search(description, {
      containerId: '0',
      criteria:
        'upnp:class derivedfrom "object.item" and (dc:title contains "& \\"h" or dc:title = "one")',
      startingIndex: 0,
      requestedCount: 50,
    });
    expect(page.objects.map(object => object.title)).toEqual([
      'One',
      'Two & "Half"',
    ]);
  });

  test('serves the last page of a 200,000-track directory', async () => {
    const { client, description, server } = await setUpEquipment({
      serverOptions: {
        generatedLibrary: { trackCount: 200000, directory: 'All' },
      },
    });
    const page = await client.browse(description, {
      objectId: server.getObjectId(['Folder', 'All']),
      startingIndex: 199990,
      requestedCount: 50,
    });
    expect(page).toMatchObject({ returnedCount: 10, totalCount: 200000 });
  });
});
