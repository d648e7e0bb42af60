import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import { useContext, useMemo } from 'react';
import type { AdminParams, AdminSectionName } from '@/types/admin';
import type { TabName, TabParamList } from '@/types/navigation';

interface AppNavigation {
  /** Closes any pushed screens. Without `params`, the tab keeps those that it had. */
  openTab: <Name extends TabName>(name: Name, params?: TabParamList[Name]) => void;
  /** Pushes a profile, also on top of another worker's. A double tap pushes it once. */
  openWorkerProfile: (workerId: string, tab?: string) => void;
  openNotes: () => void;
  openAdminSection: (section: AdminSectionName, params?: AdminParams) => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  return useMemo(
    () => ({
      openTab: (screen, params) => {
        const merge = !params;
        const topRoute = container?.getRootState()?.routes.at(-1);
        const target = topRoute?.name === 'Tabs' ? topRoute.state?.key : undefined;
        // An action that goes through the root stack renders the navigators twice.
        navigation.dispatch(
          target
            ? { ...CommonActions.navigate(screen, params, { merge }), target }
            : CommonActions.navigate('Tabs', { screen, params, merge }, { pop: true }),
        );
      },
      openWorkerProfile: (workerId, tab) => {
        const isOpen = isMatch(container?.getCurrentRoute() ?? {}, {
          name: 'WorkerProfile',
          params: { workerId },
        });
        if (!isOpen) navigation.dispatch(StackActions.push('WorkerProfile', { workerId, tab }));
      },
      openNotes: () => navigation.navigate('Notes'),
      openAdminSection: (section, params) =>
        navigation.navigate(
          'Tabs',
          {
            screen: 'Admin',
            params: { screen: 'AdminSection', params: { section, ...params }, initial: false },
          },
          { pop: true },
        ),
    }),
    [navigation, container],
  );
}
