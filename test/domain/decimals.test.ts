import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fromHundredths,
  hasAtMostTwoDecimals,
  parseTypedDecimal,
  toHundredths,
} from '@/domain/rules/decimals';

test('hundredths survive a round trip through a JSON number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999_999_900 }), (hundredths) => {
      expect(toHundredths(fromHundredths(hundredths))).toBe(hundredths);
    }),
  );
});

test('a third decimal is detected', () => {
  expect([19.2, 1.005].map(hasAtMostTwoDecimals)).toEqual([true, false]);
});

test.each([
  [' 7,5 ', 7.5],
  ['7.5', 7.5],
  ['.5', 0.5],
  ['8.', 8],
  ['50 000', 50_000],
  ['50\u202f000,25', 50_000.25],
  ['50,000', 50_000],
  ['50,000.00', 50_000],
  ['50.000,50', 50_000.5],
  ['6.000.000', 6_000_000],
  ["50'000", 50_000],
  ['12,00,000', 1_200_000],
  ['٧٫٥', 7.5],
  ['８', 8],
])('"%s" is parsed as %d', (text, value) => {
  expect(parseTypedDecimal(text)).toEqual({ success: true, value });
});

test.each(['', '.', 'abc', '1,2,3', '5 0', '1e5'])('"%s" is not a number', (text) => {
  expect(parseTypedDecimal(text).success).toBe(false);
});

test('an ambiguous point gets a message that names the cause', () => {
  expect(parseTypedDecimal('50.000').message).toContain('thousands or decimals');
});
