import { useState, type ReactElement } from 'react';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { IconTile } from '@/components/IconTile';
import type { ListRowProps } from '@/components/list/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { timeOffTypeRoutes, type TimeOffType } from '@/domain/api/timeOffTypes';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { TimeOffTypeEditor } from './TimeOffTypeEditor';

function describeType({ name, active }: TimeOffType): ListRowProps {
  return {
    title: name,
    leading: <IconTile icon="pricetag-outline" tone={active ? 'warning' : 'neutral'} />,
    trailing: <StatusChip label={active ? 'Active' : 'Inactive'} tone={active ? 'success' : 'neutral'} />,
  };
}

export function TimeOffTypesSection(): ReactElement {
  const [q, setSearchText] = useState('');
  const types = usePagedRouteQuery(
    timeOffTypeRoutes.listTimeOffTypes,
    { query: { q } },
    { keepPrevious: true },
  );
  const selection = useSelectedRecord(timeOffTypeRoutes.getTimeOffType);
  return (
    <RecordBrowser
      searchLabel="Search types"
      onSearch={setSearchText}
      selection={selection}
      Editor={TimeOffTypeEditor}
    >
      <RecordList query={types} isFiltered={Boolean(q)} describeRow={describeType} />
    </RecordBrowser>
  );
}
