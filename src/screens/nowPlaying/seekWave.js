export const WAVE_HEIGHT = 48;

const AMPLITUDE = 8;
const CYCLE_COUNT = 2.5;
const SEGMENT_COUNT = 80;

/** Returns the wave's y at `fraction` of its width; it is flat at both ends. */
export function getWaveY(fraction) {
  'worklet';
  const envelope = Math.sin(Math.PI * fraction);
  const phase = 2 * Math.PI * CYCLE_COUNT * fraction;
  return WAVE_HEIGHT / 2 + AMPLITUDE * envelope * Math.sin(phase);
}

/** Returns the SVG path of the wave, `inset` from both edges of `width`. */
export function buildWavePath(width, inset) {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    const x = inset + fraction * (width - 2 * inset);
    return `${x.toFixed(1)} ${getWaveY(fraction).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}
