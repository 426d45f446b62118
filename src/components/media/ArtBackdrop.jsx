import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Gradient } from '../ui/Gradient';

// Overlay opacities that keep text at 4.5:1 over pure white or black art.
const TOP_OPACITY = 0.7;
const ART_OPACITY = 0.6;
const TEXT_OPACITIES = { light: 0.94, dark: 0.84 };

/**
 * Blurred art behind a screen, `height` tall or else filling it. Secondary text
 * may begin at `textOffset`, a fraction of its length in `direction`.
 */
export function ArtBackdrop({ uri, height, textOffset = 0.55, direction }) {
  const { colors, name } = useTheme();
  if (!uri) {
    return null;
  }
  const isHorizontal = direction === 'horizontal';
  return (
    <View aria-hidden style={[styles.backdrop, { height: height ?? '100%' }]}>
      <Image
        source={{ uri }}
        blurRadius={40}
        resizeMethod="resize"
        style={[styles.image, isHorizontal && styles.fullHeightImage]}
      />
      <Gradient
        color={colors.background}
        direction={direction}
        stops={[
          [0, TOP_OPACITY],
          [textOffset * 0.3, TOP_OPACITY],
          // Horizontally, the header's text lies over this stop too.
          [textOffset * 0.6, isHorizontal ? TOP_OPACITY : ART_OPACITY],
          [textOffset, TEXT_OPACITIES[name]],
          [(1 + textOffset) / 2, 1],
          [1, 1],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The overscan hides the transparent edge that blurring leaves.
  image: { position: 'absolute', top: -80, left: -80, right: -80, bottom: 80 },
  fullHeightImage: { bottom: -80 },
});
