import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_TONE_LEVEL } from '../../devices/toneSelectors';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { releaseSpring } from '../../theme/motion';

/**
 * Builds the gesture of a vertical fader. `position` is the shared, fractional
 * level that draws the thumb; level 0 is at `zeroY`, and levels are `stepHeight`
 * apart. A drag is relative, a tap goes to the tapped level, and a long press
 * resets. Callbacks receive whole levels.
 */
export function useFaderGesture({
  position,
  zeroY,
  stepHeight,
  isDisabled,
  onDrag,
  onCommit,
}) {
  const startPosition = useSharedValue(0);
  const notifyDrag = useLatestCallback(onDrag);
  const notifyCommit = useLatestCallback(onCommit);

  return useMemo(() => {
    function limitLevel(level) {
      'worklet';
      return clamp(level, -MAX_TONE_LEVEL, MAX_TONE_LEVEL);
    }
    function roundLevel(level) {
      'worklet';
      // Adding 0 turns -0 into 0.
      return Math.round(level) + 0;
    }
    const pan = Gesture.Pan()
      .enabled(!isDisabled)
      .activeOffsetY([-4, 4])
      .onStart(() => {
        startPosition.value = position.value;
      })
      .onUpdate(event => {
        position.value = limitLevel(
          startPosition.value - event.translationY / stepHeight,
        );
        scheduleOnRN(notifyDrag, roundLevel(position.value));
      })
      .onEnd(() => {
        const level = roundLevel(position.value);
        position.value = withSpring(level, releaseSpring);
        scheduleOnRN(notifyCommit, level);
      });
    const longPress = Gesture.LongPress()
      .enabled(!isDisabled)
      .onStart(() => {
        scheduleOnRN(notifyCommit, 0);
      });
    const tap = Gesture.Tap()
      .enabled(!isDisabled)
      .onEnd((event, isSuccessful) => {
        if (isSuccessful) {
          const level = limitLevel((zeroY - event.y) / stepHeight);
          scheduleOnRN(notifyCommit, roundLevel(level));
        }
      });
    return Gesture.Race(pan, longPress, tap);
  }, [
    isDisabled,
    notifyCommit,
    notifyDrag,
    position,
    startPosition,
    stepHeight,
    zeroY,
  ]);
}
