import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  NextButton,
  PlayPauseButton,
  PreviousButton,
} from '../../components/player/TransportButtons';
import { IconButton } from '../../components/ui/IconButton';
import { StatusDot } from '../../components/ui/StatusDot';
import {
  selectExternalTrack,
  selectIsShuffled,
  selectPlaybackStatus,
  selectRepeat,
} from '../../playback/playbackSelectors';
import { cycleRepeat, toggleShuffle } from '../../playback/queueThunks';

const selectAreModesDisabled = state =>
  selectPlaybackStatus(state) === 'unknown' ||
  selectExternalTrack(state) !== null;

function ModeButton({ isOn, ...props }) {
  const isDisabled = useSelector(selectAreModesDisabled);
  return (
    <IconButton
      color={isOn ? 'accent' : 'textSecondary'}
      isRepeatable
      isDisabled={isDisabled}
      {...props}
    >
      {isOn && !isDisabled && (
        <View style={styles.dot}>
          <StatusDot color="accent" />
        </View>
      )}
    </IconButton>
  );
}

export function TransportControls() {
  const dispatch = useDispatch();
  const isShuffled = useSelector(selectIsShuffled);
  const repeat = useSelector(selectRepeat);
  return (
    <View style={styles.row}>
      <ModeButton
        icon={Shuffle}
        label="Shuffle"
        role="switch"
        aria-checked={isShuffled}
        isOn={isShuffled}
        onPress={() => dispatch(toggleShuffle())}
      />
      <PreviousButton iconSize={26} />
      <PlayPauseButton variant="primary" size={72} iconSize={28} />
      <NextButton iconSize={26} />
      <ModeButton
        icon={repeat === 'one' ? RepeatOne : Repeat}
        label={`Repeat ${repeat}`}
        isOn={repeat !== 'off'}
        onPress={() => dispatch(cycleRepeat())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -14,
    marginBottom: 4,
  },
  dot: { position: 'absolute', bottom: 3, transform: [{ scale: 0.6 }] },
});
