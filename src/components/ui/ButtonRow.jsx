import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/** Gives its buttons equal widths, and stacks them at large text sizes. */
export function ButtonRow({ children, style }) {
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.group, !isLargeText && styles.row, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isLargeText && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
