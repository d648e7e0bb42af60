import { z } from 'zod';
import { TALENT_MOVEMENTS } from '@/domain/rules/analytics';
import { getPeriodEnd } from '@/domain/rules/periods';
import {
  createDecimalField,
  createQueryNumberField,
  currencyField,
  dateField,
  idField,
  jobLevelField,
  queryBooleanField,
} from './fields';
import { ratingFields } from './ratings';

// The last histogram bin ends above the highest salary that can be stored.
const MAX_SALARY_BOUND = 10_000_000_000_000;
const PERIOD_MESSAGE = 'Enter a year, quarter, month or day, such as 2027, 2027-Q1, 2027-03 or 2027-03-15';
const MONTH_MESSAGE = 'Enter a month such as 2027-03';

/** The value of `hiredIn` or `exitedIn` that selects all twelve months of the panel. */
export const ALL_MONTHS = 'all';

function isValidPeriod(period: string): boolean {
  return dateField.safeParse(getPeriodEnd(period)).success;
}

const periodField = z.string(PERIOD_MESSAGE).trim().toUpperCase().refine(isValidPeriod, PERIOD_MESSAGE);
const monthField = z
  .string(MONTH_MESSAGE)
  .regex(/^\d{4}-\d{2}$/)
  .refine(isValidPeriod, MONTH_MESSAGE);
const eventMonthField = z.union([z.literal(ALL_MONTHS), monthField], MONTH_MESSAGE);
const salaryBoundField = createQueryNumberField(createDecimalField(0, MAX_SALARY_BOUND));
const scoreField = createQueryNumberField(ratingFields.shape.performance);

export const panelFilters = z.object({ orgUnit: idField.optional(), period: periodField.optional() });
export type PanelFilters = z.output<typeof panelFilters>;

export const compensationPanelFilters = panelFilters.extend({ currency: currencyField.optional() });
export type CompensationPanelFilters = z.output<typeof compensationPanelFilters>;

const listFilters = panelFilters.extend({
  /** Only the own members of `orgUnit`, without the units below it. */
  direct: queryBooleanField.optional(),
  jobLevel: createQueryNumberField(jobLevelField).optional(),
});
export type ListFilters = z.output<typeof listFilters>;

export const workforceListFilters = listFilters.extend({
  hiredIn: eventMonthField.optional(),
  exitedIn: eventMonthField.optional(),
  /** A point of the headcount line: those employed at the end of this month. */
  employedIn: monthField.optional(),
  /** The managers behind the average span. */
  managers: queryBooleanField.optional(),
});
export type WorkforceListFilters = z.output<typeof workforceListFilters>;

export const compensationListFilters = listFilters.extend({
  currency: currencyField.optional(),
  salaryFrom: salaryBoundField.optional(),
  /** Exclusive, like the upper bound of a histogram bin. */
  salaryTo: salaryBoundField.optional(),
  noRecord: queryBooleanField.optional(),
});
export type CompensationListFilters = z.output<typeof compensationListFilters>;

export const talentListFilters = listFilters.extend({
  performance: scoreField.optional(),
  potential: scoreField.optional(),
  movement: z.enum(TALENT_MOVEMENTS, 'Choose one from the list').optional(),
  /** False selects the rated workers. */
  unrated: queryBooleanField.optional(),
});
export type TalentListFilters = z.output<typeof talentListFilters>;

export const compensationSortQuery = z.object({
  sort: z.enum(['compaRatio', 'salary', 'name'], 'Sort by compaRatio, salary or name').default('compaRatio'),
  order: z.enum(['asc', 'desc'], 'Use asc or desc').default('asc'),
});
export type ListSort = z.output<typeof compensationSortQuery>;
