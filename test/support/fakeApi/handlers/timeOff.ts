import { grantRoutes } from '@/domain/api/grants';
import { holidayRoutes } from '@/domain/api/holidays';
import { timeOffRoutes, type SplitRequest } from '@/domain/api/timeOff';
import { timeOffTypeRoutes } from '@/domain/api/timeOffTypes';
import { getYear } from '@/domain/rules/dates';
import { canReadTimeOff } from '@/domain/rules/permissions';
import { canCancelRequest, DEFAULT_HOURS_PER_DAY, findRequestViolation } from '@/domain/rules/timeOff';
import { ForbiddenError, NotFoundError, RuleError } from '@/server/platform/errors';
import type { FakeData } from '../data';
import { defineHandler, type FakeContext } from '../handler';
import {
  addGrant,
  addRequest,
  findOrAddType,
  getType,
  listAbsentWorkers,
  listBalancesOf,
  listHolidaysOf,
  listRequestsOf,
} from '../timeOffRecords';
import { authorizeForWorker, getWorker, isInScopeOf } from './workers';

export function getRequest(data: FakeData, requestId: string) {
  const request = data.timeOffRequests.find(({ id }) => id === requestId);
  if (!request) throw new NotFoundError('This request does not exist.');
  return request;
}

function authorizeForTimeOff(context: FakeContext, workerId = context.viewer.id) {
  return authorizeForWorker(context, workerId, canReadTimeOff);
}

function submitRequests(
  { data, viewer, today }: FakeContext,
  { id, typeId, parts, ...fields }: SplitRequest,
) {
  if (data.requestsBySubmissionId.has(id)) return data.requestsBySubmissionId.get(id);
  const hoursPerDay = fields.hoursPerDay ?? DEFAULT_HOURS_PER_DAY;
  const drafts = parts.map((part) => ({ ...part, typeId, hoursPerDay, comment: fields.comment || null }));
  const violation = findRequestViolation(drafts, {
    today,
    isTypeActive: Boolean(getType(data, typeId)?.active),
    balances: listBalancesOf(data, viewer.id).filter((balance) => balance.typeId === typeId),
    requests: listRequestsOf(data, viewer.id),
  });
  if (violation) throw new RuleError(violation.code, violation.message, violation.field);
  const requests = drafts.map((draft, index) =>
    addRequest(data, viewer, id && index === 0 ? { ...draft, id } : draft),
  );
  if (id) data.requestsBySubmissionId.set(id, requests);
  return requests;
}

export const timeOffHandlers = [
  defineHandler(timeOffTypeRoutes.listTimeOffTypes, ({ data }) => ({
    items: data.timeOffTypes,
    nextCursor: null,
  })),

  defineHandler(timeOffTypeRoutes.createTimeOffType, ({ data }, { body }) => findOrAddType(data, body.name)),

  defineHandler(grantRoutes.createGrant, ({ data }, { body }) => {
    const worker = getWorker(data, body.workerId);
    const grant = addGrant(data, worker, body);
    const balance = listBalancesOf(data, worker.id).find(
      ({ typeId, year }) => typeId === grant.typeId && year === grant.year,
    );
    return { ...balance, ...grant, worker, carryOverHours: 0, version: 1 };
  }),

  defineHandler(holidayRoutes.listHolidays, (context, { query }) => {
    const worker = authorizeForTimeOff(context, query.workerId);
    const range = { startDate: query.from ?? '0000-01-01', endDate: query.to ?? '9999-12-31' };
    return { items: listHolidaysOf(context.data, [worker], range), nextCursor: null };
  }),

  defineHandler(timeOffRoutes.listBalances, (context, { query }) => {
    const balances = listBalancesOf(context.data, authorizeForTimeOff(context, query.workerId).id);
    return {
      items: balances.filter(({ year }) => year === (query.year ?? getYear(context.today))),
      years: [...new Set(balances.map(({ year }) => year))].sort(),
      nextCursor: null,
    };
  }),

  defineHandler(timeOffRoutes.listRequests, (context, { query }) => {
    const worker = authorizeForTimeOff(context, query.workerId);
    return { items: listRequestsOf(context.data, worker.id, query.year).reverse(), nextCursor: null };
  }),

  defineHandler(timeOffRoutes.getRequest, (context, { params }) => {
    const request = getRequest(context.data, params.id);
    authorizeForTimeOff(context, request.workerId);
    return request;
  }),

  defineHandler(timeOffRoutes.submitRequest, (context, { body: { startDate, endDate, ...fields } }) => {
    return submitRequests(context, { ...fields, parts: [{ startDate, endDate }] })[0];
  }),

  defineHandler(timeOffRoutes.submitSplitRequest, (context, { body }) => ({
    items: submitRequests(context, body),
  })),

  defineHandler(timeOffRoutes.cancelRequest, ({ data, viewer, today }, { params }) => {
    const request = getRequest(data, params.id);
    if (request.workerId !== viewer.id) throw new ForbiddenError();
    if (request.status !== 'cancelled' && !canCancelRequest(request, today)) {
      throw new RuleError('not_cancellable', 'This request can no longer be cancelled.');
    }
    return Object.assign(request, { status: 'cancelled', assigneeName: null });
  }),

  defineHandler(timeOffRoutes.getTeamCalendar, ({ data, viewer }, { query }) => {
    const range = { startDate: query.from, endDate: query.to };
    const team = data.workers.filter((worker) =>
      query.scope === 'direct'
        ? worker.managerId === viewer.id
        : viewer.role === 'admin' || isInScopeOf(data, worker, viewer.id),
    );
    const items = listAbsentWorkers(data, team, range);
    return { items, holidays: listHolidaysOf(data, [viewer, ...items], range), nextCursor: null };
  }),
];
