import fc from 'fast-check';
import range from 'lodash/range';
import { expect, test } from 'vitest';
import {
  addDays,
  countWeekdays,
  formatDateRange,
  getDateAtUtcOffset,
  getDateInTimeZone,
  getStartOfDayInTimeZone,
  getUtcOffsetMinutes,
} from '@/domain/rules/dates';

test('countWeekdays equals a day-by-day count', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(60), (startOffset, length) => {
      const startDate = addDays('2000-01-01', startOffset);
      const days = range(length + 1).map((offset) => new Date(addDays(startDate, offset)).getUTCDay());
      const expected = days.filter((day) => day !== 0 && day !== 6).length;
      expect(countWeekdays(startDate, addDays(startDate, length))).toBe(expected);
    }),
  );
});

test('a reversed range has no weekdays', () => {
  expect(countWeekdays('2027-06-10', '2027-06-07')).toBe(0);
});

test.each([
  ['Pacific/Auckland', '2027-06-08'],
  ['America/Los_Angeles', '2027-06-07'],
])('at 20:00 UTC on 7 June the date in %s is %s', (timeZone, expected) => {
  expect(getDateInTimeZone(new Date('2027-06-07T20:00:00Z'), timeZone)).toBe(expected);
});

test.each([
  ['UTC', 0],
  ['Europe/Lisbon', 60],
  ['Asia/Kolkata', 330],
  ['America/St_Johns', -150],
])('in June the UTC offset of %s is %i minutes', (timeZone, expected) => {
  expect(getUtcOffsetMinutes(new Date('2027-06-07T20:00:00Z'), timeZone)).toBe(expected);
});

test("the date at a zone's current UTC offset is the date in that zone", () => {
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (instant, timeZone) => {
      const date = getDateAtUtcOffset(instant, getUtcOffsetMinutes(instant, timeZone));
      expect(date).toBe(getDateInTimeZone(instant, timeZone));
    }),
  );
});

test.each([
  ['2027-06-25', '2027-06-25', '25 June'],
  ['2027-06-14', '2027-06-18', '14–18 June'],
  ['2027-06-28', '2027-07-02', '28 June – 2 July'],
  ['2028-06-12', '2028-06-13', '12–13 June 2028'],
  ['2027-12-30', '2028-01-03', '30 December 2027 – 3 January 2028'],
])('%s to %s is formatted as "%s" in 2027', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-03-01')).toBe(expected);
});

test.each([
  ['Asia/Kathmandu', '2027-03-10', '2027-03-09T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-03-10', '2027-03-09T10:00:00.000Z'],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z'], // Daylight saving time skips midnight.
])('in %s, %s starts at %s', (timeZone, date, expected) => {
  expect(getStartOfDayInTimeZone(date, timeZone).toISOString()).toBe(expected);
});
