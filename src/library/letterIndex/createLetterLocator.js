import { assertNotAborted } from '../libraryErrors';
import { getRangeEnd, getRangeObjects, readRange } from '../paging/readRange';
import {
  detectCollation,
  getIndexLetter,
  haveSameInitials,
  INDEX_LETTERS,
  NON_LETTER,
} from './collations';

const PROBE_SIZE = 16;
const MAX_PROBE_COUNT = 20;
const MIN_INDEXED_OBJECT_COUNT = 24;
const MAX_INVERSION_RATIO = 0.05;
// Up to this size, a first page without letters means numbered file names.
const MAX_NUMBERED_DIRECTORY_SIZE = 500;

/** Files named "01 Title" sort by title only among those of one track number. */
function haveSameTrackNumber(objects) {
  return objects.every(
    ({ trackNumber }) => trackNumber && trackNumber === objects[0].trackNumber,
  );
}

/** True when `firstPage` suggests a container of `objectCount` sorted titles. */
export function isSortedByTitle(firstPage, objectCount) {
  const objects = getRangeObjects(firstPage);
  const titles = objects.map(({ title }) => title);
  const hasLetters = titles.some(title => getIndexLetter(title) !== NON_LETTER);
  return (
    titles.length > 0 &&
    objectCount >= MIN_INDEXED_OBJECT_COUNT &&
    (hasLetters || objectCount > MAX_NUMBERED_DIRECTORY_SIZE) &&
    (firstPage.isLast || !haveSameTrackNumber(objects)) &&
    detectCollation(titles).inversionCount <=
      titles.length * MAX_INVERSION_RATIO
  );
}

/**
 * Returns the `{index, title}` samples of `range`. Only the ends of a run of
 * equal initials carry information, so the titles between them are dropped.
 */
function extractSamples({ startingIndex, slots }) {
  const samples = slots.flatMap((slot, offset) =>
    slot ? [{ index: startingIndex + offset, title: slot.title }] : [],
  );
  const isSameRun = (sample, other) =>
    other && haveSameInitials(sample.title, other.title);
  return samples.filter(
    (sample, position) =>
      !isSameRun(sample, samples[position - 1]) ||
      !isSameRun(sample, samples[position + 1]),
  );
}

/**
 * True once the first title that starts with a letter is known to be lowercase.
 * Byte order would then rank the letter "M" before every such title.
 */
function isFirstLetterLowercase(samples) {
  const position = samples.findIndex(({ title }) => /^[a-z]/i.test(title));
  const previousIndex = samples[position - 1]?.index ?? -1;
  return (
    samples[position]?.index === previousIndex + 1 &&
    /^[a-z]/.test(samples[position].title)
  );
}

/** Returns the two neighbours in `samples` between which `letter` starts. */
function findBounds(samples, letter, objectCount) {
  const { getRank } = detectCollation(
    samples.map(({ title }) => title),
    { excludesByteOrder: isFirstLetterLowercase(samples) },
  );
  const targetRank = letter === NON_LETTER ? getRank('Z') + 1 : getRank(letter);

  // The split that misplaces the fewest samples tolerates stray titles.
  let splitPosition = 0;
  let score = 0;
  let bestScore = 0;
  samples.forEach(({ title }, position) => {
    score += getRank(title) < targetRank ? 1 : -1;
    if (score > bestScore) {
      bestScore = score;
      splitPosition = position + 1;
    }
  });
  return {
    lower: samples[splitPosition - 1] ?? { index: -1, title: '' },
    upper: samples[splitPosition] ?? { index: objectCount, title: '' },
  };
}

/** Assumes that the letters between the bounds are equally common. */
function estimateIndex(letter, { lower, upper }) {
  function getLetterPosition({ title }, nonLetterPosition) {
    const titleLetter = getIndexLetter(title);
    return titleLetter === NON_LETTER
      ? nonLetterPosition
      : INDEX_LETTERS.indexOf(titleLetter) + 0.5;
  }
  const lowerPosition = getLetterPosition(lower, 0);
  const upperPosition = getLetterPosition(upper, INDEX_LETTERS.length - 1);
  const fraction =
    (INDEX_LETTERS.indexOf(letter) - lowerPosition) /
    (upperPosition - lowerPosition);
  const clampedFraction = fraction > 0 ? Math.min(fraction, 1) : 0;
  return Math.floor(
    lower.index + 1 + clampedFraction * (upper.index - lower.index - 2),
  );
}

/**
 * Finds where a letter starts in `container` by binary search, in the order
 * of its listing. Probed titles are kept, so each search shortens the later ones.
 */
export function createLetterLocator({ source, container, firstPage }) {
  let samples = extractSamples(firstPage);
  // The source's total may be too large; a probe past the end reveals that.
  let maxObjectCount = Infinity;

  async function probeTitles(centerIndex, objectCount, signal) {
    const startingIndex = Math.max(
      0,
      Math.min(centerIndex - PROBE_SIZE / 2, objectCount - PROBE_SIZE),
    );
    const range = await readRange(source, container, {
      startingIndex,
      count: PROBE_SIZE,
      signal,
    });
    const endIndex = getRangeEnd(range);
    samples = [
      ...samples.filter(({ index }) => index < startingIndex),
      ...extractSamples(range),
      ...samples.filter(({ index }) => index >= endIndex),
    ];
    if (range.isLast) {
      maxObjectCount = Math.min(maxObjectCount, endIndex);
    }
    assertNotAborted(signal);
  }

  /**
   * Resolves with the index of the first title at or after `letter`.
   * `onEstimate(index)` is called after the first request, if more are needed.
   */
  async function locateLetter(letter, { objectCount, signal, onEstimate }) {
    assertNotAborted(signal);
    if (
      letter === NON_LETTER &&
      getIndexLetter(samples[0].title) === NON_LETTER
    ) {
      return 0;
    }
    for (let probeCount = 0; ; probeCount += 1) {
      const count = Math.min(objectCount, maxObjectCount);
      const bounds = findBounds(samples, letter, count);
      const { lower, upper } = bounds;
      if (upper.index - lower.index <= 1 || probeCount === MAX_PROBE_COUNT) {
        return Math.min(upper.index, count - 1);
      }
      let probeIndex = Math.floor((lower.index + upper.index) / 2);
      if (probeCount === 0) {
        probeIndex = estimateIndex(letter, bounds);
      } else if (probeCount === 1) {
        onEstimate?.(estimateIndex(letter, bounds));
        // The last titles reveal the collation.
        if (samples[samples.length - 1].index < count - 1) {
          probeIndex = count - 1;
        }
      }
      await probeTitles(probeIndex, count, signal);
    }
  }

  return { locateLetter };
}
