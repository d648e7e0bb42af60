import { expect, test } from 'vitest';
import { addRating, listFirstNames } from '@/test/support/analytics';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTeam } from '@/test/support/tenant';

const server = setUpServer();

test('the top right cell counts and lists both workers rated (3, 3)', async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  for (const worker of [manager, employee]) await addRating(admin, worker, '2026', [3, 3]);
  expect((await admin.get('/analytics/talent')).cells).toContainEqual({
    performance: 3,
    potential: 3,
    count: 2,
  });
  expect(await listFirstNames(admin, '/analytics/talent/workers?performance=3&potential=3')).toEqual([
    'Emil',
    'Mona',
  ]);
});

test("the grid uses the latest rating up to the period's year", async () => {
  const { admin, manager, employee } = await createTestTeam(server);
  await addRating(admin, employee, '2024', [1, 2]);
  await addRating(admin, employee, '2026', [3, 3]);
  const getRatingYear = async (period: string) =>
    (await manager.get(`/analytics/talent?period=${period}`)).latestRatingYear;
  expect(await Promise.all(['2023', '2025', '2026-01-01'].map(getRatingYear))).toEqual([null, 2024, 2026]);
});

test.each([
  ['up', [2, 2], [3, 2]],
  ['down', [2, 2], [2, 1]],
  ['sideways', [2, 2], [3, 1]],
  ['unchanged', [2, 2], [2, 2]],
  ['unchanged', [2, 2], null],
  ['newlyRated', null, [2, 2]],
])('the movement is %s from %j to %j', async (movement, previousScores, scores) => {
  const { admin, employee } = await createTestTeam(server);
  if (previousScores) await addRating(admin, employee, '2026', previousScores);
  if (scores) await addRating(admin, employee, '2027', scores);
  expect(await listFirstNames(admin, `/analytics/talent/workers?movement=${movement}`)).toEqual(['Emil']);
});
