import { attentionRoutes } from '@/domain/api/attention';
import { ATTENTION_RULES } from '@/domain/rules/attention';
import { defineHandler } from '../handler';

/** The rules run in SQL, so the fake returns the lists that a test has stored in `data.attentionLists`. */
export const attentionHandlers = [
  defineHandler(attentionRoutes.getAttentionCounts, ({ data }) => ({
    rules: ATTENTION_RULES.map((rule) => ({ rule, count: data.attentionLists[rule]?.items.length ?? 0 })),
  })),

  defineHandler(attentionRoutes.listAttentionEntries, ({ data }, { params }) => {
    const { items = [], costsToMidpoint = [] } = data.attentionLists[params.rule] ?? {};
    return { items, costsToMidpoint, total: items.length, nextCursor: null };
  }),
];
