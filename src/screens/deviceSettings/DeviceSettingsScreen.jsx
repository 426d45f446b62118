import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getModelClassLabel } from '../../components/device/deviceLabels';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Banner } from '../../components/ui/Banner';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDevice,
  selectActiveDeviceStatus,
} from '../../devices/deviceSelectors';
import { radii } from '../../theme/tokens';
import { PlaybackCard } from './PlaybackCard';
import { PowerCard } from './PowerCard';
import { RoomTuningCard } from './RoomTuningCard';
import { SetupCard } from './SetupCard';
import { useSettingsPolling } from './useSettingsPolling';

function SettingsCards({ device, status }) {
  const isDisabled = status.connection !== 'connected';
  return (
    <>
      <PowerCard device={device} status={status} isDisabled={isDisabled} />
      {hasCapability(device, 'roomTuning') && (
        <RoomTuningCard
          roomTuning={status.roomTuning}
          isInStandby={status.power === 'standby'}
          isDisabled={isDisabled}
        />
      )}
      <SetupCard device={device} status={status} isDisabled={isDisabled} />
      <PlaybackCard device={device} status={status} />
      <RowCard>
        {device.manufacturer ? (
          <CardRow label="Maker" value={device.manufacturer} />
        ) : null}
        {device.modelName ? (
          <CardRow label="Model" value={device.modelName} />
        ) : null}
        <CardRow label="Address" value={device.ipAddress} />
      </RowCard>
    </>
  );
}

export function DeviceSettingsScreen() {
  const device = useSelector(selectActiveDevice);
  const status = useSelector(selectActiveDeviceStatus);
  const { errorText, reload } = useSettingsPolling();
  const isLoading =
    hasCapability(device, 'setup') &&
    status.settings === null &&
    status.connection !== 'unreachable' &&
    errorText === null;
  return (
    <Screen title="Device settings">
      <ScreenScrollView isForm onRefresh={reload}>
        <PageTitle
          eyebrow={getModelClassLabel(device.modelClass)}
          title="Device settings"
        />
        {isLoading ? (
          <LoadingPlaceholder style={styles.cards}>
            <PlaceholderBlock height={162} radius={radii.card} />
            <PlaceholderBlock height={205} radius={radii.card} />
          </LoadingPlaceholder>
        ) : (
          <View style={styles.cards}>
            {errorText && (
              <Banner
                icon={CircleAlert}
                title="Couldn’t read the settings"
                message={errorText}
                action={{ label: 'Retry', onPress: reload }}
              />
            )}
            <SettingsCards device={device} status={status} />
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 14 },
});
