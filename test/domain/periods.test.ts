import { expect, test } from 'vitest';
import { panelFilters } from '@/domain/api/analyticsFilters';
import { getPeriodEnd, listTrendMonthStarts } from '@/domain/rules/periods';

test.each([
  ['2027', '2027-12-31'],
  ['2027-Q1', '2027-03-31'],
  ['2027-Q3', '2027-09-30'],
  ['2028-02', '2028-02-29'],
  ['2027-03-15', '2027-03-15'],
])('the period %s ends on %s', (period, expected) => {
  expect(getPeriodEnd(period)).toBe(expected);
});

test.each(['27', '0000', '2027-Q5', '2027-13', '2027-02-29', '2027-3', 'today'])(
  '%s is no period',
  (period) => {
    expect(panelFilters.safeParse({ period }).success).toBe(false);
  },
);

test('the twelve months end with the month of the period end', () => {
  const monthStarts = listTrendMonthStarts('2027-03-31');
  expect([monthStarts.length, monthStarts[0], monthStarts[11]]).toEqual([12, '2026-04-01', '2027-03-01']);
});
