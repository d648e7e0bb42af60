import range from 'lodash/range';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam, createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

const listNames = (workers) => workers.map(({ firstName }) => firstName);

test('a tenant with only its unplaced first admin has an empty ring', async () => {
  const { admin } = await createTestTenant(server);
  expect(await admin.get('/swirl')).toEqual({
    center: null,
    managers: [],
    items: [],
    page: 1,
    total: 0,
    teamSize: 0,
  });
});

test('a view shows a change at once', async () => {
  const { admin, createWorker } = await createTestTenant(server);
  const { id } = await createWorker('Emil');
  await admin.get('/swirl');
  await admin.patch(`/workers/${id}`, { firstName: 'Emilio' });
  expect(listNames((await admin.get('/swirl')).items)).toEqual(['Emilio']);
});

test('a worker whose exit is still to come counts in the teams above them', async () => {
  const { manager, director, createWorker } = await createTestTeam(server);
  await createWorker('Lea', { managerId: manager.id, exitDate: '2027-09-01' });
  expect(await manager.get(`/swirl?centerId=${director.id}`)).toMatchObject({
    total: 1,
    teamSize: 3,
    items: [{ firstName: 'Mona', reportCount: 2, teamSize: 2 }],
  });
});

describe('a company with two top-level workers, a future hire and a leaver', () => {
  let team, leaver;

  beforeAll(async () => {
    team = await createTestTeam(server);
    await team.createWorker('Tom');
    await team.createWorker('Asa', { firstName: 'Åsa', managerId: team.manager.id, hireDate: '2027-04-01' });
    leaver = await team.createWorker('Lea', { managerId: team.manager.id, exitDate: '2027-03-01' });
  });

  test("both top-level workers are on the tenant's ring", async () => {
    expect(await team.manager.get('/swirl')).toMatchObject({
      total: 2,
      teamSize: 5,
      items: [
        { firstName: 'Dora', orgUnitName: 'Company', reportCount: 1, teamSize: 3 },
        { firstName: 'Tom', reportCount: 0, teamSize: 0 },
      ],
    });
  });

  test('a ring marks the future hire and omits the leaver', async () => {
    expect((await team.manager.get(`/workers/${team.manager.id}/reports`)).items).toMatchObject([
      { firstName: 'Åsa', employment: 'notStarted' },
      { firstName: 'Emil', employment: 'employed' },
    ]);
  });

  test("a view holds the center's facts and their managers from the top", async () => {
    const { center, managers } = await team.manager.get(`/swirl?centerId=${team.employee.id}`);
    expect(center).toMatchObject({ email: team.employee.email, location: 'Lisbon', orgUnitName: 'Company' });
    expect(listNames(managers)).toEqual(['Dora', 'Mona']);
  });

  test("a leaver, the unplaced admin and another tenant's worker cannot be the center", async () => {
    const otherTenantWorker = await (await createTestTenant(server)).createWorker('Sam');
    for (const { id } of [leaver, team.admin, otherTenantWorker]) {
      expect((await team.admin.send('GET', `/swirl?centerId=${id}`)).body.code).toBe('not_in_org_chart');
    }
  });

  test('an employee is refused', async () => {
    expect((await team.employee.send('GET', '/swirl')).status).toBe(403);
  });
});

describe('a team of 49', () => {
  let admin, manager, reports;

  beforeAll(async () => {
    const tenant = await createTestTenant(server);
    admin = tenant.admin;
    manager = await tenant.createWorker('Mona');
    reports = await Promise.all(
      range(10, 59).map((index) => tenant.createWorker(`R${index}`, { managerId: manager.id })),
    );
    await tenant.createWorker('Emil', { managerId: reports[48].id });
  });

  test('has pages of 24, 24 and 1 in name order', async () => {
    const pages = await Promise.all(
      [1, 2, 3, 4].map((page) => admin.get(`/workers/${manager.id}/reports?page=${page}`)),
    );
    expect(pages.map(({ items }) => items.length)).toEqual([24, 24, 1, 0]);
    expect(pages.flatMap(({ items }) => listNames(items))).toEqual(listNames(reports));
  });

  describe.each(['2027-03-01', '2026-12-31'])('on %s', (date) => {
    const getView = (query = '') => admin.get(`/swirl?centerId=${manager.id}&date=${date}&${query}`);

    test('counts the teams on every page', async () => {
      expect(await getView()).toMatchObject({ total: 49, teamSize: 50 });
    });

    test('gives the last page for a page past it', async () => {
      expect(await getView('page=9')).toMatchObject({ page: 3, items: [{ id: reports[48].id }] });
    });

    test('opens the page that holds reportId', async () => {
      const views = await Promise.all([23, 24].map((index) => getView(`reportId=${reports[index].id}`)));
      expect(views.map(({ page }) => page)).toEqual([1, 2]);
    });
  });
});
