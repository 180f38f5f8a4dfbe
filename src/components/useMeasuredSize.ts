import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns the size of the view that gets `onLayout`. It is 0 × 0 before the first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }
  return { size, onLayout };
}
