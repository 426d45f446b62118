import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { PressableScale } from '../../components/ui/PressableScale';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import {
  cancelRoomMeasurement,
  setRoomTuningMode,
  startRoomMeasurement,
} from '../../devices/roomTuningThunks';
import { useLayout } from '../../hooks/useLayout';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { RoomDrawing } from './RoomDrawing';

const MODE_LABELS = {
  off: 'Off',
  freeStanding: 'Free-standing',
  nearWall: 'Near wall',
  corner: 'Corner',
};
const FOUR_COLUMN_MIN_WIDTH = 310;

function getSubtitle({ mode, measurement, isInStandby }) {
  if (isInStandby) {
    return 'Switch the system on first';
  }
  if (measurement?.status === 'measuring') {
    return `Measuring, ${measurement.progressPercent ?? 0}%`;
  }
  return mode === 'measured'
    ? 'Measured for this room'
    : 'Where does it stand?';
}

function describeFailure({ failureCause }) {
  return failureCause === 'noise'
    ? 'The room was too noisy to measure. Your setting is kept. Try again when it’s quiet.'
    : 'The measurement didn’t finish. Your setting is kept. Try again.';
}

function ModeTile({ mode, isSelected, isDisabled, style }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const enabledColor = isSelected ? 'accent' : 'textSecondary';
  return (
    <PressableScale
      role="radio"
      aria-label={MODE_LABELS[mode]}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => dispatch(setRoomTuningMode(mode))}
      style={[styles.tile, isSelected && !isDisabled && styles.selected, style]}
    >
      <RoomDrawing mode={mode} color={isDisabled ? 'outline' : enabledColor} />
      <View style={styles.tileLabel}>
        <Text
          variant="numeric"
          color={isDisabled ? 'textDisabled' : enabledColor}
          isCentered
        >
          {MODE_LABELS[mode]}
        </Text>
      </View>
    </PressableScale>
  );
}

/** `roomTuning` is the device's status, or null before it is read. */
export function RoomTuningCard({ roomTuning, isInStandby, isDisabled }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const { contentWidth, isLargeText } = useLayout();
  const { mode, measurement } = roomTuning ?? {};
  const isMeasuring = measurement?.status === 'measuring';
  const isLocked = isDisabled || isInStandby || roomTuning === null;
  const hasTwoColumns = isLargeText || contentWidth < FOUR_COLUMN_MIN_WIDTH;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="titleMedium">
            Room tuning
          </Text>
          <Text
            variant="caption"
            color={mode === 'measured' ? 'accent' : 'textSecondary'}
          >
            {getSubtitle({ mode, measurement, isInStandby })}
          </Text>
        </View>
        <Button
          icon={isMeasuring ? undefined : Mic}
          label={isMeasuring ? 'Cancel' : 'Measure'}
          isDisabled={isLocked}
          onPress={() =>
            dispatch(
              isMeasuring ? cancelRoomMeasurement() : startRoomMeasurement(),
            )
          }
          style={styles.button}
        />
      </View>
      {isMeasuring && (
        <View style={styles.notice}>
          <ProgressBar
            label="Room measurement"
            fraction={(measurement.progressPercent ?? 0) / 100}
          />
          <Text variant="caption" color="textSecondary">
            The system plays test tones. Keep the room quiet.
          </Text>
        </View>
      )}
      {measurement?.status === 'failed' && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.notice}
        >
          {describeFailure(measurement)}
        </Text>
      )}
      <View role="radiogroup" style={styles.tiles}>
        {Object.keys(MODE_LABELS).map(tileMode => (
          <ModeTile
            key={tileMode}
            mode={tileMode}
            isSelected={tileMode === mode}
            isDisabled={isLocked || isMeasuring}
            style={hasTwoColumns && styles.wideTile}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: 12, gap: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 4,
  },
  titles: { flex: 1 },
  button: { paddingHorizontal: 16 },
  notice: { gap: 8, paddingHorizontal: 4 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 6,
    paddingHorizontal: 4,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  wideTile: { flexBasis: '40%' },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
  tileLabel: { minHeight: 34, justifyContent: 'center' },
}));
