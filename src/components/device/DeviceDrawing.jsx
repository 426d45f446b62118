import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import {
  ButtonStrip,
  Cabinet,
  Display,
  Feet,
  Knob,
  LevelMeter,
  Loudspeaker,
} from './drawingParts';

const VIEW_WIDTH = 310;
const VIEW_HEIGHT = 88;
const KNOB_SWEEP_DEGREES = 270;
const GRILLE_PATH = Array.from(
  { length: 7 },
  (_, index) => `M46 ${24 + index * 7.2}h62m94 0h62`,
).join('');

function NetworkPlayer({ knobAngle }) {
  return (
    <>
      <Cabinet x={2} y={30} width={306} height={44} />
      <Circle cx={28} cy={52} r={7} />
      <Display x={92} y={40} width={126} height={24} />
      <Knob x={272} y={52} radius={13} angle={knobAngle} />
    </>
  );
}

function NetworkAmplifier({ knobAngle }) {
  const { colors } = useTheme();
  return (
    <>
      <Cabinet x={2} y={13} width={306} height={67} />
      <Knob x={42} y={42} radius={14} />
      <LevelMeter centerX={113} needleAngle={-14} />
      <LevelMeter centerX={183} needleAngle={9} />
      <Knob x={262} y={46} radius={23} angle={knobAngle} />
      <ButtonStrip x={106} y={70} count={7} />
      <Circle cx={20} cy={69} r={2} fill={colors.accent} stroke="none" />
      <Rect x={34} y={67} width={16} height={4} rx={1} opacity={0.6} />
    </>
  );
}

function CdSystem({ knobAngle }) {
  return (
    <>
      <Loudspeaker centerX={37} />
      <Loudspeaker centerX={273} />
      <Cabinet x={78} y={31} width={154} height={48} />
      <Path d="M94 42h84" />
      <Display x={94} y={50} width={84} height={20} />
      <Knob x={205} y={55} radius={14} angle={knobAngle} />
    </>
  );
}

function CdAmplifier({ knobAngle }) {
  return (
    <>
      <Cabinet x={2} y={18} width={306} height={60} />
      <Circle cx={28} cy={48} r={7} />
      <Rect x={72} y={28} width={146} height={10} rx={2} />
      <Display x={72} y={46} width={146} height={22} />
      <Knob x={266} y={48} radius={19} angle={knobAngle} />
    </>
  );
}

function CompactSystem() {
  return (
    <>
      <Rect x={30} y={12} width={250} height={67} rx={16} />
      <Feet leftX={60} rightX={222} y={79} />
      <Path d={GRILLE_PATH} opacity={0.5} />
      <Display x={122} y={26} width={66} height={24} />
      <ButtonStrip x={134} y={64} count={4} />
    </>
  );
}

function MusicServer() {
  return (
    <>
      <Cabinet x={56} y={13} width={198} height={67} />
      <Rect x={76} y={26} width={158} height={6} rx={3} />
      <Display x={76} y={44} width={84} height={24} />
      <Rect x={178} y={53} width={18} height={7} rx={1} />
      <Circle cx={224} cy={56} r={9} />
    </>
  );
}

function Phone() {
  return (
    <>
      <Rect x={132} y={3} width={46} height={82} rx={9} />
      <Path d="M150 10h10M148 79h14" opacity={0.5} />
      <Display x={139} y={20} width={32} height={32} />
      <Path d="M152 60v10l8-5z" />
      <Path d="M116 33q-8 11 0 22M194 33q8 11 0 22" />
      <Path d="M103 24q-14 20 0 40M207 24q14 20 0 40" opacity={0.5} />
    </>
  );
}

const DRAWINGS = {
  networkPlayer: NetworkPlayer,
  networkAmp: NetworkAmplifier,
  cdSystem: CdSystem,
  cdAmp: CdAmplifier,
  compactSystem: CompactSystem,
  musicServer: MusicServer,
  phone: Phone,
};

/**
 * The line drawing of a model class. Its volume knob points at `volumeLevel`,
 * 0 to 100, when that is given.
 */
export function DeviceDrawing({
  modelClass,
  width,
  volumeLevel = null,
  color = 'textPrimary',
}) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[modelClass] ?? NetworkPlayer;
  const scale = width / VIEW_WIDTH;
  const knobAngle =
    volumeLevel === null
      ? undefined
      : (volumeLevel / 100 - 0.5) * KNOB_SWEEP_DEGREES;
  return (
    <Svg
      aria-hidden
      width={width}
      height={VIEW_HEIGHT * scale}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={Math.max(1.3, 0.8 / scale)}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Drawing knobAngle={knobAngle} />
      </G>
    </Svg>
  );
}
