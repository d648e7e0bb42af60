import { approvalRoutes } from '@/domain/api/approvals';
import { canReadTimeOff } from '@/domain/rules/permissions';
import { listHolidaysOfWorkers } from '@/server/features/holidays/queries';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { approveRequests, decideRequest } from './decisions';
import { countPendingApprovals, listPendingApprovals, loadApproval, loadTeamAbsences } from './queries';

export const approvalEndpoints: Endpoint[] = [
  defineEndpoint(approvalRoutes.listApprovals, async (context, { query }) => {
    const [page, total] = await Promise.all([
      listPendingApprovals(context, query),
      countPendingApprovals(context),
    ]);
    return { ...page, total };
  }),

  defineEndpoint(approvalRoutes.getApproval, async (context, { params }) => {
    const approval = await loadApproval(context, params.id);
    const [, team, holidays] = await Promise.all([
      authorizeForWorker(context, approval.workerId, canReadTimeOff),
      loadTeamAbsences(context, approval),
      listHolidaysOfWorkers(context, [approval.workerId], approval),
    ]);
    return { ...approval, team, holidays };
  }),

  defineEndpoint(approvalRoutes.decideRequest, (context, { params, body }) =>
    decideRequest(context, params.id, body),
  ),

  defineEndpoint(approvalRoutes.approveRequests, async (context, { body }) => ({
    items: await approveRequests(context, body.ids),
  })),
];
