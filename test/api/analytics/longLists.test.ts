import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import { beforeAll, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { insertWorkers } from '@/test/support/bulkWorkers';
import { createTestTenant } from '@/test/support/tenant';

// From 1,000 rows on, a list is read in index order instead of being sorted.
const WORKER_COUNT = 1100;

const server = setUpServer();
let admin;

beforeAll(async () => {
  const tenant = await createTestTenant(server);
  admin = tenant.admin;
  const orgUnit = await admin.post('/org-units', { name: 'Company' });
  await insertWorkers(server.services.pool, tenant.id, orgUnit.id, WORKER_COUNT);
  await server.services.pool.query('ANALYZE workers, job_periods, compensation_records');
});

test.each([
  ['name', 'asc', 'lastName'],
  ['salary', 'desc', 'baseSalary'],
  ['compaRatio', 'asc', 'compaRatio'],
])(
  'a long list by %s, %s, holds each worker once and in order, despite equal values',
  async (sort, order, field) => {
    const workers = await admin.listAll(`/analytics/compensation/workers?sort=${sort}&order=${order}`);
    expect([workers.length, new Set(map(workers, 'id')).size]).toEqual([WORKER_COUNT, WORKER_COUNT]);
    expect(map(workers, field)).toEqual(map(orderBy(workers, field, order), field));
  },
);

test.each(['noFeedback', 'noTimeOff'])('a long list of the rule %s holds each worker once', async (rule) => {
  const workers = await admin.listAll(`/attention/${rule}`);
  expect([workers.length, new Set(map(workers, 'id')).size]).toEqual([WORKER_COUNT, WORKER_COUNT]);
});
