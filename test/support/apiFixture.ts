import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabase } from './database';
import { startTestServer, type TestServer } from './server';

/** A Monday. Every API test starts at 09:00 UTC on this date, whatever the real date is. */
export const TODAY = '2027-03-01';

/** Gives the calling test file its own server and database. */
export function setUpServer(environmentOverrides = {}): TestServer {
  const server = {} as TestServer;
  let database;
  beforeAll(async () => {
    database = await createDatabase(inject('templateDatabaseName'));
    Object.assign(server, await startTestServer(database.url, environmentOverrides));
  });
  const resetClock = () => server.clock.setTime(`${TODAY}T09:00:00Z`);
  beforeAll(resetClock);
  beforeEach(resetClock);
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
