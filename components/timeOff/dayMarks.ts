import type { ColorName } from '@/constants/tokens';
import type { Holiday } from '@/domain/api/holidays';
import { isWeekday, listWeekdays } from '@/domain/rules/dates';
import type { RequestConstraints } from '@/domain/rules/timeOff';
import { HOLIDAY_MARKER, STATUS_MARKERS, type Marker } from './RequestStatusChip';

export interface DayMark extends Marker {
  /** A shape for each kind of day, so that colour is not the only signal. */
  shapeClasses: string;
}

export const DAY_MARKS = {
  approved: { ...STATUS_MARKERS.approved, shapeClasses: 'rounded-full border' },
  pending: { ...STATUS_MARKERS.pending, shapeClasses: 'rounded-full border border-dashed' },
  holiday: { ...HOLIDAY_MARKER, shapeClasses: 'rounded-[4px] border' },
} satisfies Record<string, DayMark>;

/** Maps each holiday, and each weekday of a pending or approved request, to its mark. */
export function buildDayMarks(
  requests: RequestConstraints['requests'],
  holidays: Holiday[],
): Map<string, DayMark> {
  const marks = new Map<string, DayMark>();
  for (const { status, startDate, endDate } of requests) {
    if (status !== 'approved' && status !== 'pending') continue;
    for (const date of listWeekdays(startDate, endDate)) marks.set(date, DAY_MARKS[status]);
  }
  for (const { date, name } of holidays) marks.set(date, { ...DAY_MARKS.holiday, label: name });
  return marks;
}

export function getDayColor(date: string, mark: DayMark | undefined, today: string): ColorName {
  if (mark) return mark.tone;
  if (date === today) return 'primary';
  return isWeekday(date) ? 'foreground' : 'placeholder';
}
