import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { getDateInTimeZone } from '@/domain/rules/dates';
import { createPasswordCode, INVITATION_LIFETIME_MS } from '@/server/features/accounts/codes';
import { deleteTenantSessions } from '@/server/features/sessions/queries';
import { runInTransaction } from '@/server/platform/database';
import { RuleError } from '@/server/platform/errors';
import type { Services } from '@/server/platform/services';

interface NewTenant {
  code: string;
  name: string;
  timeZone: string;
  adminEmail: string;
  adminFirstName: string;
  adminLastName: string;
}

interface CreatedTenant {
  tenantId: string;
  adminId: string;
  /** The first admin sets their password with it. */
  setupCode: string;
}

export function createTenant({ pool, clock }: Services, tenant: NewTenant): Promise<CreatedTenant> {
  const tenantId = randomUUID();
  const adminId = randomUUID();
  const now = clock();
  return runInTransaction(pool, { tenantId: null }, async (db) => {
    const insertedCount = await db.execute(sql`
      INSERT INTO tenants (id, code, name, time_zone, created_at)
      VALUES (${tenantId}, ${tenant.code}, ${tenant.name}, ${tenant.timeZone}, ${now})
      ON CONFLICT (code) DO NOTHING`);
    if (insertedCount === 0)
      throw new RuleError('duplicate_code', `Tenant code "${tenant.code}" is already in use`);
    await db.execute(sql`
      INSERT INTO workers (tenant_id, id, first_name, last_name, email, job_title, job_level, path, location,
                           hire_date, user_enabled, role)
      VALUES (${tenantId}, ${adminId}, ${tenant.adminFirstName}, ${tenant.adminLastName}, ${tenant.adminEmail},
              'Administrator', 1, generate_path_segment(), '', ${getDateInTimeZone(now, tenant.timeZone)},
              true, 'admin')`);
    const setupCode = await createPasswordCode({ db, tenantId, now }, adminId, INVITATION_LIFETIME_MS);
    return { tenantId, adminId, setupCode };
  });
}

export async function setTenantSuspended(
  { pool }: Services,
  tenantId: string,
  suspended: boolean,
): Promise<void> {
  await runInTransaction(pool, { tenantId: null }, async (db) => {
    const changedCount = await db.execute(
      sql`UPDATE tenants SET suspended = ${suspended} WHERE id = ${tenantId} AND suspended <> ${suspended}`,
    );
    // Also on resuming, for a sign-in that was in flight when the tenant was suspended.
    if (changedCount > 0) await deleteTenantSessions({ db, tenantId });
  });
}

export async function deleteTenant({ pool }: Services, tenantId: string): Promise<void> {
  await runInTransaction(pool, { tenantId: null }, async (db) => {
    // Workers go first: their history and requests restrict the deletion of org units and time off types.
    await db.execute(sql`DELETE FROM workers WHERE tenant_id = ${tenantId}`);
    await db.execute(sql`DELETE FROM tenants WHERE id = ${tenantId}`);
  });
}
