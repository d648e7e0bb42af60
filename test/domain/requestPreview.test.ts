import { describe, expect, test } from 'vitest';
import { moveStartDate, previewRequest, suggestDraft } from '@/domain/rules/requestPreview';

const buildBalance = (fields = {}) => ({
  typeId: 'vacation',
  isTypeActive: true,
  year: 2027,
  available: 40,
  ...fields,
});
const buildRange = (startDate, endDate = startDate) => ({ startDate, endDate });

/** 4 June 2027 is a Friday. */
function buildRecords(fields = {}) {
  return {
    today: '2027-06-04',
    hireDate: '2020-01-06',
    balances: [buildBalance()],
    requests: [],
    holidays: [],
    ...fields,
  };
}

function previewRange(startDate, endDate, recordFields = {}) {
  return previewRequest(
    { typeId: 'vacation', startDate, endDate, hoursPerDay: 8 },
    buildRecords(recordFields),
  );
}

describe('suggestDraft', () => {
  test.each([
    ['a weekend', {}, '2027-06-07'],
    ['a holiday', { holidays: [{ date: '2027-06-07' }] }, '2027-06-08'],
    [
      'a pending request',
      { requests: [{ ...buildRange('2027-06-07', '2027-06-11'), status: 'pending' }] },
      '2027-06-14',
    ],
    ['no denied request', { requests: [{ ...buildRange('2027-06-07'), status: 'denied' }] }, '2027-06-07'],
    ['the days before the hire date', { hireDate: '2027-07-01' }, '2027-07-01'],
  ])('skips %s', (_name, recordFields, expectedDate) => {
    expect(suggestDraft(buildRecords(recordFields))).toMatchObject(buildRange(expectedDate));
  });

  test.each([
    ['is used up', { available: 0 }],
    ['has less than a day left', { available: 4 }],
    ['is inactive', { isTypeActive: false }],
    ['is granted for another year', { year: 2028 }],
  ])('skips a type that %s', (_name, balanceFields) => {
    const balances = [buildBalance(balanceFields), buildBalance({ typeId: 'personal' })];

    expect(suggestDraft(buildRecords({ balances })).typeId).toBe('personal');
  });

  test("uses next year's grant on 31 December", () => {
    const balances = [buildBalance(), buildBalance({ typeId: 'personal', year: 2028 })];

    const draft = suggestDraft(buildRecords({ today: '2027-12-31', balances }));

    expect(draft).toMatchObject({ typeId: 'personal', startDate: '2028-01-03' });
  });

  test('is undefined without a grant', () => {
    expect(suggestDraft(buildRecords({ balances: [] }))).toBeUndefined();
  });
});

describe('moveStartDate', () => {
  test.each([
    ['moves the end of a single day', buildRange('2027-06-09'), '2027-06-07', '2027-06-07'],
    ['keeps the end of a longer range', buildRange('2027-06-09', '2027-06-11'), '2027-06-07', '2027-06-11'],
    [
      'moves an end that the start passes',
      buildRange('2027-06-09', '2027-06-11'),
      '2027-06-14',
      '2027-06-14',
    ],
  ])('%s', (_name, range, startDate, expectedEndDate) => {
    expect(moveStartDate(range, startDate)).toEqual(buildRange(startDate, expectedEndDate));
  });
});

describe('previewRequest', () => {
  test('offers no split for a holiday on a weekend', () => {
    const preview = previewRange('2027-06-11', '2027-06-14', { holidays: [{ date: '2027-06-12' }] });

    expect(preview.split).toBeUndefined();
  });

  test('allows a split that fits a balance which the whole range exceeds', () => {
    const { violation, split } = previewRange('2027-06-07', '2027-06-14', {
      holidays: [{ date: '2027-06-10' }],
    });

    expect(violation.code).toBe('insufficient_balance');
    expect(split).toMatchObject({ totalHours: 40, violation: undefined });
  });

  test('charges each side of a year end to its own balance', () => {
    const balances = [buildBalance(), buildBalance({ year: 2028 })];

    expect(previewRange('2027-12-30', '2028-01-03', { balances }).charges).toMatchObject([
      { year: 2027, availableAfter: 24 },
      { year: 2028, availableAfter: 32 },
    ]);
  });

  test('blocks a split into a year without a grant', () => {
    expect(previewRange('2027-12-30', '2028-01-03').split.violation.code).toBe('insufficient_balance');
  });

  test('offers no split across several year ends', () => {
    expect(previewRange('2027-12-30', '2999-01-03').split).toBeUndefined();
  });
});
