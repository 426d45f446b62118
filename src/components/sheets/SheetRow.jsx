import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { PressableRow } from '../ui/PressableRow';
import { RowLabel } from '../ui/RowLabel';

function getContentColor({ isDisabled, isDanger, isSelected }) {
  if (isDisabled) {
    return 'textDisabled';
  }
  if (isDanger) {
    return 'danger';
  }
  return isSelected ? 'accent' : 'textPrimary';
}

/**
 * An action or an option in a BottomSheet. A disabled row gives its reason in
 * `description`. Passing `isSelected` makes it a radio button.
 */
export function SheetRow({
  icon,
  leading,
  label,
  description,
  isDisabled = false,
  isDanger = false,
  isSelected,
  ...props
}) {
  const color = getContentColor({ isDisabled, isDanger, isSelected });
  return (
    <PressableRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      isDisabled={isDisabled}
      style={styles.row}
      {...props}
    >
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <RowLabel label={label} description={description} color={color} />
      {isSelected && <Icon icon={Check} color="accent" />}
      {isDisabled && <Icon icon={Lock} size={18} color="textDisabled" />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    gap: 16,
    paddingHorizontal: sizes.pageMargin,
    paddingVertical: 8,
  },
});
