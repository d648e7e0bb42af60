import sql from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@/server/platform/durations';
import { generateToken, hashToken } from '@/server/platform/randomTokens';

export const INVITATION_LIFETIME_MS = 7 * DAY_MS;
export const RESET_LIFETIME_MS = HOUR_MS;

export function buildSetPasswordPath(tenantCode: string, code: string): string {
  return `/set-password?${new URLSearchParams({ tenant: tenantCode, code })}`;
}

/** Earlier codes stay valid, because a delivery that is reported as failed may still have arrived. */
export async function createPasswordCode(
  { db, tenantId, now }: Pick<TenantContext, 'db' | 'tenantId' | 'now'>,
  workerId: string,
  lifetimeMs: number,
): Promise<string> {
  const code = generateToken();
  await db.execute(sql`
    INSERT INTO password_codes (tenant_id, code_hash, worker_id, expires_at)
    VALUES (${tenantId}, ${hashToken(code)}, ${workerId}, ${addMilliseconds(now, lifetimeMs)})`);
  return code;
}

export async function findCodeOwnerId(
  { db, tenantId, now }: TenantContext,
  typedCode: string,
): Promise<string | undefined> {
  const code = typedCode.replaceAll(' ', '').toLowerCase();
  const row = await db.queryOptionalRow<{ workerId: string }>(sql`
    SELECT worker_id FROM password_codes
    WHERE tenant_id = ${tenantId} AND code_hash = ${hashToken(code)} AND expires_at > ${now}`);
  return row?.workerId;
}

/** Deletes a worker's codes, and the unsent mail that would create new ones. */
export async function revokePasswordCodes({ db, tenantId }: TenantContext, workerId: string): Promise<void> {
  await Promise.all([
    db.execute(sql`DELETE FROM password_codes WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`),
    db.execute(sql`
      DELETE FROM mail_messages
      WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}
        AND kind IN ('invitation', 'passwordReset') AND status <> 'sent'`),
  ]);
}
