import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { expectRefusal } from '@/test/support/refusals';
import { createTestTeam } from '@/test/support/tenant';
import { readTenantTables } from '@/test/support/tenantTables';

const server = setUpServer();
let team, admin, worker, path, typeId;
beforeEach(async () => {
  team = await createTestTeam(server);
  admin = team.admin;
  typeId = (await admin.post('/time-off/types', { name: 'Vacation' })).id;
  worker = await team.createWorker('Zenobia', {
    managerId: team.manager.id,
    grants: [{ typeId, year: 2027, hours: 40 }],
    compensation: {
      effectiveDate: '2020-01-06',
      baseSalary: 50,
      currency: 'EUR',
      rangeMin: 40,
      rangeMid: 55,
      rangeMax: 70,
    },
  });
  path = `/workers/${worker.id}`;
  await admin.post(`${path}/ratings`, { period: '2026', performance: 3, potential: 2 });
});

describe('deleting a worker', () => {
  test('removes one who has only pay, ratings and grants', async () => {
    await admin.delete(path);
    expect((await admin.send('GET', path)).status).toBe(404);
  });

  test('reopens their position', async () => {
    const position = await admin.post('/positions', {
      orgUnitId: worker.orgUnitId,
      title: 'Analyst',
      jobLevel: 3,
      state: 'filled',
      workerId: worker.id,
    });
    await admin.delete(path);
    expect((await admin.get(`/positions/${position.id}`)).state).toBe('open');
  });

  test.each([
    ['a private note', () => team.manager.post(`${path}/notes`, { body: 'Ask about the move' })],
    [
      'feedback',
      () => team.manager.post(`${path}/feedback`, { body: 'Well done', visibility: 'managerOnly' }),
    ],
    [
      'a report who has left',
      () => team.createWorker('Leo', { managerId: worker.id, exitDate: '2024-01-01' }),
    ],
  ])('with %s is refused without naming it', async (_description, createHistory) => {
    await createHistory();
    expect(await expectRefusal(admin.send('DELETE', path), 'has_history')).toBe(
      'Zenobia Example has history and cannot be deleted. Deactivate them instead.',
    );
  });
});

describe('anonymizing a worker', () => {
  const deactivate = () => admin.post(`${path}/deactivation`, { exitDate: TODAY });

  async function listTablesContaining(pattern: RegExp) {
    const tables = await readTenantTables(server, team.id);
    return Object.keys(tables).filter((name) => pattern.test(JSON.stringify(tables[name])));
  }

  test('leaves their name in no table', async () => {
    const { manager } = team;
    const text = 'About Zenobia';
    const user = await team.signInAs(worker);
    await admin.post(`${path}/invitation`);
    await admin.post('/org-units', { name: 'Sales', headWorkerId: worker.id });
    await admin.post('/positions', {
      orgUnitId: worker.orgUnitId,
      title: 'Analyst',
      jobLevel: 3,
      state: 'filled',
      workerId: worker.id,
    });
    await admin.patch(`/workers/${team.employee.id}`, { managerId: worker.id });
    await user.post(`/workers/${team.employee.id}/feedback`, {
      body: 'Well done',
      visibility: 'workerAndManager',
    });
    await manager.post(`${path}/feedback`, { body: text, visibility: 'workerAndManager' });
    await manager.post(`${path}/notes`, { body: text });
    const request = await user.post('/time-off/requests', {
      typeId,
      startDate: '2027-02-01',
      endDate: '2027-02-01',
      comment: text,
    });
    await manager.post(`/approvals/${request.id}/decision`, { decision: 'denied', reason: text });
    await admin.patch(path, { firstName: 'Renamed' });
    await deactivate();
    expect(await listTablesContaining(/zenobia/i)).toEqual(
      expect.arrayContaining(['audit_entries', 'mail_messages', 'notifications']),
    );

    await admin.post(`${path}/anonymization`);
    expect(await listTablesContaining(/zenobia|renamed/i)).toEqual([]);
  });

  test('leaves past figures as they were', async () => {
    const readPanels = () =>
      Promise.all(
        ['workforce', 'compensation', 'talent'].map((panel) =>
          team.director.get(`/analytics/${panel}?period=2026`),
        ),
      );
    await deactivate();
    const panelsBefore = await readPanels();
    await admin.post(`${path}/anonymization`);
    expect(await readPanels()).toEqual(panelsBefore);
  });

  test('is refused before the exit date', async () => {
    await admin.post(`${path}/deactivation`, { exitDate: '2027-03-02' });
    await expectRefusal(admin.send('POST', `${path}/anonymization`), 'still_active');
  });

  test('rules out a rehire', async () => {
    await deactivate();
    await admin.post(`${path}/anonymization`);
    await expectRefusal(admin.send('POST', `${path}/rehire`, { hireDate: TODAY }), 'anonymized');
  });
});
