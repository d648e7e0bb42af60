import map from 'lodash/map';
import { expect, test } from 'vitest';
import { addPay, addRating, approveRequest, listFirstNames, requestTimeOff } from '@/test/support/analytics';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam } from '@/test/support/tenant';

const server = setUpServer();

async function loadReportBand(manager, lens: string) {
  const { nodes } = await manager.get(`/lenses/${lens}?centerId=${manager.id}`);
  return nodes[0].bands.find(({ count }) => count > 0)?.band;
}

test.each([
  [44_749, 'lowRatio'],
  [44_750, 'middleRatio'],
  [55_249, 'middleRatio'],
  [55_250, 'highRatio'],
])(
  'a salary of %d with a midpoint of 50,000 is in the band of its rounded ratio',
  async (salary, expected) => {
    const { admin, manager, employee } = await createTestTeam(server);
    await addPay(admin, employee, salary);
    expect(await loadReportBand(manager, 'pay')).toBe(expected);
  },
);

test('a legend row lists the workers below the center, without the center', async () => {
  const { admin, director, manager, employee } = await createTestTeam(server);
  await addPay(admin, director, 40_000);
  await addPay(admin, manager, 41_000);
  await addPay(admin, employee, 42_000);
  expect(await listFirstNames(admin, `/lenses/pay/workers?centerId=${director.id}&band=lowRatio`, 1)).toEqual(
    ['Mona', 'Emil'],
  );
});

test("a node's report bands count its direct reports only", async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  await addPay(admin, manager, 60_000);
  await addPay(admin, employee, 40_000);
  const [directorNode] = (await admin.get('/lenses/pay')).nodes;
  expect(directorNode.reportBands.filter(({ count }) => count > 0)).toEqual([
    { band: 'highRatio', count: 1 },
  ]);
});

test('the workers without a pay record are listed by name, across pages', async () => {
  const { admin } = await createTestTeam(server);
  expect(await listFirstNames(admin, '/lenses/pay/workers?band=noRecord', 1)).toEqual([
    'Dora',
    'Emil',
    'Mona',
  ]);
});

test('a worker who has not started is in no band', async () => {
  const { manager, createWorker } = await createTestTeam(server);
  await createWorker('Abel', { managerId: manager.id, hireDate: '2027-04-01' });
  expect(await loadReportBand(manager, 'talent')).toBeUndefined();
});

test("a lens has the nodes of the swirl's page, and a legend for all pages", async () => {
  const { manager, createWorker } = await createTestTeam(server);
  for (let index = 0; index < 25; index++) await createWorker(`Report${index}`, { managerId: manager.id });
  for (const page of [1, 2, 3]) {
    const query = `centerId=${manager.id}&page=${page}`;
    const [swirl, lens] = await Promise.all([
      manager.get(`/swirl?${query}`),
      manager.get(`/lenses/talent?${query}`),
    ]);
    expect(map(lens.nodes, 'workerId')).toEqual(map(swirl.items, 'id'));
    expect(lens.legend).toContainEqual({ band: 'unrated', count: 26 });
  }
});

test('the Away lens follows a request at once', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  expect(await loadReportBand(manager, 'away')).toBe('present');
  const request = await requestTimeOff(admin, employee, '2027-03-05', '2027-03-09');
  expect(await loadReportBand(manager, 'away')).toBe('pending');
  await approveRequest(manager, request);
  expect(await manager.listAll(`/lenses/away/workers?centerId=${manager.id}&band=away`)).toMatchObject([
    { firstName: 'Emil', absences: [{ startDate: '2027-03-05', endDate: '2027-03-09', status: 'approved' }] },
  ]);
});

test('the Away lens follows an approval at once', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  const request = await requestTimeOff(admin, employee, '2027-03-05', '2027-03-09');
  await loadReportBand(manager, 'away');
  await approveRequest(manager, request);
  expect(await loadReportBand(manager, 'away')).toBe('away');
});

test('time off that starts on Saturday is not in this week', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  await approveRequest(manager, await requestTimeOff(admin, employee, '2027-03-06', '2027-03-09'));
  expect(await loadReportBand(manager, 'away')).toBe('present');
});

test('a manager gets nothing for a ring outside their scope, their own ring included', async () => {
  const { director, manager } = await createTestTeam(server);
  for (const query of ['', `centerId=${director.id}`]) {
    expect(await manager.get(`/lenses/pay?${query}`)).toEqual({
      legend: null,
      medianCompaRatio: null,
      nodes: [],
    });
    expect((await manager.send('GET', `/lenses/pay/workers?band=lowRatio&${query}`)).status).toBe(403);
  }
});

test("no reply to a manager depends on their own or an outsider's pay, rating or time off", async () => {
  const { admin, director, manager, employee, createUser } = await createTestTeam(server);
  const peer = await createUser('Pia', { managerId: director.id });
  const peerReport = await createUser('Rui', { managerId: peer.id });
  await addPay(admin, employee, 50_000);
  const paths = ['', ...[director, manager, peer].map(({ id }) => `centerId=${id}`)].flatMap((center) =>
    [
      '/lenses/pay?',
      '/lenses/talent?',
      '/lenses/away?',
      '/lenses/pay/workers?band=lowRatio&',
      '/analytics/compensation/branches?',
      '/analytics/compensation/branches?noRecord=true&',
      '/analytics/talent/branches?performance=3&',
      '/attention?',
    ].map((path) => path + center),
  );
  const loadReplies = () =>
    Promise.all(paths.map(async (path) => [path, (await manager.send('GET', path)).body]));
  const repliesBefore = await loadReplies();

  for (const worker of [director, manager, peer, peerReport]) {
    await addPay(admin, worker, 30_000);
    await addRating(admin, worker, '2026', [3, 3]);
    await requestTimeOff(admin, worker, '2027-03-03');
  }
  expect(await loadReplies()).toEqual(repliesBefore);
});
