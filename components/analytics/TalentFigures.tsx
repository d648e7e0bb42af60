import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '@/components/StatTile';
import type { TalentPanel } from '@/domain/api/analytics';
import { FIGURE_EXPLANATIONS } from '@/domain/rules/analytics';
import { getYear } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { formatNumber, formatPercent } from '@/utils/formatNumbers';
import { ChartCard } from './charts/ChartCard';
import { MovementCard } from './MovementCard';
import { NotEnoughData } from './NotEnoughData';
import type { FigureProps } from './panelProps';
import { TalentGrid } from './TalentGrid';

export function TalentFigures(props: FigureProps<TalentPanel>): ReactElement {
  const { data, getSelectableProps } = props;
  const { headcount, ratedCount, unratedCount } = data;
  const unratedProps = getSelectableProps({
    panel: 'talent',
    label: 'Not rated',
    filters: { unrated: true },
  });

  if (ratedCount === 0) {
    const label = `Show ${formatCount(unratedCount, 'worker')} with no rating`;
    return (
      <NotEnoughData
        predicate={`has a rating for ${getYear(data.periodEnd)} or earlier`}
        action={unratedCount > 0 ? { label, ...unratedProps } : undefined}
      />
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          label={`Rated (${formatPercent(ratedCount / headcount)})`}
          value={formatNumber(ratedCount)}
          {...getSelectableProps({ panel: 'talent', label: 'Rated', filters: { unrated: false } })}
        />
        <StatTile
          label={`Not rated (${formatPercent(unratedCount / headcount)})`}
          value={formatNumber(unratedCount)}
          {...unratedProps}
        />
      </View>
      <ChartCard
        title="Performance and potential"
        subtitle={`Latest ratings up to ${data.latestRatingYear}, with each cell's share of those rated`}
        explanation={FIGURE_EXPLANATIONS.talentGrid}
      >
        <TalentGrid {...props} />
      </ChartCard>
      <MovementCard {...props} />
    </>
  );
}
