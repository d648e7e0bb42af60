import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { Skeleton } from '@/components/Skeleton';
import { AbsenceTimeline } from '@/components/timeOff/AbsenceTimeline';
import { getWorkWeek } from '@/domain/rules/dates';
import { useTeamAbsences } from '@/hooks/timeOff/queries';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';
import { AttentionCounts } from './AttentionCounts';

const MAX_WORKER_COUNT = 6;

/** Who is away this week, among a manager's direct reports or an admin's tenant, and what needs attention. */
export function TeamCard(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useSignedInWorker().role === 'admin';
  const week = getWorkWeek(useToday());
  const query = useTeamAbsences(week, isAdmin ? 'all' : 'direct', MAX_WORKER_COUNT);
  return (
    <SectionCard
      title="Away this week"
      viewAllLabel="Team calendar"
      onViewAll={() => navigation.navigate('TeamCalendar')}
      className="grow"
    >
      <QueryContent query={query} skeleton={<Skeleton />}>
        {({ items, holidays, nextCursor }) =>
          items.length === 0 ? (
            <AppText color="muted">
              {isAdmin ? 'Nobody' : 'None of your direct reports'} is away this week.
            </AppText>
          ) : (
            <>
              <AbsenceTimeline range={week} workers={items} holidays={holidays} />
              {nextCursor && (
                <AppText variant="caption" className="mt-1">
                  More people are away. The team calendar lists them all.
                </AppText>
              )}
            </>
          )
        }
      </QueryContent>
      <AttentionCounts />
    </SectionCard>
  );
}
