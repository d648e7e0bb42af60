import { useState, type ReactElement } from 'react';
import { Breadcrumbs } from '@/components/Breadcrumbs';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { UnitBar, WorkforcePanel } from '@/domain/api/analytics';
import { FIGURE_EXPLANATIONS } from '@/domain/rules/analytics';
import { formatLongDate } from '@/domain/rules/dates';
import { formatCount } from '@/domain/rules/text';
import { formatNumber } from '@/utils/formatNumbers';
import { BarRows, type BarRow } from './charts/BarRows';
import { ChartCard } from './charts/ChartCard';
import { ALL_UNITS_LABEL } from './filters/OrgUnitPicker';
import type { PanelProps } from './panelProps';

const TITLE = 'Headcount by org unit';
const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_INCREMENT = 50;

export function UnitHeadcountCard({
  data,
  getSelectableProps,
  onChangeParams,
}: PanelProps<WorkforcePanel>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const units = (data.breakdown ?? data).units.filter(({ headcount }) => headcount > 0);
  const hiddenCount = units.length - rowCount;

  function formatUnitName({ name, direct, archived }: UnitBar): string {
    if (direct && units.length > 1) return `Directly in ${name}`;
    return archived ? `${name} (deleted)` : name;
  }

  function buildRow(unit: UnitBar): BarRow {
    const { orgUnitId: orgUnit, headcount, direct } = unit;
    const label = formatUnitName(unit);
    return {
      key: orgUnit,
      value: headcount,
      valueLabel: formatNumber(headcount),
      axisLabel: label,
      description: `${label}: ${formatCount(headcount, 'worker')}`,
      ...getSelectableProps({ panel: 'workforce', label, filters: { orgUnit, direct } }),
      action: unit.hasSubUnits && (
        <IconButton
          icon="chevron-forward"
          label={`Show the units in ${unit.name}`}
          color="muted"
          onPress={() => onChangeParams({ orgUnit })}
        />
      ),
    };
  }

  const unitCount =
    formatCount(units.length, 'unit') + (data.breakdown ? ` in ${data.breakdown.parentName}` : '');
  const extent = hiddenCount > 0 ? `The largest ${rowCount} of ${unitCount}` : unitCount;
  return (
    <ChartCard
      title={TITLE}
      subtitle={`${extent} on ${formatLongDate(data.periodEnd)}`}
      explanation={FIGURE_EXPLANATIONS.units}
    >
      {data.orgUnitPath.length > 0 && (
        <Breadcrumbs
          label="Org unit path"
          rootName={ALL_UNITS_LABEL}
          path={data.orgUnitPath}
          onSelect={(orgUnit) => onChangeParams({ orgUnit })}
        />
      )}
      <BarRows label={TITLE} data={units.slice(0, rowCount).map(buildRow)} />
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={`Show ${formatCount(Math.min(hiddenCount, ROW_COUNT_INCREMENT), 'more unit')}`}
          className="-mb-2 self-start"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </ChartCard>
  );
}
