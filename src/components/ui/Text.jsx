import { Text as NativeText, StyleSheet } from 'react-native';
import { typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

// Headings are already large; past this scale single words no longer fit.
const HEADING_FONT_SCALE = 1.5;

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
  const textStyle = typography[variant];
  return (
    <NativeText
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={
        textStyle.fontSize > 30 ? HEADING_FONT_SCALE : undefined
      }
      style={[
        textStyle,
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
