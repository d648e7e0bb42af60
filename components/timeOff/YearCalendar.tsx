import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { Skeleton } from '@/components/Skeleton';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import { addMonths, getLastDayOf, parseDate } from '@/domain/rules/dates';
import { useOwnHolidays } from '@/hooks/timeOff/queries';
import { useLayout } from '@/hooks/useLayout';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import { useToday } from '@/hooks/useToday';
import { buildDayMarks, getDayColor, type DayMark } from './dayMarks';
import { DayShape, DayShapeLegend } from './DayShape';
import { HolidayList } from './HolidayList';
import { MonthCalendar } from './MonthCalendar';

const MIN_MONTH_WIDTHS = { phone: 140, tabletPortrait: 170, tabletLandscape: 170 };
const DAY_SIZE = 22;

interface YearMarks {
  year: number;
  marks: Map<string, DayMark>;
}

function describeMonth(month: string, marks: YearMarks['marks']): string {
  const lastDay = getLastDayOf('month', month);
  const markedDays = [...marks.keys()]
    .filter((date) => date >= month && date <= lastDay)
    .sort()
    .map((date) => `${parseDate(date).date()} ${marks.get(date)?.label}`);
  return `${parseDate(month).format('MMMM')}: ${markedDays.join(', ') || 'no time off'}`;
}

const MonthGrid = memo(function MonthGrid({ year, marks }: YearMarks): ReactElement {
  const today = useToday();
  const flexBasis = useTextScaledLength(MIN_MONTH_WIDTHS[useLayout()]);
  const daySize = useTextScaledLength(DAY_SIZE);
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01-01`, index));

  function renderDay(date: string, dayOfMonth: number): ReactElement {
    const mark = marks.get(date);
    return (
      <DayShape mark={mark} size={daySize}>
        <AppText
          variant={date === today ? 'captionStrong' : 'caption'}
          color={getDayColor(date, mark, today)}
          className={date === today ? 'underline' : ''}
        >
          {dayOfMonth}
        </AppText>
      </DayShape>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-3">
      {months.map((month) => (
        // The minimum width allows at most 4 columns, and 12 months fill 1 to 4 columns evenly.
        <View
          key={month}
          accessible
          role="img"
          aria-label={describeMonth(month, marks)}
          className="min-w-[20%] shrink grow"
          style={{ flexBasis }}
        >
          <MonthCalendar month={month} titleFormat="MMMM" renderDay={renderDay} />
        </View>
      ))}
    </View>
  );
});

interface YearCalendarProps {
  year: number;
  requests: TimeOffRequest[] | undefined;
  className?: string;
}

/** The viewer's time off and public holidays on twelve months. */
export function YearCalendar({ year, requests, className }: YearCalendarProps): ReactElement {
  const holidays = useOwnHolidays(year).data?.items;
  const yearMarks = useMemo(
    () => ({ year, marks: buildDayMarks(requests ?? [], holidays ?? []) }),
    [year, requests, holidays],
  );
  // The 365 days render after the balances and requests are on screen.
  const shownMarks = useDeferredValue<YearMarks | null>(yearMarks, null);
  return (
    <SectionCard title="My year" className={className}>
      <View className="gap-3">
        <DayShapeLegend />
        {shownMarks ? <MonthGrid {...shownMarks} /> : <Skeleton className="h-96" />}
        <HolidayList holidays={holidays ?? []} />
      </View>
    </SectionCard>
  );
}
