import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes } from '../../theme/tokens';
import { useScreenScroll } from './screenContext';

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
