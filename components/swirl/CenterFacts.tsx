import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmailFact } from '@/components/EmailFact';
import { Fact } from '@/components/Fact';
import type { CenterWorker } from '@/domain/api/swirl';
import type { WorkerSummary } from '@/domain/api/workers';
import { formatLongDate } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import type { CenterHandler } from '@/hooks/swirl/useSwirlNavigation';

interface CenterFactsProps {
  center: CenterWorker;
  manager: WorkerSummary | undefined;
  isWide: boolean;
  onCenter: CenterHandler;
}

export function CenterFacts({ center, manager, isWide, onCenter }: CenterFactsProps): ReactElement {
  const className = isWide ? 'w-1/3 pr-3' : 'w-full';
  return (
    <View className="flex-row flex-wrap gap-y-3">
      <Fact label="Org unit" value={center.orgUnitName} className={className} />
      {manager && (
        <Fact
          label="Manager"
          value={formatFullName(manager)}
          className={className}
          onPress={() => onCenter(manager.id)}
        />
      )}
      {center.location !== '' && <Fact label="Location" value={center.location} className={className} />}
      <Fact label="Hire date" value={formatLongDate(center.hireDate)} className={className} />
      <EmailFact email={center.email} className="max-w-full" />
    </View>
  );
}
