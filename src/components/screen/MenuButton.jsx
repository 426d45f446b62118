import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import ListMusic from 'lucide-react-native/icons/list-music';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectActiveDeviceId,
  selectControlTarget,
} from '../../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { selectHasServerTools } from '../../devices/pickerSelectors';
import { BottomSheet } from '../sheets/BottomSheet';
import { SheetRow } from '../sheets/SheetRow';
import { IconButton } from '../ui/IconButton';

function MenuSheet({ isVisible, onClose }) {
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

/** The header's menu button and its sheet; absent until a device is chosen. */
export function MenuButton() {
  const hasActiveDevice = useSelector(selectActiveDeviceId) !== null;
  const [isOpen, setIsOpen] = useState(false);
  if (!hasActiveDevice) {
    return null;
  }
  return (
    <>
      <IconButton icon={Menu} label="Menu" onPress={() => setIsOpen(true)} />
      <MenuSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
