import { DatabaseError, escapeIdentifier } from 'pg';
import { migrateDatabase } from '@/server/platform/migrate';
import type { Services } from '@/server/platform/services';
import { seedDemoTenants } from './demo/seed';
import { buildDatabaseUrl, CLUSTER_URL, queryDatabase } from './postgres';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const DEFAULT_DATABASE_NAME = 'orrery_dev';
const UNKNOWN_DATABASE_CODE = '3D000';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The database that DATABASE_URL names, unless that is the cluster's maintenance database. */
export function getDevDatabaseUrl(): string {
  if (!URL.canParse(CLUSTER_URL))
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE');
  const isNamed = !['', MAINTENANCE_DATABASE_NAME].includes(getDatabaseName(CLUSTER_URL));
  return isNamed ? CLUSTER_URL : buildDatabaseUrl(DEFAULT_DATABASE_NAME);
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await queryDatabase(
      buildDatabaseUrl(MAINTENANCE_DATABASE_NAME),
      `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

function createConnectionError(databaseUrl: string, cause: NodeJS.ErrnoException): Error {
  return new Error(
    [
      // A host with several addresses fails with an AggregateError, which has only a code.
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${cause.message || cause.code}`,
      'Install and start PostgreSQL 15 or later, then name a role that may create databases and roles:',
      '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres npm run dev',
    ].join('\n'),
  );
}

/** Marks an empty database as a development database, and refuses any other that lacks the marker. */
async function claimDatabase({ pool, settings }: Services): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(`
    SELECT DISTINCT schemaname AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  if (rows.length === 0) {
    await pool.query(
      'CREATE SCHEMA orrery_dev CREATE TABLE completed_seeds (completed_at timestamptz NOT NULL)',
    );
  } else if (!rows.some(({ name }) => name === 'orrery_dev')) {
    throw new Error(
      `Database "${getDatabaseName(settings.DATABASE_URL)}" was not set up by npm run dev, so it was left unchanged.\n` +
        'Set DATABASE_URL to a new or empty database.',
    );
  }
}

/** Creates, migrates and seeds the database as needed. Existing data is kept unless `reset` is set. */
export async function prepareDevDatabase(services: Services, { reset = false } = {}): Promise<void> {
  const { pool, settings, clock } = services;
  await createDatabaseIfMissing(settings.DATABASE_URL).catch((cause: Error) => {
    throw createConnectionError(settings.DATABASE_URL, cause);
  });
  await claimDatabase(services);

  const needsSeed = reset || (await pool.query('SELECT FROM orrery_dev.completed_seeds')).rowCount === 0;
  if (needsSeed) {
    // This also discards the rows of an interrupted seed.
    await pool.query(`
      TRUNCATE orrery_dev.completed_seeds;
      DROP SCHEMA IF EXISTS public, graphile_worker CASCADE;
      CREATE SCHEMA public`);
  }
  await migrateDatabase(services);
  if (needsSeed) {
    await seedDemoTenants(services);
    await pool.query('INSERT INTO orrery_dev.completed_seeds VALUES ($1)', [clock()]);
  }
}
