import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from './useLatestCallback';

/**
 * Builds the gesture of a horizontal slider whose track is `trackWidth` wide.
 * Callbacks receive a fraction from 0 to 1. `fraction` is the shared value that
 * draws the thumb. With `isRelative`, a drag moves the thumb by the distance
 * dragged, wherever it starts; otherwise the thumb follows the finger.
 *
 * @returns {{gesture: object, isDragging: object}} `isDragging` is shared.
 */
export function useSliderGesture({
  fraction,
  trackWidth,
  trackInset = 0,
  maxFraction = 1,
  isRelative = false,
  isDisabled = false,
  onDrag,
  onDragEnd,
  onTap,
}) {
  const isDragging = useSharedValue(false);
  const startFraction = useSharedValue(0);
  const notifyDrag = useLatestCallback(onDrag);
  const notifyDragEnd = useLatestCallback(onDragEnd);
  const notifyTap = useLatestCallback(onTap);

  const gesture = useMemo(() => {
    const isEnabled = !isDisabled && trackWidth > 0;
    const pan = Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX([-4, 4])
      .failOffsetY([-16, 16])
      .onStart(() => {
        isDragging.value = true;
        startFraction.value = fraction.value;
      })
      .onUpdate(event => {
        const draggedFraction = isRelative
          ? startFraction.value + event.translationX / trackWidth
          : (event.x - trackInset) / trackWidth;
        fraction.value = clamp(draggedFraction, 0, maxFraction);
        scheduleOnRN(notifyDrag, fraction.value);
      })
      .onEnd(() => {
        isDragging.value = false;
        scheduleOnRN(notifyDragEnd, fraction.value);
      });
    const tap = Gesture.Tap()
      .enabled(isEnabled)
      .onEnd((event, isSuccessful) => {
        if (isSuccessful) {
          const tappedFraction = (event.x - trackInset) / trackWidth;
          scheduleOnRN(notifyTap, clamp(tappedFraction, 0, maxFraction));
        }
      });
    return Gesture.Race(pan, tap);
  }, [
    fraction,
    isDisabled,
    isDragging,
    isRelative,
    maxFraction,
    notifyDrag,
    notifyDragEnd,
    notifyTap,
    startFraction,
    trackInset,
    trackWidth,
  ]);

  return { gesture, isDragging };
}
