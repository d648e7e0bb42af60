import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { DatabaseError, type Pool, type PoolClient } from 'pg';
import { createJobLogger } from './jobs';
import { CREATE_REQUEST_ROLE, GRANT_REQUEST_PRIVILEGES } from './requestRole';
import type { Services } from './services';

// The same relative path holds from platform/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');

function connectToDatabase(pool: Pool): Promise<PoolClient> {
  return pool.connect().catch((error: NodeJS.ErrnoException) => {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
}

async function isMigrated(client: PoolClient): Promise<boolean> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  try {
    // A restored database has its migrations but may lack the request role or its grants.
    await client.query('SET ROLE orrery_request; SELECT FROM tenants LIMIT 0; RESET ROLE');
    const { rows } = await client.query<{ name: string }>('SELECT name FROM schema_migrations');
    return fileNames.every((fileName) => rows.some(({ name }) => name === path.parse(fileName).name));
  } catch (error) {
    if (error instanceof DatabaseError) return false;
    throw error;
  }
}

/** Accepts a database with newer migrations, so that an old server can restart during a rolling upgrade. */
export async function assertDatabaseReady(pool: Pool): Promise<void> {
  const client = await connectToDatabase(pool);
  if (!(await isMigrated(client).finally(() => client.release(true)))) {
    throw new Error('The database at DATABASE_URL is not up to date. Run: npm run -s cli -- migrate');
  }
}

/** Returns the names of the migrations that it applied. Concurrent callers run one after another. */
export async function migrateDatabase({ pool, log }: Pick<Services, 'pool' | 'log'>): Promise<string[]> {
  const client = await connectToDatabase(pool);
  try {
    await client.query("SELECT pg_advisory_lock(hashtextextended('orrery.migrate', 0))");
    await client.query(CREATE_REQUEST_ROLE);
    await runMigrations({ pgPool: pool, logger: createJobLogger(log) });
    const appliedMigrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    await client.query(GRANT_REQUEST_PRIVILEGES);
    return appliedMigrations.map(({ name }) => name);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
