import { palettes } from '../../src/theme/tokens';

const BACKGROUNDS = ['background', 'surface', 'surfaceAccent'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textDisabled',
  'accent',
  'danger',
  'success',
];

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s palette', (name, colors) => {
  test.each(
    TEXT_COLORS.flatMap(text => BACKGROUNDS.map(ground => [text, ground])),
  )('%s on %s reaches 4.5:1', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThan(4.5);
  });

  test.each(['accent', 'danger'])('onAccent on %s reaches 4.5:1', ground => {
    expect(getContrast(colors.onAccent, colors[ground])).toBeGreaterThan(4.5);
  });

  test.each(['background', 'surface'])('outline on %s reaches 3:1', ground => {
    expect(getContrast(colors.outline, colors[ground])).toBeGreaterThan(3);
  });
});
