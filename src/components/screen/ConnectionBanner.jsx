import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDispatch, useSelector } from 'react-redux';
import { reconnectActiveDevice } from '../../devices/deviceThunks';
import {
  selectActiveDevice,
  selectConnectionStatus,
  selectNetworkState,
  selectScanStatus,
} from '../../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { PermissionBanner } from '../device/PermissionBanner';
import { Banner } from '../ui/Banner';

/** Explains why the active device cannot be controlled, if it cannot. */
export function ConnectionBanner({ style }) {
  const dispatch = useDispatch();
  const device = useSelector(selectActiveDevice);
  const connectionStatus = useSelector(selectConnectionStatus);
  const { isConnected } = useSelector(selectNetworkState);
  const isPermissionDenied = useSelector(selectScanStatus) === 'denied';
  if (!device || device.id === PHONE_DEVICE_ID) {
    return null;
  }
  if (isConnected === false) {
    return (
      <Banner
        icon={WifiOff}
        title="Wi-Fi is off"
        message={`Join your home network to reach ${device.name}.`}
        style={style}
      />
    );
  }
  if (connectionStatus !== 'unreachable') {
    return null;
  }
  if (isPermissionDenied) {
    return <PermissionBanner style={style} />;
  }
  return (
    <Banner
      icon={Unplug}
      title={`Can’t reach ${device.name}`}
      message="Reconnecting. Controls are paused."
      action={{
        label: 'Retry',
        onPress: () => dispatch(reconnectActiveDevice()),
      }}
      style={style}
    />
  );
}
