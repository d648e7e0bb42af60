import sql from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import { decryptSecret, encryptSecret } from '@/server/platform/encryption';

interface SecondFactor {
  workerId: string;
  encryptedKey: Buffer;
  lastUsedCounter: number;
}

export function findSecondFactor(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<SecondFactor | undefined> {
  return db.queryOptionalRow<SecondFactor>(sql`
    SELECT worker_id, encrypted_key, last_used_counter FROM second_factors
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`);
}

export async function insertUnconfirmedKey(
  { db, tenantId, now, settings }: TenantContext,
  workerId: string,
  key: string,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO second_factors (tenant_id, worker_id, encrypted_key, created_at)
    VALUES (${tenantId}, ${workerId}, ${encryptSecret(settings, key, workerId)}, ${now})`);
}

export async function markConfirmed({ db, tenantId }: TenantContext, workerId: string): Promise<void> {
  await db.execute(
    sql`UPDATE second_factors SET confirmed = true WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`,
  );
}

export async function saveLastUsedCounter(
  { db, tenantId }: TenantContext,
  workerId: string,
  counter: number,
): Promise<void> {
  await db.execute(sql`
    UPDATE second_factors SET last_used_counter = ${counter}
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`);
}

/** The recovery codes are deleted with it. */
export async function deleteSecondFactor({ db, tenantId }: TenantContext, workerId: string): Promise<void> {
  await db.execute(sql`DELETE FROM second_factors WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`);
}

/** Returns the number of keys. */
export async function reencryptAuthenticatorKeys({ db, tenantId, settings }: TenantContext): Promise<number> {
  const factors = await db.queryRows<Omit<SecondFactor, 'lastUsedCounter'>>(
    sql`SELECT worker_id, encrypted_key FROM second_factors WHERE tenant_id = ${tenantId} FOR NO KEY UPDATE`,
  );
  const workerIds = factors.map(({ workerId }) => workerId);
  const encryptedKeys = factors.map(({ workerId, encryptedKey }) =>
    encryptSecret(settings, decryptSecret(settings, encryptedKey, workerId), workerId),
  );
  return db.execute(sql`
    UPDATE second_factors SET encrypted_key = updated.encrypted_key
    FROM unnest(${workerIds}::uuid[], ${encryptedKeys}::bytea[]) AS updated (worker_id, encrypted_key)
    WHERE second_factors.tenant_id = ${tenantId} AND second_factors.worker_id = updated.worker_id`);
}
