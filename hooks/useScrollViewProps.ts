import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Makes a scroll view a tab stop while it overflows, and lets taps through while the keyboard is open. */
export function useScrollViewProps(): ScrollViewProps {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: contentHeight > viewportHeight ? 0 : undefined,
    onLayout: (event) => setViewportHeight(Math.ceil(event.nativeEvent.layout.height)),
    onContentSizeChange: (_width, height) => setContentHeight(Math.floor(height)),
  };
}
