import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';

/** Returns the id of the new session. */
export async function createSession({ db, tenantId, now }: TenantContext, workerId: string): Promise<string> {
  const id = randomUUID();
  await db.execute(
    sql`INSERT INTO sessions (tenant_id, id, worker_id, created_at) VALUES (${tenantId}, ${id}, ${workerId}, ${now})`,
  );
  return id;
}
