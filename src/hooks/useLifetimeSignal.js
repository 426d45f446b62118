import { useEffect, useState } from 'react';

/** Returns an AbortSignal that aborts when the component unmounts. */
export function useLifetimeSignal() {
  const [controller, setController] = useState(() => new AbortController());
  useEffect(() => {
    // Fast Refresh runs the cleanup on a component that stays mounted.
    if (controller.signal.aborted) {
      setController(new AbortController());
    }
    return () => controller.abort();
  }, [controller]);
  return controller.signal;
}
