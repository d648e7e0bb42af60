import { buildPay } from './records';
import { APPROVE, buildDecisionPath } from './timeOff';

export async function listFirstNames(viewer, path: string, pageSize?: number) {
  return (await viewer.listAll(path, pageSize)).map(({ firstName }) => firstName);
}

/** The default range is 40,000 to 70,000 USD, with a midpoint of 50,000, from 1 January 2024. */
export function addPay(admin, worker, baseSalary: number, fields = {}) {
  return admin.post(`/workers/${worker.id}/compensation`, buildPay(baseSalary, fields));
}

export function addRating(admin, worker, period: string, [performance, potential]: number[]) {
  return admin.post(`/workers/${worker.id}/ratings`, { period, performance, potential });
}

/** Grants enough hours of a new type, and returns the pending request. */
export async function requestTimeOff(admin, requester, startDate: string, endDate = startDate) {
  const { id: typeId } = await admin.post('/time-off/types', { name: `${requester.id} ${startDate}` });
  const year = Number(startDate.slice(0, 4));
  await admin.post('/time-off/grants', { workerId: requester.id, typeId, year, hours: 200 });
  return requester.post('/time-off/requests', { typeId, startDate, endDate });
}

export function approveRequest(approver, request) {
  return approver.post(buildDecisionPath(request), APPROVE);
}
