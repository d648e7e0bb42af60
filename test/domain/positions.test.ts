import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyStaffingChange, findStaffingError, OPEN_STAFFING } from '@/domain/rules/positions';

test('opening, closing, assigning and unassigning in any order leave a position consistent', () => {
  const change = fc.constantFrom(
    {},
    { state: 'open' },
    { state: 'closed' },
    { workerId: 'a' },
    { workerId: null },
  );
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      expect(findStaffingError(changes.reduce(applyStaffingChange, OPEN_STAFFING))).toBeUndefined();
    }),
  );
});
