import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/useTheme';

/** ActivityIndicator ignores `aria-label`, so `label` is its accessibilityLabel. */
export function Spinner({ color = 'accent', label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      color={colors[color]}
    />
  );
}
