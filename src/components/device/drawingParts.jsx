import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const METER_TICK_ANGLES = [-32, -24, -16, -8, 0, 8, 16, 24, 32];
const METER_PEAK_ANGLE = 24;

export function Feet({ leftX, rightX, y }) {
  return <Path d={`M${leftX} ${y}l2 5h24l2-5M${rightX} ${y}l2 5h24l2-5`} />;
}

/** A front panel with its receding top and two feet. */
export function Cabinet({ x, y, width, height }) {
  return (
    <>
      <Path d={`M${x + 3} ${y}l14-9h${width - 34}l14 9`} opacity={0.5} />
      <Rect x={x} y={y} width={width} height={height} rx={4} />
      <Feet leftX={x + 18} rightX={x + width - 46} y={y + height} />
    </>
  );
}

function LitWindow(frame) {
  const { colors } = useTheme();
  return <Rect {...frame} rx={2} fill={colors.accent} fillOpacity={0.13} />;
}

/** A lit window with two lines of text. */
export function Display({ x, y, width, height }) {
  const { colors } = useTheme();
  const textX = x + 8;
  const middleY = y + height / 2;
  return (
    <>
      <LitWindow x={x} y={y} width={width} height={height} />
      <Path
        d={`M${textX} ${middleY - 3}h${width * 0.5}M${textX} ${middleY + 3}h${width * 0.28}`}
        stroke={colors.accent}
      />
    </>
  );
}

/** `angle` is the pointer's direction in degrees, clockwise from the top. */
export function Knob({ x, y, radius, angle = -45 }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={radius} />
      <Circle cx={x} cy={y} r={radius - 4} opacity={0.35} />
      <Path
        d={`M${x} ${y - radius * 0.42}v${-radius * 0.34}`}
        transform={`rotate(${angle} ${x} ${y})`}
        stroke={colors.accent}
        strokeWidth={2.2}
      />
    </>
  );
}

export function ButtonStrip({ x, y, count }) {
  return Array.from({ length: count }, (_, index) => (
    <Circle key={index} cx={x + index * 14} cy={y} r={2.6} />
  ));
}

export function LevelMeter({ centerX, needleAngle }) {
  const { colors } = useTheme();
  const rotate = angle => `rotate(${angle} ${centerX} 76)`;
  return (
    <>
      <LitWindow x={centerX - 31} y={24} width={62} height={36} />
      <G strokeWidth={1}>
        {METER_TICK_ANGLES.map((angle, index) => (
          <Path
            key={angle}
            d={`M${centerX} 32v${index % 2 === 0 ? 4.5 : 2.5}`}
            transform={rotate(angle)}
            stroke={
              angle >= METER_PEAK_ANGLE ? colors.accent : colors.textSecondary
            }
          />
        ))}
      </G>
      <Path
        d={`M${centerX} 58V35`}
        transform={rotate(needleAngle)}
        stroke={colors.accent}
      />
    </>
  );
}

export function Loudspeaker({ centerX }) {
  return (
    <>
      <Rect x={centerX - 27} y={4} width={54} height={80} rx={4} />
      <Circle cx={centerX} cy={22} r={7} />
      <Circle cx={centerX} cy={56} r={18} />
      <Circle cx={centerX} cy={56} r={6} opacity={0.5} />
    </>
  );
}
