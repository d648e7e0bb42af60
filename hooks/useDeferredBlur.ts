import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Returns a blur handler that defers `onBlur` from `mousedown` to `mouseup`. A layout shift between
 * the two would move the pressed control from under the pointer, and the browser would drop the click.
 */
export function useDeferredBlur(onBlur: () => void): () => void {
  const activePress = useRef<{ hasBlurred: boolean }>(null);
  const reportBlur = useEffectEvent(onBlur);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    function handleMouseDown({ button }: MouseEvent): void {
      // A context menu suppresses the `mouseup` of the secondary button.
      if (button === 0) activePress.current ??= { hasBlurred: false };
    }
    function handleMouseUp(): void {
      if (activePress.current?.hasBlurred) reportBlur();
      activePress.current = null;
    }
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('mousedown', handleMouseDown, options);
    window.addEventListener('mouseup', handleMouseUp, options);
    return () => controller.abort();
  }, []);

  return () => {
    if (activePress.current) activePress.current.hasBlurred = true;
    else onBlur();
  };
}
