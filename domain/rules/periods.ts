import { getLastDayOf, getYear } from './dates';

const TREND_MONTH_COUNT = 12;

const QUARTER_END_DAYS = ['03-31', '06-30', '09-30', '12-31'];

/** The last day of `2027`, `2027-Q1`, `2027-03` or `2027-03-15`. Any other `period` gives an invalid date. */
export function getPeriodEnd(period: string): string {
  if (/^\d{4}$/.test(period)) return `${period}-12-31`;
  if (/^\d{4}-Q[1-4]$/.test(period))
    return `${period.slice(0, 4)}-${QUARTER_END_DAYS[Number(period[6]) - 1]}`;
  return /^\d{4}-\d{2}$/.test(period) ? getLastDayOf('month', `${period}-01`) : period;
}

/** The first day of the month that lies `monthOffset` months after that of `date`. */
function getMonthStart(date: string, monthOffset: number): string {
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthOffset;
  return new Date(Date.UTC(getYear(date), monthIndex)).toISOString().slice(0, 10);
}

/** The first day of the twelve months that end with `periodEnd`. */
export function getTrendStart(periodEnd: string): string {
  return getMonthStart(periodEnd, 1 - TREND_MONTH_COUNT);
}

export function listTrendMonthStarts(periodEnd: string): string[] {
  const trendStart = getTrendStart(periodEnd);
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => getMonthStart(trendStart, index));
}
