import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createJobLogger } from './jobs';
import type { Services } from './services';

// The same relative path holds from platform/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');

/** Returns the names of the migrations that it applied. Concurrent callers run one after another. */
export async function migrateDatabase({ pool, log }: Pick<Services, 'pool' | 'log'>): Promise<string[]> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtextextended('orrery.migrate', 0))");
    await runMigrations({ pgPool: pool, logger: createJobLogger(log) });
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    return applied.map(({ name }) => name);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
