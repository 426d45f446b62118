import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectPlaybackStatus,
  selectTransportCapabilities,
} from '../../playback/playbackSelectors';
import {
  skipToNext,
  skipToPrevious,
  togglePlayPause,
} from '../../playback/playbackThunks';
import { IconButton } from '../ui/IconButton';

export function PlayPauseButton(props) {
  const dispatch = useDispatch();
  const status = useSelector(selectPlaybackStatus);
  const { canPlayPause } = useSelector(selectTransportCapabilities);
  const isPlaying = status === 'playing' || status === 'transitioning';
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      isIconFilled
      isDisabled={!canPlayPause}
      aria-busy={status === 'transitioning'}
      onPress={() => dispatch(togglePlayPause())}
      {...props}
    />
  );
}

export function NextButton(props) {
  const dispatch = useDispatch();
  const { canSkipNext } = useSelector(selectTransportCapabilities);
  return (
    <IconButton
      icon={SkipForward}
      label="Next track"
      isIconFilled
      isRepeatable
      isDisabled={!canSkipNext}
      onPress={() => dispatch(skipToNext())}
      {...props}
    />
  );
}

export function PreviousButton(props) {
  const dispatch = useDispatch();
  const { canSkipPrevious } = useSelector(selectTransportCapabilities);
  return (
    <IconButton
      icon={SkipBack}
      label="Previous track"
      isIconFilled
      isRepeatable
      isDisabled={!canSkipPrevious}
      onPress={() => dispatch(skipToPrevious())}
      {...props}
    />
  );
}
