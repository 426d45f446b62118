import { assertNotAborted } from '../libraryErrors';
import { readRange } from '../paging/readRange';
import {
  detectCollation,
  getIndexLetter,
  INDEX_LETTERS,
  NON_LETTER,
} from './collations';

const PROBE_SIZE = 16;
const MAX_PROBE_COUNT = 20;
const MIN_INDEXED_OBJECT_COUNT = 24;
const MAX_INVERSION_RATIO = 0.05;
// Up to this size, a first page without letters means numbered file names.
const MAX_NUMBERED_DIRECTORY_SIZE = 500;

/** True when `firstPage` suggests a container of `objectCount` sorted titles. */
export function isSortedByTitle(firstPage, objectCount) {
  const titles = firstPage.slots.filter(Boolean).map(({ title }) => title);
  const hasLetters = titles.some(title => getIndexLetter(title) !== NON_LETTER);
  return (
    objectCount >= MIN_INDEXED_OBJECT_COUNT &&
    (hasLetters || objectCount > MAX_NUMBERED_DIRECTORY_SIZE) &&
    detectCollation(titles).inversionCount <=
      titles.length * MAX_INVERSION_RATIO
  );
}

/**
 * Finds where a letter starts in `container` by binary search, in the source's
 * default order: a server-side sort makes every probe ten times slower. Probed
 * titles are kept, so each search shortens the later ones.
 */
export function createLetterLocator({ source, container, firstPage }) {
  // A null title marks a child that cannot be read, or an index past the end.
  const titlesByIndex = new Map();

  function recordRange({ startingIndex, slots }, count) {
    for (let offset = 0; offset < count; offset += 1) {
      titlesByIndex.set(startingIndex + offset, slots[offset]?.title ?? null);
    }
  }
  recordRange(firstPage, firstPage.slots.length);

  function getSamples() {
    return [...titlesByIndex]
      .map(([index, title]) => ({ index, title }))
      .sort((left, right) => left.index - right.index);
  }

  /** Returns the adjacent samples between which `letter` starts. */
  function getBounds(letter, objectCount, endIndex) {
    const samples = getSamples();
    const titled = samples.filter(({ title }) => title !== null);
    const { getRank } = detectCollation(titled.map(({ title }) => title));
    const targetRank =
      letter === NON_LETTER ? getRank('Z') + 1 : getRank(letter);
    const isBefore = ({ title }) => getRank(title) < targetRank;

    // The split that misplaces the fewest samples tolerates stray titles.
    let splitIndex = 0;
    let score = 0;
    let bestScore = 0;
    titled.forEach((sample, index) => {
      score += isBefore(sample) ? 1 : -1;
      if (score > bestScore) {
        bestScore = score;
        splitIndex = index + 1;
      }
    });
    const lower = titled[splitIndex - 1] ?? { index: -1, title: '' };
    const upper = titled[splitIndex] ?? {
      index: Math.min(objectCount, endIndex),
      title: '',
    };
    return { lower, upper };
  }

  let endIndex = Infinity;

  async function probe(centerIndex, objectCount, signal) {
    const startingIndex = Math.max(
      0,
      Math.min(centerIndex - PROBE_SIZE / 2, objectCount - PROBE_SIZE),
    );
    const range = await readRange(source, container, {
      startingIndex,
      count: PROBE_SIZE,
      signal,
    });
    assertNotAborted(signal);
    recordRange(range, range.slots.length);
    if (range.isLast) {
      endIndex = Math.min(endIndex, startingIndex + range.slots.length);
    }
  }

  /** Assumes that the letters between the bounds are equally common. */
  function estimateIndex(letter, { lower, upper }) {
    const getPosition = (title, fallback) => {
      const titleLetter = getIndexLetter(title);
      return titleLetter === NON_LETTER
        ? fallback
        : INDEX_LETTERS.indexOf(titleLetter) + 0.5;
    };
    const lowerPosition = getPosition(lower.title, 0);
    const upperPosition = getPosition(upper.title, INDEX_LETTERS.length - 1);
    const fraction =
      (INDEX_LETTERS.indexOf(letter) - lowerPosition) /
      (upperPosition - lowerPosition);
    const clampedFraction = fraction > 0 ? Math.min(fraction, 1) : 0;
    return Math.floor(
      lower.index + 1 + clampedFraction * (upper.index - lower.index - 2),
    );
  }

  /**
   * Resolves with the index of the first title at or after `letter`.
   * `onEstimate(index)` is called after the first request, if more are needed.
   */
  async function locateLetter(letter, { objectCount, signal, onEstimate }) {
    assertNotAborted(signal);
    const firstTitle = titlesByIndex.get(0) ?? '';
    if (letter === NON_LETTER && getIndexLetter(firstTitle) === NON_LETTER) {
      return 0;
    }
    const lastIndex = () => Math.min(objectCount, endIndex) - 1;
    let bounds = getBounds(letter, objectCount, endIndex);
    for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount += 1) {
      const { lower, upper } = bounds;
      if (upper.index - lower.index <= 1) {
        break;
      }
      let probeIndex = Math.floor((lower.index + upper.index) / 2);
      if (probeCount === 0) {
        probeIndex = estimateIndex(letter, bounds);
      } else if (probeCount === 1) {
        onEstimate?.(estimateIndex(letter, bounds));
        // The last titles reveal the collation.
        if (!titlesByIndex.has(lastIndex())) {
          probeIndex = lastIndex();
        }
      }
      await probe(probeIndex, objectCount, signal);
      bounds = getBounds(letter, objectCount, endIndex);
    }
    return Math.min(bounds.upper.index, lastIndex());
  }

  return { locateLetter };
}
