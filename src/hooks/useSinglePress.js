import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps `onPress` so that the second tap of a double tap is ignored. */
export function useSinglePress(onPress) {
  const lastPressedAtMs = useRef(-Infinity);
  return () => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastPressedAtMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressedAtMs.current = nowMs;
      onPress?.();
    }
  };
}
