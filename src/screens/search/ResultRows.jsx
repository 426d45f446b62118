import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeMediaObject } from '../../components/library/mediaDescriptions';
import { MediaRow } from '../../components/library/MediaRow';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { joinDetails } from '../../lib/formatting';
import { selectSourceName } from '../../library/sourceSelectors';
import { describeError } from '../../messages/describeError';
import { sizes } from '../../theme/tokens';

export function ResultHeading({ title, isCollapsed, onExpand }) {
  const { pageMargin } = useLayout();
  return (
    <View style={[styles.heading, { marginHorizontal: pageMargin }]}>
      <Text role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </Text>
      {isCollapsed && (
        <Button
          variant="text"
          label="Show more"
          aria-label={`Show more ${title.toLowerCase()}`}
          style={styles.expand}
          onPress={onExpand}
        />
      )}
    </View>
  );
}

/** With `showsSource`, the caption starts with the server's name or "This phone". */
export function ResultRow({ object, showsSource, ...props }) {
  const { pageMargin } = useLayout();
  const sourceName = useSelector(state => selectSourceName(state, object));
  const details =
    object.kind === 'track'
      ? joinDetails(object.artist, object.album)
      : describeMediaObject(object);
  return (
    <MediaRow
      object={object}
      subtitle={joinDetails(showsSource && sourceName, details)}
      margin={pageMargin}
      {...props}
    />
  );
}

export function TruncationNote() {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isCentered
      style={styles.note}
    >
      There are more matches. Add a word to narrow them down.
    </Text>
  );
}

export function SearchFailure({ container, error, onRetry }) {
  const { pageMargin } = useLayout();
  const sourceName = useSelector(state => selectSourceName(state, container));
  return (
    <Banner
      icon={CircleAlert}
      title={`Couldn’t search ${sourceName}`}
      message={describeError(error, sourceName)}
      action={{ label: 'Retry', onPress: onRetry }}
      style={[styles.failure, { marginHorizontal: pageMargin }]}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  expand: { marginRight: -12 },
  note: { margin: sizes.pageMargin },
  failure: { marginBottom: 8 },
});
