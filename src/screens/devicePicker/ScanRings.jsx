import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/ui/Icon';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { radii } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';

const CORE_FRACTION = 0.3;
const PULSE_TIMING = { duration: 2400, easing: Easing.linear };
const PULSE_PHASES = [0, 1 / 3, 2 / 3];

function PulseRing({ progress, phase, size }) {
  const styles = useStyles();
  const pulseStyle = useAnimatedStyle(() => {
    const fraction = (progress.value + phase) % 1;
    return {
      opacity: 1 - fraction,
      transform: [{ scale: CORE_FRACTION + (1 - CORE_FRACTION) * fraction }],
    };
  });
  return (
    <Animated.View
      style={[styles.pulse, { width: size, height: size }, pulseStyle]}
    />
  );
}

function PulseRings({ size }) {
  const isOnScreen = useIsOnScreen();
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isOnScreen) {
      progress.set(0);
      progress.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
    }
    return () => cancelAnimation(progress);
  }, [isOnScreen, progress]);
  return PULSE_PHASES.map(phase => (
    <PulseRing key={phase} progress={progress} phase={phase} size={size} />
  ));
}

function StillRings({ size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const center = { cx: size / 2, cy: size / 2 };
  return (
    <Svg width={size} height={size} fill="none" style={styles.stillRings}>
      <Circle {...center} r={size / 2 - 1} stroke={colors.divider} />
      <Circle {...center} r={size * 0.375} stroke={colors.sliderTrack} />
      <Circle
        {...center}
        r={size * 0.25}
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray="2 5"
      />
    </Svg>
  );
}

/** Concentric rings around `icon`. They spread outwards while `isScanning`. */
export function ScanRings({ icon, size, isScanning }) {
  const styles = useStyles();
  const coreSize = size * CORE_FRACTION;
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {isScanning ? <PulseRings size={size} /> : <StillRings size={size} />}
      <View
        style={[
          styles.centered,
          styles.core,
          { width: coreSize, height: coreSize },
        ]}
      >
        <Icon icon={icon} size={coreSize * 0.45} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  stillRings: { position: 'absolute' },
  pulse: {
    position: 'absolute',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  core: { borderRadius: radii.capsule, backgroundColor: colors.surface },
}));
