// What the request form proposes and shows before anything is sent.
import type { Holiday } from '@/domain/api/holidays';
import type { Balance } from '@/domain/api/timeOff';
import { addDays, countWeekdays, getYear, isWeekday } from './dates';
import {
  calculateAvailableAfter,
  calculateTotalHours,
  DEFAULT_HOURS_PER_DAY,
  findRequestViolation,
  hasOverlap,
  isLiveStatus,
  splitDateRange,
  sumHours,
  type DateRange,
  type RequestConstraints,
  type RequestDraft,
  type RequestViolation,
} from './timeOff';

export interface TypedDraft extends RequestDraft {
  typeId: string;
}

/** The requester's records of every type, for the one or two years that a draft touches. */
export interface RequesterRecords extends Pick<RequestConstraints, 'today' | 'requests'> {
  hireDate: string;
  balances: Balance[];
  holidays: Holiday[];
}

export interface RequestPreview {
  weekdayCount: number;
  totalHours: number;
  /** One entry for each year of the draft. `balance` is undefined for a year without a grant. */
  charges: { year: number; balance: Balance | undefined; availableAfter: number }[];
  /** The holidays that `totalHours` counts. */
  holidays: Holiday[];
  violation: RequestViolation | undefined;
  /** The draft without its holidays and cut at year end, when that differs from it and leaves a weekday. */
  split?: { parts: DateRange[]; totalHours: number; violation: RequestViolation | undefined };
}

function isFreeWorkingDay(date: string, { hireDate, holidays, requests }: RequesterRecords): boolean {
  const day = { startDate: date, endDate: date };
  return (
    date >= hireDate &&
    isWeekday(date) &&
    !holidays.some((holiday) => holiday.date === date) &&
    !requests.some((request) => isLiveStatus(request.status) && hasOverlap(request, day))
  );
}

function findNextFreeWorkingDay(records: RequesterRecords): string {
  let date = records.hireDate > records.today ? records.hireDate : addDays(records.today, 1);
  while (!isFreeWorkingDay(date, records)) date = addDays(date, 1);
  return date;
}

/** The next free working day, of the first type that has hours left. Undefined without a grant of an active type. */
export function suggestDraft(records: RequesterRecords): TypedDraft | undefined {
  const date = findNextFreeWorkingDay(records);
  const balances = records.balances.filter(({ isTypeActive }) => isTypeActive);
  const balancesOfYear = balances.filter(({ year }) => year === getYear(date));
  const balance =
    balancesOfYear.find(({ available }) => available >= DEFAULT_HOURS_PER_DAY) ??
    balancesOfYear.find(({ available }) => available > 0) ??
    balances[0];
  return (
    balance && { typeId: balance.typeId, startDate: date, endDate: date, hoursPerDay: DEFAULT_HOURS_PER_DAY }
  );
}

/** A single day moves with its start date. A longer range keeps its end date until the start passes it. */
export function moveStartDate(range: DateRange, startDate: string): DateRange {
  const keepsEndDate = range.endDate !== range.startDate && range.endDate >= startDate;
  return { startDate, endDate: keepsEndDate ? range.endDate : startDate };
}

export function previewRequest(draft: TypedDraft, records: RequesterRecords): RequestPreview {
  const { typeId, startDate, endDate, hoursPerDay } = draft;
  const balances = records.balances.filter((balance) => balance.typeId === typeId);
  const constraints = {
    ...records,
    balances,
    isTypeActive: balances.every(({ isTypeActive }) => isTypeActive),
  };
  const holidays = records.holidays.filter(
    ({ date }) => date >= startDate && date <= endDate && isWeekday(date),
  );
  const yearEndCount = getYear(endDate) - getYear(startDate);
  const preview = {
    weekdayCount: countWeekdays(startDate, endDate),
    totalHours: calculateTotalHours(draft),
    holidays,
    violation: findRequestViolation([draft], constraints),
  };
  // `records` lacks the years in between.
  if (yearEndCount > 1) return { ...preview, charges: [] };

  const charges = splitDateRange(draft, []).map((part) => {
    const year = getYear(part.startDate);
    const balance = balances.find((candidate) => candidate.year === year);
    return {
      year,
      balance,
      availableAfter: calculateAvailableAfter(balance?.available ?? 0, { ...part, hoursPerDay }),
    };
  });
  const parts = splitDateRange(
    draft,
    holidays.map(({ date }) => date),
  );
  if (parts.length === 0 || (holidays.length === 0 && yearEndCount === 0)) return { ...preview, charges };

  const drafts = parts.map((part) => ({ ...part, hoursPerDay }));
  const totalHours = sumHours(drafts.map(calculateTotalHours));
  return {
    ...preview,
    charges,
    split: { parts, totalHours, violation: findRequestViolation(drafts, constraints) },
  };
}
