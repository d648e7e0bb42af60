import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { PersonRow } from '@/components/PersonRow';
import type { ListedWorker } from '@/domain/api/analytics';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface WorkerRowProps {
  worker: ListedWorker;
  /** The first line under the name. Defaults to the job title and org unit. */
  summary?: string;
  detail?: string;
  trailing?: ReactNode;
}

export function WorkerRow({
  worker,
  summary = `${worker.jobTitle} · ${worker.orgUnitName}`,
  detail,
  trailing,
}: WorkerRowProps): ReactElement {
  const { openWorkerProfile } = useAppNavigation();
  return (
    <PersonRow
      person={worker}
      subtitle={compact([summary, detail]).join('\n')}
      trailing={trailing}
      onPress={() => openWorkerProfile(worker.id)}
    />
  );
}
