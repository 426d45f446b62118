import fc from 'fast-check';
import {
  convertFromNativeTone,
  convertFromNativeVolume,
  convertToNativeTone,
  convertToNativeVolume,
  getVolumeStepSize,
} from '../../src/drivers/ranges';

const SEED = { seed: 1, numRuns: 1000 };
const volumeRanges = fc
  .record({
    min: fc.integer({ min: -80, max: 10 }),
    step: fc.integer({ min: 1, max: 5 }),
    stepCount: fc.integer({ min: 2, max: 300 }),
  })
  .map(({ min, step, stepCount }) => ({
    min,
    step,
    max: min + step * stepCount,
  }));
const levels = fc.integer({ min: 0, max: 100 });

describe('volume', () => {
  test('never reads back above the requested level', () => {
    fc.assert(
      fc.property(levels, volumeRanges, (level, range) => {
        expect(
          convertFromNativeVolume(convertToNativeVolume(level, range), range),
        ).toBeLessThanOrEqual(level);
      }),
      SEED,
    );
  });

  test('one step up from a reading raises the native volume', () => {
    fc.assert(
      fc.property(levels, volumeRanges, (level, range) => {
        const nativeVolume = convertToNativeVolume(level, range);
        const reading = convertFromNativeVolume(nativeVolume, range);
        fc.pre(reading < 100);
        expect(
          convertToNativeVolume(reading + getVolumeStepSize(range), range),
        ).toBeGreaterThan(nativeVolume);
      }),
      SEED,
    );
  });

  test.each([-1, 61, null])('ignores the reading %s', nativeVolume => {
    expect(
      convertFromNativeVolume(nativeVolume, { min: 0, max: 60, step: 1 }),
    ).toBeNull();
  });
});

describe('tone', () => {
  test.each([
    [4, -12, 12, 4],
    [10, -5, 5, 5],
    [0, 0, 14, 7],
    [-10, 0, 14, 0],
  ])(
    'sends %i on a range of %i to %i as %i',
    (value, min, max, expectedValue) => {
      expect(convertToNativeTone(value, { min, max, step: 1 })).toBe(
        expectedValue,
      );
    },
  );

  test('clamps a reading beyond the faders', () => {
    expect(convertFromNativeTone(12, { min: -12, max: 12, step: 1 })).toBe(10);
  });
});
