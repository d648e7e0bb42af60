import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StatTile } from '@/components/StatTile';
import { StatusChip } from '@/components/StatusChip';
import type { SwirlView } from '@/domain/api/swirl';
import { formatLongDate } from '@/domain/rules/dates';
import type { LensBand } from '@/domain/rules/lenses';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import type { SwirlMode } from '@/hooks/useSwirlMode';
import type { CenterHandler } from '@/hooks/useSwirlNavigation';
import type { SwirlOverlay } from '@/hooks/useSwirlOverlay';
import { formatNumber, formatRatio } from '@/utils/formatNumbers';
import { CenterActions } from './CenterActions';
import { CenterFacts } from './CenterFacts';
import { CenterHeading } from './CenterHeading';
import { HighlightSummary } from './HighlightSummary';
import { LensLegend } from './LensLegend';
import { LensWorkerList } from './LensWorkerList';

export interface CenterPaneProps {
  view: SwirlView;
  mode: SwirlMode;
  overlay: SwirlOverlay;
  onCenter: CenterHandler;
}

/** The center's figures and actions, with its facts or the lens's legend. It fills its parent. */
export function CenterPane({
  view,
  mode: { lens, highlight, timeTravel },
  overlay: { lensQuery, matchesQuery },
  onCenter,
  isWide = false,
}: CenterPaneProps & { isWide?: boolean }): ReactElement {
  const { center } = view;
  const scrollViewProps = useScrollViewProps();
  const legendKey = `${lens}:${center?.id}`;
  const [openList, setOpenList] = useState<{ legendKey: string; band: LensBand }>();
  if (openList && openList.legendKey !== legendKey) setOpenList(undefined);

  if (lens && openList) {
    return (
      <LensWorkerList
        lens={lens}
        band={openList.band}
        centerId={center?.id}
        onBack={() => setOpenList(undefined)}
      />
    );
  }

  const medianRatio = lens && lensQuery.data?.medianCompaRatio;
  return (
    <>
      <ScrollView {...scrollViewProps} className="web:-outline-offset-2">
        <View className="gap-4 px-6 pb-3 pt-6">
          <View className={`gap-4 ${isWide ? 'flex-row items-center' : ''}`}>
            <CenterHeading view={view} variant={isWide ? 'row' : 'stacked'} />
            <View className={`flex-row flex-wrap gap-3 ${isWide ? 'w-72' : ''}`}>
              <StatTile value={formatNumber(view.total)} label={center ? 'Direct reports' : 'At the top'} />
              {medianRatio ? (
                <StatTile value={formatRatio(medianRatio)} label="Median ratio" />
              ) : (
                <StatTile value={formatNumber(view.teamSize)} label={center ? 'In the team' : 'Workers'} />
              )}
            </View>
          </View>
          {timeTravel?.date && (
            <StatusChip tone="info" icon="time-outline" label={`As of ${formatLongDate(timeTravel.date)}`} />
          )}
          {highlight && <HighlightSummary label={highlight.label} query={matchesQuery} />}
          {lens && (
            <LensLegend
              lens={lens}
              query={lensQuery}
              onSelectBand={(band) => setOpenList({ legendKey, band })}
            />
          )}
          {!lens && center && (
            <CenterFacts center={center} manager={view.managers.at(-1)} isWide={isWide} onCenter={onCenter} />
          )}
        </View>
      </ScrollView>
      {center && (
        <View className="px-6 pb-4 pt-2">
          <CenterActions key={center.id} center={center} managers={view.managers} />
        </View>
      )}
    </>
  );
}
