import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { QueryList } from '@/components/query/QueryList';
import { SectionHeader } from '@/components/SectionHeader';
import type { Page } from '@/domain/api/pagination';
import { formatCount } from '@/domain/rules/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFocusReturn, useInitialFocus } from '@/hooks/useBrowserFocus';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { PagedQueryResult } from '@/hooks/useRouteQuery';

/** A worker who was hired twice has two rows, which differ in `rowId`. */
export interface DrillDownItem {
  id: string;
  rowId?: number;
}

export interface DrillDownListProps<Item> {
  title: string;
  query: PagedQueryResult<Page<Item> & { total: number }>;
  /** What one row is, in the singular. */
  noun?: string;
  renderItem: (item: Item) => ReactElement;
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Adds a close button. */
  onClose?: () => void;
}

/** The rows behind an analytics figure or a lens's legend row, with their count. It fills its parent. */
export function DrillDownList<Item extends DrillDownItem>({
  title,
  query,
  noun = 'worker',
  renderItem,
  toolbar,
  footer,
  onClose,
}: DrillDownListProps<Item>): ReactElement {
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const countText = query.data && formatCount(query.data.total, noun);
  useAnnouncement(countText && `${title}: ${countText} listed`);
  // Moves the keyboard focus into the list and back, skipping the remaining figures.
  useFocusReturn();
  const regionRef = useInitialFocus();

  return (
    <View
      ref={regionRef}
      role="region"
      aria-label={title}
      tabIndex={-1}
      className="flex-1 gap-3 rounded-card p-5 web:-outline-offset-2"
    >
      <SectionHeader
        title={title}
        subtitle={countText}
        actions={
          onClose && (
            <IconButton icon="close" label="Close list" color="muted" className="-mr-2" onPress={onClose} />
          )
        }
      />
      {toolbar}
      <QueryList
        query={query}
        renderItem={renderItem}
        getKey={(item) => String(item.rowId ?? item.id)}
        onRefresh={refetchVisibleQueries}
        empty={
          <AppText color="muted" className="py-8 text-center">
            No {noun}s to list
          </AppText>
        }
      />
      {footer}
    </View>
  );
}
