import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/**
 * Gives its buttons equal widths. A narrow screen sizes them by their labels,
 * and large text stacks them.
 */
export function ButtonRow({ children, style }) {
  const { isLargeText, isNarrow } = useLayout();
  const cellStyle = isNarrow ? styles.fittedCell : styles.equalCell;
  return (
    <View style={[styles.group, !isLargeText && styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isLargeText && cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1, flexShrink: 1 },
});
