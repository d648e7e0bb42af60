import sql, { empty } from 'sql-template-tag';
import type { AttentionCounts, AttentionEntry, MidpointCost } from '@/domain/api/attention';
import type { PageQuery } from '@/domain/api/pagination';
import {
  ATTENTION_RULES,
  describeAttentionReason,
  isPayRule,
  type AttentionFacts,
  type AttentionRule,
} from '@/domain/rules/attention';
import { loadCached } from '@/server/features/analytics/cache';
import {
  buildFromClause,
  countSelection,
  definePopulation,
  queryPopulation,
  type Population,
  type Selection,
} from '@/server/features/analytics/population';
import { PAY_COLUMNS, selectPay } from '@/server/features/analytics/records';
import { listSelection, type CountedPage } from '@/server/features/analytics/workerList';
import type { ViewerContext } from '@/server/platform/context';
import { RULE_DEFINITIONS } from './definitions';

const MIDPOINT_GAP = sql`greatest(pay.range_mid_hundredths - pay.base_salary_hundredths, 0)`;

/** Time off and feedback do not increment the data version, so only the pay rules are cached. */
async function countEntries(population: Population, rule: AttentionRule): Promise<number> {
  const { selection } = RULE_DEFINITIONS[rule](population);
  const { total } = isPayRule(rule)
    ? await loadCached(population.context, ['attentionTotal', rule], () => countSelection(selection))
    : await countSelection(selection);
  return total;
}

function loadMidpointCosts({ population, records, condition }: Selection): Promise<MidpointCost[]> {
  const statement = sql`
    SELECT pay.currency, sum(${MIDPOINT_GAP}) * 0.01 AS amount, count(*) AS worker_count
    ${buildFromClause({ population, records: { ...records, pay: selectPay(population) }, condition })}
      AND ${MIDPOINT_GAP} > 0
    GROUP BY pay.currency ORDER BY worker_count DESC, pay.currency`;
  return queryPopulation(population, statement);
}

export async function loadAttentionCounts(context: ViewerContext): Promise<AttentionCounts> {
  const population = await definePopulation(context);
  const counts = ATTENTION_RULES.map(async (rule) => ({
    rule,
    count: await countEntries(population, rule),
  }));
  return { rules: await Promise.all(counts) };
}

export async function listAttentionEntries(
  context: ViewerContext,
  rule: AttentionRule,
  query: PageQuery,
): Promise<CountedPage<AttentionEntry> & { costsToMidpoint: MidpointCost[] }> {
  const population = await definePopulation(context);
  const { selection, lastEventDate = sql`NULL` } = RULE_DEFINITIONS[rule](population);
  const showsPay = isPayRule(rule);
  const [total, costsToMidpoint] = await Promise.all([
    countEntries(population, rule),
    showsPay ? loadCached(context, ['midpointCosts', rule], () => loadMidpointCosts(selection)) : [],
  ]);
  const page = await listSelection<Omit<AttentionEntry, 'reason'> & AttentionFacts>(selection, {
    ...query,
    total,
    records: showsPay ? { pay: selectPay(population) } : {},
    columns: sql`${lastEventDate} AS last_event_date
        ${showsPay ? sql`, ${PAY_COLUMNS}, ${MIDPOINT_GAP} * 0.01 AS cost_to_midpoint` : empty}`,
  });
  const items = page.items.map((item) => ({ ...item, reason: describeAttentionReason(rule, item) }));
  return { ...page, items, costsToMidpoint };
}
