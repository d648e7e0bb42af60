import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { AddressFilter, OrgUnitFilter } from '@/components/admin/fields/AddressFilters';
import { FilterSelect } from '@/components/admin/fields/FilterSelect';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { ROLE_OPTIONS } from '@/components/admin/options';
import { Avatar } from '@/components/Avatar';
import { EmploymentChip } from '@/components/EmploymentChip';
import type { ListRowProps } from '@/components/list/ListRow';
import { rosterRoutes } from '@/domain/api/roster';
import { WORKER_PROBLEMS } from '@/domain/api/setup';
import type { Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import type { Role } from '@/domain/rules/permissions';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';
import type { Choice } from '@/types/choice';
import { BulkInvitationAction } from './BulkInvitationAction';
import { PROBLEM_DESCRIPTIONS } from './problems';
import { WorkerPane } from './WorkerPane';

const STATUS_OPTIONS: Choice<Worker['status']>[] = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Leavers' },
];

export function WorkersSection(): ReactElement {
  const { params } = useAdminLocation();
  const today = useToday();
  const [q, setSearchText] = useState('');
  const [status, setStatus] = useState<Worker['status']>();
  const [role, setRole] = useState<Role>();
  const problem = WORKER_PROBLEMS.find((name) => name === params.problem);
  const query = { q, status, role, problem, orgUnitId: params.orgUnitId };
  const workers = usePagedRouteQuery(rosterRoutes.listRosterEntries, { query }, { keepPrevious: true });
  const selection = useSelectedRecord(rosterRoutes.getRosterEntry);

  function describeWorker(worker: Worker): ListRowProps {
    return {
      title: formatFullName(worker),
      subtitle: compact([worker.jobTitle, worker.orgUnitName]).join(' · '),
      leading: <Avatar person={worker} />,
      trailing: <EmploymentChip worker={worker} today={today} />,
    };
  }

  const filters = (
    <>
      <FilterSelect
        label="Filter by status"
        allLabel="Everyone"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      <FilterSelect
        label="Filter by role"
        allLabel="All roles"
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      {problem && <AddressFilter param="problem" label={PROBLEM_DESCRIPTIONS[problem].label} />}
      <OrgUnitFilter />
    </>
  );
  return (
    <RecordBrowser
      searchLabel="Search by name or email"
      onSearch={setSearchText}
      filters={filters}
      actions={<BulkInvitationAction />}
      selection={selection}
      Editor={WorkerPane}
    >
      <RecordList
        query={workers}
        isFiltered={Object.values(query).some(Boolean)}
        describeRow={describeWorker}
      />
    </RecordBrowser>
  );
}
