import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTheme } from '../../theme/useTheme';

/** Marks the current track. */
export function LevelIcon() {
  const { colors } = useTheme();
  return (
    <ChartNoAxesColumn
      aria-hidden
      size={20}
      strokeWidth={3}
      color={colors.accent}
    />
  );
}
