import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import { buildSalaryHistogram } from '@/domain/rules/salaryHistogram';

function buildHistogram(thousands: number[]) {
  return buildSalaryHistogram(
    sortBy(thousands).map((amount) => ({ from: amount * 1000, count: 1 })),
    1000,
  );
}

function assertForAllSalaries(assertion) {
  const salaries = fc.uniqueArray(fc.oneof(fc.integer({ min: 20, max: 150 }), fc.nat(1e9)), { minLength: 1 });
  fc.assert(fc.property(salaries, (thousands) => void assertion(buildHistogram(thousands), thousands)));
}

const TEAM_SALARIES = [34, 45, 52, 58, 63, 68, 74, 85, 97, 126];

test('bins have a round width and round bounds', () => {
  expect(buildHistogram(TEAM_SALARIES).map(({ from }) => from / 1000)).toEqual([
    30, 40, 50, 60, 70, 80, 90, 100, 110, 120,
  ]);
});

test("one executive's pay adds one bin and leaves the others as they were", () => {
  expect(buildHistogram([...TEAM_SALARIES, 2500])).toEqual([
    ...buildHistogram(TEAM_SALARIES),
    { from: 130_000, to: 2_510_000, count: 1 },
  ]);
});

test('no salaries give no bins', () => {
  expect(buildHistogram([])).toEqual([]);
});

test('every salary is in exactly one bin', () => {
  assertForAllSalaries((bins, salaries) => expect(sumBy(bins, 'count')).toBe(salaries.length));
});

test('each bin starts where the one before it ends', () => {
  assertForAllSalaries((bins) =>
    expect(bins.slice(1).map(({ from }) => from)).toEqual(bins.slice(0, -1).map(({ to }) => to)),
  );
});

test('there are at most 14 bins', () => {
  assertForAllSalaries((bins) => expect(bins.length).toBeLessThanOrEqual(14));
});
