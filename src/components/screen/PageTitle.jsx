import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/** A page's large title, with an `eyebrow` above and `trailing` beside it. */
export function PageTitle({ eyebrow, title, trailing, style }) {
  return (
    <View style={[styles.pageTitle, style]}>
      <View style={styles.text}>
        {eyebrow ? (
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={title.length > 40 ? 'headlineMedium' : 'headlineLarge'}
          numberOfLines={3}
        >
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

export function SectionTitle({ style, children }) {
  return (
    <Text role="heading" variant="titleLarge" style={[styles.section, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  pageTitle: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    paddingTop: 16,
    paddingBottom: 14,
  },
  text: { flex: 1, gap: 4 },
  section: { marginTop: 18, marginBottom: 10 },
});
