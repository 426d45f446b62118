import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SectionTitle } from '../../../components/screen/PageTitle';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../lib/formatting';
import { ObjectRow } from './ObjectRow';

// A server's "Unknown album" can hold thousands of tracks.
export const MAX_LISTED_TRACK_COUNT = 100;

/** The tracks of the edited album; each opens its own editor. */
export const AlbumTrackList = memo(function AlbumTrackListContent({
  tracks,
  isDisabled,
}) {
  const navigation = useNavigation();
  const unlistedCount = tracks.length - MAX_LISTED_TRACK_COUNT;
  return (
    <>
      <SectionTitle style={styles.title}>Edit one track</SectionTitle>
      {tracks.slice(0, MAX_LISTED_TRACK_COUNT).map(track => (
        <ObjectRow
          key={track.id}
          object={track}
          leading={
            <Text variant="numeric" color="textSecondary" style={styles.number}>
              {track.trackNumber?.toString().padStart(2, '0') ?? '–'}
            </Text>
          }
          margin={0}
          minHeight={56}
          isDisabled={isDisabled}
          onPress={() => navigation.push('TagEditor', { object: track })}
        />
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textSecondary">
          And {formatNumber(unlistedCount)} more. Search for one to edit it.
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  title: { marginTop: 24, marginBottom: 4 },
  number: { minWidth: 22 },
});
