import {
  createContentDirectoryClient,
  parsePage,
} from '../../src/upnp/createContentDirectoryClient';
import { UpnpHttpStatusError } from '../../src/upnp/errors';
import { describeFakeDevice } from '../drivers/support/connectFakeDevice';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';

const TRACK_COUNT = 45;

async function connectServer(options) {
  const { device, upnpClient, description } = await describeFakeDevice(
    createFakeMediaServer({
      generatedLibrary: { trackCount: TRACK_COUNT, directory: 'All' },
      ...options,
    }),
  );
  const objectId = device.getObjectId(['Folder', 'All']);
  return {
    device,
    upnpClient,
    description,
    browse: request => upnpClient.browse(description, { objectId, ...request }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('an object that is nested too deeply', () => {
  const DEEP_ITEM = `<item id="1">${'<a>'.repeat(100)}</item>`;
  const parseItems = (...items) =>
    parsePage(
      {
        Result: `<DIDL-Lite>${items.join('')}</DIDL-Lite>`,
        TotalMatches: `${items.length}`,
      },
      {},
    );

  test('is left out of a page with other objects', () => {
    const { objects } = parseItems(DEEP_ITEM, '<item id="2"></item>');
    expect(objects).toMatchObject([{ objectId: '2' }]);
  });

  test('is an error when the container has no other object', () => {
    expect(() => parseItems(DEEP_ITEM)).toThrow('MAX_XML_DEPTH');
  });
});

describe('requests', () => {
  test('an unsorted page costs one request', async () => {
    const { device, browse } = await connectServer();
    await browse();
    expect(device.getActions()).toHaveLength(1);
  });

  test('the filter keeps every tag of a track', async () => {
    const tags = {
      title: '007',
      artist: 'Gould',
      albumArtist: 'Various',
      composer: 'Bach',
      album: 'Variations',
      genre: 'Classical',
      year: 1981,
      trackNumber: 3,
      discNumber: 2,
      durationSec: 95,
      sampleRateHz: 96000,
      bitDepth: 24,
      artUrl: 'http://127.0.0.1/cover.jpg',
    };
    const { browse } = await connectServer({
      generatedLibrary: undefined,
      tracks: [{ ...tags, directory: 'All' }],
    });
    expect((await browse()).objects).toEqual([expect.objectContaining(tags)]);
  });

  test('sends only the sort keys that the server lists', async () => {
    const { device, browse } = await connectServer({
      sortCapabilities: ['dc:title'],
    });
    await browse({ sortCriteria: '+upnp:originalDiscNumber,-dc:title' });
    expect(device.getActions('Browse')[0].args.SortCriteria).toBe('-dc:title');
  });

  test('retries unsorted when a listed sort key is refused', async () => {
    const { device, browse } = await connectServer();
    device.overrideAction('Browse', { faultCode: 709, count: 1 });
    expect((await browse({ sortCriteria: '+dc:title' })).objects).toHaveLength(
      TRACK_COUNT,
    );
  });

  test('reads an HTTP error for a capability request as no capabilities', async () => {
    const client = createContentDirectoryClient(async actionName => {
      throw new UpnpHttpStatusError(actionName, 501);
    });
    const description = { services: { ContentDirectory: {} } };
    expect(await client.getSearchCapabilities(description)).toEqual([]);
  });

  test('does not cache a failed capability request', async () => {
    const { device, upnpClient, description } = await connectServer();
    device.overrideAction('GetSearchCapabilities', {
      faultCode: 501,
      count: 1,
    });
    await upnpClient.getSearchCapabilities(description);
    expect(await upnpClient.getSearchCapabilities(description)).toContain(
      'dc:title',
    );
  });
});
