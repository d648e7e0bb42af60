import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BottomBar } from '@/components/navigation/BottomBar';
import { createLazyScreen, useScreenPreloading } from '@/components/navigation/createLazyScreen';
import { renderScreenLayout } from '@/components/navigation/ScreenLayout';
import { TABS } from '@/components/navigation/tabs';
import { useLayout } from '@/hooks/useLayout';
import { addParamHistory } from '@/lib/paramHistory';
import type { TabName, TabParamList } from '@/types/navigation';
import { HomeScreen } from './home';

const SwirlScreen = createLazyScreen(async () => (await import('./everydayScreens')).SwirlScreen, {
  preload: true,
});
const TimeOffScreen = createLazyScreen(async () => (await import('./everydayScreens')).TimeOffScreen, {
  preload: true,
});
const InboxScreen = createLazyScreen(async () => (await import('./everydayScreens')).InboxScreen, {
  preload: true,
});
const SettingsScreen = createLazyScreen(async () => (await import('./everydayScreens')).SettingsScreen, {
  preload: true,
});
const AnalyticsScreen = createLazyScreen(async () => (await import('./analytics')).AnalyticsScreen, {
  title: TABS.Analytics.label,
});
const AdminScreen = createLazyScreen(async () => (await import('./admin')).AdminScreen, {
  title: TABS.Admin.label,
});

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isPhone = useLayout() === 'phone';
  useScreenPreloading();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      UNSTABLE_router={addParamHistory}
      // On tablets, AppFrame draws a rail that also stays beside pushed screens.
      tabBar={({ state }) => isPhone && <BottomBar activeTab={state.routeNames[state.index] as TabName} />}
      screenLayout={renderScreenLayout}
      screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].label })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Swirl" component={SwirlScreen} />
      <Tab.Screen name="TimeOff" component={TimeOffScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Admin" component={AdminScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
