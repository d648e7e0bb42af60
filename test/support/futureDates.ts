// Dates for tests that run on the real clock.
import { getDateInTimeZone, getFirstDayOf, getYear } from '@/domain/rules/dates';

export const getUtcToday = () => getDateInTimeZone(new Date(), 'UTC');

export const FUTURE_YEAR = getYear(getUtcToday()) + 1;

/** A Monday from 8 to 14 June of `FUTURE_YEAR`. */
export const FUTURE_MONDAY = getFirstDayOf('isoWeek', `${FUTURE_YEAR}-06-14`);
