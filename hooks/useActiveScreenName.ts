import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import findLast from 'lodash/findLast';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { ScreenName } from '@/types/navigation';

function findActiveScreenName(rootState: NavigationState | undefined): ScreenName | undefined {
  const route = findLast(rootState?.routes, ({ name }) => name !== 'WorkerProfile');
  return route && ((getFocusedRouteNameFromRoute(route) ?? route.name) as ScreenName);
}

/** The focused screen, or the screen under it while profiles are open. */
export function useActiveScreenName(): ScreenName | undefined {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => container?.addListener('state', listener) ?? (() => undefined),
    [container],
  );
  return useSyncExternalStore(subscribe, () => findActiveScreenName(container?.getRootState()));
}
