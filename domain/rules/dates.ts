// Calendar dates are `YYYY-MM-DD` strings, which compare correctly with < and >. Arithmetic runs in
// UTC, so the time zone of the device or server never shifts a date.
import memoize from 'lodash/memoize';
import moment from 'moment';

const ISO_DATE = 'YYYY-MM-DD';
const LAST_ISO_WEEKDAY = 5;

type CalendarUnit = 'isoWeek' | 'month' | 'quarter' | 'year';

export function parseDate(date: string): moment.Moment {
  return moment.utc(date, ISO_DATE, true);
}

const getZoneFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

export function getDateInTimeZone(instant: Date, timeZone: string): string {
  const [month, day, year] = getZoneFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

const getOffsetFormatter = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
);

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const [, offsetText] = getOffsetFormatter(timeZone).format(instant).split('GMT');
  return moment.duration(offsetText).asMinutes();
}

/** For the app, in place of `getDateInTimeZone`: Hermes throws on valid zones such as Asia/Kolkata on iOS. */
export function getDateAtUtcOffset(instant: Date, utcOffsetMinutes: number): string {
  return moment.utc(instant).add(utcOffsetMinutes, 'minutes').format(ISO_DATE);
}

/** The first instant of `date` in `timeZone`. UTC offsets are multiples of 15 minutes, up to +14 hours. */
export function getStartOfDayInTimeZone(date: string, timeZone: string): Date {
  const instant = parseDate(date).subtract(14, 'hours');
  while (getDateInTimeZone(instant.toDate(), timeZone) < date) instant.add(15, 'minutes');
  return instant.toDate();
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(ISO_DATE);
}

export function addMonths(date: string, monthCount: number): string {
  return parseDate(date).add(monthCount, 'months').format(ISO_DATE);
}

export function getFirstDayOf(unit: CalendarUnit, date: string): string {
  return parseDate(date).startOf(unit).format(ISO_DATE);
}

export function getLastDayOf(unit: CalendarUnit, date: string): string {
  return parseDate(date).endOf(unit).format(ISO_DATE);
}

/** Monday to Friday of the week that holds `date`. */
export function getWorkWeek(date: string): { startDate: string; endDate: string } {
  const startDate = getFirstDayOf('isoWeek', date);
  return { startDate, endDate: addDays(startDate, LAST_ISO_WEEKDAY - 1) };
}

export function isWeekday(date: string): boolean {
  return parseDate(date).isoWeekday() <= LAST_ISO_WEEKDAY;
}

/** Counts Mondays to Fridays from `startDate` to `endDate`, both inclusive. */
export function countWeekdays(startDate: string, endDate: string): number {
  const start = parseDate(startDate);
  const dayCount = Math.max(0, parseDate(endDate).diff(start, 'days') + 1);
  let weekdayCount = Math.floor(dayCount / 7) * LAST_ISO_WEEKDAY;
  for (let offset = 0; offset < dayCount % 7; offset++) {
    if ((start.isoWeekday() - 1 + offset) % 7 < LAST_ISO_WEEKDAY) weekdayCount++;
  }
  return weekdayCount;
}

/** Lists the dates that `countWeekdays` counts. */
export function listWeekdays(startDate: string, endDate: string): string[] {
  const weekdays: string[] = [];
  for (const day = parseDate(startDate); day.format(ISO_DATE) <= endDate; day.add(1, 'day')) {
    if (day.isoWeekday() <= LAST_ISO_WEEKDAY) weekdays.push(day.format(ISO_DATE));
  }
  return weekdays;
}

/** For example "4 March 2019". */
export function formatLongDate(date: string): string {
  return parseDate(date).format('D MMMM YYYY');
}

/** For example "14–18 June". The year is shown when it differs from the year of `today`. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  today: string,
  monthFormat: 'MMMM' | 'MMM' = 'MMMM',
): string {
  const start = parseDate(startDate);
  const end = parseDate(endDate);
  if (start.year() !== end.year()) return `${formatLongDate(startDate)} – ${formatLongDate(endDate)}`;
  const endText = end.format(end.year() === getYear(today) ? `D ${monthFormat}` : `D ${monthFormat} YYYY`);
  if (startDate === endDate) return endText;
  return start.month() === end.month()
    ? `${start.date()}–${endText}`
    : `${start.format(`D ${monthFormat}`)} – ${endText}`;
}
