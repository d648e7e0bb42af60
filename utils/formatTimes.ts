// Instants are shown in the device's time zone, unless one is given. Calendar dates are formatted in domain/rules/dates.
import moment from 'moment';
import { formatLongDate, getDateInTimeZone } from '@/domain/rules/dates';

/** For example "Now", "5 min", "3 h" or "2 d", and from a week on "4 Jun" or "4 Jun 2026". */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const instant = moment(timestamp);
  const age = moment.duration(moment(now).diff(instant));
  if (age.asMinutes() < 1) return 'Now';
  if (age.asHours() < 1) return `${age.minutes()} min`;
  if (age.asDays() < 1) return `${age.hours()} h`;
  if (age.asWeeks() < 1) return `${age.days()} d`;
  return instant.format(instant.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** For example "4 June 2027, 14:05". */
export function formatTimestamp(timestamp: string): string {
  return moment(timestamp).format('D MMMM YYYY, HH:mm');
}

/** For example "4 June 2027, 14:05". */
export function formatTimestampInTimeZone(timestamp: string, timeZone: string): string {
  const instant = new Date(timestamp);
  const time = instant.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  return `${formatLongDate(getDateInTimeZone(instant, timeZone))}, ${time}`;
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
