import { useEffect, useRef, useState } from 'react';
import { useScreenScroll } from '../../components/screen/screenContext';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { getIndexLetter } from '../../library/letterIndex/collations';
import { getObjectAt } from '../../library/listing/createContainerListing';

const JUMP_CLEARANCE = 8;

/**
 * Converts between the scroll offset of a list and child indexes, tells
 * `listing` which children are visible, and tracks the letter at the top.
 */
export function useViewport({ listing, snapshot, layout }) {
  const { rowHeight, columnCount } = layout;
  const { onScrollOffsetChange } = useScreenScroll();
  const listRef = useRef(null);
  const offsetRef = useRef(0);
  const frame = useMeasuredSize();
  const header = useMeasuredSize();
  const [letter, setLetter] = useState('A');

  const updateVisibleRange = useLatestCallback(() => {
    const top = offsetRef.current - header.height;
    const firstRow = Math.max(0, Math.round(top / rowHeight));
    const rowCount = Math.ceil(frame.height / rowHeight);
    const firstIndex = firstRow * columnCount;
    listing.setVisibleRange(firstIndex, firstIndex + rowCount * columnCount);
    // A letter that starts within a grid row owns that row.
    const letterIndex = firstRow === 0 ? 0 : firstIndex + columnCount - 1;
    const object = getObjectAt(snapshot, letterIndex);
    if (object) {
      setLetter(getIndexLetter(object.title));
    }
  });
  useEffect(updateVisibleRange, [
    updateVisibleRange,
    frame.height,
    layout,
    listing,
    snapshot,
  ]);

  function onScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
    onScrollOffsetChange(offsetRef.current);
    updateVisibleRange();
  }

  function getItemLayout(data, index) {
    return {
      index,
      length: rowHeight,
      offset: header.height + index * rowHeight,
    };
  }

  const scrollToIndex = useLatestCallback(index => {
    const row = Math.floor(index / columnCount);
    const offset =
      row === 0 ? 0 : getItemLayout(null, row).offset - JUMP_CLEARANCE;
    listRef.current?.scrollToOffset({ offset, animated: false });
  });

  return {
    listRef,
    frame,
    header,
    letter,
    onScroll,
    getItemLayout,
    scrollToIndex,
  };
}
