import { focusManager } from '@tanstack/react-query';
import * as ScreenCapture from 'expo-screen-capture';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * Hides the content in the app switcher while the caller is mounted. The system takes its snapshot before
 * React could render a cover, so iOS needs a native blur, and Android needs FLAG_SECURE, which also blocks
 * screenshots.
 */
export function useAppSwitcherCover(): void {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      void ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    if (Platform.OS === 'android') {
      void ScreenCapture.preventScreenCaptureAsync();
      return () => void ScreenCapture.allowScreenCaptureAsync();
    }
    return undefined;
  }, []);
}

/** True while iOS blurs the app. The blur lies under any modal, which must therefore hide its own content. */
export function useIsAppBlurred(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return Platform.OS === 'ios' && !isAppActive;
}
