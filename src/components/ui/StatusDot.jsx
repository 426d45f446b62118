import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** A filled dot in the palette's `color`, or a hollow one without it. */
export function StatusDot({ color }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.dot,
        {
          backgroundColor: colors[color],
          borderColor: colors[color ?? 'outline'],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4, borderWidth: 1 },
});
