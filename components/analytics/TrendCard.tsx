import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Touchable } from '@/components/Touchable';
import type { WorkforcePanel } from '@/domain/api/analytics';
import { FIGURE_EXPLANATIONS } from '@/domain/rules/analytics';
import { formatLongDate } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import type { ChartDatum, SelectableProps } from '@/types/analytics';
import { formatMonth } from '@/utils/analyticsLabels';
import { formatNumber } from '@/utils/formatNumbers';
import { BarPlot } from './charts/BarPlot';
import { ChartCard } from './charts/ChartCard';
import { ColumnFrame } from './charts/ColumnFrame';
import { ColumnSeries } from './charts/ColumnSeries';
import { findMaxValue, scaleBars, scalePoints } from './charts/geometry';
import { LinePlot } from './charts/LinePlot';
import { EVENT_LISTS } from './lists/eventLists';
import type { FigureProps } from './panelProps';

const LINE_HEIGHT = 80;
const COMBINED_BAR_HEIGHT = 110;

const SERIES = {
  headcount: { filterName: 'employedIn', label: 'Headcount' },
  hires: { filterName: 'hiredIn', label: 'Hires' },
  exits: { filterName: 'exitedIn', label: 'Exits' },
} as const;

function buildSeries(
  name: keyof typeof SERIES,
  { data, getSelectableProps }: FigureProps<WorkforcePanel>,
): ChartDatum[] {
  const { filterName, label: seriesLabel } = SERIES[name];
  return data.months.map(({ month, [name]: value }, index) => {
    const label = `${seriesLabel} in ${formatMonth(month)}`;
    const showsYear = index === 0 || month.endsWith('-01');
    return {
      key: month,
      value,
      valueLabel: formatNumber(value),
      axisLabel: formatMonth(month, showsYear ? 'MMM[\n]YYYY' : 'MMM'),
      description: `${label}: ${formatNumber(value)}`,
      ...getSelectableProps({ panel: 'workforce', label, filters: { [filterName]: month } }),
    };
  });
}

interface LegendButtonProps extends SelectableProps {
  label: string;
  swatchClass: string;
}

function LegendButton({ label, swatchClass, selected, onPress }: LegendButtonProps): ReactElement {
  return (
    <Touchable
      selected={selected}
      onPress={onPress}
      className={`flex-row items-center gap-1.5 rounded-chip px-2.5 ${selected ? 'bg-primary-tint' : ''}`}
    >
      <View className={`h-3 w-3 rounded ${swatchClass}`} />
      <AppText variant="captionStrong">{label}</AppText>
    </Touchable>
  );
}

export function TrendCard(props: FigureProps<WorkforcePanel>): ReactElement {
  const { data, getSelectableProps } = props;
  const points = scalePoints(buildSeries('headcount', props));
  const hires = scaleBars(buildSeries('hires', props));
  const exits = scaleBars(buildSeries('exits', props));
  // Hires and exits share one scale. A series of zeros keeps the height of one worker.
  const maxHires = Math.max(findMaxValue(hires), 1);
  const maxExits = Math.max(findMaxValue(exits), 1);
  const heightPerWorker = COMBINED_BAR_HEIGHT / (maxHires + maxExits);
  return (
    <ChartCard
      title="Hires and exits"
      subtitle={`12 months to ${formatLongDate(data.periodEnd)}`}
      explanation={FIGURE_EXPLANATIONS.months}
    >
      <ColumnFrame data={points} startsAtEnd>
        <ColumnSeries
          label="Headcount by month"
          data={points}
          plotHeight={LINE_HEIGHT}
          plot={<LinePlot points={points} />}
        />
        <ColumnSeries
          label="Hires by month"
          data={hires}
          plotHeight={maxHires * heightPerWorker}
          plot={<BarPlot bars={hires} />}
        />
        <Divider />
        <ColumnSeries
          label="Exits by month"
          direction="down"
          data={exits}
          plotHeight={maxExits * heightPerWorker}
          plot={<BarPlot bars={exits} direction="down" series="secondary" />}
        />
      </ColumnFrame>
      <View className="-mb-3 flex-row flex-wrap items-center justify-center">
        <View className="flex-row items-center gap-1.5 px-2.5">
          <View className="h-0.5 w-4 rounded-full bg-primary" />
          <AppText variant="captionStrong">Headcount</AppText>
        </View>
        <LegendButton
          label={formatCount(data.hires, 'hire')}
          swatchClass="bg-chart-bar"
          {...getSelectableProps(EVENT_LISTS.hires)}
        />
        <LegendButton
          label={formatCount(data.exits, 'exit')}
          swatchClass="bg-chart-secondary"
          {...getSelectableProps(EVENT_LISTS.exits)}
        />
      </View>
    </ChartCard>
  );
}
