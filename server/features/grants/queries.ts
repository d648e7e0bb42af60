import sql from 'sql-template-tag';
import type { Grant } from '@/domain/api/grants';
import { BALANCE_COLUMNS, joinDrawnHours, joinWorkerAndType } from '@/server/features/timeOff/conditions';
import { buildWorkerSummary } from '@/server/features/workers/summary';
import type { TenantContext } from '@/server/platform/context';
import { NotFoundError } from '@/server/platform/errors';

const GRANT_COLUMNS = sql`
  time_off_grant.id, time_off_grant.worker_id, ${buildWorkerSummary('worker')} AS worker, time_off_grant.type_id,
  type.name AS type_name, time_off_grant.year, time_off_grant.hours_hundredths * 0.01 AS hours,
  time_off_grant.version, ${BALANCE_COLUMNS}`;

export async function loadGrant({ db, tenantId }: TenantContext, id: string): Promise<Grant> {
  const grant = await db.queryOptionalRow<Grant>(sql`
    SELECT ${GRANT_COLUMNS}
    FROM time_off_grants time_off_grant ${joinWorkerAndType('time_off_grant')} ${joinDrawnHours('time_off_grant')}
    WHERE time_off_grant.tenant_id = ${tenantId} AND time_off_grant.id = ${id}`);
  if (!grant) throw new NotFoundError('This grant does not exist, or was deleted.');
  return grant;
}
