import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { timings } from '../../theme/motion';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { CardRow } from './CardRow';

const THUMB_TRAVEL = 20;

/** A CardRow that is one switch; `onChange` receives the new state. */
export function SwitchRow({ isOn, onChange, label, isDisabled, ...props }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.press) },
    ],
  }));
  return (
    <CardRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      label={label}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && (isDisabled ? styles.trackDisabled : styles.trackOn),
          ]}
        >
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
          />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.sliderTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  trackDisabled: { backgroundColor: colors.outline },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.capsule,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
