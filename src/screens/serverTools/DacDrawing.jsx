import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Cabinet, Display, Knob } from '../../components/device/drawingParts';
import { useTheme } from '../../theme/useTheme';

const VIEW_WIDTH = 310;
const VIEW_HEIGHT = 96;

/** A server cabled to a DAC. The cable is lit while `isActive`. */
export function DacDrawing({ width, hasDac, isActive }) {
  const { colors } = useTheme();
  const cableColor = isActive ? colors.accent : colors.outline;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <G
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Cabinet x={2} y={10} width={156} height={62} />
        <Rect x={16} y={22} width={128} height={6} rx={3} />
        <Display x={16} y={38} width={76} height={24} />
        <Rect x={120} y={47} width={18} height={7} rx={1} />
        <G stroke={hasDac ? colors.textPrimary : colors.outline}>
          {hasDac ? (
            <>
              <Cabinet x={208} y={36} width={100} height={36} />
              <Circle cx={226} cy={54} r={3} />
              <Circle cx={250} cy={54} r={2} fill={cableColor} stroke="none" />
              <Knob x={286} y={54} radius={10} />
            </>
          ) : (
            <Rect
              x={208}
              y={36}
              width={100}
              height={36}
              rx={5}
              strokeDasharray={[3, 5]}
            />
          )}
        </G>
        <Path
          d="M129 54v14q0 24 26 24h45q26 0 26-24V57"
          stroke={cableColor}
          strokeWidth={isActive ? 2.4 : 1.3}
          strokeDasharray={isActive ? undefined : [3, 5]}
        />
      </G>
    </Svg>
  );
}
