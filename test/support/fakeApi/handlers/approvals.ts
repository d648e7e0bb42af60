import { approvalRoutes, type Decision } from '@/domain/api/approvals';
import type { TimeOffRequest } from '@/domain/api/timeOff';
import { getYear } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { canReadTimeOff } from '@/domain/rules/permissions';
import { formatRequestSummary } from '@/domain/rules/timeOff';
import { ForbiddenError, RuleError } from '@/server/platform/errors';
import { defineHandler, type FakeContext } from '../handler';
import { addInboxItem } from '../inboxRecords';
import { listAbsentWorkers, listBalancesOf, listHolidaysOf } from '../timeOffRecords';
import { getRequest } from './timeOff';
import { authorizeForWorker, getWorker } from './workers';

function isDecider({ data, viewer }: FakeContext, { workerId }: TimeOffRequest) {
  const { managerId } = getWorker(data, workerId);
  return managerId ? managerId === viewer.id : viewer.role === 'admin';
}

function buildApproval(context: FakeContext, request: TimeOffRequest) {
  const { data, today } = context;
  const requester = getWorker(data, request.workerId);
  const balance = listBalancesOf(data, requester.id).find(
    ({ typeId, year }) => typeId === request.typeId && year === getYear(request.startDate),
  );
  return {
    ...request,
    requester,
    requesterLocation: requester.location,
    balance: balance ?? null,
    startsInPast: request.startDate < today,
    extendsPastExit: requester.exitDate !== null && request.endDate >= requester.exitDate,
    canDecide: request.status === 'pending' && isDecider(context, request),
    read: !data.inboxItems.some(
      (item) => item.targetId === request.id && item.category === 'approval' && !item.read,
    ),
  };
}

export function listPendingApprovals(context: FakeContext) {
  return context.data.timeOffRequests
    .map((request) => buildApproval(context, request))
    .filter(({ canDecide }) => canDecide);
}

function decideRequest(context: FakeContext, requestId: string, { decision, reason }: Decision) {
  const { data, viewer, today } = context;
  const request = getRequest(data, requestId);
  if (!isDecider(context, request))
    throw new ForbiddenError('This request is for someone else to decide.', 'not_approver');
  if (request.status === decision) return request;
  if (request.status === 'cancelled') throw new RuleError('request_cancelled', 'This request was cancelled.');
  if (request.status !== 'pending') {
    throw new RuleError(
      'already_decided',
      `This request was already ${request.status} by ${request.approverName}.`,
    );
  }
  data.inboxItems = data.inboxItems.filter(({ targetId }) => targetId !== requestId);
  addInboxItem(data, getWorker(data, request.workerId), {
    kind: decision === 'approved' ? 'timeOffApproved' : 'timeOffDenied',
    title: `Your time off was ${decision}`,
    body: formatRequestSummary(request, today),
    targetId: requestId,
  });
  return Object.assign(request, {
    status: decision,
    assigneeName: null,
    approverId: viewer.id,
    approverName: formatFullName(viewer),
    decisionReason: reason || null,
    decidedAt: new Date().toISOString(),
  });
}

export const approvalHandlers = [
  defineHandler(approvalRoutes.listApprovals, (context) => {
    const items = listPendingApprovals(context);
    return { items, total: items.length, nextCursor: null };
  }),

  defineHandler(approvalRoutes.getApproval, (context, { params }) => {
    const { data } = context;
    const request = getRequest(data, params.id);
    const requester = authorizeForWorker(context, request.workerId, canReadTimeOff);
    const teammates = data.workers.filter(
      (worker) => worker !== requester && worker.managerId === requester.managerId,
    );
    const absentWorkers = listAbsentWorkers(data, teammates, request);
    return {
      ...buildApproval(context, request),
      team: { size: teammates.length, absentCount: absentWorkers.length, absentWorkers },
      holidays: listHolidaysOf(data, [requester], request),
    };
  }),

  defineHandler(approvalRoutes.decideRequest, (context, { params, body }) =>
    decideRequest(context, params.id, body),
  ),

  defineHandler(approvalRoutes.approveRequests, (context, { body }) => ({
    items: body.ids.map((id) => {
      try {
        decideRequest(context, id, { decision: 'approved' });
        return { id, error: null };
      } catch ({ code, message }) {
        return { id, error: { code, message } };
      }
    }),
  })),
];
