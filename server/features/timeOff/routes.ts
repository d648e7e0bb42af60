import { timeOffRoutes } from '@/domain/api/timeOff';
import { getYear } from '@/domain/rules/dates';
import { canReadTimeOff } from '@/domain/rules/permissions';
import { listHolidaysOfWorkers } from '@/server/features/holidays/queries';
import { authorizeForWorker } from '@/server/features/workers/relation';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { listAbsentInScope, listAbsentReports } from './calendar';
import { cancelOwnRequest } from './cancellation';
import { listBalances, listGrantYears, listRequests, listRequestsById, requireRequest } from './queries';
import { submitRequests } from './submission';

export const timeOffEndpoints: Endpoint[] = [
  defineEndpoint(timeOffRoutes.listBalances, async (context, { query }) => {
    const { workerId = context.viewer.id, year = getYear(context.today) } = query;
    await authorizeForWorker(context, workerId, canReadTimeOff, 'workerId');
    const [page, years] = await Promise.all([
      listBalances(context, workerId, { ...query, year }),
      listGrantYears(context, workerId),
    ]);
    return { ...page, years };
  }),

  defineEndpoint(timeOffRoutes.listRequests, async (context, { query }) => {
    const { workerId = context.viewer.id } = query;
    await authorizeForWorker(context, workerId, canReadTimeOff, 'workerId');
    return listRequests(context, workerId, query);
  }),

  defineEndpoint(timeOffRoutes.getRequest, async (context, { params }) => {
    const request = requireRequest(await listRequestsById(context, [params.id]));
    await authorizeForWorker(context, request.workerId, canReadTimeOff);
    return request;
  }),

  defineEndpoint(timeOffRoutes.submitRequest, async (context, { body }) => {
    const { startDate, endDate, ...fields } = body;
    return requireRequest(await submitRequests(context, { ...fields, parts: [{ startDate, endDate }] }));
  }),

  defineEndpoint(timeOffRoutes.submitSplitRequest, async (context, { body }) => ({
    items: await submitRequests(context, body),
  })),

  defineEndpoint(timeOffRoutes.cancelRequest, (context, { params }) => cancelOwnRequest(context, params.id)),

  defineEndpoint(timeOffRoutes.getTeamCalendar, async (context, { query }) => {
    const range = { startDate: query.from, endDate: query.to };
    const listAbsent = query.scope === 'direct' ? listAbsentReports : listAbsentInScope;
    const page = await listAbsent(context, range, query);
    const workerIds = [context.viewer.id, ...page.items.map(({ id }) => id)];
    return { ...page, holidays: await listHolidaysOfWorkers(context, workerIds, range) };
  }),
];
