import type { UseQueryResult } from '@tanstack/react-query';
import { workerRoutes, type WorkerProfile } from '@/domain/api/workers';
import { useRouteQuery, type ReadOptions } from '@/hooks/useRouteQuery';

export function useWorkerProfile(workerId: string, options?: ReadOptions): UseQueryResult<WorkerProfile> {
  return useRouteQuery(workerRoutes.getWorker, { params: { id: workerId } }, { ...options, persist: true });
}
