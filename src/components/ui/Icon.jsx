import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Draws the Lucide component `icon`; `color` is a key of the palette. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'textPrimary',
  isFilled = false,
}) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.8}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
