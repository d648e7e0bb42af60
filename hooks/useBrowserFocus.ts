// Keyboard focus in the browser. On devices the system moves the focus into and out of modals.
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

function isFocusLost(): boolean {
  return Platform.OS === 'web' && document.activeElement === document.body;
}

/** Focuses the referenced view when it mounts. */
export function useInitialFocus(isEnabled = true): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    const element = ref.current;
    if (Platform.OS !== 'web' || !isEnabled || !(element instanceof HTMLElement)) return undefined;
    // A nested modal's focus trap activates after this effect, and focuses the modal's outermost wrapper.
    const reclaimFocus = ({ target }: FocusEvent): void => {
      if (target instanceof Node && target.contains(element.parentNode))
        queueMicrotask(() => element.focus());
    };
    element.focus();
    document.addEventListener('focusin', reclaimFocus);
    return () => document.removeEventListener('focusin', reclaimFocus);
  }, [isEnabled]);
  return ref;
}

/**
 * On unmount, focuses the element that had the focus before the first render. react-native-web's
 * modal records that element too late when its content focuses itself.
 */
export function useFocusReturn(): void {
  const [previousElement] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(
    () => () => {
      if (previousElement && previousElement instanceof HTMLElement)
        previousElement.focus({ preventScroll: true });
    },
    [previousElement],
  );
}

/** Focuses the referenced view when `rowCount` falls and the focus was lost with the removed row. */
export function useFocusAfterRemoval(rowCount: number): RefObject<View | null> {
  const ref = useRef<View>(null);
  const previousRowCount = useRef(rowCount);
  useEffect(() => {
    if (isFocusLost() && rowCount < previousRowCount.current) ref.current?.focus();
    previousRowCount.current = rowCount;
  }, [rowCount]);
  return ref;
}

/** Focuses the referenced view when `contentKey` changes and the focus was lost with the previous content. */
export function useFocusAfterReplacement(contentKey: string): RefObject<View | null> {
  const ref = useRef<View>(null);
  const previousKey = useRef(contentKey);
  useEffect(() => {
    if (isFocusLost() && contentKey !== previousKey.current) ref.current?.focus();
    previousKey.current = contentKey;
  }, [contentKey]);
  return ref;
}

/**
 * When the referenced view is uncovered and the focus was lost with its cover, focuses the control in it that
 * last had the focus, or else its first control.
 */
export function useFocusAfterUncovering(isCovered: boolean): RefObject<View | null> {
  const ref = useRef<View>(null);
  const lastControl = useRef<HTMLElement>(null);
  const wasCovered = useRef(isCovered);
  useEffect(() => {
    const element = ref.current;
    const shouldRestore = wasCovered.current && isFocusLost();
    wasCovered.current = isCovered;
    if (Platform.OS !== 'web' || isCovered || !(element instanceof HTMLElement)) return undefined;
    if (shouldRestore) {
      const control = lastControl.current?.isConnected
        ? lastControl.current
        : element.querySelector<HTMLElement>('[tabindex="0"]');
      control?.focus({ preventScroll: true });
    }
    const recordControl = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement) lastControl.current = target;
    };
    element.addEventListener('focusin', recordControl);
    return () => element.removeEventListener('focusin', recordControl);
  }, [isCovered]);
  return ref;
}
