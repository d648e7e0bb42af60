import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useContext, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { SignedInWorkerContext } from '@/context/SignedInWorkerContext';
import { useFocusAfterUncovering } from '@/hooks/useBrowserFocus';
import type { ScreenName } from '@/types/navigation';
import { canOpenScreen } from '@/utils/screenAccess';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { UnavailableScreen } from './UnavailableScreen';

// In a browser, the default presentation gives covered screens `display: none`. A list then measures every
// row as 0 high, renders all of them and loses its scroll position.
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

// `visibility` is inherited, so changing it restyles every element of the screen. It is for Safari before 18.
const HIDDEN_SCREEN_CLASSES =
  'web:[content-visibility:hidden] web:invisible web:supports-[content-visibility:hidden]:visible';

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
  const ref = useFocusAfterUncovering(!isFocused);
  return (
    // A browser only stacks a hidden screen behind the active one, where its controls could still take the focus.
    <View
      ref={ref}
      // The navigator toggles `pointer-events`, which every element of the screen would inherit.
      className={`flex-1 web:pointer-events-auto ${isFocused ? '' : HIDDEN_SCREEN_CLASSES}`}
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
