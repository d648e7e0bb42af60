import range from 'lodash/range';
import { addMonths, getLastDayOf } from './dates';

export const RING_PAGE_SIZE = 24;
const TIME_TRAVEL_MONTH_COUNT = 24;

/** The last 24 month ends before `today`, oldest first. */
export function listPastMonthEnds(today: string): string[] {
  return range(-TIME_TRAVEL_MONTH_COUNT, 0).map((offset) => getLastDayOf('month', addMonths(today, offset)));
}

export function countRingPages(reportCount: number): number {
  return Math.max(1, Math.ceil(reportCount / RING_PAGE_SIZE));
}
