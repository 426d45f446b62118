import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

export const DETAIL_COVER_SIZE = 148;

function getTitleVariant(title) {
  if (title.length > 70) {
    return 'titleLarge';
  }
  if (title.length > 40) {
    return 'headlineMedium';
  }
  return title.length > 18 ? 'headlineLarge' : 'display';
}

/**
 * The top of an album or a playlist: `cover` with `aside` next to it, the
 * title, `details` with a `badge`, and `children` as the row of actions.
 */
export function DetailHeader({
  cover,
  aside,
  title,
  subtitle,
  details,
  badge,
  style,
  children,
}) {
  return (
    <View style={[styles.header, style]}>
      <View style={styles.coverRow}>
        {cover}
        {aside}
      </View>
      <Text role="heading" variant={getTitleVariant(title)}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant={subtitle.length > 40 ? 'titleSmall' : 'titleMedium'}>
          {subtitle}
        </Text>
      ) : null}
      <View style={styles.details}>
        <Text variant="caption" color="textSecondary" style={styles.shrinking}>
          {details}
        </Text>
        {badge}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 16, paddingBottom: 10, gap: 2 },
  coverRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 18,
    marginBottom: 12,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: 4,
  },
  shrinking: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    marginTop: 14,
  },
});
