import { expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam } from '@/test/support/tenant';

const server = setUpServer();

/** Walks every ring below a center. Without a date, it reads today's rings. */
async function loadOrgChart(viewer, dateFilter = '', centerId = '') {
  const view = await viewer.get(`/swirl?${dateFilter}${centerId && `&centerId=${centerId}`}`);
  const rings = await Promise.all(view.items.map(({ id }) => loadOrgChart(viewer, dateFilter, id)));
  return { ...view, rings };
}

test('each past month end shows the rings that were current on that day', async () => {
  const { admin, director, manager, employee, createWorker } = await createTestTeam(server);
  const sales = await admin.post('/org-units', { name: 'Sales' });
  const changesByDate = {
    '2027-03-31': () => createWorker('Nina', { managerId: manager.id, hireDate: '2027-03-31' }),
    '2027-04-30': () => createWorker('Noah', { managerId: employee.id, hireDate: '2027-04-01' }),
    '2027-05-31': () =>
      admin.patch(`/workers/${employee.id}`, { managerId: null, orgUnitId: sales.id, jobTitle: 'Lead' }),
    '2027-06-30': () => admin.post(`/workers/${manager.id}/deactivation`, { exitDate: '2027-06-30' }),
    '2027-07-31': () => admin.patch(`/workers/${director.id}`, { managerId: employee.id }),
    '2027-08-31': () => admin.post(`/workers/${manager.id}/rehire`, { hireDate: '2027-08-31' }),
  };
  const expectedCharts = new Map();
  for (const [date, applyChange] of Object.entries(changesByDate)) {
    server.clock.setTime(`${date}T12:00:00Z`);
    await applyChange();
    expectedCharts.set(date, await loadOrgChart(admin));
  }

  server.clock.setTime('2027-09-15T12:00:00Z');
  for (const [date, expected] of expectedCharts) {
    expect(await loadOrgChart(admin, `date=${date}`), date).toEqual(expected);
  }
});

test('the reports of a manager who had not joined yet count under the next manager up', async () => {
  const { admin, director, createWorker } = await createTestTeam(server);
  const newManager = await createWorker('Nina', { managerId: director.id, hireDate: '2027-02-01' });
  await createWorker('Vera', { managerId: newManager.id });
  expect(await loadOrgChart(admin, 'date=2026-12-31', director.id)).toMatchObject({
    teamSize: 3,
    items: [{ firstName: 'Mona' }, { firstName: 'Vera' }],
    rings: [{ managers: [{ firstName: 'Dora' }] }, { managers: [{ firstName: 'Dora' }] }],
  });
});

test.each([
  ['2019-12-31', 'notStarted'],
  ['2026-06-14', 'employed'],
  ['2026-06-15', 'exited'],
])('on %s a leaver in the center is %s', async (date, expected) => {
  const { admin, createWorker } = await createTestTeam(server);
  const { id } = await createWorker('Lea', { exitDate: '2026-06-15' });
  expect((await admin.get(`/swirl?centerId=${id}&date=${date}`)).center.employment).toBe(expected);
});

test('a cycle in past reporting lines is traversed once', async () => {
  const { admin, director, manager } = await createTestTeam(server);
  await server.services.pool.query('UPDATE job_periods SET manager_id = $1 WHERE worker_id = $2', [
    manager.id,
    director.id,
  ]);
  const view = await admin.get(`/swirl?centerId=${manager.id}&date=2026-12-31`);
  expect(view).toMatchObject({ teamSize: 2, managers: [{ firstName: 'Dora' }] });
});

test('a future date is refused', async () => {
  const { manager } = await createTestTeam(server);
  expect((await manager.send('GET', '/swirl?date=2027-03-02')).body.code).toBe('future_date');
});
