import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE, sizes } from '../theme/tokens';

const MIN_TWO_PANE_HEIGHT = 600;
const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 480;
const MIN_BOTTOM_INSET = 16;

/** Returns the measurements that depend on the window and the text scale. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTwoPane =
    width >= sizes.twoPaneMinWidth && height >= MIN_TWO_PANE_HEIGHT;
  const pageMargin = isTwoPane ? sizes.tabletPageMargin : sizes.pageMargin;
  const stackWidth =
    width -
    insets.left -
    insets.right -
    (isTwoPane ? sizes.playerPaneWidth : 0);
  return {
    isTwoPane,
    isNarrow: width < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
    isLargeText: fontScale > COMPACT_FONT_SCALE,
    pageMargin,
    stackWidth,
    contentWidth: stackWidth - 2 * pageMargin,
    // One pane draws its backdrop under a side cutout and pads its content.
    sidePadding: isTwoPane
      ? null
      : { paddingLeft: insets.left, paddingRight: insets.right },
    topInset: insets.top,
    bottomInset: Math.max(insets.bottom, MIN_BOTTOM_INSET),
  };
}
