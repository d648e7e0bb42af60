import { useState, type ReactElement } from 'react';
import { formatOrgUnitPath } from '@/components/admin/fields/pickerOptions';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { IconTile } from '@/components/IconTile';
import type { ListRowProps } from '@/components/list/ListRow';
import { orgUnitRoutes, type OrgUnit } from '@/domain/api/orgUnits';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { OrgUnitEditor } from './OrgUnitEditor';
import { OrgUnitTree } from './OrgUnitTree';

function describeMatch(unit: OrgUnit): ListRowProps {
  return {
    title: unit.name,
    subtitle: formatOrgUnitPath(unit),
    leading: <IconTile icon="git-network-outline" />,
  };
}

export function OrgUnitsSection(): ReactElement {
  const [q, setSearchText] = useState('');
  const matches = usePagedRouteQuery(
    orgUnitRoutes.searchOrgUnits,
    { query: { q } },
    { enabled: Boolean(q), keepPrevious: true },
  );
  const selection = useSelectedRecord(orgUnitRoutes.getOrgUnit);
  return (
    <RecordBrowser
      searchLabel="Search org units"
      onSearch={setSearchText}
      selection={selection}
      Editor={OrgUnitEditor}
    >
      {q ? (
        <RecordList query={matches} isFiltered describeRow={describeMatch} />
      ) : (
        <OrgUnitTree selectedUnit={selection.data} />
      )}
    </RecordBrowser>
  );
}
