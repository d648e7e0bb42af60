import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { WorkerFilter } from '@/components/admin/fields/AddressFilters';
import { FilterSelect } from '@/components/admin/fields/FilterSelect';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { Avatar } from '@/components/Avatar';
import type { ListRowProps } from '@/components/list/ListRow';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import {
  COMPENSATION_STATUSES,
  compensationRoutes,
  type CompensationRecord,
  type CompensationStatus,
} from '@/domain/api/compensation';
import { formatLongDate } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { formatMoney } from '@/utils/formatNumbers';
import { CompensationEditor } from './CompensationEditor';

const STATUS_OPTIONS = COMPENSATION_STATUSES.map((status) => ({ value: status, label: upperFirst(status) }));
const STATUS_TONES: Record<CompensationStatus, Tone> = {
  scheduled: 'info',
  current: 'success',
  past: 'neutral',
};

function describePayRecord({
  worker,
  baseSalary,
  currency,
  effectiveDate,
  status,
}: CompensationRecord): ListRowProps {
  return {
    title: formatFullName(worker),
    subtitle: `${formatMoney(baseSalary, currency)} from ${formatLongDate(effectiveDate)}`,
    leading: <Avatar person={worker} />,
    trailing: <StatusChip label={upperFirst(status)} tone={STATUS_TONES[status]} />,
  };
}

export function CompensationSection(): ReactElement {
  const { workerId } = useAdminLocation().params;
  const [q, setSearchText] = useState('');
  const [status, setStatus] = useState<CompensationStatus>();
  const records = usePagedRouteQuery(
    compensationRoutes.listCompensationRecords,
    { query: { q, status, workerId } },
    { keepPrevious: true },
  );
  const selection = useSelectedRecord(compensationRoutes.getCompensationRecord);
  const filters = (
    <>
      <FilterSelect
        label="Filter by status"
        allLabel="All records"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      <WorkerFilter />
    </>
  );
  return (
    <RecordBrowser
      searchLabel="Search by worker"
      onSearch={setSearchText}
      filters={filters}
      selection={selection}
      Editor={CompensationEditor}
    >
      <RecordList
        query={records}
        isFiltered={Boolean(q || status || workerId)}
        describeRow={describePayRecord}
      />
    </RecordBrowser>
  );
}
