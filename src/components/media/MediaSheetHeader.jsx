import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Text } from '../ui/Text';

/** The `header` of a BottomSheet about one track, album or playlist. */
export function MediaSheetHeader({ art, title, subtitle }) {
  return (
    <>
      <View style={styles.row}>
        {art}
        <View style={styles.text}>
          <Text role="heading" variant="titleMedium" numberOfLines={4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <Divider bold />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 12,
  },
  text: { flex: 1, gap: 2 },
});
