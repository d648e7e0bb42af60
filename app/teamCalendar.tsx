import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { QueryList } from '@/components/query/QueryList';
import { HolidayList } from '@/components/timeOff/HolidayList';
import { PeriodStepper } from '@/components/timeOff/PeriodStepper';
import { TimelineHeader } from '@/components/timeOff/TimelineHeader';
import { TimelineLegend, TimelineRow } from '@/components/timeOff/TimelineRow';
import { useTimelineLayout } from '@/components/timeOff/useTimelineLayout';
import {
  addDays,
  addMonths,
  formatDateRange,
  getFirstDayOf,
  getLastDayOf,
  getWorkWeek,
  parseDate,
} from '@/domain/rules/dates';
import type { DateRange } from '@/domain/rules/timeOff';
import { useTeamAbsences, type TeamScope } from '@/hooks/timeOff/queries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRefetchVisibleQueries } from '@/hooks/useRefetchVisibleQueries';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { useToday } from '@/hooks/useToday';
import type { Choice } from '@/types/choice';
import type { StackScreenProps } from '@/types/navigation';

type PeriodUnit = 'week' | 'month';

const UNIT_OPTIONS: Choice<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

const SCOPE_OPTIONS: Choice<TeamScope>[] = [
  { value: 'direct', label: 'Direct reports' },
  { value: 'all', label: 'Everyone' },
];

/** The month, or the week from Monday to Friday, that holds `date`. */
function getPeriod(unit: PeriodUnit, date: string, today: string): DateRange & { title: string } {
  if (unit === 'month') {
    const title = parseDate(date).format('MMMM YYYY');
    return { startDate: getFirstDayOf('month', date), endDate: getLastDayOf('month', date), title };
  }
  const week = getWorkWeek(date);
  return { ...week, title: formatDateRange(week.startDate, week.endDate, today) };
}

export function TeamCalendarScreen({ navigation }: StackScreenProps<'TeamCalendar'>): ReactElement {
  const today = useToday();
  const { role } = useSignedInWorker();
  const { openWorkerProfile } = useAppNavigation();
  const refetchVisibleQueries = useRefetchVisibleQueries();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [scope, setScope] = useState<TeamScope>(role === 'admin' ? 'all' : 'direct');
  const [date, setDate] = useState(today);
  const period = getPeriod(unit, date, today);
  const isCurrentPeriod = period.startDate === getPeriod(unit, today, today).startDate;
  const layout = useTimelineLayout(period);
  const query = useTeamAbsences(period, scope);
  const holidays = query.data?.holidays ?? [];

  const actions = (
    <>
      <SegmentedControl label="People" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
    </>
  );

  return (
    <Screen
      title="Team calendar"
      scroll={false}
      actions={actions}
      onBack={navigation.goBack}
      onRefresh={refetchVisibleQueries}
    >
      <Card className="flex-1 gap-3">
        <PeriodStepper
          title={period.title}
          unit={unit}
          onStep={(step) => setDate(unit === 'week' ? addDays(date, 7 * step) : addMonths(date, step))}
        >
          {!isCurrentPeriod && (
            <View className="px-2">
              <Button variant="link" label="Today" onPress={() => setDate(today)} />
            </View>
          )}
        </PeriodStepper>
        <View className="flex-1" onLayout={layout.onLayout}>
          <TimelineHeader layout={layout} holidays={holidays} />
          <QueryList
            key={`${scope} ${period.title}`}
            query={query}
            getKey={(worker) => worker.id}
            renderItem={(worker) => (
              <TimelineRow
                worker={worker}
                holidays={holidays}
                layout={layout}
                onPressWorker={openWorkerProfile}
              />
            )}
            header={<HolidayList holidays={holidays} />}
            empty={
              <EmptyState
                icon="people-outline"
                title="Nobody is away"
                message={`There is no approved or pending time off in this ${unit}.`}
              />
            }
            onRefresh={refetchVisibleQueries}
          />
        </View>
        {Boolean(query.data?.items.length) && <TimelineLegend />}
      </Card>
    </Screen>
  );
}
