import { Client, type QueryResultRow } from 'pg';

/** The PostgreSQL cluster in which development, tests and benchmarks create their own databases. */
export const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(CLUSTER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one query on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function queryCluster<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
  return queryDatabase<Row>(CLUSTER_URL, text, values);
}
