import { MAX_CONTAINER_OBJECT_COUNT } from '../../src/library/libraryLimits';
import { forEachRange } from '../../src/library/paging/forEachRange';
import { readAllRanges } from '../../src/library/paging/readAllRanges';
import { getRangeObjects, readRange } from '../../src/library/paging/readRange';
import { getSourceRoot } from '../../src/library/sourceRoot';
import { UpnpFaultError } from '../../src/upnp/errors';
import { describeFakeDevice } from '../drivers/support/connectFakeDevice';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';

const TRACK_COUNT = 850;
const RANGE_SIZE = 200;

async function listAllIds(serverOptions) {
  const { device, upnpClient, description } = await describeFakeDevice(
    createFakeMediaServer({
      generatedLibrary: { trackCount: TRACK_COUNT, directory: 'All' },
      ...serverOptions,
    }),
  );
  const objectId = device.getObjectId(['Folder', 'All']);
  const ids = [];
  await readAllRanges(
    range => upnpClient.browse(description, { objectId, ...range }),
    {
      onRange: range => ids.push(...getRangeObjects(range).map(({ id }) => id)),
    },
  );
  return ids;
}

const createPageSource =
  (totalCount, getUpdateId = () => '1') =>
  async ({ startingIndex, requestedCount }) => ({
    objects: [{ id: String(startingIndex) }],
    returnedCount: Math.min(requestedCount, totalCount - startingIndex),
    totalCount,
    updateId: getUpdateId(startingIndex),
  });

const readToEnd = fetchPage => readAllRanges(fetchPage, { onRange() {} });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['caps its pages', { maxPageSize: 70 }],
  ['overstates the total', { getTotalMatches: count => count + 1000 }],
  ['reports a total of zero', { getTotalMatches: () => 0 }],
  ['reports the page size as the total', { getTotalMatches: () => RANGE_SIZE }],
])('lists every track once when the server %s', async (_, options) => {
  const expectedIds = await listAllIds();
  expect(expectedIds).toHaveLength(TRACK_COUNT);
  expect(await listAllIds(options)).toEqual(expectedIds);
});

test('stops at a repeated page', async () => {
  const ids = await listAllIds({ ignoresStartingIndex: true });
  expect(ids).toHaveLength(RANGE_SIZE);
});

test('requests three ranges ahead once the total is known', async () => {
  const fetchPage = jest.fn(createPageSource(10000));
  await readAllRanges(fetchPage, {
    onRange: range => range.startingIndex === 0,
  });
  expect(fetchPage.mock.calls.map(([range]) => range.startingIndex)).toEqual([
    0, 200, 400, 600,
  ]);
});

describe('with a fault after a full first page', () => {
  const createFaultingSource = totalCount => async range => {
    if (range.startingIndex > 0) {
      throw new UpnpFaultError('Browse', 720, 'Cannot process');
    }
    return createPageSource(totalCount)(range);
  };

  test('ends if that page reached the total', async () => {
    expect(await readToEnd(createFaultingSource(RANGE_SIZE))).toEqual({
      isTruncated: false,
    });
  });

  test('rejects if more objects should follow', async () => {
    await expect(
      readToEnd(createFaultingSource(RANGE_SIZE + 1)),
    ).rejects.toMatchObject({ code: 'fault' });
  });
});

test.each([
  [MAX_CONTAINER_OBJECT_COUNT, false],
  [MAX_CONTAINER_OBJECT_COUNT + 1, true],
])(
  'a container of %d objects gives isTruncated=%p',
  async (count, isTruncated) => {
    expect(await readToEnd(createPageSource(count))).toEqual({ isTruncated });
  },
);

test('no range is passed on after a rebuild replaced the container', async () => {
  const container = getSourceRoot({ sourceType: 'networkServer', title: 'A' });
  const source = {
    browse: createPageSource(1000, index => (index < 400 ? '1' : '2')),
    verifyContainer: () => Promise.reject(new Error('replaced')),
  };
  const startingIndexes = [];

  const reading = forEachRange(source, container, {
    firstRange: await readRange(source, container, {
      startingIndex: 0,
      count: RANGE_SIZE,
    }),
    onRange: range => startingIndexes.push(range.startingIndex),
  });

  await expect(reading).rejects.toThrow('replaced');
  expect(startingIndexes).toEqual([0, 200]);
});
