// Resolves the tenant or user that an operator command names.
import { z } from 'zod';
import { emailField, tenantCodeField } from '@/domain/api/fields';
import { findAccountByEmail, lockAccount, type Account } from '@/server/features/accounts/queries';
import { runInTenant, type TenantContext } from '@/server/platform/context';
import type { Services } from '@/server/platform/services';
import { findTenant, type Tenant } from './queries';

export const tenantOptions = z.object({ tenant: tenantCodeField.describe('tenant code') });

export const userOptions = tenantOptions.extend({
  email: emailField.describe("the worker's current address"),
});

export async function resolveTenant(services: Services, code: string): Promise<Tenant> {
  const tenant = await findTenant(services, code);
  if (!tenant) throw new Error(`No tenant has the code "${code}". "tenant list" shows the codes.`);
  return tenant;
}

export async function runForUser<Result>(
  services: Services,
  { tenant: code, email }: z.output<typeof userOptions>,
  work: (context: TenantContext, account: Account) => Promise<Result>,
): Promise<Result> {
  const tenant = await resolveTenant(services, code);
  return runInTenant(services, tenant.id, async (context) => {
    const account = await findAccountByEmail(context, email);
    if (!account) throw new Error(`Tenant "${code}" has no worker with the address ${email}.`);
    return work(context, await lockAccount(context, account.workerId));
  });
}
