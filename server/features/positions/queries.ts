import sql from 'sql-template-tag';
import type { Position } from '@/domain/api/positions';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';

export type PositionValues = Pick<Position, 'orgUnitId' | 'title' | 'jobLevel' | 'state' | 'workerId'>;

const SELECT_POSITIONS = sql`
  SELECT position.id, position.tenant_id, position.org_unit_id, position.title, position.job_level,
         position.state, position.worker_id, position.version,
         worker.full_name AS worker_name, worker.exit_date AS worker_exit_date,
         (SELECT name FROM org_units WHERE tenant_id = position.tenant_id AND id = position.org_unit_id)
           AS org_unit_name
  FROM positions position
  LEFT JOIN workers worker ON worker.tenant_id = position.tenant_id AND worker.id = position.worker_id`;

export async function loadPosition({ db, tenantId }: TenantContext, id: string): Promise<Position> {
  const position = await db.queryOptionalRow<Position>(
    sql`${SELECT_POSITIONS} WHERE position.tenant_id = ${tenantId} AND position.id = ${id}`,
  );
  if (!position) throw new NotFoundError('This position does not exist, or was deleted.');
  return position;
}

export function findPositionOfWorker(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<Position | undefined> {
  return db.queryOptionalRow<Position>(
    sql`${SELECT_POSITIONS} WHERE position.tenant_id = ${tenantId} AND position.worker_id = ${workerId}`,
  );
}

export async function isCurrentOrgUnit({ db, tenantId }: TenantContext, id: string): Promise<boolean> {
  const rowCount = await db.execute(
    sql`SELECT FROM org_units WHERE tenant_id = ${tenantId} AND id = ${id} AND NOT archived`,
  );
  return rowCount > 0;
}

export async function insertPosition(
  { db, tenantId }: TenantContext,
  id: string,
  { orgUnitId, title, jobLevel, state, workerId }: PositionValues,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO positions (tenant_id, id, org_unit_id, title, job_level, state, worker_id)
    VALUES (${tenantId}, ${id}, ${orgUnitId}, ${title}, ${jobLevel}, ${state}, ${workerId})`);
}

export async function updatePosition(
  { db, tenantId }: TenantContext,
  id: string,
  { orgUnitId, title, jobLevel, state, workerId }: PositionValues,
): Promise<void> {
  await db.execute(sql`
    UPDATE positions
    SET org_unit_id = ${orgUnitId}, title = ${title}, job_level = ${jobLevel}, state = ${state},
        worker_id = ${workerId}, version = version + 1
    WHERE tenant_id = ${tenantId} AND id = ${id}`);
}

export async function deletePosition({ db, tenantId }: TenantContext, id: string): Promise<void> {
  await db.execute(sql`DELETE FROM positions WHERE tenant_id = ${tenantId} AND id = ${id}`);
}
