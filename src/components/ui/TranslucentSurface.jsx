import { View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';
import { Gradient } from './Gradient';

const SHEEN_STOPS = [
  [0, 0.04],
  [1, 0.01],
];

/** The floating capsule behind the header bar, the mini player and toasts. */
export function TranslucentSurface({ style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, style]} {...props}>
      <Gradient
        color="#FFFFFF"
        stops={SHEEN_STOPS}
        direction="diagonal"
        style={styles.sheen}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 30,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceTranslucent,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  sheen: { borderRadius: 30 },
}));
