import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { getFirstDayOf, listWeekdays } from '@/domain/rules/dates';
import type { DateRange } from '@/domain/rules/timeOff';
import { useTextScale } from '@/hooks/useTextScaledLength';

const WIDTH_BEFORE_MEASUREMENT = 480;
const NAME_WIDTH_RATIO = 0.3;
const MAX_NAME_WIDTH = 220;
const MIN_SIDE_BY_SIDE_WIDTH = 420;

export interface TimelineLayout {
  /** One column for each weekday. */
  days: string[];
  mondays: string[];
  /** Divided by the text scale, for comparison with the width of a label. */
  dayWidth: number;
  /** 0 when the grid is so narrow that each name sits above its bars. */
  nameWidth: number;
  /** For the view whose width the grid fills. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useTimelineLayout({ startDate, endDate }: DateRange): TimelineLayout {
  const textScale = useTextScale();
  const [width, setWidth] = useState(WIDTH_BEFORE_MEASUREMENT);
  const days = useMemo(() => listWeekdays(startDate, endDate), [startDate, endDate]);
  const mondays = useMemo(() => days.filter((day) => day === getFirstDayOf('isoWeek', day)), [days]);
  const nameWidth =
    width < MIN_SIDE_BY_SIDE_WIDTH * textScale ? 0 : Math.min(width * NAME_WIDTH_RATIO, MAX_NAME_WIDTH);
  return {
    days,
    mondays,
    nameWidth,
    dayWidth: (width - nameWidth) / days.length / textScale,
    // A browser reports a width of 0 for a hidden screen.
    onLayout: (event) => setWidth(event.nativeEvent.layout.width || width),
  };
}

/** Positions a view over `dayCount` columns, starting at `firstDay`. */
export function getColumnStyle(days: string[], firstDay: string, dayCount = 1): ViewStyle {
  return {
    left: `${(100 * days.indexOf(firstDay)) / days.length}%`,
    width: `${(100 * dayCount) / days.length}%`,
  };
}
