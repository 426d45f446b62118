/** @typedef {{min: number, max: number, step: number}} Range */

const MAX_LEVEL = 100;
const MAX_TONE = 10;

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function roundToStep(value, { min, max, step }) {
  const stepCount = Math.round((value - min) / step);
  return min + clamp(stepCount, 0, Math.floor((max - min) / step)) * step;
}

function isInRange(value, range) {
  return Number.isFinite(value) && value >= range.min && value <= range.max;
}

/** Converts `nativeVolume` to a 0-100 level; null if it is outside `range`. */
export function convertFromNativeVolume(nativeVolume, range) {
  return isInRange(nativeVolume, range)
    ? Math.round(
        ((nativeVolume - range.min) * MAX_LEVEL) / (range.max - range.min),
      )
    : null;
}

/**
 * Converts a 0-100 `level` to `range`. The result never reads back above
 * `level`, so rounding cannot exceed a volume limit.
 */
export function convertToNativeVolume(level, range) {
  const nativeVolume = roundToStep(
    range.min + (level * (range.max - range.min)) / MAX_LEVEL,
    range,
  );
  return convertFromNativeVolume(nativeVolume, range) > level
    ? Math.max(range.min, nativeVolume - range.step)
    : nativeVolume;
}

export function getVolumeStepSize(range) {
  return Math.ceil((range.step * MAX_LEVEL) / (range.max - range.min));
}

function getToneScale({ min, max }) {
  return min <= -MAX_TONE && max >= MAX_TONE
    ? { center: 0, factor: 1 }
    : {
        center: min < 0 && max > 0 ? 0 : (min + max) / 2,
        factor: (max - min) / (2 * MAX_TONE),
      };
}

/** Converts -10 to +10: unscaled if `range` contains that span, else scaled. */
export function convertToNativeTone(value, range) {
  const { center, factor } = getToneScale(range);
  return roundToStep(center + value * factor, range);
}

export function convertFromNativeTone(nativeValue, range) {
  if (!isInRange(nativeValue, range)) {
    return null;
  }
  const { center, factor } = getToneScale(range);
  // Adding zero turns -0 into 0.
  return (
    clamp(Math.round((nativeValue - center) / factor), -MAX_TONE, MAX_TONE) + 0
  );
}
