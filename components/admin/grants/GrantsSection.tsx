import { useState, type ReactElement } from 'react';
import { WorkerFilter } from '@/components/admin/fields/AddressFilters';
import { FilterSelect, YearFilter } from '@/components/admin/fields/FilterSelect';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import type { ListRowProps } from '@/components/list/ListRow';
import { grantRoutes, type Grant } from '@/domain/api/grants';
import { formatFullName } from '@/domain/rules/names';
import { formatHours } from '@/domain/rules/timeOff';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { useTimeOffTypeOptions } from '@/hooks/admin/useTimeOffTypes';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { BulkGrantAction } from './BulkGrantAction';
import { GrantCopyAction } from './GrantCopyAction';
import { GrantEditor } from './GrantEditor';

function describeGrant({ worker, typeName, year, hours }: Grant): ListRowProps {
  return {
    title: formatFullName(worker),
    subtitle: `${typeName} · ${year}`,
    leading: <Avatar person={worker} />,
    trailing: <AppText variant="rowTitle">{formatHours(hours)}</AppText>,
  };
}

export function GrantsSection(): ReactElement {
  const { workerId } = useAdminLocation().params;
  const typeOptions = useTimeOffTypeOptions();
  const [q, setSearchText] = useState('');
  const [year, setYear] = useState<number>();
  const [typeId, setTypeId] = useState<string>();
  const grants = usePagedRouteQuery(
    grantRoutes.listGrants,
    { query: { q, year, typeId, workerId } },
    { keepPrevious: true },
  );
  const selection = useSelectedRecord(grantRoutes.getGrant);
  const filters = (
    <>
      <YearFilter value={year} onChange={setYear} />
      <FilterSelect
        label="Filter by type"
        allLabel="All types"
        options={typeOptions}
        value={typeId}
        onChange={setTypeId}
      />
      <WorkerFilter />
    </>
  );
  const actions = (
    <>
      <BulkGrantAction />
      <GrantCopyAction />
    </>
  );
  return (
    <RecordBrowser
      searchLabel="Search by worker"
      onSearch={setSearchText}
      filters={filters}
      actions={actions}
      selection={selection}
      Editor={GrantEditor}
    >
      <RecordList
        query={grants}
        isFiltered={Boolean(q || year || typeId || workerId)}
        describeRow={describeGrant}
      />
    </RecordBrowser>
  );
}
