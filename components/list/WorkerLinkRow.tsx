import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import type { Person } from '@/components/Avatar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ListRowProps } from './ListRow';
import { PersonRow } from './PersonRow';

interface WorkerLinkRowProps extends Pick<ListRowProps, 'trailing' | 'chevron'> {
  worker: Person;
  /** Shown under the name, without those that are undefined. */
  lines: (string | undefined)[];
}

/** A row that opens the worker's profile. */
export function WorkerLinkRow({ worker, lines, ...rowProps }: WorkerLinkRowProps): ReactElement {
  const { openWorkerProfile } = useAppNavigation();
  return (
    <PersonRow
      {...rowProps}
      person={worker}
      subtitle={compact(lines).join('\n')}
      onPress={() => openWorkerProfile(worker.id)}
    />
  );
}
