import sql from 'sql-template-tag';
import type { Account } from '@/server/features/accounts/queries';
import type { TenantContext } from '@/server/platform/context';
import { decryptSecret, encryptSecret } from '@/server/platform/encryption';
import type { Settings } from '@/server/platform/settings';
import type { DirectoryConfig } from './connection';

export interface StoredDirectory extends Omit<DirectoryConfig, 'bindPassword'> {
  tenantId: string;
  encryptedBindPassword: Buffer;
}

export function findDirectory({ db, tenantId }: TenantContext): Promise<StoredDirectory | undefined> {
  return db.queryOptionalRow<StoredDirectory>(sql`
    SELECT tenant_id, url, search_base, mail_attribute, bind_dn, encrypted_bind_password, ca_certificate
    FROM directories WHERE tenant_id = ${tenantId}`);
}

export function decryptDirectory(
  settings: Settings,
  { tenantId, encryptedBindPassword, ...config }: StoredDirectory,
): DirectoryConfig {
  return { ...config, bindPassword: decryptSecret(settings, encryptedBindPassword, tenantId) };
}

export async function insertDirectory(
  { db, tenantId, settings }: TenantContext,
  config: DirectoryConfig,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO directories
      (tenant_id, url, search_base, mail_attribute, bind_dn, encrypted_bind_password, ca_certificate)
    VALUES (${tenantId}, ${config.url}, ${config.searchBase}, ${config.mailAttribute}, ${config.bindDn},
            ${encryptSecret(settings, config.bindPassword, tenantId)}, ${config.caCertificate})`);
}

/** Returns false when the tenant had no directory. */
export async function deleteDirectory({ db, tenantId }: TenantContext): Promise<boolean> {
  return (await db.execute(sql`DELETE FROM directories WHERE tenant_id = ${tenantId}`)) > 0;
}

/** Returns the number of passwords, which is 0 or 1. */
export async function reencryptBindPassword(context: TenantContext): Promise<number> {
  const { db, tenantId, settings } = context;
  const directory = await findDirectory(context);
  if (!directory) return 0;
  const { bindPassword } = decryptDirectory(settings, directory);
  return db.execute(sql`
    UPDATE directories SET encrypted_bind_password = ${encryptSecret(settings, bindPassword, tenantId)}
    WHERE tenant_id = ${tenantId} AND encrypted_bind_password = ${directory.encryptedBindPassword}`);
}

/** Decides whether a verified entry is the person behind the account that has its address. */
export async function canEntryUseAccount(
  { db, tenantId }: TenantContext,
  entryId: string,
  account: Account,
): Promise<boolean> {
  if (account.directoryEntryId !== null) return account.directoryEntryId === entryId;
  // An edited address must not link an account that was last used under another address.
  if (account.securityEmail !== account.email) return false;
  const linkedAccountCount = await db.execute(
    sql`SELECT FROM accounts WHERE tenant_id = ${tenantId} AND directory_entry_id = ${entryId}`,
  );
  return linkedAccountCount === 0;
}

export async function linkDirectoryEntry(
  { db, tenantId }: TenantContext,
  workerId: string,
  entryId: string,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO accounts (tenant_id, worker_id, directory_entry_id) VALUES (${tenantId}, ${workerId}, ${entryId})
    ON CONFLICT (tenant_id, worker_id) DO UPDATE SET directory_entry_id = excluded.directory_entry_id`);
}

/** Also accepts the worker's current address as theirs, so that the entry with that address can link. */
export async function unlinkDirectoryEntry({ db, tenantId }: TenantContext, account: Account): Promise<void> {
  await db.execute(sql`
    UPDATE accounts SET directory_entry_id = NULL, last_sign_in_email = ${account.email}
    WHERE tenant_id = ${tenantId} AND worker_id = ${account.workerId} AND last_sign_in_at IS NOT NULL`);
}

/** Returns the number of accounts that were linked. */
export function unlinkAllDirectoryEntries({ db, tenantId }: TenantContext): Promise<number> {
  return db.execute(sql`
    UPDATE accounts SET directory_entry_id = NULL
    WHERE tenant_id = ${tenantId} AND directory_entry_id IS NOT NULL`);
}

export async function setEmergencyAccess(
  { db, tenantId }: TenantContext,
  workerId: string,
  hasEmergencyAccess: boolean,
): Promise<void> {
  await db.execute(sql`
    INSERT INTO accounts (tenant_id, worker_id, has_emergency_access)
    VALUES (${tenantId}, ${workerId}, ${hasEmergencyAccess})
    ON CONFLICT (tenant_id, worker_id) DO UPDATE SET has_emergency_access = excluded.has_emergency_access`);
}

export async function listEmergencyAdminEmails({ db, tenantId }: TenantContext): Promise<string[]> {
  const rows = await db.queryRows<{ email: string }>(sql`
    SELECT worker.email FROM accounts account
    JOIN workers worker ON worker.tenant_id = account.tenant_id AND worker.id = account.worker_id
    WHERE account.tenant_id = ${tenantId} AND account.has_emergency_access AND worker.role = 'admin'
    ORDER BY worker.email`);
  return rows.map(({ email }) => email);
}
