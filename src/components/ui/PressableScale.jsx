import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSinglePress } from '../../hooks/useSinglePress';
import { timings } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * A button that shrinks while pressed. A double tap acts once unless
 * `isRepeatable`.
 */
export function PressableScale({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  pressedScale = 0.94,
  style,
  ...props
}) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  const pressOnce = useSinglePress(onPress);
  const animateScale = value => scale.set(withTiming(value, timings.press));
  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={isRepeatable ? () => onPress() : pressOnce}
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
