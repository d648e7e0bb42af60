import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { TENANT_NOT_FOUND_MESSAGE, tenantRoutes } from '@/domain/api/tenants';
import { loadAccount } from '@/server/features/accounts/queries';
import { alignExitsWithTimeZone } from '@/server/features/workers/exits';
import { writeAuditEntry } from '@/server/platform/audit';
import type { ViewerContext } from '@/server/platform/context';
import { defineEndpoint, definePublicEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { assertCurrentVersion, NotFoundError, RuleError } from '@/server/platform/errors';
import { lockOrganization } from '@/server/platform/locks';
import { findActiveTenant, loadTenant, updateTenant } from './queries';

const AUDITED_FIELDS = ['name', 'timeZone', 'secondFactorRequirement'] as const;

/** Every requirement covers admins, so it would end the session of a viewer who has not enrolled. */
async function assertViewerHasSecondFactor(context: ViewerContext): Promise<void> {
  const { hasSecondFactor } = await loadAccount(context, context.viewer.id);
  if (hasSecondFactor) return;
  throw new RuleError(
    'own_second_factor_missing',
    'Turn on two-step verification for yourself in Settings before you require it.',
    'secondFactorRequirement',
  );
}

export const tenantEndpoints: Endpoint[] = [
  definePublicEndpoint(tenantRoutes.findTenant, async ({ services }, { params }) => {
    const tenant = await findActiveTenant(services, params.code);
    if (!tenant) throw new NotFoundError(TENANT_NOT_FOUND_MESSAGE);
    return tenant;
  }),

  defineEndpoint(tenantRoutes.getTenantSettings, loadTenant),

  defineEndpoint(tenantRoutes.updateTenantSettings, async (context, { body: { version, ...changes } }) => {
    lockOrganization(context);
    const tenant = await loadTenant(context);
    assertCurrentVersion(tenant, version);
    if (isMatch(tenant, changes)) return tenant;
    const editedTenant = { ...tenant, ...changes };
    if (editedTenant.secondFactorRequirement !== 'optional') await assertViewerHasSecondFactor(context);
    writeAuditEntry(context, {
      entityType: 'tenant',
      entityId: tenant.id,
      action: 'updated',
      before: pick(tenant, AUDITED_FIELDS),
      after: pick(editedTenant, AUDITED_FIELDS),
    });
    if (editedTenant.timeZone !== tenant.timeZone)
      await alignExitsWithTimeZone(context, editedTenant.timeZone);
    return updateTenant(context, editedTenant);
  }),
];
