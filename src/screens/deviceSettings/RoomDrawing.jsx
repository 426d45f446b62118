import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const LAYOUTS = {
  off: { transform: 'translate(28 26)', isSilent: true },
  freeStanding: { transform: 'translate(28 22)' },
  nearWall: { transform: 'translate(28 12)', wallPath: 'M4 4H52' },
  corner: { transform: 'translate(17 17) rotate(-45)', wallPath: 'M4 48V4H52' },
};

/** A room from above, with the system placed as in the tuning `mode`. */
export function RoomDrawing({ mode, color }) {
  const { colors } = useTheme();
  const { transform, wallPath, isSilent } = LAYOUTS[mode];
  return (
    <Svg aria-hidden width={56} height={52} viewBox="0 0 56 52">
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={4} y={4} width={48} height={44} rx={2} opacity={0.35} />
        {wallPath && <Path d={wallPath} strokeWidth={3} />}
        <G transform={transform}>
          <Rect
            x={-9}
            y={-4}
            width={18}
            height={8}
            rx={2}
            fill={colors[color]}
          />
          {!isSilent && <Path d="M-7 9q7 5 14 0M-11 14q11 8 22 0" />}
        </G>
        {isSilent && <Path d="M14 40L42 12" />}
      </G>
    </Svg>
  );
}
