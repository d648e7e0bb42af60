import { Platform } from 'react-native';

const BROWSER_EVENTS = ['pointerdown', 'keydown', 'wheel'];
// react-native-web stops the propagation of key events in text fields.
const BROWSER_LISTENER_OPTIONS = { capture: true, passive: true };

const listeners = new Set<() => void>();

export function reportUserActivity(): void {
  for (const listener of listeners) listener();
}

/** Calls `listener` on each touch, press or keystroke. Returns a function that unsubscribes it. */
export function subscribeToUserActivity(listener: () => void): () => void {
  const browserEvents = Platform.OS === 'web' ? BROWSER_EVENTS : [];
  listeners.add(listener);
  for (const event of browserEvents) document.addEventListener(event, listener, BROWSER_LISTENER_OPTIONS);
  return () => {
    listeners.delete(listener);
    for (const event of browserEvents)
      document.removeEventListener(event, listener, BROWSER_LISTENER_OPTIONS);
  };
}
