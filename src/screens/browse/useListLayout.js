import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { TILE_TEXT_GAP } from '../../components/library/CoverTile';
import { useLayout } from '../../hooks/useLayout';
import { sizes, typography } from '../../theme/tokens';
import { LETTER_INDEX_WIDTH } from './LetterIndex';

const TARGET_TILE_SIZE = 164;
const MIN_COLUMN_COUNT = 2;
export const TILE_GAP = 14;
const ROW_PADDING = 6;
const INDEX_CLEARANCE = 4;

const { titleSmall, caption } = typography;

/**
 * Returns the geometry of a container's rows. All rows have one height, derived
 * from the text scale, so the offset of any of 200,000 is a multiplication.
 */
export function useListLayout({ isGrid, hasLetterIndex }) {
  const { fontScale } = useWindowDimensions();
  const { stackWidth, pageMargin, isLargeText } = useLayout();
  return useMemo(() => {
    const rightMargin = hasLetterIndex
      ? Math.max(pageMargin, LETTER_INDEX_WIDTH + INDEX_CLEARANCE)
      : pageMargin;
    const margins = { leftMargin: pageMargin, rightMargin };
    if (!isGrid) {
      const textHeight = 2 * titleSmall.lineHeight + caption.lineHeight;
      const rowHeight = Math.max(
        sizes.trackRow,
        Math.ceil(textHeight * fontScale) + ROW_PADDING,
      );
      return { ...margins, isGrid, columnCount: 1, rowHeight };
    }
    const gridWidth = stackWidth - pageMargin - rightMargin + TILE_GAP;
    const columnCount =
      Math.max(
        MIN_COLUMN_COUNT,
        Math.round(gridWidth / (TARGET_TILE_SIZE + TILE_GAP)),
      ) - (isLargeText ? 1 : 0);
    const tileSize = Math.floor(gridWidth / columnCount - TILE_GAP);
    const textHeight = (titleSmall.lineHeight + caption.lineHeight) * fontScale;
    const rowHeight =
      tileSize + TILE_TEXT_GAP + Math.ceil(textHeight) + TILE_GAP;
    return { ...margins, isGrid, columnCount, tileSize, rowHeight };
  }, [fontScale, hasLetterIndex, isGrid, isLargeText, pageMargin, stackWidth]);
}
