import type { ReactElement } from 'react';
import { Columns } from '@/components/Columns';
import { EmailFact } from '@/components/EmailFact';
import { Fact } from '@/components/Fact';
import type { CenterWorker } from '@/domain/api/swirl';
import type { WorkerSummary } from '@/domain/api/workers';
import { formatLongDate } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { CenterHandler } from '@/hooks/useSwirlNavigation';

interface CenterFactsProps {
  center: CenterWorker;
  manager: WorkerSummary | undefined;
  onCenter: CenterHandler;
}

export function CenterFacts({ center, manager, onCenter }: CenterFactsProps): ReactElement {
  return (
    <Columns>
      <Fact label="Org unit" value={center.orgUnitName} />
      {manager && (
        <Fact label="Manager" value={formatFullName(manager)} onPress={() => onCenter(manager.id)} />
      )}
      {center.location !== '' && <Fact label="Location" value={center.location} />}
      <Fact label="Hire date" value={formatLongDate(center.hireDate)} />
      <EmailFact email={center.email} />
    </Columns>
  );
}
