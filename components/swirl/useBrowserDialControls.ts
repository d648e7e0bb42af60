import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { Dial } from './useDial';

const WHEEL_DEGREES_PER_PIXEL = 0.15;
const INDEX_CHANGES: Record<string, number> = { ArrowRight: 1, ArrowLeft: -1 };

interface BrowserDialOptions {
  dial: Dial;
  stepAngle: number;
  isEnabled: boolean;
  onGoUp: () => void;
}

/** Adds the mouse wheel and the arrow keys to the referenced view, whose list items are the ring's nodes. */
export function useBrowserDialControls({
  dial,
  stepAngle,
  isEnabled,
  onGoUp,
}: BrowserDialOptions): RefObject<View | null> {
  const ref = useRef<View>(null);

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    const isZooming = event.ctrlKey;
    if (isZooming) return;
    event.preventDefault();
    dial.turnBy((event.deltaY + event.deltaX) * WHEEL_DEGREES_PER_PIXEL);
  });

  const handleKeyDown = useEffectEvent((event: KeyboardEvent, element: HTMLElement) => {
    if (!event.key.startsWith('Arrow') || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    const nodes = Array.from(element.querySelectorAll<HTMLElement>('li:not([aria-hidden=true]) button'));
    const focusedIndex = nodes.findIndex((node) => node === event.target);
    if (event.key === 'ArrowUp') onGoUp();
    if (event.key === 'ArrowDown') nodes[focusedIndex]?.click();
    const indexChange = INDEX_CHANGES[event.key];
    if (!indexChange || nodes.length === 0) return;
    const nextIndex = focusedIndex === -1 ? 0 : (focusedIndex + indexChange + nodes.length) % nodes.length;
    nodes[nextIndex]?.focus({ preventScroll: true });
    dial.turnTo(-nextIndex * stepAngle);
  });

  useEffect(() => {
    const element = ref.current;
    if (Platform.OS !== 'web' || !isEnabled || !(element instanceof HTMLElement)) return undefined;
    // The previous ring is about to unmount, which would drop the focus.
    if (element.closest('[role=region]')?.contains(document.activeElement))
      element.focus({ preventScroll: true });
    const controller = new AbortController();
    const options = { signal: controller.signal, passive: false };
    element.addEventListener('wheel', (event) => handleWheel(event), options);
    element.addEventListener('keydown', (event) => handleKeyDown(event, element), options);
    return () => controller.abort();
  }, [isEnabled]);

  return ref;
}
