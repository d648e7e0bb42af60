import type { ReactElement } from 'react';
import { WorkerLinkRow } from '@/components/list/WorkerLinkRow';
import { analyticsRoutes, type TalentWorker } from '@/domain/api/analytics';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { getCellName } from '@/utils/ratingLabels';
import { ListPane, type ListProps } from './ListPane';

/** For example "Top talent in 2027, was Rising talent". */
function describeRating(worker: TalentWorker): string | undefined {
  const { performance, potential, previousPerformance, previousPotential } = worker;
  if (performance === null || potential === null) return undefined;
  const rating = `${getCellName(performance, potential)} in ${worker.ratingYear}`;
  if (previousPerformance === null || previousPotential === null || worker.movement === 'unchanged')
    return rating;
  return `${rating}, was ${getCellName(previousPerformance, previousPotential)}`;
}

export function TalentList(props: ListProps<'talent'>): ReactElement {
  const query = usePagedRouteQuery(analyticsRoutes.listTalentWorkers, { query: props.list.filters });
  return (
    <ListPane
      {...props}
      query={query}
      renderItem={(worker) => (
        <WorkerLinkRow worker={worker} lines={[worker.jobTitle, describeRating(worker)]} />
      )}
    />
  );
}
