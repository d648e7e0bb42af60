import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer, TODAY } from '@/test/support/apiFixture';
import { expectRefusal } from '@/test/support/refusals';
import { createTestTenant } from '@/test/support/tenant';

const HIRE_DATE = '2020-01-06';

const server = setUpServer();
let tenant, admin, worker, path;
beforeEach(async () => {
  tenant = await createTestTenant(server);
  admin = tenant.admin;
  worker = await tenant.createWorker('Ann', { hireDate: HIRE_DATE, jobLevel: 3 });
  path = `/workers/${worker.id}`;
});

/** Returns `[startDate, endDate, jobLevel]` of each job period, oldest first. */
async function listPeriods(workerPath = path) {
  const periods = await admin.listAll(`${workerPath}/job-history`, 2);
  return periods.reverse().map(({ startDate, endDate, jobLevel }) => [startDate, endDate, jobLevel]);
}

describe('a job change', () => {
  test('is dated from today', async () => {
    await admin.patch(path, { jobLevel: 4 });
    expect(await listPeriods()).toEqual([
      [HIRE_DATE, TODAY, 3],
      [TODAY, null, 4],
    ]);
  });

  test('marked as a correction rewrites the current period', async () => {
    await admin.patch(path, { jobLevel: 4, correction: true });
    expect(await listPeriods()).toEqual([[HIRE_DATE, null, 4]]);
  });

  test('replaces an earlier change of the same day', async () => {
    await admin.patch(path, { jobLevel: 4 });
    await admin.patch(path, { jobLevel: 5 });
    expect(await listPeriods()).toEqual([
      [HIRE_DATE, TODAY, 3],
      [TODAY, null, 5],
    ]);
  });

  test('that is undone on the same day leaves one period', async () => {
    await admin.patch(path, { jobLevel: 4 });
    await admin.patch(path, { jobLevel: 3 });
    expect(await listPeriods()).toEqual([[HIRE_DATE, null, 3]]);
  });

  test('of a future hire applies from the hire date', async () => {
    await admin.patch(path, { hireDate: '2027-06-01' });
    await admin.patch(path, { jobLevel: 4 });
    expect(await listPeriods()).toEqual([['2027-06-01', null, 4]]);
  });

  test('keeps a scheduled exit', async () => {
    await admin.post(`${path}/deactivation`, { exitDate: '2027-06-01' });
    await admin.patch(path, { jobLevel: 4 });
    expect(await listPeriods()).toEqual([
      [HIRE_DATE, TODAY, 3],
      [TODAY, '2027-06-01', 4],
    ]);
  });

  test.each([
    [false, 3],
    [true, 4],
  ])('of a leaver with correction=%s gives the past level %i', async (correction, expectedLevel) => {
    await admin.post(`${path}/deactivation`, { exitDate: '2024-01-01' });
    await admin.patch(path, { jobLevel: 4, correction });
    expect(await listPeriods()).toEqual([[HIRE_DATE, '2024-01-01', expectedLevel]]);
  });
});

describe('after a job change', () => {
  beforeEach(async () => {
    await admin.patch(path, { jobLevel: 4 });
  });

  test('a backdated exit ends the job that was held on that date', async () => {
    await admin.post(`${path}/deactivation`, { exitDate: '2027-02-15' });
    expect(await listPeriods()).toEqual([[HIRE_DATE, '2027-02-15', 3]]);
  });

  test('a postponed hire starts with the latest job', async () => {
    await admin.patch(path, { hireDate: '2027-04-01' });
    expect(await listPeriods()).toEqual([['2027-04-01', null, 4]]);
  });

  test.each([
    ['exitDate', '2021-03-01', null],
    ['hireDate', '2030-01-06', HIRE_DATE],
  ])('a mistyped %s loses no history', async (field, mistypedDate, originalDate) => {
    await admin.patch(path, { [field]: mistypedDate });
    await admin.patch(path, { [field]: originalDate });
    expect(await listPeriods()).toEqual([
      [HIRE_DATE, TODAY, 3],
      [TODAY, null, 4],
    ]);
  });
});

test('placing the first admin starts their history at their hire date', async () => {
  await admin.patch(`/workers/${admin.id}`, { orgUnitId: worker.orgUnitId, hireDate: '2015-05-04' });
  expect(await listPeriods(`/workers/${admin.id}`)).toEqual([['2015-05-04', null, 1]]);
});

describe('a rehire', () => {
  beforeEach(async () => {
    await admin.post(`${path}/deactivation`, { exitDate: '2026-06-15' });
  });
  const sendRehire = (fields = {}) =>
    admin.send('POST', `${path}/rehire`, { hireDate: '2027-02-01', ...fields });

  test('is counted in both employments and not between them', async () => {
    await sendRehire();
    const panels = await Promise.all(
      ['2026-05', '2026-12', '2027-02'].map((period) => admin.get(`/analytics/workforce?period=${period}`)),
    );
    expect(panels.map(({ headcount }) => headcount)).toEqual([1, 0, 1]);
  });

  test('can start on the exit date, in another job', async () => {
    await sendRehire({ hireDate: '2026-06-15', jobLevel: 5 });
    expect(await listPeriods()).toEqual([
      [HIRE_DATE, '2026-06-15', 3],
      ['2026-06-15', null, 5],
    ]);
  });

  test('cannot start before the exit', async () => {
    await expectRefusal(sendRehire({ hireDate: '2026-06-14' }), 'hire_before_exit', 'hireDate');
  });

  test('cannot be edited into the earlier employment', async () => {
    await sendRehire();
    await expectRefusal(
      admin.send('PATCH', path, { hireDate: '2026-06-14' }),
      'hire_before_exit',
      'hireDate',
    );
  });

  test('is refused for an active worker', async () => {
    await sendRehire();
    await expectRefusal(sendRehire(), 'still_active');
  });

  test('asks for a unit when the earlier one was deleted', async () => {
    await admin.delete(`/org-units/${worker.orgUnitId}`);
    await expectRefusal(sendRehire(), 'unknown_org_unit', 'orgUnitId');
  });

  test('reports to the nearest manager who has not left', async () => {
    const director = await tenant.createWorker('Dora');
    const leaver = await tenant.createWorker('Leo', { managerId: director.id, exitDate: '2026-09-01' });
    await admin.patch(path, { managerId: leaver.id });
    expect((await sendRehire()).body.managerId).toBe(director.id);
  });
});
