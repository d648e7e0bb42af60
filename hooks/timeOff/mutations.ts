import { inboxRoutes } from '@/domain/api/inbox';
import { timeOffRoutes, type SplitRequest, type TimeOffRequest } from '@/domain/api/timeOff';
import { useRouteMutation, type RouteMutation } from '@/hooks/useRouteMutation';

const { listBalances, listRequests, getRequest, submitRequest, submitSplitRequest, cancelRequest } =
  timeOffRoutes;
const AFFECTED_READS = [listBalances, listRequests, getRequest, inboxRoutes.getInboxSummary];

/** Returns a function that submits one request for each part, all or none. */
export function useSubmitRequests(): (body: SplitRequest) => Promise<TimeOffRequest[]> {
  const singleSubmission = useRouteMutation(submitRequest, { invalidates: AFFECTED_READS });
  const splitSubmission = useRouteMutation(submitSplitRequest, { invalidates: AFFECTED_READS });
  return async ({ parts, ...fields }) => {
    const [part] = parts;
    if (part && parts.length === 1)
      return [await singleSubmission.mutateAsync({ body: { ...fields, ...part } })];
    return (await splitSubmission.mutateAsync({ body: { ...fields, parts } })).items;
  };
}

export function useCancelRequest(): RouteMutation<typeof cancelRequest> {
  return useRouteMutation(cancelRequest, { invalidates: AFFECTED_READS });
}
