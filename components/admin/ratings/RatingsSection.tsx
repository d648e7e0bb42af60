import { useState, type ReactElement } from 'react';
import { YearFilter } from '@/components/admin/fields/FilterSelect';
import { WorkerRecordBrowser, type RecordDescription } from '@/components/admin/frame/WorkerRecordBrowser';
import { StatusChip } from '@/components/StatusChip';
import { ratingRoutes, type Rating } from '@/domain/api/ratings';
import { useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useSelectedRecord } from '@/hooks/admin/useSelectedRecord';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { describeScores } from '@/utils/ratingLabels';
import { RatingEditor } from './RatingEditor';

function describeRating({ period, performance, potential }: Rating): RecordDescription {
  return {
    subtitle: describeScores(performance, potential),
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
  const filters = <YearFilter value={year} onChange={setYear} />;
  return (
    <WorkerRecordBrowser
      onSearch={setSearchText}
      filters={filters}
      selection={selection}
      Editor={RatingEditor}
      query={ratings}
      isFiltered={Boolean(q || year || workerId)}
      describeRecord={describeRating}
    />
  );
}
