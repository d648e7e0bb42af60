import meanBy from 'lodash/meanBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

export const ANALYTICS_PANELS = ['workforce', 'compensation', 'talent'] as const;
export type AnalyticsPanel = (typeof ANALYTICS_PANELS)[number];

/** How a worker's cell in the talent grid differs from the year before, by performance plus potential. */
export const TALENT_MOVEMENTS = ['up', 'down', 'sideways', 'unchanged', 'newlyRated'] as const;
type TalentMovement = (typeof TALENT_MOVEMENTS)[number];

export const TALENT_MOVEMENT_LABELS: Record<TalentMovement, string> = {
  up: 'Moved up',
  down: 'Moved down',
  sideways: 'Moved sideways',
  unchanged: 'Unchanged',
  newlyRated: 'Newly rated',
};

export const FIGURE_EXPLANATIONS = {
  headcount: 'Workers who were hired on or before the last day of the period and had not exited by then.',
  units:
    'Each worker counts in the org unit they had on the last day of the period, and a unit includes the units below it.',
  openPositions:
    'Positions that are open today, whatever the period; a manager sees those in units that they head, or where they or their team work.',
  months:
    'Each hire, rehire and exit counts in the month and org unit of its day, and the line shows the headcount at the end of each month.',
  netChange: 'Hires minus exits over the 12 months; transfers between org units are not counted.',
  turnover: 'Exits over the 12 months, as a share of the average headcount at the end of those months.',
  averageSpan:
    'Among the workers counted, the average number of direct reports of those who manage any of the others.',
  paidCount:
    'Workers employed on the last day of the period whose pay record on that day is in this currency.',
  medianSalary: 'The middle annual base salary in this currency, or the mean of the middle two.',
  medianCompaRatio: 'The middle compa-ratio of the workers counted, or the mean of the middle two.',
  compaRatio: 'Base salary divided by the midpoint of its range, so 1.00 is exactly at the midpoint.',
  histogram:
    'Each bar counts annual base salaries from its lower bound up to, but not including, its upper bound, and outliers share a wider bar at either end.',
  levels: 'The median annual base salary of the workers at each job level on the last day of the period.',
  noRecord: 'Workers employed on the last day of the period who had no pay record in any currency by then.',
  talentGrid:
    'Each worker employed on the last day of the period counts once, by their latest rating up to that year.',
  unrated:
    'Workers employed on the last day of the period who have no rating for that year or an earlier one.',
  movements:
    "Compares each worker's cell with the year before: up or down by performance plus potential, and sideways when one rose as far as the other fell.",
  projected:
    'This period ends in the future, so its figures include the hires, exits and pay changes that are already scheduled.',
} as const;

/** A fraction with three decimals. Null when nobody was employed at the end of any of `months`. */
export function calculateTurnover(months: { exits: number; headcount: number }[]): number | null {
  const averageHeadcount = meanBy(months, 'headcount');
  return averageHeadcount > 0 ? round(sumBy(months, 'exits') / averageHeadcount, 3) : null;
}
