import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ForgetEquipmentButton } from '../../components/device/ForgetEquipmentButton';
import { PageTitle } from '../../components/screen/PageTitle';
import { Banner } from '../../components/ui/Banner';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import {
  selectNetworkState,
  selectScanStatus,
} from '../../devices/deviceSelectors';
import { PHONE_DEVICE } from '../../devices/phoneDevice';
import {
  selectPickerDevices,
  selectReachableDevices,
} from '../../devices/pickerSelectors';
import { DeviceCard } from './DeviceCard';

function selectEyebrow(state) {
  const foundCount = selectReachableDevices(state).length;
  if (!selectNetworkState(state).isConnected) {
    return 'No network';
  }
  return selectScanStatus(state) === 'scanning'
    ? `${foundCount} found · Still looking`
    : `${foundCount} found on your network`;
}

export function DeviceList({ onChoose, onAddByAddress, onOpenPlaylists }) {
  const devices = useSelector(selectPickerDevices);
  const eyebrow = useSelector(selectEyebrow);
  const { isConnected } = useSelector(selectNetworkState);
  return (
    <>
      {!isConnected && (
        <Banner
          icon={WifiOff}
          title="Wi-Fi is off"
          message="Join your home Wi-Fi to find your equipment. This phone and your playlists still work."
          style={styles.banner}
        />
      )}
      <PageTitle eyebrow={eyebrow} title="Choose equipment" />
      <View style={styles.cards}>
        {[...(isConnected ? devices : []), PHONE_DEVICE].map(device => (
          <DeviceCard
            key={device.id}
            device={device}
            onPress={() => onChoose(device)}
          />
        ))}
        <RowCard style={styles.links}>
          {isConnected && (
            <CardRow
              icon={Plus}
              label="Add by address"
              onPress={onAddByAddress}
            />
          )}
          <CardRow
            icon={ListMusic}
            label="Playlists"
            onPress={onOpenPlaylists}
          />
        </RowCard>
        <ForgetEquipmentButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 12 },
  cards: { gap: 8 },
  links: { marginTop: 8 },
});
