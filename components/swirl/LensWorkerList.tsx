import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/QueryList';
import { lensRoutes, type LensWorker } from '@/domain/api/lenses';
import { formatDateRange } from '@/domain/rules/dates';
import { LENS_BAND_LABELS, type DataLens, type LensBand } from '@/domain/rules/lenses';
import { formatCount } from '@/domain/rules/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInitialFocus } from '@/hooks/useBrowserFocus';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { useToday } from '@/hooks/useToday';
import { formatRatio } from '@/utils/formatNumbers';

interface LensWorkerListProps {
  lens: DataLens;
  band: LensBand;
  centerId: string | undefined;
  onBack: () => void;
}

function describeLensWorker({ jobTitle, absences, ratingYear }: LensWorker, today: string): string {
  const dateRanges = absences?.map(({ startDate, endDate }) => formatDateRange(startDate, endDate, today));
  return [jobTitle, ratingYear && `Rated for ${ratingYear}`, dateRanges?.join(', ')]
    .filter(Boolean)
    .join('\n');
}

/** The workers behind one row of a lens's legend. */
export function LensWorkerList({ lens, band, centerId, onBack }: LensWorkerListProps): ReactElement {
  const today = useToday();
  const { openWorkerProfile } = useAppNavigation();
  const backButtonRef = useInitialFocus();
  const query = usePagedRouteQuery(lensRoutes.listLensWorkers, {
    params: { lens },
    query: { centerId, band },
  });
  return (
    <View className="flex-1 gap-2 px-6 pt-6">
      <View className="flex-row items-center gap-3">
        <IconButton
          ref={backButtonRef}
          icon="arrow-back"
          label="Back to the legend"
          variant="outline"
          onPress={onBack}
        />
        <View className="flex-1">
          <AppText variant="section">{LENS_BAND_LABELS[band]}</AppText>
          {query.data && <AppText variant="caption">{formatCount(query.data.total, 'worker')}</AppText>}
        </View>
      </View>
      <QueryList
        query={query}
        getKey={({ id }) => id}
        empty={<EmptyState icon="people-outline" title="Nobody here" />}
        renderItem={(worker) => (
          <PersonRow
            person={worker}
            subtitle={describeLensWorker(worker, today)}
            trailing={
              typeof worker.compaRatio === 'number' && (
                <AppText variant="rowTitle">{formatRatio(worker.compaRatio)}</AppText>
              )
            }
            onPress={() => openWorkerProfile(worker.id)}
          />
        )}
      />
    </View>
  );
}
