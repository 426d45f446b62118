import Disc from 'lucide-react-native/icons/disc-3';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { MediaRow } from '../../components/library/MediaRow';
import { DetailHeader } from '../../components/media/DetailHeader';
import { FormatBadge } from '../../components/media/FormatBadge';
import { useScreenScroll } from '../../components/screen/screenContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Icon } from '../../components/ui/Icon';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import {
  formatCount,
  formatTotalDuration,
  joinDetails,
} from '../../lib/formatting';
import { getRangeObjects } from '../../library/paging/readRange';
import { buildAlbumRows } from './albumRows';
import { ListingErrorBanner, ListingErrorState } from './ListingStates';
import { PlayButtons } from './PlayButtons';
import { RecordCover } from './RecordCover';

const ROW_HEIGHT = 56;
const PLACEHOLDER_TITLE_WIDTHS = ['52%', '68%', '44%', '60%', '48%'];

function describeAlbum(
  { composer, artist, year, genre, durationSec },
  trackCount,
) {
  const details = joinDetails(
    year,
    genre,
    trackCount && formatCount(trackCount, 'track'),
    formatTotalDuration(durationSec),
  );
  return composer && composer !== artist
    ? `Composed by ${composer}\n${details}`
    : details;
}

function TrackPlaceholders() {
  return (
    <LoadingPlaceholder>
      {PLACEHOLDER_TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.placeholder}>
          <PlaceholderBlock width={22} height={14} />
          <PlaceholderBlock width={width} height={14} />
        </View>
      ))}
    </LoadingPlaceholder>
  );
}

function GroupHeading({ type, title, subtitle, margin }) {
  return type === 'disc' ? (
    <View style={[styles.disc, { marginHorizontal: margin }]}>
      <Icon icon={Disc} size={16} color="textSecondary" />
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
    </View>
  ) : (
    <View style={[styles.work, { marginHorizontal: margin }]}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** An album or a CD: its cover and details, then numbered tracks. */
export function AlbumView({
  album,
  scrollOffset,
  content,
  selection,
  onPress,
  onShowActions,
}) {
  const { container, listing, snapshot, firstPage } = content;
  const { pageMargin } = useLayout();
  const { onScrollOffsetChange, bottomPadding } = useScreenScroll();
  const tracks = useMemo(
    () => (firstPage ? getRangeObjects(firstPage) : []),
    [firstPage],
  );
  const rows = useMemo(() => buildAlbumRows(album, tracks), [album, tracks]);
  const trackCount = firstPage ? tracks.length : container.childCount;
  const marginStyle = { marginHorizontal: pageMargin };
  const errorProps = {
    container,
    error: snapshot.error,
    onRetry: listing.retry,
  };

  function onScroll({ nativeEvent: { contentOffset } }) {
    scrollOffset.set(contentOffset.y);
    onScrollOffsetChange(contentOffset.y);
  }

  const renderRow = ({ item: row, index }) =>
    row.type === 'track' ? (
      <>
        {rows[index - 1]?.type === 'track' && (
          <Divider bold style={marginStyle} />
        )}
        <MediaRow
          object={row.track}
          index={row.index}
          number={row.number}
          title={row.title}
          subtitle={row.subtitle}
          minHeight={ROW_HEIGHT}
          margin={pageMargin}
          isSelected={selection.isSelected(row.track)}
          onPress={onPress}
          onShowActions={onShowActions}
        />
      </>
    ) : (
      <GroupHeading {...row} margin={pageMargin} />
    );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row, index) => String(index)}
      initialNumToRender={14}
      onScroll={onScroll}
      scrollEventThrottle={32}
      refreshControl={useRefreshControl(content.refresh)}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={
        <View style={marginStyle}>
          <DetailHeader
            cover={<RecordCover album={album} />}
            title={album.title}
            subtitle={album.artist}
            details={describeAlbum(album, trackCount)}
            badge={<FormatBadge audioFormat={album.audioFormat} />}
          >
            {(firstPage || !snapshot.error) && (
              <PlayButtons
                container={container}
                onShowActions={() => onShowActions(album)}
              />
            )}
          </DetailHeader>
          {firstPage && snapshot.error && (
            <ListingErrorBanner {...errorProps} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={marginStyle}>
          {snapshot.error ? (
            <ListingErrorState {...errorProps} />
          ) : (
            <TrackPlaceholders />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  disc: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 20 },
  work: { marginTop: 16, marginBottom: 2, gap: 2 },
});
