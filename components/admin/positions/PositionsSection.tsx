import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { OrgUnitFilter } from '@/components/admin/fields/AddressFilters';
import { FilterSelect } from '@/components/admin/fields/FilterSelect';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { POSITION_STATE_OPTIONS } from '@/components/admin/options';
import { IconTile } from '@/components/IconTile';
import type { ListRowProps } from '@/components/list/ListRow';
import { StatusChip } from '@/components/StatusChip';
import type { Tone } from '@/constants/tokens';
import { positionRoutes, type Position } from '@/domain/api/positions';
import type { PositionState } from '@/domain/rules/positions';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { PositionEditor } from './PositionEditor';

const STATE_TONES: Record<PositionState, Tone> = { open: 'info', filled: 'success', closed: 'neutral' };

function describePosition({ title, orgUnitName, jobLevel, workerName, state }: Position): ListRowProps {
  return {
    title,
    subtitle: compact([workerName, orgUnitName, `Level\u00a0${jobLevel}`]).join(' · '),
    leading: <IconTile icon="briefcase-outline" tone={STATE_TONES[state]} />,
    trailing: <StatusChip label={upperFirst(state)} tone={STATE_TONES[state]} />,
  };
}

export function PositionsSection(): ReactElement {
  const { orgUnitId } = useAdminLocation().params;
  const [q, setSearchText] = useState('');
  const [state, setState] = useState<PositionState>();
  const positions = usePagedRouteQuery(
    positionRoutes.listPositions,
    { query: { q, state, orgUnitId } },
    { keepPrevious: true },
  );
  const selection = useSelectedRecord(positionRoutes.getPosition);
  const filters = (
    <>
      <FilterSelect
        label="Filter by state"
        allLabel="All states"
        options={POSITION_STATE_OPTIONS}
        value={state}
        onChange={setState}
      />
      <OrgUnitFilter />
    </>
  );
  return (
    <RecordBrowser
      searchLabel="Search by title or worker"
      onSearch={setSearchText}
      filters={filters}
      selection={selection}
      Editor={PositionEditor}
    >
      <RecordList
        query={positions}
        isFiltered={Boolean(q || state || orgUnitId)}
        describeRow={describePosition}
      />
    </RecordBrowser>
  );
}
