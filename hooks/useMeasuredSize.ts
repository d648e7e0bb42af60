import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Both dimensions are 0 until the first layout. */
export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0, and would lose its scroll position if its charts collapsed.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, onLayout: handleLayout };
}
