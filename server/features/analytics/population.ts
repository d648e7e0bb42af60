// The one definition of who is counted. Every figure, list, halo and attention rule selects from it.
import omit from 'lodash/omit';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { PanelHeader } from '@/domain/api/analytics';
import type { ListFilters } from '@/domain/api/analyticsFilters';
import { getPeriodEnd } from '@/domain/rules/periods';
import { isBelowPath, isOverseenBy } from '@/server/features/workers/conditions';
import { coversDate } from '@/server/features/workers/jobHistory';
import type { Viewer, ViewerContext } from '@/server/platform/context';
import { chooseAccessPath, PLAN_MODES, type AccessPath } from './accessPath';
import { loadCached } from './cache';
import { mapFactColumns } from './facts';
import { loadOrgUnitPath, selectOrgUnitIds } from './orgUnitFilter';

/** The job periods of the workers whom the viewer oversees today, within optional limits. */
export interface Population {
  context: ViewerContext;
  periodEnd: string;
  /** The filtered unit, after its ancestors. */
  orgUnitPath: PanelHeader['orgUnitPath'];
  /** Selects the ids of the units that count. */
  orgUnitIds?: Sql;
  jobLevel?: number;
  /** Only the workers below this path count. */
  teamPath?: string;
  accessPath: AccessPath;
  /** Reads the period end from `worker_facts`, which must cover it. */
  usesFacts: boolean;
}

/** The rows behind one figure. Its SQL refers to `job`, `worker` and the aliases of `records`. */
export interface Selection {
  population: Population;
  /** Queries by alias, each with at most one row per `worker_id`. They are outer joined, unless facts hold them. */
  records?: Record<string, Sql>;
  condition: Sql;
  /** Only the job periods that cover the period end count. */
  isAtPeriodEnd?: boolean;
}

/** `IS TRUE` keeps the subquery a hash table that is built once, where a bare `IN` becomes a join. */
export function isAmong(value: Sql, subquery: Sql): Sql {
  return sql`(${value} IN (${subquery})) IS TRUE`;
}

/** Joins conditions with AND, skipping those of absent filters. */
export function joinConditions(conditions: (Sql | false | undefined)[]): Sql {
  return join(
    [sql`true`, ...conditions.flatMap((condition) => (condition ? sql`(${condition})` : []))],
    ' AND ',
  );
}

function isInScope(viewer: Viewer, teamPath: string | undefined): Sql {
  return joinConditions([
    isOverseenBy('worker', viewer),
    teamPath !== undefined && isBelowPath('worker', teamPath),
  ]);
}

export async function definePopulation(
  context: ViewerContext,
  { period, orgUnit, direct, jobLevel, teamPath }: ListFilters & { teamPath?: string } = {},
): Promise<Population> {
  const { tenantId, viewer, today } = context;
  const orgUnitIds = selectOrgUnitIds(tenantId, { orgUnit, direct });
  const scopePath = teamPath ?? (viewer.role === 'admin' ? undefined : viewer.path);
  const resolved = await loadCached(context, ['population', orgUnit, direct, teamPath], async () => ({
    orgUnitPath: await loadOrgUnitPath(context, orgUnit),
    accessPath: await chooseAccessPath(context, scopePath, orgUnitIds),
  }));
  const periodEnd = period ? getPeriodEnd(period) : today;
  const usesFacts = periodEnd >= (await context.tenantState).factsStartDate;
  return { ...resolved, context, periodEnd, orgUnitIds, jobLevel, teamPath, usesFacts };
}

export function buildPanelHeader({ context, periodEnd, orgUnitPath }: Population): PanelHeader {
  return { periodEnd, projected: periodEnd > context.today, orgUnitPath };
}

/** The workers employed at the period end who meet `condition`. */
export function selectEmployed(
  population: Population,
  records?: Selection['records'],
  condition: Sql = sql`true`,
): Selection {
  return { population, records, condition, isAtPeriodEnd: true };
}

// OFFSET 0 stops the planner from flattening a lateral subquery, which makes it one lookup per row.
function joinTables({ population, records = {}, isAtPeriodEnd }: Selection): Sql {
  const { accessPath, context, usesFacts, periodEnd } = population;
  const jobs = sql`SELECT * FROM job_periods WHERE tenant_id = ${context.tenantId}`;
  const workers = sql`SELECT * FROM workers WHERE tenant_id = ${context.tenantId}`;
  const workerLookup = sql`CROSS JOIN LATERAL (${workers} AND id = job.worker_id OFFSET 0) worker`;
  const joinRecords = (queries: Record<string, Sql>): Sql[] =>
    Object.entries(queries).map(
      ([alias, query]) => sql`LEFT JOIN LATERAL (
        SELECT * FROM (${query}) record WHERE record.worker_id = job.worker_id
        ${accessPath === 'scan' ? empty : sql`OFFSET 0`}
      ) ${raw(alias)} ON true`,
    );
  const addRecords = (tables: Sql, queries = records): Sql => join([tables, ...joinRecords(queries)], ' ');

  if (usesFacts && isAtPeriodEnd) {
    const factColumns = mapFactColumns(periodEnd);
    const aliases = Object.entries(factColumns).map(
      ([alias, columns]) => sql`CROSS JOIN LATERAL (SELECT ${columns}) ${raw(alias)}`,
    );
    return addRecords(
      sql`(SELECT * FROM worker_facts WHERE tenant_id = ${context.tenantId}) fact ${join(aliases, ' ')}`,
      omit(records, Object.keys(factColumns)),
    );
  }
  switch (accessPath) {
    case 'scan':
      // The planner drops this outer join from a statement that does not refer to `worker`.
      return addRecords(sql`(${jobs}) job LEFT JOIN (${workers}) worker ON worker.id = job.worker_id`);
    case 'fromWorkers':
    case 'inNameOrder':
      return addRecords(
        sql`(${workers}) worker CROSS JOIN LATERAL (${jobs} AND worker_id = worker.id OFFSET 0) job`,
      );
    case 'fromOrgUnits':
    case 'fromJobs':
      return addRecords(sql`(${jobs}) job ${workerLookup}`);
    case 'inPayOrder': {
      const { pay, ...otherRecords } = records;
      const jobLookup = sql`CROSS JOIN LATERAL (${jobs} AND worker_id = pay.worker_id OFFSET 0) job`;
      return addRecords(sql`(${pay}) pay ${jobLookup} ${workerLookup}`, otherRecords);
    }
  }
}

/** The FROM and WHERE clauses of a selection. Run the statement with `queryPopulation`. */
export function buildFromClause(selection: Selection): Sql {
  const { context, accessPath, orgUnitIds, jobLevel, teamPath, periodEnd } = selection.population;
  const orgUnitCondition =
    orgUnitIds &&
    (accessPath === 'fromOrgUnits'
      ? sql`job.org_unit_id = ANY(ARRAY(${orgUnitIds}))`
      : isAmong(sql`job.org_unit_id`, orgUnitIds));
  return sql`
    FROM ${joinTables(selection)}
    WHERE ${joinConditions([
      isInScope(context.viewer, teamPath),
      orgUnitCondition,
      jobLevel !== undefined && sql`job.job_level = ${jobLevel}`,
      selection.isAtPeriodEnd && coversDate('job', periodEnd),
      selection.condition,
    ])}`;
}

/** Runs a statement with the planner settings that the population's access path needs. */
export function queryPopulation<Row>({ context, accessPath }: Population, statement: Sql): Promise<Row[]> {
  return context.db.queryRows<Row>(statement, PLAN_MODES[accessPath]);
}

/** `queryPopulation` for an aggregate statement, which returns exactly one row. */
export function queryAggregates<Row>({ context, accessPath }: Population, statement: Sql): Promise<Row> {
  return context.db.queryRow<Row>(statement, PLAN_MODES[accessPath]);
}

export function countSelection(selection: Selection): Promise<{ total: number }> {
  return queryAggregates(selection.population, sql`SELECT count(*) AS total ${buildFromClause(selection)}`);
}
