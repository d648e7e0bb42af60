import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import type { Pool } from 'pg';
import { addFeedback, addNote } from './feedbackHistory';
import type { HistoryContext } from './history';
import { addJobHistory, addPosition, addRatings } from './jobHistory';
import { PUBLIC_HOLIDAYS } from './offices';
import { addPayHistory } from './payHistory';
import type { CompanyPlan, PlannedWorker } from './plan';
import { insertRows, RowBatch, type Row } from './rowBatch';
import { addGrants, addRequests, listGrantedYears } from './timeOffHistory';
import { GRANTED_HOURS } from './timeOffPlan';

const WORKERS_PER_BATCH = 5000;

const HISTORY_GENERATORS = [
  addJobHistory,
  addPosition,
  addPayHistory,
  addRatings,
  addGrants,
  addRequests,
  addFeedback,
  addNote,
];

async function buildPaths(pool: Pool, workers: PlannedWorker[]): Promise<Map<PlannedWorker | null, string>> {
  const { rows } = await pool.query<{ segment: string }>(
    'SELECT generate_path_segment() AS segment FROM generate_series(1, $1)',
    [workers.length],
  );
  const paths = new Map<PlannedWorker | null, string>([[null, '']]);
  workers.forEach((worker, index) =>
    paths.set(worker, `${paths.get(worker.manager)}${rows[index]?.segment}`),
  );
  return paths;
}

async function insertOrganization(
  pool: Pool,
  tenantId: string,
  { units, workers, calendar }: CompanyPlan,
): Promise<void> {
  const unitRows = units.map(({ id, name, parent }) => ({ id, name, parent_id: parent?.id }));
  await insertRows(pool, tenantId, 'org_units', unitRows);

  const paths = await buildPaths(pool, workers);
  const workerRows = workers.map((worker) => ({
    id: worker.id,
    first_name: worker.firstName,
    last_name: worker.lastName,
    email: worker.email,
    job_title: worker.jobTitle,
    job_level: worker.jobLevel,
    org_unit_id: worker.unit.id,
    manager_id: worker.manager?.id,
    path: paths.get(worker),
    location: worker.location,
    hire_date: calendar.getDate(worker.hireDay),
    exit_date: worker.exitDay === undefined ? null : calendar.getDate(worker.exitDay),
    user_enabled: true,
    role: worker.role,
  }));
  await insertRows(pool, tenantId, 'workers', workerRows.slice(0, WORKERS_PER_BATCH));
  // Without statistics, a foreign key check may scan all of the tenant's workers for each new row.
  await pool.query('ANALYZE org_units, workers');
  await insertRows(pool, tenantId, 'workers', workerRows.slice(WORKERS_PER_BATCH));

  await pool.query(
    `UPDATE org_units SET head_worker_id = head.worker_id
     FROM unnest($2::uuid[], $3::uuid[]) AS head (org_unit_id, worker_id)
     WHERE tenant_id = $1 AND id = head.org_unit_id`,
    [tenantId, units.map(({ id }) => id), units.map(({ head }) => head?.id)],
  );
}

async function insertTimeOffSetup(
  pool: Pool,
  tenantId: string,
  { random, calendar }: CompanyPlan,
): Promise<HistoryContext['timeOffTypeIds']> {
  const typeIds = mapValues(GRANTED_HOURS, () => random.getUuid());
  await insertRows(pool, tenantId, 'time_off_types', [
    ...Object.entries(typeIds).map(([name, id]) => ({ id, name, active: true })),
    { id: random.getUuid(), name: 'Summer Fridays', active: false },
  ]);
  const holidayRows = listGrantedYears(calendar).flatMap((year) =>
    PUBLIC_HOLIDAYS.map(({ monthAndDay, ...holiday }) => ({
      id: random.getUuid(),
      date: `${year}-${monthAndDay}`,
      ...holiday,
    })),
  );
  await insertRows(pool, tenantId, 'public_holidays', holidayRows);
  return typeIds;
}

async function insertHistory(
  pool: Pool,
  tenantId: string,
  workers: PlannedWorker[],
  context: Omit<HistoryContext, 'batch'>,
): Promise<void> {
  const auditRows: Row[][] = [];
  for (const batchWorkers of chunk(workers, WORKERS_PER_BATCH)) {
    const batch = new RowBatch(context.calendar);
    const batchContext = { ...context, batch };
    for (const worker of batchWorkers) {
      for (const addHistory of HISTORY_GENERATORS) addHistory(batchContext, worker);
    }
    auditRows.push(batch.auditRows);
    await Promise.all(
      Object.entries(batch.rowsByTable).map(([table, rows]) => insertRows(pool, tenantId, table, rows)),
    );
  }
  await insertRows(pool, tenantId, 'audit_entries', sortBy(auditRows.flat(), 'created_at'));
}

/** The tenant's facts start at infinity until now, so that the triggers derive none for each inserted row. */
async function deriveWorkerFacts(pool: Pool, tenantId: string, today: string): Promise<void> {
  await pool.query(
    `WITH tenant AS (UPDATE tenants SET facts_start_date = $2 WHERE id = $1)
     SELECT count(insert_worker_facts(tenant_id, id, $2)) FROM workers WHERE tenant_id = $1`,
    [tenantId, today],
  );
  await pool.query('VACUUM ANALYZE worker_facts');
}

/**
 * Creates a tenant with the planned workers and a generated history, and returns its id. Tables are
 * written on parallel connections, so a failure leaves a partial tenant.
 */
export async function writeCompany(pool: Pool, plan: CompanyPlan): Promise<string> {
  const { options, random, calendar, workers } = plan;
  const [firstAdmin, ...otherAdmins] = workers.filter(({ role }) => role === 'admin');
  if (!firstAdmin) throw new Error('plan.workers must include an admin');

  const tenantId = randomUUID();
  await pool.query(
    `INSERT INTO tenants (id, code, name, time_zone, created_at, facts_start_date)
     VALUES ($1, $2, $3, $4, $5, 'infinity')`,
    [tenantId, options.code, options.name, calendar.timeZone, calendar.getTimestamp(0)],
  );
  await insertOrganization(pool, tenantId, plan);
  await insertHistory(pool, tenantId, workers, {
    random,
    calendar,
    admins: [firstAdmin, ...otherAdmins],
    timeOffTypeIds: await insertTimeOffSetup(pool, tenantId, plan),
    weeksPerRequest: options.weeksPerRequest,
  });
  // Index-only scans need the visibility map, which autovacuum would build only later.
  await pool.query('VACUUM ANALYZE');
  await deriveWorkerFacts(pool, tenantId, calendar.today);
  return tenantId;
}
