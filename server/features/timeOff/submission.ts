import { createHash } from 'node:crypto';
import sql from 'sql-template-tag';
import type { SplitRequest, TimeOffRequest } from '@/domain/api/timeOff';
import { getYear } from '@/domain/rules/dates';
import {
  calculateTotalHours,
  DEFAULT_HOURS_PER_DAY,
  findRequestViolation,
  type RequestConstraints,
} from '@/domain/rules/timeOff';
import { selectAssigneeId, selectDeciderIds } from '@/server/features/approvals/conditions';
import { buildApprovalItem } from '@/server/features/approvals/notifications';
import { reconcileCarryOver } from '@/server/features/grants/carryOver';
import { sendNotifications } from '@/server/features/inbox/notifications';
import { loadTimeOffType } from '@/server/features/timeOffTypes/queries';
import type { ViewerContext } from '@/server/platform/context';
import { RuleError } from '@/server/platform/errors';
import { reserveRecordId } from '@/server/platform/idempotency';
import { lockWorkers } from '@/server/platform/locks';
import { auditStatusChanges } from './audit';
import { BALANCE_COLUMNS, isLiveRequest, joinDrawnHours } from './conditions';
import { listRequestsById } from './queries';

interface Requester extends Pick<RequestConstraints, 'balances' | 'requests'> {
  assigneeId: string | null;
  deciderIds: string[];
}

/** The first part has the submission's id and the others derive from it, so that a repeat finds them all. */
function derivePartId(submissionId: string, partIndex: number): string {
  if (partIndex === 0) return submissionId;
  const digest = createHash('sha256').update(`${submissionId}:${partIndex}`).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function loadRequester(
  { db, tenantId, today, viewer }: ViewerContext,
  { typeId, parts }: SplitRequest,
): Promise<Requester> {
  const years = parts.map(({ startDate }) => getYear(startDate));
  const isRequestedYear = sql`year BETWEEN ${Math.min(...years)} AND ${Math.max(...years)}`;
  return db.queryRow<Requester>(sql`
    SELECT ${selectAssigneeId(today)} AS assignee_id,
      ${selectDeciderIds(tenantId, today)} AS decider_ids,
      (SELECT coalesce(json_agg(balance), '[]') FROM (
        SELECT year, ${BALANCE_COLUMNS} FROM time_off_grants time_off_grant ${joinDrawnHours('time_off_grant')}
        WHERE tenant_id = worker.tenant_id AND worker_id = worker.id AND ${isRequestedYear} AND type_id = ${typeId}
      ) balance) AS balances,
      (SELECT coalesce(json_agg(json_build_object('startDate', start_date, 'endDate', end_date, 'status', status)), '[]')
       FROM time_off_requests request
       WHERE tenant_id = worker.tenant_id AND worker_id = worker.id AND ${isRequestedYear}
         AND ${isLiveRequest('request')}) AS requests
    FROM workers worker WHERE worker.tenant_id = ${tenantId} AND worker.id = ${viewer.id}`);
}

/** Creates one pending request for each part, or none when any part breaks a rule. */
export async function submitRequests(
  context: ViewerContext,
  submission: SplitRequest,
): Promise<TimeOffRequest[]> {
  const { db, tenantId, now, today, viewer } = context;
  lockWorkers(context, [viewer.id]);
  const [reserved, type, requester] = await Promise.all([
    reserveRecordId(context, 'timeOffRequest', submission),
    loadTimeOffType(context, submission.typeId, 'typeId'),
    loadRequester(context, submission),
  ]);
  const hoursPerDay = submission.hoursPerDay ?? DEFAULT_HOURS_PER_DAY;
  const drafts = submission.parts.map((part, partIndex) => ({
    ...part,
    id: derivePartId(reserved.id, partIndex),
    workerId: viewer.id,
    workerName: viewer.fullName,
    typeName: type.name,
    hoursPerDay,
    totalHours: calculateTotalHours({ ...part, hoursPerDay }),
  }));
  const ids = drafts.map(({ id }) => id);
  if (reserved.isRepeat) return listRequestsById(context, ids);

  const violation = findRequestViolation(drafts, { ...requester, today, isTypeActive: type.active });
  if (violation) throw new RuleError(violation.code, violation.message, violation.field);

  const nextYear = Math.min(...drafts.map(({ startDate }) => getYear(startDate))) + 1;
  db.enqueue(sql`
      INSERT INTO time_off_requests (tenant_id, id, worker_id, type_id, start_date, end_date,
        hours_per_day_hundredths, total_hours_hundredths, comment, status, assignee_id, created_at)
      SELECT ${tenantId}, id, ${viewer.id}, ${type.id}, "startDate", "endDate", "hoursPerDay" * 100,
             "totalHours" * 100, ${submission.comment || null}, 'pending', ${requester.assigneeId}, ${now}
      FROM jsonb_to_recordset(${JSON.stringify(drafts)})
        AS draft (id uuid, "startDate" date, "endDate" date, "hoursPerDay" numeric, "totalHours" numeric)`);
  auditStatusChanges(context, drafts, 'pending');
  const [requests, isCarryOverCovered] = await Promise.all([
    listRequestsById(context, ids),
    reconcileCarryOver(context, { workerIds: [viewer.id], typeId: type.id, firstYear: nextYear }),
    sendNotifications(
      context,
      drafts.map((draft) => buildApprovalItem(draft, requester.deciderIds, today)),
    ),
  ]);
  if (!isCarryOverCovered) {
    const message =
      'Insufficient balance: some of these hours were carried over and are already booked in the next year';
    throw new RuleError('insufficient_balance', message, 'typeId');
  }
  return requests;
}
