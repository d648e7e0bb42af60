import sql, { type Sql } from 'sql-template-tag';
import type { Decision } from '@/domain/api/approvals';
import { formatDateRange, getYear } from '@/domain/rules/dates';
import {
  formatHours,
  formatRequestSummary,
  REMINDER_WORKING_DAYS,
  type DateRange,
} from '@/domain/rules/timeOff';
import type { NewNotification } from '@/server/features/inbox/notifications';
import type { TenantContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';

/** The facts of a request that its notifications name. */
export interface RequestSubject extends DateRange {
  id: string;
  workerId: string;
  workerName: string;
  typeName: string;
  totalHours: number;
}

/** The select list of a `RequestSubject`, for `request` joined with `joinWorkerAndType`. */
export const SUBJECT_COLUMNS: Sql = sql`
  request.id, request.worker_id, worker.full_name AS worker_name, type.name AS type_name, request.start_date,
  request.end_date, request.total_hours_hundredths * 0.01 AS total_hours`;

export function buildApprovalItem(
  request: RequestSubject,
  recipientIds: string[],
  today: string,
): NewNotification {
  return {
    kind: 'approvalRequested',
    recipientIds,
    title: `${request.workerName} requested time off`,
    body: formatRequestSummary(request, today),
    targetId: request.id,
    mentionedWorkerId: request.workerId,
  };
}

export function buildReminder(
  request: RequestSubject,
  recipientIds: string[],
  today: string,
): NewNotification {
  return {
    ...buildApprovalItem(request, recipientIds, today),
    kind: 'approvalOverdue',
    title: `A request has waited ${REMINDER_WORKING_DAYS} days`,
    body: `${request.workerName} · ${formatDateRange(request.startDate, request.endDate, today)}`,
  };
}

export function buildCancellationNotice(
  request: RequestSubject,
  recipientIds: string[],
  today: string,
): NewNotification {
  return {
    ...buildApprovalItem(request, recipientIds, today),
    kind: 'timeOffCancelled',
    title: `${request.workerName} cancelled time off`,
  };
}

export function buildDecisionNotice(
  request: RequestSubject,
  decision: Decision['decision'],
  today: string,
): NewNotification {
  return {
    kind: decision === 'approved' ? 'timeOffApproved' : 'timeOffDenied',
    recipientIds: [request.workerId],
    title: `Your time off was ${decision}`,
    body: formatRequestSummary(request, today),
    targetId: request.id,
  };
}

export function buildLowBalanceAlert(request: RequestSubject & { available: number }): NewNotification {
  return {
    kind: 'lowBalance',
    recipientIds: [request.workerId],
    title: 'Your time off balance is low',
    body: `${request.typeName} · ${formatHours(request.available)} available in ${getYear(request.startDate)}`,
    targetId: request.id,
  };
}

/** Deletes the approval items and reminders of requests that are no longer pending. */
export function deleteApprovalItems({ db, tenantId }: TenantContext, requestIds: string[]): void {
  db.enqueue(sql`
    DELETE FROM notifications
    WHERE tenant_id = ${tenantId} AND target_id = ${matchAnyId(requestIds)}
      AND kind IN ('approvalRequested', 'approvalOverdue')`);
}
