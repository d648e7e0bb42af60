import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { buildRating } from '@/test/support/records';
import { createTestTeam } from '@/test/support/tenant';

const server = setUpServer();
let team, admin, path;

beforeEach(async () => {
  team = await createTestTeam(server);
  admin = team.admin;
  path = `/workers/${team.employee.id}/ratings`;
});

const addRating = (period) => admin.post(path, buildRating(period));

async function listValidity() {
  const { rows } = await server.services.pool.query(
    'SELECT year, valid_to_year FROM talent_ratings WHERE worker_id = $1 ORDER BY 1',
    [team.employee.id],
  );
  return rows.map((row) => `${row.year}-${row.valid_to_year}`);
}

test('a rating names the admin who saved it', async () => {
  expect(await addRating('2026')).toMatchObject({
    period: '2026',
    ratedBy: admin.id,
    ratedByName: 'Ada Admin',
  });
});

test('a second rating for a year is refused', async () => {
  await addRating('2026');
  expect((await admin.send('POST', path, buildRating('2026'))).body.code).toBe('duplicate_period');
});

test("a rating cannot move to another rating's year", async () => {
  await addRating('2026');
  const { id } = await addRating('2025');
  expect((await admin.send('PATCH', `/ratings/${id}`, { period: '2026' })).body.code).toBe(
    'duplicate_period',
  );
});

test('a repeated create returns the first rating', async () => {
  const input = buildRating('2026', { id: randomUUID() });
  expect(await admin.post(path, input)).toEqual(await admin.post(path, input));
});

test('ratings entered out of order are each valid until the next', async () => {
  for (const period of ['2026', '2022', '2024']) await addRating(period);
  expect(await listValidity()).toEqual(['2022-2024', '2024-2026', '2026-9999']);
});

test('moving a rating past another reorders their validity', async () => {
  const { id } = await addRating('2022');
  await addRating('2024');
  await admin.patch(`/ratings/${id}`, { period: '2026' });
  expect(await listValidity()).toEqual(['2024-2026', '2026-9999']);
});

test('deleting a rating extends the one before it', async () => {
  await addRating('2022');
  await admin.delete(`/ratings/${(await addRating('2024')).id}`);
  expect(await listValidity()).toEqual(['2022-9999']);
});

test('ratings are read only by those who oversee the worker', async () => {
  const viewers = [admin, team.director, team.manager, team.employee];
  const replies = await Promise.all(
    viewers.map((viewer) => viewer.send('GET', `/workers/${team.manager.id}/ratings`)),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 403, 403]);
});

test('an admin who rates themselves alerts the other admins', async () => {
  const otherAdmin = await team.createUser('Olga', { role: 'admin' });
  await otherAdmin.post(`/workers/${otherAdmin.id}/ratings`, buildRating());
  expect(await admin.listAll('/inbox?category=alert')).toHaveLength(1);
});

test.each([
  ['', ['Emil 2026', 'Emil 2025', 'Mona 2026']],
  ['period=2026', ['Emil 2026', 'Mona 2026']],
  ['q=mona', ['Mona 2026']],
])('the tenant-wide list pages through the ratings matching %j', async (filter, expected) => {
  await admin.post(`/workers/${team.manager.id}/ratings`, buildRating('2026'));
  for (const period of ['2025', '2026']) await addRating(period);
  const ratings = await admin.listAll(`/ratings?${filter}`, 1);
  expect(ratings.map((rating) => `${rating.worker.firstName} ${rating.period}`)).toEqual(expected);
});
