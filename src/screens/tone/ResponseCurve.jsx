import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { MAX_TONE_LEVEL, TONE_BANDS } from '../../devices/toneSelectors';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 100;
const ZERO_Y = HEIGHT / 2;
const MAX_OFFSET = ZERO_Y - 6;
const COLUMN_COUNT = 6;
const AXIS_LABELS = ['Low', 'Middle', 'High'];

/** Joins `points` with S-shaped segments, and runs level to both edges. */
function createCurvePath(points, width) {
  const segments = points.slice(1).map(({ x, y }, index) => {
    const previous = points[index];
    const middleX = (previous.x + x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
  });
  return `M0 ${points[0].y}H${points[0].x}${segments.join('')}H${width}`;
}

function createGridPath(width) {
  const columns = Array.from(
    { length: COLUMN_COUNT + 1 },
    (_, index) => `M${0.5 + (index * (width - 1)) / COLUMN_COUNT} 0V${HEIGHT}`,
  );
  return `${columns.join('')}M0 0.5H${width}M0 ${HEIGHT - 0.5}H${width}`;
}

/** An illustration of `levels`, not a measurement. */
export function ResponseCurve({ levels, isLocked }) {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();
  const color = isLocked ? colors.outline : colors.accent;
  const points = TONE_BANDS.map((band, index) => ({
    band,
    x: (width * (2 * index + 1)) / COLUMN_COUNT,
    y: ZERO_Y - (levels[band] / MAX_TONE_LEVEL) * MAX_OFFSET,
  }));
  const curvePath = createCurvePath(points, width);
  return (
    <Card aria-hidden style={styles.card}>
      <View onLayout={onLayout} style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT} fill="none">
            <Path d={createGridPath(width)} stroke={colors.divider} />
            <Path
              d={`${curvePath}V${ZERO_Y}H0Z`}
              fill={color}
              fillOpacity={0.14}
            />
            <Path
              d={`M0 ${ZERO_Y}H${width}`}
              stroke={colors.outline}
              strokeDasharray="3 4"
            />
            <Path d={curvePath} stroke={color} strokeWidth={2.5} />
            {points.map(({ band, x, y }) => (
              <Circle
                key={band}
                cx={x}
                cy={y}
                r={5}
                fill={color}
                stroke={colors.surface}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
      </View>
      <View style={styles.axis}>
        {AXIS_LABELS.map(label => (
          <Text
            key={label}
            variant="label"
            color="textSecondary"
            isCentered
            style={styles.axisLabel}
          >
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12, gap: 6 },
  plot: { height: HEIGHT },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
});
