import { useNavigationState } from '@react-navigation/native';
import type { TabName } from '@/types/navigation';

/** For a tab's screen. A tab stays active under a pushed screen, such as a profile. */
export function useIsTabActive(tabName: TabName): boolean {
  return useNavigationState((state) => state.routeNames[state.index] === tabName);
}
