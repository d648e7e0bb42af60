import type { TestServer } from './server';

/** Returns a tenant's rows as JSON, by the name of every table that has a `tenant_id`. */
export async function readTenantTables({ services: { pool } }: TestServer, tenantId: string) {
  const { rows: tables } = await pool.query(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'tenant_id'",
  );
  const columns = tables.map(
    ({ table_name: name }) =>
      `(SELECT coalesce(json_agg(${name}), '[]') FROM ${name} WHERE tenant_id = $1) AS ${name}`,
  );
  const { rows } = await pool.query(`SELECT ${columns.join(', ')}`, [tenantId]);
  return rows[0];
}
