import {
  createContentDirectoryClient,
  parsePage,
} from '../../src/upnp/createContentDirectoryClient';
import { UpnpFaultError, UpnpHttpStatusError } from '../../src/upnp/errors';
import { MAX_CONTAINER_OBJECT_COUNT } from '../../src/upnp/limits';
import { readAllPages } from '../../src/upnp/readAllPages';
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
    async listAllIds() {
      const ids = [];
      await upnpClient.browseAllPages(
        description,
        { objectId, requestedCount: 10 },
        page => {
          ids.push(...page.objects.map(object => object.id));
        },
      );
      return ids;
    },
  };
}

function readContainerOfSize(totalCount) {
  const fetchPage = async ({ startingIndex, requestedCount }) => ({
    objects: [{ objectId: String(startingIndex) }],
    returnedCount: Math.min(requestedCount, totalCount - startingIndex),
    totalCount,
  });
  return readAllPages(fetchPage, {}, () => {});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('paging', () => {
  test.each([
    ['caps its pages', { maxPageSize: 7 }],
    ['overstates the total', { getTotalMatches: count => count + 100 }],
    ['reports a total of zero', { getTotalMatches: () => 0 }],
    ['reports the page size as the total', { getTotalMatches: () => 10 }],
  ])('lists every track once when the server %s', async (_, options) => {
    const expectedIds = await (await connectServer()).listAllIds();
    expect(expectedIds).toHaveLength(TRACK_COUNT);
    expect(await (await connectServer(options)).listAllIds()).toEqual(
      expectedIds,
    );
  });

  test('stops at a repeated page', async () => {
    const { listAllIds } = await connectServer({ ignoresStartingIndex: true });
    expect(await listAllIds()).toHaveLength(10);
  });

  describe('with a fault after a full first page', () => {
    function readPages(totalCount) {
      const fetchPage = async ({ startingIndex }) => {
        if (startingIndex > 0) {
          throw new UpnpFaultError('Browse', 720, 'Cannot process');
        }
        return { objects: [{ objectId: '1' }], returnedCount: 10, totalCount };
      };
      return readAllPages(fetchPage, { requestedCount: 10 }, () => {});
    }

    test('ends if that page reached the total', async () => {
      await expect(readPages(10)).resolves.toBeUndefined();
    });

    test('rejects if more objects should follow', async () => {
      await expect(readPages(11)).rejects.toMatchObject({ code: 'fault' });
    });
  });

  test('reads a container of the maximum size', async () => {
    await expect(
      readContainerOfSize(MAX_CONTAINER_OBJECT_COUNT),
    ).resolves.toBeUndefined();
  });

  test('rejects a container above the maximum size', async () => {
    await expect(
      readContainerOfSize(MAX_CONTAINER_OBJECT_COUNT + 1),
    ).rejects.toMatchObject({ code: 'limitExceeded' });
  });
});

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
