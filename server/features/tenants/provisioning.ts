import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { getDateInTimeZone } from '@/domain/rules/dates';
import { runInTransaction } from '@/server/platform/database';
import { RuleError } from '@/server/platform/errors';
import type { Services } from '@/server/platform/services';

export interface NewTenant {
  code: string;
  name: string;
  timeZone: string;
  adminEmail: string;
  adminFirstName: string;
  adminLastName: string;
}

export interface CreatedTenant {
  tenantId: string;
  adminId: string;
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
    return { tenantId, adminId };
  });
}
