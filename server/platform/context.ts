import sql from 'sql-template-tag';
import type { Role } from '@/domain/rules/permissions';
import { runInTransaction, type Transaction } from './database';
import { NotFoundError } from './errors';
import type { Services } from './services';
import type { Settings } from './settings';
import { getToday } from './today';

/** One transaction in one tenant. Features read the time from here, never from `Date` or SQL's `now()`. */
export interface TenantContext {
  db: Transaction;
  settings: Settings;
  tenantId: string;
  timeZone: string;
  now: Date;
  /** The date in the tenant's time zone. */
  today: string;
  /** The worker named in audit entries. Null for the operator and for jobs. */
  actorId: string | null;
}

export interface Viewer {
  id: string;
  sessionId: string;
  role: Role;
  fullName: string;
  managerId: string | null;
  orgUnitId: string | null;
  path: string;
}

/** Columns of `tenants`, as they were when the request began. */
export interface TenantState {
  dataVersion: number;
  factsStartDate: string;
}

export interface ViewerContext extends TenantContext {
  viewer: Viewer;
  /** Resolves with the session lookup, which the first statements do not wait for. */
  tenantState: Promise<TenantState>;
}

export function buildTenantContext(
  { settings, clock }: Services,
  db: Transaction,
  tenantId: string,
  timeZone: string,
): TenantContext {
  const now = clock();
  return { db, settings, tenantId, timeZone, now, today: getToday(now, timeZone), actorId: null };
}

/** Opens a tenant's transaction for code that has no viewer: public routes, jobs and commands. */
export function runInTenant<Result>(
  services: Services,
  tenantId: string,
  work: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(services.pool, { tenantId }, async (db) => {
    const tenant = await db.queryOptionalRow<{ timeZone: string }>(
      sql`SELECT time_zone FROM tenants WHERE id = ${tenantId}`,
    );
    if (!tenant) throw new NotFoundError();
    return work(buildTenantContext(services, db, tenantId, tenant.timeZone));
  });
}

/** For a job or token that can outlive its tenant or worker: resolves to undefined when either is gone. */
export async function runInTenantIfExists<Result>(
  services: Services,
  tenantId: string,
  work: (context: TenantContext) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await runInTenant(services, tenantId, work);
  } catch (error) {
    if (error instanceof NotFoundError) return undefined;
    throw error;
  }
}

/** Runs a scheduled job's `work` in each tenant. A failure is logged, and blocks none of the other tenants. */
export async function runInEachTenant(
  services: Services,
  tenants: { id: string }[],
  work: (context: TenantContext) => Promise<void>,
): Promise<void> {
  for (const { id } of tenants) {
    await runInTenant(services, id, work).catch((error: unknown) =>
      services.log.error({ tenantId: id, error }, 'scheduled job failed in a tenant'),
    );
  }
}
