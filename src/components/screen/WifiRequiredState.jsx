import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import {
  selectActiveDeviceId,
  selectNetworkState,
} from '../../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

/**
 * Returns whether a screen with `wifiRequirement` is blocked. `always` needs
 * Wi-Fi, `never` does not, and `forDevice` needs it unless the phone plays.
 */
export function useIsBlockedByWifi(wifiRequirement) {
  return useSelector(state => {
    if (selectNetworkState(state).isConnected !== false) {
      return false;
    }
    return wifiRequirement === 'forDevice'
      ? selectActiveDeviceId(state) !== PHONE_DEVICE_ID
      : wifiRequirement === 'always';
  });
}

export function WifiRequiredState() {
  const navigation = useNavigation();
  const isPhoneActive = useSelector(selectActiveDeviceId) === PHONE_DEVICE_ID;
  const openRoute = name => navigation.navigate(name, {}, { pop: true });
  return (
    <ScreenScrollView>
      <EmptyState
        icon={WifiOff}
        title="Wi-Fi is off"
        message="Join your home Wi-Fi to reach your equipment and music servers. Your playlists and the music on this phone still work."
        secondaryAction={
          !isPhoneActive && {
            label: 'Play on this phone',
            icon: Smartphone,
            onPress: () => openRoute('DevicePicker'),
          }
        }
        action={{
          label: 'Playlists',
          icon: ListMusic,
          onPress: () => openRoute('Playlists'),
        }}
      />
    </ScreenScrollView>
  );
}
