import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { FilterSelect } from '@/components/admin/fields/FilterSelect';
import { WorkerRecordBrowser, type RecordDescription } from '@/components/admin/frame/WorkerRecordBrowser';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import {
  COMPENSATION_STATUSES,
  compensationRoutes,
  type CompensationRecord,
  type CompensationStatus,
} from '@/domain/api/compensation';
import { formatLongDate } from '@/domain/rules/dates';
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
  baseSalary,
  currency,
  effectiveDate,
  status,
}: CompensationRecord): RecordDescription {
  return {
    subtitle: `${formatMoney(baseSalary, currency)} from ${formatLongDate(effectiveDate)}`,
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
    <FilterSelect
      label="Filter by status"
      allLabel="All records"
      options={STATUS_OPTIONS}
      value={status}
      onChange={setStatus}
    />
  );
  return (
    <WorkerRecordBrowser
      onSearch={setSearchText}
      filters={filters}
      selection={selection}
      Editor={CompensationEditor}
      query={records}
      isFiltered={Boolean(q || status || workerId)}
      describeRecord={describePayRecord}
    />
  );
}
