import { runner } from 'node-pg-migrate';
import { expect, onTestFinished, test } from 'vitest';
import { signInWorker } from '@/dev/signIn';
import { migrateDatabase } from '@/server/platform/migrate';
import { createServices } from '@/server/platform/services';
import { parseSettings } from '@/server/platform/settings';
import { createApiClient } from '@/test/support/apiClient';
import { createDatabase } from '@/test/support/database';
import { buildEnvironment, startTestServer } from '@/test/support/server';

const MIGRATION_COUNT_BEFORE_FACTS = 12;

const INSERT_COMPANY = `
  WITH tenant AS (
    INSERT INTO tenants (id, code, name, time_zone, created_at)
    VALUES (gen_random_uuid(), 'example', 'Example Ltd', 'UTC', now()) RETURNING id
  ), unit AS (
    INSERT INTO org_units (tenant_id, id, name) SELECT id, gen_random_uuid(), 'Company' FROM tenant RETURNING *
  ), worker AS (
    INSERT INTO workers (tenant_id, id, first_name, last_name, email, job_title, job_level, org_unit_id,
                         path, location, hire_date, user_enabled, role)
    SELECT tenant_id, gen_random_uuid(), 'Ada', 'Admin', 'ada@example.com', 'Director', 9, id,
           generate_path_segment(), 'Lisbon', '2020-01-06', true, 'admin'
    FROM unit RETURNING *
  ), job AS (
    INSERT INTO job_periods (tenant_id, worker_id, valid_from, starts_with_hire, job_level, org_unit_id, job_title)
    SELECT tenant_id, id, hire_date, true, job_level, org_unit_id, job_title FROM worker
  ), pay AS (
    INSERT INTO compensation_records (tenant_id, id, worker_id, effective_date, currency, base_salary_hundredths,
                                      range_min_hundredths, range_mid_hundredths, range_max_hundredths)
    SELECT tenant_id, gen_random_uuid(), id, hire_date, 'EUR', 5000000, 4000000, 5500000, 7000000 FROM worker
  )
  SELECT tenant_id, id, email, role FROM worker`;

test('a database from before worker_facts shows its figures after the upgrade', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  await runner({
    databaseUrl: database.url,
    dir: 'server/migrations',
    direction: 'up',
    migrationsTable: 'schema_migrations',
    count: MIGRATION_COUNT_BEFORE_FACTS,
    log: () => {},
  });
  const services = createServices(parseSettings(buildEnvironment(database.url, 'smtp://127.0.0.1:0')));
  const [worker] = (await services.pool.query(INSERT_COMPANY)).rows;
  await migrateDatabase(services).finally(() => services.pool.end());

  const server = await startTestServer(database.url);
  onTestFinished(server.stop);
  const { getAccessToken } = await signInWorker(server.services, worker.tenant_id, worker);
  expect(await createApiClient(server.apiUrl, getAccessToken).get('/analytics/compensation')).toMatchObject({
    headcount: 1,
    medianSalary: 50_000,
    medianCompaRatio: 0.91,
  });
});
