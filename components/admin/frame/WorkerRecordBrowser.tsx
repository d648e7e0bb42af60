import type { ReactElement } from 'react';
import { WorkerFilter } from '@/components/admin/fields/AddressFilters';
import { Avatar, type Person } from '@/components/Avatar';
import type { ListRowProps } from '@/components/list/ListRow';
import { formatFullName } from '@/domain/rules/names';
import { RecordBrowser, type RecordBrowserProps } from './RecordBrowser';
import { RecordList, type RecordListProps } from './RecordList';

interface WorkerRecordBrowserProps<Item>
  extends
    Omit<RecordBrowserProps<Item>, 'searchLabel' | 'children'>,
    Pick<RecordListProps<Item>, 'query' | 'isFiltered'> {
  describeRecord: (record: Item) => RecordDescription;
}

export type RecordDescription = Pick<ListRowProps, 'subtitle' | 'trailing'>;

/** A RecordBrowser for records that each belong to a worker, by whom they are named, searched and filtered. */
export function WorkerRecordBrowser<Item extends { id: string; worker: Person }>({
  filters,
  query,
  isFiltered,
  describeRecord,
  ...browserProps
}: WorkerRecordBrowserProps<Item>): ReactElement {
  function describeRow(record: Item): ListRowProps {
    return {
      title: formatFullName(record.worker),
      leading: <Avatar person={record.worker} />,
      ...describeRecord(record),
    };
  }

  const allFilters = (
    <>
      {filters}
      <WorkerFilter />
    </>
  );
  return (
    <RecordBrowser {...browserProps} searchLabel="Search by worker" filters={allFilters}>
      <RecordList query={query} isFiltered={isFiltered} describeRow={describeRow} />
    </RecordBrowser>
  );
}
