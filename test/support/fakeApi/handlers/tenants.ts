import { TENANT_NOT_FOUND_MESSAGE, tenantRoutes } from '@/domain/api/tenants';
import { NotFoundError } from '@/server/platform/errors';
import { defineHandler } from '../handler';

export const tenantHandlers = [
  defineHandler(tenantRoutes.findTenant, ({ data }, { params }) => {
    if (params.code !== data.tenant.code) throw new NotFoundError(TENANT_NOT_FOUND_MESSAGE);
    return data.tenant;
  }),
];
