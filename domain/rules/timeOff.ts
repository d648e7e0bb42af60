// The request form previews with these rules, and the server enforces them under its locks.
import { addDays, countWeekdays, formatDateRange, getLastDayOf, getYear, isWeekday } from './dates';
import { fromHundredths, toHundredths } from './decimals';
import { NO_BREAK_SPACE } from './text';

export const REQUEST_STATUSES = ['pending', 'approved', 'denied', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const DEFAULT_HOURS_PER_DAY = 8;
export const LOW_BALANCE_HOURS = 8;
export const REMINDER_WORKING_DAYS = 3;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface RequestDraft extends DateRange {
  hoursPerDay: number;
}

/** What is known of the requester and the chosen type when a draft is checked. */
export interface RequestConstraints {
  today: string;
  isTypeActive: boolean;
  /** The available hours of the chosen type, for each year that has a grant. */
  balances: { year: number; available: number }[];
  /** The requester's other requests, of every type. */
  requests: (DateRange & { status: RequestStatus })[];
}

export interface RequestViolation {
  code: string;
  /** The input that the message belongs beside. */
  field: 'typeId' | 'startDate' | 'endDate';
  message: string;
}

interface RequestCheck extends Omit<RequestViolation, 'message'> {
  /** `allDrafts` holds `draft` and those submitted with it. */
  findMessage(
    draft: RequestDraft,
    constraints: RequestConstraints,
    allDrafts: RequestDraft[],
  ): string | undefined;
}

/** For example "7.5 h", with a no-break space. */
export function formatHours(hours: number): string {
  return `${hours.toLocaleString('en-US')}${NO_BREAK_SPACE}h`;
}

/** For example "2–6 August · 40 h vacation". A type name such as "PTO" keeps its capitals. */
export function formatRequestSummary(
  { startDate, endDate, totalHours, typeName }: DateRange & { totalHours: number; typeName: string },
  today: string,
): string {
  const typeLabel = /\p{Lu}/u.test(typeName.slice(1)) ? typeName : typeName.toLowerCase();
  return `${formatDateRange(startDate, endDate, today)} · ${formatHours(totalHours)} ${typeLabel}`;
}

export function sumHours(hours: number[]): number {
  return fromHundredths(hours.reduce((total, value) => total + toHundredths(value), 0));
}

export function calculateTotalHours({ startDate, endDate, hoursPerDay }: RequestDraft): number {
  return fromHundredths(countWeekdays(startDate, endDate) * toHundredths(hoursPerDay));
}

export function calculateAvailableAfter(available: number, draft: RequestDraft): number {
  return sumHours([available, -calculateTotalHours(draft)]);
}

/** A live request reserves its hours and its dates. */
export function isLiveStatus(status: RequestStatus): boolean {
  return status === 'pending' || status === 'approved';
}

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function canCancelRequest(
  request: { status: RequestStatus; startDate: string },
  today: string,
): boolean {
  return request.status === 'pending' || (request.status === 'approved' && today < request.startDate);
}

function findOverlapMessage(
  draft: RequestDraft,
  { requests, today }: RequestConstraints,
): string | undefined {
  const conflict = requests.find((request) => isLiveStatus(request.status) && hasOverlap(request, draft));
  if (!conflict) return undefined;
  const dates = formatDateRange(conflict.startDate, conflict.endDate, today);
  return `These dates overlap your ${conflict.status} request for ${dates}`;
}

function findBalanceMessage(
  draft: RequestDraft,
  { balances }: RequestConstraints,
  allDrafts: RequestDraft[],
): string | undefined {
  const year = getYear(draft.startDate);
  const balance = balances.find((candidate) => candidate.year === year);
  if (!balance) return `Insufficient balance: you have no time off of this type granted for ${year}`;
  const draftsOfYear = allDrafts.filter(({ startDate }) => getYear(startDate) === year);
  const requiredHours = sumHours(draftsOfYear.map(calculateTotalHours));
  if (requiredHours <= balance.available) return undefined;
  return `Insufficient balance: this needs ${formatHours(requiredHours)} and you have ${formatHours(balance.available)} available in ${year}`;
}

const REQUEST_CHECKS: RequestCheck[] = [
  {
    code: 'end_before_start',
    field: 'endDate',
    findMessage: ({ startDate, endDate }) =>
      endDate < startDate ? 'The end date must be on or after the start date' : undefined,
  },
  {
    code: 'crosses_year_end',
    field: 'endDate',
    findMessage: ({ startDate, endDate }) =>
      getYear(startDate) !== getYear(endDate) ? 'Split at year end' : undefined,
  },
  {
    code: 'no_weekdays',
    field: 'endDate',
    findMessage: ({ startDate, endDate }) =>
      countWeekdays(startDate, endDate) === 0 ? 'Choose at least one weekday, Monday to Friday' : undefined,
  },
  {
    code: 'inactive_type',
    field: 'typeId',
    findMessage: (_draft, { isTypeActive }) =>
      isTypeActive ? undefined : 'This type of time off no longer takes requests',
  },
  {
    code: 'overlapping_parts',
    field: 'startDate',
    findMessage: (draft, _constraints, allDrafts) =>
      allDrafts.filter((other) => hasOverlap(other, draft)).length > 1
        ? 'The parts of this request overlap each other'
        : undefined,
  },
  { code: 'overlapping_request', field: 'startDate', findMessage: findOverlapMessage },
  { code: 'insufficient_balance', field: 'typeId', findMessage: findBalanceMessage },
];

/** Returns the first rule that `drafts` break when they are submitted together. */
export function findRequestViolation(
  drafts: RequestDraft[],
  constraints: RequestConstraints,
): RequestViolation | undefined {
  for (const { code, field, findMessage } of REQUEST_CHECKS) {
    const message = drafts.map((draft) => findMessage(draft, constraints, drafts)).find(Boolean);
    if (message) return { code, field, message };
  }
  return undefined;
}

function trimToWeekdays({ startDate, endDate }: DateRange): DateRange {
  if (!isWeekday(startDate)) return trimToWeekdays({ startDate: addDays(startDate, 1), endDate });
  if (!isWeekday(endDate)) return trimToWeekdays({ startDate, endDate: addDays(endDate, -1) });
  return { startDate, endDate };
}

/** Splits `range` at each year end and around each weekday holiday. Every part starts and ends on a weekday. */
export function splitDateRange(range: DateRange, holidayDates: string[]): DateRange[] {
  const weekdayHolidays = holidayDates.filter(isWeekday).sort();
  const parts: DateRange[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const yearEnd = getLastDayOf('year', startDate);
    const lastDate = yearEnd < range.endDate ? yearEnd : range.endDate;
    const holiday = weekdayHolidays.find((date) => date >= startDate && date <= lastDate);
    const endDate = holiday ? addDays(holiday, -1) : lastDate;
    if (countWeekdays(startDate, endDate) > 0) parts.push(trimToWeekdays({ startDate, endDate }));
    startDate = addDays(holiday ?? lastDate, 1);
  }
  return parts;
}

/**
 * The age in calendar days from which a pending request has waited `REMINDER_WORKING_DAYS`.
 * Undefined when `today` is not a working day, on which nobody is reminded.
 */
export function calculateReminderAgeDays(today: string, holidayDates: string[]): number | undefined {
  const isWorkingDay = (date: string): boolean => isWeekday(date) && !holidayDates.includes(date);
  if (!isWorkingDay(today)) return undefined;
  let ageDays = 0;
  let workingDayCount = 0;
  while (workingDayCount < REMINDER_WORKING_DAYS) {
    ageDays++;
    if (isWorkingDay(addDays(today, -ageDays))) workingDayCount++;
  }
  return ageDays;
}
