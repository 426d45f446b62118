import { useCallback, useState } from 'react';

/** Returns `{width, height, onLayout}`; both are 0 until the first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }, []);
  return { ...size, onLayout };
}
