import type { TestServer } from './server';
import { createTestTeam } from './tenant';

export const APPROVE = { decision: 'approved' };
export const DENY = { decision: 'denied', reason: 'Release week' };

export const buildDecisionPath = ({ id }) => `/approvals/${id}/decision`;
export const buildCancelPath = ({ id }) => `/time-off/requests/${id}/cancel`;

export async function listInboxTitles(user, category: string) {
  return (await user.listAll(`/inbox?category=${category}`)).map(({ title }) => title);
}

/** Creates a test team whose `employee` has a Vacation grant for `year`. */
export async function createTimeOffTeam(
  server: TestServer,
  { hours = 40, year = 2027, ...tenantOptions } = {},
) {
  const team = await createTestTeam(server, tenantOptions);
  const { admin, employee } = team;
  const typeId = (await admin.post('/time-off/types', { name: 'Vacation' })).id;

  function grantHours(worker, fields = {}) {
    return admin.post('/time-off/grants', { workerId: worker.id, typeId, year, hours, ...fields });
  }

  /** 7 June 2027 is a Monday. */
  function buildRequest(startDate = '2027-06-07', endDate = startDate, fields = {}) {
    return { typeId, startDate, endDate, ...fields };
  }

  return {
    ...team,
    typeId,
    grant: await grantHours(employee),
    grantHours,
    /** Submits as `employee` and returns the request. */
    submitRequest: (...args) => employee.post('/time-off/requests', buildRequest(...args)),
    /** Submits as `employee` and returns any reply. */
    sendRequest: (...args) => employee.send('POST', '/time-off/requests', buildRequest(...args)),
    async grantAndSubmit(user, ...args) {
      await grantHours(user);
      return user.post('/time-off/requests', buildRequest(...args));
    },
    async getBalance(balanceYear = year) {
      const { items } = await admin.get(`/time-off/balances?year=${balanceYear}&workerId=${employee.id}`);
      return items.find((balance) => balance.typeId === typeId);
    },
  };
}
