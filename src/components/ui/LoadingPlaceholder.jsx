import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { timings } from '../../theme/motion';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

/** Pulses the placeholder blocks inside it. */
export function LoadingPlaceholder({ style, children }) {
  const isOnScreen = useIsOnScreen();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isOnScreen) {
      opacity.set(1);
      opacity.set(withRepeat(withTiming(0.55, timings.pulse), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [isOnScreen, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function PlaceholderBlock({
  width,
  height,
  radius = radii.thumbnail,
  style,
}) {
  const styles = useStyles();
  return (
    <View
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    />
  );
}

/** The outline of a TrackRow, without horizontal padding. */
export function PlaceholderRow({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <PlaceholderBlock width={48} height={48} />
      <View style={styles.lines}>
        <PlaceholderBlock width="62%" height={14} />
        <PlaceholderBlock width="38%" height={12} />
      </View>
    </View>
  );
}

/** A pulsing list of `rowCount` rows. */
export function PlaceholderList({ rowCount = 6, style }) {
  return (
    <LoadingPlaceholder style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <PlaceholderRow key={index} />
      ))}
    </LoadingPlaceholder>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { backgroundColor: colors.surface },
  row: {
    height: sizes.trackRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  lines: { flex: 1, gap: 8 },
}));
