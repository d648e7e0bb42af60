import sql, { raw, type Sql } from 'sql-template-tag';
import type { Worker } from '@/domain/api/workers';
import { canReadScheduledExit } from '@/domain/rules/permissions';
import type { TenantContext, Viewer } from '@/server/platform/context';
import { isActive } from './conditions';
import { createUnknownWorkerError, getRelation } from './relation';

export interface WorkerRow extends Worker {
  fullName: string;
  path: string;
}

/**
 * The select list of a `WorkerRow`, for a row of `workers` aliased as `worker`. `jobAlias` is the literal
 * alias of the row that gives the title, level and unit.
 */
export function selectWorkerColumns(today: string, jobAlias = 'worker'): Sql {
  const job = raw(jobAlias);
  return sql`
    worker.id, worker.tenant_id, worker.first_name, worker.last_name, worker.full_name, worker.email,
    ${job}.job_title, ${job}.job_level, ${job}.org_unit_id, worker.manager_id, worker.path, worker.location,
    worker.hire_date, worker.exit_date, worker.user_enabled, worker.role, worker.version,
    CASE WHEN ${isActive('worker', today)} THEN 'active' ELSE 'inactive' END AS status,
    (SELECT name FROM org_units WHERE tenant_id = worker.tenant_id AND id = ${job}.org_unit_id) AS org_unit_name,
    (SELECT full_name FROM workers WHERE tenant_id = worker.tenant_id AND id = worker.manager_id) AS manager_name`;
}

export async function loadWorker(
  { db, tenantId, today }: TenantContext,
  id: string,
  field?: string,
): Promise<WorkerRow> {
  const worker = await db.queryOptionalRow<WorkerRow>(sql`
    SELECT ${selectWorkerColumns(today)} FROM workers worker
    WHERE worker.tenant_id = ${tenantId} AND worker.id = ${id}`);
  if (!worker) throw createUnknownWorkerError(field);
  return worker;
}

/** A scheduled exit is no profile fact: only those who oversee the worker learn of it in advance. */
export function redactWorker<Row extends WorkerRow>(viewer: Viewer, worker: Row): Row {
  if (worker.exitDate === null) return worker;
  const isExitVisible = worker.status === 'inactive' || canReadScheduledExit(getRelation(viewer, worker));
  return isExitVisible ? worker : { ...worker, exitDate: null };
}
