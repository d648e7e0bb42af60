import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CompaRatioChip } from '@/components/CompaRatioChip';
import { DrillDownList } from '@/components/list/DrillDownList';
import { WorkerLinkRow } from '@/components/list/WorkerLinkRow';
import { lensRoutes, type LensWorker } from '@/domain/api/lenses';
import { formatDateRange } from '@/domain/rules/dates';
import { LENS_BAND_LABELS, type DataLens, type LensBand } from '@/domain/rules/lenses';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';

function LensWorkerRow({ worker }: { worker: LensWorker }): ReactElement {
  const today = useToday();
  const { jobTitle, absences, ratingYear, compaRatio } = worker;
  const dateRanges = absences?.map(({ startDate, endDate }) => formatDateRange(startDate, endDate, today));
  return (
    <WorkerLinkRow
      worker={worker}
      lines={[jobTitle, ratingYear ? `Rated for ${ratingYear}` : undefined, dateRanges?.join(', ')]}
      trailing={
        typeof compaRatio === 'number' && (
          <View>
            <CompaRatioChip compaRatio={compaRatio} />
          </View>
        )
      }
    />
  );
}

export interface LensListFilters {
  lens: DataLens;
  band: LensBand;
  centerId: string | undefined;
}

interface LensWorkerListProps extends LensListFilters {
  onClose: () => void;
}

/** The workers behind one row of a lens's legend. */
export function LensWorkerList({ lens, band, centerId, onClose }: LensWorkerListProps): ReactElement {
  useAndroidBack(true, onClose);
  const query = usePagedRouteQuery(lensRoutes.listLensWorkers, {
    params: { lens },
    query: { centerId, band },
  });
  return (
    <DrillDownList
      title={LENS_BAND_LABELS[band]}
      query={query}
      renderItem={(worker) => <LensWorkerRow worker={worker} />}
      onClose={onClose}
    />
  );
}
