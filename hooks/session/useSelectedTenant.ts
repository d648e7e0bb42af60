import { useEffect } from 'react';
import { tenantRoutes, type PublicTenant } from '@/domain/api/tenants';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { selectTenant, useSessionStore } from '@/store/session';

/** The device's tenant, refetched because it may have been renamed or connected to a directory. */
export function useSelectedTenant(): PublicTenant | null {
  const tenant = useSessionStore((state) => state.tenant);
  const { data: latestTenant } = useRouteQuery(
    tenantRoutes.findTenant,
    { params: { code: tenant?.code ?? '' } },
    { enabled: tenant !== null },
  );

  useEffect(() => {
    const isStillSelected = latestTenant && latestTenant.code === useSessionStore.getState().tenant?.code;
    if (isStillSelected) void selectTenant(latestTenant);
  }, [latestTenant]);

  return tenant;
}
