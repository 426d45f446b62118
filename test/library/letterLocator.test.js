import fc from 'fast-check';
import { getIndexLetter } from '../../src/library/letterIndex/collations';
import {
  createLetterLocator,
  isSortedByTitle,
} from '../../src/library/letterIndex/createLetterLocator';
import { readRange } from '../../src/library/paging/readRange';
import { createMemorySource, DIRECTORY } from './support/memorySource';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const compareBytes = (left, right) =>
  left < right ? -1 : Number(left > right);
const compareLocale = new Intl.Collator('en').compare;
const removeArticle = title => title.replace(/^The /, '');

const generateTitles = (count, initials) =>
  Array.from(
    { length: count },
    (_, index) => `${initials[index % initials.length]}x ${index}`,
  );

async function openLocator(titles) {
  const source = createMemorySource({
    count: titles.length,
    getTitle: index => titles[index],
  });
  const firstPage = await readRange(source, DIRECTORY, {
    startingIndex: 0,
    count: 50,
  });
  source.requests.length = 0;
  const locator = createLetterLocator({
    source,
    container: DIRECTORY,
    firstPage,
  });
  const locate = (letter, options) =>
    locator.locateLetter(letter, { objectCount: titles.length, ...options });
  return { source, firstPage, locate };
}

const findInitial = (titles, letter) =>
  titles.findIndex(title => title.startsWith(letter));

describe('in 200,000 titles in byte order, a third of them lowercase or accented', () => {
  const titles = generateTitles(200000, [
    ...LETTERS,
    ...'1"abcdemstzÅÉ日',
  ]).sort(compareBytes);

  test.each(['A', 'E', 'M', 'Z'])(
    'finds %s within 20 requests',
    async letter => {
      const { source, locate } = await openLocator(titles);

      expect(await locate(letter)).toBe(findInitial(titles, letter));
      expect(source.requests.length).toBeLessThanOrEqual(20);
    },
  );

  test('gives an estimate after one request', async () => {
    const { source, locate } = await openLocator(titles);
    const requestCounts = [];

    await locate('M', {
      onEstimate: () => requestCounts.push(source.requests.length),
    });

    expect(requestCounts).toEqual([1]);
  });

  test('repeats a jump without a request', async () => {
    const { source, locate } = await openLocator(titles);
    await locate('M');
    source.requests.length = 0;

    await locate('M');

    expect(source.requests).toEqual([]);
  });

  test('never asks the server to sort', async () => {
    const { source, locate } = await openLocator(titles);

    await locate('M');

    expect(source.requests.filter(request => request.sortCriteria)).toEqual([]);
  });

  test('stops probing once aborted', async () => {
    const { source, locate } = await openLocator(titles);
    const controller = new AbortController();

    const result = locate('M', { signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'aborted' });
    expect(source.requests).toHaveLength(1);
  });
});

test.each(['E', 'M', 'T'])(
  'finds %s where case and accents are ignored',
  async letter => {
    const titles = generateTitles(20000, [...LETTERS, ...'1emÅÉ']).sort(
      compareLocale,
    );
    const { locate } = await openLocator(titles);

    expect(await locate(letter)).toBe(
      titles.findIndex(title => getIndexLetter(title) === letter),
    );
  },
);

test('finds a letter where a leading article is ignored', async () => {
  const titles = generateTitles(20000, LETTERS)
    .map((title, index) => (index % 7 === 0 ? `The ${title}` : title))
    .sort((left, right) =>
      compareLocale(removeArticle(left), removeArticle(right)),
    );
  const { locate } = await openLocator(titles);

  expect(await locate('M')).toBe(findInitial(titles.map(removeArticle), 'M'));
});

test('finds a letter among titles that are all lowercase', async () => {
  const titles = generateTitles(5000, [...'abcmz']).sort();
  const { locate } = await openLocator(titles);

  expect(await locate('M')).toBe(findInitial(titles, 'm'));
});

test.each(LETTERS)(
  'finds %s in byte order when the first page has only digits',
  async letter => {
    const initials = [
      ...'1AAABBBCCCDDEFFGHHIIJKLLLMMMNOPPQRRSSSSSTTTTTTTUVWWXYZdeÅÉ',
    ];
    const titles = generateTitles(20000, initials).sort(compareBytes);
    const { locate } = await openLocator(titles);

    expect(await locate(letter)).toBe(findInitial(titles, letter));
  },
);

test('finds digits that sort after the letters', async () => {
  const titles = [
    ...generateTitles(2000, LETTERS).sort(),
    ...generateTitles(90, ['1']),
  ];
  const { locate } = await openLocator(titles);

  expect(await locate('#')).toBe(2000);
});

test('lands on the first title at or after any letter', async () => {
  const initials = fc.array(fc.constantFrom(...LETTERS), {
    minLength: 1,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(
      initials,
      fc.integer({ min: 24, max: 3000 }),
      fc.constantFrom(...LETTERS),
      async (letters, count, letter) => {
        const titles = generateTitles(count, letters).sort();
        const { locate } = await openLocator(titles);
        const expectedIndex = titles.findIndex(title => title >= letter);

        expect(await locate(letter)).toBe(
          expectedIndex === -1 ? count - 1 : expectedIndex,
        );
      },
    ),
    { seed: 8 },
  );
});

test.each([
  ['sorted titles', generateTitles(100, LETTERS).sort(), true],
  ['unsorted titles', generateTitles(100, [...'QAZM']), false],
  ['numbered file names', generateTitles(100, ['0']), false],
  ['a short list', generateTitles(10, LETTERS), false],
])('isSortedByTitle judges %s', async (_, titles, expected) => {
  const { firstPage } = await openLocator(titles);

  expect(isSortedByTitle(firstPage, titles.length)).toBe(expected);
});

test('finds any capital in byte order among digits, lowercase and accents', async () => {
  const initials = fc.array(fc.constantFrom(...LETTERS, ...'1(adezÅÉ日'), {
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(
      initials,
      fc.constantFrom(...LETTERS),
      async (otherInitials, letter) => {
        const titles = generateTitles(3000, [letter, ...otherInitials]).sort(
          compareBytes,
        );
        const { locate } = await openLocator(titles);

        expect(await locate(letter)).toBe(findInitial(titles, letter));
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

test('isSortedByTitle rejects a first page of only first tracks', async () => {
  const { firstPage } = await openLocator(generateTitles(100, LETTERS).sort());
  const slots = firstPage.slots.map(track => ({ ...track, trackNumber: 1 }));

  expect(isSortedByTitle({ ...firstPage, slots }, 100)).toBe(false);
});
