import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Gradient } from './Gradient';

/** Fades scrolling content out over the last `height` points of its parent. */
export function BottomFade({ height, opaqueOffset = 1 }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.fade, { height }]}>
      <Gradient
        color={colors.background}
        stops={[
          [0, 0],
          [opaqueOffset, 1],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
