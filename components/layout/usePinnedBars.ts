import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

// Room for one labelled field and its message.
const MIN_VIEWPORT_HEIGHT = 120;

interface PinnedBars {
  /** When false, the bars belong inside the scroll view. */
  isPinned: boolean;
  /** For the `onLayout` of the scroll view between the bars. */
  onViewportLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Unpins a header and footer that leave no room between them, as with a long message, large text or a phone in
 * landscape. They stay unpinned until the window's height changes, since unpinning itself enlarges the viewport.
 */
export function usePinnedBars(): PinnedBars {
  const windowHeight = useWindowDimensions().height;
  const [unpinnedWindowHeight, setUnpinnedWindowHeight] = useState<number>();

  function onViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden view measures 0 in both dimensions.
    if (layout.width > 0 && layout.height < MIN_VIEWPORT_HEIGHT) setUnpinnedWindowHeight(windowHeight);
  }

  return { isPinned: windowHeight !== unpinnedWindowHeight, onViewportLayout };
}
