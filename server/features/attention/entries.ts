import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import sql, { join, type Sql } from 'sql-template-tag';
import type { AttentionCounts, AttentionEntry, MidpointCost } from '@/domain/api/attention';
import type { PageQuery } from '@/domain/api/pagination';
import {
  ATTENTION_RULES,
  describeAttentionReason,
  isPayRule,
  type AttentionFacts,
  type AttentionRule,
} from '@/domain/rules/attention';
import { loadCached, loadCachedByActivity } from '@/server/features/analytics/cache';
import {
  buildFromClause,
  countSelection,
  definePopulation,
  queryAggregates,
  queryPopulation,
  selectEmployed,
  type Population,
  type Selection,
} from '@/server/features/analytics/population';
import { PAY_COLUMNS } from '@/server/features/analytics/records';
import { isReadInIndexOrder, listSelection, type CountedPage } from '@/server/features/analytics/workerList';
import type { ViewerContext } from '@/server/platform/context';
import { RULE_DEFINITIONS } from './definitions';

const MIDPOINT_GAP = sql`greatest(pay.range_mid_hundredths - pay.base_salary_hundredths, 0)`;

type RuleCounts = AttentionCounts['rules'];

/** One statement counts all of `rules`, so that they share their joins. */
async function countEntries(population: Population, rules: AttentionRule[]): Promise<RuleCounts> {
  const records: Selection['records'] = {};
  const counts: Sql[] = [];
  for (const rule of rules) {
    const { selection } = RULE_DEFINITIONS[rule](population);
    Object.assign(records, selection.records);
    counts.push(
      sql`json_build_object('rule', ${rule}::text, 'count', count(*) FILTER (WHERE ${selection.condition}))`,
    );
  }
  const statement = sql`SELECT ARRAY[${join(counts)}] AS rules ${buildFromClause(selectEmployed(population, records))}`;
  return (await queryAggregates<AttentionCounts>(population, statement)).rules;
}

interface RuleTotals {
  total: number;
  costsToMidpoint: MidpointCost[];
}

async function loadPayRuleTotals(selection: Selection): Promise<RuleTotals> {
  const statement = sql`
    SELECT pay.currency, count(*), sum(${MIDPOINT_GAP}) * 0.01 AS amount,
           count(*) FILTER (WHERE ${MIDPOINT_GAP} > 0) AS worker_count
    ${buildFromClause(selection)} GROUP BY pay.currency ORDER BY worker_count DESC, pay.currency`;
  const groups = await queryPopulation<MidpointCost & { count: number }>(selection.population, statement);
  return {
    total: sumBy(groups, 'count'),
    costsToMidpoint: groups.filter(({ workerCount }) => workerCount > 0),
  };
}

export async function loadAttentionCounts(context: ViewerContext): Promise<AttentionCounts> {
  const population = await definePopulation(context);
  const [payRules, otherRules] = partition(ATTENTION_RULES, isPayRule);
  // Time off and feedback change far more often than pay, so the two groups are cached separately.
  const counts = await Promise.all([
    loadCached(context, ['payRuleCounts'], () => countEntries(population, payRules)),
    loadCachedByActivity(context, ['activityRuleCounts'], () => countEntries(population, otherRules)),
  ]);
  return { rules: counts.flat() };
}

export async function listAttentionEntries(
  context: ViewerContext,
  rule: AttentionRule,
  query: PageQuery,
): Promise<CountedPage<AttentionEntry> & { costsToMidpoint: MidpointCost[] }> {
  const population = await definePopulation(context);
  const { selection, lastEventDate = sql`NULL` } = RULE_DEFINITIONS[rule](population);
  const showsPay = isPayRule(rule);
  const { total, costsToMidpoint } = showsPay
    ? await loadCached(context, ['payRuleTotals', rule], () => loadPayRuleTotals(selection))
    : await loadCachedByActivity(context, ['activityRuleTotal', rule], async () => ({
        ...(await countSelection(selection)),
        costsToMidpoint: [],
      }));
  // A rule's SQL depends on the access path.
  const pageSelection = isReadInIndexOrder(total)
    ? RULE_DEFINITIONS[rule]({ ...population, accessPath: 'inNameOrder' }).selection
    : selection;
  const page = await listSelection<Omit<AttentionEntry, 'reason'> & AttentionFacts>(pageSelection, {
    ...query,
    total,
    columns: showsPay
      ? sql`${PAY_COLUMNS}, pay.last_raise_date, ${MIDPOINT_GAP} * 0.01 AS cost_to_midpoint`
      : undefined,
    pageColumns: sql`${lastEventDate} AS last_event_date`,
  });
  const items = page.items.map((item) => ({ ...item, reason: describeAttentionReason(rule, item) }));
  return { ...page, items, costsToMidpoint };
}
