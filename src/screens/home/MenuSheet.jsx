import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import {
  selectActiveDeviceId,
  selectControlTarget,
} from '../../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { selectHasServerTools } from '../../devices/pickerSelectors';

export function MenuSheet({ isVisible, onClose }) {
  const navigation = useNavigation();
  const hasServerTools = useSelector(selectHasServerTools);
  const hasTone = useSelector(
    state => selectControlTarget(state, 'tone') !== null,
  );
  const hasSettings = useSelector(selectActiveDeviceId) !== PHONE_DEVICE_ID;
  const entries = [
    { route: 'Playlists', icon: ListMusic, label: 'Playlists' },
    hasTone && { route: 'Tone', icon: SlidersVertical, label: 'Tone' },
    hasSettings && {
      route: 'DeviceSettings',
      icon: Settings,
      label: 'Device settings',
    },
    hasServerTools && {
      route: 'ServerTools',
      icon: HardDrive,
      label: 'Server tools',
    },
    { route: 'About', icon: Info, label: 'About' },
  ].filter(Boolean);

  return (
    <BottomSheet isVisible={isVisible} title="Menu" onClose={onClose}>
      {entries.map(({ route, icon, label }) => (
        <SheetRow
          key={route}
          icon={icon}
          label={label}
          onPress={() => {
            onClose();
            navigation.navigate(route, {}, { pop: true });
          }}
        />
      ))}
    </BottomSheet>
  );
}
