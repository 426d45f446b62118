import { Pressable } from 'react-native';
import { useSinglePress } from '../../hooks/useSinglePress';
import { createThemedStyles } from '../../theme/useTheme';

/**
 * A list row that is tinted while pressed. A double tap acts once unless
 * `isRepeatable`.
 */
export function PressableRow({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const pressOnce = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={isRepeatable ? () => onPress() : pressOnce}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  pressed: { backgroundColor: colors.pressed },
}));
