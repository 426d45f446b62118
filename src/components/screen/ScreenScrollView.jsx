import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useScreenScroll } from './screenContext';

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

/** The scrolling body of a Screen, with page margins. `isForm` narrows it. */
export function ScreenScrollView({
  isForm = false,
  onRefresh,
  contentStyle,
  ...props
}) {
  const { pageMargin } = useLayout();
  const { onScroll, bottomPadding } = useScreenScroll();
  return (
    <ScrollView
      onScroll={onScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: pageMargin, paddingBottom: bottomPadding },
        isForm && styles.form,
        isForm && { maxWidth: sizes.maxFormWidth + 2 * pageMargin },
        contentStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { width: '100%', alignSelf: 'center' },
});
