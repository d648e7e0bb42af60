import sql, { empty, join } from 'sql-template-tag';
import { z } from 'zod';
import { dateField, idField, storableString } from '@/domain/api/fields';
import type { Page, PageQuery } from '@/domain/api/pagination';
import type { Balance, TimeOffRequest } from '@/domain/api/timeOff';
import { toHundredths } from '@/domain/rules/decimals';
import { selectDeciderIds } from '@/server/features/approvals/conditions';
import { SUBJECT_COLUMNS, type RequestSubject } from '@/server/features/approvals/notifications';
import type { TenantContext } from '@/server/platform/context';
import { matchAnyId } from '@/server/platform/database';
import { NotFoundError } from '@/server/platform/errors';
import { lockWorkers } from '@/server/platform/locks';
import { buildPage, cursorTimestampSchema, decodeCursor } from '@/server/platform/pagination';
import { BALANCE_COLUMNS, joinDrawnHours, joinWorkerAndType } from './conditions';

export type RequestRow = TimeOffRequest & RequestSubject;

export interface LockedRequest extends RequestRow {
  deciderIds: string[];
  /** The available hours of the request's type and year. */
  available: number;
}

/** The select list of a `RequestRow`, for `request` joined with `joinWorkerAndType`. */
export const REQUEST_COLUMNS = sql`
  ${SUBJECT_COLUMNS}, request.type_id,
  request.hours_per_day_hundredths * 0.01 AS hours_per_day, request.comment, request.status,
  request.approver_id, request.decision_reason, request.created_at, request.decided_at,
  (SELECT full_name FROM workers
   WHERE request.status = 'pending' AND tenant_id = request.tenant_id AND id = request.assignee_id) AS assignee_name,
  (SELECT full_name FROM workers WHERE tenant_id = request.tenant_id AND id = request.approver_id) AS approver_name`;

/** The balance that `request` is charged to, as a subquery of at most one row. */
export const REQUEST_BALANCE = sql`(
  SELECT ${BALANCE_COLUMNS} FROM time_off_grants time_off_grant ${joinDrawnHours('time_off_grant')}
  WHERE time_off_grant.tenant_id = request.tenant_id AND time_off_grant.worker_id = request.worker_id
    AND time_off_grant.year = request.year AND time_off_grant.type_id = request.type_id)`;

// The parts of a split request share `createdAt`, so `startDate` orders them.
export const requestCursorSchema = z.tuple([cursorTimestampSchema, dateField, idField]);

const balanceCursorSchema = z.tuple([z.int32(), storableString]);

export function getRequestSortKey({ createdAt, startDate, id }: TimeOffRequest): string[] {
  return [createdAt, startDate, id];
}

export function createUnknownRequestError(): NotFoundError {
  return new NotFoundError('This request does not exist.');
}

export async function listRequestsById(
  { db, tenantId }: TenantContext,
  ids: string[],
): Promise<RequestRow[]> {
  return db.queryRows<RequestRow>(sql`
    SELECT ${REQUEST_COLUMNS} FROM time_off_requests request ${joinWorkerAndType('request')}
    WHERE request.tenant_id = ${tenantId} AND request.id = ${matchAnyId(ids)}
    ORDER BY request.start_date`);
}

/** Returns the request of a lookup by one id, or refuses with 404. */
export function requireRequest<Row>([request]: Row[]): Row {
  if (!request) throw createUnknownRequestError();
  return request;
}

/** Locks the requesters and then reads their requests, in one round trip. Unknown ids give no row. */
export function lockRequests(context: TenantContext, ids: string[]): Promise<LockedRequest[]> {
  const { db, tenantId, today } = context;
  const isSelected = sql`request.tenant_id = ${tenantId} AND request.id = ${matchAnyId(ids)}`;
  lockWorkers(context, sql`ARRAY(SELECT worker_id FROM time_off_requests request WHERE ${isSelected})`);
  return db.queryRows<LockedRequest>(sql`
    SELECT ${REQUEST_COLUMNS}, ${selectDeciderIds(tenantId, today)} AS decider_ids,
           coalesce((SELECT available FROM ${REQUEST_BALANCE} balance), 0) AS available
    FROM time_off_requests request ${joinWorkerAndType('request')}
    WHERE ${isSelected}`);
}

export async function listRequests(
  { db, tenantId }: TenantContext,
  workerId: string,
  { year, cursor, limit }: PageQuery & { year?: number },
): Promise<Page<TimeOffRequest>> {
  const after = decodeCursor(cursor, requestCursorSchema);
  const requests = await db.queryRows<RequestRow>(sql`
    SELECT ${REQUEST_COLUMNS} FROM time_off_requests request ${joinWorkerAndType('request')}
    WHERE request.tenant_id = ${tenantId} AND request.worker_id = ${workerId}
      ${year ? sql`AND request.year = ${year}` : empty}
      ${after ? sql`AND (request.created_at, request.start_date, request.id) < (${join(after)})` : empty}
    ORDER BY request.created_at DESC, request.start_date DESC, request.id DESC LIMIT ${limit + 1}`);
  return buildPage(requests, limit, getRequestSortKey);
}

/** The largest grant comes first, since it is the type that a worker requests most. */
export async function listBalances(
  { db, tenantId }: TenantContext,
  workerId: string,
  { year, cursor, limit }: PageQuery & { year: number },
): Promise<Page<Balance>> {
  const after = decodeCursor(cursor, balanceCursorSchema);
  const balances = await db.queryRows<Balance>(sql`
    SELECT type.id AS type_id, type.name AS type_name, type.active AS is_type_active, time_off_grant.year,
           ${BALANCE_COLUMNS}
    FROM time_off_grants time_off_grant
    JOIN time_off_types type ON type.tenant_id = time_off_grant.tenant_id AND type.id = time_off_grant.type_id
    ${joinDrawnHours('time_off_grant')}
    WHERE time_off_grant.tenant_id = ${tenantId} AND time_off_grant.worker_id = ${workerId}
      AND time_off_grant.year = ${year}
      ${after ? sql`AND (-time_off_grant.hours_hundredths, type.name) > (${join(after)})` : empty}
    ORDER BY -time_off_grant.hours_hundredths, type.name LIMIT ${limit + 1}`);
  return buildPage(balances, limit, ({ granted, typeName }) => [-toHundredths(granted), typeName]);
}

export async function listGrantYears({ db, tenantId }: TenantContext, workerId: string): Promise<number[]> {
  const grants = await db.queryRows<{ year: number }>(sql`
    SELECT DISTINCT year FROM time_off_grants WHERE tenant_id = ${tenantId} AND worker_id = ${workerId} ORDER BY year`);
  return grants.map(({ year }) => year);
}
