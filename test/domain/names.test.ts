import { expect, test } from 'vitest';
import { formatMonogram } from '@/domain/rules/names';

test.each([
  ['Émile', 'Lefèvre', 'ÉL'],
  ['e\u0301mile', 'lefèvre', 'ÉL'],
  ['ليلى', 'حداد', 'لح'],
  ['𠮷田', '太郎', '𠮷太'],
  ['Gerard', "'t Hooft", 'GT'],
])('the initials of %s %s are %s', (firstName, lastName, expected) => {
  expect(formatMonogram({ firstName, lastName })).toBe(expected);
});
