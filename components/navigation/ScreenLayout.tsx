import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { SignedInWorkerContext } from '@/context/SignedInWorkerContext';
import type { ScreenName } from '@/types/navigation';
import { canOpenScreen } from '@/utils/screenAccess';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { UnavailableScreen } from './UnavailableScreen';

interface ScreenLayoutProps {
  route: { name: ScreenName; params?: object };
  children: ReactElement;
}

function GuardedScreen({ route, children }: ScreenLayoutProps): ReactElement {
  const worker = useContext(SignedInWorkerContext);
  if (worker && !canOpenScreen(worker.role, route.name)) {
    return (
      <UnavailableScreen
        icon="lock-closed-outline"
        title="You do not have access to this page"
        message="Ask your administrator if you need it for your work."
      />
    );
  }
  return <ScreenErrorBoundary params={route.params}>{children}</ScreenErrorBoundary>;
}

function ScreenLayout(props: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    // A browser only stacks a hidden tab behind the active one, where its controls could still take the focus.
    <View
      className={`flex-1 ${isFocused ? '' : 'web:invisible'}`}
      // A tap that no control takes closes the keyboard, for which an iPhone has no key.
      onStartShouldSetResponder={() => Keyboard.isVisible()}
      onResponderRelease={Keyboard.dismiss}
    >
      <GuardedScreen {...props} />
    </View>
  );
}

/** A navigator's `screenLayout`: the role check and the error boundary around every screen. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  return <ScreenLayout route={route}>{children}</ScreenLayout>;
}
