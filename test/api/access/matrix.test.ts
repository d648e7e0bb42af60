import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { beforeAll, expect, test } from 'vitest';
import { prepareRequest, samples } from '@/dev/samples';
import { sendRouteRequest } from '@/dev/samples/client';
import { SAMPLE_PAY } from '@/dev/samples/records';
import { approvalRoutes } from '@/domain/api/approvals';
import { getSuccessStatus } from '@/domain/api/route';
import { endpoints } from '@/server/registry';
import { setUpServer } from '@/test/support/apiFixture';
import { createSampleTenant, formatRoute, listInputFields } from '@/test/support/sampleTenant';
import { expectedStatuses, SUCCESS, TENANT_VIEWERS } from './expectations';

const VIEWERS = ['signedOut', 'otherTenant', ...TENANT_VIEWERS];

const server = setUpServer();
let tenant, otherTenant;

beforeAll(async () => {
  [tenant, otherTenant] = await Promise.all([createSampleTenant(server), createSampleTenant(server)]);
  tenant.outsideManager = await tenant.createUser('Otto', { role: 'manager', managerId: tenant.director.id });
  await tenant.createWorker('Olga', { managerId: tenant.outsideManager.id });
});

async function sendRequestAs(viewerName: string, route, { subject, input }) {
  const user = {
    ...tenant,
    self: subject,
    colleague: tenant.employee,
    otherTenant: otherTenant.admin,
    signedOut: null,
  }[viewerName];
  const reply = await sendRouteRequest(server.apiUrl, user, route, input);
  if (user && ['/auth/sign-out', '/me/password'].includes(route.path)) {
    Object.assign(user, await (viewerName === 'otherTenant' ? otherTenant : tenant).signInAs(user));
  }
  return reply;
}

const declaredRoutes = endpoints.map(({ route }) => formatRoute(route)).sort();

test('every route has a row of expected statuses', () => {
  expect(Object.keys(expectedStatuses).sort()).toEqual(declaredRoutes);
});

test('every route has one sample request', () => {
  expect(samples.map(({ route }) => formatRoute(route)).sort()).toEqual(declaredRoutes);
});

test.each(samples.map((sample) => [formatRoute(sample.route), sample]))(
  '%s answers each kind of viewer as the policy says',
  async (routeName, sample) => {
    const { route } = sample;
    const statuses = {};
    let request;
    for (const viewerName of VIEWERS) {
      request ??= await prepareRequest(tenant, sample);
      const { status } = await sendRequestAs(viewerName, route, request);
      statuses[viewerName] = status === getSuccessStatus(route) ? SUCCESS : status;
      if (route.method !== 'GET' && status < 300) request = undefined;
    }
    expect(statuses).toEqual(expectedStatuses[routeName]);
  },
);

test('across all reads, a confidential value reaches exactly the viewers who may see it', async () => {
  const { admin, manager } = tenant;
  const readers = {
    [SAMPLE_PAY.baseSalary]: new Set(),
    'For managers': new Set(),
    'A private note': new Set(),
    Sam: new Set(),
  };
  for (const sample of samples.filter(({ route }) => route.method === 'GET' && route.access !== 'public')) {
    const request = await prepareRequest(tenant, sample);
    const workerPath = `/workers/${request.subject.id}`;
    await admin.post(`${workerPath}/compensation`, { ...SAMPLE_PAY, effectiveDate: tenant.today });
    await manager.post(`${workerPath}/feedback`, { body: 'For managers', visibility: 'managerOnly' });
    await manager.post(`${workerPath}/notes`, { body: 'A private note' });
    for (const viewerName of VIEWERS) {
      const { text } = await sendRequestAs(viewerName, sample.route, request);
      JSON.parse(text, (_key, value) => void readers[value]?.add(viewerName));
    }
  }
  expect(readers).toEqual({
    [SAMPLE_PAY.baseSalary]: new Set(['manager', 'director', 'admin']),
    'For managers': new Set(['manager', 'director', 'admin']),
    'A private note': new Set(['manager']),
    Sam: new Set(['self', 'outsideManager', 'manager', 'director', 'admin']),
  });
});

test("another tenant's id in any body field or filter is a 422", async () => {
  const getForeignId = (path: string) => {
    if (/orgUnit|parentId/.test(path)) return otherTenant.orgUnitId;
    return path.endsWith('typeId') ? otherTenant.typeId : otherTenant.manager.id;
  };
  const unexpectedStatuses = {};
  for (const sample of samples) {
    // The excluded fields name a new record, or select among the viewer's own.
    const references = listInputFields(sample.route).filter(
      ({ path, format }) => format === 'uuid' && !/^params|^body\.(id|ids\.0|targetId)$/.test(path),
    );
    for (const { path } of references) {
      const { caller, input } = await prepareRequest(tenant, sample);
      const foreignInput = set(cloneDeep(input), path, getForeignId(path));
      const { status } = await sendRouteRequest(server.apiUrl, caller, sample.route, foreignInput);
      if (status !== 422) unexpectedStatuses[`${formatRoute(sample.route)} ${path}`] = status;
    }
  }
  expect(unexpectedStatuses).toEqual({});
});

test('a bulk approval by anyone but the direct manager leaves the request pending', async () => {
  const route = approvalRoutes.approveRequests;
  const request = await prepareRequest(
    tenant,
    samples.find((sample) => sample.route === route),
  );
  for (const viewerName of VIEWERS.filter((name) => name !== 'manager'))
    await sendRequestAs(viewerName, route, request);
  expect((await tenant.admin.get(`/time-off/requests/${request.input.body.ids[0]}`)).status).toBe('pending');
});
