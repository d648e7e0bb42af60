import type { ReactElement } from 'react';
import { ADMIN_SECTIONS } from '@/components/admin/sections';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, type ListRowProps } from '@/components/list/ListRow';
import { QueryList } from '@/components/query/QueryList';
import { WriteButton } from '@/components/WriteButton';
import type { Page } from '@/domain/api/pagination';
import { NEW_RECORD_ID, useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import type { PagedQueryResult } from '@/hooks/useRouteQuery';

export interface RecordListProps<Item> {
  query: PagedQueryResult<Page<Item>>;
  /** A search or filter is active, so an empty list does not mean that there are no records. */
  isFiltered: boolean;
  describeRow: (item: Item) => ListRowProps;
  /** Replaces the invitation to create the first record. */
  empty?: ReactElement;
}

export function FirstRecordPrompt(): ReactElement {
  const { section, selectRecord } = useAdminLocation();
  const { noun, icon, tone } = ADMIN_SECTIONS[section];
  return (
    <EmptyState icon={icon} tone={tone} title={`No ${noun}s yet`}>
      <WriteButton
        variant="outlinePrimary"
        label={`Create your first ${noun}`}
        className="max-w-full"
        onPress={() => selectRecord(NEW_RECORD_ID)}
      />
    </EmptyState>
  );
}

export function RecordList<Item extends { id: string }>({
  query,
  isFiltered,
  describeRow,
  empty = <FirstRecordPrompt />,
}: RecordListProps<Item>): ReactElement {
  const { selectedId, selectRecord } = useAdminLocation();
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const noMatches = (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title="No matches"
      message="Try another search or filter."
    />
  );
  return (
    <QueryList
      query={query}
      getKey={(item) => item.id}
      renderItem={(item) => (
        <ListRow
          {...describeRow(item)}
          selected={item.id === selectedId}
          onPress={() => selectRecord(item.id)}
        />
      )}
      empty={isFiltered ? noMatches : empty}
      onRefresh={refetchVisibleQueries}
    />
  );
}
