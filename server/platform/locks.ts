// Lock order: the tenant's advisory lock, then worker rows in id order, then anything else. Read the
// protected rows in a later statement than the lock, so that the snapshot includes what was waited for.
// Both functions return at once: it is the transaction's next statement that waits for the lock.
import sql, { type Sql } from 'sql-template-tag';
import type { TenantContext } from './context';
import { matchAnyId } from './database';

/**
 * Serializes writes to units, workers, reporting lines, positions, pay and ratings within a tenant,
 * and invalidates its cached figures. Call it first in every such write, and in bulk time off writes.
 */
export function lockOrganization({ db, tenantId }: TenantContext): void {
  db.enqueue(sql`
    UPDATE tenants SET data_version = data_version + 1
    FROM pg_advisory_xact_lock(hashtextextended(${tenantId}, 0)) WHERE id = ${tenantId}`);
}

/**
 * Serializes writes to these workers' grants and requests, and blocks changes to reporting lines.
 * `workerIds` may be an SQL array expression, which saves the round trip that reads them.
 */
export function lockWorkers({ db, tenantId }: TenantContext, workerIds: string[] | Sql): void {
  db.enqueue(sql`SELECT pg_advisory_xact_lock_shared(hashtextextended(${tenantId}, 0))`);
  db.enqueue(sql`
    SELECT FROM workers WHERE tenant_id = ${tenantId} AND id = ${matchAnyId(workerIds)}
    ORDER BY id FOR NO KEY UPDATE`);
}
