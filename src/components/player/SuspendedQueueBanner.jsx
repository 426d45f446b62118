import ListMusic from 'lucide-react-native/icons/list-music';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsQueueSuspended,
  selectPlaybackStatus,
} from '../../playback/playbackSelectors';
import { resumeQueue } from '../../playback/playbackThunks';
import { Banner } from '../ui/Banner';

export function SuspendedQueueBanner({ style }) {
  const dispatch = useDispatch();
  const isSuspended = useSelector(selectIsQueueSuspended);
  const status = useSelector(selectPlaybackStatus);
  if (!isSuspended || status === 'unknown') {
    return null;
  }
  return (
    <Banner
      icon={ListMusic}
      title="Your queue is on hold"
      message="Another app or source took over."
      action={{ label: 'Resume', onPress: () => dispatch(resumeQueue()) }}
      style={style}
    />
  );
}
