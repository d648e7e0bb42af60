import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { TalentPanel } from '@/domain/api/analytics';
import { FIGURE_EXPLANATIONS, TALENT_MOVEMENT_LABELS } from '@/domain/rules/analytics';
import { getYear } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import type { ChartDatum } from '@/types/analytics';
import { formatNumber } from '@/utils/formatNumbers';
import { BarRows } from './charts/BarRows';
import { ChartCard } from './charts/ChartCard';
import type { PanelProps } from './panelProps';

const TITLE = 'Who moved';

export function MovementCard({
  data,
  getSelectableProps,
  onChangeParams,
}: PanelProps<TalentPanel>): ReactElement {
  const year = getYear(data.periodEnd);
  const bars = data.movements.map(({ movement, count }): ChartDatum => {
    const label = TALENT_MOVEMENT_LABELS[movement];
    return {
      key: movement,
      value: count,
      valueLabel: formatNumber(count),
      axisLabel: label,
      description: `${label}: ${formatCount(count, 'worker')}`,
      ...getSelectableProps({ panel: 'talent', label: `${label} in ${year}`, filters: { movement } }),
    };
  });
  return (
    <ChartCard
      title={TITLE}
      subtitle={`${year} compared with ${year - 1}`}
      explanation={FIGURE_EXPLANATIONS.movements}
    >
      {data.latestRatingYear === year ? (
        <BarRows label={TITLE} data={bars} />
      ) : (
        <>
          <AppText color="muted">Nobody here has been rated for {year}.</AppText>
          <Button
            variant="link"
            label={`See who moved in ${data.latestRatingYear}`}
            className="-mb-2 self-start"
            onPress={() => onChangeParams({ period: String(data.latestRatingYear) })}
          />
        </>
      )}
    </ChartCard>
  );
}
