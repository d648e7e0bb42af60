import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { signInWorker } from '@/dev/signIn';
import { createTenant } from '@/server/features/tenants/provisioning';
import type { Services } from '@/server/platform/services';

/** A tenant of its own, because requiring a second factor would sign out the callers of all other samples. */
export async function createTenantRequiringEnrollment(
  services: Services,
): Promise<{ tenantCode: string; email: string }> {
  const tenantCode = randomUUID();
  const email = 'admin@sample.example';
  const { tenantId, adminId } = await createTenant(services, {
    code: tenantCode,
    name: 'Sample Ltd',
    timeZone: 'UTC',
    adminEmail: email,
    adminFirstName: 'Ada',
    adminLastName: 'Sample',
  });
  await signInWorker(services, tenantId, { id: adminId, email, role: 'admin' });
  await services.pool.query(
    sql`UPDATE tenants SET second_factor_requirement = 'everyone' WHERE id = ${tenantId}`,
  );
  return { tenantCode, email };
}
