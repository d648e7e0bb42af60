import { z } from 'zod';
import { DATA_LENSES, LENS_BANDS } from '@/domain/rules/lenses';
import { listedWorkerSchema, payFactsSchema, ratingFactsSchema, totalShape } from './analytics';
import { compensationListFilters, talentListFilters, workforceListFilters } from './analyticsFilters';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { swirlRoutes } from './swirl';

const ringPageQuery = swirlRoutes.getSwirlView.query.pick({ centerId: true, page: true });
export type RingPageQuery = z.output<typeof ringPageQuery>;

const lensParams = z.object({ lens: z.enum(DATA_LENSES) });

const bandField = z.enum(Object.values(LENS_BANDS).flat(), 'Choose one from the list');

const lensWorkersQuery = pageQuery.extend({ centerId: ringPageQuery.shape.centerId, band: bandField });
export type LensWorkersQuery = z.output<typeof lensWorkersQuery>;

/** Every band of the lens, in legend order. */
const bandCountsSchema = z.array(z.object({ band: bandField, count: z.number() }));
export type BandCounts = z.output<typeof bandCountsSchema>;

const lensViewSchema = z.object({
  /** Everyone below the center, on all pages. Null unless the viewer oversees that whole team. */
  legend: bandCountsSchema.nullable(),
  /** Of the legend's workers, under the Pay lens. */
  medianCompaRatio: z.number().nullable(),
  /** The page's nodes that the viewer oversees. */
  nodes: z.array(
    z.object({
      workerId: z.string(),
      /** The worker and everyone below them. A worker who has not started yet is in no band. */
      bands: bandCountsSchema,
      /** The worker's direct reports. */
      reportBands: bandCountsSchema,
    }),
  ),
});
export type LensView = z.output<typeof lensViewSchema>;

/** Each lens sends only its own facts. */
const lensWorkerSchema = listedWorkerSchema.extend({
  ...payFactsSchema.partial().shape,
  ...ratingFactsSchema.partial().shape,
  absences: z
    .array(z.object({ startDate: z.string(), endDate: z.string(), status: z.enum(['approved', 'pending']) }))
    .optional(),
});
export type LensWorker = z.output<typeof lensWorkerSchema>;

const branchMatchesSchema = z.object({
  /** The distinct workers in the list. */
  total: z.number(),
  /** Those of them who have exited, and so are in no ring. */
  leaverCount: z.number(),
  /** Those of them below the center, on all pages. */
  teamCount: z.number(),
  isCenterMatch: z.boolean(),
  /** The page's nodes with a match in their branch. `count` includes the node's own worker. */
  nodes: z.array(z.object({ workerId: z.string(), count: z.number(), isMatch: z.boolean() })),
});
export type BranchMatches = z.output<typeof branchMatchesSchema>;

export const lensRoutes = {
  getLens: defineRoute({
    method: 'GET',
    path: '/lenses/:lens',
    summary: "Read a lens's halos and legend for one ring page",
    access: 'manager',
    params: lensParams,
    query: ringPageQuery,
    response: lensViewSchema,
  }),
  listLensWorkers: defineRoute({
    method: 'GET',
    path: '/lenses/:lens/workers',
    summary: 'List the workers behind a legend row',
    access: 'manager',
    params: lensParams,
    query: lensWorkersQuery,
    response: createPageSchema(lensWorkerSchema).extend(totalShape),
  }),
  getWorkforceBranches: defineRoute({
    method: 'GET',
    path: '/analytics/workforce/branches',
    summary: "Count a workforce list's workers in each branch of a ring page",
    access: 'manager',
    query: workforceListFilters.extend(ringPageQuery.shape),
    response: branchMatchesSchema,
  }),
  getCompensationBranches: defineRoute({
    method: 'GET',
    path: '/analytics/compensation/branches',
    summary: "Count a compensation list's workers in each branch of a ring page",
    access: 'manager',
    query: compensationListFilters.extend(ringPageQuery.shape),
    response: branchMatchesSchema,
  }),
  getTalentBranches: defineRoute({
    method: 'GET',
    path: '/analytics/talent/branches',
    summary: "Count a talent list's workers in each branch of a ring page",
    access: 'manager',
    query: talentListFilters.extend(ringPageQuery.shape),
    response: branchMatchesSchema,
  }),
};
