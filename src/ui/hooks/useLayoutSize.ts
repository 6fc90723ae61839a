import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the size of the view that receives `onLayout`. Both are 0 before the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }, []);

  return { ...size, onLayout };
}
