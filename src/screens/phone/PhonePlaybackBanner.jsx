import CirclePause from 'lucide-react-native/icons/circle-pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import {
  phoneWarningDismissed,
  selectPhonePlaybackWarning,
} from '../../playback/phone/phonePlaybackSlice';
import { togglePlayPause } from '../../playback/playbackThunks';

/** Warns while a renderer plays from this phone, and offers to resume. */
export function PhonePlaybackBanner({ style }) {
  const dispatch = useDispatch();
  const warning = useSelector(selectPhonePlaybackWarning);
  if (warning === 'stopped') {
    return (
      <Banner
        icon={CirclePause}
        title="The music stopped"
        message="Faceplate was in the background."
        action={{
          label: 'Resume',
          onPress: () => dispatch(togglePlayPause()),
        }}
        style={style}
      />
    );
  }
  if (warning === 'mayStop') {
    return (
      <Banner
        icon={Smartphone}
        title="Keep Faceplate open"
        message="The music may stop if you leave or the screen locks."
        action={{
          label: 'OK',
          onPress: () => dispatch(phoneWarningDismissed()),
        }}
        style={style}
      />
    );
  }
  return null;
}
