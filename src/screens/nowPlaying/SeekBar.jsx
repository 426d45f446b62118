import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { getAdjustableProps } from '../../components/ui/getAdjustableProps';
import { Text } from '../../components/ui/Text';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePlaybackClock } from '../../hooks/usePlaybackClock';
import { useSliderGesture } from '../../hooks/useSliderGesture';
import { formatDuration } from '../../lib/formatting';
import { selectTransportCapabilities } from '../../playback/playbackSelectors';
import { seekTo } from '../../playback/playbackThunks';
import { radii } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { buildWavePath, getWaveY, WAVE_HEIGHT } from './seekWave';

const CLOCK_INTERVAL_MS = 500;
const ACCESSIBLE_STEP_SEC = 10;
const HALO_SIZE = 24;
const STROKE_INSET = 2;
const ADVANCE_TIMING = { duration: CLOCK_INTERVAL_MS, easing: Easing.linear };

function Wave({ width, color, strokeWidth }) {
  const path = useMemo(() => buildWavePath(width, STROKE_INSET), [width]);
  return (
    <Svg width={width} height={WAVE_HEIGHT} style={staticStyles.wave}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function SeekBar() {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { canSeek } = useSelector(selectTransportCapabilities);
  const clock = usePlaybackClock(CLOCK_INTERVAL_MS);
  const { durationSec } = clock;
  const { width, onLayout } = useMeasuredSize();
  const [dragSec, setDragSec] = useState(null);
  const fraction = useSharedValue(clock.fraction);
  const trackWidth = Math.max(0, width - 2 * STROKE_INSET);

  useEffect(() => {
    if (dragSec !== null) {
      return;
    }
    fraction.set(clock.fraction);
    if (clock.isRunning && durationSec) {
      const nextFraction =
        clock.fraction + CLOCK_INTERVAL_MS / 1000 / durationSec;
      fraction.set(withTiming(Math.min(1, nextFraction), ADVANCE_TIMING));
    }
  }, [clock.fraction, clock.isRunning, dragSec, durationSec, fraction]);

  const seekToSecond = positionSec =>
    dispatch(seekTo(Math.floor(clamp(positionSec, 0, durationSec))));

  const { gesture } = useSliderGesture({
    fraction,
    trackWidth,
    trackInset: STROKE_INSET,
    isDisabled: !canSeek,
    onDrag: position => setDragSec(Math.floor(position * durationSec)),
    onDragEnd(position) {
      seekToSecond(position * durationSec);
      setDragSec(null);
    },
    onTap: position => seekToSecond(position * durationSec),
  });

  const playedStyle = useAnimatedStyle(() => ({
    width: STROKE_INSET + fraction.value * trackWidth,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: STROKE_INSET + fraction.value * trackWidth },
      { translateY: getWaveY(fraction.value) },
    ],
  }));

  const positionText = formatDuration(dragSec ?? clock.positionSec);
  const durationText = formatDuration(durationSec);
  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps({
            label: 'Position',
            value: clock.positionSec,
            min: 0,
            max: Math.ceil(durationSec ?? clock.positionSec),
            valueText: [positionText, durationText]
              .filter(Boolean)
              .join(' of '),
            isDisabled: !canSeek,
            onStep: direction =>
              seekToSecond(clock.positionSec + direction * ACCESSIBLE_STEP_SEC),
          })}
          onLayout={onLayout}
          style={styles.bar}
        >
          <Wave width={width} color={colors.outline} strokeWidth={1.5} />
          <Animated.View style={[styles.played, playedStyle]}>
            <Wave
              width={width}
              color={canSeek ? colors.accent : colors.outline}
              strokeWidth={3}
            />
          </Animated.View>
          {canSeek && (
            <Animated.View style={[styles.thumb, thumbStyle]}>
              <View style={styles.halo} />
              <View style={styles.thumbDot} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text
          variant="numeric"
          color={dragSec === null ? 'textSecondary' : 'accent'}
        >
          {positionText}
        </Text>
        <Text variant="numeric" color="textSecondary">
          {durationText}
        </Text>
      </View>
    </View>
  );
}

const staticStyles = StyleSheet.create({
  wave: { position: 'absolute' },
});

const useStyles = createThemedStyles(colors => {
  const dot = { borderRadius: radii.capsule, backgroundColor: colors.accent };
  return {
    bar: { height: WAVE_HEIGHT },
    played: { height: WAVE_HEIGHT, overflow: 'hidden' },
    thumb: {
      position: 'absolute',
      top: -HALO_SIZE / 2,
      left: -HALO_SIZE / 2,
      width: HALO_SIZE,
      height: HALO_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    halo: { ...StyleSheet.absoluteFillObject, ...dot, opacity: 0.22 },
    thumbDot: { ...dot, width: 12, height: 12 },
    times: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginTop: -8,
      pointerEvents: 'none',
    },
  };
});
