import { z } from 'zod';
import { createTextField, idField, idParams } from './fields';
import { holidaySchema } from './holidays';
import { createPageSchema, MAX_PAGE_SIZE, pageQuery } from './pagination';
import { defineRoute } from './route';
import {
  absentWorkerSchema,
  balanceFiguresSchema,
  MAX_COMMENT_LENGTH,
  timeOffRequestSchema,
} from './timeOff';
import { workerSummarySchema } from './workers';

const approvalSchema = timeOffRequestSchema.extend({
  requester: workerSummarySchema,
  requesterLocation: z.string(),
  /** Already counts this request while it is live. Null when the grant has since been deleted. */
  balance: balanceFiguresSchema.nullable(),
  startsInPast: z.boolean(),
  /** Some of the dates fall on or after the requester's exit date. */
  extendsPastExit: z.boolean(),
});
export type Approval = z.output<typeof approvalSchema>;

const pendingApprovalSchema = approvalSchema.extend({ read: z.boolean() });
export type PendingApproval = z.output<typeof pendingApprovalSchema>;

const approvalDetailSchema = approvalSchema.extend({
  canDecide: z.boolean(),
  /** The requester's teammates whose time off the viewer may read. `absentWorkers` holds the first 20. */
  team: z.object({ size: z.number(), absentCount: z.number(), absentWorkers: z.array(absentWorkerSchema) }),
  /** The requester's public holidays within the dates. */
  holidays: z.array(holidaySchema),
});
export type ApprovalDetail = z.output<typeof approvalDetailSchema>;

const decisionSchema = z
  .object({
    decision: z.enum(['approved', 'denied'], 'Use approved or denied'),
    reason: createTextField(MAX_COMMENT_LENGTH).nullish(),
  })
  .refine(({ decision, reason }) => decision === 'approved' || Boolean(reason), {
    path: ['reason'],
    error: 'Say why you are denying this request',
  });
export type Decision = z.output<typeof decisionSchema>;

export const approvalRoutes = {
  listApprovals: defineRoute({
    method: 'GET',
    path: '/approvals',
    summary: 'List the pending requests that the viewer may decide, longest waiting first',
    access: 'employee',
    query: pageQuery,
    response: createPageSchema(pendingApprovalSchema).extend({ total: z.number() }),
  }),
  getApproval: defineRoute({
    method: 'GET',
    path: '/approvals/:id',
    summary: 'Read a request in any status, with its balance and who else is away',
    access: 'employee',
    params: idParams,
    response: approvalDetailSchema,
  }),
  decideRequest: defineRoute({
    method: 'POST',
    path: '/approvals/:id/decision',
    summary: 'Approve a request, or deny it with a reason',
    access: 'employee',
    params: idParams,
    body: decisionSchema,
    response: timeOffRequestSchema,
  }),
  approveRequests: defineRoute({
    method: 'POST',
    path: '/bulk-approvals',
    summary: 'Approve several requests, with a result for each',
    access: 'manager',
    body: z.object({
      ids: z.array(idField, `Choose 1 to ${MAX_PAGE_SIZE} requests`).min(1).max(MAX_PAGE_SIZE),
    }),
    response: z.object({
      /** `error` is null for a request that is now approved. */
      items: z.array(
        z.object({ id: z.string(), error: z.object({ code: z.string(), message: z.string() }).nullable() }),
      ),
    }),
  }),
};
