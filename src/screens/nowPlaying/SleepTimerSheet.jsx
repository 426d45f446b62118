import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import { formatTotalDuration } from '../../lib/formatting';
import {
  selectSleepTimer,
  selectSleepTimerOptions,
} from '../../playback/playbackSelectors';
import { setSleepTimer } from '../../playback/playbackThunks';

export function describeSleepTimer(sleepTimer) {
  if (sleepTimer.kind === 'endOfTrack') {
    return 'Stops after this track';
  }
  const remainingSec = Math.max(1, (sleepTimer.endsAtMs - Date.now()) / 1000);
  return `Stops in ${formatTotalDuration(remainingSec)}`;
}

export function SleepTimerSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const sleepTimer = useSelector(selectSleepTimer);
  const { minuteOptions, canStopAtTrackEnd } = useSelector(
    selectSleepTimerOptions,
  );

  function chooseTimer(request) {
    onClose();
    dispatch(setSleepTimer(request));
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title="Sleep timer">
      {canStopAtTrackEnd && (
        <SheetRow
          label="At the end of this track"
          onPress={() => chooseTimer({ endOfTrack: true })}
        />
      )}
      {minuteOptions.map(minutes => (
        <SheetRow
          key={minutes}
          label={`In ${formatTotalDuration(minutes * 60)}`}
          onPress={() => chooseTimer({ minutes })}
        />
      ))}
      {minuteOptions.length === 0 && (
        <SheetRow
          label="After a set time"
          description="This device has no timer of its own, and a locked phone can’t stop it."
          isDisabled
        />
      )}
      {sleepTimer && (
        <SheetRow
          label="Turn off the timer"
          description={describeSleepTimer(sleepTimer)}
          isDanger
          onPress={() => chooseTimer(null)}
        />
      )}
    </BottomSheet>
  );
}
