import { getYear } from '@/domain/rules/dates';
import { formatFullName } from '@/domain/rules/names';
import { DEFAULT_HOURS_PER_DAY, isLiveStatus, LOW_BALANCE_HOURS } from '@/domain/rules/timeOff';
import {
  buildApprovalItem,
  buildCancellationNotice,
  buildDecisionNotice,
  buildLowBalanceAlert,
  buildReminder,
  type RequestSubject,
} from '@/server/features/approvals/notifications';
import type { Calendar } from './calendar';
import type { HistoryContext } from './history';
import type { PlannedWorker } from './plan';
import { GRANTED_HOURS, planRequests, type PlannedRequest, type TimeOffTypeName } from './timeOffPlan';

/** Covers three working days on any weekday. The server's job sends the reminders that are due sooner. */
const REMINDER_AGE_DAYS = 5;
const DENIAL_REASON = 'Too many of the team are away then. Could you move it by a few weeks?';

type Request = PlannedRequest & RequestSubject & { available: number };

export function listGrantedYears({ currentYear }: Calendar): number[] {
  return [currentYear - 1, currentYear, currentYear + 1];
}

export function addGrants(
  { random, calendar, batch, timeOffTypeIds }: HistoryContext,
  worker: PlannedWorker,
): void {
  const hireYear = getYear(calendar.getDate(worker.hireDay));
  const exitYear = worker.exitDay === undefined ? Infinity : getYear(calendar.getDate(worker.exitDay));
  for (const year of listGrantedYears(calendar)) {
    if (year < hireYear || year > exitYear) continue;
    for (const [typeName, hours] of Object.entries(GRANTED_HOURS)) {
      batch.addRow('time_off_grants', {
        id: random.getUuid(),
        worker_id: worker.id,
        type_id: timeOffTypeIds[typeName as TimeOffTypeName],
        year,
        hours_hundredths: hours * 100,
      });
    }
  }
}

function listDeciderIds(
  { admins }: HistoryContext,
  worker: PlannedWorker,
  day: number,
): [string, ...string[]] {
  const { manager } = worker.previousJob && day < worker.previousJob.endDay ? worker.previousJob : worker;
  if (manager) return [manager.id];
  const [firstId = worker.id, ...otherIds] = admins.filter((admin) => admin !== worker).map(({ id }) => id);
  return [firstId, ...otherIds];
}

function getDecisionDay({ createdDay }: Request): number {
  return Math.min(createdDay + 0.9, createdDay / 2);
}

function isReminded({ status, createdDay }: Request): boolean {
  return status === 'pending' && createdDay < -REMINDER_AGE_DAYS;
}

function addNotifications(
  { batch, calendar: { today } }: HistoryContext,
  request: Request,
  deciderIds: string[],
): void {
  const { status, createdDay } = request;
  if (status === 'pending') {
    batch.addNotification(createdDay, buildApprovalItem(request, deciderIds, today));
    if (isReminded(request)) {
      batch.addNotification(createdDay + REMINDER_AGE_DAYS, buildReminder(request, deciderIds, today));
    }
    return;
  }
  const decisionDay = getDecisionDay(request);
  batch.addNotification(decisionDay, buildDecisionNotice(request, getDecision(request), today));
  if (status === 'cancelled') {
    batch.addNotification(decisionDay + 1, buildCancellationNotice(request, deciderIds, today));
  } else if (status === 'approved' && request.available < LOW_BALANCE_HOURS) {
    batch.addNotification(decisionDay, buildLowBalanceAlert(request));
  }
}

/** Generated cancellations follow an approval. */
function getDecision({ status }: Request): 'approved' | 'denied' {
  return status === 'denied' ? 'denied' : 'approved';
}

function addAuditEntries({ batch }: HistoryContext, request: Request, deciderId: string): void {
  const { id, workerId, typeName, startDate, endDate, totalHours } = request;
  function addEntry(day: number, actorId: string, status: string, previousStatus?: string): void {
    batch.addAuditEntry(day, actorId, {
      entityType: 'timeOffRequest',
      entityId: id,
      workerId,
      action: previousStatus ? status : 'submitted',
      before: previousStatus ? { status: previousStatus } : undefined,
      after: { status, typeName, startDate, endDate, totalHours },
    });
  }
  addEntry(request.createdDay, workerId, 'pending');
  if (request.status !== 'pending')
    addEntry(getDecisionDay(request), deciderId, getDecision(request), 'pending');
  if (request.status === 'cancelled')
    addEntry(getDecisionDay(request) + 1, workerId, 'cancelled', 'approved');
}

function addRequest(context: HistoryContext, worker: PlannedWorker, request: Request): void {
  const { calendar, batch, timeOffTypeIds } = context;
  const isPending = request.status === 'pending';
  const deciderIds = listDeciderIds(context, worker, request.createdDay);
  batch.addRow('time_off_requests', {
    id: request.id,
    worker_id: worker.id,
    type_id: timeOffTypeIds[request.typeName],
    start_date: request.startDate,
    end_date: request.endDate,
    hours_per_day_hundredths: DEFAULT_HOURS_PER_DAY * 100,
    total_hours_hundredths: request.totalHours * 100,
    comment: request.comment,
    status: request.status,
    assignee_id: worker.manager?.id,
    approver_id: isPending ? null : deciderIds[0],
    decision_reason: request.status === 'denied' ? DENIAL_REASON : null,
    created_at: calendar.getTimestamp(request.createdDay),
    decided_at: isPending ? null : calendar.getTimestamp(getDecisionDay(request)),
    reminded: isReminded(request),
  });
  addNotifications(context, request, listDeciderIds(context, worker, 0));
  addAuditEntries(context, request, deciderIds[0]);
}

/** Skips a planned request that the balance does not cover. */
export function addRequests(context: HistoryContext, worker: PlannedWorker): void {
  const { random, calendar } = context;
  const availableHours = new Map<string, number>();
  for (const plannedRequest of planRequests(context, worker)) {
    const { typeName, startDay, endDay, status } = plannedRequest;
    const startDate = calendar.getDate(startDay);
    const balanceKey = `${typeName} ${getYear(startDate)}`;
    const totalHours = (endDay - startDay + 1) * DEFAULT_HOURS_PER_DAY;
    const available = (availableHours.get(balanceKey) ?? GRANTED_HOURS[typeName]) - totalHours;
    if (available < 0) continue;
    if (isLiveStatus(status)) availableHours.set(balanceKey, available);
    addRequest(context, worker, {
      id: random.getUuid(),
      workerId: worker.id,
      workerName: formatFullName(worker),
      startDate,
      endDate: calendar.getDate(endDay),
      totalHours,
      available,
      ...plannedRequest,
    });
  }
}
