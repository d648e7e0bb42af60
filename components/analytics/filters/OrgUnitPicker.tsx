import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { SearchField } from '@/components/SearchField';
import { useOrgUnitOptions } from '@/hooks/analytics';
import type { PickerProps } from './DialogFilter';

export const ALL_UNITS_LABEL = 'All units';

export function OrgUnitPicker({ value, onChange }: PickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useOrgUnitOptions(searchText);
  return (
    <>
      <SearchField label="Search org units" onSearch={setSearchText} />
      <View className="min-h-80">
        {!searchText && (
          <ListRow title={ALL_UNITS_LABEL} selected={!value} onPress={() => onChange(undefined)} />
        )}
        <QueryContent query={query}>
          {({ items }) =>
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
        </QueryContent>
        {searchText && query.data?.items.length === 0 ? (
          <AppText color="muted" className="py-8 text-center">
            No org unit matches “{searchText}”
          </AppText>
        ) : null}
        {query.hasNextPage && (
          <Button
            variant="link"
            label="Show more units"
            loading={query.isFetchingNextPage}
            className="self-start"
            onPress={query.loadNextPage}
          />
        )}
      </View>
    </>
  );
}
