import type { ReactElement } from 'react';
import { WorkerLinkRow } from '@/components/list/WorkerLinkRow';
import { analyticsRoutes, type WorkforceWorker } from '@/domain/api/analytics';
import type { WorkforceListFilters } from '@/domain/api/analyticsFilters';
import { formatLongDate } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { ListPane, type ListProps } from './ListPane';

function getRowNoun({ hiredIn, exitedIn, managers }: WorkforceListFilters): string {
  if (hiredIn) return 'hire';
  if (exitedIn) return 'exit';
  return managers ? 'manager' : 'worker';
}

function formatDetail(
  { eventDate, reportCount }: WorkforceWorker,
  { hiredIn }: WorkforceListFilters,
): string | undefined {
  if (eventDate) return `${hiredIn ? 'Hire' : 'Exit'} date ${formatLongDate(eventDate)}`;
  return reportCount ? formatCount(reportCount, 'direct report') : undefined;
}

export function WorkforceList(props: ListProps<'workforce'> & { toolbar?: ReactElement }): ReactElement {
  const { filters } = props.list;
  const query = usePagedRouteQuery(analyticsRoutes.listWorkforceWorkers, { query: filters });
  return (
    <ListPane
      {...props}
      query={query}
      noun={getRowNoun(filters)}
      renderItem={(worker) => (
        <WorkerLinkRow
          worker={worker}
          lines={[`${worker.jobTitle} · ${worker.orgUnitName}`, formatDetail(worker, filters)]}
        />
      )}
    />
  );
}
