import { z } from 'zod';
import { ATTENTION_RULES } from '@/domain/rules/attention';
import { listedWorkerSchema, payFactsSchema, totalShape } from './analytics';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';

const ruleField = z.enum(ATTENTION_RULES);

const attentionCountsSchema = z.object({ rules: z.array(z.object({ rule: ruleField, count: z.number() })) });
export type AttentionCounts = z.output<typeof attentionCountsSchema>;

/** Only the three pay rules send pay facts and `costToMidpoint`. */
const attentionEntrySchema = listedWorkerSchema.extend({
  ...payFactsSchema.partial().shape,
  costToMidpoint: z.number().optional(),
  reason: z.string(),
});
export type AttentionEntry = z.output<typeof attentionEntrySchema>;

/** The annual cost of raising every entry that is paid below its midpoint up to it. */
const midpointCostSchema = z.object({ currency: z.string(), amount: z.number(), workerCount: z.number() });
export type MidpointCost = z.output<typeof midpointCostSchema>;

export const attentionRoutes = {
  getAttentionCounts: defineRoute({
    method: 'GET',
    path: '/attention',
    summary: 'Count the workers who need attention, by rule',
    access: 'manager',
    response: attentionCountsSchema,
  }),
  listAttentionEntries: defineRoute({
    method: 'GET',
    path: '/attention/:rule',
    summary: 'List the workers whom one rule flags, with the reason',
    access: 'manager',
    params: z.object({ rule: ruleField }),
    query: pageQuery,
    response: createPageSchema(attentionEntrySchema).extend({
      ...totalShape,
      costsToMidpoint: z.array(midpointCostSchema),
    }),
  }),
};
