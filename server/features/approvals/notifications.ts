import sql, { type Sql } from 'sql-template-tag';
import { formatRequestSummary, type DateRange } from '@/domain/rules/timeOff';
import type { NewNotification } from '@/server/features/inbox/notifications';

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
