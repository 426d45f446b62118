import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSliderGesture } from '../../hooks/useSliderGesture';
import { timings } from '../../theme/motion';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { getAdjustableProps } from './getAdjustableProps';

const THUMB_SIZE = 20;

/**
 * A horizontal slider. `onChange` receives each value during a drag and
 * `onComplete` the final one. The thumb stops at `limit`.
 *
 * With `onStep`, the value never jumps: a drag is relative, and a tap calls
 * `onStep` with 1 or -1 for the side of the thumb that was tapped.
 */
export function Slider({
  label,
  value,
  min = 0,
  max = 100,
  step = 1,
  limit = max,
  valueText,
  isDisabled = false,
  onChange,
  onComplete,
  onStep,
  style,
}) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const [dragValue, setDragValue] = useState(null);
  const trackWidth = Math.max(0, width - THUMB_SIZE);
  const valueFraction = clamp((value - min) / (max - min), 0, 1);
  const fraction = useSharedValue(valueFraction);

  useEffect(() => {
    if (dragValue === null) {
      fraction.set(withTiming(valueFraction, timings.press));
    }
  }, [dragValue, fraction, valueFraction]);

  const convertToValue = position =>
    min + Math.round((position * (max - min)) / step) * step;

  function commitValue(finalValue) {
    onChange?.(finalValue);
    onComplete?.(finalValue);
  }

  const { gesture } = useSliderGesture({
    fraction,
    trackWidth,
    trackInset: THUMB_SIZE / 2,
    maxFraction: (limit - min) / (max - min),
    isRelative: Boolean(onStep),
    isDisabled,
    onDrag(position) {
      const nextValue = convertToValue(position);
      if (nextValue !== dragValue) {
        setDragValue(nextValue);
        onChange?.(nextValue);
      }
    },
    onDragEnd(position) {
      setDragValue(null);
      onComplete?.(convertToValue(position));
    },
    onTap(position) {
      if (!onStep) {
        commitValue(convertToValue(position));
      } else if (Math.abs(position - valueFraction) * trackWidth > 4) {
        onStep(position > valueFraction ? 1 : -1);
      }
    },
  });

  const fillStyle = useAnimatedStyle(() => ({
    width: fraction.value * trackWidth + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.value * trackWidth }],
  }));
  const stepValue = direction =>
    commitValue(clamp(value + direction * step, min, limit));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({
          label,
          value,
          min,
          max,
          valueText,
          isDisabled,
          onStep: onStep ?? stepValue,
        })}
        onLayout={onLayout}
        style={[styles.slider, style]}
      >
        <View style={styles.track} />
        <Animated.View
          style={[styles.fill, isDisabled && styles.disabled, fillStyle]}
        />
        <Animated.View
          style={[styles.thumb, isDisabled && styles.disabled, thumbStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => {
  const bar = { height: 4, borderRadius: radii.capsule };
  const activePart = { position: 'absolute', backgroundColor: colors.accent };
  return {
    slider: { height: sizes.touchTarget, justifyContent: 'center' },
    track: { ...bar, backgroundColor: colors.sliderTrack },
    fill: { ...bar, ...activePart },
    thumb: {
      ...activePart,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.capsule,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    disabled: { backgroundColor: colors.outline },
  };
});
