import sql from 'sql-template-tag';
import type { CompanyPlan } from '@/dev/company/plan';
import { writeCompany } from '@/dev/company/writeCompany';
import { hashPassword } from '@/server/features/accounts/passwords';
import { savePasswordHash } from '@/server/features/accounts/queries';
import { updateGrant } from '@/server/features/grants/writes';
import { createSession } from '@/server/features/sessions/queries';
import { createTenant } from '@/server/features/tenants/provisioning';
import { runInTenant } from '@/server/platform/context';
import type { Services } from '@/server/platform/services';
import { runAsViewer } from '@/server/platform/viewer';
import { findWorker, planLarkfield } from './larkfield';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';
import { insertLoginNotes } from './notes';

/** The second admin raises their own grant, which alerts the demo admin. */
async function seedAdminSelfChange(services: Services, tenantId: string, plan: CompanyPlan): Promise<void> {
  const { id: workerId } = findWorker(plan, 'Theo Marchetti');
  const sessionId = await runInTenant(services, tenantId, (context) => createSession(context, workerId));
  await runAsViewer({ services, claims: { tenantId, sessionId }, readOnly: false }, async (context) => {
    const { db } = context;
    const grant = await db.queryRow<{ id: string }>(sql`
      SELECT id FROM time_off_grants
      WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} AND year = ${plan.calendar.currentYear}
      ORDER BY hours_hundredths DESC LIMIT 1`);
    await updateGrant(context, grant.id, { hours: 216 });
    // The first start should print no mail that the developer did not cause.
    await db.execute(sql`DELETE FROM mail_messages WHERE tenant_id = ${tenantId}`);
  });
}

export async function seedDemoTenants(services: Services): Promise<void> {
  const plan = planLarkfield(services.clock());
  const larkfieldId = await writeCompany(services.pool, plan);
  await insertLoginNotes(services.pool, larkfieldId, plan);
  await seedAdminSelfChange(services, larkfieldId, plan);

  const emptyTenant = await createTenant(services, {
    code: DEMO_LOGINS.emptyTenantAdmin.tenantCode,
    name: 'Newco',
    timeZone: 'UTC',
    adminEmail: DEMO_LOGINS.emptyTenantAdmin.email,
    adminFirstName: 'Sam',
    adminLastName: 'Whitfield',
  });

  const loginEmails: string[] = Object.values(DEMO_LOGINS).map(({ email }) => email);
  const accounts = [
    { tenantId: emptyTenant.tenantId, id: emptyTenant.adminId },
    ...plan.workers
      .filter(({ email }) => loginEmails.includes(email))
      .map(({ id }) => ({ tenantId: larkfieldId, id })),
  ];
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  for (const { tenantId, id } of accounts) {
    await runInTenant(services, tenantId, (context) => savePasswordHash(context, id, passwordHash));
  }
}
