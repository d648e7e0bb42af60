import { memo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { OpenEditor } from '@/components/profile/useWorkerEditor';
import { StatTile } from '@/components/StatTile';
import { StatusChip } from '@/components/StatusChip';
import type { SwirlView } from '@/domain/api/swirl';
import { formatLongDate } from '@/domain/rules/dates';
import type { LensBand } from '@/domain/rules/lenses';
import type { SwirlMode } from '@/hooks/swirl/useSwirlMode';
import type { CenterHandler } from '@/hooks/swirl/useSwirlNavigation';
import type { SwirlOverlay } from '@/hooks/swirl/useSwirlOverlay';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import { formatNumber, formatRatio } from '@/utils/formatNumbers';
import { CenterActions } from './CenterActions';
import { CenterFacts } from './CenterFacts';
import { CenterHeading } from './CenterHeading';
import { HighlightSummary } from './HighlightSummary';
import { LensLegend } from './LensLegend';
import { LensWorkerList, type LensListFilters } from './LensWorkerList';

export interface CenterPaneProps {
  view: SwirlView;
  mode: SwirlMode;
  overlay: SwirlOverlay;
  onCenter: CenterHandler;
  onOpenEditor: OpenEditor;
}

interface CenterSummaryProps extends CenterPaneProps {
  isWide: boolean;
  onSelectBand: (band: LensBand) => void;
}

function CenterSummary({
  view,
  mode: { lens, highlight, timeTravel },
  overlay: { lensQuery, matchesQuery },
  onCenter,
  onOpenEditor,
  isWide,
  onSelectBand,
}: CenterSummaryProps): ReactElement {
  const { center } = view;
  const medianRatio = lens && lensQuery.data?.medianCompaRatio;
  return (
    <View className={`grow px-6 pb-4 ${isWide ? 'gap-3 pt-4' : 'gap-4 pt-6'}`}>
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
      {lens && <LensLegend lens={lens} query={lensQuery} onSelectBand={onSelectBand} />}
      {!lens && center && (
        <CenterFacts center={center} manager={view.managers.at(-1)} isWide={isWide} onCenter={onCenter} />
      )}
      {center && <CenterActions center={center} managers={view.managers} onOpenEditor={onOpenEditor} />}
    </View>
  );
}

/** The center's figures and actions, with its facts or the lens's legend. It fills its parent. */
export const CenterPane = memo(function CenterPane(
  props: CenterPaneProps & { isWide: boolean },
): ReactElement {
  const { lens } = props.mode;
  const centerId = props.view.center?.id;
  const scrollViewProps = useScrollViewProps();
  const [openList, setOpenList] = useState<LensListFilters>();
  if (openList && (openList.lens !== lens || openList.centerId !== centerId)) setOpenList(undefined);

  return (
    <>
      {/* The legend stays mounted, so that the focus can return to its row. */}
      <ScrollView
        {...scrollViewProps}
        className="web:-outline-offset-2"
        contentContainerClassName="grow"
        style={{ display: openList ? 'none' : 'flex' }}
      >
        <CenterSummary {...props} onSelectBand={(band) => setOpenList(lens && { lens, band, centerId })} />
      </ScrollView>
      {openList && <LensWorkerList {...openList} onClose={() => setOpenList(undefined)} />}
    </>
  );
});
