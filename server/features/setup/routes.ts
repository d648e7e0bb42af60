import sql, { join, raw, type Sql } from 'sql-template-tag';
import mapValues from 'lodash/mapValues';
import { setupRoutes, type SetupStatus, type SetupStep } from '@/domain/api/setup';
import type { ViewerContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { buildProblemConditions } from './problems';

function buildStepConditions({ tenantId, viewer }: ViewerContext): Record<SetupStep, Sql> {
  const hasRow = (table: string, condition = sql`true`): Sql =>
    sql`EXISTS (SELECT FROM ${raw(table)} WHERE tenant_id = ${tenantId} AND ${condition})`;
  return {
    orgUnit: hasRow('org_units', sql`NOT archived`),
    worker: hasRow('workers', sql`id <> ${viewer.id}`),
    ownPlacement: sql`${viewer.orgUnitId !== null}::boolean`,
    compensation: hasRow('compensation_records'),
    timeOffType: hasRow('time_off_types'),
    grant: hasRow('time_off_grants'),
    invitation: hasRow(
      'accounts',
      sql`worker_id <> ${viewer.id} AND coalesce(invited_at, last_sign_in_at) IS NOT NULL`,
    ),
  };
}

function selectNamedValues(values: Record<string, Sql>): Sql {
  return sql`SELECT ${join(Object.entries(values).map(([name, value]) => sql`(${value}) AS "${raw(name)}"`))}`;
}

export const setupEndpoints: Endpoint[] = [
  defineEndpoint(setupRoutes.getSetupStatus, async (context) => {
    const { db, tenantId } = context;
    const countQueries = mapValues(
      buildProblemConditions(context),
      (condition) =>
        sql`SELECT count(*) FROM workers worker WHERE worker.tenant_id = ${tenantId} AND ${condition}`,
    );
    const [steps, problemCounts] = await Promise.all([
      db.queryRow<SetupStatus['steps']>(selectNamedValues(buildStepConditions(context))),
      db.queryRow<SetupStatus['problemCounts']>(selectNamedValues(countQueries), 'scan'),
    ]);
    return { steps, problemCounts };
  }),
];
