import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmailFact } from '@/components/EmailFact';
import { Fact } from '@/components/Fact';
import type { Worker } from '@/domain/api/workers';
import { formatLongDate } from '@/domain/rules/dates';
import { canReadProfile, type Relation } from '@/domain/rules/permissions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

// Two, three or five facts share a row, and a long value takes the room that it needs.
const FACT_CLASSES = 'min-w-[50%] max-w-full pr-4 sm:min-w-[33%] lg:min-w-[16%] lg:grow';

export function ProfileFacts({ worker, relation }: { worker: Worker; relation: Relation }): ReactElement {
  const { openWorkerProfile } = useAppNavigation();
  const { managerId } = worker;
  const canOpenManager = managerId !== null && canReadProfile({ ...relation, isSelf: false });
  return (
    <View className="flex-row flex-wrap gap-y-3 py-4 pl-5 pr-1">
      <Fact label="Org unit" value={worker.orgUnitName ?? 'None yet'} className={FACT_CLASSES} />
      <Fact
        label="Manager"
        value={worker.managerName ?? 'None'}
        className={FACT_CLASSES}
        onPress={canOpenManager ? () => openWorkerProfile(managerId) : undefined}
      />
      <Fact label="Location" value={worker.location || 'Not set'} className={FACT_CLASSES} />
      <Fact label="Hire date" value={formatLongDate(worker.hireDate)} className={FACT_CLASSES} />
      {worker.exitDate !== null && (
        <Fact label="Exit date" value={formatLongDate(worker.exitDate)} className={FACT_CLASSES} />
      )}
      <EmailFact email={worker.email} className={FACT_CLASSES} />
    </View>
  );
}
