// Writes to a worker's own row.
import pick from 'lodash/pick';
import sql from 'sql-template-tag';
import type { AuditValues } from '@/domain/api/audit';
import type { Worker } from '@/domain/api/workers';
import { JOB_FIELDS } from '@/domain/rules/organization';
import type { TenantContext } from '@/server/platform/context';
import { selectPathPrefix } from './reportingLines';

const EDITABLE_FIELDS = [
  ...JOB_FIELDS,
  'firstName',
  'lastName',
  'email',
  'location',
  'hireDate',
  'exitDate',
  'userEnabled',
  'role',
] as const;

export type WorkerRecord = Pick<Worker, 'id' | (typeof EDITABLE_FIELDS)[number]>;

export function buildWorkerAuditValues(worker: Worker): AuditValues {
  return pick(worker, [...EDITABLE_FIELDS, 'orgUnitName', 'managerName']);
}

export function insertWorkerRow({ db, tenantId }: TenantContext, worker: WorkerRecord): void {
  db.enqueue(sql`
    INSERT INTO workers (tenant_id, id, first_name, last_name, email, job_title, job_level, org_unit_id,
                         manager_id, path, location, hire_date, exit_date, user_enabled, role)
    VALUES (${tenantId}, ${worker.id}, ${worker.firstName}, ${worker.lastName}, ${worker.email},
            ${worker.jobTitle}, ${worker.jobLevel}, ${worker.orgUnitId}, ${worker.managerId},
            ${selectPathPrefix(tenantId, worker.managerId)} || generate_path_segment(),
            ${worker.location}, ${worker.hireDate}, ${worker.exitDate}, ${worker.userEnabled}, ${worker.role})`);
}

/** Writes every field except `managerId`, which `moveSubtrees` writes together with the paths. */
export function updateWorkerRow(
  { db, tenantId }: TenantContext,
  worker: WorkerRecord & { version: number },
): void {
  db.enqueue(sql`
    UPDATE workers
    SET first_name = ${worker.firstName}, last_name = ${worker.lastName}, email = ${worker.email},
        job_title = ${worker.jobTitle}, job_level = ${worker.jobLevel}, org_unit_id = ${worker.orgUnitId},
        location = ${worker.location}, hire_date = ${worker.hireDate}, exit_date = ${worker.exitDate},
        user_enabled = ${worker.userEnabled}, role = ${worker.role}, version = ${worker.version + 1}
    WHERE tenant_id = ${tenantId} AND id = ${worker.id}`);
}
