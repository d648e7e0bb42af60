import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/input/SearchField';
import { ListRow } from '@/components/list/ListRow';
import { QueryPages } from '@/components/query/QueryPages';
import { analyticsRoutes } from '@/domain/api/analytics';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import type { PickerProps } from '../panelProps';

export const ALL_UNITS_LABEL = 'All units';

export function OrgUnitPicker({ value, onChange }: PickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = usePagedRouteQuery(
    analyticsRoutes.listOrgUnitOptions,
    { query: { q: searchText || undefined } },
    { keepPrevious: true },
  );
  const noMatchMessage = (
    <AppText color="muted" className="py-8 text-center">
      No org unit matches “{searchText}”
    </AppText>
  );
  return (
    <>
      <SearchField label="Search org units" onSearch={setSearchText} />
      <View className="min-h-80">
        {!searchText && (
          <ListRow title={ALL_UNITS_LABEL} selected={!value} onPress={() => onChange(undefined)} />
        )}
        <QueryPages query={query} empty={searchText ? noMatchMessage : undefined}>
          {(items) =>
            items.map(({ id, name, parentName, archived }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={compact([parentName && `In ${parentName}`, archived && 'Deleted']).join(' · ')}
                selected={id === value}
                onPress={() => onChange(id)}
              />
            ))
          }
        </QueryPages>
      </View>
    </>
  );
}
