import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Info from 'lucide-react-native/icons/info';
import Power from 'lucide-react-native/icons/power';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Unplug from 'lucide-react-native/icons/unplug';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import {
  selectActiveDevice,
  selectConnectionStatus,
} from '../../devices/deviceSelectors';
import { setPower } from '../../devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import { selectTone, TONE_BANDS } from '../../devices/toneSelectors';

/** Explains why the faders, or some of them, are disabled. */
export function ToneLockBanner() {
  const dispatch = useDispatch();
  const device = useSelector(selectActiveDevice);
  const connectionStatus = useSelector(selectConnectionStatus);
  const { target, lockReason, bands } = useSelector(selectTone);
  const missingBands = TONE_BANDS.filter(band => !bands.includes(band));

  switch (lockReason) {
    case 'bluetooth':
      return (
        <Banner
          icon={Bluetooth}
          title="Tone is off for Bluetooth"
          message="Your levels are kept. Choose another source to adjust them."
        />
      );
    case 'unsupported':
      return (
        <Banner
          icon={SlidersVertical}
          title={`${device?.name ?? 'This device'} has no tone control`}
          message={
            device?.id === PHONE_DEVICE_ID
              ? 'Choose equipment with tone control to adjust it here.'
              : 'If it feeds a network amplifier, pair the two in Device settings.'
          }
        />
      );
    case 'standby':
      return (
        <Banner
          icon={Power}
          title={`${target.name} is in standby`}
          message="Your levels are kept."
          action={{
            label: 'Switch on',
            onPress: () => dispatch(setPower(target.id, 'on')),
          }}
        />
      );
    case 'unreachable':
      // For the active device, the screen's reconnect banner says this.
      return connectionStatus === 'unreachable' ? null : (
        <Banner
          icon={Unplug}
          title={`Can’t reach ${target.name}`}
          message="Tone is set on the paired amplifier. Check that it’s switched on."
        />
      );
    case 'loading':
      return null;
    default:
      return missingBands.length === 0 ? null : (
        <Banner
          icon={Info}
          title={`${target.name} has no ${missingBands.join(' or ')} control`}
          message={`You can adjust ${bands.join(' and ')}.`}
        />
      );
  }
}
