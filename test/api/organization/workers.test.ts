import { randomUUID } from 'node:crypto';
import map from 'lodash/map';
import { beforeEach, describe, expect, test } from 'vitest';
import { savePasswordHash } from '@/server/features/accounts/queries';
import { runInTenant } from '@/server/platform/context';
import { setUpServer } from '@/test/support/apiFixture';
import { expectRefusal } from '@/test/support/refusals';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';

const server = setUpServer();
let tenant, admin, createWorker;
beforeEach(async () => {
  tenant = await createTestTenant(server);
  ({ admin, createWorker } = tenant);
});

const sendEdit = (worker, changes) => admin.send('PATCH', `/workers/${worker.id}`, changes);

describe('creating a worker', () => {
  const compensation = {
    effectiveDate: '2020-01-06',
    baseSalary: 50_000,
    currency: 'EUR',
    rangeMin: 40_000,
    rangeMid: 55_000,
    rangeMax: 70_000,
  };
  let colleague, newWorker, grant;
  beforeEach(async () => {
    colleague = await createWorker('Cora');
    newWorker = { ...colleague, id: randomUUID(), firstName: 'Nina', email: tenant.buildEmail('Nina') };
    grant = { typeId: (await admin.post('/time-off/types', { name: 'Vacation' })).id, year: 2027, hours: 40 };
  });
  const sendCreate = (fields) => admin.send('POST', '/workers', { ...newWorker, ...fields });

  test('one request stores first pay and grants, and sends the invitation', async () => {
    await sendCreate({ compensation, grants: [grant], invite: true, managerId: colleague.id });
    expect((await admin.get(`/admin/workers/${newWorker.id}`)).problems).toEqual([]);
    expect((await server.mailbox.takeMail(newWorker.email)).text).toContain('/set-password');
  });

  test('a refused grant is named by its index', async () => {
    const { body } = await sendCreate({ compensation, grants: [grant, { ...grant, typeId: randomUUID() }] });
    expect(Object.keys(body.fields)).toEqual(['grants.1.typeId']);
  });

  test('a refused grant stores no worker', async () => {
    await sendCreate({ compensation, grants: [grant, { ...grant, typeId: randomUUID() }] });
    expect((await admin.send('GET', `/workers/${newWorker.id}`)).status).toBe(404);
  });

  test('a repeat returns the first result', async () => {
    const replies = await Promise.all([sendCreate({ grants: [grant] }), sendCreate({ grants: [grant] })]);
    expect(map(replies, 'body.id')).toEqual([newWorker.id, newWorker.id]);
  });

  test('an address that differs only in case is a duplicate', async () => {
    const message = await expectRefusal(
      sendCreate({ email: ` ${colleague.email.toUpperCase()} ` }),
      'duplicate_email',
      'email',
    );
    expect(message).toContain('Cora Example');
  });

  test('a worker who may not sign in cannot be invited', async () => {
    await expectRefusal(sendCreate({ userEnabled: false, invite: true }), 'not_invitable', 'invite');
  });

  test('an exit before the hire is refused', async () => {
    await expectRefusal(sendCreate({ exitDate: '2020-01-05' }), 'exit_before_hire', 'exitDate');
  });

  test("another tenant's unit is refused", async () => {
    const { orgUnitId } = await (await createTestTenant(server)).createWorker('Otto');
    await expectRefusal(sendCreate({ orgUnitId }), 'unknown_org_unit', 'orgUnitId');
  });

  test('only a leaver can report to a leaver', async () => {
    const { id: managerId } = await createWorker('Leo', { exitDate: '2024-01-01' });
    await expectRefusal(sendCreate({ managerId }), 'inactive_manager', 'managerId');
    expect((await sendCreate({ managerId, exitDate: '2023-01-01' })).body.status).toBe('inactive');
  });
});

describe('reporting lines', () => {
  let top, middle, bottom;
  beforeEach(async () => {
    top = await createWorker('Tia');
    middle = await createWorker('Max', { managerId: top.id });
    bottom = await createWorker('Ben', { managerId: middle.id });
  });

  test('a report makes an employee a manager', async () => {
    expect((await admin.get(`/workers/${top.id}`)).role).toBe('manager');
  });

  test('a manager with active reports cannot become an employee', async () => {
    await expectRefusal(sendEdit(top, { role: 'employee' }), 'has_reports', 'role');
  });

  test('a worker cannot report to themselves or to anyone below them', async () => {
    for (const { id } of [top, middle, bottom])
      await expectRefusal(sendEdit(top, { managerId: id }), 'cycle', 'managerId');
  });

  test('of two opposing moves at the same moment, one is refused', async () => {
    const peer = await createWorker('Pia');
    const replies = await Promise.all([
      sendEdit(top, { managerId: peer.id }),
      sendEdit(peer, { managerId: top.id }),
    ]);
    expect(map(replies, 'status').sort()).toEqual([200, 422]);
  });

  test('access to pay follows a moved branch', async () => {
    const previousManager = await tenant.signInAs(top);
    const newManager = await tenant.createUser('Nia');
    await admin.patch(`/workers/${middle.id}`, { managerId: newManager.id });
    expect((await previousManager.send('GET', `/workers/${bottom.id}/compensation`)).status).toBe(403);
    expect((await newManager.send('GET', `/workers/${bottom.id}/compensation`)).status).toBe(200);
  });

  test('a moved branch may reach level 100 and no further', async () => {
    let deepestWorker;
    for (let level = 1; level <= 98; level++)
      deepestWorker = await createWorker(`Level${level}`, { managerId: deepestWorker?.id });
    await admin.patch(`/workers/${top.id}`, { managerId: deepestWorker.managerId });
    await expectRefusal(sendEdit(top, { managerId: deepestWorker.id }), 'too_deep', 'managerId');
  });

  test('a change of manager is audited with both names', async () => {
    await admin.patch(`/workers/${bottom.id}`, { managerId: top.id });
    expect((await admin.get(`/audit?workerId=${bottom.id}`)).items[0]).toMatchObject({
      before: { managerName: 'Max Example' },
      after: { managerName: 'Tia Example' },
    });
  });

  test('the preview of a team move describes it and changes nothing', async () => {
    const newManager = await createWorker('Nia');
    expect(await admin.get(`/workers/${top.id}/team-move?newManagerId=${newManager.id}`)).toMatchObject({
      reportCount: 1,
      teamSize: 2,
      sampleReports: [{ id: middle.id }],
      promotesNewManager: true,
    });
    expect((await admin.get(`/workers/${middle.id}`)).managerId).toBe(top.id);
  });

  test('a team can move to one of its members, who keeps their manager', async () => {
    const lead = await createWorker('Lea', { managerId: top.id });
    await admin.post(`/workers/${top.id}/team-move`, { newManagerId: lead.id });
    expect((await admin.get(`/workers/${top.id}/reports`)).items).toMatchObject([
      { id: lead.id, teamSize: 2 },
    ]);
  });

  test('a team cannot move to someone further down in it', async () => {
    await expectRefusal(
      admin.send('POST', `/workers/${top.id}/team-move`, { newManagerId: bottom.id }),
      'cycle',
      'newManagerId',
    );
  });
});

describe('editing a worker', () => {
  test('an edit from a stale copy is refused', async () => {
    const worker = await createWorker('Ann');
    await sendEdit(worker, { location: 'Porto', version: worker.version });
    await expectRefusal(sendEdit(worker, { location: 'Faro', version: worker.version }), 'stale_version');
  });

  test('saving unchanged values keeps the version', async () => {
    const worker = await createWorker('Ann');
    expect((await sendEdit(worker, worker)).body).toEqual(worker);
  });

  test('a worker cannot lose their unit', async () => {
    await expectRefusal(
      sendEdit(await createWorker('Ann'), { orgUnitId: null }),
      'missing_org_unit',
      'orgUnitId',
    );
  });

  test('enabling a user again restores no session', async () => {
    const user = await tenant.createUser('Uma');
    await admin.patch(`/workers/${user.id}`, { userEnabled: false });
    await admin.patch(`/workers/${user.id}`, { userEnabled: true });
    expect((await user.send('GET', `/workers/${user.id}`)).status).toBe(401);
  });
});

describe('the last admin who can sign in', () => {
  const storePassword = ({ id }) =>
    runInTenant(server.services, tenant.id, (context) => savePasswordHash(context, id, 'unused'));
  let secondAdmin;
  beforeEach(async () => {
    secondAdmin = await createWorker('Sam', { role: 'admin' });
  });

  test.each([
    ['role', 'employee'],
    ['userEnabled', false],
    ['exitDate', '2027-03-01'],
    ['exitDate', '2030-01-01'],
  ])('cannot get %s %s', async (field, value) => {
    await expectRefusal(sendEdit(admin, { [field]: value }), 'last_admin', field);
  });

  test('cannot lose an unused password through a change of address', async () => {
    await storePassword(secondAdmin);
    await admin.post(`/workers/${admin.id}/deactivation`, { exitDate: '2027-06-01' });
    await expectRefusal(sendEdit(secondAdmin, { email: tenant.buildEmail('Samuel') }), 'last_admin', 'email');
  });

  test('cannot be deleted', async () => {
    await expectRefusal(admin.send('DELETE', `/workers/${admin.id}`), 'last_admin');
  });

  test('can be demoted once another admin has a password', async () => {
    await storePassword(secondAdmin);
    expect((await sendEdit(admin, { role: 'employee' })).body.role).toBe('employee');
  });

  test('cannot be demoted while the other admin is due to leave', async () => {
    await storePassword(secondAdmin);
    await admin.post(`/workers/${secondAdmin.id}/deactivation`, { exitDate: '2027-06-01' });
    await expectRefusal(sendEdit(admin, { role: 'employee' }), 'last_admin', 'role');
  });
});

test("a profile says whether the worker is in the viewer's scope", async () => {
  const { director, manager, employee } = await createTestTeam(server);
  const profiles = await Promise.all(
    [employee, manager, director].map(({ id }) => manager.get(`/workers/${id}`)),
  );
  expect(map(profiles, 'isInScope')).toEqual([true, false, false]);
});
