import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';
import { addDays, getYear, isWeekday, parseDate } from '@/domain/rules/dates';
import {
  calculateAvailableAfter,
  calculateReminderAgeDays,
  calculateTotalHours,
  canCancelRequest,
  findRequestViolation,
  formatRequestSummary,
  splitDateRange,
} from '@/domain/rules/timeOff';

const CONSTRAINTS = {
  today: '2027-03-01',
  isTypeActive: true,
  balances: [{ year: 2027, available: 40 }],
  requests: [
    { startDate: '2027-08-02', endDate: '2027-08-03', status: 'approved' },
    { startDate: '2027-09-06', endDate: '2027-09-06', status: 'denied' },
  ],
};

const buildDraft = (startDate, endDate, hoursPerDay = 8) => ({ startDate, endDate, hoursPerDay });

function listWeekdays({ startDate, endDate }) {
  const dayCount = parseDate(endDate).diff(parseDate(startDate), 'days') + 1;
  return range(dayCount)
    .map((offset) => addDays(startDate, offset))
    .filter(isWeekday);
}

test.each([
  ['2027-06-07', '2027-06-13', 8, 40],
  ['2027-06-07', '2027-06-08', 7.5, 15],
  ['2027-06-07', '2027-06-09', 6.4, 19.2],
  ['2027-12-31', '2027-12-31', 8, 8],
])('%s to %s at %d h a day totals %d h', (startDate, endDate, hoursPerDay, expected) => {
  expect(calculateTotalHours({ startDate, endDate, hoursPerDay })).toBe(expected);
});

test('three days of 6.4 h leave exactly 0 h of 19.2 h', () => {
  expect(calculateAvailableAfter(19.2, buildDraft('2027-06-07', '2027-06-09', 6.4))).toBe(0);
});

test.each([
  ['2027-06-08', '2027-06-07', 'end_before_start'],
  ['2027-12-30', '2028-01-03', 'crosses_year_end'],
  ['2027-06-12', '2027-06-13', 'no_weekdays'],
  ['2027-08-03', '2027-08-04', 'overlapping_request'],
  ['2027-06-07', '2027-06-14', 'insufficient_balance'],
  ['2028-01-03', '2028-01-03', 'insufficient_balance'],
  ['2027-09-06', '2027-09-10', undefined],
  ['2027-02-01', '2027-02-01', undefined],
])('the violation of %s to %s is %s', (startDate, endDate, expected) => {
  expect(findRequestViolation([buildDraft(startDate, endDate)], CONSTRAINTS)?.code).toBe(expected);
});

test('drafts submitted together share one balance', () => {
  const drafts = [buildDraft('2027-06-07', '2027-06-09'), buildDraft('2027-06-14', '2027-06-16')];
  expect(findRequestViolation(drafts, CONSTRAINTS).message).toBe(
    'Insufficient balance: this needs 48\u00A0h and you have 40\u00A0h available in 2027',
  );
});

test('drafts submitted together may not overlap each other', () => {
  const drafts = [buildDraft('2027-06-07', '2027-06-08'), buildDraft('2027-06-08', '2027-06-09')];
  expect(findRequestViolation(drafts, CONSTRAINTS).code).toBe('overlapping_parts');
});

test.each([
  ['pending', '2027-02-01', true],
  ['approved', '2027-03-02', true],
  ['approved', '2027-03-01', false],
  ['denied', '2027-03-02', false],
  ['cancelled', '2027-03-02', false],
])('on 1 March, a %s request from %s is cancellable: %s', (status, startDate, expected) => {
  expect(canCancelRequest({ status, startDate }, '2027-03-01')).toBe(expected);
});

test.each([
  ['Vacation', '2–6 August · 40\u00A0h vacation'],
  ['PTO', '2–6 August · 40\u00A0h PTO'],
])('a request of type %s is summarized as %s', (typeName, expected) => {
  const request = { startDate: '2027-08-02', endDate: '2027-08-06', totalHours: 40, typeName };
  expect(formatRequestSummary(request, '2027-03-01')).toBe(expected);
});

test('a range splits around a holiday and at year end', () => {
  expect(splitDateRange({ startDate: '2027-12-27', endDate: '2028-01-04' }, ['2027-12-29'])).toEqual([
    { startDate: '2027-12-27', endDate: '2027-12-28' },
    { startDate: '2027-12-30', endDate: '2027-12-31' },
    { startDate: '2028-01-03', endDate: '2028-01-04' },
  ]);
});

test('a holiday on a weekend splits nothing', () => {
  const dateRange = { startDate: '2027-06-07', endDate: '2027-06-18' };
  expect(splitDateRange(dateRange, ['2027-06-12'])).toEqual([dateRange]);
});

describe('the parts of any split', () => {
  const dateArbitrary = fc.nat(40).map((offset) => addDays('2027-12-10', offset));
  const dateRangeArbitrary = fc
    .tuple(dateArbitrary, fc.nat(30))
    .map(([startDate, dayCount]) => ({ startDate, endDate: addDays(startDate, dayCount) }));

  test('cover each working day once', () => {
    fc.assert(
      fc.property(dateRangeArbitrary, fc.array(dateArbitrary), (dateRange, holidays) => {
        expect(splitDateRange(dateRange, holidays).flatMap(listWeekdays)).toEqual(
          listWeekdays(dateRange).filter((date) => !holidays.includes(date)),
        );
      }),
    );
  });

  test('cross no year end', () => {
    fc.assert(
      fc.property(dateRangeArbitrary, fc.array(dateArbitrary), (dateRange, holidays) => {
        const parts = splitDateRange(dateRange, holidays);
        expect(parts.filter((part) => getYear(part.startDate) !== getYear(part.endDate))).toEqual([]);
      }),
    );
  });
});

test.each([
  ['Thursday', '2027-03-04', [], 3],
  ['Monday', '2027-03-08', [], 5],
  ['Friday after a holiday', '2027-03-05', ['2027-03-03'], 4],
  ['Saturday', '2027-03-06', [], undefined],
])('the reminder age on a %s', (_description, today, holidays, expected) => {
  expect(calculateReminderAgeDays(today, holidays)).toBe(expected);
});
