import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const END_POINTS = {
  vertical: { x2: 0, y2: 1 },
  horizontal: { x2: 1, y2: 0 },
  diagonal: { x2: 1, y2: 1 },
};

/**
 * Fills its parent with one opaque `color` at varying opacity. `stops` holds
 * `[offset, opacity]` pairs; Android draws an rgba stop colour opaque.
 */
export function Gradient({ color, stops, direction = 'vertical', style }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.layer, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            {...END_POINTS[direction]}
          >
            {stops.map(([offset, opacity], index) => (
              <Stop
                key={index}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
