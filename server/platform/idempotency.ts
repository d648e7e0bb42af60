import { createHash, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { TenantContext } from './context';
import { RuleError } from './errors';

interface ReservedId {
  id: string;
  /** The same create has already committed: return its record and write nothing. */
  isRepeat: boolean;
}

/**
 * Reserves the id of a record that is about to be created. `content` is everything that defines the
 * record, path parameters included. A concurrent repeat waits on the primary key until the first commits.
 */
export async function reserveRecordId(
  { db, tenantId, actorId, now }: TenantContext,
  recordType: string,
  content: { id?: string | null } & Record<string, unknown>,
): Promise<ReservedId> {
  const { id } = content;
  if (!id) return { id: randomUUID(), isRepeat: false };

  const requestHash = createHash('sha256')
    .update(JSON.stringify([recordType, actorId, content]))
    .digest();
  const insertedCount = await db.execute(sql`
    INSERT INTO idempotency_keys (tenant_id, id, request_hash, created_at)
    VALUES (${tenantId}, ${id}, ${requestHash}, ${now})
    ON CONFLICT DO NOTHING`);
  if (insertedCount === 1) return { id, isRepeat: false };

  const storedKey = await db.queryRow<{ requestHash: Buffer }>(
    sql`SELECT request_hash FROM idempotency_keys WHERE tenant_id = ${tenantId} AND id = ${id}`,
  );
  if (!storedKey.requestHash.equals(requestHash)) {
    throw new RuleError(
      'id_reused',
      'An earlier attempt was already saved with different details. Check it before you save again.',
    );
  }
  return { id, isRepeat: true };
}
