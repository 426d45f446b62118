import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectDeviceStatus,
  selectPairedAmplifier,
  selectVolume,
} from '../../devices/deviceSelectors';
import { setMuted, setVolume, stepVolume } from '../../devices/volumeThunks';
import { IconButton } from '../ui/IconButton';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';

/** Says where the volume goes when that is a paired amplifier, else null. */
function selectAmplifierCaption(state) {
  const amplifier = selectPairedAmplifier(state);
  if (!amplifier || selectVolume(state).deviceId !== amplifier.id) {
    return null;
  }
  const { connection, power } = selectDeviceStatus(state, amplifier.id);
  if (connection === 'unreachable') {
    return `No volume control: ${amplifier.name} isn’t answering`;
  }
  return power === 'standby'
    ? `${amplifier.name} is in standby. Play wakes it.`
    : `Volume on ${amplifier.name}`;
}

/** Mute, slider and level of the active device. Nothing if it has no volume. */
export function VolumeControl() {
  const dispatch = useDispatch();
  const { isSupported, isAvailable, level, isMuted, limit } =
    useSelector(selectVolume);
  const caption = useSelector(selectAmplifierCaption);
  if (!isSupported) {
    return null;
  }
  // A drag starts from the shown level, which is not reliable while muted.
  const isAdjustable = isAvailable && level !== null && !isMuted;
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          label={isMuted ? 'Unmute' : 'Mute'}
          color={isMuted ? 'accent' : 'textSecondary'}
          isDisabled={!isAvailable}
          onPress={() => dispatch(setMuted(!isMuted))}
          style={styles.muteButton}
        />
        <Slider
          label="Volume"
          value={level ?? 0}
          limit={limit}
          valueText={isMuted ? 'Muted' : undefined}
          isDisabled={!isAdjustable}
          onChange={nextLevel => dispatch(setVolume(nextLevel))}
          onStep={direction => dispatch(stepVolume(direction))}
          style={styles.slider}
        />
        <Text
          aria-hidden
          variant="titleSmall"
          color={isAdjustable ? 'textPrimary' : 'textDisabled'}
          style={styles.level}
        >
          {isMuted ? 'Muted' : (level ?? '–')}
        </Text>
      </View>
      {caption && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  muteButton: { marginLeft: -14 },
  slider: { flex: 1 },
  level: {
    minWidth: 28,
    marginLeft: 8,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  caption: { marginTop: -8, marginBottom: 8 },
});
