import { z } from 'zod';
import { TALENT_MOVEMENTS } from '@/domain/rules/analytics';
import {
  compensationListFilters,
  compensationPanelFilters,
  compensationSortQuery,
  panelFilters,
  talentListFilters,
  workforceListFilters,
} from './analyticsFilters';
import { lineField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSchema } from './workers';

const panelSchema = z.object({
  periodEnd: z.string(),
  /** The period ends after today. */
  projected: z.boolean(),
  /** The filtered unit, after its ancestors from the top down. Empty without a unit filter. */
  orgUnitPath: z.array(z.object({ id: z.string(), name: z.string() })),
  headcount: z.number(),
});
export type PanelHeader = Omit<z.output<typeof panelSchema>, 'headcount'>;

const unitBarSchema = z.object({
  orgUnitId: z.string(),
  name: z.string(),
  headcount: z.number(),
  /** The bar of the parent unit's own members. */
  direct: z.boolean(),
  hasSubUnits: z.boolean(),
  archived: z.boolean(),
});
export type UnitBar = z.output<typeof unitBarSchema>;

const workforcePanelSchema = panelSchema.extend({
  openPositions: z.number(),
  hires: z.number(),
  exits: z.number(),
  netChange: z.number(),
  /** A fraction: 0.125 is 12.5%. */
  turnover: z.number().nullable(),
  managerCount: z.number(),
  averageSpan: z.number().nullable(),
  /** Largest first. */
  units: z.array(unitBarSchema),
  /** When one of `units` holds everyone, the first level below it that divides them. */
  breakdown: z.object({ parentName: z.string(), units: z.array(unitBarSchema) }).nullable(),
  months: z.array(
    z.object({ month: z.string(), hires: z.number(), exits: z.number(), headcount: z.number() }),
  ),
});
export type WorkforcePanel = z.output<typeof workforcePanelSchema>;

const compensationPanelSchema = panelSchema.extend({
  currency: z.string().nullable(),
  /** Most used first. */
  currencies: z.array(z.string()),
  paidCount: z.number(),
  noRecordCount: z.number(),
  medianSalary: z.number().nullable(),
  medianCompaRatio: z.number().nullable(),
  histogram: z.array(z.object({ from: z.number(), to: z.number(), count: z.number() })),
  levels: z.array(z.object({ jobLevel: z.number(), median: z.number(), count: z.number() })),
});
export type CompensationPanel = z.output<typeof compensationPanelSchema>;

const talentPanelSchema = panelSchema.extend({
  /** The newest year among the ratings in the grid. Nobody has moved when it precedes the period's year. */
  latestRatingYear: z.number().nullable(),
  ratedCount: z.number(),
  unratedCount: z.number(),
  cells: z.array(z.object({ performance: z.number(), potential: z.number(), count: z.number() })),
  movements: z.array(z.object({ movement: z.enum(TALENT_MOVEMENTS), count: z.number() })),
});
export type TalentPanel = z.output<typeof talentPanelSchema>;

/** A Worker with the title, level and unit that they had on the day for which they are counted. */
export const listedWorkerSchema = workerSchema.extend({
  /** Unique within a list, unlike `id`: a worker who was hired twice has two rows. */
  rowId: z.number(),
});
export type ListedWorker = z.output<typeof listedWorkerSchema>;

const workforceWorkerSchema = listedWorkerSchema.extend({
  /** The day of the hire or exit, with `hiredIn` or `exitedIn`. */
  eventDate: z.string().optional(),
  /** With `managers`. */
  reportCount: z.number().optional(),
});
export type WorkforceWorker = z.output<typeof workforceWorkerSchema>;

/** Every field is null for a worker without a pay record. */
export const payFactsSchema = z.object({
  currency: z.string().nullable(),
  baseSalary: z.number().nullable(),
  rangeMin: z.number().nullable(),
  rangeMid: z.number().nullable(),
  rangeMax: z.number().nullable(),
  compaRatio: z.number().nullable(),
});

const compensationWorkerSchema = listedWorkerSchema.extend(payFactsSchema.shape);
export type CompensationWorker = z.output<typeof compensationWorkerSchema>;

/** Every field is null for an unrated worker. */
export const ratingFactsSchema = z.object({
  ratingYear: z.number().nullable(),
  performance: z.number().nullable(),
  potential: z.number().nullable(),
});

const talentWorkerSchema = listedWorkerSchema.extend({
  ...ratingFactsSchema.shape,
  /** Null unless a rating for the period's year has replaced an earlier one. */
  previousPerformance: z.number().nullable(),
  previousPotential: z.number().nullable(),
  movement: z.enum(TALENT_MOVEMENTS).nullable(),
});
export type TalentWorker = z.output<typeof talentWorkerSchema>;

const openPositionSchema = z.object({
  id: z.string(),
  title: z.string(),
  jobLevel: z.number(),
  orgUnitId: z.string(),
  orgUnitName: z.string(),
});
export type OpenPosition = z.output<typeof openPositionSchema>;

const orgUnitOptionSchema = z.object({
  id: z.string(),
  name: z.string(),
  parentName: z.string().nullable(),
  archived: z.boolean(),
});
export type OrgUnitOption = z.output<typeof orgUnitOptionSchema>;

export const totalShape = { total: z.number() };

export const analyticsRoutes = {
  getWorkforcePanel: defineRoute({
    method: 'GET',
    path: '/analytics/workforce',
    summary: 'Read headcount, open positions, hires and exits',
    access: 'manager',
    query: panelFilters,
    response: workforcePanelSchema,
  }),
  listWorkforceWorkers: defineRoute({
    method: 'GET',
    path: '/analytics/workforce/workers',
    summary: 'List the workers behind a workforce figure',
    access: 'manager',
    query: workforceListFilters.extend(pageQuery.shape),
    response: createPageSchema(workforceWorkerSchema).extend(totalShape),
  }),
  listOpenPositions: defineRoute({
    method: 'GET',
    path: '/analytics/workforce/positions',
    summary: 'List the open positions behind the workforce figure',
    access: 'manager',
    query: panelFilters.extend(pageQuery.shape),
    response: createPageSchema(openPositionSchema).extend(totalShape),
  }),
  getCompensationPanel: defineRoute({
    method: 'GET',
    path: '/analytics/compensation',
    summary: 'Read the salary histogram and medians in one currency',
    access: 'manager',
    query: compensationPanelFilters,
    response: compensationPanelSchema,
  }),
  listCompensationWorkers: defineRoute({
    method: 'GET',
    path: '/analytics/compensation/workers',
    summary: 'List the workers behind a compensation figure',
    access: 'manager',
    query: compensationListFilters.extend(compensationSortQuery.shape).extend(pageQuery.shape),
    response: createPageSchema(compensationWorkerSchema).extend(totalShape),
  }),
  getTalentPanel: defineRoute({
    method: 'GET',
    path: '/analytics/talent',
    summary: 'Read the performance and potential grid',
    access: 'manager',
    query: panelFilters,
    response: talentPanelSchema,
  }),
  listTalentWorkers: defineRoute({
    method: 'GET',
    path: '/analytics/talent/workers',
    summary: 'List the workers behind a talent figure',
    access: 'manager',
    query: talentListFilters.extend(pageQuery.shape),
    response: createPageSchema(talentWorkerSchema).extend(totalShape),
  }),
  listOrgUnitOptions: defineRoute({
    method: 'GET',
    path: '/analytics/org-units',
    summary: 'List or search the org units by which the viewer can filter',
    access: 'manager',
    query: pageQuery.extend({ q: lineField.optional() }),
    response: createPageSchema(orgUnitOptionSchema),
  }),
};
