import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Artwork } from '../../components/media/Artwork';
import { Icon } from '../../components/ui/Icon';
import { PressableRow } from '../../components/ui/PressableRow';
import { Text } from '../../components/ui/Text';
import {
  formatAudioFormat,
  formatDuration,
  joinDetails,
} from '../../lib/formatting';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const LOCATION_TITLE_COUNT = 2;

/** Leads with what sets `track` apart from `saved` and from other candidates. */
function describeCandidate(track, saved, candidates) {
  const hasOtherTitle = track.title !== saved.title;
  const sharesAlbum = candidates.some(
    other => other !== track && other.album === track.album,
  );
  const size = track.sizeBytes && `${(track.sizeBytes / 1e6).toFixed(1)} MB`;
  const location = track.containerTitlePath.slice(-LOCATION_TITLE_COUNT);
  const details = [
    joinDetails(
      hasOtherTitle && track.album,
      track.artist !== saved.artist && track.artist,
    ),
    joinDetails(
      track.year,
      formatDuration(track.durationSec),
      formatAudioFormat(track),
    ),
    sharesAlbum &&
      joinDetails(
        track.trackNumber && `Track ${track.trackNumber}`,
        size,
        location.join(' / '),
      ),
  ];
  return {
    heading: hasOtherTitle ? track.title : (track.album ?? track.title),
    details: details.filter(Boolean),
  };
}

/** One of the `candidates` that may be the recording which `saved` describes. */
export function CandidateCard({ track, saved, candidates, onPress }) {
  const styles = useStyles();
  const { heading, details } = describeCandidate(track, saved, candidates);
  return (
    <PressableRow
      aria-label={[heading, ...details].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Artwork uri={track.thumbnailUrl} title={track.album ?? track.title} />
      <View style={styles.text}>
        <Text variant="titleSmall">{heading}</Text>
        <Text variant="caption" color="textSecondary">
          {details.join('\n')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </PressableRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: sizes.pageMargin,
    marginBottom: 8,
    padding: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.sliderTrack,
  },
  text: { flex: 1 },
}));
