import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { TrackRow } from '../../components/media/TrackRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { usePlaybackClock } from '../../hooks/usePlaybackClock';
import { togglePlayPause } from '../../playback/playbackThunks';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

function PositionBar({ style }) {
  const { fraction } = usePlaybackClock();
  return <ProgressBar fraction={fraction} style={style} />;
}

export function CurrentEntryCard({ entry, isSuspended }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <View style={[styles.card, isSuspended && styles.suspendedCard]}>
      <TrackRow
        track={entry.track}
        isCurrent={!isSuspended}
        subtitleAccessory={
          !isSuspended && <PositionBar style={styles.position} />
        }
        margin={10}
        minHeight={68}
        isDisabled={isSuspended}
        accessibilityHint="Plays or pauses"
        onPress={() => dispatch(togglePlayPause())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: -10,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceAccent,
    overflow: 'hidden',
  },
  suspendedCard: { marginHorizontal: 0, backgroundColor: colors.surface },
  position: { flexGrow: 1, minWidth: 32 },
}));
