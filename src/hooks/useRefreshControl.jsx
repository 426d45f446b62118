import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';

/**
 * Returns a list's `refreshControl`, which spins until the promise of
 * `onRefresh` settles; undefined without `onRefresh`.
 */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
