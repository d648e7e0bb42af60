import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Divider';
import { InlineMessage } from '@/components/InlineMessage';
import { ErrorState } from '@/components/query/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';
import { useDeferredLibraries } from '@/hooks/useDeferredLibraries';
import { useRefresh, type RefreshHandler } from '@/hooks/useRefresh';

// The list extends as far to each side as a ListRow's tint, which it would otherwise clip.
const GUTTER_CLASS = 'px-2.5';
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

export interface PagedListProps<Item> {
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  /** Rows are recycled, so keep their state in the parent. */
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement;
  separator?: 'line' | 'gap';
  /** Above 1, each item goes into the shortest column. */
  columnCount?: number;
  /** The message of a failed load. Rows that have already loaded stay. */
  error?: string | null;
  onRetry?: () => void;
  hasMore?: boolean;
  loadingMore?: boolean;
  onLoadMore?: () => void;
  onFirstVisibleRowChange?: (rowIndex: number) => void;
  /** Pull-to-refresh on devices. Pass it to Screen too, for the browser's button. */
  onRefresh?: RefreshHandler;
}

/** Needs a parent of bounded height, such as `<Screen scroll={false}>`. */
export function PagedList<Item>({
  items,
  renderItem,
  getKey,
  empty,
  header,
  separator = 'line',
  columnCount = 1,
  error,
  onRetry,
  hasMore = false,
  loadingMore = false,
  onLoadMore,
  onFirstVisibleRowChange,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const { FlashList } = useDeferredLibraries();
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  // Columns are two gutters apart, and their rows match that.
  const gapClass = columnCount > 1 ? 'h-5' : 'h-3';

  function renderStatus(): ReactElement | null {
    if (!items?.length) {
      if (error) return <ErrorState message={error} onRetry={onRetry} />;
      return items ? empty : <SkeletonRows count={6} />;
    }
    if (error)
      return (
        <InlineMessage
          message={error}
          action={onRetry && { label: 'Retry', onPress: onRetry }}
          className="mt-3"
        />
      );
    return loadingMore ? <SkeletonRows count={1} /> : null;
  }

  return (
    <View className="-mx-2.5 flex-1">
      <FlashList
        data={items}
        keyExtractor={getKey}
        masonry={columnCount > 1}
        numColumns={columnCount}
        renderItem={({ item, index }) => (
          <View className={GUTTER_CLASS}>
            {index >= columnCount && (separator === 'line' ? <Divider /> : <View className={gapClass} />)}
            {renderItem(item)}
          </View>
        )}
        ListHeaderComponent={header && <View className={GUTTER_CLASS}>{header}</View>}
        ListFooterComponent={<View className={GUTTER_CLASS}>{renderStatus()}</View>}
        onEndReached={() => {
          if (hasMore && !loadingMore && !error) onLoadMore?.();
        }}
        onEndReachedThreshold={1}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
          if (firstItem) onFirstVisibleRowChange?.(firstItem.index ?? 0);
        }}
        refreshing={isRefreshing}
        onRefresh={onRefresh && startRefresh}
        // The default would keep a row that was added at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}
