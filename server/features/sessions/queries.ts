import { randomUUID } from 'node:crypto';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { DeviceSession } from '@/domain/api/sessions';
import type { TenantContext, ViewerContext } from '@/server/platform/context';
import { addMilliseconds, DAY_MS } from '@/server/platform/durations';
import { buildPage, createdAtCursorSchema, decodeCursor } from '@/server/platform/pagination';

export const SESSION_LIFETIME_MS = 30 * DAY_MS;
const SESSION_IDLE_TIMEOUT_MS = 7 * DAY_MS;

interface SessionOptions {
  deviceName?: string;
  hasSecondFactor?: boolean;
}

/** A condition on a row of `sessions`. */
export function isSessionLive(now: Date): Sql {
  return sql`(sessions.created_at > ${addMilliseconds(now, -SESSION_LIFETIME_MS)}
    AND sessions.last_used_at > ${addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)})`;
}

/** Records a sign-in with the worker's current address, and returns the id of the new session. */
export async function createSession(
  { db, tenantId, now }: TenantContext,
  workerId: string,
  { deviceName = 'Unknown device', hasSecondFactor = false }: SessionOptions = {},
): Promise<string> {
  const id = randomUUID();
  await Promise.all([
    db.execute(sql`
      INSERT INTO sessions (tenant_id, id, worker_id, device_name, has_second_factor, created_at, last_used_at)
      VALUES (${tenantId}, ${id}, ${workerId}, ${deviceName}, ${hasSecondFactor}, ${now}, ${now})`),
    db.execute(sql`
      INSERT INTO accounts (tenant_id, worker_id, last_sign_in_at, last_sign_in_email)
      SELECT tenant_id, id, ${now}, email FROM workers WHERE tenant_id = ${tenantId} AND id = ${workerId}
      ON CONFLICT (tenant_id, worker_id) DO UPDATE
        SET last_sign_in_at = excluded.last_sign_in_at, last_sign_in_email = excluded.last_sign_in_email`),
  ]);
  return id;
}

export async function listSessions(
  { db, tenantId, now, viewer }: ViewerContext,
  workerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<DeviceSession>> {
  const lastKey = decodeCursor(cursor, createdAtCursorSchema);
  const rows = await db.queryRows<DeviceSession>(sql`
    SELECT id, device_name, created_at, last_used_at, id = ${viewer.sessionId} AS is_current
    FROM sessions
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND ${isSessionLive(now)}
      ${lastKey ? sql`AND (created_at, id) < (${lastKey[0]}, ${lastKey[1]})` : empty}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (session) => [session.createdAt, session.id]);
}

/** Returns false when the worker has no such session. */
export async function deleteSession(
  { db, tenantId }: TenantContext,
  workerId: string,
  sessionId: string,
): Promise<boolean> {
  const deletedCount = await db.execute(
    sql`DELETE FROM sessions WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND id = ${sessionId}`,
  );
  return deletedCount > 0;
}

export function deleteWorkerSessions({ db, tenantId }: TenantContext, workerId: string): void {
  db.enqueue(sql`DELETE FROM sessions WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`);
}

export async function deleteOtherSessions({ db, tenantId, viewer }: ViewerContext): Promise<void> {
  await db.execute(
    sql`DELETE FROM sessions WHERE tenant_id = ${tenantId} AND worker_id = ${viewer.id} AND id <> ${viewer.sessionId}`,
  );
}

export async function deleteTenantSessions({
  db,
  tenantId,
}: Pick<TenantContext, 'db' | 'tenantId'>): Promise<void> {
  await db.execute(sql`DELETE FROM sessions WHERE tenant_id = ${tenantId}`);
}

export async function setSessionsSecondFactor(
  { db, tenantId, viewer }: ViewerContext,
  hasSecondFactor: boolean,
): Promise<void> {
  await db.execute(sql`
    UPDATE sessions SET has_second_factor = ${hasSecondFactor}
    WHERE tenant_id = ${tenantId} AND worker_id = ${viewer.id}`);
}
