// The admin's reads of workers. Unlike the search, they include leavers and the unplaced first admin.
import compact from 'lodash/compact';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Page } from '@/domain/api/pagination';
import { rosterRoutes, type RosterEntry, type RosterQuery } from '@/domain/api/roster';
import { assertOrgUnitExists, selectOrgUnitSubtree } from '@/server/features/orgUnits/queries';
import { listPositions } from '@/server/features/positions/queries';
import { buildProblemConditions, selectProblems } from '@/server/features/setup/problems';
import type { TenantContext } from '@/server/platform/context';
import { defineEndpoint, type Endpoint } from '@/server/platform/endpoint';
import { isActive } from './conditions';
import { findExitPlan } from './exitPlans';
import { listJobPeriods } from './jobHistory';
import { listWorkersByName, matchesAnyName, searchWorkersByName, type ListPlan } from './lists';
import { loadWorker, selectWorkerColumns, type WorkerRow } from './queries';
import { createUnknownWorkerError } from './relation';
import { listReportIds } from './reportingLines';
import { matchesPrefix } from './search';

// A larger unit fills a page sooner from the name index than by sorting its workers.
const MAX_SORTED_WORKER_COUNT = 2000;

// No index finds the workers who lack a record.
const MISSING_RECORD_PROBLEMS: RosterQuery['problem'][] = ['noGrant', 'noCompensation', 'neverInvited'];

type RosterRow = WorkerRow & RosterEntry;

function selectRosterColumns(context: TenantContext): Sql {
  return sql`${selectWorkerColumns(context.today)}, worker.anonymized, ${selectProblems(context)} AS problems`;
}

function isInOrgUnit(tenantId: string, orgUnitId: string, isDirectOnly = false): Sql {
  if (isDirectOnly) return sql`worker.org_unit_id = ${orgUnitId}`;
  return sql`worker.org_unit_id = ANY(ARRAY(SELECT id FROM (${selectOrgUnitSubtree(tenantId, orgUnitId)}) subtree))`;
}

async function isLargeOrgUnit(
  { db, tenantId }: TenantContext,
  orgUnitId: string,
  isDirectOnly?: boolean,
): Promise<boolean> {
  const workerBeyondLimit = await db.queryOptionalRow(sql`
    SELECT FROM workers worker WHERE tenant_id = ${tenantId} AND ${isInOrgUnit(tenantId, orgUnitId, isDirectOnly)}
    OFFSET ${MAX_SORTED_WORKER_COUNT} LIMIT 1`);
  return workerBeyondLimit !== undefined;
}

/** At least 5 of 100 workers meet `condition`. Ids are usually random, which makes the first ones a fair sample. */
async function isCommon({ db, tenantId }: TenantContext, condition: Sql): Promise<boolean> {
  const fifthMatch = await db.queryOptionalRow(sql`
    SELECT FROM (SELECT * FROM workers WHERE tenant_id = ${tenantId} ORDER BY id LIMIT 100) worker
    WHERE ${condition} OFFSET 4 LIMIT 1`);
  return fifthMatch !== undefined;
}

async function chooseListPlan(
  context: TenantContext,
  condition: Sql,
  { problem, orgUnitId, direct }: RosterQuery,
): Promise<ListPlan> {
  if (problem) {
    if (await isCommon(context, condition)) return { planMode: 'indexOrder' };
    return { filterFirst: true, planMode: MISSING_RECORD_PROBLEMS.includes(problem) ? 'scan' : undefined };
  }
  if (!orgUnitId) return {};
  return (await isLargeOrgUnit(context, orgUnitId, direct))
    ? { planMode: 'indexOrder' }
    : { filterFirst: true };
}

function buildRosterCondition(context: TenantContext, query: RosterQuery): Sql {
  const { tenantId, today } = context;
  const { status, role, orgUnitId, direct, managerId, problem } = query;
  const conditions = compact([
    status === 'active' && isActive('worker', today),
    status === 'inactive' && sql`NOT ${isActive('worker', today)}`,
    // Only a literal matches the partial index of admins.
    role && (role === 'admin' ? sql`worker.role = 'admin'` : sql`worker.role = ${role}`),
    orgUnitId && isInOrgUnit(tenantId, orgUnitId, direct),
    managerId && sql`worker.manager_id = ${managerId}`,
    problem && buildProblemConditions(context)[problem],
  ]);
  return join([sql`true`, ...conditions], ' AND ');
}

async function listRosterRows(context: TenantContext, query: RosterQuery): Promise<Page<RosterRow>> {
  const columns = selectRosterColumns(context);
  const condition = buildRosterCondition(context, query);
  if (!query.q) {
    const plan = await chooseListPlan(context, condition, query);
    return listWorkersByName(context, { columns, condition, ...plan }, query);
  }
  const nameMatches = await searchWorkersByName<RosterRow>(context, { columns, condition }, query);
  if (nameMatches.items.length > 0 || (await matchesAnyName(context, query.q))) return nameMatches;
  const matchesEmail = matchesPrefix(sql`worker.email`, sql`${query.q.toLowerCase()}`);
  return listWorkersByName(
    context,
    { columns, condition: sql`${condition} AND ${matchesEmail}`, filterFirst: true },
    query,
  );
}

export const rosterEndpoints: Endpoint[] = [
  defineEndpoint(rosterRoutes.listRosterEntries, async (context, { query }) => {
    const [page] = await Promise.all([
      listRosterRows(context, query),
      query.orgUnitId && assertOrgUnitExists(context, query.orgUnitId, 'orgUnitId'),
      query.managerId && loadWorker(context, query.managerId, 'managerId'),
    ]);
    return page;
  }),

  defineEndpoint(rosterRoutes.getRosterEntry, async (context, { params: { id } }) => {
    const [worker, reportIds, exitPlan = null, positions] = await Promise.all([
      context.db.queryOptionalRow<RosterRow>(sql`
        SELECT ${selectRosterColumns(context)} FROM workers worker
        WHERE worker.tenant_id = ${context.tenantId} AND worker.id = ${id}`),
      listReportIds(context, id),
      findExitPlan(context, id),
      listPositions(context, { workerId: id, state: 'filled', limit: 1 }),
    ]);
    if (!worker) throw createUnknownWorkerError();
    return { ...worker, reportCount: reportIds.length, exitPlan, position: positions.items[0] ?? null };
  }),

  defineEndpoint(rosterRoutes.listJobHistory, async (context, { params, query }) => {
    const [, page] = await Promise.all([
      loadWorker(context, params.id),
      listJobPeriods(context, params.id, query),
    ]);
    return page;
  }),
];
