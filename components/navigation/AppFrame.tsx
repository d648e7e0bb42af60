import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxSync } from '@/components/inbox/InboxSync';
import { SignedInWorkerContext } from '@/context/SignedInWorkerContext';
import { useLayout } from '@/hooks/useLayout';
import type { TabName } from '@/types/navigation';
import { NavigationRail } from './NavigationRail';
import { OfflineBanner } from './OfflineBanner';

interface AppFrameProps {
  /** The state of the root stack. */
  state: NavigationState;
  children: ReactNode;
}

/** Surrounds every screen with the offline banner and, on tablets, the rail. */
export function AppFrame({ state, children }: AppFrameProps): ReactElement {
  const worker = useContext(SignedInWorkerContext);
  const insets = useSafeAreaInsets();
  const isTablet = useLayout() !== 'phone';
  const tabsRoute = state.routes.find((route) => route.name === 'Tabs');
  const topRouteName = state.routes[state.index]?.name;
  const isSettingPassword = topRouteName === 'SetPassword';

  return (
    <View className="flex-1 flex-row">
      {worker && <InboxSync key={worker.id} />}
      {worker && tabsRoute && isTablet && !isSettingPassword && (
        // The rail overlaps the screen by the inset that both of them add.
        <View className="z-20 flex-row" style={{ marginRight: -insets.left }}>
          <NavigationRail
            activeTab={
              topRouteName === 'Notes'
                ? 'Notes'
                : ((getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home') as TabName)
            }
          />
        </View>
      )}
      <View className="flex-1">
        <OfflineBanner />
        {children}
      </View>
    </View>
  );
}
