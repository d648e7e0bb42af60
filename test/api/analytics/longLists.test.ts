import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import { beforeAll, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

// From 1,000 rows on, a list is read in index order instead of being sorted.
const WORKER_COUNT = 1100;

const server = setUpServer();
let admin;

beforeAll(async () => {
  const tenant = await createTestTenant(server);
  admin = tenant.admin;
  const orgUnit = await admin.post('/org-units', { name: 'Company' });
  await server.services.pool.query(
    `WITH worker AS (
       INSERT INTO workers (tenant_id, id, first_name, last_name, email, job_title, job_level, org_unit_id,
                            path, location, hire_date, user_enabled, role)
       SELECT $1, gen_random_uuid(), 'Worker', 'Number ' || number % 7, number || '@example.com', 'Analyst',
              1 + number % 9, $2, generate_path_segment(), 'Lisbon', '2020-01-06', true, 'employee'
       FROM generate_series(1, $3) number
       RETURNING *
     ), job AS (
       INSERT INTO job_periods (tenant_id, worker_id, valid_from, starts_with_hire, job_level, org_unit_id, job_title)
       SELECT tenant_id, id, hire_date, true, job_level, org_unit_id, job_title FROM worker
     )
     INSERT INTO compensation_records (tenant_id, id, worker_id, effective_date, currency, base_salary_hundredths,
                                       range_min_hundredths, range_mid_hundredths, range_max_hundredths)
     SELECT tenant_id, gen_random_uuid(), id, hire_date, 'EUR', job_level * 2000000, 4000000, 5000000, 7000000
     FROM worker`,
    [tenant.id, orgUnit.id, WORKER_COUNT],
  );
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
