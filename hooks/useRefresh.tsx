import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from './usePalette';

export type RefreshHandler = () => Promise<unknown>;

interface Refresh {
  isRefreshing: boolean;
  startRefresh: () => void;
  /** For a ScrollView. Undefined in a browser, which has no pull-to-refresh. */
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** Tracks only refreshes that the user started, so that a background refetch shows no spinner. */
export function useRefresh(onRefresh: RefreshHandler | undefined): Refresh {
  const { primary } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    if (!onRefresh) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  const refreshControl =
    onRefresh && Platform.OS !== 'web' ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={primary}
        colors={[primary]}
      />
    ) : undefined;

  return { isRefreshing, startRefresh, refreshControl };
}
