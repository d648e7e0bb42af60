import type { ReactElement } from 'react';
import { QueryContent } from '@/components/query/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { analyticsRoutes, type TalentPanel } from '@/domain/api/analytics';
import { FIGURE_EXPLANATIONS, TALENT_MOVEMENT_LABELS } from '@/domain/rules/analytics';
import { getYear } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ChartDatum } from '@/types/analytics';
import { formatNumber } from '@/utils/formatNumbers';
import { BarRows } from './charts/BarRows';
import { ChartCard } from './charts/ChartCard';
import type { FigureProps } from './panelProps';

const TITLE = 'Who moved';

function MovementBars({ data, getSelectableProps }: FigureProps<TalentPanel>): ReactElement {
  const bars = data.movements.map(({ movement, count }): ChartDatum => {
    const label = TALENT_MOVEMENT_LABELS[movement];
    return {
      key: movement,
      value: count,
      valueLabel: formatNumber(count),
      axisLabel: label,
      description: `${label}: ${formatCount(count, 'worker')}`,
      ...getSelectableProps({
        panel: 'talent',
        label: `${label} in ${getYear(data.periodEnd)}`,
        filters: { movement, period: data.periodEnd },
      }),
    };
  });
  return <BarRows label={TITLE} data={bars} />;
}

function LatestRatedYearBars({ data, getSelectableProps }: FigureProps<TalentPanel>): ReactElement {
  const query = useRouteQuery(analyticsRoutes.getTalentPanel, {
    query: { orgUnit: data.orgUnitPath.at(-1)?.id, period: String(data.latestRatingYear) },
  });
  return (
    <QueryContent query={query} skeleton={<Skeleton className="h-[220px]" />}>
      {(ratedYearData) => <MovementBars data={ratedYearData} getSelectableProps={getSelectableProps} />}
    </QueryContent>
  );
}

/** Ratings come once a year, so until the period's year has any, the card shows the latest year that does. */
export function MovementCard(props: FigureProps<TalentPanel>): ReactElement {
  const periodYear = getYear(props.data.periodEnd);
  const ratedYear = props.data.latestRatingYear ?? periodYear;
  const isPeriodRated = ratedYear === periodYear;
  const comparison = `${ratedYear} compared with ${ratedYear - 1}`;
  return (
    <ChartCard
      title={TITLE}
      subtitle={isPeriodRated ? comparison : `${comparison}. There are no ratings for ${periodYear}.`}
      explanation={FIGURE_EXPLANATIONS.movements}
    >
      {isPeriodRated ? <MovementBars {...props} /> : <LatestRatedYearBars {...props} />}
    </ChartCard>
  );
}
