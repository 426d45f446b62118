import { createContext, useContext } from 'react';

export const ScreenScrollContext = createContext(null);

/**
 * Connects the scrolling child of a Screen to it.
 *
 * @returns {{onScroll: Function, onScrollOffsetChange: Function,
 *   bottomPadding: number}} Either callback moves the page title into the
 *   header bar. `bottomPadding` clears the mini player and the home bar.
 */
export function useScreenScroll() {
  return useContext(ScreenScrollContext);
}
