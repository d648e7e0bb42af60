import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useRefresh, type RefreshHandler } from '@/hooks/useRefresh';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';

export function PanelScrollView({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh: RefreshHandler }>): ReactElement {
  const { primary } = usePalette();
  const scrollViewProps = useScrollViewProps();
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={primary}
      colors={[primary]}
    />
  );
  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={Platform.OS === 'web' ? undefined : refreshControl}
      className="-m-1"
    >
      {/* The padding leaves room for focus outlines. */}
      <View className="grow gap-3 p-1">{children}</View>
    </ScrollView>
  );
}
