import { describe, expect, test } from 'vitest';
import { addPay, listFirstNames } from '@/test/support/analytics';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

/** Returns the admin of a tenant with one worker per key. A null value gives no pay record. */
async function createPaidWorkers(payByName) {
  const { admin, createWorker } = await createTestTenant(server);
  for (const [name, pay] of Object.entries(payByName)) {
    const worker = await createWorker(name);
    if (pay) await addPay(admin, worker, pay.baseSalary, pay);
  }
  return admin;
}

test('a tenant without pay records has an empty panel', async () => {
  const admin = await createPaidWorkers({ Ana: null });
  expect(await admin.get('/analytics/compensation')).toMatchObject({
    currency: null,
    currencies: [],
    medianSalary: null,
    histogram: [],
    levels: [],
  });
});

describe('with two currencies', () => {
  const yenPay = { baseSalary: 6_000_000, currency: 'JPY' };
  const payByFirstName = { Ana: { baseSalary: 60_000 }, Ben: yenPay, Cai: yenPay };

  test('the most used one is the default', async () => {
    const admin = await createPaidWorkers(payByFirstName);
    expect(await admin.get('/analytics/compensation')).toMatchObject({
      currency: 'JPY',
      levels: [{ median: 6_000_000, count: 2 }],
    });
  });

  test('a median counts only the selected one', async () => {
    const admin = await createPaidWorkers(payByFirstName);
    expect(await admin.get('/analytics/compensation?currency=usd')).toMatchObject({
      currency: 'USD',
      levels: [{ median: 60_000, count: 1 }],
    });
  });
});

test('a compa-ratio rounds half up in the panel, the list and the lens', async () => {
  const admin = await createPaidWorkers({ Ana: { baseSalary: 50_250 } });
  expect((await admin.get('/analytics/compensation')).medianCompaRatio).toBe(1.01);
  expect((await admin.get('/analytics/compensation/workers')).items[0].compaRatio).toBe(1.01);
  expect((await admin.get('/lenses/pay')).medianCompaRatio).toBe(1.01);
});

test.each([
  [50_000.01, 50_000.02, 50_000.02],
  [0.01, 0.04, 0.03],
  [999_999_999_998.97, 999_999_999_999, 999_999_999_998.99],
])('the median of %d and %d is %d', async (lower, higher, expected) => {
  const admin = await createPaidWorkers({ Ana: { baseSalary: lower }, Ben: { baseSalary: higher } });
  expect(await admin.get('/analytics/compensation')).toMatchObject({ medianSalary: expected, paidCount: 2 });
});

test('a worker whose only record is scheduled has no record yet', async () => {
  const admin = await createPaidWorkers({
    Ana: { baseSalary: 50_000 },
    Ben: { baseSalary: 50_000, effectiveDate: '2027-04-01' },
    Cai: null,
  });
  expect(await listFirstNames(admin, '/analytics/compensation/workers?noRecord=true', 1)).toEqual([
    'Ben',
    'Cai',
  ]);
});

test.each([
  ['', ['Cai', 'Ana', 'Dev', 'Ben']],
  ['sort=salary&order=desc', ['Cai', 'Ben', 'Dev', 'Ana']],
  ['sort=name', ['Ana', 'Ben', 'Cai', 'Dev']],
])('the list with "%s" keeps its order across pages', async (query, expected) => {
  const admin = await createPaidWorkers({
    Ana: { baseSalary: 50_000 },
    Ben: { baseSalary: 55_000 },
    Cai: { baseSalary: 60_000, rangeMid: 70_000 },
    Dev: { baseSalary: 51_000 },
  });
  expect(await listFirstNames(admin, `/analytics/compensation/workers?${query}`, 1)).toEqual(expected);
});
