import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Plug from 'lucide-react-native/icons/plug';
import BoomBox from 'lucide-react-native/icons/boom-box';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Usb from 'lucide-react-native/icons/usb';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';

const ICONS_BY_SOURCE_TYPE = {
  networkServer: Server,
  network: Server,
  phone: Smartphone,
  usb: Usb,
  cd: Disc3,
  streaming: RadioTower,
  bluetooth: Bluetooth,
  analog: Cable,
  digital: AudioWaveform,
  tuner: BoomBox,
};

/** Returns the icon of a source type or an input type. */
export function getSourceIcon(type) {
  return ICONS_BY_SOURCE_TYPE[type] ?? Plug;
}
