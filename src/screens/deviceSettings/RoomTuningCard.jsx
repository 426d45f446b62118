import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import {
  cancelRoomMeasurement,
  startRoomMeasurement,
} from '../../devices/roomTuningThunks';
import { useLayout } from '../../hooks/useLayout';
import { RoomModeTiles } from './RoomModeTiles';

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

/** `roomTuning` is the device's status, or null before it is read. */
export function RoomTuningCard({ roomTuning, isInStandby, isDisabled }) {
  const dispatch = useDispatch();
  const { mode, hasMeasurement, measurement } = roomTuning ?? {};
  const isMeasuring = measurement?.status === 'measuring';
  const { isLargeText } = useLayout();
  const isLocked = isDisabled || isInStandby || roomTuning === null;
  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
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
      <RoomModeTiles
        selectedMode={mode}
        hasMeasurement={hasMeasurement}
        isDisabled={isLocked || isMeasuring}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10 },
  header: { gap: 8, paddingLeft: 4 },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: 16 },
  notice: { gap: 8, paddingHorizontal: 4 },
});
