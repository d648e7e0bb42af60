import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/tokens';
import type { Holiday } from '@/domain/api/holidays';
import { parseDate } from '@/domain/rules/dates';
import { useToday } from '@/hooks/useToday';
import type { TimelineLayout } from './useTimelineLayout';

const FULL_LABEL_WIDTH = 52;
const SHORT_LABEL_WIDTH = 18;
const WEEKDAYS_PER_WEEK = 5;

interface TimelineHeaderProps {
  layout: TimelineLayout;
  holidays: Holiday[];
}

/** Narrow columns share one label for each week, or for several weeks. */
function chooseLabeling(dayWidth: number): { format: string; daysPerLabel: number } {
  if (dayWidth >= FULL_LABEL_WIDTH) return { format: 'ddd D', daysPerLabel: 1 };
  if (dayWidth >= SHORT_LABEL_WIDTH) return { format: 'D', daysPerLabel: 1 };
  const weeksPerLabel = Math.ceil(FULL_LABEL_WIDTH / (dayWidth * WEEKDAYS_PER_WEEK));
  return { format: 'D MMM', daysPerLabel: weeksPerLabel * WEEKDAYS_PER_WEEK };
}

/** Decorative: each row's accessible name holds its dates. */
export function TimelineHeader({ layout, holidays }: TimelineHeaderProps): ReactElement {
  const today = useToday();
  const { format, daysPerLabel } = chooseLabeling(layout.dayWidth);
  const isDaily = daysPerLabel === 1;

  function getColor(day: string): ColorName {
    if (day === today) return 'primary';
    return holidays.some(({ date }) => date === day) ? 'info' : 'muted';
  }

  return (
    <View aria-hidden className="flex-row pb-1" style={{ marginLeft: layout.nameWidth }}>
      {chunk(layout.days, daysPerLabel).map(({ 0: day = '', length: dayCount }) => (
        <View
          key={day}
          className={`rounded-full ${isDaily && day === today ? 'bg-primary-tint' : ''}`}
          style={{ flex: dayCount }}
        >
          {(isDaily || dayCount * layout.dayWidth >= FULL_LABEL_WIDTH) && (
            <AppText variant="caption" color={getColor(day)} className={isDaily ? 'text-center' : ''}>
              {parseDate(day).format(format)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
