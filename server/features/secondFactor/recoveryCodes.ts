import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Secret } from 'otpauth';
import sql from 'sql-template-tag';
import type { TenantContext } from '@/server/platform/context';
import { hashToken } from '@/server/platform/randomTokens';

const CODE_COUNT = 10;
// 120 bits, or 24 base32 characters: enough to store under a fast hash.
const CODE_BYTES = 15;
const GROUP_LENGTH = 4;

function formatInGroups(code: string): string {
  return chunk(code, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** Returns the new codes, formatted for display. They cannot be read again. */
export async function replaceRecoveryCodes(
  { db, tenantId }: TenantContext,
  workerId: string,
): Promise<string[]> {
  const codes = times(CODE_COUNT, () => new Secret({ size: CODE_BYTES }).base32);
  await db.execute(sql`DELETE FROM recovery_codes WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`);
  await db.execute(sql`
    INSERT INTO recovery_codes (tenant_id, worker_id, code_hash)
    SELECT ${tenantId}, ${workerId}, unnest(${codes.map(hashToken)}::bytea[])`);
  return codes.map(formatInGroups);
}

export async function consumeRecoveryCode(
  { db, tenantId }: TenantContext,
  workerId: string,
  typedCode: string,
): Promise<boolean> {
  // Base32 has no 0, 1 or 8, so these are misread letters.
  const code = typedCode.replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B');
  const deletedCount = await db.execute(sql`
    DELETE FROM recovery_codes
    WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND code_hash = ${hashToken(code)}`);
  return deletedCount > 0;
}

export async function countRecoveryCodes({ db, tenantId }: TenantContext, workerId: string): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(
    sql`SELECT count(*) FROM recovery_codes WHERE tenant_id = ${tenantId} AND worker_id = ${workerId}`,
  );
  return count;
}
