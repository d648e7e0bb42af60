import { z } from 'zod';
import { tenantCodeField } from './fields';
import { defineRoute } from './route';

export const TENANT_NOT_FOUND_MESSAGE = 'Tenant not found';

const publicTenantSchema = z.object({ id: z.string(), code: z.string(), name: z.string() });
export type PublicTenant = z.output<typeof publicTenantSchema>;

export const tenantRoutes = {
  findTenant: defineRoute({
    method: 'GET',
    path: '/tenants/:code',
    summary: 'Look up a tenant by its code',
    access: 'public',
    params: z.object({ code: tenantCodeField }),
    response: publicTenantSchema,
  }),
};
