import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/useTheme';

export function Spinner({ color = 'accent', label = 'Loading' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
