import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmploymentChip } from '@/components/EmploymentChip';
import { Pill } from '@/components/Pill';
import type { Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import type { Relation } from '@/domain/rules/permissions';
import { useIsAuthor } from '@/hooks/profile/useIsAuthor';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { canOpenScreen } from '@/utils/screenAccess';
import { OrbitBackdrop } from './OrbitBackdrop';
import { ProfileFacts } from './ProfileFacts';

function MyNotesPill(): ReactElement | null {
  const { openNotes } = useAppNavigation();
  return useIsAuthor() ? (
    <Pill icon="document-text-outline" label="All my notes" onPress={openNotes} />
  ) : null;
}

export function IdentityCard({ worker, relation }: { worker: Worker; relation: Relation }): ReactElement {
  const isPhone = useLayout() === 'phone';
  const today = useToday();
  const { openTab, openAdminSection } = useAppNavigation();
  const isInSwirl = worker.status === 'active' && worker.orgUnitId !== null;

  return (
    <Card padded={false}>
      <View className="flex-row flex-wrap items-center gap-4 overflow-hidden p-5">
        <View>
          <OrbitBackdrop />
          <View className="rounded-[32px] bg-card p-1">
            <Avatar person={worker} size={isPhone ? 80 : 96} />
          </View>
        </View>
        <View className="shrink grow basis-[10rem] gap-1">
          <AppText variant="title" aria-level={2}>
            {formatFullName(worker)}
          </AppText>
          <AppText color="muted">{worker.jobTitle}</AppText>
          <EmploymentChip worker={worker} today={today} />
        </View>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {isInSwirl && canOpenScreen(relation.role, 'Swirl') && (
            <Pill
              icon="planet-outline"
              label="Show in swirl"
              onPress={() => openTab('Swirl', { center: worker.id })}
            />
          )}
          {canOpenScreen(relation.role, 'Admin') && (
            <Pill
              icon="create-outline"
              label="Edit"
              aria-label="Edit worker"
              onPress={() => openAdminSection('workers', { workerId: worker.id })}
            />
          )}
          {relation.isSelf && <MyNotesPill />}
        </View>
      </View>
      <Divider />
      <ProfileFacts worker={worker} relation={relation} />
    </Card>
  );
}
