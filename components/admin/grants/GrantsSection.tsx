import { useState, type ReactElement } from 'react';
import { FilterSelect, YearFilter } from '@/components/admin/fields/FilterSelect';
import { WorkerRecordBrowser, type RecordDescription } from '@/components/admin/frame/WorkerRecordBrowser';
import { AppText } from '@/components/AppText';
import { grantRoutes, type Grant } from '@/domain/api/grants';
import { formatHours } from '@/domain/rules/timeOff';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { useTimeOffTypeOptions } from '@/hooks/admin/useTimeOffTypes';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { BulkGrantAction } from './BulkGrantAction';
import { GrantCopyAction } from './GrantCopyAction';
import { GrantEditor } from './GrantEditor';

function describeGrant({ typeName, year, hours }: Grant): RecordDescription {
  return {
    subtitle: `${typeName} · ${year}`,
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
    </>
  );
  const actions = (
    <>
      <BulkGrantAction />
      <GrantCopyAction />
    </>
  );
  return (
    <WorkerRecordBrowser
      onSearch={setSearchText}
      filters={filters}
      actions={actions}
      selection={selection}
      Editor={GrantEditor}
      query={grants}
      isFiltered={Boolean(q || year || typeId || workerId)}
      describeRecord={describeGrant}
    />
  );
}
