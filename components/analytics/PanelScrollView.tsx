import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefresh, type RefreshHandler } from '@/hooks/useRefresh';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';

export function PanelScrollView({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh: RefreshHandler }>): ReactElement {
  const scrollViewProps = useScrollViewProps();
  const { refreshControl } = useRefresh(onRefresh);
  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={refreshControl}
      className="-m-1"
    >
      {/* The padding leaves room for focus outlines. */}
      <View className="grow gap-3 p-1">{children}</View>
    </ScrollView>
  );
}
