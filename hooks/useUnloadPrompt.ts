import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it reloads or closes the page. */
export function useUnloadPrompt(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return undefined;
    function handleBeforeUnload(event: Event): void {
      event.preventDefault();
    }
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, [isEnabled]);
}
