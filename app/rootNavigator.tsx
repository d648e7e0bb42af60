import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/navigation/AppFrame';
import { createLazyScreen } from '@/components/navigation/createLazyScreen';
import { renderScreenLayout, STACK_SCREEN_OPTIONS } from '@/components/navigation/ScreenLayout';
import { useNavigationTheme } from '@/hooks/useNavigationTheme';
import { useSessionStore } from '@/store/session';
import type { StackParamList } from '@/types/navigation';
import { ForgotPasswordScreen } from './forgotPassword';
import { linking } from './linking';
import { NotFoundScreen } from './notFound';
import { SetPasswordScreen } from './setPassword';
import { SignInScreen } from './signIn';
import { TabNavigator } from './tabNavigator';
import { TenantEntryScreen } from './tenantEntry';
import { usePendingLink } from './usePendingLink';

const WorkerProfileScreen = createLazyScreen(
  async () => (await import('./everydayScreens')).WorkerProfileScreen,
  { preload: true },
);
const TimeOffRequestScreen = createLazyScreen(
  async () => (await import('./everydayScreens')).TimeOffRequestScreen,
  { preload: true },
);
const TeamCalendarScreen = createLazyScreen(
  async () => (await import('./everydayScreens')).TeamCalendarScreen,
);
const NotesScreen = createLazyScreen(async () => (await import('./everydayScreens')).NotesScreen);
const AttentionScreen = createLazyScreen(async () => (await import('./everydayScreens')).AttentionScreen);

const Stack = createNativeStackNavigator<StackParamList>();

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Orrery` : 'Orrery';
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const isSignedIn = useSessionStore((state) => state.worker !== null);
  const hasTenant = useSessionStore((state) => state.tenant !== null);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const theme = useNavigationTheme();
  usePendingLink(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
        layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
      >
        {isSignedIn && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="WorkerProfile"
              component={WorkerProfileScreen}
              options={{ title: 'Profile' }}
            />
            <Stack.Screen
              name="TimeOffRequest"
              component={TimeOffRequestScreen}
              options={{ title: 'Request time off' }}
            />
            <Stack.Screen
              name="TeamCalendar"
              component={TeamCalendarScreen}
              options={{ title: 'Team calendar' }}
            />
            <Stack.Screen name="Notes" component={NotesScreen} options={{ title: 'My Notes' }} />
            <Stack.Screen
              name="Attention"
              component={AttentionScreen}
              options={{ title: 'Needs attention' }}
            />
            <Stack.Screen name="NotFound" component={NotFoundScreen} options={{ title: 'Page not found' }} />
          </>
        )}
        {!isSignedIn && !hasTenant && (
          <Stack.Screen name="TenantEntry" component={TenantEntryScreen} options={{ title: 'Welcome' }} />
        )}
        {!isSignedIn && hasTenant && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
            <Stack.Screen
              name="ForgotPassword"
              component={ForgotPasswordScreen}
              options={{ title: 'Forgot password' }}
            />
          </>
        )}
        {/* A mailed link must also open on a device where somebody is signed in. */}
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} options={{ title: 'Set password' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
