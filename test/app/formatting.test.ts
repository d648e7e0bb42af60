import { formatCompactMoney, formatMoney } from '@/utils/formatNumbers';
import { formatRelativeTime, formatTimestampInTimeZone } from '@/utils/formatTimes';

test.each([
  [68_400, 'EUR', '€68,400'],
  [68_400.5, 'USD', '$68,400.50'],
  [6_000_000, 'JPY', '¥6,000,000'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each([
  [950, '€950'],
  [68_400, '€68.4k'],
  [999_999, '€1M'],
])('compacts %d EUR to %s', (amount, expected) => {
  expect(formatCompactMoney(amount, 'EUR')).toBe(expected);
});

test.each([
  ['2027-06-14T12:05:00', 'Now'],
  ['2027-06-14T11:01:00', '59 min'],
  ['2027-06-13T12:01:00', '23 h'],
  ['2027-06-08T12:00:00', '6 d'],
  ['2027-06-07T12:00:00', '7 Jun'],
  ['2026-06-07T12:00:00', '7 Jun 2026'],
])('at noon on 14 June 2027, shows %s as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-06-14T12:00:00'))).toBe(expected);
});

test.each([
  ['Pacific/Auckland', '8 June 2027, 00:05'],
  ['America/Los_Angeles', '7 June 2027, 05:05'],
])('in %s, shows 12:05 UTC on 7 June 2027 as %s', (timeZone, expected) => {
  expect(formatTimestampInTimeZone('2027-06-07T12:05:00Z', timeZone)).toBe(expected);
});
