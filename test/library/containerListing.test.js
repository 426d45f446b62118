import {
  createContainerListing,
  getObjectAt,
} from '../../src/library/listing/createContainerListing';
import { createPageStore } from '../../src/library/paging/createPageStore';
import { createMemorySource, DIRECTORY } from './support/memorySource';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function openListing(sourceOptions, storeOptions) {
  const source = createMemorySource(sourceOptions);
  const pageStore = createPageStore({
    getSource: () => source,
    ...storeOptions,
  });
  const createListing = () =>
    createContainerListing({ container: DIRECTORY, source, pageStore });
  const listing = createListing();
  listing.start();
  await flushPromises();
  return {
    source,
    pageStore,
    listing,
    createListing,
    getTitleAt: index => getObjectAt(listing.getSnapshot(), index)?.title,
    async scrollTo(index) {
      listing.setVisibleRange(index, index + 10);
      await flushPromises();
    },
  };
}

test.each([100, 100000])(
  'opens %i objects with one request of 50',
  async count => {
    const { source, listing } = await openListing({ count });

    expect(source.requests).toMatchObject([
      { startingIndex: 0, requestedCount: 50 },
    ]);
    expect(listing.getSnapshot().slotCount).toBe(count);
  },
);

test('loads only the pages around a distant viewport', async () => {
  const { source, scrollTo, getTitleAt } = await openListing({ count: 100000 });

  await scrollTo(75000);

  expect(getTitleAt(75000)).toBe('Track 75000');
  expect(source.requests.map(request => request.startingIndex)).toEqual([
    0, 74950, 75000,
  ]);
});

test('skips the pages that a fling passes', async () => {
  const { source, listing, scrollTo } = await openListing({ count: 100000 });

  for (let index = 1000; index < 50000; index += 1000) {
    listing.setVisibleRange(index, index + 10);
  }
  await scrollTo(50000);

  expect(source.requests).toHaveLength(5);
});

test('releases pages far from the viewport', async () => {
  const { listing, scrollTo } = await openListing({ count: 100000 });

  for (let index = 0; index < 5000; index += 50) {
    await scrollTo(index);
  }

  expect(listing.getSnapshot().pages.size).toBeLessThanOrEqual(8);
});

test('evicts the least recently used page from a full cache', async () => {
  const { pageStore, scrollTo } = await openListing(
    { count: 1000 },
    { maxObjectCount: 160 },
  );

  for (const index of [120, 220, 320, 420]) {
    await scrollTo(index);
  }

  expect(pageStore.getCachedPage(DIRECTORY, 2)).toBeUndefined();
  expect(pageStore.getCachedPage(DIRECTORY, 8)).toBeDefined();
});

test('shows a cached container before it starts', async () => {
  const { createListing } = await openListing({ count: 100 });

  expect(getObjectAt(createListing().getSnapshot(), 0).title).toBe('Track 0');
});

test('aborts its requests when it stops', async () => {
  const { source, listing } = await openListing({ count: 1000 });

  listing.setVisibleRange(520, 525);
  listing.stop();

  expect(source.requests.at(-1)).toMatchObject({
    startingIndex: 500,
    signal: { aborted: true },
  });
});

test('fills a page from a source that caps its responses', async () => {
  const { getTitleAt } = await openListing({ count: 100, maxPageSize: 8 });

  expect(getTitleAt(49)).toBe('Track 49');
});

test.each([
  ['no total', () => null],
  ['the response size as the total', returnedCount => returnedCount],
])('finds the end of a source that reports %s', async (_, getTotalCount) => {
  const { listing, scrollTo } = await openListing({
    count: 120,
    getTotalCount,
  });

  await scrollTo(45);
  await scrollTo(95);

  expect(listing.getSnapshot()).toMatchObject({
    slotCount: 120,
    totalCount: 120,
  });
});

test('corrects a total that is too large by bisection', async () => {
  const { source, listing, scrollTo } = await openListing({
    count: 730,
    getTotalCount: () => 2147483647,
  });

  await scrollTo(150000);

  expect(listing.getSnapshot().slotCount).toBe(730);
  expect(source.requests.length).toBeLessThan(20);
});

test('ends at a page that repeats the first one', async () => {
  const { listing, scrollTo } = await openListing({
    count: 500,
    ignoresStartingIndex: true,
  });

  await scrollTo(45);

  expect(listing.getSnapshot().slotCount).toBe(50);
});

test.each([
  [200000, 200000],
  [200001, 200000],
])('lists %i objects as %i rows', async (count, slotCount) => {
  const { listing } = await openListing({ count });

  expect(listing.getSnapshot()).toMatchObject({ slotCount, totalCount: count });
});

test('keeps the visible rows while an invalidated source reloads', async () => {
  const { pageStore, scrollTo, getTitleAt } = await openListing({
    count: 1000,
  });
  await scrollTo(500);

  pageStore.invalidateSource(DIRECTORY);

  expect(getTitleAt(500)).toBe('Track 500');
});

test('reloads the visible rows when the update ID changes', async () => {
  const { source, scrollTo, getTitleAt } = await openListing({
    count: 1000,
    getUpdateId: async () => '1',
  });
  await scrollTo(500);

  source.getTitle = index => `Renamed ${index}`;
  source.getUpdateId = async () => '2';
  await jest.advanceTimersByTimeAsync(10000);

  expect(getTitleAt(500)).toBe('Renamed 500');
});

test('reloads despite an equal update ID after a minute without a check', async () => {
  const { source, listing, getTitleAt } = await openListing({
    count: 10,
    getUpdateId: async () => '1',
  });
  listing.stop();
  source.getTitle = index => `Rebuilt ${index}`;
  await jest.advanceTimersByTimeAsync(60000);

  listing.start();
  await flushPromises();

  expect(getTitleAt(0)).toBe('Rebuilt 0');
});

test('sends no browse request while the update ID is unchanged', async () => {
  const { source } = await openListing({
    count: 1000,
    getUpdateId: async () => '1',
  });

  await jest.advanceTimersByTimeAsync(60000);

  expect(source.requests).toHaveLength(1);
});

test('keeps its rows beside the error of a later page', async () => {
  const { source, listing, scrollTo, getTitleAt } = await openListing({
    count: 1000,
  });

  source.error = new Error('fault');
  await scrollTo(60);

  expect(listing.getSnapshot().error).toBe(source.error);
  expect(getTitleAt(0)).toBe('Track 0');
});

test('loads a failed page on retry', async () => {
  const { source, listing, getTitleAt } = await openListing({
    count: 10,
    error: new Error('fault'),
  });

  source.error = null;
  listing.retry();
  await flushPromises();

  expect(getTitleAt(0)).toBe('Track 0');
});
