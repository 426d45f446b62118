import { useEffect, useRef, useState } from 'react';
import { timings } from '../theme/motion';

/**
 * Returns `content` while `isVisible`, its last value during the closing
 * animation, and null afterwards.
 */
export function useClosingContent(isVisible, content) {
  const [isMounted, setIsMounted] = useState(isVisible);
  const lastContent = useRef(content);
  useEffect(() => {
    if (isVisible) {
      lastContent.current = content;
    }
  });
  useEffect(() => {
    if (isVisible) {
      setIsMounted(true);
    } else if (isMounted) {
      const { duration } = timings.sheetClose;
      const timer = setTimeout(() => setIsMounted(false), duration);
      return () => clearTimeout(timer);
    }
  }, [isMounted, isVisible]);
  if (isVisible) {
    return content;
  }
  return isMounted ? lastContent.current : null;
}
