import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height and its `onLayout`. A hidden view keeps its last height. */
export function useLayoutHeight(initialHeight: number) {
  const [height, setHeight] = useState(initialHeight);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) {
      setHeight(Math.round(layout.height));
    }
  }
  return [height, handleLayout] as const;
}
