import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatTile } from '@/components/StatTile';
import type { WorkforcePanel } from '@/domain/api/analytics';
import { formatLongDate } from '@/domain/rules/dates';
import { formatNetChange } from '@/utils/analyticsLabels';
import { formatNumber, formatPercent } from '@/utils/formatNumbers';
import { EVENT_LISTS } from './lists/eventLists';
import { NotEnoughData } from './NotEnoughData';
import type { PanelProps } from './panelProps';
import { TrendCard } from './TrendCard';
import { UnitHeadcountCard } from './UnitHeadcountCard';

const NO_VALUE = '–';

export function WorkforceFigures(props: PanelProps<WorkforcePanel>): ReactElement {
  const { data, getSelectableProps } = props;
  if (data.headcount === 0 && data.exits === 0 && data.openPositions === 0) {
    return <NotEnoughData predicate={`was employed on ${formatLongDate(data.periodEnd)}`} />;
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatTile
          label="Headcount"
          value={formatNumber(data.headcount)}
          {...getSelectableProps({ panel: 'workforce', label: 'Headcount', filters: {} })}
        />
        <StatTile
          label="Net change"
          value={formatNetChange(data.netChange)}
          {...getSelectableProps({ panel: 'netChange', label: 'Net change', filters: {} })}
        />
        <StatTile
          label="Turnover"
          value={data.turnover === null ? NO_VALUE : formatPercent(data.turnover)}
          {...getSelectableProps(EVENT_LISTS.exits)}
        />
        <StatTile
          label="Average span"
          value={data.averageSpan === null ? NO_VALUE : formatNumber(data.averageSpan)}
          {...getSelectableProps({ panel: 'workforce', label: 'Managers', filters: { managers: true } })}
        />
        <StatTile
          label="Open positions"
          value={formatNumber(data.openPositions)}
          {...getSelectableProps({ panel: 'positions', label: 'Open positions', filters: {} })}
        />
      </View>
      <TrendCard {...props} />
      {data.headcount > 0 && <UnitHeadcountCard key={data.orgUnitPath.at(-1)?.id} {...props} />}
    </>
  );
}
