import sql, { empty, join } from 'sql-template-tag';
import { z } from 'zod';
import { idField, storableString, yearField } from '@/domain/api/fields';
import type { Grant, GrantListQuery } from '@/domain/api/grants';
import type { Page } from '@/domain/api/pagination';
import { formatFullName } from '@/domain/rules/names';
import { BALANCE_COLUMNS, joinDrawnHours, joinWorkerAndType } from '@/server/features/timeOff/conditions';
import { selectWorkersInNameOrder } from '@/server/features/workers/recordPaging';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const cursorSchema = z.tuple([storableString, idField, yearField, storableString]);

const GRANT_COLUMNS = sql`
  time_off_grant.id, time_off_grant.worker_id, ${buildWorkerSummary('worker')} AS worker, time_off_grant.type_id,
  time_off_grant.year, time_off_grant.hours_hundredths * 0.01 AS hours,
  time_off_grant.carry_over_hundredths * 0.01 AS carry_over_hours, time_off_grant.version, ${BALANCE_COLUMNS}`;

export async function loadGrant({ db, tenantId }: TenantContext, id: string): Promise<Grant> {
  const grant = await db.queryOptionalRow<Grant>(sql`
    SELECT ${GRANT_COLUMNS}, type.name AS type_name
    FROM time_off_grants time_off_grant ${joinWorkerAndType('time_off_grant')} ${joinDrawnHours('time_off_grant')}
    WHERE time_off_grant.tenant_id = ${tenantId} AND time_off_grant.id = ${id}`);
  if (!grant) throw new NotFoundError('This grant does not exist, or was deleted.');
  return grant;
}

export async function listGrants(
  context: TenantContext,
  { q, workerId, typeId, year, cursor, limit }: GrantListQuery,
): Promise<Page<Grant>> {
  const { db, tenantId } = context;
  const after = decodeCursor(cursor, cursorSchema);
  const sortKey = sql`worker.full_name, worker.id, time_off_grant.year, type_name`;
  const isListedYear = year ? sql`year = ${year}` : sql`true`;
  const selectCandidates = sql`
    SELECT worker_id FROM time_off_types type, LATERAL (
      SELECT worker_id FROM time_off_grants WHERE tenant_id = ${tenantId} AND type_id = type.id AND ${isListedYear} OFFSET 0
    ) time_off_grant
    WHERE type.tenant_id = ${tenantId} ${typeId ? sql`AND type.id = ${typeId}` : empty}`;
  const workers = await selectWorkersInNameOrder(context, { q, workerId, after, selectCandidates });
  const statement = sql`
    SELECT ${GRANT_COLUMNS}, type_name FROM ${workers} worker
    CROSS JOIN LATERAL (
      SELECT *, (SELECT name FROM time_off_types WHERE tenant_id = ${tenantId} AND id = type_id) AS type_name
      FROM time_off_grants
      WHERE tenant_id = ${tenantId} AND worker_id = worker.id AND ${isListedYear}
        ${typeId ? sql`AND type_id = ${typeId}` : empty}
      OFFSET 0
    ) time_off_grant
    ${joinDrawnHours('time_off_grant')}
    ${after ? sql`WHERE (${sortKey}) > (${join(after)})` : empty}
    ORDER BY ${sortKey} LIMIT ${limit + 1}`;
  const grants = await db.queryRows<Grant>(statement, q ? 'indexOrder' : undefined);
  return buildPage(grants, limit, (grant) => [
    formatFullName(grant.worker),
    grant.workerId,
    grant.year,
    grant.typeName,
  ]);
}
