import compact from 'lodash/compact';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '@/components/input/Select';
import type { PanelQueries } from '@/hooks/analytics/usePanelQueries';
import type { AnalyticsParams } from '@/types/analytics';
import { formatPeriod } from '@/utils/analyticsLabels';
import type { ChangeParams } from '../panelProps';
import { DialogFilter } from './DialogFilter';
import { ALL_UNITS_LABEL, OrgUnitPicker } from './OrgUnitPicker';
import { PeriodPicker } from './PeriodPicker';

interface FilterBarProps {
  params: AnalyticsParams;
  queries: PanelQueries;
  onChangeParams: ChangeParams;
}

export function FilterBar({ params, queries, onChangeParams }: FilterBarProps): ReactElement {
  const unitName = queries[params.panel].data?.orgUnitPath.find(({ id }) => id === params.orgUnit)?.name;
  const compensation = params.panel === 'compensation' ? queries.compensation.data : undefined;
  // The address may name a currency in which nobody under these filters is paid.
  const currencies = union(compensation?.currencies, compact([compensation?.currency]));
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      <DialogFilter
        label="Org unit"
        value={params.orgUnit}
        valueLabel={params.orgUnit ? (unitName ?? 'Org unit') : ALL_UNITS_LABEL}
        onChange={(orgUnit) => onChangeParams({ orgUnit })}
        Picker={OrgUnitPicker}
      />
      <DialogFilter
        label="Period"
        value={params.period}
        valueLabel={formatPeriod(params.period)}
        onChange={(period) => onChangeParams({ period })}
        Picker={PeriodPicker}
      />
      {compensation?.currency && currencies.length > 1 ? (
        <Select
          variant="pill"
          label="Currency"
          options={currencies.map((currency) => ({ value: currency, label: currency }))}
          value={params.currency ?? compensation.currency}
          onChange={(currency) => onChangeParams({ currency })}
        />
      ) : null}
    </View>
  );
}
