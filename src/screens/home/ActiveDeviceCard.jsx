import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DeviceDrawing } from '../../components/device/DeviceDrawing';
import {
  describePowerState,
  getModelClassLabel,
} from '../../components/device/deviceLabels';
import { VolumeControl } from '../../components/device/VolumeControl';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDeviceStatus,
  selectVolume,
} from '../../devices/deviceSelectors';
import { setPower } from '../../devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { useLayout } from '../../hooks/useLayout';

const CARD_INSET = 19;
const MAX_DRAWING_WIDTH = 360;

export function ActiveDeviceCard({ device }) {
  const dispatch = useDispatch();
  const { contentWidth, isShort } = useLayout();
  const status = useSelector(selectActiveDeviceStatus);
  const volume = useSelector(selectVolume);
  const isConnected = status.connection === 'connected';
  const isOn = isConnected && status.power !== 'standby';
  const classLabel = getModelClassLabel(device.modelClass);
  return (
    <Card style={[styles.card, volume.isSupported && styles.cardWithVolume]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" color="textSecondary">
            {device.id === PHONE_DEVICE_ID
              ? classLabel
              : `${classLabel} · ${describePowerState(status).label}`}
          </Text>
          <Text role="heading" variant="headlineMedium" numberOfLines={2}>
            {device.name}
          </Text>
        </View>
        {hasCapability(device, 'power') && (
          <IconButton
            icon={Power}
            size={44}
            variant={isOn ? 'primary' : 'outline'}
            label={isOn ? 'Switch to standby' : 'Switch on'}
            isDisabled={!isConnected}
            onPress={() =>
              dispatch(setPower(device.id, isOn ? 'standby' : 'on'))
            }
          />
        )}
      </View>
      {!isShort && (
        <View style={styles.drawing}>
          <DeviceDrawing
            modelClass={device.modelClass}
            width={Math.min(MAX_DRAWING_WIDTH, contentWidth - 2 * CARD_INSET)}
            volumeLevel={volume.deviceId === device.id ? volume.level : null}
            color={isOn ? 'textPrimary' : 'outline'}
          />
        </View>
      )}
      <VolumeControl />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 14, paddingHorizontal: CARD_INSET - 1 },
  cardWithVolume: { paddingBottom: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 3 },
  drawing: { alignItems: 'center', marginTop: 10 },
});
