import type { ReactElement } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { analyticsRoutes } from '@/domain/api/analytics';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { ListPane, type ListProps } from './ListPane';

export function PositionList(props: ListProps<'positions'>): ReactElement {
  const query = usePagedRouteQuery(analyticsRoutes.listOpenPositions, { query: props.list.filters });
  return (
    <ListPane
      {...props}
      query={query}
      noun="position"
      renderItem={({ title, jobLevel, orgUnitName }) => (
        <ListRow
          title={title}
          subtitle={`Level ${jobLevel} · ${orgUnitName}`}
          leading={<IconTile icon="briefcase-outline" />}
        />
      )}
    />
  );
}
