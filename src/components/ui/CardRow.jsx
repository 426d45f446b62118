import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { joinDetails } from '../../lib/formatting';
import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowLabel } from './RowLabel';
import { Text } from './Text';

/**
 * A row of a RowCard. With `onPress` it is a button that ends in a chevron,
 * unless `trailing` replaces that.
 */
export function CardRow({
  icon,
  label,
  description,
  value,
  trailing,
  onPress,
  isDisabled = false,
  ...props
}) {
  // Large text leaves no room for the value beside the label.
  const isValueBelow = useLayout().isLargeText;
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDisabled ? 'outline' : 'accent'} />}
      <RowLabel
        label={label}
        description={
          isValueBelow ? joinDetails(value, description) : description
        }
        color={isDisabled ? 'textDisabled' : 'textPrimary'}
      />
      {value && !isValueBelow ? (
        <Text color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress && (
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        ))}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableRow
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.row}
      {...props}
    >
      {content}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  value: { maxWidth: '50%', textAlign: 'right' },
});
