import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sessionRoutes } from '@/domain/api/sessions';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import { refreshTokens } from '@/lib/httpClient';
import { updateSignedInWorker } from '@/store/session';

const SYNC_INTERVAL_MS = 60_000;

/** Keeps the signed-in worker current, so that a changed role applies without a new sign-in. */
export function useSignedInWorkerSync(): void {
  const queryClient = useQueryClient();
  const { role } = useSignedInWorker();
  const { data: worker } = useRouteQuery(
    sessionRoutes.getSignedInWorker,
    {},
    { refetchInterval: SYNC_INTERVAL_MS },
  );

  useEffect(() => {
    if (!worker) return;
    void updateSignedInWorker(worker);
    if (worker.role === role) return;
    // The token's role is only displayed, so a failed refresh can wait for the next one.
    refreshTokens().catch(() => undefined);
    // The cache may hold records that a lower role cannot read.
    if (!hasRoleAtLeast(worker.role, role)) void queryClient.resetQueries();
  }, [worker, role, queryClient]);
}
