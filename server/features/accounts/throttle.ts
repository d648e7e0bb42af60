// Attempt limits live in PostgreSQL, so that they hold across servers. An attempt is counted before it
// is checked, so that simultaneous attempts cannot exceed the limit.
import sql, { type Sql } from 'sql-template-tag';
import { formatCount } from '@/domain/rules/text';
import type { TenantContext } from '@/server/platform/context';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/server/platform/durations';
import { RateLimitError } from '@/server/platform/errors';
import { hashToken } from '@/server/platform/randomTokens';

interface ThrottlePolicy {
  /** The attempt with this number starts the first block. Each further attempt doubles the block. */
  attemptLimit: number;
  maxBlockMs: number;
  /** The count restarts after this long without an attempt. */
  resetAfterMs: number;
}

const FIRST_BLOCK_MS = 30 * SECOND_MS;

const POLICIES = {
  password: { attemptLimit: 5, maxBlockMs: 15 * MINUTE_MS, resetAfterMs: DAY_MS },
  secondFactor: { attemptLimit: 5, maxBlockMs: HOUR_MS, resetAfterMs: DAY_MS },
  resetRequest: { attemptLimit: 5, maxBlockMs: HOUR_MS, resetAfterMs: DAY_MS },
  invitation: { attemptLimit: 5, maxBlockMs: HOUR_MS, resetAfterMs: DAY_MS },
  // Counted per client address, which a whole office may share.
  passwordCode: { attemptLimit: 20, maxBlockMs: MINUTE_MS, resetAfterMs: 10 * MINUTE_MS },
} satisfies Record<string, ThrottlePolicy>;

type ThrottledAction = keyof typeof POLICIES;

function matchThrottle(tenantId: string, action: ThrottledAction, subject: string): Sql {
  return sql`tenant_id = ${tenantId} AND action = ${action} AND subject_hash = ${hashToken(subject)}`;
}

function getBlockEnd(
  { attemptLimit, maxBlockMs }: ThrottlePolicy,
  attemptCount: number,
  now: Date,
): Date | null {
  if (attemptCount < attemptLimit) return null;
  return addMilliseconds(now, Math.min(FIRST_BLOCK_MS * 2 ** (attemptCount - attemptLimit), maxBlockMs));
}

function createBlockedError(remainingMs: number): RateLimitError {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  const duration =
    seconds < 60 ? formatCount(seconds, 'second') : formatCount(Math.ceil(seconds / 60), 'minute');
  return new RateLimitError(seconds, `Too many attempts. Try again in ${duration}.`);
}

/** Counts an attempt, or refuses it with 429. A refused attempt does not extend the block. */
export async function countAttempt(
  { db, tenantId, now }: TenantContext,
  action: ThrottledAction,
  subject: string,
): Promise<void> {
  const previous = await db.queryRow<{ attemptCount: number; blockedUntil: string | null }>(sql`
    INSERT INTO throttles (tenant_id, action, subject_hash, attempt_count, expires_at)
    VALUES (${tenantId}, ${action}, ${hashToken(subject)}, 0, ${now})
    ON CONFLICT (tenant_id, action, subject_hash) DO UPDATE
      SET attempt_count = CASE WHEN throttles.expires_at > ${now} THEN throttles.attempt_count ELSE 0 END
    RETURNING attempt_count, blocked_until`);
  const remainingMs = previous.blockedUntil ? Date.parse(previous.blockedUntil) - now.getTime() : 0;
  if (remainingMs > 0) throw createBlockedError(remainingMs);

  const policy = POLICIES[action];
  const attemptCount = previous.attemptCount + 1;
  await db.execute(sql`
    UPDATE throttles
    SET attempt_count = ${attemptCount}, blocked_until = ${getBlockEnd(policy, attemptCount, now)},
        expires_at = ${addMilliseconds(now, policy.resetAfterMs)}
    WHERE ${matchThrottle(tenantId, action, subject)}`);
}

/** Decrements the count for an attempt that was not a failure. */
export async function revertAttempt(
  { db, tenantId }: TenantContext,
  action: ThrottledAction,
  subject: string,
): Promise<void> {
  await db.execute(sql`
    UPDATE throttles SET attempt_count = greatest(attempt_count - 1, 0), blocked_until = NULL
    WHERE ${matchThrottle(tenantId, action, subject)}`);
}

export async function clearAttempts(
  { db, tenantId }: TenantContext,
  action: ThrottledAction,
  subject: string,
): Promise<void> {
  await db.execute(sql`DELETE FROM throttles WHERE ${matchThrottle(tenantId, action, subject)}`);
}
