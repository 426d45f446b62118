import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** The `label` of a row above its optional `description`. It fills the free width. */
export function RowLabel({ label, description, color, style, ...props }) {
  return (
    <View style={[styles.container, style]} {...props}>
      <Text variant="titleSmall" color={color}>
        {label}
      </Text>
      {description ? (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
