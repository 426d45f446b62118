import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

/**
 * Turns a row or a tile into a check box. `isSelected` is undefined outside
 * multi-selection.
 */
export function getSelectionProps(isSelected) {
  return isSelected === undefined
    ? {}
    : { role: 'checkbox', 'aria-checked': isSelected, isRepeatable: true };
}

/** The round check box of a row or a tile during multi-selection. */
export function SelectionMark({ isSelected, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
