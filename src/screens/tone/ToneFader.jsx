import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { getAdjustableProps } from '../../components/ui/getAdjustableProps';
import { Text } from '../../components/ui/Text';
import { MAX_TONE_LEVEL } from '../../devices/toneSelectors';
import { releaseSpring } from '../../theme/motion';
import { radii } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { useFaderGesture } from './useFaderGesture';

export const FADER_THUMB_SIZE = 30;
const WIDTH = 64;
const CENTER_X = WIDTH / 2;
const TICK_GAP = 13;
const TICK_LEVELS = Array.from(
  { length: 2 * MAX_TONE_LEVEL + 1 },
  (_, index) => index - MAX_TONE_LEVEL,
);
const MAJOR_TICK_LEVELS = TICK_LEVELS.filter(level => level % 5 === 0);
const MINOR_TICK_LEVELS = TICK_LEVELS.filter(level => level % 5 !== 0);

export function formatToneLevel(level) {
  if (level === 0) {
    return '0';
  }
  return `${level > 0 ? '+' : '−'}${Math.abs(level)}`;
}

function FaderScale({ height, stepHeight }) {
  const { colors } = useTheme();
  const createTickPath = (levels, length) =>
    levels
      .map(level => height / 2 - level * stepHeight)
      .map(
        y =>
          `M${CENTER_X - TICK_GAP} ${y}h${-length}M${CENTER_X + TICK_GAP} ${y}h${length}`,
      )
      .join('');
  return (
    <Svg width={WIDTH} height={height} fill="none">
      <Path d={createTickPath(MAJOR_TICK_LEVELS, 10)} stroke={colors.outline} />
      <Path
        d={createTickPath(MINOR_TICK_LEVELS, 5)}
        stroke={colors.sliderTrack}
      />
      <Path
        d={`M${CENTER_X} ${FADER_THUMB_SIZE / 2}V${height - FADER_THUMB_SIZE / 2}`}
        stroke={colors.sliderTrack}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/**
 * A vertical fader from -10 to +10, `height` high including the thumb.
 * `onDrag` receives each level of a drag and `onCommit` the level to send.
 */
export function ToneFader({
  label,
  level,
  height,
  isDragging,
  isDisabled,
  isSupported,
  onDrag,
  onCommit,
}) {
  const styles = useStyles();
  const position = useSharedValue(level);
  const stepHeight = (height - FADER_THUMB_SIZE) / (2 * MAX_TONE_LEVEL);
  const zeroY = height / 2;
  const gesture = useFaderGesture({
    position,
    zeroY,
    stepHeight,
    isDisabled,
    onDrag,
    onCommit,
  });

  useEffect(() => {
    if (!isDragging) {
      position.set(withSpring(level, releaseSpring));
    }
  }, [isDragging, level, position]);

  const fillStyle = useAnimatedStyle(() => ({
    top: zeroY - Math.max(0, position.value) * stepHeight,
    height: Math.abs(position.value) * stepHeight,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (MAX_TONE_LEVEL - position.value) * stepHeight }],
  }));

  return (
    <View style={styles.column}>
      <Text
        aria-hidden
        variant="headlineMedium"
        color={isDisabled ? 'textDisabled' : 'accent'}
        style={styles.level}
      >
        {isSupported ? formatToneLevel(level) : '–'}
      </Text>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          {...getAdjustableProps({
            label,
            value: level,
            min: -MAX_TONE_LEVEL,
            max: MAX_TONE_LEVEL,
            valueText: isSupported ? formatToneLevel(level) : 'Not available',
            isDisabled,
            onStep: direction =>
              onCommit(
                clamp(level + direction, -MAX_TONE_LEVEL, MAX_TONE_LEVEL),
              ),
          })}
        >
          <FaderScale height={height} stepHeight={stepHeight} />
          <Animated.View
            style={[styles.fill, isDisabled && styles.disabled, fillStyle]}
          />
          <Animated.View
            style={[styles.thumb, isDisabled && styles.disabled, thumbStyle]}
          >
            <View style={styles.grip} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Text
        aria-hidden
        variant="titleSmall"
        color={isDisabled ? 'textDisabled' : 'textPrimary'}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, alignItems: 'center' },
  level: { fontVariant: ['tabular-nums'] },
  fill: {
    position: 'absolute',
    left: CENTER_X - 2,
    width: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    top: 0,
    left: CENTER_X - FADER_THUMB_SIZE / 2,
    width: FADER_THUMB_SIZE,
    height: FADER_THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  grip: {
    width: 12,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.onAccent,
  },
  disabled: { backgroundColor: colors.outline },
}));
