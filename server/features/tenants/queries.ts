import sql from 'sql-template-tag';
import type { TenantSettings } from '@/domain/api/tenants';
import type { TenantContext } from '@/server/platform/context';
import { runInTransaction } from '@/server/platform/database';
import type { Services } from '@/server/platform/services';

export interface Tenant extends TenantSettings {
  suspended: boolean;
}

const TENANT_COLUMNS = sql`
  id, code, name, time_zone, second_factor_requirement, suspended, version,
  EXISTS (SELECT FROM directories WHERE tenant_id = tenants.id) AS uses_directory`;

export function loadTenant({ db, tenantId }: TenantContext): Promise<Tenant> {
  return db.queryRow<Tenant>(sql`SELECT ${TENANT_COLUMNS} FROM tenants WHERE id = ${tenantId}`);
}

export function findTenant({ pool }: Services, code: string): Promise<Tenant | undefined> {
  return runInTransaction(pool, { tenantId: null, readOnly: true }, (db) =>
    db.queryOptionalRow<Tenant>(sql`SELECT ${TENANT_COLUMNS} FROM tenants WHERE code = ${code}`),
  );
}

/** To everyone except the operator, a suspended tenant does not exist. */
export async function findActiveTenant(services: Services, code: string): Promise<Tenant | undefined> {
  const tenant = await findTenant(services, code);
  return tenant?.suspended ? undefined : tenant;
}

export function listTenants({ pool }: Services): Promise<(Tenant & { workerCount: number })[]> {
  return runInTransaction(pool, { tenantId: null, readOnly: true }, (db) =>
    db.queryRows(sql`
      SELECT ${TENANT_COLUMNS}, (SELECT count(*) FROM workers WHERE tenant_id = tenants.id) AS worker_count
      FROM tenants ORDER BY code`),
  );
}

export function updateTenant({ db, tenantId }: TenantContext, tenant: TenantSettings): Promise<Tenant> {
  return db.queryRow<Tenant>(sql`
    UPDATE tenants
    SET name = ${tenant.name}, time_zone = ${tenant.timeZone},
        second_factor_requirement = ${tenant.secondFactorRequirement}, version = version + 1
    WHERE id = ${tenantId}
    RETURNING ${TENANT_COLUMNS}`);
}
