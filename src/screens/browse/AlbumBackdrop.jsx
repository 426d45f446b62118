import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { ArtBackdrop } from '../../components/media/ArtBackdrop';
import { useLayout } from '../../hooks/useLayout';

const HEIGHT = 440;
const TEXT_OFFSET = 0.66;
const FADE_DISTANCE = 120;

/**
 * The blurred cover behind an album. It fades with the shared value
 * `scrollOffset`, so that text keeps its contrast as it moves up.
 */
export function AlbumBackdrop({ album, scrollOffset }) {
  const { topInset } = useLayout();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(1 - scrollOffset.value / FADE_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <ArtBackdrop
        uri={album.thumbnailUrl}
        height={HEIGHT + topInset}
        textOffset={TEXT_OFFSET}
      />
    </Animated.View>
  );
}
