import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/tokens';
import type { Holiday } from '@/domain/api/holidays';
import { parseDate } from '@/domain/rules/dates';
import { useToday } from '@/hooks/useToday';
import { getColumnStyle, type TimelineLayout } from './useTimelineLayout';

const DATE_LABEL_WIDTH = 44;
const WEEKDAYS_PER_WEEK = 5;

/** Widest first. */
const DAY_FORMATS = [
  { minWidth: 52, format: 'ddd D' },
  { minWidth: 24, format: 'dd[\n]D' },
  { minWidth: 18, format: 'D' },
];

interface TimelineHeaderProps {
  layout: TimelineLayout;
  holidays: Holiday[];
}

/** For columns that are too narrow for a label each: the date of every Monday that has room. */
function WeekLabels({ days, mondays, dayWidth }: TimelineLayout): ReactElement[] {
  const weeksPerLabel = Math.ceil(DATE_LABEL_WIDTH / (dayWidth * WEEKDAYS_PER_WEEK));
  return mondays
    .filter((_monday, index) => index % weeksPerLabel === 0)
    .filter((monday) => (days.length - days.indexOf(monday)) * dayWidth >= DATE_LABEL_WIDTH)
    .map((monday) => (
      <AppText
        key={monday}
        variant="caption"
        numberOfLines={1}
        className="absolute"
        style={{ left: getColumnStyle(days, monday).left }}
      >
        {parseDate(monday).format('D MMM')}
      </AppText>
    ));
}

/** Decorative: each row's accessible name holds its dates. */
export function TimelineHeader({ layout, holidays }: TimelineHeaderProps): ReactElement {
  const today = useToday();
  const format = DAY_FORMATS.find(({ minWidth }) => layout.dayWidth >= minWidth)?.format;

  function getColor(day: string): ColorName {
    if (day === today) return 'primary';
    return holidays.some(({ date }) => date === day) ? 'info' : 'muted';
  }

  return (
    <View aria-hidden className="mb-1 min-h-[1.125rem] flex-row" style={{ marginLeft: layout.nameWidth }}>
      {format ? (
        layout.days.map((day) => (
          <View key={day} className={`flex-1 rounded-chip ${day === today ? 'bg-primary-tint' : ''}`}>
            <AppText variant="caption" color={getColor(day)} className="text-center">
              {parseDate(day).format(format)}
            </AppText>
          </View>
        ))
      ) : (
        <WeekLabels {...layout} />
      )}
    </View>
  );
}
