import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { reportUserActivity } from '@/lib/userActivity';
import { AppearanceProvider } from './AppearanceProvider';
import { ToastHost } from './ToastHost';

/** Everything that the shared controls need above them. Mount it once, at the root. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    // Touch events bubble through the React tree, so this also receives those inside a modal.
    <View className="flex-1" onTouchStart={reportUserActivity}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppearanceProvider>
            {children}
            <ToastHost />
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}
