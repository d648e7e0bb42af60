import { useState, type ReactElement } from 'react';
import { WorkerFilter } from '@/components/admin/fields/AddressFilters';
import { YearFilter } from '@/components/admin/fields/FilterSelect';
import { RecordBrowser } from '@/components/admin/frame/RecordBrowser';
import { RecordList } from '@/components/admin/frame/RecordList';
import { Avatar } from '@/components/Avatar';
import type { ListRowProps } from '@/components/list/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { ratingRoutes, type Rating } from '@/domain/api/ratings';
import { formatFullName } from '@/domain/rules/names';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { describeScores } from '@/utils/ratingLabels';
import { RatingEditor } from './RatingEditor';

function describeRating({ worker, period, performance, potential }: Rating): ListRowProps {
  return {
    title: formatFullName(worker),
    subtitle: describeScores(performance, potential),
    leading: <Avatar person={worker} />,
    trailing: <StatusChip label={period} />,
  };
}

export function RatingsSection(): ReactElement {
  const { workerId } = useAdminLocation().params;
  const [q, setSearchText] = useState('');
  const [year, setYear] = useState<number>();
  const ratings = usePagedRouteQuery(
    ratingRoutes.listRatings,
    { query: { q, workerId, period: year?.toString() } },
    { keepPrevious: true },
  );
  const selection = useSelectedRecord(ratingRoutes.getRating);
  const filters = (
    <>
      <YearFilter value={year} onChange={setYear} />
      <WorkerFilter />
    </>
  );
  return (
    <RecordBrowser
      searchLabel="Search by worker"
      onSearch={setSearchText}
      filters={filters}
      selection={selection}
      Editor={RatingEditor}
    >
      <RecordList query={ratings} isFiltered={Boolean(q || year || workerId)} describeRow={describeRating} />
    </RecordBrowser>
  );
}
