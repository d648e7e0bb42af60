// A refresh token is `<tenant id>.<random>`, because a refresh request names no tenant otherwise.
import sql from 'sql-template-tag';
import { idField } from '@/domain/api/fields';
import type { Tokens } from '@/domain/api/sessions';
import { isSecondFactorRequired } from '@/domain/rules/accounts';
import { loadAccount, type Account } from '@/server/features/accounts/queries';
import { loadTenant } from '@/server/features/tenants/queries';
import { signAccessToken } from '@/server/platform/accessTokens';
import { runInTenantIfExists, type TenantContext } from '@/server/platform/context';
import { addMilliseconds, SECOND_MS } from '@/server/platform/durations';
import { generateToken, hashToken } from '@/server/platform/randomTokens';
import type { Services } from '@/server/platform/services';
import { deleteSession, isSessionLive } from './queries';

/** A rotated token stays valid this long, for a client that did not receive the response. */
const ROTATION_GRACE_MS = 30 * SECOND_MS;

export type TokenPair = Required<Tokens>;

interface LockedSession {
  id: string;
  workerId: string;
  hasSecondFactor: boolean;
}

export async function issueTokens(
  { db, tenantId, now, settings }: TenantContext,
  { workerId, role }: Account,
  sessionId: string,
): Promise<TokenPair> {
  const refreshToken = `${tenantId}.${generateToken()}`;
  await db.execute(sql`
    INSERT INTO refresh_tokens (tenant_id, token_hash, session_id)
    VALUES (${tenantId}, ${hashToken(refreshToken)}, ${sessionId})`);
  const accessToken = await signAccessToken(
    { tenantId, workerId, sessionId, role },
    settings.TOKEN_SECRET,
    now,
  );
  return { accessToken, refreshToken };
}

async function rotateTokens(context: TenantContext, tokenHash: Buffer): Promise<TokenPair | undefined> {
  const { db, tenantId, now } = context;
  const presentedToken = sql`refresh_tokens WHERE tenant_id = ${tenantId} AND token_hash = ${tokenHash}`;
  // The update also locks the session, which serializes its refreshes.
  const session = await db.queryOptionalRow<LockedSession>(sql`
    UPDATE sessions SET last_used_at = ${now}
    WHERE tenant_id = ${tenantId} AND id = (SELECT session_id FROM ${presentedToken}) AND ${isSessionLive(now)}
    RETURNING id, worker_id, has_second_factor`);
  if (!session) return undefined;

  const [{ rotatedAt }, account, tenant] = await Promise.all([
    db.queryRow<{ rotatedAt: string | null }>(sql`SELECT rotated_at FROM ${presentedToken}`),
    loadAccount(context, session.workerId),
    loadTenant(context),
  ]);
  const isReplay = rotatedAt !== null && addMilliseconds(rotatedAt, ROTATION_GRACE_MS) < now;
  const lacksSecondFactor =
    !session.hasSecondFactor && isSecondFactorRequired(tenant.secondFactorRequirement, account.role);
  if (isReplay || lacksSecondFactor || !account.isAuthorizedUser || tenant.suspended) {
    await deleteSession(context, session.workerId, session.id);
    return undefined;
  }

  // A retry leaves a session with two unused tokens. Using either rotates both, so the chain cannot fork.
  if (rotatedAt === null) {
    await db.execute(sql`
      UPDATE refresh_tokens SET rotated_at = ${now}
      WHERE tenant_id = ${tenantId} AND session_id = ${session.id} AND rotated_at IS NULL`);
  }
  return issueTokens(context, account, session.id);
}

/** Returns undefined when the token is refused, after committing the end of its session. */
export async function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<TokenPair | undefined> {
  const { data: tenantId } = idField.safeParse(refreshToken.split('.')[0]);
  if (!tenantId) return undefined;
  return runInTenantIfExists(services, tenantId, (context) => rotateTokens(context, hashToken(refreshToken)));
}
