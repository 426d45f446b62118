import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of stable identity that calls the latest `callback`. */
export function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current?.(...values), []);
}
