import compact from 'lodash/compact';
import union from 'lodash/union';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Select } from '@/components/input/Select';
import { Pill } from '@/components/Pill';
import type { PanelQueries } from '@/hooks/analytics/usePanelQueries';
import { setOpenAnalyticsDialog, useAnalyticsDialogStore } from '@/store/analyticsDialog';
import type { AnalyticsParams } from '@/types/analytics';
import { formatPeriod } from '@/utils/analyticsLabels';
import type { ChangeParams } from '../panelProps';
import { ALL_UNITS_LABEL } from './OrgUnitPicker';

export const FILTER_LABELS = { orgUnit: 'Org unit', period: 'Period' };

interface FilterPillProps {
  name: keyof typeof FILTER_LABELS;
  valueLabel: string;
}

function FilterPill({ name, valueLabel }: FilterPillProps): ReactElement {
  const isOpen = useAnalyticsDialogStore(({ openDialog }) => openDialog === name);
  return (
    <View className="max-w-56">
      <Pill
        label={valueLabel}
        aria-label={`${FILTER_LABELS[name]}: ${valueLabel}`}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        onPress={() => setOpenAnalyticsDialog(name)}
      />
    </View>
  );
}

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
      <FilterPill
        name="orgUnit"
        valueLabel={params.orgUnit ? (unitName ?? FILTER_LABELS.orgUnit) : ALL_UNITS_LABEL}
      />
      <FilterPill name="period" valueLabel={formatPeriod(params.period)} />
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
