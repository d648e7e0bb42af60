import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import findLast from 'lodash/findLast';
import type { ScreenName } from '@/types/navigation';

/** True while `screenName` is focused, or is covered only by profiles. */
export function isScreenActive(rootState: NavigationState | undefined, screenName: ScreenName): boolean {
  const route = findLast(rootState?.routes, ({ name }) => name !== 'WorkerProfile');
  return route !== undefined && (getFocusedRouteNameFromRoute(route) ?? route.name) === screenName;
}
