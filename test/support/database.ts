import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { buildDatabaseUrl, queryCluster } from '@/dev/postgres';
import { createPool } from '@/server/platform/database';
import { migrateDatabase } from '@/server/platform/migrate';

export async function createDatabase(templateName = 'template0') {
  const name = `orrery_test_${randomBytes(6).toString('hex')}`;
  await queryCluster(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateName}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    async drop() {
      await queryCluster(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

export async function createMigratedDatabase() {
  const database = await createDatabase();
  const log = pino({ level: 'silent' });
  const pool = createPool(database.url, log);
  await migrateDatabase({ pool, log }).finally(() => pool.end());
  return database;
}
