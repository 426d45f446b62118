export const palettes = {
  light: {
    background: '#E9DFD1',
    surface: '#F4ECE0',
    surfaceAccent: '#E6D2C0',
    textPrimary: '#2A221C',
    textSecondary: '#5C5148',
    textDisabled: '#665B51',
    accent: '#8C4720',
    danger: '#A12D20',
    success: '#28623F',
    onAccent: '#FBF6EE',
    outline: '#84786B',
    divider: 'rgba(42, 34, 28, 0.1)',
    sliderTrack: 'rgba(42, 34, 28, 0.18)',
    pressed: 'rgba(42, 34, 28, 0.07)',
    surfaceTranslucent: 'rgba(244, 236, 224, 0.96)',
    surfaceBorder: 'rgba(255, 255, 255, 0.6)',
    shadow: 'rgba(42, 34, 28, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
  dark: {
    background: '#1A1612',
    surface: '#26201A',
    surfaceAccent: '#3E2E23',
    textPrimary: '#F0E8DC',
    textSecondary: '#BDB3A6',
    textDisabled: '#A3998C',
    accent: '#E09971',
    danger: '#F2917F',
    success: '#7CC49A',
    onAccent: '#1A1612',
    outline: '#857B6F',
    divider: 'rgba(240, 232, 220, 0.1)',
    sliderTrack: 'rgba(240, 232, 220, 0.2)',
    pressed: 'rgba(240, 232, 220, 0.08)',
    surfaceTranslucent: 'rgba(38, 32, 26, 0.96)',
    surfaceBorder: 'rgba(255, 255, 255, 0.14)',
    shadow: 'rgba(0, 0, 0, 0.4)',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
};

// Android selects an asset font by file name, so these are never combined with
// fontWeight.
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semiBold: 'HankenGrotesk-SemiBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle(fonts.regular, 40, 44, -1.2),
  headlineLarge: createTextStyle(fonts.regular, 34, 38, -1),
  headlineMedium: createTextStyle(fonts.semiBold, 26, 30, -0.4),
  titleLarge: createTextStyle(fonts.semiBold, 20, 26, -0.1),
  titleMedium: createTextStyle(fonts.semiBold, 17, 22),
  titleSmall: createTextStyle(fonts.medium, 15, 20),
  body: createTextStyle(fonts.regular, 14, 20),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionMedium: createTextStyle(fonts.medium, 13, 18),
  numeric: {
    ...createTextStyle(fonts.regular, 12, 16),
    fontVariant: ['tabular-nums'],
  },
  label: {
    ...createTextStyle(fonts.medium, 11, 14, 0.9),
    textTransform: 'uppercase',
  },
};

export const radii = {
  thumbnail: 6,
  cover: 8,
  largeArt: 10,
  field: 12,
  tile: 14,
  card: 18,
  sheet: 22,
  capsule: 999,
};

export const sizes = {
  touchTarget: 48,
  icon: 20,
  trackRow: 64,
  headerBar: 52,
  miniPlayer: 60,
  floatingInset: 14,
  pageMargin: 22,
  tabletPageMargin: 32,
  maxFormWidth: 560,
  twoPaneMinWidth: 900,
  playerPaneWidth: 400,
};

/** Largest text scale in bars of fixed height; grids lose a column above it. */
export const COMPACT_FONT_SCALE = 1.3;
