import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FormatBadge } from '../../components/media/FormatBadge';
import { splitWorkTitle } from '../../components/media/TrackTitle';
import { Text } from '../../components/ui/Text';
import { selectDeviceFormat } from '../../devices/deviceSelectors';
import { joinDetails } from '../../lib/formatting';
import { selectPlaybackStatus } from '../../playback/playbackSelectors';

const MAX_HEADLINE_LENGTH = 44;

/** The device's report wins; the track supplies what it leaves unknown. */
function useAudioFormat(track) {
  const deviceFormat = useSelector(selectDeviceFormat);
  const status = useSelector(selectPlaybackStatus);
  const isLoaded = status === 'playing' || status === 'paused';
  const reportedFormat = isLoaded ? deviceFormat : null;
  return {
    format: reportedFormat?.format ?? track.format,
    sampleRateHz: reportedFormat?.sampleRateHz ?? track.sampleRateHz,
    bitDepth: reportedFormat?.bitDepth ?? track.bitDepth,
  };
}

export function TrackDetails({ track }) {
  const audioFormat = useAudioFormat(track);
  const { work, part } = splitWorkTitle(track.title);
  const composer = track.composer !== track.artist && track.composer;
  const context = joinDetails(composer, work);
  const credits = joinDetails(track.artist, !work && track.album);
  return (
    <View style={styles.details}>
      {context ? (
        <Text variant="caption" isCentered numberOfLines={2}>
          {context}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant={
          part.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineMedium'
        }
        isCentered
        numberOfLines={3}
      >
        {part}
      </Text>
      {credits ? (
        <Text color="textSecondary" isCentered numberOfLines={2}>
          {credits}
        </Text>
      ) : null}
      <FormatBadge audioFormat={audioFormat} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: 2, marginTop: 20 },
  badge: { marginTop: 8 },
});
