import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { createDeviceControls } from '../../src/drivers/createDeviceControls';
import { createHttpServer } from '../../src/http/createHttpServer';
import { createUpnpClient } from '../../src/upnp/createUpnpClient';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { waitUntil } from './support/waitUntil';

const SKIP_COUNT = 20;
const SEEK_POSITIONS_SEC = [18, 2, 16, 4, 14, 6, 12, 8, 10, 20];

describe.each(['gmediarender', 'rygel'])('%s', rendererName => {
  const network = setUpTestNetwork({
    programs: ['minidlna', rendererName],
    tracks: [{ title: 'First', durationSec: 30 }],
  });
  let httpServer;
  let upnpClient;
  let description;
  let controls;

  beforeEach(async () => {
    await network[rendererName].restart();
    const platform = createNodePlatform({ localAddress: network.address });
    httpServer = createHttpServer(platform);
    await httpServer.listen(network.address);
    upnpClient = createUpnpClient({ ...platform, httpServer });
    [description] = await upnpClient.getDescriptions(
      network[rendererName].descriptionUrl,
    );
    ({ controls } = await createDeviceControls({
      description,
      upnpClient,
      http: platform.http,
    }));
  });
  afterEach(() => httpServer.close());

  test('sends an event when the volume changes', async () => {
    const onEvent = jest.fn();
    const unsubscribe = upnpClient.subscribe(
      description.services.RenderingControl,
      onEvent,
    );
    await waitUntil(() => onEvent.mock.calls.length > 0);
    await controls.volume.setLevel(40);
    await waitUntil(() => onEvent.mock.lastCall[0].Volume === '40');
    unsubscribe();
    expect(onEvent).toHaveBeenCalledWith(
      expect.objectContaining({ Volume: '40' }),
    );
  });

  async function browseTrack() {
    const [server] = await upnpClient.getDescriptions(
      network.minidlna.descriptionUrl,
    );
    const objectId = await network.minidlna.getObjectId(['Music', 'All Music']);
    return (await upnpClient.browse(server, { objectId })).objects[0];
  }

  const waitForPosition = positionSec =>
    waitUntil(
      async () =>
        (await controls.output.getStatus()).positionSec >= positionSec,
    );

  test('keeps playing after loads in quick succession', async () => {
    const track = await browseTrack();
    for (let skipIndex = 0; skipIndex < SKIP_COUNT; skipIndex += 1) {
      await controls.output.loadTrack(track);
      await controls.output.play();
    }
    await waitForPosition(1);
    expect(await controls.output.getStatus()).toMatchObject({
      status: 'playing',
      uri: track.uri,
    });
  });

  test('keeps playing after seeks in quick succession', async () => {
    const track = await browseTrack();
    await controls.output.loadTrack(track);
    await controls.output.play();
    await waitForPosition(1);
    for (const positionSec of SEEK_POSITIONS_SEC) {
      await controls.output.seek(positionSec);
    }
    await waitForPosition(SEEK_POSITIONS_SEC.at(-1) + 1);
    expect(await controls.output.getStatus()).toMatchObject({
      status: 'playing',
      uri: track.uri,
    });
  });
});
