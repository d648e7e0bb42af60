import map from 'lodash/map';
import { beforeEach, describe, expect, test } from 'vitest';
import { remindApproversJob } from '@/server/features/approvals/reminders';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();
let tenant, admin, createWorker;
beforeEach(async () => {
  tenant = await createTestTenant(server);
  ({ admin, createWorker } = tenant);
});

const searchNames = async (query) =>
  map(await admin.listAll(`/workers?q=${encodeURIComponent(query)}`, 2), 'firstName');
const listNames = async (filters) => map(await admin.listAll(`/admin/workers?${filters}`, 2), 'firstName');

describe('the worker search', () => {
  test.each([
    ['Émile', 'Lefèvre', ' lef  EMILE '],
    ['Søren', 'Weiß', 'soren weiss'],
    ['ليلى', 'حداد', 'حداد'],
    ['Anne-Marie', 'van der Berg', 'marie berg'],
    ['Seán', 'O’Neill', "o'nei"],
    ['Οδυσσέας', 'Παπαδόπουλος', 'ΟΔΥΣ'],
  ])('finds %s %s by "%s"', async (firstName, lastName, query) => {
    await createWorker('Match', { firstName, lastName });
    await createWorker('Other');
    expect(await searchNames(query)).toEqual([firstName]);
  });

  test.each(['nna', 'anna x', 'anna %', 'anna _', 'anna \\'])(
    'does not find Anna Example by "%s"',
    async (query) => {
      await createWorker('Anna');
      expect(await searchNames(query)).toEqual([]);
    },
  );

  test('lists each match once across pages, by the matching word', async () => {
    await createWorker('Annabel', { lastName: 'Annan' });
    await createWorker('Zoe', { lastName: 'Ann' });
    await createWorker('Anna');
    expect(await searchNames('ann')).toEqual(['Zoe', 'Anna', 'Annabel']);
  });

  test.each(['', 'a'])('for "%s" shows future hires, but no leaver or unplaced admin', async (query) => {
    await createWorker('Alma', { hireDate: '2027-09-01' });
    await createWorker('Axel', { exitDate: '2024-01-01' });
    expect(await searchNames(query)).toEqual(['Alma']);
  });

  test('finds a name that is too long for the search index', async () => {
    await createWorker('Anna', { lastName: `${'語'.repeat(190)} Annan` });
    expect(await searchNames('ann 語')).toEqual(['Anna']);
  });

  test('follows a change of name', async () => {
    const { id } = await createWorker('Anna');
    await admin.patch(`/workers/${id}`, { firstName: 'Berta' });
    expect([await searchNames('anna'), await searchNames('berta')]).toEqual([[], ['Berta']]);
  });

  test('hides a scheduled exit from a manager outside the scope', async () => {
    await createWorker('Anna', { exitDate: '2027-09-01' });
    const peer = await tenant.createUser('Pia', { role: 'manager' });
    expect(await peer.listAll('/workers?q=anna')).toMatchObject([{ exitDate: null }]);
  });
});

describe("the admin's worker list", () => {
  let manager;
  beforeEach(async () => {
    manager = await createWorker('Mona');
    const { id: orgUnitId } = await admin.post('/org-units', { name: 'North', parentId: manager.orgUnitId });
    await createWorker('Emil', { managerId: manager.id, orgUnitId, email: 'staff-17@north.example' });
    await createWorker('Leo', { managerId: manager.id, exitDate: '2024-01-01' });
  });

  test.each([
    ['', ['Ada', 'Emil', 'Leo', 'Mona']],
    ['status=inactive', ['Leo']],
    ['role=admin', ['Ada']],
    ['q=example&status=active', ['Emil', 'Mona']],
    ['q=Staff-17@', ['Emil']],
  ])('with "%s" holds %j', async (filters, expectedNames) => {
    expect(await listNames(filters)).toEqual(expectedNames);
  });

  test('filters by manager', async () => {
    expect(await listNames(`managerId=${manager.id}`)).toEqual(['Emil', 'Leo']);
  });

  test('a unit filter includes the units below, unless it is direct', async () => {
    expect(await listNames(`orgUnitId=${manager.orgUnitId}`)).toEqual(['Emil', 'Leo', 'Mona']);
    expect(await listNames(`orgUnitId=${manager.orgUnitId}&direct=true`)).toEqual(['Leo', 'Mona']);
  });
});

describe('set-up', () => {
  async function listDoneSteps() {
    const { steps } = await admin.get('/setup');
    return Object.keys(steps).filter((step) => steps[step]);
  }
  const createType = async () => (await admin.post('/time-off/types', { name: 'Vacation' })).id;

  test('no step is done in an empty tenant', async () => {
    expect(await listDoneSteps()).toEqual([]);
  });

  test('the steps follow what has been entered', async () => {
    await createWorker('Anna', { invite: true });
    expect(await listDoneSteps()).toEqual(['orgUnit', 'worker', 'invitation']);
  });

  test('each count equals the length of its list', async () => {
    await createWorker('Anna');
    await createWorker('Ben', { invite: true });
    await createWorker('Leo', { exitDate: '2024-01-01' });
    const { problemCounts } = await admin.get('/setup');
    expect(problemCounts).toMatchObject({ noManager: 2, noGrant: 2, noCompensation: 2 });
    for (const [problem, count] of Object.entries(problemCounts)) {
      expect(await listNames(`problem=${problem}`)).toHaveLength(count);
    }
  });

  test('the only worker at the top needs no manager', async () => {
    await createWorker('Anna');
    expect(await listNames('problem=noManager')).toEqual([]);
  });

  test('the head of a top-level unit needs no manager', async () => {
    const head = await createWorker('Anna');
    await createWorker('Ben');
    await admin.patch(`/org-units/${head.orgUnitId}`, { headWorkerId: head.id });
    expect(await listNames('problem=noManager')).toEqual(['Ben']);
  });

  test('a grant is missing only for those who work this year and have none for it', async () => {
    const typeId = await createType();
    await createWorker('Anna', { grants: [{ typeId, year: 2026, hours: 40 }] });
    await createWorker('Ben', { grants: [{ typeId, year: 2027, hours: 0 }] });
    await createWorker('Cora', { hireDate: '2028-01-03' });
    expect(await listNames('problem=noGrant')).toEqual(['Anna']);
  });

  test('an approval counts as left waiting once its approver has been reminded', async () => {
    const typeId = await createType();
    const employee = await tenant.createUser('Emil', { grants: [{ typeId, year: 2027, hours: 40 }] });
    await employee.post('/time-off/requests', { typeId, startDate: '2027-06-07', endDate: '2027-06-07' });
    expect(await listNames('problem=approvalWaiting')).toEqual([]);
    server.clock.advanceTime({ days: 8 });
    await remindApproversJob.run(server.services);
    expect(await listNames('problem=approvalWaiting')).toEqual(['Emil']);
  });
});
