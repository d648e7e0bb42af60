import { expect, test } from 'vitest';
import { setUpServer } from '@/test/support/apiFixture';
import { createTestTenant } from '@/test/support/tenant';

const server = setUpServer();

const CITY_DAY = { date: '2027-01-25', name: 'City Day', location: 'São Paulo' };

test("a worker gets the tenant's holidays and those of their location, however it is typed", async () => {
  const { admin, createUser } = await createTestTenant(server);
  const worker = await createUser('Bia', { location: ' sao-PAULO' });
  await admin.post('/holidays', CITY_DAY);
  await admin.post('/holidays', { date: '2027-01-01', name: 'New Year', location: ' ' });
  await admin.post('/holidays', { date: '2027-05-17', name: 'Constitution Day', location: 'Oslo' });
  await admin.post('/holidays', { date: '2028-01-01', name: 'New Year' });
  expect(await worker.listAll('/holidays?from=2027-01-01&to=2027-12-31', 1)).toMatchObject([
    { name: 'New Year', location: null },
    CITY_DAY,
  ]);
});

test('only admins list the holidays of every location', async () => {
  const { admin, createUser } = await createTestTenant(server);
  const worker = await createUser('Bia');
  await admin.post('/holidays', CITY_DAY);
  expect(await admin.listAll('/holidays?allLocations=true')).toMatchObject([CITY_DAY]);
  expect((await worker.send('GET', '/holidays?allLocations=true')).status).toBe(403);
});

test('a duplicate holiday is refused', async () => {
  const { admin } = await createTestTenant(server);
  await admin.post('/holidays', CITY_DAY);
  expect((await admin.send('POST', '/holidays', { ...CITY_DAY, location: 'sao paulo' })).body.code).toBe(
    'duplicate_holiday',
  );
});

test('clearing the location extends a holiday to the whole tenant', async () => {
  const { admin } = await createTestTenant(server);
  const { id } = await admin.post('/holidays', CITY_DAY);
  await admin.patch(`/holidays/${id}`, { location: null });
  expect(await admin.listAll('/holidays')).toEqual([{ ...CITY_DAY, id, location: null, version: 2 }]);
});

test('a deleted holiday is no longer listed', async () => {
  const { admin } = await createTestTenant(server);
  const { id } = await admin.post('/holidays', CITY_DAY);
  await admin.delete(`/holidays/${id}`);
  expect(await admin.listAll('/holidays?allLocations=true')).toEqual([]);
});

test.each(['city', 'sao paulo'])('the search for "%s" matches a name or location', async (searchText) => {
  const { admin } = await createTestTenant(server);
  await admin.post('/holidays', CITY_DAY);
  await admin.post('/holidays', { date: '2027-01-01', name: 'New Year' });
  expect(await admin.listAll(`/holidays?allLocations=true&q=${searchText}`)).toMatchObject([CITY_DAY]);
});
