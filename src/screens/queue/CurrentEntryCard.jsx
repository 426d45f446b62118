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
  return <ProgressBar fraction={fraction} height={3} style={style} />;
}

export function CurrentEntryCard({ entry, isSuspended }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <View style={styles.card}>
      <TrackRow
        track={entry.track}
        isCurrent
        margin={10}
        minHeight={68}
        isDisabled={isSuspended}
        accessibilityHint="Plays or pauses"
        onPress={() => dispatch(togglePlayPause())}
      />
      {!isSuspended && <PositionBar style={styles.position} />}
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
  position: { marginTop: -3 },
}));
