import memoize from 'lodash/memoize';
import { addDays, getDateInTimeZone, getFirstDayOf, getYear, parseDate } from '@/domain/rules/dates';

const DAY_MS = 86_400_000;
export const YEAR_DAYS = 365;

/** Converts between dates and days, which count from today: -1 is yesterday. */
export interface Calendar {
  timeZone: string;
  today: string;
  currentYear: number;
  /** The Monday of this week. */
  weekStartDay: number;
  getDate(day: number): string;
  getDay(date: string): number;
  /** `day` may be fractional. Day 0 is the present instant. */
  getTimestamp(day: number): string;
}

export function createCalendar(now: Date, timeZone: string): Calendar {
  const today = getDateInTimeZone(now, timeZone);
  const getDay = memoize((date: string) => parseDate(date).diff(parseDate(today), 'days'));
  return {
    timeZone,
    today,
    currentYear: getYear(today),
    weekStartDay: getDay(getFirstDayOf('isoWeek', today)),
    getDate: memoize((day: number) => addDays(today, day)),
    getDay,
    getTimestamp: (day) => new Date(now.getTime() + day * DAY_MS).toISOString(),
  };
}
