import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const TICK_COUNT = 21;
const SCALE_RANGE_DEGREES = 270;
const POINTER_TICK_INDEX = 13;
const COPPER_STOPS = [
  [0, '#FAC8A3'],
  [0.5, '#B8693A'],
  [1, '#6E3516'],
];

const getTickRotation = index =>
  `rotate(${(index / (TICK_COUNT - 1) - 0.5) * SCALE_RANGE_DEGREES})`;

function CopperGradient(props) {
  return (
    <LinearGradient {...props}>
      {COPPER_STOPS.map(([offset, color]) => (
        <Stop key={offset} offset={offset} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

/** The app icon's copper volume knob inside its scale. */
export function AppMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-29 -29 58 58">
      <Defs>
        <CopperGradient id="markRim" x1="0" y1="0" x2="0.5" y2="1" />
        <CopperGradient id="markFace" x1="1" y1="1.1" x2="-0.3" y2="-0.3" />
      </Defs>
      <G strokeWidth={1.5} strokeLinecap="round">
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <Line
            key={index}
            y1={-23.6}
            y2={-27.2}
            transform={getTickRotation(index)}
            stroke={
              index <= POINTER_TICK_INDEX ? colors.accent : colors.sliderTrack
            }
          />
        ))}
      </G>
      <Circle r={19.2} fill="url(#markRim)" />
      <Circle r={17.5} fill="url(#markFace)" />
      <Line
        y1={-7.5}
        y2={-14}
        transform={getTickRotation(POINTER_TICK_INDEX)}
        stroke="#FBF6EE"
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
