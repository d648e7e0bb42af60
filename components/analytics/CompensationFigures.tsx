import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/SectionCard';
import { StatTile } from '@/components/StatTile';
import type { CompensationPanel } from '@/domain/api/analytics';
import type { CompensationListFilters } from '@/domain/api/analyticsFilters';
import { FIGURE_EXPLANATIONS } from '@/domain/rules/analytics';
import { formatLongDate } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import type { ChartDatum, SelectableProps } from '@/types/analytics';
import { describeSalaryBin } from '@/utils/analyticsLabels';
import { formatCompactMoney, formatMoney, formatNumber, formatRatio } from '@/utils/formatNumbers';
import { ChartCard } from './charts/ChartCard';
import { ResponsiveBars } from './charts/ResponsiveBars';
import { NotEnoughData } from './NotEnoughData';
import type { FigureProps } from './panelProps';

const MAX_TILE_VALUE_LENGTH = 10;

/** In whole units, or compact where that would wrap in the middle of the number. */
function formatTileAmount(amount: number, currency: string): string {
  const text = formatMoney(Math.round(amount), currency);
  return text.length <= MAX_TILE_VALUE_LENGTH ? text : formatCompactMoney(amount, currency);
}

export function CompensationFigures({
  data,
  getSelectableProps,
}: FigureProps<CompensationPanel>): ReactElement {
  const { currency, medianSalary, medianCompaRatio, noRecordCount } = data;
  const periodEnd = formatLongDate(data.periodEnd);
  const noRecordProps = getSelectableProps({
    panel: 'compensation',
    label: 'No pay record',
    filters: { noRecord: true },
  });

  if (currency === null || medianSalary === null || medianCompaRatio === null) {
    const label = `Show ${formatCount(noRecordCount, 'worker')} with no pay record`;
    return (
      <NotEnoughData
        predicate={`had a pay record${currency ? ` in ${currency}` : ''} on ${periodEnd}`}
        action={noRecordCount > 0 ? { label, ...noRecordProps } : undefined}
      />
    );
  }

  const getPayListProps = (label: string, filters: CompensationListFilters = {}): SelectableProps =>
    getSelectableProps({ panel: 'compensation', label, filters: { currency, ...filters } });

  const bins = data.histogram.map((bin): ChartDatum => {
    const { title, axisLabel } = describeSalaryBin(bin, data.histogram, currency);
    return {
      key: title,
      value: bin.count,
      valueLabel: formatNumber(bin.count),
      axisLabel,
      description: `${title}: ${formatCount(bin.count, 'worker')}`,
      ...getPayListProps(title, { salaryFrom: bin.from, salaryTo: bin.to }),
    };
  });
  const levels = data.levels.map(({ jobLevel, median, count }): ChartDatum => {
    const title = `Level ${jobLevel}`;
    return {
      key: title,
      value: median,
      valueLabel: formatCompactMoney(median, currency),
      axisLabel: title,
      description: `${title}: median ${formatMoney(median, currency)}, ${formatCount(count, 'worker')}`,
      ...getPayListProps(`${title}, paid in ${currency}`, { jobLevel }),
    };
  });

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          label={`${data.paidCount === 1 ? 'Worker' : 'Workers'} paid in ${currency}`}
          value={formatNumber(data.paidCount)}
          {...getPayListProps(`Paid in ${currency}`)}
        />
        <StatTile
          label="Median salary"
          value={formatTileAmount(medianSalary, currency)}
          {...getSelectableProps({
            panel: 'compensation',
            label: `Salaries in ${currency}`,
            filters: { currency },
            isSortedBySalary: true,
          })}
        />
        <StatTile
          label="Median compa-ratio"
          value={formatRatio(medianCompaRatio)}
          {...getPayListProps(`Compa-ratios in ${currency}`)}
        />
        <StatTile label="No pay record" value={formatNumber(noRecordCount)} {...noRecordProps} />
      </View>
      <ChartCard
        title="Salary distribution"
        subtitle={`Workers paid in ${currency} on ${periodEnd}`}
        explanation={FIGURE_EXPLANATIONS.histogram}
      >
        <ResponsiveBars label="Salary distribution" data={bins} />
      </ChartCard>
      <ChartCard
        title="Median by job level"
        subtitle={`Annual base salary in ${currency}`}
        explanation={FIGURE_EXPLANATIONS.levels}
      >
        <ResponsiveBars label="Median by job level" data={levels} />
      </ChartCard>
      <SectionCard title="Compa-ratio per worker" subtitle={FIGURE_EXPLANATIONS.compaRatio}>
        <Button
          variant="outlinePrimary"
          icon="eye-outline"
          label="Show names and pay"
          className="self-start"
          {...getPayListProps(`Compa-ratios in ${currency}`)}
        />
      </SectionCard>
    </>
  );
}
