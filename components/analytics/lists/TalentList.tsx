import type { ReactElement } from 'react';
import type { TalentWorker } from '@/domain/api/analytics';
import { useTalentWorkers } from '@/hooks/analytics';
import { getCellName } from '@/utils/ratingLabels';
import { ListPane, type ListProps } from './ListPane';
import { WorkerRow } from './WorkerRow';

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
  const query = useTalentWorkers(props.list.filters);
  return (
    <ListPane
      {...props}
      query={query}
      renderItem={(worker) => (
        <WorkerRow worker={worker} summary={worker.jobTitle} detail={describeRating(worker)} />
      )}
    />
  );
}
