import sql, { type Sql } from 'sql-template-tag';
import type { AuditValues } from '@/domain/api/audit';
import type { Role } from '@/domain/rules/permissions';
import { createUnknownWorkerError } from '@/server/features/workers/relation';
import { writeAuditEntry } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';
import { canSignIn, canUseLocalPassword, isAuthorizedUser } from './conditions';

/** A worker's sign-in state. It exists for every worker, with or without a row in `accounts`. */
export interface Account {
  workerId: string;
  firstName: string;
  email: string;
  role: Role;
  /** Where codes and security notices go: the address of the last sign-in, or else the current one. */
  securityEmail: string;
  passwordHash: string | null;
  directoryEntryId: string | null;
  invitedAt: string | null;
  lastSignInAt: string | null;
  isAuthorizedUser: boolean;
  canUseLocalPassword: boolean;
  canSignIn: boolean;
  hasSecondFactor: boolean;
}

/** `Account.securityEmail`, for rows aliased as `worker` and `account`. */
export const SECURITY_EMAIL = sql`coalesce(account.last_sign_in_email, worker.email)`;

function findAccount({ db, tenantId, today }: TenantContext, condition: Sql): Promise<Account | undefined> {
  return db.queryOptionalRow<Account>(sql`
    SELECT worker.id AS worker_id, worker.first_name, worker.email, worker.role,
           ${SECURITY_EMAIL} AS security_email,
           account.password_hash, account.directory_entry_id, account.invited_at, account.last_sign_in_at,
           ${isAuthorizedUser('worker', today)} AS is_authorized_user,
           ${canUseLocalPassword('worker')} AS can_use_local_password,
           ${canSignIn('worker', today)} AS can_sign_in,
           factor.confirmed IS TRUE AS has_second_factor
    FROM workers worker
    LEFT JOIN accounts account ON account.tenant_id = worker.tenant_id AND account.worker_id = worker.id
    LEFT JOIN second_factors factor ON factor.tenant_id = worker.tenant_id AND factor.worker_id = worker.id
    WHERE worker.tenant_id = ${tenantId} AND ${condition}`);
}

export function findAccountByEmail(context: TenantContext, email: string): Promise<Account | undefined> {
  return findAccount(context, sql`worker.email = ${email}`);
}

export async function loadAccount(context: TenantContext, workerId: string): Promise<Account> {
  const account = await findAccount(context, sql`worker.id = ${workerId}`);
  if (!account) throw createUnknownWorkerError();
  return account;
}

/**
 * Serializes changes to a worker's credentials, codes and sign-ins, and returns the state after the wait.
 * Unlike `lockWorkers` it skips the tenant's lock, so that sign-in does not wait for a reorganization.
 */
export async function lockAccount(context: TenantContext, workerId: string): Promise<Account> {
  await context.db.execute(
    sql`SELECT FROM workers WHERE tenant_id = ${context.tenantId} AND id = ${workerId} FOR NO KEY UPDATE`,
  );
  return loadAccount(context, workerId);
}

export async function savePasswordHash(
  { db, tenantId }: TenantContext,
  workerId: string,
  passwordHash: string,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO accounts (tenant_id, worker_id, password_hash) VALUES (${tenantId}, ${workerId}, ${passwordHash})
    ON CONFLICT (tenant_id, worker_id) DO UPDATE SET password_hash = excluded.password_hash`);
}

export function writeAccountAuditEntry(
  context: TenantContext,
  workerId: string,
  action: string,
  after?: AuditValues,
): void {
  writeAuditEntry(context, { entityType: 'account', entityId: workerId, workerId, action, after });
}
