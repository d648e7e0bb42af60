import { randomUUID } from 'node:crypto';
import orderBy from 'lodash/orderBy';
import type { AbsentWorker, Balance, TimeOffRequest } from '@/domain/api/timeOff';
import type { Worker } from '@/domain/api/workers';
import { getYear } from '@/domain/rules/dates';
import {
  calculateTotalHours,
  hasOverlap,
  isLiveStatus,
  sumHours,
  type DateRange,
} from '@/domain/rules/timeOff';
import type { FakeData } from './data';

export function findOrAddType(data: FakeData, name = 'Vacation') {
  if (!data.timeOffTypes.some((type) => type.name === name)) {
    data.timeOffTypes.push({ id: randomUUID(), tenantId: data.tenant.id, name, active: true, version: 1 });
  }
  return data.timeOffTypes.find((type) => type.name === name);
}

export function getType(data: FakeData, typeId: string) {
  return data.timeOffTypes.find(({ id }) => id === typeId);
}

/** By default 40 hours of Vacation in the current year. */
export function addGrant(data: FakeData, worker: Worker, fields = {}) {
  const typeId = fields.typeId ?? findOrAddType(data).id;
  const year = new Date().getUTCFullYear();
  const grant = { workerId: worker.id, typeId, year, hours: 40, ...fields, id: randomUUID() };
  data.grants.push(grant);
  return grant;
}

export function addHoliday(data: FakeData, date: string, fields = {}) {
  const holiday = { date, name: 'Founders Day', location: null, version: 1, ...fields, id: randomUUID() };
  data.holidays.push(holiday);
  return holiday;
}

/** Stores a request without checking any rule. By default it is one pending day of Vacation. */
export function addRequest(
  data: FakeData,
  worker: Worker,
  fields: Partial<TimeOffRequest> & { startDate: string },
): TimeOffRequest {
  const type = fields.typeId ? getType(data, fields.typeId) : findOrAddType(data);
  const draft = { endDate: fields.startDate, hoursPerDay: 8, status: 'pending', ...fields };
  const isDecided = draft.status === 'approved' || draft.status === 'denied';
  const request = {
    id: randomUUID(),
    workerId: worker.id,
    typeId: type.id,
    typeName: type.name,
    totalHours: calculateTotalHours(draft),
    comment: null,
    assigneeName: draft.status === 'pending' ? worker.managerName : null,
    approverId: isDecided ? worker.managerId : null,
    approverName: isDecided ? worker.managerName : null,
    decisionReason: null,
    createdAt: new Date().toISOString(),
    decidedAt: isDecided ? new Date().toISOString() : null,
    ...draft,
  };
  data.timeOffRequests.push(request);
  return request;
}

export function listRequestsOf(data: FakeData, workerId: string, year?: number): TimeOffRequest[] {
  return data.timeOffRequests.filter(
    (request) => request.workerId === workerId && (!year || getYear(request.startDate) === year),
  );
}

/** The balances of every year, largest grant first. */
export function listBalancesOf(data: FakeData, workerId: string): Balance[] {
  const grants = data.grants.filter((grant) => grant.workerId === workerId);
  return orderBy(grants, 'hours', 'desc').map(({ typeId, year, hours: granted }) => {
    const [used, pending] = ['approved', 'pending'].map((status) =>
      sumHours(
        listRequestsOf(data, workerId, year)
          .filter((request) => request.typeId === typeId && request.status === status)
          .map(({ totalHours }) => totalHours),
      ),
    );
    const { name: typeName, active: isTypeActive } = getType(data, typeId);
    const available = sumHours([granted, -used, -pending]);
    return { typeId, typeName, isTypeActive, year, granted, used, pending, available };
  });
}

/** Those of `workers` who have a live request that overlaps `range`. */
export function listAbsentWorkers(data: FakeData, workers: Worker[], range: DateRange): AbsentWorker[] {
  return workers
    .map((worker) => ({
      ...worker,
      absences: listRequestsOf(data, worker.id).filter(
        (request) => isLiveStatus(request.status) && hasOverlap(request, range),
      ),
    }))
    .filter(({ absences }) => absences.length > 0);
}

export function listHolidaysOf(data: FakeData, workers: Worker[], { startDate, endDate }: DateRange) {
  return orderBy(data.holidays, 'date')
    .filter(({ date }) => date >= startDate && date <= endDate)
    .filter(({ location }) => location === null || workers.some((worker) => worker.location === location));
}
