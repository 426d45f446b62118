import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** A decorative ring filled clockwise to `fraction`, from 0 to 1. */
export function ProgressRing({ fraction, size, strokeWidth = 2.5, style }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  return (
    <Svg aria-hidden width={size} height={size} fill="none" style={style}>
      <Circle {...circle} stroke={colors.sliderTrack} />
      {fraction > 0 && (
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}
