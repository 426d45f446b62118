import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

/** `fraction` runs from 0 to 1, and NaN counts as 0. Without `label` the bar is decorative. */
export function ProgressBar({ fraction, label, height = 4, style }) {
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    borderRadius: radii.capsule,
    backgroundColor: colors.sliderTrack,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
