import sql from 'sql-template-tag';
import type { TenantContext } from './context';

const MIN_BULK_ROW_COUNT = 1000;

/**
 * Call it after a bulk insert. Until autovacuum analyzes the table, connections would keep the plans that they
 * made while the table was nearly empty, which read all of a tenant's rows for each lookup.
 */
export async function refreshStatistics(
  { db }: TenantContext,
  tableName: string,
  insertedCount: number,
): Promise<void> {
  if (insertedCount >= MIN_BULK_ROW_COUNT) await db.execute(sql`SELECT refresh_statistics(${tableName})`);
}
