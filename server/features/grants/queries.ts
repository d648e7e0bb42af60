import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { storableString, yearField } from '@/domain/api/fields';
import type { Grant, GrantListQuery } from '@/domain/api/grants';
import type { Page } from '@/domain/api/pagination';
import { formatFullName } from '@/domain/rules/names';
import { BALANCE_COLUMNS, joinDrawnHours, joinWorkerAndType } from '@/server/features/timeOff/conditions';
import { matchesName } from '@/server/features/workers/search';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';
import { buildPage, decodeCursor } from '@/server/platform/pagination';

const sortKeySchema = z.tuple([storableString, z.guid(), yearField, storableString]);

const GRANT_COLUMNS = sql`
  time_off_grant.id, time_off_grant.worker_id, ${buildWorkerSummary('worker')} AS worker, time_off_grant.type_id,
  type.name AS type_name, time_off_grant.year, time_off_grant.hours_hundredths * 0.01 AS hours,
  time_off_grant.carry_over_hundredths * 0.01 AS carry_over_hours, time_off_grant.version, ${BALANCE_COLUMNS}`;

export async function loadGrant({ db, tenantId }: TenantContext, id: string): Promise<Grant> {
  const grant = await db.queryOptionalRow<Grant>(sql`
    SELECT ${GRANT_COLUMNS}
    FROM time_off_grants time_off_grant ${joinWorkerAndType('time_off_grant')} ${joinDrawnHours('time_off_grant')}
    WHERE time_off_grant.tenant_id = ${tenantId} AND time_off_grant.id = ${id}`);
  if (!grant) throw new NotFoundError('This grant does not exist, or was deleted.');
  return grant;
}

export async function listGrants(
  { db, tenantId }: TenantContext,
  { q, workerId, typeId, year, cursor, limit }: GrantListQuery,
): Promise<Page<Grant>> {
  const after = decodeCursor(cursor, sortKeySchema);
  // The first comparison bounds the index scan on workers, and the second resumes within one worker.
  const isAfterCursor =
    after &&
    sql`AND (worker.full_name, worker.id) >= (${after[0]}, ${after[1]})
        AND (worker.full_name, worker.id, time_off_grant.year, type.name)
          > (${after[0]}, ${after[1]}, ${after[2]}, ${after[3]})`;
  const grants = await db.queryRows<Grant>(sql`
    SELECT ${GRANT_COLUMNS}
    FROM time_off_grants time_off_grant ${joinWorkerAndType('time_off_grant')} ${joinDrawnHours('time_off_grant')}
    WHERE time_off_grant.tenant_id = ${tenantId} AND ${matchesName('worker', q)}
      ${workerId ? sql`AND worker.id = ${workerId}` : empty}
      ${typeId ? sql`AND type.id = ${typeId}` : empty}
      ${year ? sql`AND time_off_grant.year = ${year}` : empty}
      ${isAfterCursor ?? empty}
    ORDER BY worker.full_name, worker.id, time_off_grant.year, type.name LIMIT ${limit + 1}`);
  return buildPage(grants, limit, (grant) => [
    formatFullName(grant.worker),
    grant.workerId,
    grant.year,
    grant.typeName,
  ]);
}
