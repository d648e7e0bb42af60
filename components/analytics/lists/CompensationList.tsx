import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Select } from '@/components/input/Select';
import { analyticsRoutes } from '@/domain/api/analytics';
import type { ListSort } from '@/domain/api/analyticsFilters';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import type { Choice } from '@/types/choice';
import { ListPane, type ListProps } from './ListPane';
import { PayRow } from './PayRow';

const SORT_OPTIONS: Choice<ListSort['sort']>[] = [
  { value: 'compaRatio', label: 'By compa-ratio' },
  { value: 'salary', label: 'By salary' },
  { value: 'name', label: 'By name' },
];

export function CompensationList(props: ListProps<'compensation'>): ReactElement {
  const { filters, isSortedBySalary } = props.list;
  const [sort, setSort] = useState<ListSort['sort']>(isSortedBySalary ? 'salary' : 'compaRatio');
  const [isAscending, setIsAscending] = useState(true);
  const query = usePagedRouteQuery(analyticsRoutes.listCompensationWorkers, {
    query: { ...filters, sort, order: isAscending ? 'asc' : 'desc' },
  });
  const toolbar = (
    <View className="flex-row items-center gap-2">
      <Select
        variant="pill"
        label="Sort"
        options={SORT_OPTIONS}
        value={sort}
        onChange={setSort}
        className="shrink"
      />
      <IconButton
        variant="outline"
        icon={isAscending ? 'arrow-up' : 'arrow-down'}
        label={isAscending ? 'Switch to descending order' : 'Switch to ascending order'}
        onPress={() => setIsAscending(!isAscending)}
      />
    </View>
  );
  return (
    <ListPane
      {...props}
      query={query}
      toolbar={!filters.noRecord && toolbar}
      renderItem={(worker) => <PayRow worker={worker} />}
    />
  );
}
