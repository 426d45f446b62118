import Lock from 'lucide-react-native/icons/lock';
import { useDispatch } from 'react-redux';
import { openSystemSettings } from '../../devices/linkingThunks';
import { Banner } from '../ui/Banner';

/** Explains a denied local network permission and links to the system settings. */
export function PermissionBanner({ style }) {
  const dispatch = useDispatch();
  return (
    <Banner
      icon={Lock}
      title="Allow local network"
      message="Faceplate needs it to reach your equipment."
      action={{
        label: 'Open Settings',
        onPress: () => dispatch(openSystemSettings()),
      }}
      style={style}
    />
  );
}
