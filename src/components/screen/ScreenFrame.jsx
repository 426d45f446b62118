import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { BottomFade } from '../ui/BottomFade';
import { KeyboardAvoidingFrame } from '../ui/KeyboardAvoidingFrame';
import { ScreenScrollContext } from './screenContext';

const TITLE_SCROLL_OFFSET = 56;
const MINI_PLAYER_CLEARANCE = 84;
const CONTENT_END_PADDING = 16;

/**
 * Lays out `renderHeader(isScrolled)`, a scrolling body and a `footer` or
 * `miniPlayer`, clear of the safe areas and the keyboard.
 */
export function ScreenFrame({
  renderHeader,
  backdrop,
  footer,
  miniPlayer,
  children,
}) {
  const styles = useStyles();
  const { topInset, bottomInset, pageMargin, sidePadding } = useLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const clearance = miniPlayer ? MINI_PLAYER_CLEARANCE : CONTENT_END_PADDING;
  const bottomPadding = footer ? CONTENT_END_PADDING : clearance + bottomInset;

  const screenScroll = useMemo(() => {
    const onScrollOffsetChange = offset =>
      setIsScrolled(offset > TITLE_SCROLL_OFFSET);
    return {
      bottomPadding,
      onScrollOffsetChange,
      onScroll: event =>
        onScrollOffsetChange(event.nativeEvent.contentOffset.y),
    };
  }, [bottomPadding]);

  return (
    <View style={styles.screen}>
      {backdrop}
      <KeyboardAvoidingFrame
        style={[styles.body, sidePadding, { paddingTop: topInset }]}
      >
        {renderHeader(isScrolled)}
        <View style={styles.body}>
          <ScreenScrollContext value={screenScroll}>
            {children}
          </ScreenScrollContext>
          {footer && <BottomFade height={CONTENT_END_PADDING} />}
        </View>
        {footer && (
          <View
            style={[
              styles.footer,
              {
                maxWidth: sizes.maxFormWidth + 2 * pageMargin,
                paddingHorizontal: pageMargin,
                paddingBottom: bottomInset + 6,
              },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingFrame>
      {!footer && miniPlayer}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { width: '100%', alignSelf: 'center', paddingTop: 10 },
}));
