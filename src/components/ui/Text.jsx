import { Text as NativeText, StyleSheet } from 'react-native';
import { typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

// Headings are already large; past these scales single words no longer fit.
const MAX_FONT_SCALES = {
  display: 1.5,
  headlineLarge: 1.5,
  headlineMedium: 1.6,
};

/** `variant` is a key of `typography`; `color` is a key of the palette. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  // React Native maps this prop for View only.
  'aria-live': liveRegion,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
