import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../playback/playbackSelectors';
import { useIsOnScreen } from './useIsOnScreen';

function estimatePositionSec(position, nowMs) {
  const { positionSec, durationSec, measuredAtMs, isAdvancing } = position;
  const elapsedSec = isAdvancing ? Math.max(0, nowMs - measuredAtMs) / 1000 : 0;
  return Math.min((positionSec ?? 0) + elapsedSec, durationSec ?? Infinity);
}

/**
 * Returns the playback position, estimated between polls. The caller renders
 * every `intervalMs` while it is on screen and the track advances.
 */
export function usePlaybackClock(intervalMs = 1000) {
  const position = useSelector(selectPosition);
  const isRunning = useIsOnScreen() && position.isAdvancing;
  const [, renderAgain] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(renderAgain, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isRunning]);

  const { durationSec } = position;
  const positionSec = estimatePositionSec(position, Date.now());
  const fraction = durationSec ? positionSec / durationSec : 0;
  return { positionSec, durationSec, fraction, isRunning };
}
