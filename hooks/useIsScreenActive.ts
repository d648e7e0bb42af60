import {
  getFocusedRouteNameFromRoute,
  NavigationContainerRefContext,
  type NavigationState,
} from '@react-navigation/native';
import findLast from 'lodash/findLast';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { ScreenName } from '@/types/navigation';

function findActiveScreenName(rootState: NavigationState | undefined): string | undefined {
  const route = findLast(rootState?.routes, ({ name }) => name !== 'WorkerProfile');
  return route && (getFocusedRouteNameFromRoute(route) ?? route.name);
}

/** True while `screenName` is focused, or is covered only by profiles. */
export function useIsScreenActive(screenName: ScreenName): boolean {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => container?.addListener('state', listener) ?? (() => undefined),
    [container],
  );
  return useSyncExternalStore(
    subscribe,
    () => findActiveScreenName(container?.getRootState()) === screenName,
  );
}
