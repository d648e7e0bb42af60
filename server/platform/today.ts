import { getDateInTimeZone } from '@/domain/rules/dates';
import { MINUTE_MS } from './durations';

const latestDates = new Map<string, { minute: number; date: string }>();

/** `getDateInTimeZone`, whose call to Intl is slow, once per minute. A date changes only on a whole minute. */
export function getToday(now: Date, timeZone: string): string {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  const latest = latestDates.get(timeZone);
  if (latest?.minute === minute) return latest.date;
  const date = getDateInTimeZone(now, timeZone);
  latestDates.set(timeZone, { minute, date });
  return date;
}
